import { changesAnything } from '../revisions.js';

export const APPOINTMENT_STATUSES = [
  'proposed',
  'confirmed',
  'rescheduleRequested',
  'done',
  'cancelled',
];

/** Neither done nor cancelled. */
export const OPEN_STATUSES = ['proposed', 'confirmed', 'rescheduleRequested'];

// Nothing leads to "proposed" but an officer's edit.
const TRANSITIONS = {
  confirmed: { from: ['proposed'] },
  rescheduleRequested: { from: ['proposed', 'confirmed'] },
  done: { from: ['confirmed'], officerOnly: true },
  cancelled: { from: APPOINTMENT_STATUSES, officerOnly: true },
};

// A visit that began a little while ago is still the next one.
const VISIT_MS = 3 * 60 * 60 * 1000;

export const isOpen = (appointment) => OPEN_STATUSES.includes(appointment.status);

/** `recorded` says that a consulting record tells of the visit, whatever its status. */
export const isEditable = (appointment) => isOpen(appointment) && !appointment.recorded;

/** Open appointments that start at or after this instant are upcoming. */
export const upcomingSince = (nowMs) => new Date(nowMs - VISIT_MS).toISOString();

/** Why this role may not move an appointment from one status to another, or null. */
export function transitionProblem(from, to, role) {
  const transition = TRANSITIONS[to];
  if (transition?.officerOnly && role !== 'officer') return 'officerOnly';
  return transition?.from.includes(from) ? null : 'invalidTransition';
}

export const canMove = (appointment, to, role) =>
  transitionProblem(appointment.status, to, role) === null;

/** Its time has come, or it has been recorded: there is nothing left to ask the operator. */
export const isOver = ({ recorded, startsAt }, nowMs) => recorded || Date.parse(startsAt) <= nowMs;

/** Whether an officer has proposed a time since the operator wrote their note. */
export const hasEarlierNote = ({ status, startsAt, operatorNoteAbout }) =>
  status === 'proposed' || operatorNoteAbout !== startsAt;

/**
 * An officer's edit goes back to the operator as a proposal. Saving with nothing changed keeps a
 * confirmation, but does answer a request for another time: the same time is proposed again.
 */
export const statusAfterEdit = (appointment, changes) =>
  appointment.status === 'confirmed' && !changesAnything(appointment, changes)
    ? 'confirmed'
    : 'proposed';
