import { FINDING_KINDS } from '../../rules/corrections/history.js';

/** How many corrections a report raised or repeated, and how many of those are verified. */
export async function correctionsSummary(db, reportId) {
  const corrections = await db
    .selectFrom('correctionEvents')
    .innerJoin('corrections', 'corrections.id', 'correctionEvents.correctionId')
    .select('corrections.status')
    .where('correctionEvents.reportId', '=', reportId)
    .where('correctionEvents.kind', 'in', FINDING_KINDS)
    .execute();
  const verified = corrections.filter(({ status }) => status === 'verified');
  return { total: corrections.length, verified: verified.length };
}
