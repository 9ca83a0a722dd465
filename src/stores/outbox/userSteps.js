// What the user does to an entry. Each step is pure, because it runs again on the stored entry
// if another tab wrote first; `seen` is then the entry that this tab was showing.
import { editsOf } from '../../../rules/assessments/merge.js';
import { close, finish, isoTime, versionOf, addConflictCopy, newEntry } from './entry.js';
import { editsAfter, mergedEntry, restoredContent } from './merging.js';
import { meetDraft } from './serverSteps.js';

const acted = (entry, time) => ({
  ...entry,
  deviceTime: Math.max(time.device, entry.deviceTime + 1),
});

const stamped = (entry, time, after = entry.updatedAt) => ({
  ...acted(entry, time),
  updatedAt: isoTime(Math.max(time.server, Date.parse(after) + 1)),
  onServer: false,
  refusal: null,
});

// The reason stays in view until the server takes a copy. A notice that left at each answer and
// came back would move the form under the user's thumb.
const pastRefusal = ({ refusal }) => refusal && { ...refusal, isOfOlderCopy: true };

function edited(entry, content, { time, kind, by, count }) {
  const next = { ...stamped(entry, time), content, editedHere: true, refusal: pastRefusal(entry) };
  if (!kind.serverDrafts) return next;
  return { ...next, edits: editsAfter(entry, content, { by, count, updatedAt: next.updatedAt }) };
}

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

// `local` is a form's own notepad, such as where the user left off. It is never sent.
const sameContent = (one, other) => isSame({ ...one, local: null }, { ...other, local: null });

const withoutCopies = (entry, unwanted) => ({
  ...entry,
  copies: entry.copies.filter((copy) => !unwanted.some((other) => isSame(copy, other))),
});

// Another tab has submitted or discarded the draft that this one was still changing.
function tooLate(entry, content, time) {
  if (entry.state === 'done') return close({ ...acted(entry, time), content }, entry.ending);
  return addConflictCopy(
    acted(entry, time),
    { content, updatedAt: isoTime(time.server) },
    'tooLate',
  );
}

export function begin(entry, { id, kind, content, time }) {
  const fresh = acted(newEntry(id, kind, content, isoTime(time.server)), time);
  if (!entry) return fresh;
  if (entry.state === 'done') return stamped(fresh, time, entry.updatedAt);
  if (entry.state !== 'queued') return entry;
  return { ...stamped(entry, time), state: 'draft', sentAt: null, earlier: entry };
}

export function queue(entry, job) {
  if (entry && entry.state !== 'done') return entry;
  return { ...begin(undefined, job), state: 'queued', sentAt: isoTime(job.time.server) };
}

export function edit(entry, context) {
  const { seen, revise, time } = context;
  const isOpen = entry.state === 'draft';
  const before = isOpen ? entry.content : seen.content;
  const content = revise(before);
  if (sameContent(content, before)) return isOpen ? { ...entry, content } : entry;
  return isOpen ? edited(entry, content, context) : tooLate(entry, content, time);
}

/** Queues exactly what the user was looking at. */
export function send(entry, { seen, shown, time, kind }) {
  if (entry.state === 'queued' && sameContent(entry.content, seen.content)) return entry;
  if (entry.state !== 'draft') return tooLate(entry, seen.content, time);
  const unchanged = sameContent(entry.content, shown);
  const kept = withoutCopies(
    unchanged ? entry : addConflictCopy(entry, entry, 'tooLate'),
    seen.copies,
  );
  return {
    // The server weighs a submission against its draft by its edits, not by this moment.
    ...(kind.serverDrafts ? acted(kept, time) : stamped(kept, time)),
    state: 'queued',
    content: seen.content,
    edits: seen.edits,
    replacesDraft: undefined,
    sentAt: isoTime(time.server),
    refusal: null,
    earlier: null,
  };
}

export function discard(entry, { seen, time, kind }) {
  const isAsSeen =
    entry.state === seen.state &&
    sameContent(entry.content, seen.content) &&
    isSame(entry.copies, seen.copies);
  if (!isAsSeen || entry.state === 'done') return entry;
  if (entry.earlier) return { ...entry.earlier, deviceTime: acted(entry, time).deviceTime };
  if (entry.state === 'closed') return finish(entry, entry.ending);
  if (entry.state === 'queued' && kind.hasDraft) return entry;
  const gone = finish(acted(entry, time), 'discarded');
  return kind.serverDrafts ? { ...gone, state: 'discarding' } : gone;
}

/** Swaps the newest conflict copy in. What it displaces is kept in turn. */
export function restore(entry, context) {
  const [copy] = context.seen.copies;
  if (entry.state !== 'draft' || !copy) return entry;
  const { content, updatedAt } = entry;
  const displaced = { content, updatedAt, parts: copy.parts };
  const swapped = addConflictCopy(withoutCopies(entry, [copy]), displaced, 'displaced');
  const restored = context.kind.serverDrafts ? restoredContent(content, copy) : copy.content;
  return edited(swapped, restored, context);
}

/** Takes in the answers of another draft for the same visit. Neither has seen the other's edits. */
export function combine(entry, context) {
  if (entry.state !== 'draft') return entry;
  const unseen = (one) => ({ ...one, edits: { ...editsOf(versionOf(one)), seen: {} } });
  const { content, copies } = mergedEntry(unseen(entry), versionOf(unseen(context.other)));
  return edited({ ...entry, copies: [...copies, ...context.other.copies] }, content, context);
}

export const dropConflictCopy = (entry, { seen, time }) =>
  withoutCopies(acted(entry, time), seen.copies.slice(0, 1));

/** Makes a refused submission a draft again. If the server's draft had moved on, that is merged in. */
export function reopen(entry, { time, kind }) {
  if (entry.state !== 'refused') return entry;
  const { error, current } = entry.refusal;
  const draft = {
    ...acted(entry, time),
    state: 'draft',
    sentAt: null,
    onServer: false,
    refusal: pastRefusal(entry),
  };
  return error === 'staleDraft' ? meetDraft(draft, current, kind) : draft;
}

/** Queues a refused submission again, in place of whatever beat it. */
export function sendAgain(entry, { time, changes }) {
  if (entry.state !== 'refused') return entry;
  const content = changes ? { ...entry.content, ...changes } : entry.content;
  return {
    ...stamped(entry, time, entry.refusal.current?.updatedAt),
    state: 'queued',
    content,
    replacesDraft: entry.replacesDraft || entry.refusal.error === 'staleDraft',
  };
}

export const carryOn = (entry, { from, ...draft }) =>
  entry ?? { ...begin(undefined, draft), editedHere: true, copies: from.copies };
