// A request is answered by the decisions that follow it, whether an officer or an import made
// them. Only an ending without a decision is stored.
import { randomUUID } from 'node:crypto';
import { dayInZone } from '../../rules/calendar.js';
import { isDesignated } from '../../rules/designation/decisions.js';
import { groundToApply, isWaiting } from '../../rules/designation/requests.js';
import { inScope, lockPremises } from '../access.js';
import { nextNumber } from '../db/nextNumber.js';
import { conflict, notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { inChargeOf } from '../premises/inCharge.js';

/** A first designation answers an application; a longer term or a revocation, one for renewal. */
function answersTo(eb) {
  const renewsFrom = eb.ref('designationRequests.renewsFrom');
  return eb
    .selectFrom('designationActs as acts')
    .whereRef('acts.premisesId', '=', 'designationRequests.premisesId')
    .whereRef('acts.number', '>', 'designationRequests.decisionsSeen')
    .where((act) =>
      act.or([
        act(renewsFrom, 'is', null).and('acts.designation', '=', 'designated'),
        act(renewsFrom, 'is not', null).and('acts.designation', '!=', 'designated'),
        act('acts.act', '=', 'renew'),
        act('acts.act', '=', 'register').and('acts.validUntil', '>', renewsFrom),
      ]),
    );
}

const isUnanswered = (eb) =>
  eb('endedAs', 'is', null).and(eb.not(eb.exists(answersTo(eb).select('acts.number'))));

function outcomeOf({ endedAs, endedAt, endedBy, reason }, decision) {
  if (endedAs) return { status: endedAs, answeredAt: endedAt, answeredBy: endedBy, reason };
  if (!decision) return { status: 'waiting', answeredAt: null, answeredBy: null, reason: null };
  return {
    status: isDesignated(decision) ? 'granted' : 'declined',
    answeredAt: decision.decidedAt,
    answeredBy: decision.officerName,
    reason: decision.reason,
  };
}

export async function latestRequest(db, premisesId) {
  const row = await db
    .selectFrom('designationRequests')
    .selectAll()
    .select((eb) => answersTo(eb).select(eb.fn.min('acts.number').as('first')).as('answer'))
    .where('premisesId', '=', premisesId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;
  const { id, note, createdAt, renewsFrom, answer } = row;
  const decisions = db.selectFrom('designationActs').selectAll();
  const decision =
    answer &&
    (await decisions.where((eb) => eb.and({ premisesId, number: answer })).executeTakeFirst());
  return { id, note, createdAt, isRenewal: renewsFrom !== null, ...outcomeOf(row, decision) };
}

/** A select of the requests that wait, with no columns chosen yet. See `forOfficer` in Today. */
export const waitingRequests = (db, user, forOfficer) =>
  db
    .selectFrom('designationRequests')
    .innerJoin('premises', 'premises.id', 'designationRequests.premisesId')
    .where(inScope(user, 'designationRequests'))
    .where(isUnanswered)
    .$if(Boolean(forOfficer), (all) => all.where(inChargeOf(forOfficer)));

export function waitingRequestsPage(db, user, { forOfficer, ...page }) {
  const by = ['designationRequests.createdAt', 'designationRequests.id'];
  const select = waitingRequests(db, user, forOfficer)
    .select([...by, 'premisesId', 'premises.name as premisesName', 'note', 'renewsFrom'])
    .select(['lastTotal', 'lastVerdict', 'lastType']);
  return fetchPage(select, { by, ...page });
}

/** Gives the premises' row. While a request waits, another try only replaces its note. */
export async function applyForDesignation(trx, user, premisesId, { note }) {
  const premises = await lockPremises(trx, user, premisesId);
  const latest = await latestRequest(trx, premisesId);
  if (isWaiting(latest)) {
    const waiting = trx.updateTable('designationRequests').where('id', '=', latest.id);
    if (note) await waiting.set({ note }).execute();
    return premises;
  }
  const ground = groundToApply(premises, dayInZone(Date.now(), user.government.timeZone));
  if (!ground) {
    throw conflict('cannotApply', 'It takes an eligible result, or a designation that is ending.');
  }
  await trx
    .insertInto('designationRequests')
    .values((eb) => ({
      ...{ id: randomUUID(), localGovId: premises.localGovId, premisesId, note },
      number: nextNumber(trx, 'designationRequests', premisesId),
      createdAt: new Date().toISOString(),
      decisionsSeen: eb(nextNumber(trx, 'designationActs', premisesId), '-', 1),
      renewsFrom: ground === 'renewal' ? premises.validUntil : null,
    }))
    .execute();
  return premises;
}

const ending = (trx, user, endedAs, reason = null) =>
  trx
    .updateTable('designationRequests')
    .set({ endedAs, reason, endedAt: new Date().toISOString(), endedBy: user.displayName })
    .where(isUnanswered);

/** Declines or withdraws a request, and gives the premises' row. Sending it again does no harm. */
export async function endRequest(trx, user, id, endedAs, reason = null) {
  const find = () =>
    trx
      .selectFrom('designationRequests')
      .selectAll()
      .where('id', '=', id)
      .where(inScope(user, 'designationRequests'))
      .executeTakeFirstOrThrow(() => notFound('request'));
  const premises = await lockPremises(trx, user, (await find()).premisesId);
  await ending(trx, user, endedAs, reason).where('id', '=', id).execute();
  const stored = await find();
  if (stored.endedAs !== endedAs || stored.reason !== reason) {
    throw conflict('requestEnded', 'This request has already been answered or withdrawn.');
  }
  return premises;
}

/** Ends the requests that wait at premises which are closing. */
export const closeRequests = (trx, user, premisesIds) =>
  ending(trx, user, 'closed').where('premisesId', 'in', premisesIds).execute();
