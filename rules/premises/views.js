import { addDays, addMonths, dayInZone, startOfDay } from '../calendar.js';
import { isDesignated, RENEWAL_NOTICE_DAYS } from '../designation/decisions.js';

export const FOLLOW_UP_MONTHS = 12;

export const PREMISES_VIEWS = ['due', 'toVerify', 'ineligible', 'scheduled'];

/** The lines past which a premises is due. The server's query and `dueReasons` both read them. */
export function dueLines(now, timeZone) {
  const today = dayInZone(now, timeZone);
  return {
    today,
    followUpSince: startOfDay(addMonths(today, -FOLLOW_UP_MONTHS), timeZone),
    endingBy: addDays(today, RENEWAL_NOTICE_DAYS),
  };
}

/** Why a premises needs a visit, the most pressing reason first. Empty when it is not due. */
export function dueReasons(premises, { today, followUpSince, endingBy }) {
  const { earliestCorrectionDue, validUntil, lastFollowUpAt } = premises;
  const reasons = [];
  if (earliestCorrectionDue && earliestCorrectionDue < today) reasons.push('correctionsOverdue');
  if (!isDesignated(premises)) return reasons;
  if (validUntil && validUntil <= endingBy) {
    reasons.push(validUntil < today ? 'designationExpired' : 'designationEnding');
  }
  if (!lastFollowUpAt || lastFollowUpAt < followUpSince) reasons.push('noRecentFollowUp');
  return reasons;
}

export const IN_VIEW = {
  due: (premises, lines) => dueReasons(premises, lines).length > 0,
  toVerify: (premises) => premises.correctionsToVerify > 0,
  ineligible: (premises) => premises.lastEligible === false || premises.officerEligible === false,
  scheduled: (premises) => Boolean(premises.nextAppointment),
};

/** The filters that name a field of the premises, and the value that it must have. */
export const EXACT_FILTERS = ['designation', 'consultingStatus', 'neighbourhood', 'officerId'];

export const passesFilters = (premises, filters, lines) =>
  EXACT_FILTERS.every((name) => !filters[name] || premises[name] === filters[name]) &&
  Boolean(premises.closedOn) === Boolean(filters.closed) &&
  (!filters.numberClaimed || Boolean(premises.claimedBizRegNo)) &&
  (!filters.view || IN_VIEW[filters.view](premises, lines));
