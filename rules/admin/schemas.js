import { z } from 'zod';
import { DEFAULT_TIME_ZONE } from '../calendar.js';
import { NAME_LIMIT } from '../limits.js';
import { foldUnhyphenated } from '../text.js';
import { DESIGNATIONS, GOVERNMENT_LEVELS } from '../vocabulary.js';
import { newLoginId } from '../accounts/schemas.js';
import { enteredTerm } from '../designation/schemas.js';
import * as field from '../fields.js';

const ADDRESS_LIMIT = 300;
const PHONE_LIMIT = 40;

const name = field.requiredText(NAME_LIMIT).transform((text) => text.trim());

const bizRegNo = field
  .requiredText(NAME_LIMIT)
  .transform(foldUnhyphenated)
  .refine((digits) => /^\d{10}$/.test(digits), 'invalidBizRegNo');

// The zone's own spelling, as phones take no other; nor do they take a bare offset.
function zoneName(typed) {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en-US', { timeZone: typed }).resolvedOptions();
    if (!/^[A-Z]/.test(timeZone)) return null;
    return timeZone.toLowerCase() === typed.toLowerCase() ? timeZone : typed;
  } catch {
    return null;
  }
}

const timeZone = name.transform(zoneName).refine(Boolean, 'invalidTimeZone');

const contact = {
  address: field.freeText(ADDRESS_LIMIT).optional(),
  phone: field.freeText(PHONE_LIMIT).optional(),
};

export const premisesProfileSchema = z.object({
  name,
  bizRegNo,
  category: name,
  ...contact,
});

const blankAsAbsent = (value) => (value === null || value?.trim?.() === '' ? undefined : value);

export const newPremisesSchema = premisesProfileSchema.extend({
  designation: field.choice(DESIGNATIONS).default('none'),
  ...enteredTerm,
  loginId: z.preprocess(blankAsAbsent, newLoginId.optional()).optional(),
});

export const newOfficerSchema = z.object({
  loginId: newLoginId,
  displayName: name,
  isAdmin: z.boolean().default(false),
});

export const officerSchema = z.object({ displayName: name, isAdmin: z.boolean() });

export const governmentSchema = z.object({ name, timeZone, ...contact });

export const newGovernmentSchema = z.object({
  name,
  level: field.choice(GOVERNMENT_LEVELS),
  login: newLoginId,
  displayName: name.optional(),
  timeZone: timeZone.prefault(DEFAULT_TIME_ZONE),
});
