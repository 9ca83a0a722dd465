import { sql } from 'kysely';

// Two premises may have one search key, so the list is ordered by it and by the id.
const LISTED = ['localGovId', 'searchKey', 'id', 'designation', 'consultingStatus'];

const INDEXES = {
  premisesByName: [LISTED],
  premisesByChange: [['localGovId', 'changedAt', 'searchKey', 'id']],
  premisesMaybeDue: [
    [...LISTED, 'earliestCorrectionDue', 'validUntil', 'lastFollowUpAt'],
    sql`"earliestCorrectionDue" is not null or "designation" = 'designated'`,
  ],
  premisesToVerify: [[...LISTED, 'correctionsToVerify'], sql`"correctionsToVerify" > 0`],
  premisesIneligible: [
    [...LISTED, 'lastEligible', 'officerEligible'],
    sql`"lastEligible" = 0 or "officerEligible" = 0`,
  ],
};

export async function up(db) {
  for (const [name, [columns, condition]] of Object.entries(INDEXES)) {
    await db.schema.dropIndex(name).execute();
    const index = db.schema.createIndex(name).on('premises').columns(columns);
    await (condition ? index.where(condition) : index).execute();
  }
}
