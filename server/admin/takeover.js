// What an officer has in hand, and its passing to a colleague when their account is disabled.
import { OPEN_STATUSES } from '../../rules/enrolments/standing.js';
import { isUpcoming } from '../appointments/next.js';
import { nextRevisions } from '../db/revisions.js';
import { badInput } from '../http/errors.js';
import { requireOfficer } from '../premises/inCharge.js';
import { isOpen } from '../premises/open.js';
import { isUnended } from '../visits/read.js';
import { logAction } from './auditLog.js';

// By table: which of an officer's rows are still work, and the column that says when one changed.
const WORK = {
  premises: [isOpen, 'changedAt'],
  plannedVisits: [isUnended],
  appointments: [isUpcoming, 'updatedAt'],
  enrolments: [(eb) => eb('status', 'in', OPEN_STATUSES)],
};

export const WORK_KINDS = Object.keys(WORK);

const heldBy =
  ({ id, localGovId }) =>
  (eb) =>
    eb.and({ localGovId, officerId: id });

export const workloadOf = (db, officer) =>
  db
    .selectNoFrom(
      Object.entries(WORK).map(([table, [isWork]]) =>
        db
          .selectFrom(table)
          .select((eb) => eb.fn.countAll().as('count'))
          .where(heldBy(officer))
          .where(isWork)
          .as(table),
      ),
    )
    .executeTakeFirstOrThrow();

export async function takeOver(trx, actor, officer, officerId) {
  if (officerId === officer.id) throw badInput({ successorId: 'notAnOfficer' });
  const held = await workloadOf(trx, officer);
  const orConsultant = held.premises + held.plannedVisits === 0;
  const successor = await requireOfficer(trx, actor, officerId, { orConsultant });
  const revised = nextRevisions(actor);
  for (const [table, [isWork, stamp]] of Object.entries(WORK)) {
    await trx
      .updateTable(table)
      .set({ officerId, ...revised, ...(stamp && { [stamp]: revised.revisedAt }) })
      .where(heldBy(officer))
      .where(isWork)
      .execute();
  }
  await trx
    .updateTable('neighbourhoodOfficers')
    .set({ officerId })
    .where(heldBy(officer))
    .execute();
  await logAction(trx, actor, 'workTakenOver', `${officer.displayName} → ${successor.displayName}`);
}
