import { useEffect } from 'react';
import { suggestedProgramme, suggestedStep } from '../../../rules/consulting/progress.js';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';

export const appointmentsOn = (day, appointments, format) =>
  appointments.filter(({ startsAt }) => format.dayOf(startsAt) === day);

/** Fills in what is most likely: today, its appointment and programme, and the next step of that. */
export default function useSuggestions(form, { progress, appointments }) {
  const format = useFormat();
  const userId = useUser().id;
  useEffect(() => {
    const date = format.today();
    const [todays] = appointmentsOn(date, appointments, format);
    const programme = todays?.programme ?? suggestedProgramme(progress, userId);
    const step = suggestedStep(progress.find((entry) => entry.programme === programme));
    form.suggest({ date, programme, step, appointmentId: todays?.id ?? null });
  }, [form, format, progress, appointments, userId]);
}
