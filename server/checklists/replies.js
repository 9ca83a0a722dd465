import { ITEM_TEXT_FIELDS } from '../../rules/checklists/itemTexts.js';
import { LANGUAGES } from '../../rules/vocabulary.js';
import { each, listOf, nullable, number, object, text } from '../http/replies.js';

const texts = each(nullable(text), ...ITEM_TEXT_FIELDS);

export const itemReply = object({
  ...each(text, 'code', 'area'),
  maxScore: number,
  ...texts,
  translations: nullable(object(each(nullable(object(texts)), ...LANGUAGES))),
});

export const templateReply = object({
  ...each(text, 'id', 'publishedAt'),
  version: number,
  items: listOf(itemReply),
  retiredCodes: listOf(text),
});

export const helpOfferReply = object({ items: listOf(itemReply) });
