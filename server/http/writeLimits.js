// Keeps one account from filling the disk, and everyone from taking its last few megabytes.
import { sql } from 'kysely';
import { addDays, dayInZone, startOfDay } from '../../rules/calendar.js';
import { DAILY_WRITE_MEGABYTES } from '../../rules/limits.js';
import { ApiError, diskFull } from './errors.js';

// Rows and their indexes take room too, however small the body.
const KILOBYTES_PER_WRITE = 2;
// Counts are stored in steps, which spares nearly every write a second one.
const STORED_EVERY_KILOBYTES = 1024;

const isWrite = ({ method, user, routeOptions: { url, config } }) =>
  Boolean(user) &&
  !['GET', 'HEAD'].includes(method) &&
  url.startsWith('/api/') &&
  !config.onlyReads;

function writeLimit(day, timeZone) {
  const tomorrow = Date.parse(startOfDay(addDays(day, 1), timeZone));
  const message = `This account has sent ${DAILY_WRITE_MEGABYTES} MB today, which is its limit. Send the rest tomorrow.`;
  const retryAfter = Math.ceil((tomorrow - Date.now()) / 1000);
  return new ApiError(429, 'writeLimit', message, { retryAfter });
}

async function storedCount(db, userId, day) {
  const today = db.selectFrom('dailyWrites').where((eb) => eb.and({ userId, day }));
  return (await today.select('kilobytes').executeTakeFirst())?.kilobytes ?? 0;
}

async function addToCount(db, userId, day, kilobytes) {
  const sum = sql`case when "dailyWrites".day = excluded.day then "dailyWrites".kilobytes else 0 end
    + excluded.kilobytes`;
  const row = await db
    .insertInto('dailyWrites')
    .values({ userId, day, kilobytes })
    .onConflict((clash) => clash.column('userId').doUpdateSet({ day, kilobytes: sum }))
    .returning('kilobytes')
    .executeTakeFirstOrThrow();
  return row.kilobytes;
}

/** A write counts by its body, unless the handler sets `request.storedBytes` to what it kept. */
export function limitWrites(app) {
  const counts = new Map();
  app.decorateRequest('storedBytes', null);

  app.addHook('onRequest', async (request) => {
    if (!isWrite(request)) return;
    if (app.disk.isInReserve()) throw diskFull();
    const { id, government } = request.user;
    const day = dayInZone(Date.now(), government.timeZone);
    if (counts.get(id)?.day !== day) {
      counts.set(id, { day, stored: await storedCount(app.db, id, day), unstored: 0 });
    }
    const { stored, unstored } = counts.get(id);
    if (stored + unstored >= DAILY_WRITE_MEGABYTES * 1024)
      throw writeLimit(day, government.timeZone);
  });

  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode >= 300 || !isWrite(request)) return;
    const count = counts.get(request.user.id);
    const bytes = request.storedBytes ?? request.body?.byteLength ?? 0;
    count.unstored += KILOBYTES_PER_WRITE + Math.ceil(bytes / 1024);
    if (count.unstored < STORED_EVERY_KILOBYTES) return;
    const kilobytes = count.unstored;
    Object.assign(count, { stored: count.stored + kilobytes, unstored: 0 });
    try {
      count.stored = Math.max(
        await addToCount(app.db, request.user.id, count.day, kilobytes),
        count.stored,
      );
    } catch (error) {
      // The write itself is committed, so its reply must not turn into a failure.
      request.log.warn(`An account's writes went uncounted: ${error.message}`);
    }
  });
}
