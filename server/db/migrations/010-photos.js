import { belongsTo, primaryKey, references, required } from '../columns.js';

// A record may name a photo before it arrives, so a photo's bytes have a table of their own.
export async function up(db, type) {
  await db.schema
    .createTable('photos')
    .addColumn('id', type.text, primaryKey)
    .addColumn('authorId', type.text, belongsTo('users'))
    .addColumn('localGovId', type.text, belongsTo('governments'))
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('used', type.integer, required)
    .addColumn('createdAt', type.text, required)
    .execute();
  await db.schema
    .createIndex('photosByAuthor')
    .on('photos')
    .columns(['authorId', 'used'])
    .execute();
  await db.schema
    .createTable('photoFiles')
    .addColumn('id', type.text, (column) =>
      references('photos')(primaryKey(column)).onDelete('cascade'),
    )
    .addColumn('uploadDigest', type.text, required)
    .addColumn('thumbnail', type.blob, required)
    .addColumn('image', type.blob, required)
    .execute();
}
