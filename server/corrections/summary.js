import { FINDING_KINDS } from '../../rules/corrections/history.js';

/**
 * Of the `corrections` that a report raised or repeated, how many have closed in each way.
 * `mended` names the items whose correction is no longer open.
 */
export async function correctionsSummary(db, reportId) {
  const corrections = await db
    .selectFrom('correctionEvents')
    .innerJoin('corrections', 'corrections.id', 'correctionEvents.correctionId')
    .select(['corrections.itemCode', 'corrections.status'])
    .where('correctionEvents.reportId', '=', reportId)
    .where('correctionEvents.kind', 'in', FINDING_KINDS)
    .orderBy('corrections.itemCode')
    .execute();
  const count = (wanted) => corrections.filter(({ status }) => status === wanted).length;
  return {
    corrections: {
      total: corrections.length,
      verified: count('verified'),
      resolved: count('resolved'),
    },
    mended: corrections.filter(({ status }) => status !== 'open'),
  };
}
