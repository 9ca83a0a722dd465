// A row for each item of each report, in two parts: the report's cells, and the item's with its
// answer. A year has over a million rows but few different parts, so rows share them.
import { answersByCode, fallsShort } from '../../../rules/assessments/answers.js';
import { titleInLanguage } from '../../../rules/checklists/itemTexts.js';
import { loadTemplate } from '../../checklists/templates.js';
import { matchingReports, reportPage } from '../../reports/list.js';
import { listQuery } from '../../reports/routes.js';
import { isWithheld } from '../../voids/visibility.js';
import { cellsOf, day, flag, longText, number, text, time, word } from '../columns.js';
import { filtersOf, PREMISES_NAME_COLUMNS, withItems, withPremises } from '../records.js';

const FETCHED = [
  ...['id', 'premisesId', 'submittedAt', 'type', 'templateVersion'],
  ...['authorId', 'voidedAt', 'answers'],
];

const REPORT_COLUMNS = [
  longText('reportId', ({ id }) => id),
  time('submittedAt'),
  ...PREMISES_NAME_COLUMNS,
  word('assessmentType', 'type'),
  time('voidedAt'),
];

/** Of a record with an `item` and its `answer`. */
export const ITEM_COLUMNS = [
  word('area', 'area', ({ item }) => item.area),
  text('itemCode', ({ item }) => item.code),
  longText('itemTitle', ({ item }, { language }) => titleInLanguage(item, language)),
  word('result', 'result', resultOf),
  number('score', scoreOf),
  number('maxScore', ({ item }) => (item.area === 'basic' ? null : item.maxScore)),
];

const ANSWER_COLUMNS = [
  ...ITEM_COLUMNS,
  longText('note', ({ answer }) => answer?.note),
  flag('correctedOnSite', ({ answer }) => answer?.correctedOnSite || null),
  day('correctBy', ({ answer }) => answer?.correctBy),
];

function resultOf({ item, answer }) {
  if (item.area === 'basic') return answer.verdict;
  if (item.area === 'common') return answer?.bonusApplied ? 'applied' : 'notApplied';
  return fallsShort(item, answer) ? 'short' : 'full';
}

function scoreOf({ item, answer }) {
  if (item.area === 'common') return answer?.bonusApplied ? item.maxScore : 0;
  return answer.score;
}

/** Gives the cells of an answer to an item. Those of a bare verdict or score are made once. */
function answerCells(reader) {
  const byItem = new WeakMap();
  return (item, answer) => {
    const isBare = !answer?.note && !answer?.correctedOnSite && !answer?.correctBy;
    if (!isBare) return cellsOf(ANSWER_COLUMNS, { item, answer }, reader);
    const known = byItem.get(item) ?? byItem.set(item, new Map()).get(item);
    const given = answer?.verdict ?? answer?.score ?? answer?.bonusApplied;
    if (!known.has(given)) known.set(given, cellsOf(ANSWER_COLUMNS, { item, answer }, reader));
    return known.get(given);
  };
}

const shownTo = (user, reports) => reports.filter((report) => !isWithheld(user, report));

export default {
  filters: filtersOf(listQuery),
  pageSize: 250,

  async count(db, user, filters) {
    const alike = ['templateVersion', ...(filters.voided ? ['voidedAt', 'authorId'] : [])];
    const groups = await matchingReports(db, user, filters)
      .select((eb) => [...alike, eb.fn.countAll().as('count')])
      .groupBy(alike)
      .execute();
    let rows = 0;
    for (const { templateVersion, count } of shownTo(user, groups)) {
      rows += count * (await loadTemplate(db, user.localGovId, templateVersion)).items.length;
    }
    return rows;
  },

  async page(db, user, query) {
    const { items, nextCursor } = await reportPage(db, user, query, FETCHED);
    return withItems(db, user, await withPremises(db, { items: shownTo(user, items), nextCursor }));
  },

  columns: [...REPORT_COLUMNS, ...ANSWER_COLUMNS],

  rowsOf(reader) {
    const cellsFor = answerCells(reader);
    return (report) => {
      const reportCells = cellsOf(REPORT_COLUMNS, report, reader);
      const answers = answersByCode(JSON.parse(report.answers));
      return report.items.map((item) => [reportCells, cellsFor(item, answers.get(item.code))]);
    };
  },
};
