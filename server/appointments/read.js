import { addMonths, startOfDay } from '../../rules/calendar.js';
import { inScope } from '../access.js';
import { notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { isUpcoming } from './next.js';
import { isRecorded } from './recorded.js';

const visibleTo = (db, user) =>
  db
    .selectFrom('appointments')
    .innerJoin('premises', 'premises.id', 'appointments.premisesId')
    .selectAll('appointments')
    .select((eb) => ['premises.name as premisesName', isRecorded(eb).as('recorded')])
    .where(inScope(user, 'appointments'));

const present = (row) => ({ ...row, recorded: Boolean(row.recorded) });

export const findAppointment = (db, user, id) =>
  visibleTo(db, user)
    .where('appointments.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('appointment'))
    .then(present);

const inMonth = (month, timeZone) => (select) =>
  select
    .where('startsAt', '>=', startOfDay(`${month}-01`, timeZone))
    .where('startsAt', '<', startOfDay(addMonths(`${month}-01`, 1), timeZone));

export const matchingAppointments = (db, user, { month, premisesId, upcoming, past }) =>
  visibleTo(db, user)
    .$if(Boolean(upcoming), (all) => all.where(isUpcoming))
    .$if(Boolean(past), (all) => all.where((eb) => eb.not(isUpcoming(eb))))
    .$if(Boolean(month), inMonth(month, user.government.timeZone))
    .$if(Boolean(premisesId), (all) => all.where('premisesId', '=', premisesId));

/** A month, or what is upcoming, reads in calendar order; a whole history, latest first. */
export async function listAppointments(db, user, filters) {
  const { month, upcoming, cursor, limit } = filters;
  const page = await fetchPage(matchingAppointments(db, user, filters), {
    by: ['appointments.startsAt', 'appointments.id'],
    direction: month || upcoming ? 'asc' : 'desc',
    cursor,
    limit,
  });
  return { ...page, items: page.items.map(present) };
}
