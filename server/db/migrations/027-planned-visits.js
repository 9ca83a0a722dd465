import { sql } from 'kysely';
import { addRevisionColumns, belongsTo, primaryKey, required } from '../columns.js';

const LISTED = [
  ...['localGovId', 'searchKey', 'id', 'designation', 'consultingStatus'],
  ...['closedOn', 'neighbourhood', 'officerId'],
];
const OFFICER_RESULT = ['officerEligible', 'officerTotal', 'officerSubmittedAt'];

// A view's index also holds what the view is ordered by.
const LIST_INDEXES = {
  premisesMaybeDue: [
    ['earliestCorrectionDue', 'validUntil', 'lastFollowUpAt', ...OFFICER_RESULT],
    sql`"earliestCorrectionDue" is not null or "designation" = 'designated'`,
  ],
  premisesIneligible: [
    ['lastEligible', 'lastTotal', 'lastSubmittedAt', ...OFFICER_RESULT],
    sql`"lastEligible" = 0 or "officerEligible" = 0`,
  ],
  premisesToDecide: [['decisionAwaited'], sql`"decisionAwaited" = 1`],
};

export async function up(db, type) {
  await db.schema
    .createTable('plannedVisits')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, belongsTo('governments'))
    .addColumn('premisesId', type.text, belongsTo('premises'))
    .addColumn('officerId', type.text, belongsTo('users'))
    .addColumn('date', type.text, required)
    // Sorts a day's visits in the order in which they were picked.
    .addColumn('place', type.text, required)
    // How many reports the premises had received: a later one ends the plan.
    .addColumn('reportsSeen', type.integer, required)
    .addColumn('createdAt', type.text, required)
    .addColumn('cancelledAt', type.text)
    .execute();
  await addRevisionColumns(db, type, 'plannedVisits');
  const index = (name, table, columns) => db.schema.createIndex(name).on(table).columns(columns);
  await index('plannedVisitsByDay', 'plannedVisits', ['localGovId', 'date', 'place']).execute();
  await index('plannedVisitsByPremises', 'plannedVisits', ['premisesId', 'localGovId']).execute();
  await index('reportsEndingPlans', 'reports', [
    'premisesId',
    'arrival',
    'submittedAt',
    'id',
    'type',
    'byConsultant',
    'voidedAt',
  ])
    .where(sql`"type" != 'self' and "byConsultant" = 0 and "voidedAt" is null`)
    .execute();

  for (const [name, [columns, condition]] of Object.entries(LIST_INDEXES)) {
    await db.schema.dropIndex(name).ifExists().execute();
    await index(name, 'premises', [...LISTED, ...columns])
      .where(condition)
      .execute();
  }
}
