import { inScope } from '../access.js';
import { scheduledPremises, upcomingAt } from '../appointments/next.js';
import { unionOf } from '../db/unionOf.js';
import { fetchPage } from '../http/paging.js';
import { isOpen } from '../premises/open.js';
import { byPremises, progressOf } from './progress.js';

const ORDER = ['premises.name', 'premises.id'];

/** A select for each status, since an index gives the names in order only within one. */
function underConsulting(db, user, status) {
  const all = db.selectFrom('premises').where(inScope(user, 'premises')).where(isOpen);
  // Consulting begins with the first appointment, before there is any record.
  const sources = { notStarted: scheduledPremises(db, user), inProgress: all, completed: all };
  return (status ? [status] : Object.keys(sources)).map((one) =>
    sources[one].select([...ORDER, 'consultingStatus']).where('consultingStatus', '=', one),
  );
}

/** A page of the premises under consulting, by name, each with its progress and schedule. */
export async function overviewPage(db, user, { status, cursor, limit }) {
  const parts = underConsulting(db, user, status);
  const listed = (paged) => db.selectFrom(unionOf(db, parts.map(paged)).as('premises')).selectAll();
  const page = await fetchPage(listed, { by: ORDER, cursor, limit });
  const ids = page.items.map(({ id }) => id);
  if (ids.length === 0) return page;

  const [progress, upcoming] = await Promise.all([progressOf(db, ids), upcomingAt(db, ids)]);
  const appointments = byPremises(ids, upcoming);
  const items = page.items.map((premises) => ({
    ...premises,
    programmes: progress.get(premises.id).filter((entry) => entry.status !== 'notStarted'),
    appointments: appointments.get(premises.id),
  }));
  return { ...page, items };
}
