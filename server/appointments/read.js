import { addMonths, startOfDay } from '../../rules/calendar.js';
import { inScope } from '../access.js';
import { notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { upcomingAppointments } from './next.js';

const visibleTo = (user, select) =>
  select
    .innerJoin('premises', 'premises.id', 'appointments.premisesId')
    .selectAll('appointments')
    .select('premises.name as premisesName')
    .where(inScope(user, 'appointments'));

export const findAppointment = (db, user, id) =>
  visibleTo(user, db.selectFrom('appointments'))
    .where('appointments.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('appointment'));

const inMonth = (month, timeZone) => (select) =>
  select
    .where('startsAt', '>=', startOfDay(`${month}-01`, timeZone))
    .where('startsAt', '<', startOfDay(addMonths(`${month}-01`, 1), timeZone));

/** A month, or what is upcoming, reads in calendar order; a whole history, latest first. */
export function listAppointments(db, user, { month, premisesId, upcoming, cursor, limit }) {
  const select = visibleTo(
    user,
    upcoming ? upcomingAppointments(db) : db.selectFrom('appointments'),
  )
    .$if(Boolean(month), inMonth(month, user.government.timeZone))
    .$if(Boolean(premisesId), (all) => all.where('premisesId', '=', premisesId));
  return fetchPage(select, {
    by: ['appointments.startsAt', 'appointments.id'],
    direction: month || upcoming ? 'asc' : 'desc',
    cursor,
    limit,
  });
}
