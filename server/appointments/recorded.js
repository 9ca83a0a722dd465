import { notVoided } from '../voids/visibility.js';

/** For a query on `appointments`: a consulting record tells of this visit, so it has been made. */
export const isRecorded = (eb) =>
  eb.exists(
    eb
      .selectFrom('consultingSessions')
      .select('consultingSessions.id')
      .whereRef('consultingSessions.appointmentId', '=', 'appointments.id')
      .where(notVoided('consultingSessions')),
  );
