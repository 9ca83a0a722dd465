import { sql } from 'kysely';

const pragma = async (db, name, table) =>
  (await sql`select * from ${sql.raw(`pragma_${name}`)}(${table})`.execute(db)).rows;

/**
 * The data tables of a SQLite database, each after those that it refers to. Read from the schema,
 * so that a table added later cannot be left out of a backup.
 */
export async function describeTables(db) {
  const tables = new Map();
  async function add(name) {
    if (tables.has(name)) return;
    for (const { table } of await pragma(db, 'foreign_key_list', name)) await add(table);
    const columns = await pragma(db, 'table_info', name);
    const keyColumns = columns.filter(({ pk }) => pk > 0).sort((one, other) => one.pk - other.pk);
    if (keyColumns.length === 0) throw new Error(`The table ${name} has no primary key.`);
    const holdsFiles = columns.some(({ type }) => type === 'BLOB');
    tables.set(name, { name, key: keyColumns.map((column) => column.name), holdsFiles });
  }
  for (const { name } of await db.introspection.getTables()) {
    if (name !== 'migrations') await add(name);
  }
  return [...tables.values()];
}
