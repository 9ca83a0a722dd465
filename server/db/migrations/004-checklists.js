import { belongsTo, primaryKey, required } from '../columns.js';

export async function up(db, type) {
  await db.schema
    .createTable('templates')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, belongsTo('governments'))
    .addColumn('version', type.integer, required)
    .addColumn('publishedAt', type.text, required)
    .addColumn('items', type.text, required)
    .addColumn('retiredCodes', type.text, required)
    .addUniqueConstraint('templatesByVersion', ['localGovId', 'version'])
    .execute();
}
