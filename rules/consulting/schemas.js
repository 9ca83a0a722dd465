import { z } from 'zod';
import {
  LONG_TEXT_LIMIT,
  NAME_LIMIT,
  NOTE_LIMIT,
  PHOTOS_PER_SESSION,
  THINGS_PER_SESSION,
} from '../limits.js';
import { PROGRAMMES } from '../vocabulary.js';
import * as field from '../fields.js';
import { THING_STATES } from './thingsToDo.js';

const link = field.recordId.nullable().default(null);

const thing = z.object({
  id: field.recordId,
  text: field.requiredText(NOTE_LIMIT),
  dueOn: field.day.nullable().default(null),
  carried: z.boolean().default(false),
  state: field.choice(THING_STATES).default('open'),
});

const things = z
  .array(thing)
  .max(THINGS_PER_SESSION, 'tooManyThings')
  .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'repeatedThing');

const pair = z.object({ beforeId: field.recordId, afterId: field.recordId });

export const sessionSchema = z.object({
  premisesId: field.recordId,
  programme: field.choice(PROGRAMMES),
  date: field.day,
  step: field.requiredText(NAME_LIMIT),
  findings: field.requiredText(LONG_TEXT_LIMIT),
  recommendations: field.freeText(LONG_TEXT_LIMIT).default(''),
  final: z.boolean().default(false),
  photoIds: field.photoIds(PHOTOS_PER_SESSION).default([]),
  // An amendment that leaves one of these two out keeps the stored list.
  thingsToDo: things.optional(),
  photoPairs: z.array(pair).max(PHOTOS_PER_SESSION, 'tooManyPhotos').optional(),
  assessmentId: link,
  appointmentId: link,
  updatedAt: field.instant.optional(),
  revision: field.revision,
});

/** `today` gives the day in the government's zone: a record tells of a visit already made. */
export const sessionUpTo = (today) =>
  sessionSchema.extend({ date: field.day.refine((day) => day <= today(), 'dateInFuture') });
