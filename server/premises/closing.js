import { dayInZone } from '../../rules/calendar.js';
import { endSignInsOf } from '../accounts/signIns.js';
import { cancelAppointments } from '../appointments/closing.js';
import { inBatches } from '../db/batches.js';
import { nextRevisions } from '../db/revisions.js';
import { updateEach } from '../db/updateEach.js';
import { closeRequests } from '../designation/requests.js';
import { withdrawEnrolments } from '../enrolments/closing.js';
import { badInput, conflict } from '../http/errors.js';
import { cancelPlansAt } from '../visits/write.js';
import { ownersOf } from './lineage.js';
import { refuseTakenNumbers } from './profile.js';

/** What ends when premises close or are handed over: `(trx, user, premisesIds)`, by subject. */
const ENDINGS = {
  appointments: cancelAppointments,
  premises: closeRequests,
  enrolments: withdrawEnrolments,
  'planned-visits': cancelPlansAt,
};

export function refuseFutureDay(user, field, day) {
  if (day > dayInZone(Date.now(), user.government.timeZone)) {
    throw badInput({ [field]: 'dateInFuture' });
  }
}

/** Disables the accounts of these premises until they reopen. Returns the accounts' ids. */
export async function pauseAccounts(trx, premisesIds) {
  const paused = await trx
    .updateTable('users')
    .set({ active: 0, pausedByClosing: 1 })
    .where('premisesId', 'in', premisesIds)
    .where('active', '=', 1)
    .returning('id')
    .execute();
  return paused.map(({ id }) => id);
}

/**
 * Closes locked premises, each `{id, closedOn}`: their accounts stop working and all that is open
 * at them ends. Returns the ids of those accounts.
 */
export async function closePremises(trx, user, closings) {
  const revised = nextRevisions(user);
  await updateEach(trx, 'premises', closings, { ...revised, changedAt: revised.revisedAt });
  const userIds = [];
  for (const ids of inBatches(closings.map(({ id }) => id))) {
    for (const end of Object.values(ENDINGS)) await end(trx, user, ids);
    userIds.push(...(await pauseAccounts(trx, ids)));
  }
  return userIds;
}

/** What its closing ended stays ended, and an account that a lead disabled stays disabled. */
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

/** After the commit: signs the accounts' devices out, and has what ended fetched again. */
export function announceClosings(app, { localGovId }, pausedUserIds) {
  for (const userId of pausedUserIds) app.recheckSockets(userId);
  for (const subject of Object.keys(ENDINGS)) {
    app.announce(subject, { localGovId, officialsOnly: subject === 'planned-visits' });
  }
}
