// A consultant cannot open, and so cannot keep, an appointment outside their own enrolments.
import { inScope, withScope } from '../access.js';
import { nextRevisions } from '../db/revisions.js';
import { isUpcoming } from './next.js';

/** A filter for `appointments`: those to come that this officer could not open as a consultant. */
export async function strandedWith(db, user, officerId) {
  const consultant = await withScope(db, { ...user, id: officerId, isConsultant: true });
  return (eb) =>
    eb.and([
      eb('appointments.localGovId', '=', user.localGovId),
      eb('appointments.officerId', '=', officerId),
      isUpcoming(eb),
      eb.not(inScope(consultant, 'appointments')(eb)),
    ]);
}

/** Gives a consultant's stranded appointments, all or those at one premises, to another officer. */
export async function passOnStranded(trx, user, { consultantId, officerId, premisesId }) {
  const revised = nextRevisions(user);
  await trx
    .updateTable('appointments')
    .set({ officerId, ...revised, updatedAt: revised.revisedAt })
    .where(await strandedWith(trx, user, consultantId))
    .$if(Boolean(premisesId), (all) => all.where('premisesId', '=', premisesId))
    .execute();
}
