import { dayInZone } from '../../rules/calendar.js';

export const todayOf = (user) => dayInZone(Date.now(), user.government.timeZone);

export const yearOf = (day) => Number(day.slice(0, 4));

/** These premises' enrolments, in the order in which they were made. */
export const enrolmentsAt = (db, premisesIds) =>
  db
    .selectFrom('enrolments')
    .selectAll()
    .where('premisesId', 'in', premisesIds)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

/** The columns that stop one today: `declined`, `withdrawn`, or `closed` with its premises. */
export const stopColumns = (user, stoppedAs, reason = '') => ({
  stoppedAs,
  stoppedOn: todayOf(user),
  stoppedAt: new Date().toISOString(),
  reason,
});
