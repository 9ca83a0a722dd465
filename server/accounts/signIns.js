// Both tokens only name a sign-in. Its row decides, so ending it takes effect in every process.
import { randomBytes, randomUUID } from 'node:crypto';
import { findPremises } from '../access.js';
import { notSignedIn } from '../http/errors.js';
import { presentUser, USER_COLUMNS } from './users.js';

export const ACCESS_TOKEN_SECONDS = 15 * 60;
export const SIGN_IN_IDLE_SECONDS = 180 * 86_400;

const idleCutoff = () => new Date(Date.now() - SIGN_IN_IDLE_SECONDS * 1000).toISOString();

export const accountDisabled = () => notSignedIn('disabled', 'Account disabled');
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

export const issueTokens = (jwt, signInId) => ({
  accessToken: jwt.sign({ signInId, use: 'access' }, { expiresIn: `${ACCESS_TOKEN_SECONDS}s` }),
  refreshToken: jwt.sign({ signInId, use: 'refresh' }),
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

export async function beginSignIn(db, userId) {
  const id = randomUUID();
  const refreshedAt = new Date().toISOString();
  await db
    .deleteFrom('signIns')
    .where('userId', '=', userId)
    .where('refreshedAt', '<', idleCutoff())
    .execute();
  await db.insertInto('signIns').values({ id, userId, refreshedAt }).execute();
  return id;
}

export const extendSignIn = (db, id) =>
  db
    .updateTable('signIns')
    .set({ refreshedAt: new Date().toISOString() })
    .where('id', '=', id)
    .execute();

export const endSignIn = (db, id) => db.deleteFrom('signIns').where('id', '=', id).execute();

export const endSignInsOf = (db, userId, { except = '' } = {}) =>
  db.deleteFrom('signIns').where('userId', '=', userId).where('id', '!=', except).execute();

/** The user of a sign-in, with their government, or a 401. */
export async function signedInUser(db, signInId) {
  if (!signInId) throw signedOut();
  const row = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .innerJoin('governments', 'governments.id', 'users.localGovId')
    .select([...USER_COLUMNS, 'name', 'level', 'timeZone', 'refreshedAt'])
    .where('signIns.id', '=', signInId)
    .executeTakeFirstOrThrow(signedOut);
  if (!row.active) throw accountDisabled();
  if (row.refreshedAt < idleCutoff()) throw signedOut();
  const { localGovId: id, name, level, timeZone } = row;
  return { ...presentUser(row), government: { id, name, level, timeZone } };
}

/** What signing in, refreshing and changing a password all reply. */
export async function signInReply({ db, jwt }, signInId) {
  const user = await signedInUser(db, signInId);
  const premisesName = user.premisesId && (await findPremises(db, user, user.premisesId)).name;
  return { ...issueTokens(jwt, signInId), user: { ...user, premisesName } };
}
