import { sql } from 'kysely';
import { addDays, startOfDay } from '../../rules/calendar.js';
import { findPremises, inScope } from '../access.js';
import { unindexed } from '../db/unindexed.js';
import { forbidden } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { atOpenPremises } from '../premises/open.js';
import { notVoided } from '../voids/visibility.js';
import { nameNow, SUMMARY_COLUMNS, summaryFor } from './summary.js';

const NEWEST_FIRST = { by: ['submittedAt', 'id'], direction: 'desc' };

/** `from` and `to` are days in the government's zone, both included. */
export function matchingReports(db, user, query) {
  const { premisesId, type, verdict, from, to, voided, voidRequested } = query;
  if (voidRequested && user.role === 'operator') throw forbidden('Only officers see these.');
  const { timeZone } = user.government;
  let select = db.selectFrom('reports').where(inScope(user, 'reports'));
  if (premisesId) select = select.where('premisesId', '=', premisesId);
  // Filtering by verdict would tell an operator that of a withheld report.
  const withVoided = voided && !(verdict && user.role === 'operator');
  if (!withVoided) select = select.where(notVoided('reports'));
  if (query.openOnly) select = select.where(atOpenPremises(user, 'reports'));
  if (voidRequested) select = select.where('voidRequestedAt', 'is not', null);
  const columnOf = premisesId || user.premisesId || user.isConsultant ? unindexed : sql.ref;
  if (type) select = select.where(columnOf('type'), '=', type);
  if (verdict) select = select.where(columnOf('verdict'), '=', verdict);
  if (from) select = select.where('submittedAt', '>=', startOfDay(from, timeZone));
  if (to) select = select.where('submittedAt', '<', startOfDay(addDays(to, 1), timeZone));
  return select;
}

/** A page of rows, with these columns. */
export const reportPage = (db, user, { cursor, limit, ...filters }, columns) =>
  fetchPage(matchingReports(db, user, filters).select(columns), { ...NEWEST_FIRST, cursor, limit });

export async function listReports(db, user, query) {
  const { premisesId } = query;
  const { items, nextCursor } = await reportPage(db, user, query, [...SUMMARY_COLUMNS, nameNow]);
  // Someone else's premises is a 404, not an empty list.
  if (items.length === 0 && premisesId) await findPremises(db, user, premisesId);
  return { items: items.map((row) => summaryFor(user, row)), nextCursor };
}
