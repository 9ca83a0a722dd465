import { z } from 'zod';
import { NOTE_LIMIT } from '../limits.js';
import { DESIGNATIONS } from '../vocabulary.js';
import * as field from './fields.js';

// The shape only: `designationAct` checks the dates against the premises and today.
export const designationSchema = z.object({
  designation: field.choice(DESIGNATIONS),
  reason: field.requiredText(NOTE_LIMIT),
  designatedFrom: field.day.nullish(),
  validUntil: field.day.nullish(),
});
