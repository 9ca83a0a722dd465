import { sql } from 'kysely';
import { isPostgres } from '../engine.js';

// With all that a list filters by in its index, it opens only the rows that it returns.
const LISTED = ['localGovId', 'searchKey', 'designation', 'consultingStatus'];

// A view's index holds only the premises that can be in it. To use one, a query must repeat its
// condition word for word, as premises/search.js does.
const VIEW_INDEXES = {
  premisesMaybeDue: [
    sql`"earliestCorrectionDue" is not null or "designation" = 'designated'`,
    ['earliestCorrectionDue', 'validUntil', 'lastFollowUpAt'],
  ],
  premisesToVerify: [sql`"correctionsToVerify" > 0`, ['correctionsToVerify']],
  premisesIneligible: [
    sql`"lastEligible" = 0 or "officerEligible" = 0`,
    ['lastEligible', 'officerEligible'],
  ],
};

async function replaceIndex(db, name, table, columns) {
  await db.schema.dropIndex(name).execute();
  await db.schema.createIndex(name).on(table).columns(columns).execute();
}

export async function up(db) {
  await replaceIndex(db, 'premisesByName', 'premises', LISTED);
  await db.schema
    .createIndex('premisesByChange')
    .on('premises')
    .columns(['localGovId', 'changedAt', 'searchKey'])
    .execute();
  for (const [name, [condition, columns]] of Object.entries(VIEW_INDEXES)) {
    const index = db.schema.createIndex(name).on('premises');
    await index
      .columns([...LISTED, ...columns])
      .where(condition)
      .execute();
  }
  await replaceIndex(db, 'reportsByPremises', 'reports', [
    ...['premisesId', 'submittedAt', 'id'],
    ...['localGovId', 'type', 'verdict', 'arrival'],
  ]);
  // PostgreSQL answers from an index alone only for pages vacuumed since they last changed. By
  // default it waits until a fifth of the rows have changed, and by then nearly every page has.
  if (isPostgres(db)) {
    await sql`alter table premises set (autovacuum_vacuum_scale_factor = 0.002)`.execute(db);
  }
}
