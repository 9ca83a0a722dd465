// Each list has one row for an open premises. `since` is the time or day that the row is about.
import { sql } from 'kysely';
import { dayInZone, startOfDay } from '../../rules/calendar.js';
import { CHASE_LISTS } from '../../rules/chasing/lists.js';
import { inScope } from '../access.js';
import { isRecorded } from '../appointments/recorded.js';
import { fetchPage } from '../http/paging.js';
import { inChargeOf } from '../premises/inCharge.js';
import { isOpen } from '../premises/open.js';
import { matchingPremises } from '../premises/search.js';
import { notVoided } from '../voids/visibility.js';
import { latestContacts } from './contacts.js';

const openPremises = (db, user, forOfficer) =>
  db
    .selectFrom('premises')
    .where(inScope(user, 'premises'))
    .where(isOpen)
    .$if(Boolean(forOfficer), (all) => all.where(inChargeOf(forOfficer)));

/** The premises that have any of these `{premisesId, at}`, each with its earliest. */
const havingAny = (premises, records) =>
  premises
    .innerJoin(records.as('waiting'), 'waiting.premisesId', 'premises.id')
    .select((eb) => ['premises.id', eb.fn.min('waiting.at').as('since')])
    .groupBy('premises.id');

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
  return havingAny(openPremises(db, user), proposals);
}

function unread(db, user, forOfficer) {
  const premises = openPremises(db, user, forOfficer);
  const reports = db
    .selectFrom('reports')
    .select(['premisesId', 'submittedAt as at'])
    .where(inScope(user, 'reports'))
    // Premises by premises, an index answers alone, and no report has to be opened.
    .where('premisesId', 'in', premises.select('premises.id'))
    .where('type', '!=', 'self')
    .where(notVoided('reports'))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb.selectFrom('reportReads').select('reportId').whereRef('reportId', '=', 'reports.id'),
        ),
      ),
    );
  const sessions = db
    .selectFrom('consultingSessions')
    .select(['premisesId', 'occurredAt as at'])
    .where(inScope(user, 'consultingSessions'))
    .where('readAt', 'is', null)
    .where(notVoided('consultingSessions'));
  return havingAny(premises, reports.unionAll(sessions));
}

const overdue = (db, user, forOfficer) =>
  matchingPremises(db, user, { view: 'overdue', forOfficer }).select([
    'premises.id',
    'premises.earliestCorrectionDue as since',
  ]);

function unassessed(db, user, forOfficer) {
  const { timeZone } = user.government;
  const newYear = startOfDay(`${dayInZone(Date.now(), timeZone).slice(0, 4)}-01-01`, timeZone);
  const assessed = db
    .selectFrom('reports')
    .select('premisesId')
    .where(inScope(user, 'reports'))
    .where('type', '=', 'self')
    .where('submittedAt', '>=', newYear)
    .where(notVoided('reports'));
  return openPremises(db, user, forOfficer)
    .where('premises.id', 'not in', assessed)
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
