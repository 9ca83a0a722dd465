import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { isOfficial } from '../../rules/accounts/roles.js';
import { photoIdsOf } from '../../rules/assessments/answers.js';
import { PHOTOS_PER_SESSION } from '../../rules/limits.js';
import { RECENTLY_OPENED_LIMIT } from '../../rules/premises/offlineDay.js';
import { dueLines } from '../../rules/premises/views.js';
import { inOrderOfVisits } from '../../rules/visits/agenda.js';
import { api, serverNow } from '../api/client';
import { today } from '../api/dashboard';
import { PREPARED_PHOTOS_KEY } from '../api/photos';
import { OFFLINE_COPY_KEY, offlineFindingsKey, PREMISES_DETAILS_KEY } from '../api/premises';
import { bulkStorage } from '../platform/cacheStorage';
import createOfflineCopy from '../stores/offlineCopy/createOfflineCopy';
import { useSession, useUser } from '../stores/session';
import oneAtATime from '../utils/oneAtATime';
import { templateQuery } from './checklists';
import { programmesQuery } from './consulting';
import { cacheThumbnails } from './photos';
import { queryOf } from './queries';
import { queryClient } from './queryClient';
import { currentVisitsQuery } from './visits';

const byUser = new Map();

useSession.subscribe(({ user }, before) => user?.id !== before.user?.id && byUser.clear());

function offlineCopyOf(userId) {
  if (!byUser.has(userId))
    byUser.set(userId, createOfflineCopy({ api, storage: bulkStorage, userId }));
  return byUser.get(userId);
}

/** The query, showing the device's copy for as long as that is the newer of the two. */
export const orOfflineCopy = (query, data, savedAt) =>
  data && savedAt > query.dataUpdatedAt
    ? { ...query, data, dataUpdatedAt: savedAt, isPending: false }
    : query;

/** The officer's offline copy, or null while there is none from after the server's last restore. */
export function useOfflineCopy() {
  const restoreId = useSession((session) => session.restoreId);
  const copy = useStore(offlineCopyOf(useUser().id).store, (state) => state.copy);
  return (copy?.restoreId ?? null) === restoreId ? copy : null;
}

/** What the copy has `stored` of a premises' last findings and open corrections, and when. */
export function useOfflineFindings(premisesId) {
  const user = useUser();
  const { stamp, savedAt } = useOfflineCopy()?.findings[premisesId] ?? {};
  const { data: stored } = useQuery({
    queryKey: offlineFindingsKey(premisesId, stamp),
    queryFn: () => offlineCopyOf(user.id).readFindings(premisesId),
    enabled: Boolean(stamp),
    gcTime: 0,
    meta: { persist: false },
  });
  return { stored, savedAt };
}

const FRESH_MS = 60_000;
const REFRESH_MS = 5 * 60_000;
const VISITS_PREPARED = 20;
const VISIT_FRESH_MS = 60 * 60_000;

const recentlyOpened = () =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: PREMISES_DETAILS_KEY })
    .filter(({ state }) => state.data)
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .slice(0, RECENTLY_OPENED_LIMIT)
    .map(({ state }) => state.data);

/** Last time's photos and recommendations, which cost a request each, for the next visits only. */
async function prepareVisits(offline, copy, ownPlans, timeZone) {
  const booked = copy.premises
    .filter((premises) => premises.nextAppointment)
    .map(({ id, nextAppointment }) => ({ ...nextAppointment, premisesId: id }));
  const soonest = inOrderOfVisits(ownPlans, booked, timeZone).map(({ premisesId }) => premisesId);
  const prepared = [];
  for (const id of [...new Set(soonest)].slice(0, VISITS_PREPARED)) {
    const programmes = { ...programmesQuery(id), staleTime: VISIT_FRESH_MS };
    await queryClient.prefetchQuery(programmes);
    const toPairWith = queryClient.getQueryData(programmes.queryKey)?.earlierPhotos ?? [];
    const findings = await offline.readFindings(id);
    const photoIds = [
      ...photoIdsOf(findings?.officer?.answers ?? []),
      ...toPairWith.slice(0, PHOTOS_PER_SESSION).map((photo) => photo.id),
    ];
    await cacheThumbnails(photoIds);
    prepared.push(...photoIds);
  }
  queryClient.setQueryData(PREPARED_PHOTOS_KEY, prepared);
}

// One that a change overtakes runs to its end, and the next starts from what it stored.
const refreshOfflineCopy = oneAtATime(async () => {
  const { user } = useSession.getState();
  if (!user) return null;
  const offline = offlineCopyOf(user.id);
  const lines = dueLines(serverNow(), user.government.timeZone);
  // First, since with no connection nothing below gets any further.
  await offline.restore();
  const visits = isOfficial(user)
    ? await queryClient.fetchQuery({ ...currentVisitsQuery, staleTime: 0 })
    : [];
  const plans = visits.filter(({ status }) => status === 'planned');
  const plannedIds = plans.map(({ premisesId }) => premisesId);
  const [copy] = await Promise.all([
    offline.refresh({ opened: recentlyOpened(), plannedIds, lines }),
    queryClient.fetchQuery({ ...templateQuery('current'), staleTime: FRESH_MS }),
    queryClient.prefetchQuery(queryOf({ ...today, staleTime: FRESH_MS })),
  ]);
  // An earlier finding is read against the checklist that it was made with.
  const versions = new Set(Object.values(copy.findings).flatMap((one) => one.versions));
  await Promise.all([...versions].map((version) => queryClient.fetchQuery(templateQuery(version))));
  const ownPlans = plans.filter(({ officerId }) => officerId === user.id);
  await prepareVisits(offline, copy, ownPlans, user.government.timeZone);
  return { plannedIds };
});

/** Keeps what an officer needs for a day with no signal on the device. Gives the refresh's query. */
export function useOfflineCopyRefresh() {
  const user = useUser();
  return useQuery({
    queryKey: OFFLINE_COPY_KEY,
    queryFn: refreshOfflineCopy,
    enabled: user.role === 'officer',
    staleTime: FRESH_MS,
    refetchInterval: REFRESH_MS,
    meta: { persist: false },
  });
}

/** Whether a visit has been planned since the copy's last `refresh`. */
export const isBehindPlans = ({ data }, plans = []) =>
  Boolean(data) &&
  plans.some((one) => one.status === 'planned' && !data.plannedIds.includes(one.premisesId));

/** Whether a list that the server has sent since shows a premises otherwise than the copy does. */
export function isBehindList(copy, { items, dataUpdatedAt }) {
  if (!copy || dataUpdatedAt <= copy.savedAt) return false;
  const stateOf = (one) => JSON.stringify([one.changedAt, one.nextAppointment]);
  const held = new Map(copy.premises.map((one) => [one.id, one]));
  const isWhole = copy.premises.length >= copy.total;
  return items.some((one) =>
    held.has(one.id) ? stateOf(held.get(one.id)) !== stateOf(one) : isWhole && !one.closedOn,
  );
}
