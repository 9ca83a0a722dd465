import { findingsOf } from '../reports/findings.js';

/**
 * Whether a finding on this item has come back after an officer verified it as put right. One that
 * was never verified is only still open. `verified` is the premises' `{itemCode, verifiedAt}`, and
 * `foundAt` is left out for a finding that is being made now.
 */
export const isRepeat = (verified, itemCode, foundAt) =>
  (verified ?? []).some(
    (one) => one.itemCode === itemCode && (!foundAt || one.verifiedAt < foundAt),
  );

/** The codes of an assessment's findings that are repeats. */
export const repeatsIn = (assessment, verified, foundAt) =>
  [...findingsOf(assessment).keys()].filter((code) => isRepeat(verified, code, foundAt));
