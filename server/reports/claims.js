import { findingsOf } from '../../rules/reports/findings.js';

/**
 * Of the items that an operator or a consultant now finds right, those that the officer's `evaluation` found
 * short and that no officer has verified since. They are only a claim.
 */
export async function claimedAmong(db, premisesId, itemCodes, evaluation) {
  const found = findingsOf(evaluation);
  const candidates = itemCodes.filter((code) => found.has(code));
  if (candidates.length === 0) return [];
  const verified = await db
    .selectFrom('corrections')
    .select('itemCode')
    .where('premisesId', '=', premisesId)
    .where('status', '=', 'verified')
    .where('closedAt', '>=', evaluation.row.submittedAt)
    .execute();
  return candidates.filter((code) => !verified.some(({ itemCode }) => itemCode === code));
}
