// A signature is `{kind, digest}`, with a `drawing` if it was drawn and a `name` if it was typed.
// Answers also change by merges and in other tabs, so nothing ever has to clear a signature: it
// counts only while its assessment still gives the `digest` that was signed.
import murmurHash from 'imurmurhash';
import { z } from 'zod';
import * as field from '../fields.js';
import { withoutStaleMarks } from './answerForm.js';
import { DRAWING_LIMIT, DRAWING_PATTERN } from './drawing.js';
import { statementOfAnswers, UNSIGNED } from './parts.js';

export const SIGNATURE_FIELDS = Object.keys(UNSIGNED);

/** What is recorded in place of the operator's signature. */
export const REASONS_UNSIGNED = ['declined', 'absent'];

export const SIGNER_NAME_LIMIT = 60;

export const typedNameSchema = z.object({ name: field.requiredText(SIGNER_NAME_LIMIT) });

const digest = z.string().regex(/^[a-z0-9]{1,16}$/);
const drawing = z.string().max(DRAWING_LIMIT, { abort: true }).regex(DRAWING_PATTERN);
const signed = [
  z.object({ kind: z.literal('drawn'), digest, drawing }),
  typedNameSchema.extend({ kind: z.literal('typed'), digest }),
];
const unsigned = z.object({ kind: z.enum(REASONS_UNSIGNED), digest });
const oneOf = (kinds) => z.discriminatedUnion('kind', kinds).nullable().default(null);

export const signatureSchemas = {
  operatorSignature: oneOf([...signed, unsigned]),
  officerSignature: oneOf(signed),
};

/** Names an assessment and what it would submit. It detects a change, and is no proof of who signed. */
export function digestOf({ id, answers }, items) {
  const itemsByCode = new Map(items.map((item) => [item.code, item]));
  const final = answers.map((answer) =>
    withoutStaleMarks(itemsByCode.get(answer.itemCode), answer),
  );
  return murmurHash(id + statementOfAnswers(final))
    .result()
    .toString(36);
}

/** Both signatures of an assessment, given with its `id`. One that no longer counts is null. */
export function signaturesOf(assessment, items) {
  if (assessment.type === 'self' || !SIGNATURE_FIELDS.some((name) => assessment[name]))
    return UNSIGNED;
  const current = digestOf(assessment, items);
  const ifCurrent = (signature) => (signature?.digest === current ? signature : null);
  return Object.fromEntries(SIGNATURE_FIELDS.map((name) => [name, ifCurrent(assessment[name])]));
}
