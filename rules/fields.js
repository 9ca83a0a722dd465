// Each message is a problem code: the server spells it out, and the app words it for the reader.
import { z } from 'zod';
import { countCharacters } from './text.js';

// PostgreSQL stores no NUL, and neither engine keeps half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

const missingOr = (code) => ({ error: (issue) => (issue.input == null ? 'required' : code) });

// Years outside this range are slips of the hand, and would not sort as text.
const inKnownYears = (text) => text >= '1970' && text < '3000';

/** Free text, kept as typed. */
export const freeText = (limit) =>
  z
    .string(missingOr('notText'))
    .refine((text) => text.length <= limit || countCharacters(text) <= limit, 'textTooLong')
    .refine((text) => !UNSTORABLE.test(text), 'textHasBrokenCharacter');

export const requiredText = (limit) =>
  freeText(limit).refine((text) => text.trim() !== '', 'required');

export const recordId = z.string(missingOr('invalidId')).regex(/^[\w-]{1,64}$/, 'invalidId');

export const itemCode = z
  .string(missingOr('invalidItemCode'))
  .regex(/^[A-Za-z0-9][\w.-]{0,31}$/, 'invalidItemCode');

export const templateVersion = z.int(missingOr('invalidVersion')).min(1).max(1_000_000);

export const day = z.iso.date(missingOr('invalidDate')).refine(inKnownYears, 'invalidDate');

export const month = z
  .string('invalidMonth')
  .refine((text) => day.safeParse(`${text}-01`).success, 'invalidMonth');

/** Any ISO instant with a zone, as UTC with milliseconds, so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true, ...missingOr('invalidTime') })
  .transform((text) => new Date(text).toISOString())
  .refine(inKnownYears, 'invalidTime');

export const choice = (values) => z.enum(values, missingOr('invalidChoice'));

export const photoIds = (limit) =>
  z
    .array(recordId)
    .max(limit, 'tooManyPhotos')
    .refine((ids) => new Set(ids).size === ids.length, 'repeatedPhoto');

/** The revision of a record that the sender of an edit saw. */
export const revision = z.int32('invalidRevision').min(1, 'invalidRevision').optional();
