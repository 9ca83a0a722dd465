import { belongsTo, primaryKey, required } from '../columns.js';

const withResult = (prefix, type) => (table) =>
  table
    .addColumn(`${prefix}ReportId`, type.text)
    .addColumn(`${prefix}Total`, type.real)
    .addColumn(`${prefix}Eligible`, type.integer)
    .addColumn(`${prefix}Verdict`, type.text)
    .addColumn(`${prefix}Type`, type.text)
    .addColumn(`${prefix}SubmittedAt`, type.text);

export async function up(db, type) {
  await db.schema
    .createTable('premises')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, belongsTo('governments'))
    .addColumn('name', type.text, required)
    .addColumn('bizRegNo', type.text, required)
    .addColumn('category', type.text, required)
    .addColumn('address', type.text, required)
    .addColumn('phone', type.text, required)
    .addColumn('searchKey', type.text, required)
    .addColumn('createdAt', type.text, required)
    .addColumn('designation', type.text, (column) => column.notNull().defaultTo('none'))
    .addColumn('designatedFrom', type.text)
    .addColumn('validUntil', type.text)
    .addColumn('consultingStatus', type.text, (column) => column.notNull().defaultTo('notStarted'))
    .addColumn('earliestCorrectionDue', type.text)
    .$call(withResult('last', type))
    .$call(withResult('officer', type))
    .addColumn('lastFollowUpAt', type.text)
    .addUniqueConstraint('premisesByNumber', ['localGovId', 'bizRegNo'])
    .execute();
  await db.schema
    .createIndex('premisesByName')
    .on('premises')
    .columns(['localGovId', 'name', 'id'])
    .execute();
}
