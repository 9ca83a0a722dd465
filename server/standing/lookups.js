// Two times that a government's lists would otherwise have to work out from all of its records.
import { notVoided } from '../voids/visibility.js';
import { endingReports } from '../visits/read.js';

const earliest = (select, column) => select.select((eb) => eb.fn.min(column).as('at'));

function unreadSince(eb) {
  const atPremises = (table) =>
    eb
      .selectFrom(table)
      .whereRef(`${table}.premisesId`, '=', 'premises.id')
      .where(notVoided(table));
  const reports = atPremises('reports')
    .leftJoin('reportReads', 'reportReads.reportId', 'reports.id')
    .where('type', '!=', 'self');
  const times = [
    earliest(reports, 'submittedAt'),
    earliest(atPremises('consultingSessions'), 'occurredAt'),
  ].map((select) => select.where('readAt', 'is', null));
  return earliest(eb.selectFrom(times[0].unionAll(times[1]).as('unread')), 'unread.at');
}

const refresh = (trx, table, column, valueOf) =>
  trx
    .updateTable(table)
    .set((eb) => ({ [column]: valueOf(eb) }))
    .where(column, 'is distinct from', valueOf);

/** The time of each locked premises' oldest report or record that its operator has not read. */
export const storeUnread = (trx, premisesIds) =>
  refresh(trx, 'premises', 'unreadSince', unreadSince).where('id', 'in', premisesIds).execute();

/** The time of the earliest report that ends each of these locked premises' plans. */
export const storePlanEnds = (trx, premisesIds) =>
  refresh(trx, 'plannedVisits', 'endedAt', (eb) => earliest(endingReports(eb), 'submittedAt'))
    .where('premisesId', 'in', premisesIds)
    .execute();
