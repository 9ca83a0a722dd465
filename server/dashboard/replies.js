import { CONSULTING_STATUSES } from '../../rules/vocabulary.js';
import { upcomingReply } from '../appointments/replies.js';
import { boolean, each, extend, listOf, nullable, number, object, text } from '../http/replies.js';
import { premisesReply } from '../premises/replies.js';

const ineligibility = object({
  ...each(text, 'reportId', 'type', 'since'),
  ...each(number, 'total', 'basicFailures'),
});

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
  ineligible: listOf(extend(premisesReply, { ineligibility: nullable(ineligibility) })),
});

const task = object({ ...each(text, 'id', 'premisesId', 'name'), since: nullable(text) });
const tasks = listOf(object({ kind: text, count: number, items: listOf(task) }));

export const todayReply = object({
  appointments: listOf(
    extend(upcomingReply, {
      ...each(text, 'premisesId', 'premisesName', 'address', 'phone', 'officerId', 'officerName'),
      recorded: boolean,
    }),
  ),
  tasks: object({ mine: tasks, everyone: tasks }),
});
