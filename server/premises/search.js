// The SQL twin of rules/premisesViews.js, which filters a device's offline copy.
import { searchTermOf } from '../../rules/premisesSearch.js';
import { dueLines } from '../../rules/premisesViews.js';
import { inScope } from '../access.js';
import { upcomingAppointments } from '../appointments/next.js';
import { contains } from '../db/engine.js';
import { fetchPage } from '../http/paging.js';

function isDue(eb, user) {
  const { today, followUpSince, endingBy } = dueLines(Date.now(), user.government.timeZone);
  const needsVisit = eb.or([
    eb('validUntil', '<=', endingBy),
    eb('lastFollowUpAt', 'is', null),
    eb('lastFollowUpAt', '<', followUpSince),
  ]);
  return eb.or([
    eb('earliestCorrectionDue', '<', today),
    eb.and([eb('designation', '=', 'designated'), needsVisit]),
  ]);
}

function isScheduled(eb, user) {
  const visits = upcomingAppointments(eb).where(inScope(user, 'appointments'));
  return eb('premises.id', 'in', visits.select('appointments.premisesId'));
}

export const IN_VIEW = {
  due: isDue,
  toVerify: (eb) => eb('correctionsToVerify', '>', 0),
  ineligible: (eb) => eb.or([eb('lastEligible', '=', 0), eb('officerEligible', '=', 0)]),
  scheduled: isScheduled,
};

/** The user's premises that pass the filters, with no columns selected yet. */
export function matchingPremises(db, user, filters) {
  const { q = '', view, designation, consultingStatus, changedSince } = filters;
  const term = searchTermOf(q);
  let query = db.selectFrom('premises').where(inScope(user, 'premises'));
  if (term) query = query.where(contains('searchKey', term));
  if (view) query = query.where((eb) => IN_VIEW[view](eb, user));
  if (designation) query = query.where('designation', '=', designation);
  if (consultingStatus) query = query.where('consultingStatus', '=', consultingStatus);
  // An appointment leaves no mark on the row, so scheduled premises always count as changed.
  if (changedSince) {
    query = query.where((eb) =>
      eb.or([eb('changedAt', '>=', changedSince), isScheduled(eb, user)]),
    );
  }
  return query;
}

async function count(query) {
  const counted = query.select((eb) => eb.fn.countAll().as('total'));
  return (await counted.executeTakeFirstOrThrow()).total;
}

/**
 * A page of rows by name. The first page also has the `total`, but for a search that fills it:
 * counting its matches would read every name on each keystroke.
 */
export async function searchPremises(db, user, { cursor, limit, ...filters }) {
  const matching = matchingPremises(db, user, filters);
  const page = await fetchPage(matching.selectAll(), { by: ['premises.searchKey'], cursor, limit });
  if (cursor || (page.nextCursor && filters.q)) return page;
  return { ...page, total: page.nextCursor ? await count(matching) : page.items.length };
}
