import { dayInZone } from '../../rules/calendar.js';
import { hasExpired } from '../../rules/designation.js';
import { nextAppointments } from '../appointments/next.js';

const asBoolean = (flag) => (flag === null ? null : flag === 1);

/** Whole `premises` rows as the API's Premises, in the same order. */
export async function presentPremisesList(db, user, rows) {
  const today = dayInZone(Date.now(), user.government.timeZone);
  const ids = rows.map((row) => row.id);
  const appointments = await nextAppointments(db, ids);
  return rows.map(({ searchKey, ...row }) => ({
    ...row,
    lastEligible: asBoolean(row.lastEligible),
    officerEligible: asBoolean(row.officerEligible),
    designationExpired: hasExpired(row, today),
    nextAppointment: appointments.get(row.id) ?? null,
  }));
}

export const presentPremises = async (db, user, row) =>
  (await presentPremisesList(db, user, [row]))[0];
