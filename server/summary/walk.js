// Reads a district a few premises at a time, so that memory stays flat and other requests get their
// turn. SQLite answers on this thread, so one large query would stop them all.
import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { addDays, startOfDay } from '../../rules/calendar.js';
import { inScope } from '../access.js';
import { byPremises } from '../consulting/progress.js';
import { orderedAfter } from '../db/keyset.js';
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
    .select(REPORT_COLUMNS)
    .where(notVoided('reports'))
    .where(during(filters, user.government, 'submittedAt'));
  const corrections = db
    .selectFrom('corrections')
    .select([...CORRECTION_COLUMNS, ...correctionColumns])
    .where(during(filters, user.government, 'openedAt'))
    .$if(Boolean(filters.type), (select) => select.where('reportType', '=', filters.type));

  for (let keys; ;) {
    const rows = await orderedAfter(premises, ORDER, keys).execute();
    if (rows.length === 0) return;
    const ids = rows.map(({ id }) => id);
    const [reportsAt, correctionsAt] = await Promise.all(
      [reports, corrections].map(async (select) =>
        byPremises(ids, await select.where('premisesId', 'in', ids).execute()),
      ),
    );
    yield rows.map((row) => ({
      premises: row,
      reports: reportsAt.get(row.id),
      corrections: correctionsAt.get(row.id),
    }));
    keys = [rows.at(-1).searchKey, rows.at(-1).id];
    await setImmediate();
  }
}
