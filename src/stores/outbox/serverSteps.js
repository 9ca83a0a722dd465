// What the server's replies do to an entry. `sent` is the entry as it went out: the user may have
// moved on since, and a reply about an older copy must leave the newer one alone.
import {
  close,
  finishUnlessCopies,
  isoTime,
  addConflictCopy,
  newEntry,
  waitingIn,
} from './entry.js';

const CLOCK_SLACK_MS = 60_000;

const isStill = (entry, sent) => entry?.state === sent.state && entry.updatedAt === sent.updatedAt;

/** Redates an edit that was stamped in the future, before the device knew its clock was wrong. */
export function correctClock(entry, time) {
  if (Date.parse(entry.updatedAt) <= time.server + CLOCK_SLACK_MS) return entry;
  const age = Math.max(time.device - entry.deviceTime, 0);
  const updatedAt = isoTime(time.server - age);
  return { ...entry, updatedAt, sentAt: entry.sentAt && updatedAt };
}

/** The server holds `current` as the draft of this id. The later copy wins. */
export function meetDraft(entry, current, kind) {
  const { id, updatedAt } = current;
  const content = kind.contentOf(current);
  if (!entry) return { ...newEntry(id, kind.name, content, updatedAt), onServer: true };
  if (entry.state !== 'draft') return entry;
  if (updatedAt < entry.updatedAt) return missFromServer(entry);
  const agreed = { ...entry, updatedAt, onServer: true, refusal: null };
  if (kind.isStoredAs(entry.content, current)) {
    return entry.onServer && entry.updatedAt === updatedAt ? entry : agreed;
  }
  const kept = entry.editedHere ? addConflictCopy(agreed, entry, 'overtaken') : agreed;
  return { ...kept, content, editedHere: false };
}

/** The server lacks this copy. Sending it again either stores it or tells how the draft ended. */
export function missFromServer(entry) {
  if (entry.state === 'refused' && entry.refusal.error === 'staleDraft') {
    return { ...entry, state: 'queued', refusal: null };
  }
  return entry.state === 'draft' && entry.onServer ? { ...entry, onServer: false } : entry;
}

export const draftStored = (entry, sent, reply) =>
  isStill(entry, sent)
    ? { ...entry, updatedAt: reply.updatedAt, onServer: true, refusal: null }
    : entry;

export function draftRefused(entry, sent, refusal, kind) {
  const { error, current } = refusal;
  if (entry.state !== 'draft') return entry;
  if (error === 'staleDraft') return meetDraft(entry, current, kind);
  if (error !== 'alreadySubmitted' && error !== 'discarded') {
    return isStill(entry, sent) ? { ...entry, refusal } : entry;
  }
  const isSafe = !entry.editedHere || (current && kind.isPartOf(entry.content, current));
  return isSafe ? finishUnlessCopies(entry, error) : close(entry, error);
}

export function delivered(entry, sent) {
  if (!isStill(waitingIn(entry), sent)) return entry;
  return entry.earlier ? { ...entry, earlier: null } : finishUnlessCopies(entry, 'sent');
}

export function submissionRefused(entry, sent, refusal) {
  if (!isStill(waitingIn(entry), sent)) return entry;
  const refused = (copy) => ({ ...copy, state: 'refused', refusal });
  if (entry.earlier) return { ...entry, earlier: refused(entry.earlier), refusal };
  const hasEnded = refusal.error === 'alreadySubmitted' || refusal.error === 'discarded';
  return hasEnded ? close(entry, refusal.error) : refused(entry);
}

export const discardConfirmed = (entry) =>
  entry.state === 'discarding' ? finishUnlessCopies(entry, 'discarded') : entry;
