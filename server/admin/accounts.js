import { foldUnhyphenated } from '../../rules/text.js';
import { endSignInsOf } from '../accounts/signIns.js';
import { insertUser, presentUser, USER_COLUMNS } from '../accounts/users.js';
import { contains } from '../db/engine.js';
import { lockGovernment } from '../governments/lock.js';
import { conflict, notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { logAction } from './auditLog.js';

const accountsOf = (db, actor) =>
  db.selectFrom('users').select(USER_COLUMNS).where('users.localGovId', '=', actor.localGovId);

const lockAccount = (trx, actor, id) =>
  accountsOf(trx, actor)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('account'));

async function updateAccount(trx, id, changes) {
  const update = trx.updateTable('users').set(changes).where('id', '=', id).returningAll();
  return presentUser(await update.executeTakeFirstOrThrow());
}

export async function listAccounts(db, actor, { q, role, premisesId, ...page }) {
  let select = accountsOf(db, actor);
  if (q) select = select.where(contains(db, 'searchKey', foldUnhyphenated(q)));
  if (role) select = select.where('role', '=', role);
  if (premisesId) select = select.where('premisesId', '=', premisesId);
  const { items, nextCursor } = await fetchPage(select, { ...page, by: ['loginId'] });
  // An operator's account bears the name of its premises.
  const present = (row) => ({
    ...presentUser(row),
    premisesName: row.premisesId && row.displayName,
  });
  return { items: items.map(present), nextCursor };
}

export async function createOfficer(trx, actor, account) {
  const user = await insertUser(trx, { ...account, localGovId: actor.localGovId });
  await logAction(trx, actor, user.isAdmin ? 'leadOfficerCreated' : 'officerCreated', user.loginId);
  return user;
}

const requireAnotherLead = (trx, actor, id) =>
  accountsOf(trx, actor)
    .where((eb) => eb.and({ role: 'officer', isAdmin: 1, active: 1 }))
    .where('id', '!=', id)
    .executeTakeFirstOrThrow(() =>
      conflict('lastLeadOfficer', 'The last lead officer cannot be disabled.'),
    );

export async function setActive(trx, actor, id, active) {
  await lockGovernment(trx, actor.localGovId);
  const user = presentUser(await lockAccount(trx, actor, id));
  if (user.active === active) return user;
  if (user.isAdmin && !active) await requireAnotherLead(trx, actor, id);
  // Sign-ins stay while it is disabled, so that a refresh can say why. None comes back to life.
  if (active) await endSignInsOf(trx, id);
  await logAction(trx, actor, active ? 'accountEnabled' : 'accountDisabled', user.loginId);
  return updateAccount(trx, id, { active: Number(active) });
}

export async function resetPassword(trx, actor, id, passwordHash) {
  if (id === actor.id) throw conflict('ownPassword', 'Change your own password in Settings.');
  const { loginId } = await lockAccount(trx, actor, id);
  await endSignInsOf(trx, id);
  await logAction(trx, actor, 'passwordReset', loginId);
  return updateAccount(trx, id, { passwordHash, mustChangePassword: 1 });
}
