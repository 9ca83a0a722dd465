import { addDays } from '../calendar.js';
import { isDesignated, RENEWAL_NOTICE_DAYS } from './decisions.js';

const NEWS_DAYS = 14;

const isFresh = ({ answeredAt }, today) => today <= addDays(answeredAt.slice(0, 10), NEWS_DAYS);

export const isWaiting = (request) => request?.status === 'waiting';

/** On what ground the operator may apply: 'renewal', 'result', or null. */
export function groundToApply(premises, today) {
  const { closedOn, validUntil, lastEligible, lastSubmittedAt, designationEndedAt } = premises;
  if (closedOn) return null;
  if (isDesignated(premises)) {
    return validUntil && validUntil <= addDays(today, RENEWAL_NOTICE_DAYS) ? 'renewal' : null;
  }
  // A result from before a revocation is no reason to undo it.
  return lastEligible && lastSubmittedAt > (designationEndedAt ?? '') ? 'result' : null;
}

/** The latest request, for as long as it tells how things stand. Otherwise null. */
export function currentRequest(premises, today) {
  const { designationRequest: request, designationDecidedAt } = premises;
  if (!request || isWaiting(request)) return request ?? null;
  if (designationDecidedAt > request.answeredAt) return null;
  if (request.status === 'declined') return request;
  return request.status === 'granted' && isFresh(request, today) ? request : null;
}

/**
 * What Home has to say: a request's status, a ground to apply, or null. After a refusal, it
 * suggests applying again only once there is a newer result, or while a term is running out.
 */
export function designationNews(premises, today) {
  const request = currentRequest(premises, today);
  const ground = groundToApply(premises, today);
  if (request?.status !== 'declined') return request?.status ?? ground;
  if (premises.lastEligible && premises.lastSubmittedAt > request.answeredAt) return ground;
  return isFresh(request, today) || ground === 'renewal' ? 'declined' : null;
}
