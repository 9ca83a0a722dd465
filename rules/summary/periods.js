import { addDays, addMonths } from '../calendar.js';

const wholeMonths = (from, count) => ({ from, to: addDays(addMonths(from, count), -1) });

/** The periods that an office reports on, by name, as `{from, to}`. The first is the default. */
export function usualPeriods(today) {
  const month = `${today.slice(0, 7)}-01`;
  const year = `${today.slice(0, 4)}-01-01`;
  const quarter = addMonths(month, -((Number(today.slice(5, 7)) - 1) % 3));
  return {
    twelveMonths: { from: addMonths(month, -11), to: today },
    thisQuarter: wholeMonths(quarter, 3),
    lastQuarter: wholeMonths(addMonths(quarter, -3), 3),
    thisYear: wholeMonths(year, 12),
    lastYear: wholeMonths(addMonths(year, -12), 12),
  };
}
