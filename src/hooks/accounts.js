import { useQuery } from '@tanstack/react-query';
import { ownAccount } from '../api/accounts';
import { api } from '../api/client';
import { POLL_MS } from './queries';

async function followAccount({ signal }) {
  const account = await api.get(ownAccount.path, { signal });
  // A refresh is the one way in which the signed-in user is replaced and stored.
  if (JSON.stringify(account) !== JSON.stringify(api.user()))
    await api.accessToken({ renew: true });
  return account;
}

/** The signed-in user carries names, rights and a time zone, which others can change. */
export function useAccountUpdates() {
  useQuery({
    queryKey: ownAccount.queryKey,
    queryFn: followAccount,
    initialData: api.user,
    refetchOnMount: false,
    refetchInterval: POLL_MS,
    meta: { persist: false },
  });
}
