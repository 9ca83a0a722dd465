import { useMutation, useQuery } from '@tanstack/react-query';
import { isOfficial } from '../../rules/accounts/roles.js';
import { api } from '../api/client';
import { resendIfLost } from '../api/sendOrFindOut';
import { currentVisits, visitPath, VISITS_PATH, visitsDoneIn } from '../api/visits';
import { useUser } from '../stores/session';
import { useOutbox } from './outbox';
import { usePolling } from './queries';
import { refreshAfter } from './refreshAfter';

const PAGE_SIZE = 500;
const NONE = [];

/** Every page as one list, so that a device holds either all of a plan or none of it. */
const wholeList = ({ queryKey, path, params }) => ({
  queryKey,
  async queryFn() {
    const visits = [];
    let cursor;
    do {
      const page = await api.get(path, { params: { ...params, limit: PAGE_SIZE, cursor } });
      visits.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return visits;
  },
});

export const currentVisitsQuery = wholeList(currentVisits);

/** Whether this user plans visits. Operators and consultants never learn of one. */
export const usePlansVisits = () => isOfficial(useUser());

function useVisits(options) {
  const enabled = usePlansVisits();
  const query = useQuery({ ...options, ...usePolling(), enabled });
  return enabled ? query : { ...query, data: NONE };
}

/** The query for every officer's plans that are still to make, or were made today. */
export const useCurrentVisits = () => useVisits(currentVisitsQuery);

/** The visit that is still to be made to this premises, if any. */
export const usePlanAt = (premisesId) =>
  useCurrentVisits().data?.find((one) => one.premisesId === premisesId && one.status === 'planned');

/** A month's plans. Those still to make are on the device, whether or not the month was opened. */
export function useVisitsIn(month) {
  const current = useCurrentVisits();
  const done = useVisits(wholeList(visitsDoneIn(month))).data ?? NONE;
  const inMonth = (current.data ?? NONE).filter(({ date }) => date.startsWith(month));
  const ids = new Set(inMonth.map(({ id }) => id));
  const items = [...done.filter(({ id }) => !ids.has(id)), ...inMonth];
  return { items, dataUpdatedAt: current.dataUpdatedAt };
}

// Each of these gives the same result when it is sent twice.
const useVisitChange = (send) =>
  useMutation({
    mutationFn: (input) => resendIfLost(() => send(input)),
    onSuccess: () => refreshAfter('planned-visits'),
    // A refusal often means that the plan on screen is out of date.
    onError: () => void refreshAfter('planned-visits'),
  });

export const usePlanVisits = () => useVisitChange((plan) => api.post(VISITS_PATH, plan));

export const useMoveVisit = (id) => useVisitChange((changes) => api.patch(visitPath(id), changes));

export const useCancelVisit = (id) => useVisitChange(() => api.delete(visitPath(id)));

/** Whether a report that will end this plan waits on this device. */
export function useIsWaiting({ premisesId, status }) {
  const unsent = useOutbox({ kind: 'assessment', premisesId });
  return status === 'planned' && unsent.some(({ state }) => state === 'queued');
}
