import { listVisits, matchingVisits } from '../../visits/read.js';
import { listQuery } from '../../visits/routes.js';
import { day, longText, rowEach, text, time, word } from '../columns.js';
import { countOf, filtersOf, PREMISES_COLUMNS, withPremises } from '../records.js';

export default {
  filters: filtersOf(listQuery),
  count: (db, user, filters) => countOf(matchingVisits(db, user, filters)),
  page: async (db, user, query) => withPremises(db, await listVisits(db, user, query)),

  ...rowEach([
    day('date'),
    ...PREMISES_COLUMNS,
    word('assessmentType', 'type'),
    word('visitStatus', 'status'),
    text('officerName'),
    time('submittedAt', ({ madeAt }) => madeAt),
    longText('reportId'),
  ]),
};
