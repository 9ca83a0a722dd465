import { randomUUID } from 'node:crypto';
import {
  changesAnything,
  isOpen,
  statusAfterEdit,
  transitionProblem,
} from '../../rules/appointments/transitions.js';
import { lockPremises } from '../access.js';
import { conflict, forbidden } from '../http/errors.js';
import { findAppointment } from './read.js';

// Each write gives `{appointment, premisesIds}`, the latter being those whose schedule it touched.

async function lockAppointment(trx, user, id, movingTo) {
  const { premisesId } = await findAppointment(trx, user, id);
  // Always in one order, so that two moves in opposite directions cannot wait on each other.
  const premisesIds = [...new Set([premisesId, movingTo ?? premisesId])].sort();
  for (const each of premisesIds) await lockPremises(trx, user, each);
  const current = await findAppointment(trx, user, id);
  if (!premisesIds.includes(current.premisesId)) {
    throw conflict('appointmentChanged', 'The appointment has just been moved.', { current });
  }
  return { current, premisesIds };
}

async function update(trx, user, id, changes) {
  await trx
    .updateTable('appointments')
    .set({ ...changes, updatedAt: new Date().toISOString() })
    .where('id', '=', id)
    .execute();
  return findAppointment(trx, user, id);
}

export async function editAppointment(trx, user, id, changes) {
  const { current, premisesIds } = await lockAppointment(trx, user, id, changes.premisesId);
  if (!isOpen(current)) {
    const message = `An appointment that is ${current.status} cannot be edited.`;
    throw conflict('appointmentClosed', message, { current });
  }
  const moved = premisesIds.length > 1;
  const appointment = await update(trx, user, id, {
    ...changes,
    status: statusAfterEdit(current, changes),
    // One operator's words must not reach another.
    operatorNote: moved ? null : current.operatorNote,
  });
  return { appointment, premisesIds };
}

export async function createAppointment(trx, user, { id = randomUUID(), ...details }) {
  const { localGovId } = await lockPremises(trx, user, details.premisesId);
  const now = new Date().toISOString();
  await trx
    .insertInto('appointments')
    .values({
      ...details,
      id,
      localGovId,
      status: 'proposed',
      officerId: user.id,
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

export async function moveAppointment(trx, user, id, { status, operatorNote, startsAt }) {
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
  // Each answer replaces the operator's earlier note; closing the appointment keeps it.
  const note = isOpen({ status }) ? operatorNote || null : current.operatorNote;
  return { appointment: await update(trx, user, id, { status, operatorNote: note }), premisesIds };
}
