import { each, nullable, object, text } from '../http/replies.js';

export const auditEntryReply = object({
  ...each(text, 'id', 'localGovId', 'act', 'subject', 'createdAt'),
  ...each(nullable(text), 'actorId', 'actorName', 'accountName'),
});

export const securityEventReply = object({
  ...each(text, 'id', 'localGovId', 'userId', 'loginId', 'displayName'),
  ...each(text, 'kind', 'address', 'createdAt'),
  detail: nullable(text),
});
