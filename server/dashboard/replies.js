import { CONSULTING_STATUSES } from '../../rules/vocabulary.js';
import { each, listOf, nullable, number, object, text } from '../http/replies.js';
import { premisesReply } from '../premises/replies.js';

export const dashboardReply = object({
  ...each(
    number,
    'premisesCount',
    'dueCount',
    'toVerifyCount',
    'ineligibleCount',
    'numberClaimCount',
  ),
  consultingStatus: object(each(number, ...CONSULTING_STATUSES)),
  ...each(number, 'reportCount', 'averageDays'),
  averageTotal: nullable(number),
  averageFrom: text,
  ineligible: listOf(premisesReply),
});
