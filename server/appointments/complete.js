import { canMove } from '../../rules/appointments/transitions.js';

/**
 * Marks an appointment done if it was confirmed; the caller holds the premises' lock.
 * `found` is false when this premises has no such appointment. Announce it when `completed`.
 */
export async function completeAppointment(trx, { premisesId, appointmentId }) {
  const appointment = await trx
    .selectFrom('appointments')
    .select('status')
    .where('id', '=', appointmentId)
    .where('premisesId', '=', premisesId)
    .executeTakeFirst();
  if (!appointment) return { found: false, completed: false };
  if (!canMove(appointment, 'done', 'officer')) return { found: true, completed: false };
  await trx
    .updateTable('appointments')
    .set({ status: 'done', updatedAt: new Date().toISOString() })
    .where('id', '=', appointmentId)
    .execute();
  return { found: true, completed: true };
}
