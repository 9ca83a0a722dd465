import { answerReply, signatureFields } from '../assessments/replies.js';
import { itemReply } from '../checklists/replies.js';
import { boolean, each, extend, listOf, nullable, number, object, text } from '../http/replies.js';
import { voidFields } from '../voids/visibility.js';

const heading = object({ ...each(text, 'id', 'type', 'submittedAt', 'verdict'), total: number });

const figures = each(number, 'generalScore', 'bonusScore', 'basicFailures', 'basicCorrections');

export const reportSummaryReply = extend(heading, {
  ...each(text, 'assessmentId', 'premisesId', 'premisesName', 'authorId', 'authorName'),
  premisesNameNow: { ...text, description: 'Only if the premises has been renamed since' },
  ...figures,
  ...each(number, 'templateVersion', 'basicCompliant', 'bonusEarned', 'totalEarned'),
  ...each(boolean, 'eligible', 'byConsultant'),
  reasons: listOf(text),
  reasonDetails: listOf(object({ kind: text, itemCode: text, total: number, passMark: number })),
  createdAt: text,
  ...voidFields,
});

const comparison = object({
  since: heading,
  ...each(listOf(text), 'resolved', 'claimed', 'stillOpen', 'new', 'noLongerChecked'),
  droppedItems: listOf(itemReply),
});

const answer = nullable(answerReply);
const differences = listOf(object({ itemCode: text, maxScore: number, answer }));

export const reportReply = extend(reportSummaryReply, {
  ...each(text, 'bizRegNo', 'startedAt', 'attendees'),
  ...signatureFields,
  answers: listOf(answerReply),
  items: listOf(extend(itemReply, { answer, violationText: nullable(text) })),
  previous: nullable(extend(heading, { change: object({ total: number, ...figures }) })),
  trend: listOf(heading),
  comparison: nullable(comparison),
  selfComparison: nullable(object({ since: heading, differences })),
  corrections: object(each(number, 'total', 'verified', 'resolved')),
  mended: listOf(object(each(text, 'itemCode', 'status'))),
  repeats: listOf(text),
  voidRequest: nullable(object(each(text, 'at', 'reason'))),
});
