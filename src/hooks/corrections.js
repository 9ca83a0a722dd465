import { api } from '../api/client';
import { correctionsAt, historyOf, statusPath } from '../api/corrections';
import { orOfflineCopy, useOfflineFindings } from './offlineCopy';
import { useOlderEntries, usePagedQuery } from './queries';
import { refreshAfter } from './refreshAfter';

/** A premises' corrections as `items`. `state` is 'current' (open or fixed) or 'closed'. */
export function useCorrections(premisesId, state, enabled = true) {
  const query = usePagedQuery({
    ...correctionsAt(premisesId),
    params: { state },
    poll: true,
    enabled,
  });
  const { stored, savedAt } = useOfflineFindings(premisesId);
  const items = enabled && state === 'current' && stored?.corrections;
  const shown = orOfflineCopy(query, items, savedAt);
  return shown === query ? query : { ...shown, items, hasNextPage: false };
}

/** Resolves to the correction, once the lists show how it stands. */
export async function moveCorrection(id, move) {
  const moved = await api.post(statusPath(id), move).catch((error) => {
    if (error.status === 409) refreshAfter('corrections');
    throw error;
  });
  await refreshAfter('corrections');
  return moved;
}

export const useOlderHistory = ({ id, historyCursor }) =>
  useOlderEntries(historyOf(id), historyCursor);
