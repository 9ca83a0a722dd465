import { belongsTo, primaryKey, required } from '../columns.js';

export async function up(db, type) {
  await db.schema
    .createTable('appointments')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, belongsTo('governments'))
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('programme', type.text, required)
    .addColumn('startsAt', type.text, required)
    .addColumn('status', type.text, required)
    .addColumn('note', type.text, required)
    .addColumn('operatorNote', type.text)
    .addColumn('officerId', type.text, belongsTo('users'))
    .addColumn('createdAt', type.text, required)
    .addColumn('updatedAt', type.text, required)
    .execute();
  await db.schema
    .createIndex('appointmentsByGovernment')
    .on('appointments')
    .columns(['localGovId', 'startsAt', 'id'])
    .execute();
  // With the government in it, this is the better index for any query about one premises.
  await db.schema
    .createIndex('appointmentsByPremises')
    .on('appointments')
    .columns(['premisesId', 'localGovId', 'startsAt', 'id'])
    .execute();
}
