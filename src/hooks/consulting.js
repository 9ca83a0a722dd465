import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { carryOver } from '../../rules/consulting/amendments.js';
import { sessionContent, STANDARD_STEPS } from '../../rules/consulting/progress.js';
import { PROGRAMMES } from '../../rules/vocabulary.js';
import { appointmentList } from '../api/appointments';
import { api } from '../api/client';
import {
  OVERVIEW_PATH,
  programmesAt,
  sessionById,
  SHARED_PROGRESS_KEY,
  versionsOf,
} from '../api/consulting';
import { dashboard } from '../api/dashboard';
import { useUser } from '../stores/session';
import { useDraft, useDraftActions, useSubmission } from './outbox';
import { queryOf, useOlderEntries, usePolledQuery, usePolling } from './queries';
import useFormat from './useFormat';

const LARGEST_PAGE = 500;
const APPOINTMENTS_IN_SUMMARY = 10;

/** The query for a record. While a save of it waits on this device, its data is that save. */
export function useConsultingRecord(id) {
  const user = useUser();
  const submission = useSubmission(id);
  const waiting = submission?.state === 'queued' ? submission : null;
  const query = usePolledQuery({ ...sessionById(id), enabled: !waiting });
  const linkedId = submission?.content.assessmentId;
  const isUnlinked = useDraft(linkedId, (entry) => entry?.ending === 'discarded');
  const unsent = waiting ?? (submission?.state === 'refused' ? submission : null);
  if (!unsent) return query;
  const officerName = unsent.content.local?.authorName ?? user.displayName;
  const author = { officerId: user.id, officerName, revisedBy: user.displayName };
  const data = {
    ...unsent.content,
    ...author,
    ...(isUnlinked && { assessmentId: null }),
    id,
    versions: [],
    unsent: unsent.state,
    later: unsent.refusal?.current,
  };
  return { data, error: null, refetch: query.refetch };
}

export const useOlderVersions = ({ id, versionsCursor }) =>
  useOlderEntries(versionsOf(id), versionsCursor);

/** How many premises have each consulting status, and the next few appointments. */
async function loadOverviewFigures() {
  const [{ consultingStatus }, { items }] = await Promise.all([
    api.get(dashboard.path),
    api.get(appointmentList.path, { params: { upcoming: true, limit: APPOINTMENTS_IN_SUMMARY } }),
  ]);
  return { counts: consultingStatus, appointments: items };
}

/** The overview's first page and an officer's `figures`: cached ahead, to be shared offline too. */
export function useProgressToShare() {
  const { role } = useUser();
  async function queryFn() {
    const [start, figures] = await Promise.all([
      api.get(OVERVIEW_PATH),
      role === 'officer' ? loadOverviewFigures() : null,
    ]);
    return { ...start, figures };
  }
  const { refetch } = useQuery({ queryKey: SHARED_PROGRESS_KEY, queryFn, ...usePolling(false) });
  return async function load() {
    const { data, error, dataUpdatedAt } = await refetch();
    if (error && !(data && error.transient)) throw error;
    return { ...data, loadedAt: dataUpdatedAt };
  };
}

/** Every premises under consulting that the user may see, as the server has them now. */
export async function loadWholeOverview() {
  const rows = [];
  let cursor = null;
  do {
    const page = await api.get(OVERVIEW_PATH, { params: { cursor, limit: LARGEST_PAGE } });
    rows.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}

/** The four programmes at a premises, each with its status, visits and last recommendations. */
export const programmesQuery = (premisesId) =>
  queryOf({
    ...programmesAt(premisesId),
    select: ({ programmes }) => programmes,
    enabled: Boolean(premisesId),
  });

export const useProgrammes = (premisesId) => usePolledQuery(programmesQuery(premisesId));

/** The photos of a premises' last few visits. */
export const useEarlierPhotos = (premisesId) =>
  useQuery(queryOf(programmesAt(premisesId))).data?.earlierPhotos ?? [];

const BLANK = {
  programme: PROGRAMMES[0],
  step: STANDARD_STEPS[0],
  findings: '',
  recommendations: '',
  final: false,
  photoIds: [],
  thingsToDo: [],
  photoPairs: [],
  assessmentId: null,
  appointmentId: null,
};

const isUnsavedAt = (premisesId) => (entry) =>
  entry.kind === 'consulting' &&
  entry.state === 'draft' &&
  entry.content.premisesId === premisesId &&
  !entry.content.local?.amending;

/** Returns `start({ premises: { id, name } })`, which opens a new record or the unfinished one. */
export function useStartConsulting() {
  const navigation = useNavigation();
  const drafts = useDraftActions();
  const format = useFormat();
  return function start({ premises }) {
    const unfinished = Object.values(drafts.store.getState().entries).find(
      isUnsavedAt(premises.id),
    );
    const about = { premisesId: premises.id, premisesName: premises.name, date: format.today() };
    const id = unfinished?.id ?? drafts.begin('consulting', { ...BLANK, ...about, local: {} });
    navigation.navigate('ConsultingEdit', { id });
  };
}

// `seen` is the stored text, then this device's saves of it that may not have arrived yet.
const amendmentOf = ({ revision, officerName, local, ...session }) => ({
  amending: true,
  authorName: officerName,
  revision: revision ?? local?.revision ?? 1,
  seen: [...(local?.seen ?? []), sessionContent(session)],
});

/** Returns `resume(id)`, which opens a refused amendment again, on top of the stored record. */
export function useResumeAmendment() {
  const navigation = useNavigation();
  const drafts = useDraftActions();
  return function resume(id) {
    const { content: mine, refusal } = drafts.read(id);
    const stored = refusal.current;
    const seen = mine.local?.seen?.[0] ?? stored;
    drafts.reopen(id);
    drafts.edit(id, {
      ...carryOver({ seen, mine, stored }),
      local: { ...amendmentOf(stored), touched: true },
    });
    navigation.navigate('ConsultingEdit', { id });
  };
}

/** Returns `amend(session)`, which opens its text as a draft, unless one is open already. */
export function useAmendConsulting() {
  const navigation = useNavigation();
  const drafts = useDraftActions();
  return function amend(session) {
    const { id, premisesId, premisesName } = session;
    if (drafts.read(id)?.state !== 'draft') {
      drafts.begin('consulting', { ...sessionContent(session), premisesId, premisesName }, id);
      drafts.edit(id, { local: amendmentOf(session) });
    }
    navigation.navigate('ConsultingEdit', { id });
  };
}
