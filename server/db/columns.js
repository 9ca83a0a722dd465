// Column constraints for migrations: `.addColumn('name', type.text, required)`.
export const primaryKey = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const references = (table) => (column) => column.references(`${table}.id`);
export const belongsTo = (table) => (column) => references(table)(column).notNull();

/** For a table whose rows people edit: see revisions.js. */
export async function addRevisionColumns(db, type, table) {
  const add = (...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  await add('revision', type.integer, (column) => column.notNull().defaultTo(1));
  await add('revisedBy', type.text);
  await add('revisedAt', type.text);
}
