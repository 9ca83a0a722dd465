// A draft is edited and merged part by part. Each answer is a part, named `answers.CODE`, and so
// is each field of the whole assessment.

export const UNSIGNED = { operatorSignature: null, officerSignature: null };

/** The fields of a whole assessment, with the value that each has while it is blank. */
export const BLANK_FIELDS = { attendees: '', ...UNSIGNED };

const ANSWER_PREFIX = 'answers.';

/** The code of the item that a part answers, or null for a field. */
export const itemCodeOf = (name) =>
  name.startsWith(ANSWER_PREFIX) ? name.slice(ANSWER_PREFIX.length) : null;

export const fieldsOf = (draft) =>
  Object.fromEntries(
    Object.entries(BLANK_FIELDS).map(([name, blank]) => [name, draft[name] ?? blank]),
  );

/** A Map from each part's name to its value. */
export const partsOf = (draft) =>
  new Map([
    ...(draft.answers ?? []).map((answer) => [ANSWER_PREFIX + answer.itemCode, answer]),
    ...Object.entries(fieldsOf(draft)),
  ]);

/** The draft with these `[name, value]` pairs in place of its own parts. */
export function withParts(draft, changes) {
  const parts = [...new Map([...partsOf(draft), ...changes])];
  return {
    ...draft,
    ...Object.fromEntries(parts.filter(([name]) => !itemCodeOf(name))),
    answers: parts.filter(([name]) => itemCodeOf(name)).map(([, answer]) => answer),
  };
}

// Only what a part says: an answer's blank fields and a form's own notes make no difference.
function statementOf(name, value) {
  if (!itemCodeOf(name)) {
    const keysInOrder = value && typeof value === 'object' ? Object.keys(value).sort() : null;
    return JSON.stringify(value ?? BLANK_FIELDS[name], keysInOrder);
  }
  const { verdict, score, bonusApplied, note, photoIds, correctedOnSite, correctBy } = value ?? {};
  const marks = [bonusApplied, note, photoIds?.join(), correctedOnSite];
  return JSON.stringify([verdict, score, correctBy, ...marks.map((mark) => mark || null)]);
}

export const samePart = (name, one, other) => statementOf(name, one) === statementOf(name, other);

export const isBlankPart = (name, value) => samePart(name, value, undefined);

/** All that the answers say, as one text that does not depend on their order. */
export const statementOfAnswers = (answers) =>
  [...partsOf({ answers })]
    .filter(([name, value]) => !isBlankPart(name, value))
    .map(([name, value]) => name + statementOf(name, value))
    .sort()
    .join();

/** The names of the parts in which two versions say different things. */
export function differingParts(one, other) {
  const [ones, others] = [partsOf(one), partsOf(other)];
  const names = new Set([...ones.keys(), ...others.keys()]);
  return [...names].filter((name) => !samePart(name, ones.get(name), others.get(name)));
}

/** Whether two versions of an assessment would give the same report. */
export const sameAssessment = (one, other) => differingParts(one, other).length === 0;
