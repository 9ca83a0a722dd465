import { SIGNATURE_FIELDS } from '../../rules/assessments/signatures.js';
import { boolean, each, extend, listOf, nullable, number, object, text } from '../http/replies.js';

export const answerReply = object({
  ...each(text, 'itemCode', 'note'),
  ...each(nullable(text), 'verdict', 'correctBy'),
  ...each(nullable(boolean), 'bonusApplied', 'correctedOnSite'),
  score: nullable(number),
  photoIds: listOf(text),
});

export const signatureFields = each(
  nullable(object(each(text, 'kind', 'digest', 'drawing', 'name'))),
  ...SIGNATURE_FIELDS,
);

const mapOf = (value) => ({ type: 'object', additionalProperties: value });

const editsReply = object({
  last: mapOf(object({ by: text, count: number, updatedAt: text })),
  seen: mapOf(number),
});

export const assessmentReply = object({
  ...each(text, 'id', 'authorId', 'premisesId', 'premisesName', 'type', 'status'),
  ...each(text, 'startedAt', 'updatedAt', 'attendees'),
  ...signatureFields,
  submittedAt: nullable(text),
  templateVersion: number,
  templateId: text,
  answers: listOf(extend(answerReply, { updatedAt: text })),
  edits: nullable(editsReply),
});
