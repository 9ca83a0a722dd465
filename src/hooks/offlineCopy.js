import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { photoIdsOf } from '../../rules/assessments/answers.js';
import { RECENTLY_OPENED_LIMIT } from '../../rules/premises/offlineDay.js';
import { dueLines } from '../../rules/premises/views.js';
import { api, serverNow } from '../api/client';
import { OFFLINE_COPY_KEY, PREMISES_DETAILS_KEY } from '../api/premises';
import { bulkStorage } from '../platform/cacheStorage';
import createOfflineCopy from '../stores/offlineCopy/createOfflineCopy';
import { useSession, useUser } from '../stores/session';
import { templateQuery } from './checklists';
import { programmesQuery } from './consulting';
import { cacheThumbnails } from './photos';
import { queryClient } from './queryClient';

const byUser = new Map();

useSession.subscribe(({ user }, before) => user?.id !== before.user?.id && byUser.clear());

export function offlineCopyOf(userId) {
  if (!byUser.has(userId))
    byUser.set(userId, createOfflineCopy({ api, storage: bulkStorage, userId }));
  return byUser.get(userId);
}

/** The query, showing the device's copy for as long as that is the newer of the two. */
export const orOfflineCopy = (query, data, savedAt) =>
  data && savedAt > query.dataUpdatedAt
    ? { ...query, data, dataUpdatedAt: savedAt, isPending: false }
    : query;

/** The officer's offline copy, or null while there is none. */
export function useOfflineCopy() {
  return useStore(offlineCopyOf(useUser().id).store, (state) => state.copy);
}

const FRESH_MS = 60_000;
const REFRESH_MS = 5 * 60_000;
const VISITS_PREPARED = 12;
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
async function prepareVisits(offline, copy) {
  const startOf = (premises) => Date.parse(premises.nextAppointment.startsAt);
  const scheduled = copy.premises.filter((premises) => premises.nextAppointment);
  const soonest = scheduled.sort((one, other) => startOf(one) - startOf(other));
  for (const { id } of soonest.slice(0, VISITS_PREPARED)) {
    await queryClient.prefetchQuery({ ...programmesQuery(id), staleTime: VISIT_FRESH_MS });
    const findings = await offline.readFindings(id);
    await cacheThumbnails(photoIdsOf(findings?.officer?.answers ?? []));
  }
}

async function refreshOfflineCopy(user) {
  const offline = offlineCopyOf(user.id);
  const lines = dueLines(serverNow(), user.government.timeZone);
  const [copy] = await Promise.all([
    offline.refresh({ opened: recentlyOpened(), lines }),
    queryClient.fetchQuery({ ...templateQuery('current'), staleTime: FRESH_MS }),
  ]);
  // An earlier finding is read against the checklist that it was made with.
  const versions = new Set(Object.values(copy.findings).flatMap((one) => one.versions));
  await Promise.all([...versions].map((version) => queryClient.fetchQuery(templateQuery(version))));
  await prepareVisits(offline, copy);
  return copy.savedAt;
}

/** Keeps what an officer needs for a day with no signal on the device. Gives the refresh's query. */
export function useOfflineCopyRefresh() {
  const user = useUser();
  return useQuery({
    queryKey: OFFLINE_COPY_KEY,
    queryFn: () => refreshOfflineCopy(user),
    enabled: user.role === 'officer',
    staleTime: FRESH_MS,
    refetchInterval: REFRESH_MS,
    meta: { persist: false },
  });
}
