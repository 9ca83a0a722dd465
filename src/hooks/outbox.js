// The screens' way to drafts and the outbox. stores/outbox/entry.js describes an entry.
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { draftsKey } from '../api/assessments';
import { useUser } from '../stores/session';
import { outboxOf } from '../stores/outbox';
import { draftsLike, isInOutbox, waitingIn } from '../stores/outbox/entry';
import { usePolledQuery, usePolling } from './queries';

/** begin, edit, answer, send, discard and the rest, as stores/outbox/createOutbox.js describes them. */
export const useDraftActions = () => outboxOf(useUser()?.id);

const useOutboxState = (select) => useStore(useDraftActions().store, useShallow(select));

/** Whether the device's storage has been read. */
export const useDraftsReady = () => useOutboxState((state) => state.ready);

const whole = (entry) => entry;

/** The entry, or what `select` takes from it. Only an entry whose state is 'draft' can be edited. */
export const useDraft = (id, select = whole) =>
  useOutboxState((state) => select(state.entries[id]));

export const answerIn = (entry, itemCode) =>
  entry?.content.answers.find((answer) => answer.itemCode === itemCode);

/** Changes when the content is replaced from outside: by another device or tab, or a restore. */
export const useDraftRevision = (id) => useOutboxState((state) => state.revisions[id] ?? 0);

// The result lands in the store. As a query, it runs when a screen opens or a report arrives.
const checkOf = ({ checkDrafts }, id) => ({
  queryKey: draftsKey(id),
  queryFn: () => checkDrafts().then(() => true),
  staleTime: 0,
  meta: { persist: false },
});

/** Asks the server for other devices' edits. Gives 'loading', 'found', 'missing' or 'unreachable'. */
export function useDraftLookup(id) {
  const polling = usePolling(useDraft(id, (entry) => entry?.state === 'draft'));
  const { isSuccess: wasAsked } = useQuery({ ...checkOf(useDraftActions(), id), ...polling });
  return useOutboxState(({ entries, check }) => {
    if (entries[id]) return 'found';
    if (!wasAsked || check === 'running') return 'loading';
    return check === 'answered' ? 'missing' : 'unreachable';
  });
}

const ignoreChanges = () => () => {};

function useEntries({ kind, premisesId }, pick, timeField, resting) {
  const { store } = useDraftActions();
  const select = useShallow((state) =>
    Object.values(state.entries)
      .map(pick)
      .filter((entry) => entry && (!kind || entry.kind === kind))
      .filter((entry) => !premisesId || entry.content.premisesId === premisesId)
      .sort((one, other) => timeOf(other, timeField) - timeOf(one, timeField)),
  );
  return useStore(resting ? { ...store, subscribe: ignoreChanges } : store, select);
}

const timeOf = (entry, field) => Date.parse(entry[field] ?? entry.updatedAt);

/** Drafts that can be continued, newest first. */
export function useOpenDrafts(filter = {}) {
  const enabled = filter.kind !== 'consulting';
  usePolledQuery({ ...checkOf(useDraftActions()), enabled, notifyOnChangeProps: [] });
  // A screen hidden under a form need not follow each answer. It catches up on return.
  const resting = !useIsFocused();
  return useEntries(filter, (entry) => entry.state === 'draft' && entry, 'updatedAt', resting);
}

/** What waits to be sent or needs the user's decision, newest first. */
export function useOutbox(filter = {}) {
  const { kinds } = useDraftActions();
  function pick(entry) {
    if (kinds[entry.kind].isHousekeeping?.(entry.content)) return null;
    return isInOutbox(entry) ? entry : waitingIn(entry);
  }
  return useEntries(filter, pick, 'sentAt');
}

/** What was submitted or saved here under this id: 'queued', 'refused', or 'done' once delivered. */
export const useSubmission = (id) =>
  useDraft(id, (entry) => {
    if (!entry) return undefined;
    const isOwn = entry.state === 'refused' || (entry.state === 'done' && entry.ending === 'sent');
    return isOwn ? entry : (waitingIn(entry) ?? undefined);
  });

/** The id of a second open draft for the same visit, unless the user has chosen to keep both. */
export const useSecondDraft = (id) =>
  useOutboxState(({ entries }) => {
    const entry = entries[id];
    if (entry?.state !== 'draft') return undefined;
    const keeps = (one, other) => one.content.local?.keptBeside?.includes(other.id);
    const isSecond = (other) => other !== entry && !keeps(entry, other) && !keeps(other, entry);
    return draftsLike(entries, entry.content).find(isSecond)?.id;
  });

export const useIsUnstored = (id) => useOutboxState((state) => Boolean(state.unstored[id]));

/** Where an entry is safe, and why it has not reached the server. */
export const useSaveState = (id) =>
  useOutboxState(({ entries, unstored, sending, delays, check }) => ({
    onDevice: !unstored[id],
    onServer: Boolean(entries[id]?.onServer),
    sending: Boolean(sending[id]),
    checking: check === 'running',
    delay: delays[id] ?? (check === 'running' || check === 'answered' ? null : check),
  }));

/** Whether any entry exists only in memory, because the device refused to store it. */
export const useHasUnstoredEntries = () =>
  useOutboxState(({ entries, unstored }) =>
    Object.values(entries).some(({ id, state }) => unstored[id] && state !== 'done'),
  );

/** How many deliveries went again because the server was restored from a backup. */
export const useResentCount = () => useOutboxState((state) => state.resent);
