import { addDays, addMonths } from '../calendar.js';

const DESIGNATION_MONTHS = 24;
export const RENEWAL_NOTICE_DAYS = 60;

export const isDesignated = (premises) => premises.designation === 'designated';

/** `validUntil` is the last day on which the designation holds. */
export const hasExpired = (premises, today) =>
  isDesignated(premises) && Boolean(premises.validUntil) && premises.validUntil < today;

/**
 * Whether a follow-up begun at that instant may be accepted: the premises is designated, or its
 * designation ended only afterwards. An expired designation stays due, and so still counts.
 */
export const allowsFollowUp = (premises, startedAt) =>
  isDesignated(premises) ||
  (Boolean(premises.designationEndedAt) && startedAt < premises.designationEndedAt);

/** A failed follow-up asks for a decision, until one is recorded or a later follow-up passes. */
export const awaitsDecision = (premises) =>
  isDesignated(premises) &&
  Boolean(premises.failedFollowUpAt) &&
  premises.failedFollowUpAt >= (premises.designationDecidedAt ?? '');

const lastDayOfTerm = (firstDay) => addDays(addMonths(firstDay, DESIGNATION_MONTHS), -1);

/** A renewal in good time runs on from the old end, so that asking early costs no days. */
export function defaultValidUntil(premises, today) {
  const { validUntil } = premises;
  const endsSoon = validUntil >= today && validUntil <= addDays(today, RENEWAL_NOTICE_DAYS);
  return lastDayOfTerm(isDesignated(premises) && endsSoon ? addDays(validUntil, 1) : today);
}

function endingDecision(premises, designation) {
  const act = designation === 'revoked' ? 'revoke' : 'clear';
  const allowed = act === 'revoke' ? isDesignated(premises) : premises.designation !== 'none';
  if (!allowed) return { conflict: 'notDesignated' };
  return { act, designation, designatedFrom: null, validUntil: null };
}

/**
 * What an officer's request does to a premises: `{act, designation, designatedFrom, validUntil}`,
 * or else `{conflict}` or `{problems}`. An end date already past is accepted, since an office
 * enters the designations that it has on paper.
 */
export function designationDecision(premises, request, today) {
  if (request.designation !== 'designated') return endingDecision(premises, request.designation);

  const standing = isDesignated(premises);
  const validUntil =
    request.validUntil ??
    (request.designatedFrom && !standing
      ? lastDayOfTerm(request.designatedFrom)
      : defaultValidUntil(premises, today));
  const knownStart = standing ? premises.designatedFrom : today;
  const designatedFrom = request.designatedFrom ?? (knownStart <= validUntil ? knownStart : null);

  if (designatedFrom > today) return { problems: { designatedFrom: 'startInFuture' } };
  if (designatedFrom > validUntil) return { problems: { validUntil: 'endBeforeStart' } };

  const ifStanding = validUntil > premises.validUntil ? 'renew' : 'keep';
  const act = standing ? ifStanding : 'designate';
  return { act, designation: 'designated', designatedFrom, validUntil };
}
