import { randomUUID } from 'node:crypto';
import {
  isEditable,
  isOpen,
  statusAfterEdit,
  transitionProblem,
} from '../../rules/appointments/transitions.js';
import { changesAnything } from '../../rules/revisions.js';
import { lockPremises, maySee, withScope } from '../access.js';
import { checkRevision, nextRevision } from '../db/revisions.js';
import { badInput, conflict, forbidden, notForConsultants } from '../http/errors.js';
import { requireOfficer } from '../premises/inCharge.js';
import { refuseClosed } from '../premises/open.js';
import { findAppointment } from './read.js';

// Each write gives `{appointment, premisesIds}`, the latter being those whose schedule it touched.

const answerOf = (note, startsAt) => ({
  operatorNote: note || null,
  operatorNoteAbout: note ? startsAt : null,
});

/** Whoever makes the visit must be able to open its premises. A consultant books only themselves. */
async function requireVisitor(trx, user, { officerId, premisesId }) {
  if (officerId === user.id) return;
  if (user.isConsultant) throw notForConsultants();
  const { isConsultant } = await requireOfficer(trx, user, officerId, { orConsultant: true });
  const visitor = await withScope(trx, { ...user, id: officerId, isConsultant });
  if (!maySee(visitor, { localGovId: user.localGovId, premisesId })) {
    throw badInput({ officerId: 'notTheirPremises' });
  }
}

async function lockAppointment(trx, user, id, movingTo) {
  const { premisesId } = await findAppointment(trx, user, id);
  // Always in one order, so that two moves in opposite directions cannot wait on each other.
  const premisesIds = [...new Set([premisesId, movingTo ?? premisesId])].sort();
  for (const each of premisesIds) {
    const premises = await lockPremises(trx, user, each);
    if (each !== premisesId) refuseClosed(premises);
  }
  const current = await findAppointment(trx, user, id);
  if (!premisesIds.includes(current.premisesId)) {
    throw conflict('appointmentChanged', 'The appointment has just been moved.', { current });
  }
  return { current, premisesIds };
}

async function update(trx, user, current, changes) {
  const revised = nextRevision(current, user);
  await trx
    .updateTable('appointments')
    .set({ ...changes, ...revised, updatedAt: revised.revisedAt })
    .where('id', '=', current.id)
    .execute();
  return findAppointment(trx, user, current.id);
}

export async function editAppointment(trx, user, id, { revision, ...details }) {
  const { current, premisesIds } = await lockAppointment(trx, user, id, details.premisesId);
  if (!isEditable(current)) {
    const state = isOpen(current) ? 'recorded' : current.status;
    throw conflict('appointmentClosed', `An appointment that is ${state} cannot be edited.`, {
      current,
    });
  }
  const changes = { ...details, status: statusAfterEdit(current, details) };
  if (!changesAnything(current, changes)) return { appointment: current, premisesIds };
  await checkRevision(current, revision, () => current);
  const { officerId = current.officerId, premisesId = current.premisesId } = details;
  if (officerId !== current.officerId || premisesId !== current.premisesId) {
    await requireVisitor(trx, user, { officerId, premisesId });
  }
  // One operator's words must not reach another.
  const note = premisesIds.length > 1 && answerOf(null);
  return { appointment: await update(trx, user, current, { ...changes, ...note }), premisesIds };
}

export async function createAppointment(trx, user, { id = randomUUID(), ...details }) {
  const premises = await lockPremises(trx, user, details.premisesId);
  refuseClosed(premises);
  if (details.officerId) await requireVisitor(trx, user, details);
  const { localGovId } = premises;
  const now = new Date().toISOString();
  await trx
    .insertInto('appointments')
    .values({
      ...details,
      id,
      localGovId,
      status: 'proposed',
      officerId: details.officerId ?? user.id,
      createdAt: now,
      updatedAt: now,
    })
    .onConflict((existing) => existing.column('id').doNothing())
    .execute();
  const appointment = await findAppointment(trx, user, id);
  // The first reply was lost, and the officer changed the form before sending it again.
  if (changesAnything(appointment, details)) return editAppointment(trx, user, id, details);
  return { appointment, premisesIds: [details.premisesId] };
}

export async function moveAppointment(trx, user, id, move) {
  const { status, operatorNote, startsAt, revision } = move;
  const { current, premisesIds } = await lockAppointment(trx, user, id);
  const problem = transitionProblem(current.status, status, user.role);
  if (problem === 'officerOnly') throw forbidden(`Only an officer can mark it ${status}.`);
  if (problem) {
    const message = `An appointment cannot go from ${current.status} to ${status}.`;
    throw conflict(problem, message, { current });
  }
  if (startsAt && startsAt !== current.startsAt) {
    throw conflict('timeChanged', `The time has changed to ${current.startsAt}.`, { current });
  }
  await checkRevision(current, revision, () => current);
  // Each answer replaces the operator's earlier note; closing the appointment keeps it.
  const note = isOpen({ status }) && answerOf(operatorNote, current.startsAt);
  return { appointment: await update(trx, user, current, { status, ...note }), premisesIds };
}
