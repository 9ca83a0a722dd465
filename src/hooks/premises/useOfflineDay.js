import { useQuery } from '@tanstack/react-query';
import { photoIdsOf } from '../../../rules/assessments/answers.js';
import { RECENTLY_OPENED_LIMIT } from '../../../rules/premises/offlineDay.js';
import { dueLines } from '../../../rules/premises/views.js';
import { serverNow } from '../../api/client';
import { useUser } from '../../stores/session';
import { queryClient } from '../queryClient';
import { offlineDayOf } from './useOfflineCopy';
import { keepThumbnails } from '../photos/usePhotos';
import { programmesQuery } from '../consulting/useProgrammes';
import { templateQuery } from '../checklists/useTemplate';

const FRESH_MS = 60_000;
const REFRESH_MS = 5 * 60_000;
const VISITS_PREPARED = 12;
const VISIT_FRESH_MS = 60 * 60_000;

const recentlyOpened = () =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['premises', 'detail'] })
    .filter(({ state }) => state.data)
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .slice(0, RECENTLY_OPENED_LIMIT)
    .map(({ state }) => state.data);

/** Last time's photos and recommendations, which cost a request each, for the next visits only. */
async function prepareVisits(day, copy) {
  const startOf = (premises) => Date.parse(premises.nextAppointment.startsAt);
  const scheduled = copy.premises.filter((premises) => premises.nextAppointment);
  const soonest = scheduled.sort((one, other) => startOf(one) - startOf(other));
  for (const { id } of soonest.slice(0, VISITS_PREPARED)) {
    await queryClient.prefetchQuery({ ...programmesQuery(id), staleTime: VISIT_FRESH_MS });
    const findings = await day.readFindings(id);
    await keepThumbnails(photoIdsOf(findings?.officer?.answers ?? []));
  }
}

async function prepareDay(user) {
  const day = offlineDayOf(user.id);
  const lines = dueLines(serverNow(), user.government.timeZone);
  const [copy] = await Promise.all([
    day.refresh({ opened: recentlyOpened(), lines }),
    queryClient.fetchQuery({ ...templateQuery('current'), staleTime: FRESH_MS }),
  ]);
  // An earlier finding is read against the checklist that it was made with.
  const versions = new Set(Object.values(copy.findings).flatMap((kept) => kept.versions));
  await Promise.all([...versions].map((version) => queryClient.fetchQuery(templateQuery(version))));
  await prepareVisits(day, copy);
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
