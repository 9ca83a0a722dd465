import { RESULT_FIELDS } from '../../rules/reports/report.js';
import { isWithheld, VOID_COLUMNS, voidOf, withheld } from '../voids/visibility.js';

const SHOWN_COLUMNS = [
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
];

/** What a list shows of a report: all but its answers. */
export const SUMMARY_COLUMNS = [...SHOWN_COLUMNS, ...VOID_COLUMNS];

/** Selected beside them, it gives a renamed premises' reports its present name too. */
export const nameNow = (eb) =>
  eb
    .selectFrom('premises')
    .select('premises.name')
    .whereRef('premises.id', '=', 'reports.premisesId')
    .as('nameNow');

export function toSummary(row) {
  const summary = { assessmentId: row.id, voided: voidOf(row) };
  for (const column of SHOWN_COLUMNS) summary[column] = row[column];
  if (row.nameNow && row.nameNow !== row.premisesName) summary.premisesNameNow = row.nameNow;
  summary.byConsultant = row.byConsultant === 1;
  summary.eligible = row.eligible === 1;
  summary.reasonDetails = JSON.parse(row.reasonDetails);
  summary.reasons = JSON.parse(row.reasons);
  return summary;
}

export const summaryFor = (user, row) =>
  isWithheld(user, row)
    ? withheld(row, { type: row.type, submittedAt: row.submittedAt })
    : toSummary(row);
