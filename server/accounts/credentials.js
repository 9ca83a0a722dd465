import { badInput, notSignedIn } from '../http/errors.js';
import { hashPassword, newPasswordProblem, passwordMatches } from './passwords.js';
import { accountDisabled, beginSignIn, endSignInsOf } from './signIns.js';
import { throttled } from './throttle.js';

const wrongCredentials = () => notSignedIn('wrongCredentials', 'Wrong ID or password');
const wrongCurrentPassword = () => badInput({ currentPassword: 'wrongPassword' });

/** Runs `run(trx, account)` if the password is right, and still is once the account is locked. */
async function withPassword(db, { loginId, password, address }, { refusal, run }) {
  const find = (from) => from.selectFrom('users').selectAll().where('loginId', '=', loginId);
  const passwordHash = (await find(db).executeTakeFirst())?.passwordHash;
  const check = () => passwordMatches(passwordHash, password);
  if (!(await throttled(db, { loginId, address }, check))) throw refusal();
  return db.transaction().execute(async (trx) => {
    const unchanged = find(trx).where('passwordHash', '=', passwordHash).forNoKeyUpdate();
    return run(trx, await unchanged.executeTakeFirstOrThrow(refusal));
  });
}

/** Returns the id of the new sign-in. */
export const signInWithPassword = (db, attempt) =>
  withPassword(db, attempt, {
    refusal: wrongCredentials,
    run(trx, account) {
      if (!account.active) throw accountDisabled();
      return beginSignIn(trx, account.id);
    },
  });

/** Ends every sign-in but the one that asked, which must outlive a lost reply. */
export async function changePassword(db, { signInId, address, ...change }) {
  const problem = await newPasswordProblem(change);
  if (problem) throw badInput({ newPassword: problem });
  const attempt = { loginId: change.loginId, password: change.currentPassword, address };
  // The new password is hashed on one thread while the current one is checked on another.
  const hashing = hashPassword(change.newPassword);
  const storing = withPassword(db, attempt, {
    refusal: wrongCurrentPassword,
    async run(trx, { id }) {
      const changes = { passwordHash: await hashing, mustChangePassword: 0 };
      await trx.updateTable('users').set(changes).where('id', '=', id).execute();
      await endSignInsOf(trx, id, { except: signInId });
    },
  });
  await Promise.all([hashing, storing]);
}
