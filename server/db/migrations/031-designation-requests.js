import { belongsTo, primaryKey, required } from '../columns.js';

export async function up(db, type) {
  await db.schema
    .createTable('designationRequests')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, belongsTo('governments'))
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('number', type.integer, required)
    .addColumn('note', type.text, required)
    .addColumn('createdAt', type.text, required)
    // How many decisions the premises had: only a later one can answer the request.
    .addColumn('decisionsSeen', type.integer, required)
    // The last day of the designation to be renewed, or null when there was none.
    .addColumn('renewsFrom', type.text)
    // Set when it ends without a decision on the designation.
    .addColumn('endedAs', type.text)
    .addColumn('endedAt', type.text)
    .addColumn('endedBy', type.text)
    .addColumn('reason', type.text)
    .addUniqueConstraint('designationRequestNumbers', ['premisesId', 'number'])
    .execute();
  await db.schema
    .createIndex('designationRequestsByTime')
    .on('designationRequests')
    .columns(['localGovId', 'createdAt', 'id'])
    .execute();
}
