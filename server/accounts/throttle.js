// Guesses are counted for one ID from one address. So a stranger elsewhere locks no one out, and
// one person's slips do not slow the colleagues who share their address.
import { createHash } from 'node:crypto';
import rateLimit from '@fastify/rate-limit';
import { lockKey } from '../db/engine.js';
import { ApiError } from '../http/errors.js';

const FREE_ATTEMPTS = 5;
const LONGEST_WAIT_SECONDS = 60;
const FORGET_AFTER_MS = 3_600_000;

const waitSeconds = (count) =>
  count < FREE_ATTEMPTS ? 0 : Math.min(2 ** (count - FREE_ATTEMPTS + 1), LONGEST_WAIT_SECONDS);

// Hashed, because people sometimes type their password into the ID field.
const keyOf = (loginId, address) =>
  createHash('sha256')
    .update(`${loginId} ${rateLimit.normalizeIP(address)}`)
    .digest('base64url');

const tooManyAttempts = (retryAfter) =>
  new ApiError(429, 'tooManyAttempts', `Too many wrong passwords. Wait ${retryAfter} seconds.`, {
    retryAfter,
  });

// Counted before the password is checked, so that guesses sent to several processes all count.
async function countAttempt(trx, key) {
  await lockKey(trx, key);
  const now = Date.now();
  const past = await trx
    .selectFrom('passwordAttempts')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();
  const sinceLast = past ? Math.max(now - Date.parse(past.lastAt), 0) : Infinity;
  const count = sinceLast < FORGET_AFTER_MS ? past.count : 0;
  const retryAfter = Math.ceil(waitSeconds(count) - sinceLast / 1000);
  if (retryAfter > 0) throw tooManyAttempts(retryAfter);
  const attempt = { count: count + 1, lastAt: new Date(now).toISOString() };
  await trx
    .insertInto('passwordAttempts')
    .values({ key, ...attempt })
    .onConflict((clash) => clash.column('key').doUpdateSet(attempt))
    .execute();
}

async function attempt(db, key, check) {
  await db.transaction().execute((trx) => countAttempt(trx, key));
  const isRight = await check();
  const longAgo = new Date(Date.now() - FORGET_AFTER_MS).toISOString();
  const forgotten = isRight ? ['key', '=', key] : ['lastAt', '<', longAgo];
  await db
    .deleteFrom('passwordAttempts')
    .where(...forgotten)
    .execute();
  return isRight;
}

const lastInLine = new Map();

/** The result of a password `check`, or a 429. They take turns, so that right ones never add up. */
export async function throttled(db, { loginId, address }, check) {
  const key = keyOf(loginId, address);
  const run = () => attempt(db, key, check);
  const turn = lastInLine.get(key)?.then(run, run) ?? run();
  lastInLine.set(key, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(key) === turn) lastInLine.delete(key);
  }
}
