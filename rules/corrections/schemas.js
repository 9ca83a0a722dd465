import { z } from 'zod';
import { NOTE_LIMIT, PHOTOS_PER_CORRECTION } from '../limits.js';
import * as field from '../fields.js';

/** Marking as fixed and reopening must say why. `revision` is the one that the sender saw. */
export const correctionMoveSchema = z
  .object({
    status: field.choice(['open', 'fixed', 'verified']),
    note: field.freeText(NOTE_LIMIT).default(''),
    photoIds: field.photoIds(PHOTOS_PER_CORRECTION).default([]),
    correctBy: field.day.nullish(),
    revision: z.int().min(1).optional(),
  })
  .refine(({ status, note }) => status === 'verified' || note.trim() !== '', {
    path: ['note'],
    error: 'required',
  });
