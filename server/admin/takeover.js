// What an officer has in hand, and its passing to a colleague when they are disabled or made
// a consultant.
import { OPEN_STATUSES } from '../../rules/enrolments/standing.js';
import { isUpcoming } from '../appointments/next.js';
import { passOnStranded, strandedWith } from '../appointments/stranded.js';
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

/** One who stays on as a consultant keeps their enrolments, and their appointments at those. */
async function workToPass(db, actor, officer, asConsultant) {
  if (!asConsultant) return WORK;
  const { enrolments, ...work } = WORK;
  return { ...work, appointments: [await strandedWith(db, actor, officer.id), 'updatedAt'] };
}

async function countWork(db, officer, work) {
  const counts = Object.entries(work).map(([table, [isWork]]) =>
    db
      .selectFrom(table)
      .select((eb) => eb.fn.countAll().as('count'))
      .where(heldBy(officer))
      .where(isWork)
      .as(table),
  );
  return { enrolments: 0, ...(await db.selectNoFrom(counts).executeTakeFirstOrThrow()) };
}

export const workloadOf = async (db, actor, officer, { asConsultant }) =>
  countWork(db, officer, await workToPass(db, actor, officer, asConsultant));

export async function takeOver(trx, actor, officer, { successorId: officerId, asConsultant }) {
  if (officerId === officer.id) throw badInput({ successorId: 'notAnOfficer' });
  const work = await workToPass(trx, actor, officer, asConsultant);
  const held = await countWork(trx, officer, work);
  const orConsultant = !asConsultant && held.premises + held.plannedVisits === 0;
  const successor = await requireOfficer(trx, actor, officerId, { orConsultant });
  const revised = nextRevisions(actor);
  for (const [table, [isWork, stamp]] of Object.entries(work)) {
    await trx
      .updateTable(table)
      .set({ officerId, ...revised, ...(stamp && { [stamp]: revised.revisedAt }) })
      .where(heldBy(officer))
      .where(isWork)
      .execute();
  }
  if (successor.isConsultant) {
    await passOnStranded(trx, actor, { consultantId: officerId, officerId: actor.id });
  }
  await trx
    .updateTable('neighbourhoodOfficers')
    .set({ officerId })
    .where(heldBy(officer))
    .execute();
  await logAction(trx, actor, 'workTakenOver', `${officer.displayName} → ${successor.displayName}`);
}
