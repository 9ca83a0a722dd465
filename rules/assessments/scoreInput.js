import { foldKey } from '../text.js';

export const SCORE_STEP = 0.5;

// At most two decimals, so that "1,000" is never read as 1.
const DECIMAL = /^-?(\d+\.?\d{0,2}|\.\d{1,2})$/;

/** The code of what is wrong with a score, or null. */
export function scoreProblem(score, maxScore) {
  if (score < 0) return 'scoreBelowZero';
  if (score > maxScore) return 'scoreAboveMaximum';
  if (!Number.isInteger(score / SCORE_STEP)) return 'scoreNotInHalfSteps';
  return null;
}

/** Reads a typed score. Empty or wrong text gives no score at all, never 0. */
export function readScore(text, maxScore) {
  const folded = foldKey(text).replace(',', '.');
  if (folded === '') return { score: null, problem: null };
  if (!DECIMAL.test(folded)) return { score: null, problem: 'scoreNotANumber' };
  const typed = Number(folded);
  const problem = scoreProblem(typed, maxScore);
  return { score: problem ? null : Math.abs(typed), problem };
}
