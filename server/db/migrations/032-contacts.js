import { belongsTo, required } from '../columns.js';

export async function up(db, type) {
  await db.schema
    .createTable('contacts')
    .addColumn('premisesId', type.text, belongsTo('premises'))
    // The list to chase that the operator was contacted about.
    .addColumn('list', type.text, required)
    .addColumn('day', type.text, required)
    .addColumn('officerName', type.text, required)
    .addPrimaryKeyConstraint('contactKey', ['premisesId', 'list', 'day'])
    .execute();
}
