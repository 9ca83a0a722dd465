import { belongsTo, primaryKey, references, required } from '../columns.js';

export async function up(db, type) {
  await db.schema
    .createTable('drafts')
    .addColumn('id', type.text, primaryKey)
    .addColumn('authorId', type.text, belongsTo('users'))
    .addColumn('localGovId', type.text, required)
    // 'draft' or 'discarded'. A discarded one stays, emptied, so that no device can bring it back.
    .addColumn('status', type.text, (column) => column.notNull().defaultTo('draft'))
    .addColumn('premisesId', type.text, references('premises'))
    .addColumn('templateVersion', type.integer)
    .addColumn('type', type.text)
    .addColumn('startedAt', type.text)
    .addColumn('updatedAt', type.text, required)
    .addColumn('attendees', type.text, required)
    .addColumn('answers', type.text, required)
    .execute();
  await db.schema
    .createIndex('draftsByAuthor')
    .on('drafts')
    .columns(['authorId', 'status', 'id'])
    .execute();
}
