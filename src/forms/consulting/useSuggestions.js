import { useEffect } from 'react';
import { suggestedProgramme, suggestedStep } from '../../../rules/consulting/progress.js';
import useFormat from '../../hooks/useFormat';

export const appointmentOn = (day, appointments, format) =>
  appointments.find(({ startsAt }) => format.dayOf(startsAt) === day);

/** Fills in what is most likely: today's appointment, its programme, and the next step of that. */
export default function useSuggestions(form, { progress, appointments }) {
  const format = useFormat();
  useEffect(() => {
    const todays = appointmentOn(format.today(), appointments, format);
    const programme = todays?.programme ?? suggestedProgramme(progress);
    const step = suggestedStep(progress.find((entry) => entry.programme === programme));
    form.suggest({ programme, step, appointmentId: todays?.id ?? null });
  }, [form, format, progress, appointments]);
}
