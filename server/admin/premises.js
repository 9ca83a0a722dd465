import { insertUser, renameOperators } from '../accounts/users.js';
import { createPremises, editPremises } from '../premises/create.js';
import { logAction } from './auditLog.js';

export async function createPremisesWithAccount(trx, actor, input) {
  const { accountId, loginId, passwordHash, ...profile } = input;
  const premises = await createPremises(trx, actor, profile);
  const user = await insertUser(trx, {
    id: accountId,
    localGovId: actor.localGovId,
    premisesId: premises.id,
    loginId,
    displayName: premises.name,
    passwordHash,
  });
  await logAction(trx, actor, 'premisesCreated', premises.name);
  return { premises, user };
}

/** Its account takes the new name too. */
export async function editPremisesProfile(trx, actor, id, changes) {
  const premises = await editPremises(trx, actor, id, changes);
  await renameOperators(trx, premises);
  await logAction(trx, actor, 'premisesEdited', premises.name);
  return premises;
}
