import { scoreProblem } from './scoreInput.js';

const ANSWER_FIELDS = { basic: 'verdict', general: 'score', common: 'bonusApplied' };

const isGiven = (value) => value !== undefined && value !== null;

export const answersByCode = (answers) =>
  new Map(answers.map((answer) => [answer.itemCode, answer]));

export const photoIdsOf = (answers) => answers.flatMap((answer) => answer.photoIds ?? []);

export const isAnswered = (item, answer) => isGiven(answer?.[ANSWER_FIELDS[item.area]]);

export const needsAnswer = (item, answer) => item.area !== 'common' && !isAnswered(item, answer);

/** Whether the answer is a finding. A bonus that was not applied is none. */
export function fallsShort(item, answer) {
  if (item.area === 'common' || !isAnswered(item, answer)) return false;
  return item.area === 'basic' ? answer.verdict !== 'compliant' : answer.score < item.maxScore;
}

function fieldProblems(item, answer) {
  const problems = Object.values(ANSWER_FIELDS)
    .filter((field) => field !== ANSWER_FIELDS[item.area] && isGiven(answer[field]))
    .map((field) => [field, 'answerOfWrongKind']);
  const problem =
    item.area === 'general' && isGiven(answer.score) && scoreProblem(answer.score, item.maxScore);
  return problem ? [...problems, ['score', problem]] : problems;
}

/**
 * Checks well-formed answers against their template. Returns problem codes by path, such as
 * `{ 'answers.G01.score': 'scoreAboveMaximum' }`. With `complete`, a missing answer is one too.
 */
export function answerProblems(items, answers, { complete = false } = {}) {
  const itemsByCode = new Map(items.map((item) => [item.code, item]));
  const seen = new Map();
  const problems = {};
  for (const answer of answers) {
    const path = `answers.${answer.itemCode}`;
    const item = itemsByCode.get(answer.itemCode);
    if (!item) problems[path] = 'unknownItemCode';
    else if (seen.has(item.code)) problems[path] = 'repeatedItemCode';
    else
      for (const [field, code] of fieldProblems(item, answer)) problems[`${path}.${field}`] = code;
    seen.set(answer.itemCode, answer);
  }
  if (!complete) return problems;
  for (const item of items) {
    if (needsAnswer(item, seen.get(item.code))) problems[`answers.${item.code}`] = 'missingAnswer';
  }
  return problems;
}
