// Each list has one row for an open premises. `since` is the time or day that the row is about.
import { sql } from 'kysely';
import { dayInZone, startOfDay } from '../../rules/calendar.js';
import { CHASE_LISTS } from '../../rules/chasing/lists.js';
import { inScope } from '../access.js';
import { isRecorded } from '../appointments/recorded.js';
import { fetchPage } from '../http/paging.js';
import { isOpen } from '../premises/open.js';
import { indexedPremises } from '../premises/search.js';
import { latestContacts } from './contacts.js';

// A request for another time waits for the officer, not for the operator.
function unconfirmed(db, user, forOfficer) {
  const proposals = db
    .selectFrom('appointments')
    .select(['premisesId', 'startsAt as at'])
    .where(inScope(user, 'appointments'))
    .where('startsAt', '>', new Date().toISOString())
    .where('status', '=', 'proposed')
    .where((eb) => eb.not(isRecorded(eb)))
    .$if(Boolean(forOfficer), (all) => all.where('officerId', '=', forOfficer));
  return db
    .selectFrom(proposals.as('waiting'))
    .innerJoin('premises', 'premises.id', 'waiting.premisesId')
    .select((eb) => ['premises.id', eb.fn.min('waiting.at').as('since')])
    .where(isOpen)
    .groupBy('premises.id');
}

const unread = (db, user, forOfficer) =>
  indexedPremises(db, user, { forOfficer })
    .select(['premises.id', 'unreadSince as since'])
    .where('unreadSince', 'is not', null);

const overdue = (db, user, forOfficer) =>
  indexedPremises(db, user, { view: 'overdue', forOfficer }).select([
    'premises.id',
    'premises.earliestCorrectionDue as since',
  ]);

function unassessed(db, user, forOfficer) {
  const { timeZone } = user.government;
  const newYear = startOfDay(`${dayInZone(Date.now(), timeZone).slice(0, 4)}-01-01`, timeZone);
  return indexedPremises(db, user, { forOfficer })
    .where((eb) => eb('selfSubmittedAt', 'is', null).or('selfSubmittedAt', '<', newYear))
    .select(['premises.id', 'premises.searchKey', sql`null`.as('since')]);
}

// By list: its select of `{id, since}`, and the column that orders it.
const LISTS = {
  unconfirmed: [unconfirmed, 'since'],
  unread: [unread, 'since'],
  overdue: [overdue, 'since'],
  unassessed: [unassessed, 'searchKey'],
};

const rowsOf = (db, user, list, forOfficer) =>
  db.selectFrom(LISTS[list][0](db, user, forOfficer).as('listed'));

export const chaseCounts = (db, user, { forOfficer }) =>
  db
    .selectNoFrom(
      CHASE_LISTS.map((list) =>
        rowsOf(db, user, list, forOfficer)
          .select((eb) => eb.fn.countAll().as('count'))
          .as(list),
      ),
    )
    .executeTakeFirstOrThrow();

async function waysToReach(db, ids) {
  const rows = await db
    .selectFrom('premises')
    .select(['id', 'name', 'phone'])
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('users')
            .select('users.id')
            .whereRef('users.premisesId', '=', 'premises.id')
            .where((account) => account.and({ active: 1, hasSignedIn: 1 })),
        )
        .as('usesApp'),
    )
    .where('id', 'in', ids)
    .execute();
  return new Map(rows.map((row) => [row.id, { ...row, usesApp: Boolean(row.usesApp) }]));
}

export async function chasePage(db, user, list, { forOfficer, cursor, limit }) {
  const select = rowsOf(db, user, list, forOfficer).selectAll();
  const page = await fetchPage(select, { by: [LISTS[list][1], 'id'], cursor, limit });
  const ids = page.items.map(({ id }) => id);
  if (ids.length === 0) return page;
  const [ways, contacts] = await Promise.all([waysToReach(db, ids), latestContacts(db, ids)]);
  const items = page.items.map(({ id, since }) => ({
    ...ways.get(id),
    since,
    contacts: contacts.get(id),
  }));
  return { ...page, items };
}
