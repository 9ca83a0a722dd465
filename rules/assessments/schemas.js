import { z } from 'zod';
import { NOTE_LIMIT, PHOTOS_PER_ANSWER, TEMPLATE_ITEM_LIMIT } from '../limits.js';
import { ASSESSMENT_TYPES, BASIC_VERDICTS } from '../vocabulary.js';
import * as field from '../fields.js';
import { signatureSchemas } from './signatures.js';

// The shape only: `answerProblems` checks answers against their template.
const answerSchema = z.object({
  itemCode: field.itemCode,
  verdict: field.choice(BASIC_VERDICTS).nullish(),
  score: z.number('scoreNotANumber').nullish(),
  bonusApplied: z.boolean().nullish(),
  note: field.freeText(NOTE_LIMIT).default(''),
  photoIds: field.photoIds(PHOTOS_PER_ANSWER).optional(),
  correctedOnSite: z.boolean().nullish(),
  correctBy: field.day.nullish(),
  updatedAt: field.instant.optional(),
});

const MOST_WRITERS = 1000;
const writer = z.string().regex(/^[a-z0-9]{1,16}$/);
const count = z.int().positive();

// merge.js describes these.
export const seenSchema = z
  .record(writer, count)
  .refine((seen) => Object.keys(seen).length <= MOST_WRITERS);

const editsSchema = z.object({
  last: z.record(z.string(), z.object({ by: writer, count, updatedAt: field.instant })),
  seen: seenSchema,
});

export const draftSchema = z.object({
  premisesId: field.recordId,
  templateVersion: field.templateVersion,
  // A restore can free a version's number for another checklist, but never its id.
  templateId: field.recordId.optional(),
  type: field.choice(ASSESSMENT_TYPES),
  answers: z.array(answerSchema).max(TEMPLATE_ITEM_LIMIT, 'tooManyAnswers'),
  attendees: field.freeText(NOTE_LIMIT).default(''),
  ...signatureSchemas,
  startedAt: field.instant,
  updatedAt: field.instant,
  edits: editsSchema.nullish(),
});

export const submissionSchema = draftSchema.extend({
  submittedAt: field.instant.optional(),
  // The user has chosen this version over a stored draft that differs.
  replacesDraft: z.boolean().optional(),
});
