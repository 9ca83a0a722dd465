import { LANGUAGES } from '../vocabulary.js';
import { ITEM_TEXT_FIELDS, itemInLanguage } from './itemTexts.js';

export const GENERAL_TOTAL = 100;

export const generalMaximum = (items) =>
  items.reduce((sum, item) => sum + (item.area === 'general' ? item.maxScore : 0), 0);

const textsOf = (item) => ITEM_TEXT_FIELDS.map((field) => item[field]?.trim() ?? '');

const wording = (items) =>
  JSON.stringify(
    items.map((item) => [
      item.code,
      item.area,
      item.maxScore,
      LANGUAGES.map((language) => textsOf(itemInLanguage(item, language))),
    ]),
  );

/** Whether two checklists ask the same things, in the same order and words. */
export const sameItems = (some, others) => wording(some) === wording(others);

/** What stops well-formed items from being published, as problem codes by path. */
export function templateProblems(items, retiredCodes = []) {
  // G01 and g01 would read as one item.
  const retired = new Set(retiredCodes.map((code) => code.toLowerCase()));
  const seen = new Set();
  const problems = generalMaximum(items) === GENERAL_TOTAL ? {} : { items: 'generalSumNot100' };
  items.forEach((item, index) => {
    const code = item.code.toLowerCase();
    if (seen.has(code)) problems[`items.${index}.code`] = 'repeatedItemCode';
    if (retired.has(code)) problems[`items.${index}.code`] = 'retiredItemCode';
    if (item.area !== 'basic' && item.maxScore < 1) {
      problems[`items.${index}.maxScore`] = 'maxScoreNeeded';
    }
    seen.add(code);
  });
  return problems;
}
