import { dayInZone } from '../../rules/calendar.js';
import { hasExpired } from '../../rules/designation/decisions.js';
import { nextAppointments } from '../appointments/next.js';
import { designationHistory } from '../designation/history.js';

const asBoolean = (flag) => (flag === null ? null : flag === 1);

/**
 * Turns whole `premises` rows into the API's Premises, in place: copying rows this wide takes
 * longer than reading them.
 */
export async function presentPremisesList(db, user, rows) {
  const today = dayInZone(Date.now(), user.government.timeZone);
  const ids = rows.map((row) => row.id);
  const appointments = await nextAppointments(db, ids);
  for (const row of rows) {
    row.lastEligible = asBoolean(row.lastEligible);
    row.officerEligible = asBoolean(row.officerEligible);
    row.bizRegNoAsked = asBoolean(row.bizRegNoAsked);
    // A new owner sees nothing of the old one.
    if (user.role !== 'officer') row.predecessorId = null;
    row.termAssumed = asBoolean(row.termAssumed);
    row.decisionAwaited = row.decisionAwaited === 1;
    row.designationExpired = hasExpired(row, today);
    row.nextAppointment = appointments.get(row.id) ?? null;
  }
  return rows;
}

export const presentPremises = async (db, user, row) =>
  (await presentPremisesList(db, user, [{ ...row }]))[0];

export const presentPremisesInDetail = async (db, user, row) => ({
  ...(await presentPremises(db, user, row)),
  designationHistory: await designationHistory(db, row.id),
});
