import { nextRevisions } from '../db/revisions.js';
import { isUpcoming } from './next.js';

/** Cancels the visits still to come at these premises: all, or those of one `programme`. */
export async function cancelAppointments(trx, user, premisesIds, programme) {
  const revised = nextRevisions(user);
  await trx
    .updateTable('appointments')
    .set({ status: 'cancelled', ...revised, updatedAt: revised.revisedAt })
    .where('premisesId', 'in', premisesIds)
    .where(isUpcoming)
    .$if(Boolean(programme), (all) => all.where('programme', '=', programme))
    .execute();
}
