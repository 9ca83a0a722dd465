import { boolean, each, listOf, nullable, number, object, text } from '../http/replies.js';

const numbersByName = { type: 'object', additionalProperties: number };
const term = nullable(
  object(each(nullable(text), 'designatedFrom', 'validUntil', 'designationNo')),
);
const named = { row: number, ...each(text, 'name', 'address') };

export const importReply = object({
  ...each(number, 'created', 'updated', 'unchanged', 'closed', 'skipped', 'problemRows'),
  skippedBecause: numbersByName,
  problems: listOf(object({ row: number, ...each(text, 'column', 'code', 'message') })),
  file: object({
    ...each(nullable(text), 'encoding', 'sheet'),
    ...each(number, 'otherSheets', 'headerRow'),
    headers: listOf(text),
    columns: numbersByName,
    looksDesignated: boolean,
  }),
  firstRows: listOf(
    object({
      ...named,
      ...each(text, 'outcome', 'phone'),
      ...each(nullable(text), 'licenceNo', 'bizRegNo', 'category', 'neighbourhood'),
      term,
    }),
  ),
  changes: listOf(
    object({
      ...named,
      term,
      fields: listOf(object({ field: text, ...each(nullable(text), 'from', 'to') })),
    }),
  ),
  unknown: listOf(object(named)),
  closings: listOf(object({ ...named, closedOn: text })),
});

export const progressReply = object(each(number, 'done', 'total'));
