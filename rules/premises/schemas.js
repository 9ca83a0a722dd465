import { z } from 'zod';
import { newLoginId } from '../accounts/schemas.js';
import { enteredTerm } from '../designation/schemas.js';
import * as field from '../fields.js';
import { NAME_LIMIT } from '../limits.js';
import { foldUnhyphenated } from '../text.js';
import { DESIGNATIONS } from '../vocabulary.js';

const ADDRESS_LIMIT = 300;
const PHONE_LIMIT = 40;

export const shortText = field.requiredText(NAME_LIMIT).transform((text) => text.trim());
export const address = field.freeText(ADDRESS_LIMIT);
export const phone = field.freeText(PHONE_LIMIT);

export const bizRegNo = field
  .requiredText(NAME_LIMIT)
  .transform(foldUnhyphenated)
  .refine((digits) => /^\d{10}$/.test(digits), 'invalidBizRegNo');

const isBlank = (value) => value === null || value?.trim?.() === '';

/** A blank clears the field, and leaving it out changes nothing. */
const orCleared = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).optional();

const orAbsent = (schema) =>
  z.preprocess((value) => (isBlank(value) ? undefined : value), schema.optional()).optional();

// Filters and counts go by the exact name, so one typed in decomposed Korean must not differ.
const neighbourhood = shortText.transform((text) => text.normalize('NFC'));

export const premisesProfileSchema = z.object({
  name: shortText,
  bizRegNo,
  category: shortText,
  address: address.optional(),
  phone: phone.optional(),
  licenceNo: orCleared(shortText),
  neighbourhood: orCleared(neighbourhood),
  officerId: orCleared(field.recordId),
});

/** For editing: an imported premises may go on lacking what it lacks. */
export const profileFormSchema = (premises) =>
  premisesProfileSchema.extend({
    ...(!premises.bizRegNo && { bizRegNo: orAbsent(bizRegNo) }),
    ...(!premises.category && { category: orAbsent(shortText) }),
  });

export const newPremisesSchema = premisesProfileSchema.extend({
  designation: field.choice(DESIGNATIONS).default('none'),
  ...enteredTerm,
  loginId: orAbsent(newLoginId),
});

export const registrationNumberSchema = z.object({ bizRegNo });

export const closingSchema = z.object({ closedOn: field.day });

export const handoverSchema = z.object({
  bizRegNo,
  name: orAbsent(shortText),
  phone: phone.optional(),
  handedOverOn: field.day.optional(),
  loginId: orAbsent(newLoginId),
});

export const neighbourhoodAssignmentSchema = z.object({
  neighbourhood,
  officerId: field.recordId.nullable(),
});
