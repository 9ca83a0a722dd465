import { z } from 'zod';
import { LONG_TEXT_LIMIT, NAME_LIMIT, PHOTOS_PER_SESSION } from '../limits.js';
import { PROGRAMMES } from '../vocabulary.js';
import * as field from '../fields.js';

const link = field.recordId.nullable().default(null);

export const sessionSchema = z.object({
  premisesId: field.recordId,
  programme: field.choice(PROGRAMMES),
  date: field.day,
  step: field.requiredText(NAME_LIMIT),
  findings: field.requiredText(LONG_TEXT_LIMIT),
  recommendations: field.freeText(LONG_TEXT_LIMIT).default(''),
  final: z.boolean().default(false),
  photoIds: field.photoIds(PHOTOS_PER_SESSION).default([]),
  assessmentId: link,
  appointmentId: link,
  updatedAt: field.instant.optional(),
  revision: field.revision,
});

/** `today` gives the day in the government's zone: a record tells of a visit already made. */
export const sessionUpTo = (today) =>
  sessionSchema.extend({ date: field.day.refine((day) => day <= today(), 'dateInFuture') });
