import { sql } from 'kysely';

export const changesStanding = true;

const COLUMNS = { premises: ['unreadSince', 'selfSubmittedAt'], plannedVisits: ['endedAt'] };

const FILTERED = [
  'id',
  'designation',
  'consultingStatus',
  'closedOn',
  'neighbourhood',
  'officerId',
];
const LISTED = ['localGovId', 'searchKey', ...FILTERED];
const OFFICER_RESULT = ['officerEligible', 'officerTotal', 'officerSubmittedAt'];

// By table and name: the columns and any condition. Each holds all that its lists and counts read.
const INDEXES = {
  premises: {
    premisesUnread: [
      ['localGovId', 'unreadSince', 'id', 'closedOn', 'officerId'],
      sql`"unreadSince" is not null`,
    ],
    premisesByDeadline: [
      ['localGovId', 'earliestCorrectionDue', ...FILTERED, ...OFFICER_RESULT, 'searchKey'],
      sql`"earliestCorrectionDue" is not null`,
    ],
    premisesCounted: [
      [
        ...['localGovId', 'neighbourhood', 'closedOn', 'consultingStatus', 'designation'],
        ...['officerId', 'earliestCorrectionDue', 'validUntil', 'lastFollowUpAt'],
        ...['officerEligible', 'selfSubmittedAt'],
      ],
    ],
    premisesMaybeDue: [
      [
        ...LISTED,
        'earliestCorrectionDue',
        'validUntil',
        'lastFollowUpAt',
        ...OFFICER_RESULT,
        'changedAt',
      ],
      sql`"earliestCorrectionDue" is not null or "designation" = 'designated'`,
    ],
    premisesToVerify: [
      [...LISTED, 'correctionsToVerify', 'changedAt'],
      sql`"correctionsToVerify" > 0`,
    ],
    premisesToDecide: [
      [...LISTED, 'decisionAwaited', 'failedFollowUpAt'],
      sql`"decisionAwaited" = 1`,
    ],
    premisesToRevisit: [
      [
        ...['localGovId', 'officerEligible', 'designation', 'officerSubmittedAt'],
        ...['officerReportId', 'id', 'closedOn', 'officerId'],
      ],
      sql`"officerEligible" = 0`,
    ],
  },
  plannedVisits: {
    plannedVisitsByDay: [
      ['localGovId', 'date', 'place', 'id', 'cancelledAt', 'endedAt', 'officerId'],
    ],
    plannedVisitsByPremises: [['premisesId', 'localGovId', 'cancelledAt', 'endedAt']],
  },
  corrections: {
    // Without the government second, SQLite walks all of its corrections to find one premises'.
    correctionsByPremises: [
      [
        ...['premisesId', 'localGovId', 'openedAt', 'id'],
        ...['closedAt', 'fixedAt', 'status', 'correctBy', 'reportType'],
      ],
    ],
  },
  designationActs: {
    designationActsByNumber: [['designationNo', 'premisesId'], sql`"designationNo" is not null`],
  },
  users: { usersByPremises: [['premisesId', 'hasSignedIn', 'active', 'passwordIssuedAt']] },
};

export async function up(db, type) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const name of columns)
      await db.schema.alterTable(table).addColumn(name, type.text).execute();
  }
  for (const [table, indexes] of Object.entries(INDEXES)) {
    for (const [name, [columns, condition]] of Object.entries(indexes)) {
      await db.schema.dropIndex(name).ifExists().execute();
      const index = db.schema.createIndex(name).on(table).columns(columns);
      await (condition ? index.where(condition) : index).execute();
    }
  }
}
