import { sql } from 'kysely';
import { daysInZone } from '../../rules/calendar.js';
import { firstAndLastScores } from '../../rules/enrolments/figures.js';
import { daysAfter } from '../db/engine.js';
import { unindexed } from '../db/unindexed.js';
import { notVoided } from '../voids/visibility.js';

const NEVER = '9999';

const COLUMNS = ['id', 'premisesId', 'type', 'total', 'submittedAt', 'arrival'].map(
  (name) => `reports.${name}`,
);

const oldestFirst = (one, other) =>
  one.submittedAt === other.submittedAt
    ? one.arrival - other.arrival
    : one.submittedAt < other.submittedAt
      ? -1
      : 1;

/** A day wider at each end, since an enrolment's days are its government's and instants are UTC. */
const reportsAround = (db, enrolments) =>
  enrolments
    .innerJoin('reports', (join) =>
      join
        .onRef('reports.premisesId', '=', 'enrolments.premisesId')
        .onRef('reports.localGovId', '=', 'enrolments.localGovId')
        .on('submittedAt', '>=', daysAfter(db, 'startedOn', -1))
        .on('submittedAt', '<', db.fn.coalesce(daysAfter(db, 'endedOn', 2), sql.lit(NEVER))),
    )
    .select(COLUMNS)
    .where(notVoided('reports'));

const linkedReports = (db, enrolments) =>
  db
    .selectFrom('consultingSessions')
    .innerJoin('reports', 'reports.id', 'assessmentId')
    .select([...COLUMNS, 'enrolmentId'])
    .where('enrolmentId', 'in', enrolments.select('enrolments.id'))
    .where('assessmentId', 'is not', null)
    .where(unindexed('reports.premisesId'), '=', sql.ref('consultingSessions.premisesId'))
    .where(notVoided('consultingSessions'))
    .where(notVoided('reports'));

/** The reports that may count for a select of enrolments, as the rules for figures take them. */
export async function scoredReports(db, user, enrolments) {
  const found = await Promise.all(
    [reportsAround, linkedReports].map((selectOf) => selectOf(db, enrolments).execute()),
  );
  const dayOf = daysInZone(user.government.timeZone);
  const reports = new Map();
  for (const { id, premisesId, type, total, submittedAt, arrival, enrolmentId } of found.flat()) {
    if (!reports.has(id)) {
      const day = dayOf(submittedAt);
      reports.set(id, { id, premisesId, type, total, submittedAt, arrival, day, enrolmentIds: [] });
    }
    if (enrolmentId) reports.get(id).enrolmentIds.push(enrolmentId);
  }
  return [...reports.values()].sort(oldestFirst);
}

const shown = (report) => {
  if (!report) return null;
  const { id, type, total, submittedAt } = report;
  return { id, type, total, submittedAt };
};

/** An enrolment's `first` and `last` scores, either of which may be null. */
export async function scoresOf(db, user, enrolment) {
  const own = db.selectFrom('enrolments').where('enrolments.id', '=', enrolment.id);
  const reports = enrolment.startedOn ? await scoredReports(db, user, own) : [];
  const { first, last } = firstAndLastScores([enrolment], reports);
  return { first: shown(first), last: shown(last) };
}
