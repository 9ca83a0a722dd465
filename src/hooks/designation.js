import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client';
import {
  applyPath,
  certificatePath,
  decisionsAt,
  declinePath,
  designationPath,
  waitingRequests,
  withdrawPath,
} from '../api/designation';
import { premisesById } from '../api/premises';
import { resendIfLost } from '../api/sendOrFindOut';
import { useOlderEntries, usePagedQuery } from './queries';
import { queryClient } from './queryClient';
import { refreshAfter } from './refreshAfter';

export const useOlderDecisions = ({ id, designationCursor }) =>
  useOlderEntries(decisionsAt(id), designationCursor);

function show(premises) {
  queryClient.setQueryData(premisesById(premises.id).queryKey, premises);
  refreshAfter('premises');
  return premises;
}

/** Resolves to the premises. A conflict's refusal, too, brings the screen up to date. */
export const decideDesignation = (premisesId, decision) =>
  api.put(designationPath(premisesId), decision).then(show, (error) => {
    if (error.body?.current) show(error.body.current);
    throw error;
  });

/** Never from the cache, which may be older than a revocation. */
export const fetchCertificate = (premisesId) =>
  resendIfLost(() => api.post(certificatePath(premisesId), {}));

export const useWaitingRequests = (forOfficer) =>
  usePagedQuery({ ...waitingRequests, params: { forOfficer }, poll: true });

const useRequestChange = (path) =>
  useMutation({
    mutationFn: (body) => resendIfLost(() => api.post(path, body)),
    onSuccess: show,
    // A refusal often means that the request on screen is out of date.
    onError: () => void refreshAfter('premises'),
  });

export const useApplyForDesignation = (premisesId) => useRequestChange(applyPath(premisesId));

export const useDeclineRequest = (id) => useRequestChange(declinePath(id));

export const useWithdrawRequest = (id) => useRequestChange(withdrawPath(id));
