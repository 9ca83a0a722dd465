import { answerReply } from '../assessments/replies.js';
import { itemReply } from '../checklists/replies.js';
import { boolean, each, listOf, nullable, number, object, text } from '../http/replies.js';

export const entryReply = object({
  ...each(text, 'kind', 'at', 'actorName', 'note'),
  ...each(nullable(text), 'reportId', 'reportType', 'correctBy'),
  revision: number,
  photoIds: listOf(text),
});

export const correctionReply = object({
  ...each(text, 'id', 'localGovId', 'premisesId', 'itemCode', 'status', 'reportId', 'reportType'),
  ...each(text, 'openedAt', 'foundAt', 'failedAt', 'revisedBy', 'revisedAt'),
  ...each(nullable(text), 'correctBy', 'fixedAt', 'closedAt'),
  ...each(number, 'revision', 'templateVersion'),
  ...each(boolean, 'byOfficer', 'isRepeat'),
  answer: answerReply,
  item: itemReply,
  history: listOf(entryReply),
  ...each(number, 'historyCount', 'foundCount'),
  historyCursor: nullable(text),
});
