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

/** Why each of these premises that stands revoked was, as a Map by id. */
export async function revocationReasons(db, premisesRows) {
  const ids = premisesRows.filter((row) => row.designation === 'revoked').map(({ id }) => id);
  if (ids.length === 0) return new Map();
  const decisions = await db
    .selectFrom('designationActs')
    .select(['premisesId', 'reason'])
    .where('premisesId', 'in', ids)
    .orderBy('number')
    .execute();
  // A later entry replaces an earlier one.
  return new Map(decisions.map(({ premisesId, reason }) => [premisesId, reason]));
}
