// What its records make of an enrolment. Only decisions are stored: that it was completed never is.
import { programmeProgress, STANDARD_STEPS, visitOrder } from '../consulting/progress.js';

export const OPEN_STATUSES = ['applied', 'enrolled'];
export const ACCEPTED_STATUSES = ['enrolled', 'completed', 'withdrawn'];
export const ENDED_STATUSES = ['completed', 'withdrawn', 'declined'];
/** A `cancelled` application was taken back by its owner, or ended by a closing. */
export const ENROLMENT_STATUSES = [...OPEN_STATUSES, ...ENDED_STATUSES, 'cancelled'];

/** By the last visit's step: there was none, it was a standard one, or the officer named it. */
export const STEP_FILTERS = ['none', ...STANDARD_STEPS, 'other'];

export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

function statusOf({ origin, enrolledOn, stoppedAs }, visits) {
  if (stoppedAs === 'declined') return 'declined';
  if (!enrolledOn) return stoppedAs ? 'cancelled' : 'applied';
  // Only a record made it, and that was voided or moved to another programme.
  if (origin === 'record' && visits.length === 0) return 'void';
  // A final record that waited on a device outweighs the withdrawal made meanwhile.
  if (visits.at(-1)?.final) return 'completed';
  return stoppedAs ? 'withdrawn' : 'enrolled';
}

function withVisits(enrolments, sessions) {
  const inOrder = programmeProgress(sessions).flatMap(({ visits }) => visits);
  return enrolments.map((enrolment) => {
    const visits = inOrder.filter(({ enrolmentId }) => enrolmentId === enrolment.id);
    return { ...enrolment, visits, status: statusOf(enrolment, visits) };
  });
}

/** Each enrolment's derived columns, with its id. `sessions` are those that are not voided. */
export const enrolmentStandings = (enrolments, sessions) =>
  withVisits(enrolments, sessions).map(({ id, status, enrolledOn, stoppedOn, visits }) => {
    const last = visits.at(-1);
    return {
      id,
      status,
      startedOn: visits[0]?.date < enrolledOn ? visits[0].date : enrolledOn,
      endedOn: status === 'completed' ? last.date : stoppedOn,
      step: last?.step ?? null,
      lastVisitOn: last?.date ?? null,
      visitCount: visits.length,
    };
  });

const endOf = ({ status, visits, stoppedOn, stoppedAt }) =>
  status === 'completed' ? visitOrder(visits.at(-1)) : `${stoppedOn} ${stoppedAt}`;

/**
 * The enrolment, of a premises' own in the order made, that a new record belongs to, if any. A
 * visit made before a round ended is of that round, however late its record arrives.
 */
export function enrolmentForRecord(record, enrolments, sessions) {
  const own = withVisits(enrolments, sessions).filter((one) => one.programme === record.programme);
  const endedSince = own
    .filter(({ status }) => status === 'completed' || status === 'withdrawn')
    .filter((ended) => visitOrder(record) < endOf(ended));
  const hadBegun = ({ visits, enrolledOn }) => visits.length > 0 || enrolledOn < record.date;
  return endedSince.find(hadBegun) ?? own.filter(isOpen).pop() ?? endedSince[0];
}
