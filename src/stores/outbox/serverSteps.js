// What the server's replies do to an entry. `sent` is the entry as it went out: the user may have
// moved on since, and a reply about an older copy must leave the newer one alone.
import { replaceEqualDeep } from '@tanstack/react-query';
import { editsOf, hasSeenAll, redated } from '../../../rules/assessments/merge.js';
import {
  addConflictCopy,
  close,
  finishUnlessCopies,
  isoTime,
  newEntry,
  waitingIn,
} from './entry.js';
import { isAccountedFor, mergedEntry } from './merging.js';

const CLOCK_SLACK_MS = 60_000;

const isStill = (entry, sent) => entry?.state === sent.state && entry.updatedAt === sent.updatedAt;

/** Redates an edit that was stamped in the future, before the device knew its clock was wrong. */
export function correctClock(entry, time) {
  if (Date.parse(entry.updatedAt) <= time.server + CLOCK_SLACK_MS) return entry;
  const age = Math.max(time.device - entry.deviceTime, 0);
  const updatedAt = isoTime(time.server - age);
  const error = Date.parse(entry.updatedAt) - Date.parse(updatedAt);
  const redate = (at) => (Date.parse(at) > time.server ? isoTime(Date.parse(at) - error) : at);
  const edits = entry.edits && redated(entry.edits, redate);
  return { ...entry, updatedAt, edits, sentAt: entry.sentAt && updatedAt };
}

/** The server holds `current` as the draft of this id. The two are merged. */
export function meetDraft(entry, current, kind) {
  const { id, updatedAt } = current;
  const content = kind.contentOf(current);
  const edits = editsOf(current);
  if (!entry) return { ...newEntry(id, kind.name, content, updatedAt), edits, onServer: true };
  if (entry.state !== 'draft') return entry;
  const merged = mergedEntry(entry, { ...content, updatedAt, edits });
  const onServer =
    hasSeenAll(edits.seen, merged.edits.seen) && kind.isStoredAs(merged.content, current);
  return replaceEqualDeep(entry, {
    ...merged,
    onServer,
    updatedAt: onServer || updatedAt > entry.updatedAt ? updatedAt : entry.updatedAt,
    refusal: onServer ? null : entry.refusal,
  });
}

/** The server lacks this copy. Sending it again either stores it or tells how the draft ended. */
export function missFromServer(entry) {
  if (entry.state === 'refused' && entry.refusal.error === 'staleDraft') {
    return { ...entry, state: 'queued', refusal: null };
  }
  return entry.state === 'draft' && entry.onServer ? { ...entry, onServer: false } : entry;
}

export const draftStored = (entry, _sent, reply, kind) => meetDraft(entry, reply, kind);

export function draftRefused(entry, sent, refusal, kind) {
  const { error, current } = refusal;
  if (entry.state !== 'draft') return entry;
  if (error === 'staleDraft') return meetDraft(entry, current, kind);
  if (error !== 'alreadySubmitted' && error !== 'discarded') {
    return isStill(entry, sent) ? { ...entry, refusal } : entry;
  }
  const isSafe = !entry.editedHere || isAccountedFor(entry, current);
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

/** The server has lost what was once `sent`. Whatever the user has done to it since comes first. */
export function requeue(entry, sent, kind) {
  const content = { ...sent.content, ...kind.whenResent };
  const queued = { ...sent, content, copies: [], earlier: null };
  if (!entry || entry.state === 'done') return queued;
  if (entry.state !== 'draft') return entry;
  if (!kind.serverDrafts) return { ...entry, earlier: entry.earlier ?? queued };
  // The restore has brought back a draft that this submission had ended.
  const ended = { ...queued, copies: entry.copies, deviceTime: entry.deviceTime };
  return entry.editedHere ? addConflictCopy(ended, entry, 'tooLate') : ended;
}
