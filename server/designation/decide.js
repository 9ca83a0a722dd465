import { dayInZone } from '../../rules/calendar.js';
import { designationDecision, registeredDecision } from '../../rules/designation/acts.js';
import { isDesignated } from '../../rules/designation/decisions.js';
import { lockPremises } from '../access.js';
import { checkRevision, nextRevision } from '../db/revisions.js';
import { lockGovernment } from '../governments/lock.js';
import { badInput, conflict } from '../http/errors.js';
import { presentPremisesInDetail } from '../premises/present.js';
import { storeStanding } from '../standing/store.js';
import { designationHistory } from './history.js';
import { nextDesignationNo } from './numbers.js';

const CONFLICTS = {
  notDesignated: 'This premises is not designated.',
  alreadyDesignated: 'This premises is already designated.',
};

const dayOf = (instant, user) => dayInZone(instant, user.government.timeZone);

const withFlag = (term) => ({ ...term, termAssumed: Number(term.termAssumed) });

async function storeDecision(trx, { user, premises, history, decision, reason }) {
  if (decision.problems) throw badInput(decision.problems);
  if (decision.conflict) throw conflict(decision.conflict, CONFLICTS[decision.conflict]);
  const decidedAt = new Date().toISOString();
  const row = {
    ...withFlag(decision),
    premisesId: premises.id,
    number: history.length + 1,
    reason,
    officerId: user.id,
    officerName: user.displayName,
    decidedAt,
    // Entering a designation from paper answers no report.
    reportsSeen: decision.act === 'register' ? 0 : premises.reportsReceived,
  };
  await trx.insertInto('designationActs').values(row).execute();
  const revised = { ...nextRevision(premises, user), changedAt: decidedAt };
  await trx.updateTable('premises').set(revised).where('id', '=', premises.id).execute();
  return storeStanding(trx, premises.id);
}

/** Enters a designation from paper or a file, with only the dates given. Returns the row. */
export async function registerDesignation(trx, user, premises, entry) {
  const history = await designationHistory(trx, premises.id);
  const decision = registeredDecision(entry, dayOf(Date.now(), user));
  return storeDecision(trx, { user, premises, history, decision, reason: '' });
}

// A request sent again after a lost reply must not renew twice, or fail as a second revocation.
// One that follows a newer evaluation is a new decision, even in the same words.
const repeats = (request, last, { user, premises }) =>
  last !== undefined &&
  dayOf(last.decidedAt, user) === dayOf(Date.now(), user) &&
  !premises.decisionAwaited &&
  premises.designationDecidedAt > (premises.officerSubmittedAt ?? '') &&
  Object.entries(request).every(([name, value]) => value == null || value === last[name]);

/** Designates, renews, keeps or revokes, and returns the row. */
export async function decideDesignation(trx, user, premisesId, { revision, ...request }) {
  // So that two officers cannot give out one number.
  await lockGovernment(trx, user.localGovId);
  const premises = await lockPremises(trx, user, premisesId);
  const history = await designationHistory(trx, premisesId);
  // A sender who saw the last decision is not repeating it.
  if (revision !== premises.revision && repeats(request, history[0], { user, premises })) {
    return premises;
  }
  await checkRevision(premises, revision, () => presentPremisesInDetail(trx, user, premises));
  const today = dayOf(Date.now(), user);
  const decision = designationDecision(premises, request, today);
  if (isDesignated(decision)) decision.designationNo ??= await nextDesignationNo(trx, user, today);
  return storeDecision(trx, { user, premises, history, decision, reason: request.reason });
}
