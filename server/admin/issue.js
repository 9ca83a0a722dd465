import * as field from '../../rules/fields.js';
import { findPremises } from '../access.js';
import { newTemporaryPassword } from '../accounts/passwords.js';
import { lockKey } from '../db/engine.js';
import { conflict } from '../http/errors.js';
import { storeTemporaryPassword } from './accounts.js';

/** The sender may choose the new account's id, which makes the call safe to send again. */
export const withAccountId = (schema) => schema.extend({ accountId: field.recordId.optional() });

// The first reply was lost with its password, so the account that it made is given another.
async function issueAgain(trx, actor, { accountId, passwordHash }) {
  await lockKey(trx, accountId);
  const made = await trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!made) return null;
  if (made.localGovId !== actor.localGovId || made.hasSignedIn) {
    throw conflict('duplicateAccountId', 'An account with this id is in use.');
  }
  const user = await storeTemporaryPassword(trx, actor, made, passwordHash);
  return {
    user,
    premises: made.premisesId ? await findPremises(trx, actor, made.premisesId) : undefined,
  };
}

/** Runs `create(trx, actor, input)`, which gives `{user, premises?}`, and adds the password. */
export async function issueAccount(db, actor, body, create) {
  const { temporaryPassword, passwordHash } = await newTemporaryPassword();
  const input = { ...body, passwordHash };
  const issued = await db
    .transaction()
    .execute(
      async (trx) =>
        (body.accountId && (await issueAgain(trx, actor, input))) ?? create(trx, actor, input),
    );
  return { ...issued, temporaryPassword };
}
