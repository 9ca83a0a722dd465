import { randomBytes } from 'node:crypto';
import { statfsSync } from 'node:fs';
import { sql } from 'kysely';
import { isOutOfRoom, isPostgres } from './engine.js';

const GIGABYTE = 2 ** 30;
const RESERVE_BYTES = 32 * 2 ** 20;
const TRIAL_BYTES = 128 * 1024;
const TRY_AGAIN_MS = 10_000;

export function freeBytes(folder) {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize;
}

/** The room that a database needs to grow for some months. */
export const headroomFor = (bytes) => GIGABYTE + bytes / 10;

export async function databaseBytes(db) {
  const size = isPostgres(db)
    ? sql`select pg_database_size(current_database()) as bytes`
    : sql`select (page_count - freelist_count) * page_size as bytes
        from pragma_page_count, pragma_freelist_count, pragma_page_size`;
  return (await size.execute(db)).rows[0].bytes;
}

async function canWrite(db) {
  const name = `trial ${randomBytes(8).toString('hex')}`;
  try {
    const value = randomBytes(TRIAL_BYTES).toString('base64');
    await db.insertInto('secrets').values({ name, value }).execute();
    await db.deleteFrom('secrets').where('name', '=', name).execute();
    return true;
  } catch (error) {
    if (isOutOfRoom(error)) return false;
    throw error;
  }
}

/**
 * Whether the database has room. The free space of SQLite's `folder` gives early warning. A quota,
 * or PostgreSQL's disk, shows only when a write fails, and then until a trial write succeeds.
 */
export function watchDisk(db, folder) {
  // In doubt from the start, since the server may have been restarted on a full disk.
  let failedAt = -Infinity;
  let trial;

  // The last few megabytes are kept for signing in, and for SQLite's own files.
  function isInReserve() {
    if (!folder) return false;
    const { bavail, blocks, bsize } = statfsSync(folder);
    return bavail < Math.min(RESERVE_BYTES / bsize, blocks / 20);
  }

  async function writesFail() {
    if (failedAt !== null && Date.now() - failedAt > TRY_AGAIN_MS) {
      trial ??= canWrite(db).finally(() => (trial = undefined));
      failedAt = (await trial) ? null : Date.now();
    }
    return failedAt !== null;
  }

  return {
    isInReserve,
    noteFailure(error) {
      if (isOutOfRoom(error)) failedAt = Date.now();
    },
    async state() {
      if (isInReserve() || (await writesFail())) return 'full';
      return folder && freeBytes(folder) < headroomFor(await databaseBytes(db)) ? 'low' : 'ok';
    },
  };
}
