import { z } from 'zod';
import * as field from '../fields.js';
import { NOTE_LIMIT } from '../limits.js';

/** For voiding a record, and for asking that one be voided. */
export const voidSchema = z.object({ reason: field.requiredText(NOTE_LIMIT) });

/** `id` is the new draft's. The device makes it, so that a repeated call makes one draft. */
export const copySchema = z.object({ id: field.recordId, premisesId: field.recordId });

/** A switch in a list's query. */
export const onlyIfTrue = field
  .choice(['true', 'false'])
  .transform((word) => word === 'true')
  .optional();
