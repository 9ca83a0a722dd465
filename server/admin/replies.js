import { each, nullable, object, text } from '../http/replies.js';

export const auditEntryReply = object({
  ...each(text, 'id', 'localGovId', 'act', 'subject', 'createdAt'),
  ...each(nullable(text), 'actorId', 'actorName'),
});
