import { VISITS_LISTED } from '../../rules/limits.js';
import { standingPairs } from '../consulting/pairs.js';
import { contentOf } from '../consulting/present.js';
import { latestRecords, outcomesOf } from '../consulting/things.js';
import { notFound } from '../http/errors.js';
import { wholeEnrolment } from './read.js';

/** A completed enrolment, with its visits, what became of their things to do, and their pairs. */
export async function closingReport(db, user, id) {
  const { visits, earlierVisits, earlierRounds, scores, ...enrolment } = await wholeEnrolment(
    db,
    user,
    id,
  );
  if (enrolment.status !== 'completed') throw notFound('closing report');
  const { premisesId } = enrolment;
  const latest = latestRecords(db, premisesId, VISITS_LISTED).where('enrolmentId', '=', id);
  const rows = (await latest.selectAll().execute()).reverse();
  const pairs = rows.flatMap((row) => contentOf(row).photoPairs);
  return {
    enrolment,
    scores,
    visits: rows.map(({ id: recordId, date, step, officerName, findings, recommendations }) => ({
      ...{ id: recordId, date, step, officerName, findings, recommendations },
    })),
    things: await outcomesOf(db, rows),
    pairs: await standingPairs(db, premisesId, pairs),
  };
}
