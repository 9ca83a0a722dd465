import { dayInZone } from '../../rules/calendar.js';
import { endSignInsOf } from '../accounts/signIns.js';
import { isUpcoming } from '../appointments/next.js';
import { inBatches } from '../db/batches.js';
import { nextRevisions } from '../db/revisions.js';
import { updateEach } from '../db/updateEach.js';
import { badInput, conflict } from '../http/errors.js';
import { ownersOf } from './lineage.js';
import { refuseTakenNumbers } from './profile.js';

export function refuseFutureDay(user, field, day) {
  if (day > dayInZone(Date.now(), user.government.timeZone)) {
    throw badInput({ [field]: 'dateInFuture' });
  }
}

/**
 * Closes locked premises, each `{id, closedOn}`: their accounts stop working and their coming visits
 * are cancelled. Returns the ids of those accounts.
 */
export async function closePremises(trx, user, closings) {
  const revised = nextRevisions(user);
  await updateEach(trx, 'premises', closings, { ...revised, changedAt: revised.revisedAt });
  const userIds = [];
  for (const ids of inBatches(closings.map(({ id }) => id))) {
    await trx
      .updateTable('appointments')
      .set({ status: 'cancelled', ...revised, updatedAt: revised.revisedAt })
      .where('premisesId', 'in', ids)
      .where(isUpcoming)
      .execute();
    const paused = await trx
      .updateTable('users')
      .set({ active: 0, pausedByClosing: 1 })
      .where('premisesId', 'in', ids)
      .where('active', '=', 1)
      .returning('id')
      .execute();
    userIds.push(...paused.map(({ id }) => id));
  }
  return userIds;
}

/** Its cancelled visits stay cancelled, and an account that a lead disabled stays disabled. */
export async function reopenPremises(trx, user, premises) {
  const owners = await ownersOf(trx, premises);
  if (owners.some((other) => !other.closedOn)) {
    throw conflict('anotherOwnerOpen', 'This premises is open under another owner.');
  }
  await refuseTakenNumbers(trx, premises);
  const revised = nextRevisions(user);
  await trx
    .updateTable('premises')
    .set({ closedOn: null, ...revised, changedAt: revised.revisedAt })
    .where('id', '=', premises.id)
    .execute();
  const accounts = await trx
    .updateTable('users')
    .set({ active: 1, pausedByClosing: 0 })
    .where('premisesId', '=', premises.id)
    .where('pausedByClosing', '=', 1)
    .returning('id')
    .execute();
  // Kept until now, so that a device was told why it had been signed out. None comes back to life.
  for (const { id } of accounts) await endSignInsOf(trx, id);
}

/** After the commit: signs the accounts' devices out, and has schedules fetched again. */
export function announceClosings(app, { localGovId }, pausedUserIds) {
  for (const userId of pausedUserIds) app.recheckSockets(userId);
  app.announce('appointments', { localGovId });
}
