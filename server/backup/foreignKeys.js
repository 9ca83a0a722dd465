import { sql } from 'kysely';
import { isPostgres } from '../db/engine.js';

const onPostgres = (db, write) =>
  db.transaction().execute(async (trx) => {
    const { rows: keys } = await sql`
      select conrelid::regclass as "table", conname as name, pg_get_constraintdef(oid) as definition
      from pg_constraint
      where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(trx);
    const alter = (table, change) => sql`alter table ${sql.raw(table)} ${change}`.execute(trx);
    for (const { table, name } of keys) await alter(table, sql`drop constraint ${sql.id(name)}`);
    const result = await write(trx);
    for (const { table, name, definition } of keys) {
      await alter(table, sql`add constraint ${sql.id(name)} ${sql.raw(definition)}`);
    }
    return result;
  });

async function onSqlite(db, write) {
  await sql`pragma foreign_keys = off`.execute(db);
  try {
    return await db.transaction().execute(async (trx) => {
      const result = await write(trx);
      const [broken] = (await sql`select * from pragma_foreign_key_check limit 1`.execute(trx))
        .rows;
      if (broken)
        throw new Error(`A row of ${broken.table} names a missing one of ${broken.parent}.`);
      return result;
    });
  } finally {
    await sql`pragma foreign_keys = on`.execute(db);
  }
}

/** A transaction whose foreign keys are checked only at its end, since they may form a cycle. */
export const checkingKeysLast = (db, write) => (isPostgres(db) ? onPostgres : onSqlite)(db, write);
