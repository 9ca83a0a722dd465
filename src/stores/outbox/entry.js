/**
 * An entry is one piece of unsent work, kept whole under one storage key.
 *
 *   draft ──Submit──▶ queued ──▶ done
 *     ▲                 │
 *     └──── refused ◀───┘        closed: it ended elsewhere, and holds edits made here
 *                                discarding: the server has yet to hear of the discard
 *
 * `done` entries leave storage, and stay in memory for the screens that are showing them.
 */
export const newEntry = (id, kind, content, updatedAt) => ({
  id,
  kind,
  state: 'draft',
  content,
  // By the server's clock: when it was last edited.
  updatedAt,
  // Of a draft that the server holds too: see rules/assessments/merge.js.
  edits: null,
  // By the device's clock: when the user last acted on it.
  deviceTime: 0,
  sentAt: null,
  editedHere: false,
  onServer: false,
  // The server's {error, status, message, fields, current}; `isOfOlderCopy` once the user goes on.
  refusal: null,
  // Of a closed or done entry: 'sent', 'alreadySubmitted', 'discarded' or 'elsewhere'.
  ending: null,
  // Conflict copies, newest first, each {content, updatedAt, reason}. One that names `parts`
  // differs in those alone.
  copies: [],
  // A saved record, still waiting or refused, that this draft amends.
  earlier: null,
});

export const isoTime = (ms) => new Date(ms).toISOString();

/** An entry in the shape that the server and the merge rules give a draft. */
export const versionOf = ({ content, updatedAt, edits }) => ({ ...content, updatedAt, edits });

export const addConflictCopy = (entry, { content, updatedAt, parts }, reason) => ({
  ...entry,
  copies: [{ content, updatedAt, reason, ...(parts && { parts }) }, ...entry.copies],
});

export const finish = (entry, ending) => ({ ...entry, state: 'done', ending, copies: [] });

export const close = (entry, ending) => ({ ...entry, state: 'closed', ending, earlier: null });

/** Ends an entry whose content is safe. A conflict copy that nobody has dismissed outlives it. */
export function finishUnlessCopies(entry, ending) {
  const [copy, ...copies] = entry.copies;
  if (!copy) return finish(entry, ending);
  const closedAs = ending === 'sent' ? 'alreadySubmitted' : ending;
  return close({ ...entry, content: copy.content, copies }, closedAs);
}

/** The submission that the entry still owes the server, if any. */
export const waitingIn = (entry) =>
  [entry, entry.earlier].find((copy) => copy?.state === 'queued') ?? null;

export const isInOutbox = ({ state }) => ['queued', 'refused', 'closed'].includes(state);

/** Every copy in the entry that may yet be sent. */
export function versionsIn(entry) {
  const isOver = entry.state === 'done' || entry.state === 'discarding';
  return isOver ? entry.copies : [entry, entry.earlier, ...entry.copies].filter(Boolean);
}

/** The open assessment drafts of that type for that premises. */
export const draftsLike = (entries, { premisesId, type }) =>
  Object.values(entries).filter(
    ({ kind, state, content }) =>
      kind === 'assessment' &&
      state === 'draft' &&
      content.premisesId === premisesId &&
      content.type === type,
  );
