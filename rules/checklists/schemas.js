import { z } from 'zod';
import { HELP_FIELDS, ITEM_TEXT_FIELDS, usualFindingsOf } from './itemTexts.js';
import { NOTE_LIMIT, TEMPLATE_ITEM_LIMIT } from '../limits.js';
import { GENERAL_TOTAL } from './templates.js';
import { countCharacters } from '../text.js';
import { AREAS, LANGUAGES } from '../vocabulary.js';
import * as field from '../fields.js';

export const ITEM_TEXT_LIMIT = 1000;
export const CHECKLIST_TEXT_LIMIT = 2_000_000;

const text = field.freeText(ITEM_TEXT_LIMIT);
const requiredText = field.requiredText(ITEM_TEXT_LIMIT);

const eachOptional = (keys, schema) =>
  z.object(Object.fromEntries(keys.map((key) => [key, schema.nullish()])));

// A chosen finding becomes the answer's note, so it must fit one.
const findings = text.refine(
  (usualFindings) =>
    usualFindingsOf({ usualFindings }).every((line) => countCharacters(line) <= NOTE_LIMIT),
  'findingTooLong',
);

const optionalTexts = (keys) =>
  Object.fromEntries(
    keys.map((key) => [key, (key === 'usualFindings' ? findings : text).nullish()]),
  );

// The shape only: `templateProblems` checks the items as a whole.
export const templateItemSchema = z.object({
  code: field.itemCode,
  area: field.choice(AREAS),
  maxScore: z
    .int('invalidMaxScore')
    .min(0, 'invalidMaxScore')
    .max(GENERAL_TOTAL, 'invalidMaxScore')
    .default(0),
  section: text.nullish(),
  title: requiredText,
  criterion: requiredText,
  standard: requiredText,
  improvementText: text.default(''),
  ...optionalTexts(['actionGuidance', ...HELP_FIELDS]),
  translations: eachOptional(LANGUAGES, z.object(optionalTexts(ITEM_TEXT_FIELDS))).nullish(),
});

const lengthOf = (items) =>
  items
    .flatMap((item) => [item, ...Object.values(item.translations ?? {})])
    .flatMap((texts) => ITEM_TEXT_FIELDS.map((name) => countCharacters(texts?.[name] ?? '')))
    .reduce((sum, length) => sum + length, 0);

export const publishSchema = z.object({
  items: z
    .array(templateItemSchema)
    .max(TEMPLATE_ITEM_LIMIT, 'tooManyItems')
    .refine((items) => lengthOf(items) <= CHECKLIST_TEXT_LIMIT, 'checklistTooLong'),
  basedOnVersion: field.templateVersion.optional(),
});
