// The SQL twin of URGENCY in rules/premises/views.js. Each key is text, which a cursor can hold.
import { sql } from 'kysely';
import { dueLines, UNSCORED } from '../../rules/premises/views.js';

const column = (name) => sql.ref(`premises.${name}`);
const failed = sql`${column('officerEligible')} = 0`;

const keyOf = (isFirst, total, at) =>
  sql`case when ${isFirst} then '0' else '1' end
    || cast(cast(1000 + 2 * coalesce(${total}, ${sql.lit(UNSCORED)}) as integer) as text)
    || coalesce(${at}, '')`;

function byRisk(user) {
  const { today } = dueLines(Date.now(), user.government.timeZone);
  const isPressing = sql`${failed} or ${column('earliestCorrectionDue')} < ${today}`;
  return keyOf(isPressing, column('officerTotal'), column('officerSubmittedAt'));
}

const ofFailure = (name) =>
  sql`case when ${failed} then ${column(`officer${name}`)} else ${column(`last${name}`)} end`;

/** For the views that are not in order of name, `(user) => key`. The least comes first. */
export const URGENCY = {
  due: byRisk,
  overdue: byRisk,
  ineligible: () => keyOf(failed, ofFailure('Total'), ofFailure('SubmittedAt')),
};
