import { useEffect } from 'react';
import { useUser } from '../stores/session';
import { queryClient } from './queryClient';

const SCOPE_OF_CACHE = ['accounts', 'scope'];
const ABOUT_NO_PREMISES = ['accounts', 'templates'];

const isAboutPremises = ({ queryKey }) => !ABOUT_NO_PREMISES.includes(queryKey[0]);

/** When the premises open to a consultant change, nothing fetched before stays on the device. */
export default function useScopeUpdates() {
  const { scopeKey = '' } = useUser();
  useEffect(() => {
    if ((queryClient.getQueryData(SCOPE_OF_CACHE) ?? '') === scopeKey) return;
    queryClient.setQueryData(SCOPE_OF_CACHE, scopeKey);
    queryClient.removeQueries({ type: 'inactive', predicate: isAboutPremises });
    queryClient.invalidateQueries({ predicate: isAboutPremises });
  }, [scopeKey]);
}
