import { OPEN_STATUSES, upcomingSince } from '../../rules/appointments/transitions.js';
import { inScope } from '../access.js';
import { isRecorded } from './recorded.js';

/** For a query on `appointments`: the visit is still to happen. */
export const isUpcoming = (eb) =>
  eb.and([
    eb('appointments.startsAt', '>=', upcomingSince(Date.now())),
    eb('appointments.status', 'in', OPEN_STATUSES),
    eb.not(isRecorded(eb)),
  ]);

const upcomingAppointments = (db) => db.selectFrom('appointments').where(isUpcoming);

/** A select of the user's premises that await a visit, with no columns chosen yet. */
export const scheduledPremises = (db, user) =>
  upcomingAppointments(db)
    .innerJoin('premises', 'premises.id', 'appointments.premisesId')
    .where(inScope(user, 'appointments'))
    .distinct();

/** The visits that these premises await, the soonest first. */
export const upcomingAt = (db, premisesIds) =>
  upcomingAppointments(db)
    .select(['premisesId', 'id', 'startsAt', 'programme', 'status'])
    .where('premisesId', 'in', premisesIds)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();

/** The next appointment of each of these premises that has one, by premises id. */
export async function nextAppointments(db, premisesIds) {
  if (premisesIds.length === 0) return new Map();
  const latestFirst = (await upcomingAt(db, premisesIds)).reverse();
  // A later entry replaces an earlier one, which leaves the soonest.
  return new Map(latestFirst.map(({ premisesId, ...appointment }) => [premisesId, appointment]));
}
