import { canMove } from '../../rules/appointments/transitions.js';
import { lastRestoreOf } from '../backup/restores.js';
import { nextRevision } from '../db/revisions.js';
import { badInput } from '../http/errors.js';

/** A record that is sent again after a restore may name an appointment that the restore took away. */
export async function isLostInRestore(trx, appointmentId) {
  if (!appointmentId) return false;
  const stored = trx.selectFrom('appointments').select('id').where('id', '=', appointmentId);
  return !(await stored.executeTakeFirst()) && Boolean(await lastRestoreOf(trx));
}

/** Checks a consulting record's appointment, and marks it done if it was confirmed. The caller holds the premises' lock. */
export async function fulfilAppointment(trx, user, { premisesId, programme, appointmentId }) {
  const appointment = await trx
    .selectFrom('appointments')
    .select(['status', 'programme', 'revision'])
    .where('id', '=', appointmentId)
    .where('premisesId', '=', premisesId)
    .executeTakeFirstOrThrow(() => badInput({ appointmentId: 'notOfThisPremises' }));
  if (appointment.programme !== programme) throw badInput({ appointmentId: 'ofAnotherProgramme' });
  if (!canMove(appointment, 'done', 'officer')) return;
  const revised = nextRevision(appointment, user);
  await trx
    .updateTable('appointments')
    .set({ status: 'done', ...revised, updatedAt: revised.revisedAt })
    .where('id', '=', appointmentId)
    .execute();
}
