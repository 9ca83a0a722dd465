import { belongsTo, primaryKey, required } from '../columns.js';

const startingAs = (value) => (column) => column.notNull().defaultTo(value);

const INDEXES = {
  // With the total in it, the dashboard's average never has to open a report.
  reportsByTime: ['localGovId', 'submittedAt', 'id', 'total'],
  reportsByPremises: ['premisesId', 'submittedAt', 'id'],
  reportsByType: ['localGovId', 'type', 'submittedAt', 'id'],
  reportsByVerdict: ['localGovId', 'verdict', 'submittedAt', 'id'],
};

export async function up(db, type) {
  await db.schema
    .createTable('reports')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, required)
    .addColumn('premisesId', type.text, belongsTo('premises'))
    // Its place among the premises' reports, in the order in which the server received them.
    .addColumn('arrival', type.integer, startingAs(0))
    .addColumn('type', type.text, required)
    .addColumn('authorId', type.text, required)
    .addColumn('authorName', type.text, required)
    .addColumn('premisesName', type.text, required)
    .addColumn('bizRegNo', type.text, startingAs(''))
    .addColumn('templateVersion', type.integer, required)
    .addColumn('basicCompliant', type.integer, required)
    .addColumn('basicCorrections', type.integer, required)
    .addColumn('basicFailures', type.integer, required)
    .addColumn('generalScore', type.real, required)
    .addColumn('bonusEarned', type.real, required)
    .addColumn('bonusScore', type.real, required)
    .addColumn('totalEarned', type.real, required)
    .addColumn('total', type.real, required)
    .addColumn('eligible', type.integer, required)
    .addColumn('verdict', type.text, required)
    .addColumn('startedAt', type.text, required)
    .addColumn('submittedAt', type.text, required)
    .addColumn('createdAt', type.text, required)
    .addColumn('reasonDetails', type.text, required)
    .addColumn('reasons', type.text, startingAs('[]'))
    // The long columns come last, so that SQLite lists reports without reading them.
    .addColumn('attendees', type.text, startingAs(''))
    .addColumn('answers', type.text, required)
    .execute();
  for (const [name, columns] of Object.entries(INDEXES)) {
    await db.schema.createIndex(name).on('reports').columns(columns).execute();
  }
  await db.schema
    .alterTable('premises')
    .addColumn('reportCount', type.integer, startingAs(0))
    .execute();
}
