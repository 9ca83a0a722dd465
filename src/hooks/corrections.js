import { api } from '../api/client';
import { correctionsAt, historyOf, statusPath } from '../api/corrections';
import { useOlderEntries, usePagedQuery } from './queries';
import { refreshAfter } from './refreshAfter';

/** A premises' corrections as `items`. `state` is 'current' (open or fixed) or 'closed'. */
export const useCorrections = (premisesId, state, enabled = true) =>
  usePagedQuery({ ...correctionsAt(premisesId), params: { state }, poll: true, enabled });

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
