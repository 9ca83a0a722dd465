// A backup is a SQLite database in one file, whichever engine it was taken from.
import { chmod, copyFile, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { openDatabase } from '../db/open.js';
import { copyTables } from './transfer.js';
import { describeTables } from './tables.js';

async function withScratchFile(prefix, run) {
  const folder = await mkdtemp(prefix);
  try {
    return await run(join(folder, 'backup.db'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function withBackup(file, run) {
  const backup = await openDatabase({ file });
  try {
    await sql`pragma journal_mode = delete`.execute(backup);
    return await run(backup, await describeTables(backup));
  } finally {
    await backup.destroy();
  }
}

/** The file appears only once it is whole. */
export const writeBackup = (db, file, onProgress) =>
  withScratchFile(`${file}.partial-`, async (partial) => {
    await withBackup(partial, (to, tables) => copyTables({ from: db, to, tables, onProgress }));
    await chmod(partial, 0o600);
    await rename(partial, file);
  });

function isWholeBackup(file) {
  const database = new Database(file);
  try {
    const governments = database.prepare('select count(*) from governments').pluck().get();
    return governments > 0 && database.pragma('integrity_check', { simple: true }) === 'ok';
  } catch (error) {
    if (/^SQLITE_(NOTADB|CORRUPT|ERROR)/.test(error.code)) return false;
    throw error;
  } finally {
    database.close();
  }
}

/** Checks a backup, then calls `run(loadInto)`. It works on a copy, which may need migrating. */
export const readBackup = (file, run) =>
  withScratchFile(join(tmpdir(), 'food-hygiene-restore-'), async (copy) => {
    await copyFile(file, copy);
    await chmod(copy, 0o600);
    if (!isWholeBackup(copy)) throw new Error(`${file} is not a backup, or is damaged.`);
    return withBackup(copy, (from, tables) =>
      run((to, onProgress) => copyTables({ from, to, tables, onProgress })),
    );
  });
