import { itemInLanguage } from '../../rules/checklists/itemTexts.js';
import { CORRECTION_FIGURES, COVERAGE_FIGURES } from '../../rules/summary/figures.js';
import { LANGUAGES, REPORT_VERDICTS } from '../../rules/vocabulary.js';
import { each, extend, listOf, nullable, number, object, pageOf, text } from '../http/replies.js';

/** All that the summary says of a checklist item. */
export const itemHeading = (item) => ({
  itemCode: item.code,
  titles: Object.fromEntries(LANGUAGES.map((code) => [code, itemInLanguage(item, code).title])),
});

const item = object({ itemCode: text, titles: object(each(text, ...LANGUAGES)) });

const place = object({
  ...each(number, ...COVERAGE_FIGURES, 'assessed', 'eligible'),
  averageTotal: nullable(number),
});

export const summaryReply = object({
  today: text,
  reportCount: number,
  district: place,
  verdicts: object(each(number, ...REPORT_VERDICTS)),
  bands: listOf(object(each(number, 'floor', 'count'))),
  months: listOf(object({ month: text, ...each(number, 'reports', 'averageTotal') })),
  neighbourhoods: listOf(extend(place, { name: nullable(text) })),
  items: listOf(extend(item, each(number, 'assessed', 'short'))),
  selfComparison: object({
    ...each(number, 'compared', 'higher'),
    averageGap: nullable(number),
    items: listOf(extend(item, each(number, 'compared', 'overrated'))),
  }),
  corrections: object({
    ...each(number, ...CORRECTION_FIGURES),
    medianDaysToFix: nullable(number),
  }),
});

const report = object({ ...each(text, 'id', 'type', 'submittedAt', 'verdict'), total: number });

const entry = object({
  ...each(text, 'id', 'premisesId', 'name'),
  neighbourhood: nullable(text),
  report,
  claim: report,
  correction: extend(item, {
    ...each(text, 'id', 'status', 'openedAt'),
    correctBy: nullable(text),
    daysToFix: nullable(number),
  }),
});

export const listReply = extend(pageOf(entry), { total: number, item });

export const categoriesReply = object({ items: listOf(text) });
