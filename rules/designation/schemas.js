import { z } from 'zod';
import { designationDecision } from './decisions.js';
import { NOTE_LIMIT } from '../limits.js';
import { DESIGNATIONS } from '../vocabulary.js';
import * as field from '../fields.js';

// The shape only: `designationDecision` checks the dates against the premises and today.
export const designationSchema = z.object({
  designation: field.choice(DESIGNATIONS),
  reason: field.requiredText(NOTE_LIMIT),
  designatedFrom: field.day.nullish(),
  validUntil: field.day.nullish(),
});

const requestOf = ({ choice, reason, designatedFrom, validUntil }) =>
  choice === 'revoke'
    ? { designation: 'revoked', reason }
    : { designation: 'designated', reason, designatedFrom: designatedFrom || null, validUntil };

/** The officer's form, which names a `choice` among those offered and yields the request. */
export function decisionFormSchema(premises, today, choices) {
  function checkDates(form, context) {
    if (form.choice === 'revoke') return;
    const { act, problems } = designationDecision(premises, requestOf(form), today);
    const tooEarly = form.choice === 'renew' && act !== 'renew';
    const found = {
      ...(tooEarly && { validUntil: 'notAfterCurrentEnd' }),
      ...problems,
      ...(!form.validUntil && { validUntil: 'required' }),
    };
    for (const [name, message] of Object.entries(found)) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  }
  const dayOrBlank = field.day.or(z.literal(''));
  const dates = { designatedFrom: dayOrBlank, validUntil: dayOrBlank };
  return designationSchema
    .pick({ reason: true })
    .extend({ choice: field.choice(choices), ...dates })
    .superRefine(checkDates)
    .transform(requestOf);
}
