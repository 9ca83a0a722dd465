// Both tokens only name a sign-in. Its row decides, so ending it takes effect in every process.
import { randomBytes, randomUUID } from 'node:crypto';
import { hasLapsed } from '../../rules/accounts/temporaryPasswords.js';
import { findPremises, withScope } from '../access.js';
import { notSignedIn } from '../http/errors.js';
import { rememberSource } from './knownSources.js';
import { presentUser, USER_COLUMNS } from './users.js';

const DAY_SECONDS = 86_400;
const ACCESS_TOKEN_SECONDS = 15 * 60;
export const SIGN_IN_IDLE_SECONDS = 180 * DAY_SECONDS;

const secondsAgo = (seconds) => new Date(Date.now() - seconds * 1000).toISOString();
const idleCutoff = () => secondsAgo(SIGN_IN_IDLE_SECONDS);

export const accountDisabled = () => notSignedIn('disabled', 'Account disabled');
export const passwordExpired = () =>
  notSignedIn('passwordExpired', 'This temporary password has expired. Ask for a new one.');
const signedOut = () => notSignedIn('signedOut', 'This sign-in has ended. Sign in again.');

/** Kept in the database, so that tokens outlive a restart and hold in every process. */
export async function loadTokenSecret(db) {
  const name = 'tokens';
  await db
    .insertInto('secrets')
    .values({ name, value: randomBytes(48).toString('base64url') })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const row = await db.selectFrom('secrets').selectAll().where('name', '=', name).execute();
  return row[0].value;
}

const issueTokens = (jwt, signInId, restoreId) => ({
  accessToken: jwt.sign({ signInId, use: 'access' }, { expiresIn: `${ACCESS_TOKEN_SECONDS}s` }),
  refreshToken: jwt.sign({ signInId, use: 'refresh', restoreId }),
});

/** The id of the sign-in that a token names, or null if it is forged, expired or of another use. */
export function readToken(jwt, token, use) {
  try {
    const claims = jwt.verify(token);
    return claims.use === use ? claims.signInId : null;
  } catch {
    return null;
  }
}

const noteSignIn = (db, userId) =>
  db
    .updateTable('users')
    .set({ hasSignedIn: 1, lastSignInAt: secondsAgo(0) })
    .where('id', '=', userId)
    .execute();

export async function beginSignIn(db, userId) {
  const id = randomUUID();
  await db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('refreshedAt', '<', idleCutoff())
    .execute();
  await db
    .insertInto('signIns')
    .values({ id, userId, refreshedAt: secondsAgo(0) })
    .execute();
  await noteSignIn(db, userId);
  return id;
}

// It writes at most once a day, so that reading goes on while the disk is full.
export async function extendSignIn(db, id, caller) {
  const extended = await db
    .updateTable('signIns')
    .set({ refreshedAt: secondsAgo(0) })
    .where('id', '=', id)
    .where('refreshedAt', '<', secondsAgo(DAY_SECONDS))
    .returning('userId')
    .executeTakeFirst();
  if (!extended) return;
  await noteSignIn(db, extended.userId);
  await rememberSource(db, extended.userId, caller);
}

export const endSignIn = (db, id) =>
  db.deleteFrom('signIns').where('id', '=', id).returning('userId').executeTakeFirst();

/** Those of these sign-ins that have not ended, and whose account is active: its flags, by id. */
export async function standingSignIns(db, ids) {
  const rows = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(['signIns.id', 'isConsultant'])
    .where('signIns.id', 'in', ids)
    .where('active', '=', 1)
    .execute();
  return new Map(rows.map((row) => [row.id, { isConsultant: row.isConsultant === 1 }]));
}

export const endSignInsOf = (db, userId, { except = '' } = {}) =>
  db.deleteFrom('signIns').where('userId', '=', userId).where('id', '!=', except).execute();

/** The user of a sign-in, with their government, or a 401. */
export async function signedInUser(db, signInId) {
  if (!signInId) throw signedOut();
  const row = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .innerJoin('governments', 'governments.id', 'users.localGovId')
    .select([...USER_COLUMNS, 'name', 'level', 'timeZone', 'phone', 'address', 'refreshedAt'])
    .where('signIns.id', '=', signInId)
    .executeTakeFirstOrThrow(signedOut);
  if (!row.active) throw accountDisabled();
  if (row.refreshedAt < idleCutoff()) throw signedOut();
  const { localGovId: id, name, level, timeZone, phone, address } = row;
  if (hasLapsed(row, Date.now(), timeZone)) throw passwordExpired();
  const government = { id, name, level, timeZone, phone, address };
  return withScope(db, { ...presentUser(row), government });
}

export const withPremisesName = async (db, user) => ({
  ...user,
  premisesName: user.premisesId && (await findPremises(db, user, user.premisesId)).name,
});

/** What signing in, refreshing and changing a password all reply. */
export async function signInReply({ db, jwt, lastRestore }, signInId) {
  const user = await withPremisesName(db, await signedInUser(db, signInId));
  return { ...issueTokens(jwt, signInId, lastRestore?.id), lastRestore, user };
}
