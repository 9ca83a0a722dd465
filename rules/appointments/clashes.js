/** An appointment has no end, so this is the time that it is taken to need. */
export const APPOINTMENT_MINUTES = 60;

/** Those of `others` that take up the same officer's time. */
export const clashesWith = ({ id, officerId, startsAt }, others) =>
  others.filter(
    (other) =>
      other.id !== id &&
      other.officerId === officerId &&
      other.status !== 'cancelled' &&
      Math.abs(Date.parse(other.startsAt) - Date.parse(startsAt)) < APPOINTMENT_MINUTES * 60_000,
  );
