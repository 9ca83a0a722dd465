import { decisionReply } from './replies.js';

/** A premises' decisions, newest first. */
export async function designationHistory(db, premisesId) {
  const rows = await db
    .selectFrom('designationActs')
    .select(Object.keys(decisionReply.properties))
    .where('premisesId', '=', premisesId)
    .orderBy('number', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, termAssumed: row.termAssumed === 1 }));
}
