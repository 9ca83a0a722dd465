// How an entry is edited and merged part by part, for the kinds whose drafts the server holds too.
import {
  editsOf,
  hasSeen,
  mergeDrafts,
  withEdit,
  withPhotosOf,
} from '../../../rules/assessments/merge.js';
import { differingParts, partsOf, withParts } from '../../../rules/assessments/parts.js';
import { addConflictCopy, versionOf } from './entry.js';

/** The entry's edits once `edit` has changed its content to this. */
export function editsAfter(entry, content, edit) {
  const before = partsOf(entry.content);
  return [...partsOf(content)]
    .filter(([name, value]) => value !== before.get(name))
    .reduce((edits, [name]) => withEdit(edits, name, edit), editsOf(versionOf(entry)));
}

/** The entry with another version merged in, and a conflict copy of the parts that lost. */
export function mergedEntry(entry, version) {
  const { changes, edits, conflict } = mergeDrafts(versionOf(entry), version);
  const content = changes.size > 0 ? withParts(entry.content, changes) : entry.content;
  const merged = { ...entry, content, edits };
  if (!conflict) return merged;
  const { parts, updatedAt } = conflict;
  const copy = { content: withParts(content, parts), updatedAt, parts: [...parts.keys()] };
  return addConflictCopy(merged, copy, 'overtaken');
}

/** The parts that restoring a conflict copy would change, as `[name, value]`. */
export function partsToRestore(content, copy) {
  const kept = partsOf(copy.content);
  return differingParts(content, copy.content)
    .filter((name) => kept.has(name) && (copy.parts?.includes(name) ?? true))
    .map((name) => [name, kept.get(name)]);
}

export function restoredContent(content, copy) {
  const shown = partsOf(content);
  const withPhotos = ([name, value]) => [name, withPhotosOf(value, shown.get(name))];
  return withParts(content, partsToRestore(content, copy).map(withPhotos));
}

/** Whether whoever submitted or discarded the draft had all that this entry says. */
export function isAccountedFor(entry, ended) {
  const { last } = editsOf(versionOf(entry));
  const seen = ended?.edits?.seen ?? {};
  return differingParts(entry.content, ended ?? {}).every(
    (name) => !last[name] || hasSeen(seen, last[name]),
  );
}
