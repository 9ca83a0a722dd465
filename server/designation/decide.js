import { dayInZone } from '../../rules/calendar.js';
import { designationDecision, isDesignated } from '../../rules/designation/decisions.js';
import { lockPremises } from '../access.js';
import { badInput, conflict } from '../http/errors.js';
import { decisionReply } from './replies.js';

const dayOf = (instant, user) => dayInZone(instant, user.government.timeZone);

/** Newest first. */
export const designationHistory = (db, premisesId) =>
  db
    .selectFrom('designationActs')
    .select(Object.keys(decisionReply.properties))
    .where('premisesId', '=', premisesId)
    .orderBy('number', 'desc')
    .execute();

async function storeDecision(trx, user, premises, decision) {
  const { designation, designatedFrom = null, validUntil = null } = decision;
  const decidedAt = new Date().toISOString();
  const officer = { officerId: user.id, officerName: user.displayName };
  await trx
    .insertInto('designationActs')
    .values({ ...decision, ...officer, premisesId: premises.id, decidedAt })
    .execute();
  const ends = isDesignated(premises) && !isDesignated(decision);
  return trx
    .updateTable('premises')
    .set({
      designation,
      designatedFrom,
      validUntil,
      designationDecidedAt: decidedAt,
      designationEndedAt: ends ? decidedAt : premises.designationEndedAt,
      changedAt: decidedAt,
    })
    .where('id', '=', premises.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The designation with which a premises is entered, for the default term. Returns the row. */
export function registerDesignation(trx, user, premises, designation) {
  const term =
    isDesignated({ designation }) &&
    designationDecision(premises, { designation }, dayOf(Date.now(), user));
  const decision = { ...term, designation, act: 'register', number: 1, reason: '' };
  return storeDecision(trx, user, premises, decision);
}

// A request sent again after a lost reply must not renew twice, or fail as a second revocation.
// One that follows a newer evaluation is a new decision, even in the same words.
const repeats = (request, last, { user, premises }) =>
  last !== undefined &&
  dayOf(last.decidedAt, user) === dayOf(Date.now(), user) &&
  premises.designationDecidedAt > (premises.officerSubmittedAt ?? '') &&
  Object.entries(request).every(([name, value]) => value == null || value === last[name]);

/** Designates, renews, keeps or revokes, and returns the row. */
export async function decideDesignation(trx, user, premisesId, request) {
  const premises = await lockPremises(trx, user, premisesId);
  const [last] = await designationHistory(trx, premisesId);
  if (repeats(request, last, { user, premises })) return premises;

  const decision = designationDecision(premises, request, dayOf(Date.now(), user));
  if (decision.problems) throw badInput(decision.problems);
  if (decision.conflict) throw conflict(decision.conflict, 'This premises is not designated.');
  const number = (last?.number ?? 0) + 1;
  return storeDecision(trx, user, premises, { ...decision, number, reason: request.reason });
}
