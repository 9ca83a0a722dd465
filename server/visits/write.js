import { randomUUID } from 'node:crypto';
import { dayInZone } from '../../rules/calendar.js';
import { changesAnything } from '../../rules/revisions.js';
import { visitDayProblem } from '../../rules/visits/schemas.js';
import { inScope, lockPremises } from '../access.js';
import { checkRevision, nextRevision, nextRevisions } from '../db/revisions.js';
import { updateEach } from '../db/updateEach.js';
import { badInput, conflict, notFound } from '../http/errors.js';
import { requireOfficer } from '../premises/inCharge.js';
import { refuseClosed } from '../premises/open.js';
import { findVisit, isUnended, visitsPlannedAt } from './read.js';

function refusePastDay(user, date) {
  const problem = visitDayProblem(date, dayInZone(Date.now(), user.government.timeZone));
  if (problem) throw badInput({ date: problem });
}

const placeInDay = (now, index = 0) => `${now} ${String(index).padStart(3, '0')}`;

async function lockOpenPremises(trx, user, ids) {
  const rows = await trx
    .selectFrom('premises')
    .select(['id', 'closedOn', 'reportsReceived'])
    .where('id', 'in', ids)
    .where(inScope(user, 'premises', { named: true }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (rows.length < ids.length) throw notFound('premises');
  rows.forEach(refuseClosed);
  return new Map(rows.map((row) => [row.id, row]));
}

const updateVisit = (trx, user, visit, changes) =>
  trx
    .updateTable('plannedVisits')
    .set({ ...changes, ...nextRevision(visit, user) })
    .where('id', '=', visit.id)
    .execute();

/** One report would end both, so a premises that has a plan gets no second: its plan is moved. */
export async function planVisits(trx, user, { premisesIds, date, officerId: named }) {
  const premises = await lockOpenPremises(trx, user, premisesIds);
  refusePastDay(user, date);
  const { id: officerId } = await requireOfficer(trx, user, named ?? user.id);
  const planned = await visitsPlannedAt(trx, user, premisesIds);
  const plans = new Map(planned.map((visit) => [visit.premisesId, visit]));
  const createdAt = new Date().toISOString();
  const added = [];
  const moved = [];
  for (const [index, premisesId] of premisesIds.entries()) {
    const plan = plans.get(premisesId);
    const slot = { date, officerId, place: placeInDay(createdAt, index) };
    if (!plan) {
      const reportsSeen = premises.get(premisesId).reportsReceived;
      const { localGovId } = user;
      added.push({ id: randomUUID(), localGovId, premisesId, ...slot, reportsSeen, createdAt });
    } else moved.push({ id: plan.id, ...slot });
  }
  await updateEach(trx, 'plannedVisits', moved, nextRevisions(user));
  if (added.length > 0) await trx.insertInto('plannedVisits').values(added).execute();
  return { items: await visitsPlannedAt(trx, user, premisesIds) };
}

async function lockVisit(trx, user, id) {
  await lockPremises(trx, user, (await findVisit(trx, user, id)).premisesId);
  return findVisit(trx, user, id);
}

function refuseEnded(visit) {
  if (visit.status === 'planned') return;
  throw conflict('visitEnded', `This visit is already ${visit.status}.`, { current: visit });
}

export async function moveVisit(trx, user, id, { revision, ...changes }) {
  const visit = await lockVisit(trx, user, id);
  refuseEnded(visit);
  if (!changesAnything(visit, changes)) return visit;
  await checkRevision(visit, revision, () => visit);
  const { date = visit.date, officerId = visit.officerId } = changes;
  if (date !== visit.date) refusePastDay(user, date);
  if (officerId !== visit.officerId) await requireOfficer(trx, user, officerId);
  const place = placeInDay(new Date().toISOString());
  await updateVisit(trx, user, visit, { date, officerId, place });
  return findVisit(trx, user, id);
}

export async function cancelVisit(trx, user, id) {
  const visit = await lockVisit(trx, user, id);
  if (visit.status === 'cancelled') return visit;
  refuseEnded(visit);
  await updateVisit(trx, user, visit, { cancelledAt: new Date().toISOString() });
  return findVisit(trx, user, id);
}

/** For locked premises that are closing. A reopening does not bring their plans back. */
export function cancelPlansAt(trx, user, premisesIds) {
  const revised = nextRevisions(user);
  return trx
    .updateTable('plannedVisits')
    .set({ cancelledAt: revised.revisedAt, ...revised })
    .where('premisesId', 'in', premisesIds)
    .where(isUnended)
    .execute();
}
