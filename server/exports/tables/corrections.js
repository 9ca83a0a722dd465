import { isOverdue } from '../../../rules/corrections/moves.js';
import * as field from '../../../rules/fields.js';
import { correctionFilters, correctionPage, matchingCorrections } from '../../corrections/list.js';
import { fromRow } from '../../corrections/rows.js';
import { matchingPremises } from '../../premises/search.js';
import { day, flag, longText, rowEach, time, word } from '../columns.js';
import { countOf, givenOf, PREMISES_COLUMNS, withItems, withPremises } from '../records.js';
import { ITEM_COLUMNS } from './answers.js';
import premises, { searching } from './premises.js';

/** The Premises list's filters choose the corrections at the premises that it shows. */
function chosenCorrections(db, user, filters) {
  const corrections = matchingCorrections(db, user, filters);
  const given = givenOf(premises.filters, filters);
  if (!given) return corrections;
  const listed = matchingPremises(db, user, searching(given)).select('premises.id');
  return corrections.where('corrections.premisesId', 'in', listed);
}

export default {
  filters: premises.filters.extend({ ...correctionFilters, premisesId: field.recordId.optional() }),
  count: (db, user, filters) => countOf(chosenCorrections(db, user, filters)),

  async page(db, user, query) {
    const rows = await correctionPage(chosenCorrections(db, user, query), query);
    const page = await withItems(db, user, rows);
    const items = page.items.map((row) => ({
      ...fromRow(row),
      item: row.items.find(({ code }) => code === row.itemCode),
    }));
    return withPremises(db, { ...page, items });
  },

  ...rowEach([
    time('openedAt'),
    ...PREMISES_COLUMNS,
    ...ITEM_COLUMNS,
    longText('finding', ({ answer }) => answer.note),
    word('correctionStatus', 'status'),
    day('correctBy'),
    flag('overdue', (correction, { today }) => isOverdue(correction, today)),
    time('fixedAt'),
    time('closedAt'),
    word('assessmentType', 'type', ({ reportType }) => reportType),
    longText('reportId'),
  ]),
};
