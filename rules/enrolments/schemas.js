import { z } from 'zod';
import * as field from '../fields.js';
import { ENROLLED_AT_ONCE, NOTE_LIMIT } from '../limits.js';
import { PROGRAMMES } from '../vocabulary.js';
import { NEEDS_REASON } from './moves.js';

export const programme = field.choice(PROGRAMMES);
export const year = z.int('invalidChoice').min(1970, 'invalidChoice').max(2999, 'invalidChoice');

const note = field.freeText(NOTE_LIMIT).default('');

/** Who is in charge, and for which year it counts. */
export const termsSchema = z.object({ officerId: field.recordId, year });

const anyTerms = termsSchema.partial();

export const applicationSchema = z.object({ programme, note });

const listOfPremises = (one) =>
  z.array(one).min(1, 'noPremises').max(ENROLLED_AT_ONCE, 'tooManyPremises');

export const enrolSchema = anyTerms.extend({
  programme,
  premisesIds: listOfPremises(field.recordId),
});

/** The same from a form, which holds each premises' name as well. */
export const enrolFormSchema = termsSchema
  .extend({ programme, premises: listOfPremises(z.object({ id: field.recordId })) })
  .transform(({ premises, ...terms }) => ({ ...terms, premisesIds: premises.map(({ id }) => id) }));

export const enrolmentEditSchema = anyTerms.extend({ revision: field.revision });

export const enrolmentMoveSchema = enrolmentEditSchema
  .extend({
    status: field.choice(['enrolled', 'declined', 'withdrawn', 'cancelled']),
    reason: note,
  })
  .refine(({ status, reason }) => !NEEDS_REASON.includes(status) || reason.trim() !== '', {
    path: ['reason'],
    message: 'required',
  });
