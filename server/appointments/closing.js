import { nextRevisions } from '../db/revisions.js';
import { isUpcoming } from './next.js';

/** Cancels the visits still to come at premises which are closing. */
export async function cancelAppointments(trx, user, premisesIds) {
  const revised = nextRevisions(user);
  await trx
    .updateTable('appointments')
    .set({ status: 'cancelled', ...revised, updatedAt: revised.revisedAt })
    .where('premisesId', 'in', premisesIds)
    .where(isUpcoming)
    .execute();
}
