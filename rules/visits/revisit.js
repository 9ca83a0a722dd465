import { fallsShort } from '../assessments/answers.js';
import { addDays } from '../calendar.js';

export const REVISIT_DAYS = 14;

/**
 * When to come back after a failed report: once its non-compliant items are all due, or else all
 * its findings. With no date among them, two weeks after `visitDay`. Never before today.
 */
export function revisitDay(items, { visitDay, today }) {
  const dated = items.filter(
    (item) =>
      item.answer?.correctBy && !item.answer.correctedOnSite && fallsShort(item, item.answer),
  );
  const failing = dated.filter(({ answer }) => answer.verdict === 'noncompliant');
  const dates = (failing.length > 0 ? failing : dated).map(({ answer }) => answer.correctBy);
  const due = dates.sort().pop() ?? addDays(visitDay, REVISIT_DAYS);
  return due < today ? today : due;
}
