// Devices merge. The server refuses what would lose an edit, and keeps count for callers that do not.
import {
  editsOf,
  hasSeenAll,
  mergedWith,
  NO_EDITS,
  sameEdit,
  withEdit,
} from '../../rules/assessments/merge.js';
import {
  differingParts,
  itemCodeOf,
  partsOf,
  sameAssessment,
} from '../../rules/assessments/parts.js';

const API_WRITER = 'api';

// A caller that dates no answer replaces the whole draft, by its one time.
function lacksLaterAnswer(stored, input) {
  if (!input.answers.some((answer) => answer.updatedAt)) return false;
  const [held, sent] = [stored, input].map((draft) => editsOf(draft).last);
  const timeIn = (last, name) => last[name]?.updatedAt ?? '';
  const parts = partsOf(input);
  return differingParts(stored, input)
    .filter(itemCodeOf)
    .some(
      (name) => timeIn(held, name) > (timeIn(sent, name) || (parts.get(name)?.updatedAt ?? '')),
    );
}

export function isStaleSave(stored, input) {
  if (stored.updatedAt > input.updatedAt) return true;
  if (!input.edits) return lacksLaterAnswer(stored, input);
  return !hasSeenAll(input.edits.seen, editsOf(stored).seen);
}

/**
 * A submission may be behind its draft, so long as catching up would change nothing in its report.
 * `asReported` gives what a report would keep of a version.
 */
export function isStaleSubmission(stored, input, asReported) {
  const isSame = (version) => sameAssessment(asReported(version), asReported(input));
  if (isSame(stored)) return false;
  if (input.replacesDraft) return stored.updatedAt > input.updatedAt;
  if (!input.edits) return isStaleSave(stored, input);
  return !isSame(mergedWith(input, stored));
}

/** The edits to store with a save. A change that the caller did not count is counted here. */
export function editsAfter(stored, input) {
  const before = stored ? editsOf(stored) : NO_EDITS;
  const { last, seen } = input.edits ?? before;
  const parts = partsOf(input);
  const present = Object.entries(last).filter(([name]) => parts.has(name));
  let edits = { last: Object.fromEntries(present), seen };

  const count = (seen[API_WRITER] ?? 0) + 1;
  for (const name of differingParts(stored ?? {}, input)) {
    const isCounted = last[name] && !sameEdit(last[name], before.last[name]);
    if (isCounted || !parts.has(name)) continue;
    const updatedAt = parts.get(name)?.updatedAt ?? input.updatedAt;
    edits = withEdit(edits, name, { by: API_WRITER, count, updatedAt });
  }
  return edits;
}
