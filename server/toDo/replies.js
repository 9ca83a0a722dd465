import { answerReply } from '../assessments/replies.js';
import { itemReply } from '../checklists/replies.js';
import { thingReply } from '../consulting/replies.js';
import { correctionReply } from '../corrections/replies.js';
import { boolean, each, listOf, nullable, number, object, text } from '../http/replies.js';

const result = { total: number, verdict: text };

const entry = object({
  key: text,
  ...each(boolean, 'done', 'optional', 'awaited'),
  points: number,
  item: itemReply,
  answer: answerReply,
  correction: correctionReply,
  thing: thingReply,
});

export const toDoReply = object({
  report: nullable(object({ ...each(text, 'id', 'type', 'submittedAt'), ...result })),
  outlook: nullable(object(result)),
  entries: listOf(entry),
});

export const newsReply = object(
  each(object({ count: number, id: nullable(text) }), 'reports', 'records', 'visits', 'sentBack'),
);
