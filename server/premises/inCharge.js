// Which officer is in charge of a premises, and of a neighbourhood's new ones.
import { inScope } from '../access.js';
import { logAction } from '../admin/auditLog.js';
import { nextRevisions } from '../db/revisions.js';
import { lockGovernment } from '../governments/lock.js';
import { badInput, notFound } from '../http/errors.js';
import { isOpen } from './open.js';

// A county has some hundreds of villages at most, and an office some dozens of officers.
const LIST_LIMIT = 1000;

/** For a query on `premises`. What is in no one's charge is everyone's, so nothing waits unseen. */
export const inChargeOf = (officerId) => (eb) =>
  eb('premises.officerId', '=', officerId).or('premises.officerId', 'is', null);

const officersOf = (db, user) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'active', 'isConsultant'])
    .where('localGovId', '=', user.localGovId)
    .where('role', '=', 'officer');

export async function listOfficers(db, user) {
  const select = officersOf(db, user).orderBy('active', 'desc').orderBy('displayName');
  const rows = await select.limit(LIST_LIMIT).execute();
  return rows.map((row) => ({
    ...row,
    active: Boolean(row.active),
    isConsultant: Boolean(row.isConsultant),
  }));
}

/** The officer with this id, who must be able to take charge. No id needs no officer. */
export async function requireOfficer(db, user, id, { orConsultant = false } = {}) {
  if (!id) return null;
  const named = officersOf(db, user).where('id', '=', id);
  const officer = await named.executeTakeFirstOrThrow(() => notFound('officer'));
  if (!officer.active) throw badInput({ officerId: 'notAnOfficer' });
  if (officer.isConsultant && !orConsultant) throw badInput({ officerId: 'isConsultant' });
  return officer;
}

/** Officers' ids by neighbourhood, without those who have left or become consultants. */
export async function officersByNeighbourhood(db, user) {
  const rows = await db
    .selectFrom('neighbourhoodOfficers')
    .innerJoin('users', 'users.id', 'officerId')
    .select(['neighbourhood', 'officerId'])
    .where('neighbourhoodOfficers.localGovId', '=', user.localGovId)
    .where('active', '=', 1)
    .where('isConsultant', '=', 0)
    .execute();
  return new Map(rows.map((row) => [row.neighbourhood, row.officerId]));
}

export async function listNeighbourhoods(db, user) {
  const officers = await officersByNeighbourhood(db, user);
  const rows = await db
    .selectFrom('premises')
    .select((eb) => ['neighbourhood as name', eb.fn.countAll().as('premisesCount')])
    .where(inScope(user, 'premises'))
    .where(isOpen)
    .where('neighbourhood', 'is not', null)
    .groupBy('neighbourhood')
    .orderBy('neighbourhood')
    .limit(LIST_LIMIT)
    .execute();
  return rows.map((row) => ({ ...row, officerId: officers.get(row.name) ?? null }));
}

/** Puts all of a neighbourhood's open premises, and its later ones, in one officer's charge, or no one's. */
export async function assignNeighbourhood(trx, user, { neighbourhood, officerId }) {
  const { localGovId } = user;
  await lockGovernment(trx, localGovId);
  const officer = await requireOfficer(trx, user, officerId);
  const key = { localGovId, neighbourhood };
  await trx
    .deleteFrom('neighbourhoodOfficers')
    .where((eb) => eb.and(key))
    .execute();
  if (officer) {
    await trx
      .insertInto('neighbourhoodOfficers')
      .values({ ...key, officerId })
      .execute();
  }
  const revised = nextRevisions(user);
  const { numUpdatedRows } = await trx
    .updateTable('premises')
    .set({ officerId, ...revised, changedAt: revised.revisedAt })
    .where((eb) => eb.and(key))
    .where(isOpen)
    .where('officerId', 'is distinct from', officerId)
    .executeTakeFirst();
  const subject = officer ? `${neighbourhood} → ${officer.displayName}` : neighbourhood;
  await logAction(trx, user, officer ? 'neighbourhoodAssigned' : 'neighbourhoodCleared', subject);
  return { changed: Number(numUpdatedRows) };
}
