// The day that a cell names, however it is written.
import { addDays } from '../calendar.js';
import * as field from '../fields.js';
import { foldKey } from '../text.js';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const EXCEL_DAY_ZERO = '1899-12-30';

const TIME_OR_WEEKDAY = /((t|\s)\s*(오[전후] ?)?\d{1,2}:\d\d.*|\s*\(.{1,3}\))$/;
const YEAR_FIRST = /^(\d{4})(?:[-./년](\d{1,2})[-./월](\d{1,2})[.일]?|(\d\d)(\d\d)(?:\d{6}|\.0)?)$/;
const GROUPED_AS_NUMBER = /^(\d\d)[,.](\d{3})[,.](\d{3})$/;
const YEAR_LAST = /^(\d{1,2})[-./](\d{1,2})[-./](\d{4})$/;
const MONTH_NAMED = /^(\d{1,2})?(?:st|nd|rd|th)?[-.]?([a-z]{3})[a-z]*[-.]?(\d{1,2})??,?(\d{4})$/;

function checked(year, month, date) {
  const day = [year, month, date].map((part) => String(part).padStart(2, '0')).join('-');
  return field.day.safeParse(day).success ? { day } : { problem: 'invalidDate' };
}

/** `{day}`, or `{problem}` where the text is no date or could be either of two. */
export function readDay(cell) {
  const folded = foldKey(cell.toLowerCase().replace(TIME_OR_WEEKDAY, ''));
  const text = folded.replace(GROUPED_AS_NUMBER, '$1$2$3');
  // A date cell that has lost its format.
  if (/^[3-6]\d{4}$/.test(text)) return { day: addDays(EXCEL_DAY_ZERO, Number(text)) };

  const first = YEAR_FIRST.exec(text);
  if (first) return checked(first[1], first[2] ?? first[4], first[3] ?? first[5]);

  const named = MONTH_NAMED.exec(text);
  if (named) return checked(named[4], MONTHS.indexOf(named[2]) + 1, named[1] ?? named[3]);

  const last = YEAR_LAST.exec(text);
  if (!last) return { problem: 'invalidDate' };
  const [one, other, year] = last.slice(1).map(Number);
  if (one !== other && Math.max(one, other) <= 12) return { problem: 'ambiguousDate' };
  return checked(year, Math.min(one, other), Math.max(one, other));
}
