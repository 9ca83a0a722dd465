import { useMutation } from '@tanstack/react-query';
import { chaseCountsFor, chaseList, contactPath } from '../api/chasing';
import { api } from '../api/client';
import { resendIfLost } from '../api/sendOrFindOut';
import { usePagedQuery, usePolledQuery } from './queries';
import { refreshAfter } from './refreshAfter';

export const useChaseCounts = (forOfficer) => usePolledQuery(chaseCountsFor(forOfficer));

export const useChaseList = (list, forOfficer) =>
  usePagedQuery({ ...chaseList(list), params: { forOfficer }, poll: true });

/** The mutation that marks an operator as contacted today about a list, or takes the mark back. */
export function useMarkContacted(premisesId, list) {
  const path = contactPath(premisesId, list);
  return useMutation({
    mutationFn: (contacted) => resendIfLost(() => (contacted ? api.put(path) : api.delete(path))),
    onSuccess: () => refreshAfter('chasing'),
  });
}
