// The list behind one figure of the area summary.
import { CORRECTION_FIGURES } from '../../../rules/summary/figures.js';
import { listBehind } from '../../summary/list.js';
import { figureQuery } from '../../summary/routes.js';
import { day, longText, number, rowEach, text, time, word } from '../columns.js';
import { PREMISES_COLUMNS, withPremises } from '../records.js';

const REPORT_COLUMNS = [
  time('submittedAt', ({ report }) => report.submittedAt),
  word('assessmentType', 'type', ({ report }) => report.type),
  word('verdict', 'verdict', ({ report }) => report.verdict),
  number('total', ({ report }) => report.total),
  longText('reportId', ({ report }) => report.id),
];

const COMPARISON_COLUMNS = [
  time('selfSubmittedAt', ({ claim }) => claim.submittedAt),
  number('selfTotal', ({ claim }) => claim.total),
  time('officerSubmittedAt', ({ report }) => report.submittedAt),
  number('officerTotal', ({ report }) => report.total),
];

const CORRECTION_COLUMNS = [
  text('itemCode', ({ correction }) => correction.itemCode),
  longText('itemTitle', ({ correction }, { language }) => correction.titles[language]),
  word('correctionStatus', 'status', ({ correction }) => correction.status),
  time('openedAt', ({ correction }) => correction.openedAt),
  day('correctBy', ({ correction }) => correction.correctBy),
  number('daysToFix', ({ correction: { daysToFix } }) => daysToFix && Number(daysToFix.toFixed(1))),
];

function columnsOf(figure) {
  if (['premises', 'signedIn', 'designated', 'expired'].includes(figure)) return [];
  if (['compared', 'higher', 'overrated'].includes(figure)) return COMPARISON_COLUMNS;
  return CORRECTION_FIGURES.includes(figure) ? CORRECTION_COLUMNS : REPORT_COLUMNS;
}

export default {
  filters: figureQuery,
  count: async (db, user, filters) => (await listBehind(db, user, { ...filters, limit: 1 })).total,
  page: async (db, user, query) => withPremises(db, await listBehind(db, user, query)),
  layoutFor: ({ figure }) => rowEach([...PREMISES_COLUMNS, ...columnsOf(figure)]),
};
