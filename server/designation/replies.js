import { boolean, each, nullable, number, object, text } from '../http/replies.js';

export const termFields = {
  ...each(nullable(text), 'designatedFrom', 'validUntil', 'designationNo'),
  termAssumed: boolean,
};

export const decisionReply = object({
  number,
  ...each(text, 'act', 'designation', 'reason', 'officerName', 'decidedAt'),
  ...termFields,
});
