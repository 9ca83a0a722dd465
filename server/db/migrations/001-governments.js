import { primaryKey, required } from '../columns.js';

export async function up(db, type) {
  await db.schema
    .createTable('governments')
    .addColumn('id', type.text, primaryKey)
    .addColumn('name', type.text, required)
    .addColumn('level', type.text, required)
    .addColumn('timeZone', type.text, required)
    .addColumn('createdAt', type.text, required)
    .execute();
}
