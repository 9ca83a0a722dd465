import { addDays, startOfDay } from '../../rules/calendar.js';
import { findPremises, inScope } from '../access.js';
import { fetchPage } from '../http/paging.js';
import { SUMMARY_COLUMNS, toSummary } from './summary.js';

const NEWEST_FIRST = { by: ['submittedAt', 'id'], direction: 'desc' };

/** `from` and `to` are days in the government's zone, both included. */
export async function listReports(db, user, { from, to, cursor, limit, ...exact }) {
  const { timeZone } = user.government;
  let select = db.selectFrom('reports').select(SUMMARY_COLUMNS).where(inScope(user, 'reports'));
  for (const column of ['premisesId', 'type', 'verdict']) {
    if (exact[column]) select = select.where(column, '=', exact[column]);
  }
  if (from) select = select.where('submittedAt', '>=', startOfDay(from, timeZone));
  if (to) select = select.where('submittedAt', '<', startOfDay(addDays(to, 1), timeZone));

  const { items, nextCursor } = await fetchPage(select, { ...NEWEST_FIRST, cursor, limit });
  // Someone else's premises is a 404, not an empty list.
  if (items.length === 0 && exact.premisesId) await findPremises(db, user, exact.premisesId);
  return { items: items.map(toSummary), nextCursor };
}
