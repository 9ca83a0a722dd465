import { maySee } from '../access.js';

async function reportsById(db, ids) {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('reports')
    .select(['id as reportId', 'type', 'submittedAt', 'templateVersion', 'answers'])
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.reportId, { ...row, answers: JSON.parse(row.answers) }]));
}

/** The latest officer evaluation and self-assessment of those premises that the user may see. */
export async function lastFindings(db, user, premisesIds) {
  // Scoped afterwards: in the query, it makes SQLite walk the government instead of the ids.
  const named = await db
    .selectFrom('premises')
    .select(['id as premisesId', 'localGovId', 'officerReportId', 'selfReportId'])
    .where('id', 'in', premisesIds)
    .execute();
  const premises = named.filter((row) => maySee(user, row));
  const reportIds = premises.flatMap((row) => [row.officerReportId, row.selfReportId]);
  const reports = await reportsById(db, reportIds.filter(Boolean));
  return premises.map(({ premisesId, officerReportId, selfReportId }) => ({
    premisesId,
    officer: reports.get(officerReportId) ?? null,
    self: reports.get(selfReportId) ?? null,
  }));
}
