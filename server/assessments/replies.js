import { boolean, each, listOf, nullable, number, object, text } from '../http/replies.js';

export const answerReply = object({
  ...each(text, 'itemCode', 'note'),
  ...each(nullable(text), 'verdict', 'correctBy'),
  ...each(nullable(boolean), 'bonusApplied', 'correctedOnSite'),
  score: nullable(number),
  photoIds: listOf(text),
});

export const assessmentReply = object({
  ...each(text, 'id', 'authorId', 'premisesId', 'premisesName', 'type', 'status'),
  ...each(text, 'startedAt', 'updatedAt', 'attendees'),
  submittedAt: nullable(text),
  templateVersion: number,
  answers: listOf(answerReply),
});
