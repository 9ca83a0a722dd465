import { z } from 'zod';
import { APPOINTMENT_STATUSES } from './transitions.js';
import { NOTE_LIMIT } from '../limits.js';
import { PROGRAMMES } from '../vocabulary.js';
import * as field from '../fields.js';

const details = {
  premisesId: field.recordId,
  programme: field.choice(PROGRAMMES),
  startsAt: field.instant,
  officerId: field.recordId.optional(),
  note: field.freeText(NOTE_LIMIT),
};

/** A sender that chooses the `id` can safely send twice. */
export const newAppointmentSchema = z.object({
  id: field.recordId.optional(),
  ...details,
  note: details.note.default(''),
});

export const appointmentEditSchema = z
  .object(details)
  .partial()
  .extend({ revision: field.revision });

/** `startsAt` is the time that the sender saw. */
export const statusChangeSchema = z.object({
  status: field.choice(APPOINTMENT_STATUSES),
  operatorNote: field.freeText(NOTE_LIMIT).nullish(),
  startsAt: field.instant.optional(),
  revision: field.revision,
});

/** The form asks for the day and time on the government's wall clock. */
export const appointmentFormSchema = z.object({
  premisesId: details.premisesId,
  programme: details.programme,
  officerId: z.string(),
  day: field.day,
  time: z.iso.time({ precision: -1, error: (issue) => (issue.input ? 'invalidTime' : 'required') }),
  note: details.note,
});
