import { FINDING_KINDS } from '../../rules/corrections/history.js';

/** How many corrections a report raised or repeated, and how many have closed in each way. */
export async function correctionsSummary(db, reportId) {
  const corrections = await db
    .selectFrom('correctionEvents')
    .innerJoin('corrections', 'corrections.id', 'correctionEvents.correctionId')
    .select('corrections.status')
    .where('correctionEvents.reportId', '=', reportId)
    .where('correctionEvents.kind', 'in', FINDING_KINDS)
    .execute();
  const count = (wanted) => corrections.filter(({ status }) => status === wanted).length;
  return { total: corrections.length, verified: count('verified'), resolved: count('resolved') };
}
