import { api } from '../api/client';
import { refreshAfter } from './refreshAfter';
import usePagedQuery from './usePagedQuery';

/** A premises' corrections as `items`. `state` is 'current' (open or fixed) or 'closed'. */
export default function useCorrections(premisesId, state) {
  return usePagedQuery({
    queryKey: ['corrections', premisesId],
    path: `/api/premises/${encodeURIComponent(premisesId)}/corrections`,
    params: { state },
    poll: true,
  });
}

/** Resolves once the lists show how the correction stands, after a conflict too. */
export async function moveCorrection(id, move) {
  try {
    await api.post(`/api/corrections/${id}/status`, move);
  } catch (error) {
    if (error.status === 409) await refreshAfter('corrections');
    throw error;
  }
  await refreshAfter('corrections');
}
