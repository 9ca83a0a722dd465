import { upcomingReply } from '../appointments/replies.js';
import { pairReply, thingReply, visitsFields } from '../consulting/replies.js';
import {
  boolean,
  each,
  extend,
  listOf,
  nullable,
  number,
  object,
  revisionFields,
  text,
} from '../http/replies.js';

export const enrolmentReply = object({
  ...each(text, 'id', 'localGovId', 'premisesId', 'premisesName', 'programme', 'status'),
  ...each(text, 'origin', 'note', 'reason', 'createdAt'),
  ...each(nullable(text), 'officerId', 'officerName', 'enrolledOn', 'stoppedAs', 'closedOn'),
  ...each(nullable(text), 'startedOn', 'endedOn', 'step', 'lastVisitOn'),
  ...each(number, 'year', 'visitCount'),
  ...each(boolean, 'stalled', 'officerHasLeft'),
  nextAppointment: nullable(upcomingReply),
  ...revisionFields,
});

const score = nullable(object({ ...each(text, 'id', 'type', 'submittedAt'), total: number }));

export const wholeEnrolmentReply = extend(enrolmentReply, {
  ...visitsFields,
  scores: object(each(score, 'first', 'last')),
});

export const closingReportReply = object({
  enrolment: enrolmentReply,
  scores: wholeEnrolmentReply.properties.scores,
  visits: listOf(
    object(each(text, 'id', 'date', 'step', 'officerName', 'findings', 'recommendations')),
  ),
  things: listOf(thingReply),
  pairs: listOf(pairReply),
});

export const enrolledReply = object({
  enrolledIds: { ...listOf(text), description: 'The ids of the premises that were enrolled' },
  skipped: listOf(object(each(text, 'premisesId', 'name', 'why'))),
});

export const tasksReply = object({
  ...each(number, 'applied', 'enrolled', 'stalled'),
  unenrolled: listOf(object(each(text, 'premisesId', 'premisesName', 'programme', 'startsAt'))),
});

const figures = object({
  ...each(number, 'enrolled', 'underWay', 'completed', 'withdrawn', 'scored', 'designated'),
  ...each(nullable(number), 'firstAverage', 'lastAverage', 'averageChange'),
});

export const yearReply = object({
  year: number,
  years: listOf(number),
  total: figures,
  programmes: listOf(extend(figures, { programme: text })),
});
