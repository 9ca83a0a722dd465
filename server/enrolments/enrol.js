// The two ways in: the office enrols premises, or an owner applies.
import { randomUUID } from 'node:crypto';
import { isOpen } from '../../rules/enrolments/standing.js';
import { lockPremises, maySee } from '../access.js';
import { inBatches } from '../db/batches.js';
import { nextRevisions } from '../db/revisions.js';
import { conflict, notFound } from '../http/errors.js';
import { requireOfficer } from '../premises/inCharge.js';
import { refuseClosed } from '../premises/open.js';
import { storeStanding, storeStandingsAfterEnrolling } from '../standing/store.js';
import { enrolmentsAt, todayOf, yearOf } from './rows.js';

const newRow = (user, columns) => ({
  id: randomUUID(),
  localGovId: user.localGovId,
  createdAt: new Date().toISOString(),
  ...columns,
});

export const openEnrolments = async (trx, premisesIds, programme) =>
  (await enrolmentsAt(trx, premisesIds)).filter(
    (one) => one.programme === programme && isOpen(one),
  );

export const alreadyEnrolled = () =>
  conflict('alreadyEnrolled', 'This premises is already enrolled in this programme.');

async function lockEach(trx, user, premisesIds) {
  const rows = await trx
    .selectFrom('premises')
    .select(['id as premisesId', 'localGovId', 'name', 'closedOn'])
    .where('id', 'in', premisesIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const seen = rows.filter((row) => maySee(user, row));
  if (seen.length < new Set(premisesIds).size) throw notFound('premises');
  return seen;
}

/**
 * Enrols premises in a programme, accepting any that had applied for it. Those that are closed or
 * already enrolled are left as they are, and named in `skipped`.
 */
export async function enrolPremises(
  trx,
  user,
  { premisesIds, programme, year, officerId = user.id },
) {
  await requireOfficer(trx, user, officerId, { orConsultant: true });
  const premises = await lockEach(trx, user, premisesIds);
  const open = await openEnrolments(trx, premisesIds, programme);
  const openAt = new Map(open.map((enrolment) => [enrolment.premisesId, enrolment]));
  const obstacleAt = ({ premisesId, closedOn }) => {
    if (closedOn) return 'premisesClosed';
    return openAt.get(premisesId)?.status === 'enrolled' ? 'alreadyEnrolled' : null;
  };
  const ids = premises.filter((one) => !obstacleAt(one)).map(({ premisesId }) => premisesId);

  const enrolledOn = todayOf(user);
  const terms = { programme, officerId, enrolledOn, year: year ?? yearOf(enrolledOn) };
  const applicationIds = ids.flatMap((id) => openAt.get(id)?.id ?? []);
  for (const batch of inBatches(applicationIds)) {
    const accepted = { ...terms, ...nextRevisions(user) };
    await trx.updateTable('enrolments').set(accepted).where('id', 'in', batch).execute();
  }
  for (const batch of inBatches(ids.filter((id) => !openAt.has(id)))) {
    const rows = batch.map((premisesId) =>
      newRow(user, { premisesId, origin: 'office', ...terms }),
    );
    await trx.insertInto('enrolments').values(rows).execute();
  }
  await storeStandingsAfterEnrolling(trx, ids);
  const skipped = premises
    .filter(obstacleAt)
    .map((one) => ({ premisesId: one.premisesId, name: one.name, why: obstacleAt(one) }));
  return { enrolledIds: ids, skipped };
}

/** Returns the application's id. Sent again, it replaces the note of the one that waits. */
export async function applyForProgramme(trx, user, { premisesId, programme, note }) {
  refuseClosed(await lockPremises(trx, user, premisesId));
  const open = (await openEnrolments(trx, [premisesId], programme)).pop();
  if (open?.status === 'enrolled') throw alreadyEnrolled();
  if (open) {
    await trx.updateTable('enrolments').set({ note }).where('id', '=', open.id).execute();
    return open.id;
  }
  const year = yearOf(todayOf(user));
  const row = newRow(user, { premisesId, programme, note, year, origin: 'application' });
  await trx.insertInto('enrolments').values(row).execute();
  await storeStanding(trx, premisesId);
  return row.id;
}
