import { z } from 'zod';
import * as field from '../fields.js';
import { NOTE_LIMIT, PHOTOS_PER_TICK } from '../limits.js';

/** `key` is an entry's, from the list. Without `photoIds`, its photos stay as they are. */
export const tickSchema = z.object({
  key: field.requiredText(NOTE_LIMIT),
  ticked: z.boolean(),
  photoIds: field.photoIds(PHOTOS_PER_TICK).optional(),
});
