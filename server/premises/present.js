import { isOfficial } from '../../rules/accounts/roles.js';
import { dayInZone } from '../../rules/calendar.js';
import { hasExpired } from '../../rules/designation/decisions.js';
import { nextAppointments } from '../appointments/next.js';
import { decisionsPage, revocationReasons } from '../designation/history.js';
import { latestRequest } from '../designation/requests.js';
import { predecessorOf, successorsOf } from './lineage.js';
import { holderOf } from './open.js';

const RECENT_DECISIONS = 20;

const asBoolean = (flag) => (flag === null ? null : flag === 1);

/**
 * Turns whole `premises` rows into the API's Premises, in place: copying rows this wide takes
 * longer than reading them.
 */
export async function presentPremisesList(db, user, rows) {
  const today = dayInZone(Date.now(), user.government.timeZone);
  const ids = rows.map((row) => row.id);
  const appointments = await nextAppointments(db, ids);
  const reasons = await revocationReasons(db, rows);
  for (const row of rows) {
    row.lastEligible = asBoolean(row.lastEligible);
    row.officerEligible = asBoolean(row.officerEligible);
    row.bizRegNoAsked = asBoolean(row.bizRegNoAsked);
    // A new owner sees nothing of the old one.
    if (!isOfficial(user)) row.predecessorId = null;
    row.termAssumed = asBoolean(row.termAssumed);
    row.decisionAwaited = row.decisionAwaited === 1;
    row.designationExpired = hasExpired(row, today);
    row.revocationReason = reasons.get(row.id) ?? null;
    row.nextAppointment = appointments.get(row.id) ?? null;
  }
  return rows;
}

export const presentPremises = async (db, user, row) =>
  (await presentPremisesList(db, user, [{ ...row }]))[0];

const linkTo = (other) =>
  other ? { id: other.id, name: other.name, closedOn: other.closedOn ?? null } : null;

/** For officials only: these name premises that no one else may see. */
async function connectionsOf(db, row) {
  const { officerId, claimedBizRegNo } = row;
  const officers = db.selectFrom('users').select('displayName');
  const officer = officerId && (await officers.where('id', '=', officerId).executeTakeFirst());
  return {
    officerName: officer?.displayName ?? null,
    predecessor: linkTo(await predecessorOf(db, row)),
    successor: linkTo(row.closedOn && (await successorsOf(db, row))[0]),
    numberHolder: linkTo(claimedBizRegNo && (await holderOf(db, row, 'bizRegNo', claimedBizRegNo))),
  };
}

async function recentDecisions(db, premisesId) {
  const { items, nextCursor } = await decisionsPage(db, premisesId, { limit: RECENT_DECISIONS });
  return { designationHistory: items, designationCursor: nextCursor };
}

export const presentPremisesInDetail = async (db, user, row) => ({
  ...(await presentPremises(db, user, row)),
  ...(isOfficial(user) && (await connectionsOf(db, row))),
  ...(await recentDecisions(db, row.id)),
  designationRequest: await latestRequest(db, row.id),
});
