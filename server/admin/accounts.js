import { titleOf } from '../../rules/accounts/roles.js';
import { changesAnything } from '../../rules/revisions.js';
import { findPremises } from '../access.js';
import { endSignInsOf } from '../accounts/signIns.js';
import { insertUser, nameColumns, temporaryPasswordColumns } from '../accounts/users.js';
import { checkRevision, nextRevision } from '../db/revisions.js';
import { lockGovernment } from '../governments/lock.js';
import { badInput, conflict } from '../http/errors.js';
import { refuseClosed } from '../premises/open.js';
import { findAccount } from './accountList.js';
import { logAction } from './auditLog.js';
import { takeOver } from './takeover.js';

async function lockAccount(trx, actor, id) {
  const user = trx.selectFrom('users').select('id').where('id', '=', id);
  await user.where('localGovId', '=', actor.localGovId).forNoKeyUpdate().execute();
  return findAccount(trx, actor, id);
}

async function updateAccount(trx, actor, id, columns) {
  await trx.updateTable('users').set(columns).where('id', '=', id).execute();
  return findAccount(trx, actor, id);
}

const CREATIONS = {
  officer: 'officerCreated',
  admin: 'leadOfficerCreated',
  consultant: 'consultantCreated',
};

function refuseLeadingConsultant({ isAdmin, isConsultant }) {
  if (isAdmin && isConsultant) throw badInput({ isConsultant: 'consultantCannotLead' });
}

export async function createOfficer(trx, actor, { accountId: id, ...account }) {
  refuseLeadingConsultant(account);
  const user = await insertUser(trx, { ...account, id, localGovId: actor.localGovId });
  await logAction(trx, actor, CREATIONS[titleOf(user)], user.loginId);
  return { user };
}

const leads = ({ isAdmin, active }) => isAdmin && active;

const requireAnotherLead = (trx, { id, localGovId }) =>
  trx
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ localGovId, role: 'officer', isAdmin: 1, active: 1 }))
    .where('id', '!=', id)
    .executeTakeFirstOrThrow(() =>
      conflict('lastLeadOfficer', 'A government needs one lead officer. Make another first.'),
    );

/** The audit log's `[action, subject]` for each difference. */
function actionsBetween(before, after) {
  const { loginId, displayName, active, isAdmin, isConsultant } = after;
  const actions = {
    displayName: ['officerRenamed', `${before.displayName} → ${displayName} (${loginId})`],
    isAdmin: [isAdmin ? 'leadOfficerMade' : 'leadOfficerUnmade', loginId],
    isConsultant: [isConsultant ? 'consultantMade' : 'consultantUnmade', loginId],
    active: [active ? 'accountEnabled' : 'accountDisabled', loginId],
  };
  return Object.keys(actions)
    .filter((name) => before[name] !== after[name])
    .map((name) => actions[name]);
}

/**
 * Changes `active`, or an officer's `displayName`, `isAdmin` or `isConsultant`. The work of one who
 * is disabled or made a consultant goes to `successorId`.
 */
export async function editAccount(trx, actor, id, { revision, successorId, ...changes }) {
  await lockGovernment(trx, actor.localGovId);
  const before = await lockAccount(trx, actor, id);
  const after = { ...before, ...changes };
  if (before.premisesId) {
    const name = ['displayName', 'isAdmin', 'isConsultant'].find(
      (one) => before[one] !== after[one],
    );
    if (name) throw badInput({ [name]: 'forOfficersOnly' });
    if (after.active) refuseClosed(await findPremises(trx, actor, before.premisesId));
  }
  refuseLeadingConsultant(after);
  // One that its premises' closing disabled now stays disabled after a reopening.
  if (changes.active === false) await updateAccount(trx, actor, id, { pausedByClosing: 0 });
  if (!changesAnything(before, changes)) return before;
  await checkRevision(before, revision, () => before);
  if (leads(before) && !leads(after)) await requireAnotherLead(trx, before);
  // Sign-ins stay while it is disabled, so that a refresh can say why. None comes back to life.
  if (after.active && !before.active) await endSignInsOf(trx, id);
  const leaves = before.active && !after.active;
  if (
    successorId &&
    !before.premisesId &&
    (leaves || (after.isConsultant && !before.isConsultant))
  ) {
    await takeOver(trx, actor, before, { successorId, asConsultant: !leaves });
  }
  for (const action of actionsBetween(before, after)) await logAction(trx, actor, ...action);
  return updateAccount(trx, actor, id, {
    ...{ active: Number(after.active), isAdmin: Number(after.isAdmin) },
    isConsultant: Number(after.isConsultant),
    ...nameColumns(after),
    ...nextRevision(before, actor),
  });
}

export async function storeTemporaryPassword(trx, actor, { id, loginId }, passwordHash) {
  await endSignInsOf(trx, id);
  await logAction(trx, actor, 'passwordReset', loginId);
  return updateAccount(trx, actor, id, temporaryPasswordColumns(passwordHash));
}

export async function resetPassword(trx, actor, id, passwordHash) {
  if (id === actor.id) throw conflict('ownPassword', 'Change your own password in Settings.');
  return storeTemporaryPassword(trx, actor, await lockAccount(trx, actor, id), passwordHash);
}
