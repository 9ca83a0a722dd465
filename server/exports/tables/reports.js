import { listReports, matchingReports } from '../../reports/list.js';
import { listQuery } from '../../reports/routes.js';
import { longText, number, rowEach, text, time, word } from '../columns.js';
import { countOf, filtersOf, PREMISES_COLUMNS, VOID_COLUMNS, withPremises } from '../records.js';

export default {
  filters: filtersOf(listQuery),
  count: (db, user, filters) => countOf(matchingReports(db, user, filters)),
  page: async (db, user, query) => withPremises(db, await listReports(db, user, query)),

  ...rowEach([
    time('submittedAt'),
    ...PREMISES_COLUMNS,
    word('assessmentType', 'type'),
    text('authorName'),
    word('verdict', 'verdict'),
    number('total'),
    number('generalScore'),
    number('bonusScore'),
    number('basicCompliant'),
    number('basicCorrections'),
    number('basicFailures'),
    number('templateVersion'),
    ...VOID_COLUMNS,
    longText('reportId', ({ id }) => id),
  ]),
};
