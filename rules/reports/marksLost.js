// A report's answers in brief, so that thousands can be counted without parsing them: a character
// for each item, in its template's order. "0" is nothing lost, and each code point after it is half
// a mark. A Basic item counts as one mark, and loses half of it if it needs correction.
import { answersByCode, fallsShort } from '../assessments/answers.js';

const NONE = '0'.charCodeAt(0);

function halvesOf(item, answer) {
  if (!fallsShort(item, answer)) return 0;
  if (item.area === 'basic') return answer.verdict === 'correction' ? 1 : 2;
  return (item.maxScore - answer.score) * 2;
}

export function marksLost(items, answers) {
  const byCode = answersByCode(answers);
  return String.fromCharCode(...items.map((item) => NONE + halvesOf(item, byCode.get(item.code))));
}

export const fellShortAt = (lost, index) => lost.charCodeAt(index) > NONE;

/** The part of the item at `index` that was lost, from 0 to 1. */
export const shareLost = (lost, index, item) =>
  (lost.charCodeAt(index) - NONE) / (item.area === 'basic' ? 2 : item.maxScore * 2);
