import { readdir } from 'node:fs/promises';
import { columnTypes, lockKey } from './engine.js';

const FOLDER = new URL('migrations/', import.meta.url);

async function migrationNames() {
  const files = await readdir(FOLDER);
  return files.flatMap((file) => file.match(/^\d{3}-.+(?=\.js$)/) ?? []).sort();
}

/**
 * Applies what is missing in one locked transaction, so that processes may start together.
 * Kysely's own migrator takes neither a lock nor a transaction on SQLite.
 */
export async function migrate(db) {
  const known = await migrationNames();
  const type = columnTypes(db);
  await db.transaction().execute(async (trx) => {
    await lockKey(trx, 'migrations');
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', type.text, (column) => column.primaryKey())
      .execute();
    const rows = await trx.selectFrom('migrations').select('name').execute();
    const applied = rows.map((row) => row.name);
    if (applied.some((name) => !known.includes(name))) {
      throw new Error('This database was made by a newer release. Upgrade food-hygiene to use it.');
    }
    for (const name of known.filter((candidate) => !applied.includes(candidate))) {
      const { up } = await import(new URL(`${name}.js`, FOLDER));
      await up(trx, type);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
