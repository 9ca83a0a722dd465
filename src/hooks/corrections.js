import { api } from '../api/client';
import { correctionsAt, statusPath } from '../api/corrections';
import { usePagedQuery } from './queries';
import { refreshAfter } from './refreshAfter';

/** A premises' corrections as `items`. `state` is 'current' (open or fixed) or 'closed'. */
export const useCorrections = (premisesId, state) =>
  usePagedQuery({ ...correctionsAt(premisesId), params: { state }, poll: true });

/** Resolves once the lists show how the correction stands, after a conflict too. */
export async function moveCorrection(id, move) {
  try {
    await api.post(statusPath(id), move);
  } catch (error) {
    if (error.status === 409) await refreshAfter('corrections');
    throw error;
  }
  await refreshAfter('corrections');
}
