import { addDays, addMonths, startOfDay } from '../../rules/calendar.js';
import { inScope } from '../access.js';
import { notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { isUpcoming } from './next.js';
import { isRecorded } from './recorded.js';

const visibleTo = (db, user) =>
  db
    .selectFrom('appointments')
    .innerJoin('premises', 'premises.id', 'appointments.premisesId')
    .innerJoin('users', 'users.id', 'appointments.officerId')
    .selectAll('appointments')
    .select(['users.displayName as officerName', 'premises.address', 'premises.phone'])
    .select((eb) => ['premises.name as premisesName', isRecorded(eb).as('recorded')])
    .where(inScope(user, 'appointments'));

const present = (row) => ({ ...row, recorded: Boolean(row.recorded) });

export const findAppointment = (db, user, id) =>
  visibleTo(db, user)
    .where('appointments.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('appointment'))
    .then(present);

const between = (firstDay, dayAfter, timeZone) => (eb) =>
  eb.and([
    eb('startsAt', '>=', startOfDay(firstDay, timeZone)),
    eb('startsAt', '<', startOfDay(dayAfter, timeZone)),
  ]);

export function matchingAppointments(db, user, filters) {
  const { day, month, premisesId, officerId, upcoming, past } = filters;
  const { timeZone } = user.government;
  const first = `${month}-01`;
  return visibleTo(db, user)
    .$if(Boolean(upcoming), (all) => all.where(isUpcoming))
    .$if(Boolean(past), (all) => all.where((eb) => eb.not(isUpcoming(eb))))
    .$if(Boolean(month), (all) => all.where(between(first, addMonths(first, 1), timeZone)))
    .$if(Boolean(day), (all) => all.where(between(day, addDays(day, 1), timeZone)))
    .$if(Boolean(officerId), (all) => all.where('appointments.officerId', '=', officerId))
    .$if(Boolean(premisesId), (all) => all.where('appointments.premisesId', '=', premisesId));
}

/** A day, a month, or what is upcoming, reads in calendar order; a whole history, latest first. */
export async function listAppointments(db, user, filters) {
  const { day, month, upcoming, cursor, limit } = filters;
  const page = await fetchPage(matchingAppointments(db, user, filters), {
    by: ['appointments.startsAt', 'appointments.id'],
    direction: day || month || upcoming ? 'asc' : 'desc',
    cursor,
    limit,
  });
  return { ...page, items: page.items.map(present) };
}
