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

export const requestReply = object({
  ...each(text, 'id', 'status', 'note', 'createdAt'),
  isRenewal: boolean,
  ...each(nullable(text), 'answeredAt', 'answeredBy', 'reason'),
});

export const waitingRequestReply = object({
  ...each(text, 'id', 'premisesId', 'premisesName', 'note', 'createdAt'),
  ...each(nullable(text), 'renewsFrom', 'lastVerdict', 'lastType'),
  lastTotal: nullable(number),
});

export const certificateReply = object({
  ...each(text, 'name', 'address', 'issuedOn', 'designationNo'),
  ...each(nullable(text), 'designatedFrom', 'validUntil'),
});
