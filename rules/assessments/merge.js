// Times say which of two edits is the later, but not whether its author had seen the other. So a
// draft carries `edits`, a dotted version vector:
//
//   last: by part, the edit that gave it its value, as {by, count, updatedAt}
//   seen: by writer, the count of the newest of that writer's edits which this version has met
//
// A writer is one run of the app, and counts its edits upwards.
import { PHOTOS_PER_ANSWER } from '../limits.js';
import { isBlankPart, partsOf, samePart, withParts } from './parts.js';

export const NO_EDITS = { last: {}, seen: {} };

export const hasSeen = (seen, { by, count }) => count <= seen[by];

export const hasSeenAll = (seen, otherSeen) =>
  Object.entries(otherSeen).every(([by, count]) => hasSeen(seen, { by, count }));

export const sameEdit = (one, other) => one?.by === other?.by && one?.count === other?.count;

function joined(seen, otherSeen) {
  const newer = Object.entries(otherSeen).filter(([by, count]) => !hasSeen(seen, { by, count }));
  return { ...seen, ...Object.fromEntries(newer) };
}

export const withEdit = ({ last, seen }, name, edit) => ({
  last: { ...last, [name]: edit },
  seen: joined(seen, { [edit.by]: edit.count }),
});

/** A draft's `edits`. A part that has none counts as written at its own time, or the draft's. */
export function editsOf(draft) {
  let edits = draft.edits ?? NO_EDITS;
  for (const [name, value] of partsOf(draft)) {
    if (edits.last[name] || isBlankPart(name, value)) continue;
    const by = `t${Date.parse(draft.updatedAt)}`;
    edits = withEdit(edits, name, { by, count: 1, updatedAt: value.updatedAt ?? draft.updatedAt });
  }
  return edits;
}

/** The edits, with each time passed through `redate`. */
export function redated({ last, seen }, redate) {
  const changed = Object.entries(last).map(([name, edit]) => [
    name,
    { ...edit, updatedAt: redate(edit.updatedAt) },
  ]);
  return { last: Object.fromEntries(changed), seen };
}

/** The part with the other's photos after its own, as far as there is room. */
export function withPhotosOf(value, other) {
  if (!other?.photoIds?.length) return value;
  const photoIds = [...new Set([...(value.photoIds ?? []), ...other.photoIds])];
  return { ...value, photoIds: photoIds.slice(0, PHOTOS_PER_ANSWER) };
}

function survivesIn(name, value, merged) {
  if (!merged?.photoIds) return samePart(name, value, merged);
  const hasItsPhotos = (value.photoIds ?? []).every((id) => merged.photoIds.includes(id));
  return hasItsPhotos && samePart(name, { ...value, photoIds: merged.photoIds }, merged);
}

// Each side is {value, edit, seen}.
function mergePart(name, mine, theirs) {
  if (!theirs.edit || theirs.value === undefined) return mine.value === undefined ? theirs : mine;
  if (!mine.edit || mine.value === undefined) return theirs;
  if (sameEdit(mine.edit, theirs.edit)) return { ...mine, edit: theirs.edit };

  const isMineNew = !hasSeen(theirs.seen, mine.edit);
  if (!isMineNew) return theirs;
  if (hasSeen(mine.seen, theirs.edit)) return mine;

  const [later, earlier] =
    mine.edit.updatedAt > theirs.edit.updatedAt ? [mine, theirs] : [theirs, mine];
  const value = withPhotosOf(later.value, earlier.value);
  // Joined photos make a value that the other side has not met, so it goes under this side's edit.
  const edit = samePart(name, value, later.value)
    ? later.edit
    : { ...mine.edit, updatedAt: later.edit.updatedAt };
  const isSafe = isBlankPart(name, earlier.value) || survivesIn(name, earlier.value, value);
  return { value, edit, lost: isSafe ? null : earlier };
}

/**
 * Merges this device's version of a draft with the server's. An edit replaces those that its author
 * had seen. Where neither had seen the other the later wins, and `conflict` holds the earlier:
 * `{parts, updatedAt}`, with `parts` a Map. `changes` are the parts that this device must take.
 */
export function mergeDrafts(mine, theirs) {
  const [own, other] = [mine, theirs].map((draft) => ({
    ...editsOf(draft),
    parts: partsOf(draft),
  }));
  const side = ({ parts, last, seen }, name) => ({
    value: parts.get(name),
    edit: last[name],
    seen,
  });
  const last = {};
  const changes = new Map();
  const losers = new Map();
  let updatedAt = '';

  for (const name of new Set([...own.parts.keys(), ...other.parts.keys()])) {
    const { value, edit, lost } = mergePart(name, side(own, name), side(other, name));
    if (edit) last[name] = edit;
    if (value !== own.parts.get(name)) changes.set(name, value);
    if (!lost) continue;
    losers.set(name, lost.value);
    if (lost.edit.updatedAt > updatedAt) updatedAt = lost.edit.updatedAt;
  }
  return {
    changes,
    edits: { last, seen: joined(own.seen, other.seen) },
    conflict: losers.size > 0 ? { parts: losers, updatedAt } : null,
  };
}

/** This version as it would be after a merge with the other. */
export const mergedWith = (mine, theirs) => withParts(mine, mergeDrafts(mine, theirs).changes);
