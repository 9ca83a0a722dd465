import { belongsTo, primaryKey, required } from '../columns.js';

// With all that the list filters by in its index, a search opens only the rows that it returns.
const FILTERED_COLUMNS = [
  'id',
  'designation',
  'consultingStatus',
  'validUntil',
  'lastFollowUpAt',
  'earliestCorrectionDue',
  'correctionsToVerify',
  'lastEligible',
  'officerEligible',
  'changedAt',
];

const withResult = (prefix, type) => (table) =>
  table
    .addColumn(`${prefix}ReportId`, type.text)
    .addColumn(`${prefix}Total`, type.real)
    .addColumn(`${prefix}Eligible`, type.integer)
    .addColumn(`${prefix}Verdict`, type.text)
    .addColumn(`${prefix}Type`, type.text)
    .addColumn(`${prefix}SubmittedAt`, type.text);

const startingAs = (value) => (column) => column.notNull().defaultTo(value);

async function createPremises(db, type) {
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
    .addColumn('changedAt', type.text, startingAs(''))
    .addColumn('designation', type.text, startingAs('none'))
    .addColumn('designatedFrom', type.text)
    .addColumn('validUntil', type.text)
    .addColumn('designationDecidedAt', type.text)
    .addColumn('designationEndedAt', type.text)
    .addColumn('consultingStatus', type.text, startingAs('notStarted'))
    .addColumn('openCorrections', type.integer, startingAs(0))
    .addColumn('correctionsToVerify', type.integer, startingAs(0))
    .addColumn('earliestCorrectionDue', type.text)
    .$call(withResult('last', type))
    .$call(withResult('officer', type))
    .addColumn('lastFollowUpAt', type.text)
    .addUniqueConstraint('premisesByNumber', ['localGovId', 'bizRegNo'])
    .execute();
  await db.schema
    .createIndex('premisesByName')
    .on('premises')
    .columns(['localGovId', 'searchKey', ...FILTERED_COLUMNS])
    .execute();
}

async function createDesignationActs(db, type) {
  await db.schema
    .createTable('designationActs')
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('number', type.integer, required)
    .addColumn('act', type.text, required)
    .addColumn('designation', type.text, required)
    .addColumn('designatedFrom', type.text)
    .addColumn('validUntil', type.text)
    .addColumn('reason', type.text, required)
    .addColumn('officerId', type.text, required)
    .addColumn('officerName', type.text, required)
    .addColumn('decidedAt', type.text, required)
    .addPrimaryKeyConstraint('designationActsInOrder', ['premisesId', 'number'])
    .execute();
}

export async function up(db, type) {
  await createPremises(db, type);
  await createDesignationActs(db, type);
}
