// The devices and addresses that an account has signed in from. A device names itself by a random
// `deviceId`, which opens nothing: it only spares the device a wait that strangers have caused.
import { createHash } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';

const FORGET_AFTER_MS = 365 * 86_400_000;

export const digestOf = (text) => createHash('sha256').update(text).digest('base64url');

const addressOf = ({ address }) => digestOf(`address ${rateLimit.normalizeIP(address)}`);

/** The device first, if it named itself. */
const sourcesOf = (caller) => [
  ...(caller.deviceId ? [digestOf(`device ${caller.deviceId}`)] : []),
  addressOf(caller),
];

/** Whom to count a guess against. A device counts as itself only once known, as ids cost nothing. */
export async function sourceOf(db, loginId, caller) {
  const sources = sourcesOf(caller);
  const rows = await db
    .selectFrom('knownSources')
    .innerJoin('users', 'users.id', 'knownSources.userId')
    .select('source')
    .where('loginId', '=', loginId)
    .where('source', 'in', sources)
    .execute();
  const known = sources.find((source) => rows.some((row) => row.source === source));
  return { source: known ?? addressOf(caller), isKnown: Boolean(known) };
}

export async function rememberSource(trx, userId, caller) {
  const lastAt = new Date().toISOString();
  await trx
    .deleteFrom('knownSources')
    .where('userId', '=', userId)
    .where('lastAt', '<', new Date(Date.now() - FORGET_AFTER_MS).toISOString())
    .execute();
  await trx
    .insertInto('knownSources')
    .values(sourcesOf(caller).map((source) => ({ userId, source, lastAt })))
    .onConflict((clash) => clash.columns(['userId', 'source']).doUpdateSet({ lastAt }))
    .execute();
}
