// A plan is done while an officer's report that arrived after it stands. The standing's
// writer keeps `endedAt` in step with those, so voiding one brings its plan back.
import { sql } from 'kysely';
import { addMonths, dayInZone, startOfDay } from '../../rules/calendar.js';
import { isDesignated } from '../../rules/designation/decisions.js';
import { inScope } from '../access.js';
import { notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { isOpen } from '../premises/open.js';
import { notVoided } from '../voids/visibility.js';

// Its index is used only if the conditions stand here as they do there, values included.
export const endingReports = (eb) =>
  eb
    .selectFrom('reports')
    .whereRef('reports.premisesId', '=', 'plannedVisits.premisesId')
    .whereRef('reports.arrival', '>', 'plannedVisits.reportsSeen')
    .where('reports.type', '!=', sql.lit('self'))
    .where('reports.byConsultant', '=', sql.lit(0))
    .where(notVoided('reports'));

const endingReport = (eb, column) =>
  endingReports(eb).select(column).orderBy('reports.arrival').limit(1);

const notCancelled = (eb) => eb('plannedVisits.cancelledAt', 'is', null);

/** For a query on `plannedVisits`: it has been neither made nor cancelled. */
export const isUnended = (eb) => notCancelled(eb).and('plannedVisits.endedAt', 'is', null);

/** For a query on `premises`: a visit to it is still to be made. */
export const hasPlan = (eb) =>
  eb.exists(
    eb
      .selectFrom('plannedVisits')
      .select('plannedVisits.premisesId')
      .whereRef('plannedVisits.premisesId', '=', 'premises.id')
      .where(isUnended),
  );

// A plan that a void brings back after its premises closed was never cancelled.
const isPlanned = (eb) => eb.and([isUnended(eb), isOpen(eb)]);
const isDone = (eb) => notCancelled(eb).and('plannedVisits.endedAt', 'is not', null);

const WITH_STATUS = {
  planned: isPlanned,
  done: isDone,
  cancelled: (eb) => eb.not(eb.or([isPlanned(eb), isDone(eb)])),
};

function isCurrent(eb, timeZone) {
  const midnight = startOfDay(dayInZone(Date.now(), timeZone), timeZone);
  const notEndedBefore = eb('endedAt', 'is', null).or('endedAt', '>=', midnight);
  return eb.and([notCancelled(eb), notEndedBefore, isOpen(eb)]);
}

const visibleTo = (db, user) =>
  db
    .selectFrom('plannedVisits')
    .innerJoin('premises', 'premises.id', 'plannedVisits.premisesId')
    .innerJoin('users', 'users.id', 'plannedVisits.officerId')
    .selectAll('plannedVisits')
    .select(['premises.name as premisesName', 'users.displayName as officerName'])
    .select(['premises.address', 'premises.phone', 'neighbourhood', 'designation', 'closedOn'])
    .select((eb) => [
      endingReport(eb, 'reports.id').as('reportId'),
      endingReport(eb, 'reports.submittedAt').as('madeAt'),
    ])
    .where(inScope(user, 'plannedVisits'));

function present({ localGovId, place, reportsSeen, cancelledAt, endedAt, closedOn, ...visit }) {
  const { reportId = null, madeAt = null } = cancelledAt ? {} : visit;
  const unmade = cancelledAt || closedOn ? 'cancelled' : 'planned';
  const type = isDesignated(visit) ? 'followUp' : 'consulting';
  return { ...visit, type, reportId, madeAt, status: reportId ? 'done' : unmade };
}

const ORDER = ['plannedVisits.date', 'plannedVisits.place', 'plannedVisits.id'];

export const findVisit = (db, user, id) =>
  visibleTo(db, user)
    .where('plannedVisits.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('planned visit'))
    .then(present);

export async function visitsPlannedAt(db, user, premisesIds) {
  const planned = visibleTo(db, user).where('plannedVisits.premisesId', 'in', premisesIds);
  const inOrder = ORDER.reduce((select, column) => select.orderBy(column), planned);
  return (await inOrder.where(isPlanned).execute()).map(present);
}

/**
 * With no `status`, those still to make; `current` adds those made today, and
 * a `month` with no status holds all but the cancelled.
 */
export function matchingVisits(db, user, { status, current, month, ...named }) {
  let select = visibleTo(db, user);
  for (const [name, id] of Object.entries(named)) {
    if (id) select = select.where(`plannedVisits.${name}`, '=', id);
  }
  if (month) {
    const first = `${month}-01`;
    select = select.where('date', '>=', first).where('date', '<', addMonths(first, 1));
  }
  if (status) select = select.where(WITH_STATUS[status]);
  else if (current) select = select.where((eb) => isCurrent(eb, user.government.timeZone));
  else select = select.where((eb) => (month ? eb.or([isPlanned(eb), isDone(eb)]) : isPlanned(eb)));
  return select;
}

/** In calendar order. */
export async function listVisits(db, user, { cursor, limit, ...filters }) {
  const page = await fetchPage(matchingVisits(db, user, filters), { by: ORDER, cursor, limit });
  return { ...page, items: page.items.map(present) };
}
