import { CORRECTIONS_PER_REQUEST } from '../../rules/premises/offlineDay.js';
import { maySee } from '../access.js';
import { verifiedItems } from '../corrections/verified.js';
import { presentCorrections } from '../corrections/present.js';
import { badInput } from '../http/errors.js';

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
  const verified = await verifiedItems(
    db,
    premises.map(({ premisesId }) => premisesId),
  );
  return premises.map(({ premisesId, officerReportId, selfReportId }) => ({
    premisesId,
    verified: verified.get(premisesId),
    officer: reports.get(officerReportId) ?? null,
    self: reports.get(selfReportId) ?? null,
  }));
}

/** Adds its open corrections to each premises' findings. */
export async function withCorrections(db, findings) {
  if (findings.length === 0) return findings;
  const ids = findings.map(({ premisesId }) => premisesId);
  const rows = await db
    .selectFrom('corrections')
    .selectAll()
    .where('premisesId', 'in', ids)
    .where('closedAt', 'is', null)
    .orderBy('itemCode')
    .limit(CORRECTIONS_PER_REQUEST + 1)
    .execute();
  if (rows.length > CORRECTIONS_PER_REQUEST) throw badInput({ premisesIds: 'tooManyCorrections' });
  const all = await presentCorrections(db, rows);
  return findings.map((one) => ({
    ...one,
    corrections: all.filter(({ premisesId }) => premisesId === one.premisesId),
  }));
}
