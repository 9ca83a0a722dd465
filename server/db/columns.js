// Column constraints for migrations: `.addColumn('name', type.text, required)`.
export const primaryKey = (column) => column.primaryKey().notNull();
export const required = (column) => column.notNull();
export const references = (table) => (column) => column.references(`${table}.id`);
export const belongsTo = (table) => (column) => references(table)(column).notNull();
