import { useQuery } from '@tanstack/react-query';
import { RECENTLY_OPENED_LIMIT } from '../../rules/offlineDay.js';
import { dueLines } from '../../rules/premisesViews.js';
import { serverNow } from '../api/client';
import { useUser } from '../stores/session';
import { queryClient } from './queryClient';
import { offlineDayOf } from './useOfflineCopy';
import { templateQuery } from './useTemplate';

const FRESH_MS = 60_000;
const REFRESH_MS = 5 * 60_000;

const recentlyOpened = () =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['premises', 'detail'] })
    .filter(({ state }) => state.data)
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .slice(0, RECENTLY_OPENED_LIMIT)
    .map(({ state }) => state.data);

async function prepareDay(user) {
  const lines = dueLines(serverNow(), user.government.timeZone);
  const [copy] = await Promise.all([
    offlineDayOf(user.id).refresh({ opened: recentlyOpened(), lines }),
    queryClient.fetchQuery({ ...templateQuery('current'), staleTime: FRESH_MS }),
  ]);
  // An earlier finding is read against the checklist that it was made with.
  const versions = new Set(Object.values(copy.findings).flatMap((kept) => kept.versions));
  await Promise.all([...versions].map((version) => queryClient.fetchQuery(templateQuery(version))));
  return copy.savedAt;
}

/** Keeps what an officer needs for a day with no signal on the device. Returns that work's query. */
export default function useOfflineDay() {
  const user = useUser();
  return useQuery({
    queryKey: ['offlineDay'],
    queryFn: () => prepareDay(user),
    enabled: user.role === 'officer',
    staleTime: FRESH_MS,
    refetchInterval: REFRESH_MS,
    meta: { persist: false },
  });
}
