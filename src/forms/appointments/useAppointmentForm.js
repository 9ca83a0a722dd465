import { useTranslation } from 'react-i18next';
import { appointmentFormSchema } from '../../../rules/appointments/schemas.js';
import { instantInZone, wallClock } from '../../../rules/calendar.js';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { appointmentFacts } from '../../utils/i18n/appointments';
import useRecordForm from '../useRecordForm';

const BLANK = { officerId: '', note: '', day: '', time: '' };

/** Changes `appointment`, or proposes a visit, at `premises` and for `programme` if given. */
export default function useAppointmentForm({ appointment, premises, programme: offered = null }) {
  const { t } = useTranslation('appointments');
  const user = useUser();
  const format = useFormat();
  const { timeZone } = format;
  const valuesOf = ({ premisesId, programme, officerId, note, startsAt }) => ({
    ...{ premisesId, programme, note },
    officerId: officerId === user.id ? '' : officerId,
    ...wallClock(startsAt, timeZone),
  });
  return useRecordForm({
    schema: appointmentFormSchema.transform(({ day, time, ...details }) => ({
      ...details,
      officerId: details.officerId || user.id,
      startsAt: instantInZone(day, time, timeZone),
    })),
    record: appointment,
    valuesOf: (stored) =>
      stored ? valuesOf(stored) : { ...BLANK, programme: offered, premisesId: premises?.id ?? '' },
    factsOf: appointmentFacts(t, format),
  });
}
