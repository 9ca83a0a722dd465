import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { upgradeStandings } from '../standing/store.js';
import { columnTypes, isPostgres, lockKey } from './engine.js';

const FOLDER = new URL('migrations/', import.meta.url);

async function migrationNames() {
  const files = await readdir(FOLDER);
  return files.flatMap((file) => file.match(/^\d{3}-.+(?=\.js$)/) ?? []).sort();
}

/**
 * Applies what is missing in one locked transaction, so that processes may start together.
 * Kysely's own migrator takes neither a lock nor a transaction on SQLite.
 */
async function applyMissing(db) {
  const type = columnTypes(db);
  await db.transaction().execute(async (trx) => {
    await lockKey(trx, 'migrations');
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', type.text, (column) => column.primaryKey())
      .execute();
    let needsReplay = false;
    for (const name of await pendingMigrations(trx)) {
      const { up, changesStanding } = await import(new URL(`${name}.js`, FOLDER));
      await up(trx, type);
      await trx.insertInto('migrations').values({ name }).execute();
      needsReplay ||= changesStanding;
    }
    // Only now, since the writer knows no tables but the latest.
    if (needsReplay) await upgradeStandings(trx);
  });
}

export async function migrate(db) {
  if (isPostgres(db)) return applyMissing(db);
  // To rebuild a table that others refer to, SQLite needs this off before the transaction begins.
  await sql`pragma foreign_keys = off`.execute(db);
  await applyMissing(db);
  await sql`pragma foreign_keys = on`.execute(db);
}

export async function pendingMigrations(db) {
  const known = await migrationNames();
  const rows = await db.selectFrom('migrations').select('name').execute();
  const applied = rows.map((row) => row.name);
  if (applied.some((name) => !known.includes(name))) {
    throw new Error('This database was made by a newer release. Upgrade food-hygiene to use it.');
  }
  return known.filter((name) => !applied.includes(name));
}
