import { dayInZone } from '../../rules/calendar.js';
import { hasExpired } from '../../rules/designation/decisions.js';
import { nextAppointments } from '../appointments/next.js';

const asBoolean = (flag) => (flag === null ? null : flag === 1);

/**
 * Turns whole `premises` rows into the API's Premises, in place: copying rows this wide takes
 * longer than reading them. Only a device's offline copy needs the `searchKey`.
 */
export async function presentPremisesList(db, user, rows, { withSearchKey = false } = {}) {
  const today = dayInZone(Date.now(), user.government.timeZone);
  const ids = rows.map((row) => row.id);
  const appointments = await nextAppointments(db, ids);
  for (const row of rows) {
    row.lastEligible = asBoolean(row.lastEligible);
    row.officerEligible = asBoolean(row.officerEligible);
    row.designationExpired = hasExpired(row, today);
    row.nextAppointment = appointments.get(row.id) ?? null;
    if (!withSearchKey) row.searchKey = undefined;
  }
  return rows;
}

export const presentPremises = async (db, user, row) =>
  (await presentPremisesList(db, user, [{ ...row }]))[0];
