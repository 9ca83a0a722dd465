import { z } from 'zod';
import { designationDecision } from './acts.js';
import { NO_TERM } from './decisions.js';
import { NAME_LIMIT, NOTE_LIMIT } from '../limits.js';
import { DESIGNATIONS } from '../vocabulary.js';
import * as field from '../fields.js';

const blankAsNull = (value) => (value?.trim?.() === '' ? null : value);
const ifKnown = (schema) => z.preprocess(blankAsNull, schema.nullish()).optional();

/** The shape only: the functions of acts.js check the dates against the premises and today. */
export const enteredTerm = {
  designatedFrom: ifKnown(field.day),
  validUntil: ifKnown(field.day),
  designationNo: ifKnown(field.freeText(NAME_LIMIT).transform((text) => text.trim())),
};

export const designationSchema = z.object({
  designation: field.choice(DESIGNATIONS),
  act: field.choice(['designate', 'renew', 'keep']).optional(),
  reason: field.requiredText(NOTE_LIMIT),
  ...enteredTerm,
  revision: field.revision,
});

export const newRequestSchema = z.object({ note: field.freeText(NOTE_LIMIT).default('') });

export const refusalSchema = designationSchema.pick({ reason: true });

function requestOf({ choice, reason, vouches, ...term }, premises) {
  if (choice === 'revoke') return { designation: 'revoked', reason };
  const request = { designation: 'designated', act: choice, reason };
  const isAsStored = ['designatedFrom', 'validUntil'].every((day) => term[day] === premises[day]);
  // Dates that were only left in their fields must not pass for an officer's word.
  if (choice === 'keep' && isAsStored && !vouches) {
    return { ...request, designationNo: term.designationNo };
  }
  return { ...request, ...term };
}

/** The officer's form, which names a `choice` among those offered and yields the request. */
export function decisionFormSchema(premises, today, choices) {
  function checkDates(values, context) {
    if (values.choice === 'revoke') return;
    const { problems } = designationDecision(premises, requestOf(values, premises), today);
    const mayBeUnknown = values.choice === 'keep' && (premises.termAssumed || !premises.validUntil);
    const found = {
      ...problems,
      ...(!values.validUntil && !mayBeUnknown && { validUntil: 'required' }),
    };
    for (const [name, message] of Object.entries(found)) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  }
  const form = designationSchema
    .pick({ reason: true })
    .extend({ choice: field.choice(choices), vouches: z.boolean(), ...enteredTerm })
    .superRefine(checkDates)
    .transform((values) => requestOf(values, premises));
  // A revocation hides the term's fields, so what was left in them must not hold it up.
  const shown = (values) => (values.choice === 'revoke' ? { ...values, ...NO_TERM } : values);
  return z.preprocess(shown, form);
}
