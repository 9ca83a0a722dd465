import { sql } from 'kysely';
import { notVoided } from '../voids/visibility.js';

export const reportsWithReads = (db, premisesId) =>
  db
    .selectFrom('reports')
    .leftJoin('reportReads', 'reportReads.reportId', 'reports.id')
    .where('premisesId', '=', premisesId);

async function unreadOf(select, table, time) {
  const newest = await select
    .select(['id', sql`count(*) over ()`.as('count')])
    .where('readAt', 'is', null)
    .where(notVoided(table))
    .orderBy(time, 'desc')
    .limit(1)
    .executeTakeFirst();
  return newest ?? { id: null, count: 0 };
}

/** The officers' `reports` and `records` that the operator has not read, each as a count and the newest id. */
export async function unreadAt(db, premisesId) {
  const ofOfficers = reportsWithReads(db, premisesId).where('type', '!=', 'self');
  const sessions = db.selectFrom('consultingSessions').where('premisesId', '=', premisesId);
  const [reports, records] = await Promise.all([
    unreadOf(ofOfficers, 'reports', 'submittedAt'),
    unreadOf(sessions, 'consultingSessions', 'occurredAt'),
  ]);
  return { reports, records };
}
