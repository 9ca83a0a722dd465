import { upcomingReply } from '../appointments/replies.js';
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
import { voidFields } from '../voids/visibility.js';

const thingFields = { ...each(text, 'id', 'text'), dueOn: nullable(text) };

/** A thing to do as it now stands. */
export const thingReply = object({
  ...thingFields,
  ...each(text, 'status', 'recordId', 'programme', 'setOn', 'lastNamedOn'),
  tickedAt: nullable(text),
  withdrawn: boolean,
  photoIds: listOf(text),
});

export const pairReply = object(each(text, 'beforeId', 'afterId'));

export const versionReply = object({
  ...each(text, 'programme', 'date', 'step', 'findings', 'recommendations', 'updatedAt'),
  ...each(nullable(text), 'assessmentId', 'appointmentId'),
  final: boolean,
  photoIds: listOf(text),
  thingsToDo: listOf(object({ ...thingFields, carried: boolean, state: text })),
  photoPairs: listOf(pairReply),
  ...revisionFields,
});

export const sessionReply = extend(versionReply, {
  ...each(text, 'id', 'premisesId', 'premisesName', 'officerId', 'officerName'),
  ...each(text, 'recordedAt', 'createdAt'),
  edited: boolean,
  ...each(nullable(text), 'readAt', 'enrolmentId'),
  ...voidFields,
});

export const wholeSessionReply = extend(sessionReply, {
  authorHasLeft: boolean,
  outcomes: listOf(thingReply),
  versions: listOf(versionReply),
  versionsCursor: nullable(text),
  report: nullable(object({ id: text, total: number, verdict: text })),
});

const visitReply = object({
  ...each(text, 'id', 'programme', 'date', 'step', 'recordedAt', 'createdAt'),
  ...each(boolean, 'final', 'withdrawn'),
  enrolmentId: nullable(text),
});

export const visitsFields = {
  visits: listOf(visitReply),
  ...each(number, 'earlierVisits', 'earlierRounds'),
};
const progress = object({ programme: text, status: text, ...visitsFields });

export const programmesReply = object({
  consultingStatus: text,
  programmes: listOf(
    extend(progress, {
      recommendations: text,
      thingsToDo: listOf(thingReply),
      enrolment: nullable(object({ id: text, officerId: nullable(text) })),
    }),
  ),
  earlierPhotos: listOf(object(each(text, 'id', 'date'))),
});

export const overviewReply = object({
  ...each(text, 'id', 'name', 'consultingStatus'),
  programmes: listOf(progress),
  appointments: listOf(upcomingReply),
});
