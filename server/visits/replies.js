import { each, nullable, object, revisionFields, text } from '../http/replies.js';

export const plannedVisitReply = object({
  ...each(text, 'id', 'premisesId', 'premisesName', 'address', 'phone', 'designation'),
  ...each(text, 'date', 'officerId', 'officerName', 'type', 'status', 'createdAt'),
  ...each(nullable(text), 'neighbourhood', 'reportId', 'madeAt'),
  ...revisionFields,
});
