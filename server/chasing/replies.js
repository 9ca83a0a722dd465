import { CHASE_LISTS } from '../../rules/chasing/lists.js';
import { boolean, each, listOf, nullable, number, object, text } from '../http/replies.js';

export const chaseCountsReply = object(each(number, ...CHASE_LISTS));

export const chaseRowReply = object({
  ...each(text, 'id', 'name', 'phone'),
  since: nullable(text),
  usesApp: boolean,
  contacts: listOf(object(each(text, 'list', 'day', 'officerName'))),
});
