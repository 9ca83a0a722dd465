// Guesses at an ID are counted for each source, so that a stranger elsewhere locks no one out and
// one person's slips do not slow the colleagues at their address. Guesses from sources that are new
// to the ID are also counted together, so that many addresses get no further than a few.
import { lockKey } from '../db/engine.js';
import { ApiError } from '../http/errors.js';
import { digestOf } from './knownSources.js';

const FREE_ATTEMPTS = 5;
const LONGEST_WAIT_SECONDS = 60;
const FORGET_AFTER_SECONDS = 3600;

// At most 100 guesses in an hour. One source alone is slower than this, so it never uses them up.
const SHARED_ATTEMPTS = 20;
const SHARED_REFILL_SECONDS = 45;

// Each gives the attempts that still count, and the wait from the last of them, in seconds.
function ofOneSource(count, elapsed) {
  if (elapsed >= FORGET_AFTER_SECONDS) return { count: 0, wait: 0 };
  const doubling = 2 ** (count - FREE_ATTEMPTS + 1);
  return { count, wait: count < FREE_ATTEMPTS ? 0 : Math.min(doubling, LONGEST_WAIT_SECONDS) };
}

function ofAllNewSources(counted, elapsed) {
  const count = Math.max(counted - Math.floor(elapsed / SHARED_REFILL_SECONDS), 0);
  return { count, wait: count < SHARED_ATTEMPTS ? 0 : SHARED_REFILL_SECONDS };
}

// Keys are hashed, because people sometimes type their password into the ID field.
const countersFor = ({ loginId, source, isKnown }) => [
  { key: digestOf(`${loginId} ${source}`), weigh: ofOneSource },
  ...(isKnown ? [] : [{ key: digestOf(loginId), weigh: ofAllNewSources }]),
];

const tooManyAttempts = (retryAfter) =>
  new ApiError(429, 'tooManyAttempts', `Too many wrong passwords. Wait ${retryAfter} seconds.`, {
    retryAfter,
  });

// Counted before the password is checked, so that guesses sent to several processes all count.
async function countAttempt(trx, { key, weigh }) {
  await lockKey(trx, key);
  const now = Date.now();
  const past = await trx
    .selectFrom('passwordAttempts')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();
  const elapsed = past ? Math.max(now - Date.parse(past.lastAt), 0) / 1000 : Infinity;
  const { count, wait } = weigh(past?.count ?? 0, elapsed);
  if (wait > elapsed) throw tooManyAttempts(Math.ceil(wait - elapsed));
  const attempt = { count: count + 1, lastAt: new Date(now).toISOString() };
  await trx
    .insertInto('passwordAttempts')
    .values({ key, ...attempt })
    .onConflict((clash) => clash.column('key').doUpdateSet(attempt))
    .execute();
}

// One transaction that always writes, so that an ID with a failure to log is answered no later
// than an unknown one.
async function noteWrong(trx, keys, onWrong) {
  const lastAt = new Date().toISOString();
  for (const key of keys) {
    await trx.updateTable('passwordAttempts').set({ lastAt }).where('key', '=', key).execute();
  }
  await onWrong?.(trx);
}

async function attempt(db, counters, { check, onWrong }) {
  await db.transaction().execute(async (trx) => {
    for (const counter of counters) await countAttempt(trx, counter);
  });
  const isRight = await check();
  const longAgo = new Date(Date.now() - FORGET_AFTER_SECONDS * 1000).toISOString();
  const keys = counters.map(({ key }) => key);
  if (!isRight) await db.transaction().execute((trx) => noteWrong(trx, keys, onWrong));
  const forgotten = isRight ? ['key', 'in', keys] : ['lastAt', '<', longAgo];
  await db
    .deleteFrom('passwordAttempts')
    .where(...forgotten)
    .execute();
  return isRight;
}

const lastInLine = new Map();

/**
 * The result of a password `check`, or a 429. They take turns, so that right ones never add up.
 * `onWrong(trx)` may store more about a wrong one.
 */
export async function throttled(db, guesser, check, onWrong) {
  const counters = countersFor(guesser);
  const [{ key }] = counters;
  const run = () => attempt(db, counters, { check, onWrong });
  const turn = lastInLine.get(key)?.then(run, run) ?? run();
  lastInLine.set(key, turn);
  try {
    return await turn;
  } finally {
    if (lastInLine.get(key) === turn) lastInLine.delete(key);
  }
}
