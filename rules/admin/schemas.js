import { z } from 'zod';
import { DEFAULT_TIME_ZONE } from '../calendar.js';
import { GOVERNMENT_LEVELS } from '../vocabulary.js';
import { newLoginId } from '../accounts/schemas.js';
import * as field from '../fields.js';
import { address, phone, shortText as name } from '../premises/schemas.js';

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
  address: address.optional(),
  phone: phone.optional(),
};

export const newOfficerSchema = z.object({
  loginId: newLoginId,
  displayName: name,
  isAdmin: z.boolean().default(false),
  isConsultant: z.boolean().default(false),
});

export const officerSchema = z.object({
  displayName: name,
  isAdmin: z.boolean(),
  isConsultant: z.boolean().optional(),
});

export const governmentSchema = z.object({ name, timeZone, ...contact });

export const newGovernmentSchema = z.object({
  name,
  level: field.choice(GOVERNMENT_LEVELS),
  login: newLoginId,
  displayName: name.optional(),
  timeZone: timeZone.prefault(DEFAULT_TIME_ZONE),
});
