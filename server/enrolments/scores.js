import { dayInZone } from '../../rules/calendar.js';
import { firstAndLastScores } from '../../rules/enrolments/figures.js';
import { notVoided } from '../voids/visibility.js';

/** These premises' reports, as the rules for figures take them. `premisesIds` may be a select. */
export async function scoredReports(db, user, premisesIds) {
  const reports = await db
    .selectFrom('reports')
    .select(['id', 'premisesId', 'type', 'total', 'submittedAt'])
    .where('premisesId', 'in', premisesIds)
    .where(notVoided('reports'))
    .orderBy('submittedAt')
    .orderBy('arrival')
    .execute();
  const links = await db
    .selectFrom('consultingSessions')
    .select(['assessmentId', 'enrolmentId'])
    .where('premisesId', 'in', premisesIds)
    .where('assessmentId', 'is not', null)
    .where(notVoided('consultingSessions'))
    .execute();
  const linked = new Map(reports.map(({ id }) => [id, []]));
  for (const { assessmentId, enrolmentId } of links) linked.get(assessmentId)?.push(enrolmentId);
  return reports.map((report) => ({
    ...report,
    day: dayInZone(report.submittedAt, user.government.timeZone),
    enrolmentIds: linked.get(report.id),
  }));
}

const shown = (report) => {
  if (!report) return null;
  const { id, type, total, submittedAt } = report;
  return { id, type, total, submittedAt };
};

/** An enrolment's `first` and `last` scores, either of which may be null. */
export async function scoresOf(db, user, enrolment) {
  const reports = enrolment.startedOn ? await scoredReports(db, user, [enrolment.premisesId]) : [];
  const { first, last } = firstAndLastScores([enrolment], reports);
  return { first: shown(first), last: shown(last) };
}
