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

/** Moves the correction as it was shown. After a conflict too, the lists show how it stands. */
export async function moveCorrection({ id, revision }, move) {
  try {
    return await api.post(`/api/corrections/${id}/status`, { ...move, revision });
  } finally {
    refreshAfter('corrections');
  }
}
