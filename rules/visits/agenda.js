import { dayInZone } from '../calendar.js';

/** Planned visits and appointments as one list, by day. Those with a time lead their day. */
export function inOrderOfVisits(plans, appointments, timeZone) {
  const visits = [
    ...appointments.map((one) => ({ ...one, date: dayInZone(one.startsAt, timeZone) })),
    ...plans,
  ];
  return visits
    .map((visit, place) => ({ visit, place }))
    .sort((a, b) => Date.parse(a.visit.date) - Date.parse(b.visit.date) || a.place - b.place)
    .map(({ visit }) => visit);
}

/** The plans, with each that was made under the day on which it was, however early or late. */
export const onDaysMade = (plans, timeZone) =>
  plans.map((one) => (one.madeAt ? { ...one, date: dayInZone(one.madeAt, timeZone) } : one));

export const isAppointment = (visit) => Boolean(visit.startsAt);

export const isMade = (visit) => visit.status === 'done' || Boolean(visit.recorded);

/**
 * The visits of `today`, then the plans that were missed on earlier days; and the `next` day that
 * has any, with their number.
 */
export function agendaOf(visits, today) {
  const missed = visits.filter((one) => one.date < today && one.status === 'planned');
  const later = visits.filter((one) => one.date > today && !isMade(one));
  const date = later[0]?.date;
  return {
    visits: [...visits.filter((one) => one.date === today), ...missed],
    next: date ? { date, count: later.filter((one) => one.date === date).length } : null,
  };
}
