import { OPEN_STATUSES, upcomingSince } from '../../rules/appointments.js';

/** A select of the visits that are still to happen, with no columns chosen yet. */
export const upcomingAppointments = (db) =>
  db
    .selectFrom('appointments')
    .where('appointments.startsAt', '>=', upcomingSince(Date.now()))
    .where('appointments.status', 'in', OPEN_STATUSES);

/** The next appointment of each of these premises that has one, by premises id. */
export async function nextAppointments(db, premisesIds) {
  if (premisesIds.length === 0) return new Map();
  const latestFirst = await upcomingAppointments(db)
    .select(['premisesId', 'id', 'startsAt', 'programme', 'status'])
    .where('premisesId', 'in', premisesIds)
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  // A later entry replaces an earlier one, which leaves the soonest.
  return new Map(latestFirst.map(({ premisesId, ...appointment }) => [premisesId, appointment]));
}
