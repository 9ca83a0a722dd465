import { sql } from 'kysely';

/** The data tables of a SQLite database. Read from the schema, so that none can be left out. */
export async function describeTables(db) {
  const tables = [];
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'migrations') continue;
    const { rows } = await sql`select * from pragma_table_info(${name}) order by pk`.execute(db);
    const key = rows.filter(({ pk }) => pk > 0).map((column) => column.name);
    if (key.length === 0) throw new Error(`The table ${name} has no primary key.`);
    tables.push({ name, key, holdsFiles: rows.some(({ type }) => type === 'BLOB') });
  }
  return tables;
}
