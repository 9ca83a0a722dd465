import { SESSION_FIELDS } from './progress.js';

/** A record is its author's to amend, and a lead's once the author's account is disabled. */
export const mayAmend = (user, { officerId, authorHasLeft }) =>
  officerId === user.id || (user.isAdmin && Boolean(authorHasLeft));

/** The stored record, with the fields that `mine` changed since `seen`. */
export function carryOver({ seen, mine, stored }) {
  const isMine = (name) => JSON.stringify(mine[name]) !== JSON.stringify(seen[name]);
  return Object.fromEntries(
    SESSION_FIELDS.map((name) => [name, (isMine(name) ? mine : stored)[name]]),
  );
}
