// Reads a district a few premises at a time, so that memory stays flat and other requests get their
// turn. SQLite answers on this thread, so one large query would stop them all.
import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { addDays, startOfDay } from '../../rules/calendar.js';
import { inScope } from '../access.js';
import { orderedAfter } from '../db/keyset.js';
import { manyRows } from '../db/manyRows.js';
import { isOpen } from '../premises/open.js';
import { notVoided } from '../voids/visibility.js';

const PREMISES_AT_ONCE = 250;
const ORDER = ['premises.searchKey', 'premises.id'];

const REPORT_COLUMNS = [
  ...['id', 'premisesId', 'submittedAt', 'type', 'byConsultant'],
  ...['total', 'verdict', 'templateVersion', 'marksLost'],
];
const CORRECTION_COLUMNS = ['premisesId', 'openedAt', 'fixedAt', 'status', 'correctBy'];

const hasSignedIn = (eb) =>
  eb
    .selectFrom('users')
    .select((users) => users.fn.max('hasSignedIn').as('hasSignedIn'))
    .whereRef('users.premisesId', '=', 'premises.id')
    .as('hasSignedIn');

/** Keeps the rows whose instant falls from the first day to the last, in the government's zone. */
function during({ from, to }, { timeZone }, column) {
  const start = from && startOfDay(from, timeZone);
  const end = to && startOfDay(addDays(to, 1), timeZone);
  return (eb) =>
    eb.and([start && eb(column, '>=', start), end && eb(column, '<', end)].filter(Boolean));
}

function premisesSelect(db, user, { neighbourhood, unplaced, category }, startKeys) {
  let select = db
    .selectFrom('premises')
    .select([...ORDER, 'name', 'neighbourhood', 'designation', 'validUntil', hasSignedIn])
    .where(inScope(user, 'premises'))
    .where(isOpen);
  if (neighbourhood) select = select.where('neighbourhood', '=', neighbourhood);
  if (unplaced) select = select.where('neighbourhood', 'is', null);
  if (category) select = select.where('category', '=', category);
  if (!startKeys) return select;
  return select.where(sql`(${sql.join(ORDER.map(sql.ref))})`, '>=', sql`(${sql.join(startKeys)})`);
}

/**
 * Yields lists of `{premises, reports, corrections}`: the open premises that pass the filters, by
 * name, with their records of the period. `reports` are of every type.
 */
export async function* walkDistrict(db, user, filters, { startKeys, correctionColumns = [] } = {}) {
  const premises = premisesSelect(db, user, filters, startKeys).limit(PREMISES_AT_ONCE);
  const reports = db
    .selectFrom('reports')
    .where(notVoided('reports'))
    .where(during(filters, user.government, 'submittedAt'));
  const corrections = db
    .selectFrom('corrections')
    .where(during(filters, user.government, 'openedAt'))
    .$if(Boolean(filters.type), (select) => select.where('reportType', '=', filters.type));

  const kinds = Object.entries({
    reports: [reports, REPORT_COLUMNS],
    corrections: [corrections, [...CORRECTION_COLUMNS, ...correctionColumns]],
  });
  const premisesAfter = (last) =>
    orderedAfter(premises, ORDER, last && [last.searchKey, last.id]).execute();

  for (let rows = await premisesAfter(); rows.length > 0;) {
    const records = new Map(
      rows.map((row) => [row.id, { premises: row, reports: [], corrections: [] }]),
    );
    const fill = async ([kind, [select, columns]]) => {
      const own = select.where('premisesId', 'in', [...records.keys()]);
      for (const row of await manyRows(db, own, columns))
        records.get(row.premisesId)[kind].push(row);
    };
    [rows] = await Promise.all([premisesAfter(rows.at(-1)), ...kinds.map(fill)]);
    yield [...records.values()];
    await setImmediate();
  }
}
