// A backup is a SQLite database in one file, whichever engine it was taken from.
import { chmod, copyFile, rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { skipIfOutOfRoom } from '../db/engine.js';
import { pendingMigrations } from '../db/migrate.js';
import { openDatabase } from '../db/open.js';
import { checkingKeysLast } from './foreignKeys.js';
import { withScratchFile } from './scratch.js';
import { describeTables } from './tables.js';
import { copyTables } from './transfer.js';

export const PARTIAL = '.partial-';

async function closing(db, use) {
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}

/** Opens a backup to write to it, in this release's format and with no file left beside it. */
const withWritable = async (file, use) =>
  closing(await openDatabase({ file }), async (backup) => {
    await sql`pragma journal_mode = delete`.execute(backup);
    return use(backup);
  });

const withReadable = (file, use) => {
  const database = new Database(file, { readonly: true });
  return closing(new Kysely({ dialect: new SqliteDialect({ database }) }), use);
};

async function isWhole(backup) {
  try {
    const government = await backup.selectFrom('governments').select('id').executeTakeFirst();
    const { rows } = await sql`pragma integrity_check`.execute(backup);
    return Boolean(government) && rows[0].integrity_check === 'ok';
  } catch (error) {
    if (/^SQLITE_(NOTADB|CORRUPT|ERROR)/.test(error.code)) return false;
    throw error;
  }
}

const noteBackup = (db, takenAt) =>
  db
    .insertInto('backups')
    .values({ takenAt })
    .onConflict((clash) => clash.doNothing())
    .execute();

/** The file appears only once it is whole, and has passed SQLite's check. */
export async function writeBackup(db, file, onProgress) {
  const takenAt = new Date().toISOString();
  await withScratchFile(file + PARTIAL, async (partial) => {
    await withWritable(partial, async (backup) => {
      const tables = await describeTables(backup);
      await checkingKeysLast(backup, (to) => copyTables({ from: db, to, tables, onProgress }));
      await noteBackup(backup, takenAt);
      if (!(await isWhole(backup))) throw new Error('The new backup failed its check.');
    });
    await chmod(partial, 0o600);
    await rename(partial, file);
  });
  await noteBackup(db, takenAt).catch(skipIfOutOfRoom);
}

/** Checks a backup, then calls `use(backup)`. One by an earlier release is migrated in a copy. */
export const readBackup = (file, use) =>
  withReadable(file, async (backup) => {
    if (!(await isWhole(backup))) throw new Error(`${file} is not a backup, or is damaged.`);
    if ((await pendingMigrations(backup)).length === 0) return use(backup);
    return withScratchFile(join(tmpdir(), 'food-hygiene-restore-'), async (copy) => {
      await copyFile(file, copy);
      await chmod(copy, 0o600);
      return withWritable(copy, use);
    });
  });
