import { SESSION_FIELDS, sessionContent } from './progress.js';

/** A record is its author's to amend, and a lead's once the author's account is disabled. */
export const mayAmend = (user, { officerId, authorHasLeft }) =>
  officerId === user.id || (user.isAdmin && Boolean(authorHasLeft));

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

// Thing by thing, so that what was added elsewhere is not lost to an edit of another line.
function mergeThings(seen, mine, stored) {
  const ids = new Set([...stored, ...mine].map(({ id }) => id));
  return [...ids].flatMap((id) => {
    const among = (things) => things.find((thing) => thing.id === id);
    return among(isSame(among(mine), among(seen)) ? stored : mine) ?? [];
  });
}

/** The stored record, with the fields that `mine` changed since `seen`. */
export function carryOver(copies) {
  const [seen, mine, stored] = [copies.seen, copies.mine, copies.stored].map(sessionContent);
  const isMine = (name) => !isSame(mine[name], seen[name]);
  return {
    ...Object.fromEntries(
      SESSION_FIELDS.map((name) => [name, (isMine(name) ? mine : stored)[name]]),
    ),
    thingsToDo: mergeThings(seen.thingsToDo, mine.thingsToDo, stored.thingsToDo),
  };
}
