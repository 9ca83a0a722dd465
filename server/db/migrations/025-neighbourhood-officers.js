import { belongsTo, required } from '../columns.js';

export async function up(db, type) {
  await db.schema
    .createTable('neighbourhoodOfficers')
    .addColumn('localGovId', type.text, belongsTo('governments'))
    .addColumn('neighbourhood', type.text, required)
    .addColumn('officerId', type.text, belongsTo('users'))
    .addPrimaryKeyConstraint('neighbourhoodOfficersByName', ['localGovId', 'neighbourhood'])
    .execute();
}
