import { OPEN_STATUSES, upcomingSince } from '../../rules/appointments.js';

/** The next open appointment of each of these premises that has one, by premises id. */
export async function nextAppointments(db, premisesIds) {
  if (premisesIds.length === 0) return new Map();
  const latestFirst = await db
    .selectFrom('appointments')
    .select(['premisesId', 'id', 'startsAt', 'programme', 'status'])
    .where('premisesId', 'in', premisesIds)
    .where('startsAt', '>=', upcomingSince(Date.now()))
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  // A later entry replaces an earlier one, which leaves the soonest.
  return new Map(latestFirst.map(({ premisesId, ...appointment }) => [premisesId, appointment]));
}
