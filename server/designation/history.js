import { fetchNumberedPage } from '../http/paging.js';
import { decisionReply } from './replies.js';

const decisionsOf = (db, premisesId) =>
  db
    .selectFrom('designationActs')
    .select(Object.keys(decisionReply.properties))
    .where('premisesId', '=', premisesId);

const toDecision = (row) => ({ ...row, termAssumed: row.termAssumed === 1 });

/** A premises' decisions, newest first. */
export const designationHistory = async (db, premisesId) =>
  (await decisionsOf(db, premisesId).orderBy('number', 'desc').execute()).map(toDecision);

export async function decisionsPage(db, premisesId, query) {
  const page = await fetchNumberedPage(decisionsOf(db, premisesId), 'number', query);
  return { ...page, items: page.items.map(toDecision) };
}
