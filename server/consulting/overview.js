import { inScope } from '../access.js';
import { upcomingAppointments } from '../appointments/next.js';
import { fetchPage } from '../http/paging.js';
import { byPremises, progressOf } from './progress.js';

// Consulting begins with the first appointment, before there is any record.
function underConsulting(db, user) {
  const awaitingVisit = upcomingAppointments(db)
    .select('premisesId')
    .where(inScope(user, 'appointments'));
  return (eb) => eb('consultingStatus', '!=', 'notStarted').or('id', 'in', awaitingVisit);
}

/** A page of the premises under consulting, by name, each with its progress and schedule. */
export async function overviewPage(db, user, { status, cursor, limit }) {
  const listed = db
    .selectFrom('premises')
    .select(['id', 'name', 'consultingStatus'])
    .where(inScope(user, 'premises'))
    .where(status ? (eb) => eb('consultingStatus', '=', status) : underConsulting(db, user));
  const page = await fetchPage(listed, { by: ['name', 'id'], cursor, limit });
  const ids = page.items.map(({ id }) => id);
  if (ids.length === 0) return page;

  const [progress, upcoming] = await Promise.all([
    progressOf(db, ids),
    upcomingAppointments(db)
      .select(['premisesId', 'id', 'startsAt', 'programme', 'status'])
      .where('premisesId', 'in', ids)
      .orderBy('startsAt')
      .execute(),
  ]);
  const appointments = byPremises(ids, upcoming);
  const items = page.items.map((premises) => ({
    ...premises,
    programmes: progress.get(premises.id).filter((entry) => entry.status !== 'notStarted'),
    appointments: appointments.get(premises.id),
  }));
  return { ...page, items };
}
