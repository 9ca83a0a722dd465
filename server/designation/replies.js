import { each, nullable, number, object, text } from '../http/replies.js';

export const decisionReply = object({
  number,
  ...each(text, 'act', 'designation', 'reason', 'officerName', 'decidedAt'),
  ...each(nullable(text), 'designatedFrom', 'validUntil'),
});
