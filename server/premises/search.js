// The SQL twin of rules/premises/views.js, which filters a device's cache.
import { sql } from 'kysely';
import { dayInZone } from '../../rules/calendar.js';
import { searchFor } from '../../rules/premises/search.js';
import { dueLines, EXACT_FILTERS } from '../../rules/premises/views.js';
import { inScope } from '../access.js';
import { scheduledPremises } from '../appointments/next.js';
import { byIndex } from '../db/engine.js';
import { unindexed } from '../db/unindexed.js';
import { unionOf } from '../db/unionOf.js';
import { fetchPage } from '../http/paging.js';
import { inChargeOf } from './inCharge.js';
import { isClosed, isOpen } from './open.js';
import { meets, rankBy } from './searchSql.js';
import { URGENCY } from './urgency.js';

const ORDER = ['premises.searchKey', 'premises.id'];

// A view's index is used only if its condition stands here as it does there, values included.
const ZERO = sql.lit(0);

export function isDue(eb, user) {
  const { today, followUpSince, endingBy } = dueLines(Date.now(), user.government.timeZone);
  const isDesignated = eb('designation', '=', sql.lit('designated'));
  const needsVisit = eb.or([
    eb('officerEligible', '=', ZERO),
    eb('validUntil', '<=', endingBy),
    eb('lastFollowUpAt', 'is', null),
    eb('lastFollowUpAt', '<', followUpSince),
  ]);
  const isIndexed = eb('earliestCorrectionDue', 'is not', null).or(isDesignated);
  return eb.and([
    isIndexed,
    eb('earliestCorrectionDue', '<', today).or(isDesignated.and(needsVisit)),
  ]);
}

const IN_VIEW = {
  due: isDue,
  overdue: (eb, user) =>
    eb('earliestCorrectionDue', '<', dayInZone(Date.now(), user.government.timeZone)),
  toDecide: (eb) => eb('decisionAwaited', '=', sql.lit(1)),
  toVerify: (eb) => eb('correctionsToVerify', '>', ZERO),
  ineligible: (eb) => eb('lastEligible', '=', ZERO).or('officerEligible', '=', ZERO),
};

/** Where to look for keys: selects that share none. Joined by `or`, they could use no index. */
function sources(db, user, { view, changedSince }) {
  const listed = db.selectFrom('premises').where(inScope(user, 'premises')).select(ORDER);
  const scheduled = scheduledPremises(db, user).select(ORDER);
  if (view === 'scheduled') return [scheduled];
  if (!changedSince) return [listed];
  // An appointment leaves no mark on the row, so scheduled premises always count as changed.
  // A view's own index is the shorter way.
  const changedAt = IN_VIEW[view] ? unindexed('changedAt') : 'changedAt';
  return [
    listed.where(changedAt, '>=', changedSince),
    scheduled.where('changedAt', '<', changedSince),
  ];
}

/** Selects of the keys of the user's premises that pass the filters. */
function matchingKeys(db, user, filters) {
  const { search, view, closed, changedSince, numberClaimed, forOfficer } = filters;
  return sources(db, user, filters).map((source) => {
    let query = source;
    if (search) query = query.where(meets(db, search.conditions));
    if (IN_VIEW[view]) query = query.where((eb) => IN_VIEW[view](eb, user));
    for (const name of EXACT_FILTERS) {
      if (filters[name]) query = query.where(`premises.${name}`, '=', filters[name]);
    }
    if (forOfficer) query = query.where(inChargeOf(forOfficer));
    if (numberClaimed) query = query.where('claimedBizRegNo', 'is not', null);
    // Among the changes are the closings, by which a device learns to drop a premises.
    if (!changedSince) query = query.where(closed ? isClosed : isOpen);
    return query;
  });
}

/** A select of how many pass the filters, as `total`. */
export const countPremises = (db, user, filters) =>
  db
    .selectFrom(unionOf(db, matchingKeys(db, user, filters)).as('matching'))
    .select((eb) => eb.fn.countAll().as('total'));

/** A select of those that pass the filters, with no columns chosen yet. */
export const matchingPremises = (db, user, filters) =>
  db
    .selectFrom(unionOf(db, matchingKeys(db, user, filters)).as('matching'))
    .innerJoin('premises', 'premises.id', 'matching.id');

/** The same for filters that need no union. If it selects only what an index holds, no row is read. */
export const indexedPremises = (db, user, filters) =>
  matchingKeys(db, user, filters)[0].clearSelect();

/** A page of rows by name. Its keys are found first, which an index can do alone. */
function pageByName(db, user, { cursor, limit, ...filters }) {
  const rows = (paged) => {
    const keys = unionOf(db, matchingKeys(db, user, filters).map(paged));
    const ids = db.selectFrom(keys.as('keys')).select('keys.id');
    return db.selectFrom('premises').selectAll().where('premises.id', 'in', ids);
  };
  return fetchPage(rows, { by: ORDER, cursor, limit });
}

/** A page of rows, the least `rank` first. */
async function pageByRank(db, user, { cursor, limit, ...filters }, rank) {
  const ranked = matchingKeys(db, user, filters).map((keys) => keys.select(rank.as('rank')));
  const page = await byIndex(db, (reader) => {
    const matches = reader.selectFrom(unionOf(db, ranked).as('matches')).selectAll();
    return fetchPage(matches, { by: ['rank', 'searchKey', 'id'], cursor, limit });
  });
  const ids = page.items.map(({ id }) => id);
  if (ids.length === 0) return page;
  const rows = await db.selectFrom('premises').selectAll().where('id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return { ...page, items: ids.map((id) => byId.get(id)) };
}

/** A page of rows: a search's best matches first, or else in the view's order. */
export function premisesPage(db, user, query) {
  const rank = query.search ? rankBy(db, query.search.ranking) : URGENCY[query.view]?.(user);
  return rank ? pageByRank(db, user, query, rank) : pageByName(db, user, query);
}

/**
 * The first page also has the `total`, but for a search that fills it: counting its matches would
 * read every key a second time.
 */
export async function searchPremises(db, user, { q = '', ...filters }) {
  const query = { ...filters, search: searchFor(q) };
  const page = await premisesPage(db, user, query);
  if (query.cursor || (page.nextCursor && query.search)) return page;
  if (!page.nextCursor) return { ...page, total: page.items.length };
  return { ...page, ...(await countPremises(db, user, query).executeTakeFirstOrThrow()) };
}
