import { useTranslation } from 'react-i18next';
import { appointmentFormSchema } from '../../../rules/appointments/schemas.js';
import { instantInZone, wallClock } from '../../../rules/calendar.js';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { appointmentFacts } from '../../utils/i18n/appointments';
import useRecordForm from '../useRecordForm';

const BLANK = { note: '', day: '', time: '' };

/** Changes `appointment`, or proposes a visit at `premises`. `offered` is `{programme, officerId}`. */
export default function useAppointmentForm({ appointment, premises, offered }) {
  const { t } = useTranslation('appointments');
  const user = useUser();
  const format = useFormat();
  const { timeZone } = format;
  // The field's blank is the user, and a consultant can choose no other.
  const colleague = (officerId) => (officerId === user.id ? '' : officerId);
  const blank = {
    ...BLANK,
    premisesId: premises?.id ?? '',
    programme: offered?.programme ?? null,
    officerId: user.isConsultant ? '' : colleague(offered?.officerId ?? ''),
  };
  const valuesOf = ({ premisesId, programme, officerId, note, startsAt }) => ({
    ...{ premisesId, programme, note },
    officerId: colleague(officerId),
    ...wallClock(startsAt, timeZone),
  });
  return useRecordForm({
    schema: appointmentFormSchema.transform(({ day, time, ...details }) => ({
      ...details,
      officerId: details.officerId || user.id,
      startsAt: instantInZone(day, time, timeZone),
    })),
    record: appointment,
    valuesOf: (stored) => (stored ? valuesOf(stored) : blank),
    factsOf: appointmentFacts(t, format),
  });
}
