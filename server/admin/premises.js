import { readableCode } from '../accounts/passwords.js';
import { insertUser, userSearchKey } from '../accounts/users.js';
import { createPremises, editPremises } from '../premises/create.js';
import { logAction } from './auditLog.js';

export async function createPremisesWithAccount(trx, actor, { loginId, passwordHash, ...profile }) {
  const premises = await createPremises(trx, actor, profile);
  const user = await insertUser(trx, {
    localGovId: actor.localGovId,
    premisesId: premises.id,
    loginId: loginId ?? `shop-${readableCode(8)}`,
    displayName: premises.name,
    passwordHash,
  });
  await logAction(trx, actor, 'premisesCreated', premises.name);
  return { premises, user };
}

/** Its account takes the new name too. */
export async function editPremisesProfile(trx, actor, id, changes) {
  const premises = await editPremises(trx, actor, id, changes);
  const displayName = premises.name;
  const accounts = trx.selectFrom('users').select('loginId').where('premisesId', '=', id);
  for (const { loginId } of await accounts.execute()) {
    await trx
      .updateTable('users')
      .set({ displayName, searchKey: userSearchKey({ loginId, displayName }) })
      .where('loginId', '=', loginId)
      .execute();
  }
  await logAction(trx, actor, 'premisesEdited', premises.name);
  return premises;
}
