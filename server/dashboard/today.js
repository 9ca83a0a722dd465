// An officer's morning in one reply. It holds their own work and everyone's, and some days ahead,
// so that a device with no connection can still switch between them, and turn the day.
import { sql } from 'kysely';
import { isOfficial } from '../../rules/accounts/roles.js';
import { addDays, dayInZone, startOfDay } from '../../rules/calendar.js';
import { inScope } from '../access.js';
import { isUpcoming } from '../appointments/next.js';
import { isRecorded } from '../appointments/recorded.js';
import { unindexed } from '../db/unindexed.js';
import { waitingRequests } from '../designation/requests.js';
import { waitingApplications } from '../enrolments/read.js';
import { indexedPremises } from '../premises/search.js';
import { hasPlan } from '../visits/read.js';
import { notVoided } from '../voids/visibility.js';

const DAYS_AHEAD = 7;
const APPOINTMENT_LIMIT = 500;
const TASKS_NAMED = 5;

// In this order, SQLite would walk every premises to find the few that wait.
const LAST_CHANGE = unindexed('changedAt');

const premisesWhere = (filters, since) => (db, user, forOfficer) =>
  indexedPremises(db, user, { ...filters, forOfficer }).select([
    ...['premises.id', 'premises.id as premisesId'],
    since.as('since'),
  ]);

// A failure that was found with no signal could not be planned for on the spot.
const toRevisit = (db, user, forOfficer) =>
  indexedPremises(db, user, { designation: 'designated', forOfficer })
    .select(['officerReportId as id', 'premises.id as premisesId', 'officerSubmittedAt as since'])
    .where('officerEligible', '=', sql.lit(0))
    .where((eb) => eb.not(hasPlan(eb)));

const voidRequests = (db, user) =>
  user.isAdmin &&
  db
    .selectFrom('reports')
    .select(['id', 'premisesId', 'voidRequestedAt as since'])
    .where(inScope(user, 'reports'))
    .where('voidRequestedAt', 'is not', null)
    .where(notVoided('reports'));

const designationRequests = (db, user, forOfficer) =>
  waitingRequests(db, user, forOfficer).select([
    ...['designationRequests.id', 'premisesId'],
    'designationRequests.createdAt as since',
  ]);

const otherTimes = (db, user, forOfficer) =>
  db
    .selectFrom('appointments')
    .select(['appointments.id', 'premisesId', 'appointments.updatedAt as since'])
    .where(inScope(user, 'appointments'))
    .where('status', '=', 'rescheduleRequested')
    .where(isUpcoming)
    .$if(Boolean(forOfficer), (all) => all.where('appointments.officerId', '=', forOfficer));

/**
 * Each kind of thing that waits for an officer: `(db, user, forOfficer)` gives a select of
 * `{id, premisesId, since}`, or false if it is not this user's to settle. `forOfficer` is
 * the user's id for their own work, and undefined for everyone's.
 */
const TASKS = {
  overdue: premisesWhere({ view: 'overdue' }, sql.ref('earliestCorrectionDue')),
  toVerify: premisesWhere({ view: 'toVerify' }, LAST_CHANGE),
  toDecide: premisesWhere({ view: 'toDecide' }, sql.ref('failedFollowUpAt')),
  toRevisit,
  designationRequests,
  otherTimes,
  numberClaims: premisesWhere({ numberClaimed: true }, LAST_CHANGE),
  applications: waitingApplications,
  voidRequests,
};

function longestWaiting(db, select) {
  const waiting = db.selectFrom(select.as('waiting'));
  const first = waiting.selectAll().orderBy('since').orderBy('id').limit(TASKS_NAMED);
  return db
    .selectFrom(first.as('first'))
    .innerJoin('premises as named', 'named.id', 'first.premisesId')
    .select(['first.id', 'first.premisesId', 'named.name', 'first.since'])
    .select(waiting.select((eb) => eb.fn.countAll().as('count')).as('count'))
    .orderBy('first.since')
    .orderBy('first.id')
    .execute();
}

/** The kinds that have any, each with its count and those that have waited longest. */
async function tasksOf(db, user, forOfficer) {
  if (!isOfficial(user)) return [];
  const tasks = [];
  for (const [kind, selectOf] of Object.entries(TASKS)) {
    const select = selectOf(db, user, forOfficer);
    const rows = select ? await longestWaiting(db, select) : [];
    const items = rows.map(({ count, ...task }) => task);
    if (rows.length > 0) tasks.push({ kind, count: rows[0].count, items });
  }
  return tasks;
}

async function comingAppointments(db, user) {
  const { timeZone } = user.government;
  const today = dayInZone(Date.now(), timeZone);
  const rows = await db
    .selectFrom('appointments')
    .innerJoin('premises', 'premises.id', 'appointments.premisesId')
    .innerJoin('users', 'users.id', 'appointments.officerId')
    .select(['appointments.id', 'appointments.premisesId', 'appointments.officerId'])
    .select(['startsAt', 'programme', 'status', 'premises.address', 'premises.phone'])
    .select(['premises.name as premisesName', 'users.displayName as officerName'])
    .select((eb) => isRecorded(eb).as('recorded'))
    .where(inScope(user, 'appointments'))
    .where('status', '!=', 'cancelled')
    .where('startsAt', '>=', startOfDay(today, timeZone))
    .where('startsAt', '<', startOfDay(addDays(today, DAYS_AHEAD + 1), timeZone))
    .orderBy('startsAt')
    .orderBy('appointments.id')
    .limit(APPOINTMENT_LIMIT)
    .execute();
  return rows.map((row) => ({ ...row, recorded: Boolean(row.recorded) }));
}

export async function todayFor(db, user) {
  const [appointments, mine, everyone] = await Promise.all([
    comingAppointments(db, user),
    tasksOf(db, user, user.id),
    tasksOf(db, user),
  ]);
  return { appointments, tasks: { mine, everyone } };
}
