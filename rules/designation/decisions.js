import { addDays, addMonths } from '../calendar.js';

const DESIGNATION_MONTHS = 24;
export const RENEWAL_NOTICE_DAYS = 60;

/**
 * What a decision holds beside its `designation`. A date of null is not known. An assumed term is
 * one that version 1.0 made up for a premises that was entered as already designated.
 */
export const NO_TERM = {
  designatedFrom: null,
  validUntil: null,
  termAssumed: false,
  designationNo: null,
};

export const isDesignated = (premises) => premises.designation === 'designated';

/** `validUntil` is the last day on which the designation holds. */
export const hasExpired = (premises, today) =>
  isDesignated(premises) && Boolean(premises.validUntil) && premises.validUntil < today;

export const hasCertificate = (premises, today) =>
  isDesignated(premises) && !hasExpired(premises, today) && !premises.closedOn;

/**
 * Whether a follow-up begun at that instant may be accepted: the premises is designated, or its
 * designation ended only afterwards. An expired designation stays due, and so still counts.
 */
export const allowsFollowUp = (premises, startedAt) =>
  isDesignated(premises) ||
  (Boolean(premises.designationEndedAt) && startedAt < premises.designationEndedAt);

/** A failed follow-up asks for a decision, until one is recorded or a later follow-up passes. */
export const awaitsDecision = (premises) => Boolean(premises.decisionAwaited);

export const lastDayOfTerm = (firstDay) => addDays(addMonths(firstDay, DESIGNATION_MONTHS), -1);

/** A renewal in good time runs on from the old end, so that asking early costs no days. */
export function defaultValidUntil(premises, today) {
  const { validUntil } = premises;
  const endsSoon = validUntil >= today && validUntil <= addDays(today, RENEWAL_NOTICE_DAYS);
  return lastDayOfTerm(isDesignated(premises) && endsSoon ? addDays(validUntil, 1) : today);
}
