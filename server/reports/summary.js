import { RESULT_FIELDS } from '../../rules/reports/report.js';

/** What a list shows of a report: all but its answers. */
export const SUMMARY_COLUMNS = [
  'id',
  'premisesId',
  'premisesName',
  'type',
  'authorId',
  'authorName',
  'templateVersion',
  ...RESULT_FIELDS,
  'reasons',
  'submittedAt',
  'createdAt',
];

export function toSummary(row) {
  const summary = { assessmentId: row.id };
  for (const column of SUMMARY_COLUMNS) summary[column] = row[column];
  summary.eligible = row.eligible === 1;
  summary.reasonDetails = JSON.parse(row.reasonDetails);
  summary.reasons = JSON.parse(row.reasons);
  return summary;
}
