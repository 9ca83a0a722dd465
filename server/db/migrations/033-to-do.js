import { belongsTo, required } from '../columns.js';

const emptyList = (column) => column.notNull().defaultTo('[]');

export async function up(db, type) {
  for (const table of ['consultingSessions', 'consultingVersions']) {
    for (const name of ['thingsToDo', 'photoPairs']) {
      await db.schema.alterTable(table).addColumn(name, type.text, emptyList).execute();
    }
  }
  await db.schema
    .createTable('ticks')
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('key', type.text, required)
    // Empty once the tick is taken back. Its photos stay, in case that was a slip.
    .addColumn('tickedAt', type.text)
    .addColumn('photoIds', type.text, emptyList)
    .addPrimaryKeyConstraint('tickKey', ['premisesId', 'key'])
    .execute();
}
