import { asIssued, hasLapsed } from '../../rules/accounts/temporaryPasswords.js';
import { badInput, conflict, notSignedIn } from '../http/errors.js';
import { rememberSource, sourceOf } from './knownSources.js';
import { hashPassword, newPasswordProblem, passwordMatches } from './passwords.js';
import { logSecurityEvent } from './securityLog.js';
import {
  accountDisabled,
  beginSignIn,
  endSignInsOf,
  passwordExpired,
  signedInUser,
} from './signIns.js';
import { throttled } from './throttle.js';

const wrongCredentials = () => notSignedIn('wrongCredentials', 'Wrong ID or password');

const accountNamed = (db, loginId) =>
  db.selectFrom('users').selectAll('users').where('loginId', '=', loginId);

/** The account again, locked, unless its password has changed since it was read. */
const lockUnchanged = (trx, { loginId, passwordHash }) =>
  accountNamed(trx, loginId)
    .select((eb) =>
      eb
        .selectFrom('governments')
        .select('timeZone')
        .whereRef('governments.id', '=', 'users.localGovId')
        .as('timeZone'),
    )
    .where('passwordHash', '=', passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirst();

const opens = (account, typed) =>
  passwordMatches(account?.passwordHash, account?.mustChangePassword ? asIssued(typed) : typed);

const guess = async (db, loginId, caller, check, onWrong) =>
  throttled(db, { loginId, ...(await sourceOf(db, loginId, caller)) }, check, onWrong);

function refusalOf(account) {
  if (!account) return wrongCredentials();
  if (!account.active) return accountDisabled();
  return hasLapsed(account, Date.now(), account.timeZone) ? passwordExpired() : null;
}

/** Returns the id of the new sign-in. `caller` is `{address, deviceId}`. */
export async function signInWithPassword(db, { loginId, password }, caller) {
  const account = await accountNamed(db, loginId).executeTakeFirst();
  const log = (trx, refusal) => {
    const event = refusal ? { kind: 'failure', detail: refusal.code } : { kind: 'signIn' };
    return logSecurityEvent(trx, account, { ...event, address: caller.address });
  };
  const logWrong = (trx) => account && log(trx, wrongCredentials());
  const isRight = await guess(db, loginId, caller, () => opens(account, password), logWrong);
  if (!isRight) throw wrongCredentials();
  // The refusal is thrown afterwards, so that its entry in the log is not rolled back.
  const { refusal, signInId } = await db.transaction().execute(async (trx) => {
    const refusal = refusalOf(await lockUnchanged(trx, account));
    await log(trx, refusal);
    if (refusal) return { refusal };
    await rememberSource(trx, account.id, caller);
    return { signInId: await beginSignIn(trx, account.id) };
  });
  if (refusal) throw refusal;
  return signInId;
}

// The sign-in itself was made with the temporary password, which is not asked for a second time.
async function checkFirstChange(account, newPassword) {
  if (await opens(account, newPassword)) throw badInput({ newPassword: 'passwordUnchanged' });
}

// A change whose reply was lost comes again, and by then its new password is the current one.
async function checkChange(db, account, { currentPassword, newPassword }, caller) {
  const isRight = async () =>
    (currentPassword && (await opens(account, currentPassword))) ||
    (!account.mustChangePassword && opens(account, newPassword));
  if (await guess(db, account.loginId, caller, isRight)) return;
  if (!currentPassword) {
    throw conflict('passwordAlreadyChosen', 'This account has a password: give currentPassword.');
  }
  const event = { kind: 'failure', detail: 'wrongCurrentPassword', address: caller.address };
  await logSecurityEvent(db, account, event);
  throw badInput({ currentPassword: 'wrongPassword' });
}

/** Ends every sign-in but the one that asked, which must outlive a lost reply. */
export async function changePassword(db, { user, signInId }, change, caller) {
  const problem = await newPasswordProblem({ ...change, loginId: user.loginId });
  if (problem) throw badInput({ newPassword: problem });
  const account = await accountNamed(db, user.loginId).executeTakeFirstOrThrow();
  const isFirst = account.mustChangePassword && !change.currentPassword;
  // The new password is hashed on one thread while the current one is checked on another.
  const [passwordHash] = await Promise.all([
    hashPassword(change.newPassword),
    isFirst
      ? checkFirstChange(account, change.newPassword)
      : checkChange(db, account, change, caller),
  ]);
  const isStored = await db.transaction().execute(async (trx) => {
    const isUnchanged = await lockUnchanged(trx, account);
    // A reset in the meantime has ended this sign-in, and must stand.
    await signedInUser(trx, signInId);
    if (!isUnchanged) return false;
    const chosen = { passwordHash, mustChangePassword: 0, passwordIssuedAt: null };
    await trx.updateTable('users').set(chosen).where('id', '=', user.id).execute();
    await endSignInsOf(trx, user.id, { except: signInId });
    return true;
  });
  // The same change, sent twice at once, finds the other's result.
  if (!isStored) await changePassword(db, { user, signInId }, change, caller);
}
