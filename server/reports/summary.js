import { RESULT_FIELDS } from '../../rules/reports/report.js';
import { isWithheld, VOID_COLUMNS, voidOf, withheld } from '../voids/visibility.js';

/** What a list shows of a report: all but its answers. */
export const SUMMARY_COLUMNS = [
  'id',
  'premisesId',
  'premisesName',
  'type',
  'authorId',
  'authorName',
  'byConsultant',
  'templateVersion',
  ...RESULT_FIELDS,
  'reasons',
  'submittedAt',
  'createdAt',
  ...VOID_COLUMNS,
];

/** Selected beside them, it gives a renamed premises' reports its present name too. */
export const nameNow = (eb) =>
  eb
    .selectFrom('premises')
    .select('premises.name')
    .whereRef('premises.id', '=', 'reports.premisesId')
    .as('nameNow');

// Spelt out, since copying by a list of names took a fifteenth of a list's time.
export const toSummary = (row) => ({
  id: row.id,
  assessmentId: row.id,
  premisesId: row.premisesId,
  premisesName: row.premisesName,
  premisesNameNow: row.nameNow === row.premisesName ? undefined : row.nameNow,
  type: row.type,
  authorId: row.authorId,
  authorName: row.authorName,
  byConsultant: row.byConsultant === 1,
  templateVersion: row.templateVersion,
  basicCompliant: row.basicCompliant,
  basicCorrections: row.basicCorrections,
  basicFailures: row.basicFailures,
  generalScore: row.generalScore,
  bonusEarned: row.bonusEarned,
  bonusScore: row.bonusScore,
  totalEarned: row.totalEarned,
  total: row.total,
  eligible: row.eligible === 1,
  verdict: row.verdict,
  reasonDetails: JSON.parse(row.reasonDetails),
  reasons: JSON.parse(row.reasons),
  submittedAt: row.submittedAt,
  createdAt: row.createdAt,
  voided: voidOf(row),
});

export const summaryFor = (user, row) =>
  isWithheld(user, row)
    ? withheld(row, { type: row.type, submittedAt: row.submittedAt })
    : toSummary(row);
