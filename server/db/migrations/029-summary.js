import { marksLost } from '../../../rules/reports/marksLost.js';
import { updateEach } from '../updateEach.js';

const REPORTS_AT_ONCE = 500;

// Each gains the columns with which the dashboard's average, or the summary, reads it alone.
const INDEXES = {
  reportsByTime: [
    'reports',
    ['localGovId', 'submittedAt', 'id', 'total', 'voidedAt'],
    ['premisesId'],
  ],
  reportsByPremises: [
    'reports',
    [
      'premisesId',
      'localGovId',
      'submittedAt',
      'id',
      'type',
      'verdict',
      'arrival',
      'createdAt',
      'voidedAt',
    ],
    ['total', 'byConsultant', 'templateVersion', 'marksLost'],
  ],
  correctionsByPremises: [
    'corrections',
    ['premisesId', 'closedAt'],
    ['openedAt', 'fixedAt', 'status', 'correctBy', 'reportType'],
  ],
};

async function fillMarksLost(db) {
  const templates = await db.selectFrom('templates').selectAll().execute();
  const itemsOf = new Map(
    templates.map((row) => [`${row.localGovId}/${row.version}`, JSON.parse(row.items)]),
  );
  const briefOf = ({ id, localGovId, templateVersion, answers }) => ({
    id,
    marksLost: marksLost(itemsOf.get(`${localGovId}/${templateVersion}`), JSON.parse(answers)),
  });
  const reports = db
    .selectFrom('reports')
    .select(['id', 'localGovId', 'templateVersion', 'answers'])
    .orderBy('id')
    .limit(REPORTS_AT_ONCE);
  for (let rows = await reports.execute(); rows.length > 0;) {
    await updateEach(db, 'reports', rows.map(briefOf));
    rows = await reports.where('id', '>', rows.at(-1).id).execute();
  }
}

export async function up(db, type) {
  await db.schema
    .alterTable('reports')
    .addColumn('marksLost', type.text, (column) => column.notNull().defaultTo(''))
    .execute();
  await fillMarksLost(db);
  for (const [name, [table, ...columns]] of Object.entries(INDEXES)) {
    await db.schema.dropIndex(name).execute();
    await db.schema.createIndex(name).on(table).columns(columns.flat()).execute();
  }
  await db.schema
    .createIndex('premisesByCategory')
    .on('premises')
    .columns(['localGovId', 'category', 'searchKey', 'id', 'closedOn'])
    .where('category', 'is not', null)
    .execute();
}
