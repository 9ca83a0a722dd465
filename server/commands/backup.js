import { existsSync, realpathSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { sql } from 'kysely';
import { settleAccounts } from '../backup/accounts.js';
import { readBackup, writeBackup } from '../backup/files.js';
import { loadBackup } from '../backup/restore.js';
import { markRestore } from '../backup/restores.js';
import { isPostgres } from '../db/engine.js';
import { SERVER_PRESENCE } from '../db/postgres.js';
import { databaseBytes, freeBytes } from '../db/room.js';
import { hasData, placeOf, withDatabase, withExistingDatabase } from './database.js';
import { markMoved } from './moved.js';
import { progressPrinter } from './progress.js';

const inMegabytes = (bytes) => `${Math.round(bytes / 2 ** 20)} MB`;

const sameFile = (one, other) => existsSync(other) && realpathSync(one) === realpathSync(other);

export const backup = (settings, name, { overwrite }) =>
  withExistingDatabase(settings, async (db) => {
    const file = resolve(name);
    if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
    if (existsSync(file)) {
      if (sameFile(file, settings.database.file))
        throw new Error(`${file} is the database itself.`);
      if (!overwrite) throw new Error(`${file} exists. Choose another name, or add --overwrite.`);
    }
    const [size, free] = [await databaseBytes(db), freeBytes(dirname(file))];
    if (size > free) {
      throw new Error(
        `The backup needs about ${inMegabytes(size)}, and ${dirname(file)} has ${inMegabytes(free)} free.`,
      );
    }
    await writeBackup(db, file, progressPrinter());
    console.log(`Backed up ${placeOf(settings)} to ${file}`);
  });

async function isBeingServed(db) {
  if (isPostgres(db)) {
    const { rows } = await sql`select 1 from pg_stat_activity
      where datname = current_database() and application_name = ${SERVER_PRESENCE}`.execute(db);
    return rows.length > 0;
  }
  // SQLite leaves WAL mode only when no other process has the file open.
  try {
    await sql`pragma journal_mode = delete`.execute(db);
    return false;
  } catch (error) {
    if (error.code === 'SQLITE_BUSY') return true;
    throw error;
  }
}

// A running server would go on scoring with the checklists that it has in memory.
async function refuseIfServed(db) {
  if (await isBeingServed(db)) throw new Error('Stop the server before restoring.');
}

function printOutcome({ backupTakenAt }, keepSignIns) {
  console.log(`Work since ${backupTakenAt} is not in it. Lead officers are told in the app.`);
  if (!keepSignIns) console.log('Everyone must sign in again.');
}

export async function restore(settings, file, { overwrite, keepSignIns }) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  if (sameFile(file, settings.database.file)) throw new Error(`${file} is the database itself.`);
  const mark = await readBackup(file, (source) =>
    withDatabase(settings, async (db) => {
      if (!overwrite && (await hasData(db))) {
        throw new Error(`${placeOf(settings)} already holds data. Add --overwrite to replace it.`);
      }
      await refuseIfServed(db);
      return loadBackup(db, source, { keepSignIns, onProgress: progressPrinter() });
    }),
  );
  if (keepSignIns && settings.database.url) markMoved(settings, placeOf(settings));
  console.log(`Restored ${file} into ${placeOf(settings)}`);
  printOutcome(mark, keepSignIns);
}

export const afterRestore = (settings) =>
  withExistingDatabase(settings, async (db) => {
    await refuseIfServed(db);
    const mark = await db.transaction().execute(async (trx) => {
      await settleAccounts(trx, { keepSignIns: false });
      return markRestore(trx);
    });
    printOutcome(mark);
  });
