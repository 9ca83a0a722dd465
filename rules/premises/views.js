import { addDays, addMonths, dayInZone, startOfDay } from '../calendar.js';
import { awaitsDecision, isDesignated, RENEWAL_NOTICE_DAYS } from '../designation/decisions.js';

export const FOLLOW_UP_MONTHS = 12;

export const PREMISES_VIEWS = ['due', 'overdue', 'toVerify', 'toDecide', 'ineligible', 'scheduled'];

/** The lines past which a premises is due. The server's query and `dueReasons` both read them. */
export function dueLines(now, timeZone) {
  const today = dayInZone(now, timeZone);
  return {
    today,
    followUpSince: startOfDay(addMonths(today, -FOLLOW_UP_MONTHS), timeZone),
    endingBy: addDays(today, RENEWAL_NOTICE_DAYS),
  };
}

const isOverdue = ({ earliestCorrectionDue: due }, { today }) => Boolean(due) && due < today;

const failedByOfficer = (premises) => premises.officerEligible === false;

/** Why a premises needs a visit, the most pressing reason first. Empty when it is not due. */
export function dueReasons(premises, { today, followUpSince, endingBy }) {
  const { validUntil, lastFollowUpAt } = premises;
  const reasons = [];
  if (isOverdue(premises, { today })) reasons.push('correctionsOverdue');
  if (!isDesignated(premises)) return reasons;
  if (failedByOfficer(premises)) reasons.push('failed');
  if (validUntil && validUntil <= endingBy) {
    reasons.push(validUntil < today ? 'designationExpired' : 'designationEnding');
  }
  if (!lastFollowUpAt || lastFollowUpAt < followUpSince) reasons.push('noRecentFollowUp');
  return reasons;
}

export const IN_VIEW = {
  due: (premises, lines) => dueReasons(premises, lines).length > 0,
  overdue: isOverdue,
  toDecide: awaitsDecision,
  toVerify: (premises) => premises.correctionsToVerify > 0,
  ineligible: (premises) => premises.lastEligible === false || failedByOfficer(premises),
  scheduled: (premises) => Boolean(premises.nextAppointment),
};

/** Above any total: a premises that no officer has scored comes after those with a score. */
export const UNSCORED = 101;

const keyOf = (isFirst, total, at) =>
  `${isFirst ? 0 : 1}${1000 + 2 * (total ?? UNSCORED)}${at ?? ''}`;

// Only an officer's score counts, so that no owner can score themselves out of a visit.
const byRisk = (premises, lines) =>
  keyOf(
    failedByOfficer(premises) || isOverdue(premises, lines),
    premises.officerTotal,
    premises.officerSubmittedAt,
  );

function worstFirst(premises) {
  const source = failedByOfficer(premises) ? 'officer' : 'last';
  return keyOf(source === 'officer', premises[`${source}Total`], premises[`${source}SubmittedAt`]);
}

const URGENCY = { due: byRisk, overdue: byRisk, ineligible: worstFirst };

/** Puts premises that are in order of name into their view's order. */
export function inOrderOfView(premisesList, view, lines) {
  if (!URGENCY[view]) return premisesList;
  return premisesList
    .map((premises, place) => ({ premises, place, key: URGENCY[view](premises, lines) }))
    .sort((one, other) =>
      one.key === other.key ? one.place - other.place : one.key < other.key ? -1 : 1,
    )
    .map(({ premises }) => premises);
}

/** The filters that name a field of the premises, and the value that it must have. */
export const EXACT_FILTERS = ['designation', 'consultingStatus', 'neighbourhood', 'officerId'];

export const passesFilters = (premises, filters, lines) =>
  EXACT_FILTERS.every((name) => !filters[name] || premises[name] === filters[name]) &&
  Boolean(premises.closedOn) === Boolean(filters.closed) &&
  (!filters.forOfficer || !premises.officerId || premises.officerId === filters.forOfficer) &&
  (!filters.numberClaimed || Boolean(premises.claimedBizRegNo)) &&
  (!filters.view || IN_VIEW[filters.view](premises, lines));
