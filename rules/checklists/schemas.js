import { z } from 'zod';
import { ITEM_TEXT_FIELDS } from './itemTexts.js';
import { TEMPLATE_ITEM_LIMIT } from '../limits.js';
import { GENERAL_TOTAL } from './templates.js';
import { AREAS, LANGUAGES } from '../vocabulary.js';
import * as field from '../fields.js';

export const ITEM_TEXT_LIMIT = 1000;

const text = field.freeText(ITEM_TEXT_LIMIT);
const requiredText = field.requiredText(ITEM_TEXT_LIMIT);

const eachOptional = (keys, schema) =>
  z.object(Object.fromEntries(keys.map((key) => [key, schema.nullish()])));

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
  actionGuidance: text.nullish(),
  translations: eachOptional(LANGUAGES, eachOptional(ITEM_TEXT_FIELDS, text)).nullish(),
});

export const publishSchema = z.object({
  items: z.array(templateItemSchema).max(TEMPLATE_ITEM_LIMIT, 'tooManyItems'),
  basedOnVersion: field.templateVersion.optional(),
});
