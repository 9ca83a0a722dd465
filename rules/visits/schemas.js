import { z } from 'zod';
import * as field from '../fields.js';

export const PREMISES_PER_PLAN = 200;

export const VISIT_STATUSES = ['planned', 'done', 'cancelled'];

export const planSchema = z.object({
  premisesIds: z
    .array(field.recordId, 'required')
    .min(1, 'required')
    .max(PREMISES_PER_PLAN, 'tooManyPremises')
    .transform((ids) => [...new Set(ids)]),
  date: field.day,
  officerId: field.recordId.nullish(),
});

export const visitEditSchema = z.object({
  date: field.day.optional(),
  officerId: field.recordId.optional(),
  revision: field.revision,
});

/** What is wrong with a day for a visit, if anything. */
export function visitDayProblem(date, today) {
  if (!field.day.safeParse(date).success) return 'invalidDate';
  return date < today ? 'dateInPast' : null;
}
