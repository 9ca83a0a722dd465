import { useMemo } from 'react';
import { api } from '../../api/client';
import useOfflineCopy, { orNewerCopy } from './useOfflineCopy';
import usePolledQuery from '../usePolledQuery';

export const premisesKey = (id) => ['premises', 'detail', id];

/** The query for one premises. An officer's offline copy stands in, without `designationHistory`. */
export default function usePremises(id) {
  const query = usePolledQuery({
    queryKey: premisesKey(id),
    queryFn: ({ signal }) => api.get(`/api/premises/${encodeURIComponent(id)}`, { signal }),
    enabled: Boolean(id),
  });
  const copy = useOfflineCopy();
  const { data } = query;
  const kept = useMemo(() => {
    const found = copy?.premises.find((premises) => premises.id === id);
    return found && { ...data, ...found };
  }, [copy, data, id]);
  return orNewerCopy(query, kept, copy?.savedAt);
}
