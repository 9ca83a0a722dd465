import { belongsTo, primaryKey, required } from '../columns.js';

export async function up(db, type) {
  await db.schema
    .createTable('corrections')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, required)
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('itemCode', type.text, required)
    .addColumn('status', type.text, required)
    .addColumn('revision', type.integer, required)
    .addColumn('byOfficer', type.integer, required)
    .addColumn('correctBy', type.text)
    .addColumn('openedAt', type.text, required)
    .addColumn('foundAt', type.text, required)
    .addColumn('failedAt', type.text, required)
    .addColumn('fixedAt', type.text)
    .addColumn('closedAt', type.text)
    .addColumn('reportId', type.text, required)
    .addColumn('reportType', type.text, required)
    .addColumn('templateVersion', type.integer, required)
    .addColumn('answer', type.text, required)
    .execute();
  await db.schema
    .createIndex('correctionsByPremises')
    .on('corrections')
    .columns(['premisesId', 'closedAt'])
    .execute();

  await db.schema
    .createTable('correctionEvents')
    .addColumn('correctionId', type.text, belongsTo('corrections'))
    .addColumn('revision', type.integer, required)
    .addColumn('kind', type.text, required)
    .addColumn('at', type.text, required)
    .addColumn('actorName', type.text, required)
    .addColumn('reportId', type.text)
    .addColumn('reportType', type.text)
    .addColumn('correctBy', type.text)
    .addColumn('note', type.text, required)
    .addColumn('photoIds', type.text, required)
    .addPrimaryKeyConstraint('correctionEventsInOrder', ['correctionId', 'revision'])
    .execute();
  await db.schema
    .createIndex('correctionEventsByReport')
    .on('correctionEvents')
    .column('reportId')
    .execute();
}
