import { APPOINTMENT_MINUTES } from '../../rules/appointments/clashes.js';

const STATUSES = { confirmed: 'CONFIRMED', done: 'CONFIRMED', cancelled: 'CANCELLED' };

const joined = (separator, parts) => parts.filter(Boolean).join(separator);

/**
 * The appointment as an iCalendar file. Its id stays and its sequence rises, so that adding it
 * again after a change replaces the earlier entry. `purpose` is in the reader's language.
 */
export async function calendarFile(user, appointment, purpose) {
  const { createEvent } = await import('ics');
  const { premisesName, address, phone, officerName, note } = appointment;
  const office = user.government;
  const [otherSide, number] =
    user.role === 'operator' ? [office.name, office.phone] : [premisesName, phone];
  const title = joined(' · ', [purpose, otherSide]);
  const { error, value } = createEvent({
    productId: 'food-hygiene',
    uid: `${appointment.id}@food-hygiene`,
    sequence: appointment.revision,
    status: STATUSES[appointment.status] ?? 'TENTATIVE',
    start: Date.parse(appointment.startsAt),
    duration: { minutes: APPOINTMENT_MINUTES },
    title,
    location: address || premisesName,
    description: joined('\n', [
      officerName,
      joined(' ', [otherSide, number]),
      ...note.split(/[\r\n]/),
    ]),
    alarms: [{ action: 'display', description: title, trigger: { hours: 24, before: true } }],
  });
  if (error) throw error;
  return Buffer.from(value);
}
