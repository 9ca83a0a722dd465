import { sql } from 'kysely';
import { addDays } from '../../rules/calendar.js';
import {
  programmeProgress,
  STANDARD_STEPS,
  withLatestVisits,
} from '../../rules/consulting/progress.js';
import { STALLED_AFTER_DAYS } from '../../rules/limits.js';
import { inScope } from '../access.js';
import { isUpcoming, upcomingAt } from '../appointments/next.js';
import { byPremises, visitsAt } from '../consulting/progress.js';
import { notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { todayOf } from './rows.js';
import { scoresOf } from './scores.js';

const UNENROLLED_SHOWN = 5;

const isSameProgramme = (eb) =>
  eb.and([
    eb('appointments.premisesId', '=', eb.ref('enrolments.premisesId')),
    eb('appointments.programme', '=', eb.ref('enrolments.programme')),
  ]);

const programmeKey = (table) =>
  sql`${sql.ref(`${table}.premisesId`)} || ${sql.ref(`${table}.programme`)}`;

/** A filter: no visit is planned, and none has been made for a long while, nor did it begin lately. */
function isStalled(user) {
  const line = addDays(todayOf(user), -STALLED_AFTER_DAYS);
  return (eb) => {
    // As one list, made once: asked row by row, PostgreSQL compares every pair.
    const planned = eb
      .selectFrom('appointments')
      .select(programmeKey('appointments').as('key'))
      .where(inScope(user, 'appointments'))
      .where(isUpcoming);
    return eb.and([
      eb('enrolments.status', '=', 'enrolled'),
      eb('enrolledOn', '<=', line),
      eb('lastVisitOn', 'is', null).or('lastVisitOn', '<=', line),
      eb(programmeKey('enrolments'), 'not in', planned),
    ]);
  };
}

const oneIf = (condition) => (eb) => eb.case().when(condition(eb)).then(eb.lit(1)).end();

const visibleEnrolments = (db, user) =>
  db
    .selectFrom('enrolments')
    .where(inScope(user, 'enrolments'))
    .where('enrolments.status', '!=', 'void');

const selectEnrolments = (db, user) =>
  visibleEnrolments(db, user)
    .innerJoin('premises', 'premises.id', 'enrolments.premisesId')
    .leftJoin('users', 'users.id', 'enrolments.officerId')
    .selectAll('enrolments')
    .select(['premises.name as premisesName', 'premises.searchKey', 'premises.closedOn'])
    .select(['users.displayName as officerName', 'users.active as officerActive'])
    .select((eb) => oneIf(isStalled(user))(eb).as('stalled'));

async function present(db, rows) {
  if (rows.length === 0) return [];
  const ids = rows.map(({ premisesId }) => premisesId);
  const upcoming = byPremises(ids, await upcomingAt(db, ids));
  const nextOf = ({ premisesId, programme, status }) =>
    status === 'enrolled' && upcoming.get(premisesId).find((one) => one.programme === programme);
  return rows.map(({ searchKey, stoppedOn, stoppedAt, officerActive, ...row }) => ({
    ...row,
    stalled: row.stalled === 1,
    officerHasLeft: officerActive === 0,
    nextAppointment: nextOf(row) || null,
  }));
}

export async function findEnrolment(db, user, id) {
  const row = await selectEnrolments(db, user)
    .where('enrolments.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('enrolment'));
  return (await present(db, [row]))[0];
}

/** An enrolment as it is read by id: with its latest visits, oldest first, and its scores. */
export async function wholeEnrolment(db, user, id) {
  const enrolment = await findEnrolment(db, user, id);
  const own = (await visitsAt(db, [enrolment.premisesId])).filter((one) => one.enrolmentId === id);
  const visits = programmeProgress(own).flatMap((progress) => progress.visits);
  return {
    ...withLatestVisits({ ...enrolment, visits: visits.map(({ premisesId, ...visit }) => visit) }),
    scores: await scoresOf(db, user, enrolment),
  };
}

const atStep = (step) => (eb) => {
  if (step === 'none') return eb('step', 'is', null);
  return step === 'other' ? eb('step', 'not in', STANDARD_STEPS) : eb('step', '=', step);
};

export function matchingEnrolments(db, user, { status, step, stalled, ...exact }) {
  let select = selectEnrolments(db, user);
  if (status) select = select.where('enrolments.status', 'in', status);
  if (step) select = select.where(atStep(step));
  if (stalled) select = select.where(isStalled(user));
  for (const [name, value] of Object.entries(exact)) {
    if (value) select = select.where(`enrolments.${name}`, '=', value);
  }
  return select;
}

/** A page of enrolments: one premises' newest first, and any others by the premises' name. */
export async function enrolmentPage(db, user, { cursor, limit, ...filters }) {
  const select = matchingEnrolments(db, user, filters);
  const order = filters.premisesId
    ? { by: ['enrolments.createdAt', 'enrolments.id'], direction: 'desc' }
    : { by: ['premises.searchKey', 'enrolments.id'] };
  const page = await fetchPage(select, { ...order, cursor, limit });
  return { ...page, items: await present(db, page.items) };
}

/** The soonest visits to premises that are not enrolled in the visit's programme. */
function unenrolledVisits(db, user) {
  const enrolled = (eb) =>
    eb
      .selectFrom('enrolments')
      .select('enrolments.id')
      .where(isSameProgramme)
      .where('enrolments.status', '=', 'enrolled');
  return db
    .selectFrom('appointments')
    .innerJoin('premises', 'premises.id', 'appointments.premisesId')
    .select(['premisesId', 'premises.name as premisesName', 'programme'])
    .select((eb) => eb.fn.min('startsAt').as('startsAt'))
    .where(inScope(user, 'appointments'))
    .where(isUpcoming)
    .where((eb) => eb.not(eb.exists(enrolled(eb))))
    .groupBy(['premisesId', 'premises.name', 'programme'])
    .orderBy('startsAt')
    .limit(UNENROLLED_SHOWN)
    .execute();
}

/** What awaits an officer. */
export async function enrolmentTasks(db, user) {
  const hasStatus = (status) => (eb) => eb('enrolments.status', '=', status);
  const counted = {
    applied: hasStatus('applied'),
    enrolled: hasStatus('enrolled'),
    stalled: isStalled(user),
  };
  const counts = await visibleEnrolments(db, user)
    .where('enrolments.status', 'in', ['applied', 'enrolled'])
    .select((eb) =>
      Object.entries(counted).map(([name, is]) => eb.fn.count(oneIf(is)(eb)).as(name)),
    )
    .executeTakeFirstOrThrow();
  return { ...counts, unenrolled: await unenrolledVisits(db, user) };
}

/** A select of the applications to answer. One is `forOfficer` if they, or no one, has its premises. */
export const waitingApplications = (db, user, forOfficer) =>
  visibleEnrolments(db, user)
    .innerJoin('premises', 'premises.id', 'enrolments.premisesId')
    .select(['enrolments.id', 'premisesId', 'enrolments.createdAt as since'])
    .where('enrolments.status', '=', 'applied')
    .$if(Boolean(forOfficer), (all) =>
      all.where((eb) =>
        eb('premises.officerId', '=', forOfficer).or('premises.officerId', 'is', null),
      ),
    );
