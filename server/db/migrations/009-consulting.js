import { belongsTo, primaryKey, required } from '../columns.js';

// What a record and each of its earlier versions both hold.
const withVersion = (type) => (table) =>
  table
    .addColumn('revision', type.integer, required)
    .addColumn('programme', type.text, required)
    .addColumn('date', type.text, required)
    .addColumn('step', type.text, required)
    .addColumn('final', type.integer, required)
    .addColumn('assessmentId', type.text)
    .addColumn('appointmentId', type.text)
    .addColumn('updatedAt', type.text, required)
    // `updatedAt` as the sender gave it, before any clamping: a retry is known by it.
    .addColumn('sentStamp', type.text)
    .addColumn('photoIds', type.text, required)
    .addColumn('findings', type.text, required)
    .addColumn('recommendations', type.text, required);

const INDEXES = {
  consultingByPremises: ['consultingSessions', ['premisesId', 'occurredAt', 'id']],
  consultingByTime: ['consultingSessions', ['localGovId', 'occurredAt', 'id']],
  premisesByConsulting: ['premises', ['localGovId', 'consultingStatus', 'name', 'id']],
};

export async function up(db, type) {
  await db.schema
    .createTable('consultingSessions')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, required)
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('premisesName', type.text, required)
    .addColumn('officerId', type.text, belongsTo('users'))
    .addColumn('officerName', type.text, required)
    .addColumn('recordedAt', type.text, required)
    .addColumn('occurredAt', type.text, required)
    .addColumn('createdAt', type.text, required)
    .addColumn('readAt', type.text)
    .$call(withVersion(type))
    .execute();
  await db.schema
    .createTable('consultingVersions')
    .addColumn('sessionId', type.text, belongsTo('consultingSessions'))
    .$call(withVersion(type))
    .addPrimaryKeyConstraint('consultingVersionKey', ['sessionId', 'revision'])
    .execute();
  await db.schema
    .createTable('reportReads')
    .addColumn('reportId', type.text, (column) => primaryKey(column).references('reports.id'))
    .addColumn('readAt', type.text, required)
    .execute();
  for (const [name, [table, columns]] of Object.entries(INDEXES)) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
}
