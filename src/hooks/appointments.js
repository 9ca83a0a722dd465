import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { isOver } from '../../rules/appointments/transitions.js';
import { appointmentById, appointmentList, calendarPath, statusPath } from '../api/appointments';
import { api, serverNow } from '../api/client';
import { today } from '../api/dashboard';
import { useOfflineCopy } from './offlineCopy';
import { queryOf, usePagedQuery, usePolledQuery } from './queries';
import { refreshAfter } from './refreshAfter';
import useClock from './useClock';

/** Filters: `day`, `month` ('YYYY-MM'), `premisesId`, `officerId`, `upcoming`, `past`, `limit`. */
export const useAppointments = (filters) =>
  usePagedQuery({ ...appointmentList, params: filters, poll: true });

/**
 * A premises' appointments. While those cannot be fetched, the offline copy knows the next one, and
 * the officer's day knows today's, also hours after its time.
 */
export function useAppointmentsAt(premisesId) {
  const { items, dataUpdatedAt } = useAppointments({ premisesId });
  const copy = useOfflineCopy();
  const day = useQuery({ ...queryOf(today), enabled: false });
  const next = copy?.premises.find(({ id }) => id === premisesId)?.nextAppointment;
  const ofDay = day.dataUpdatedAt > dataUpdatedAt ? day.data.appointments : [];
  const newer = [
    ...ofDay.filter((one) => one.premisesId === premisesId),
    ...(next && copy.savedAt > dataUpdatedAt ? [next] : []),
  ];
  return [...new Map([...items, ...newer].map((one) => [one.id, one])).values()];
}

export const useAppointment = (id) => usePolledQuery(appointmentById(id));

/** The bytes of its .ics file. */
export const fetchCalendarEntry = async (id, purpose) =>
  (await api.download(calendarPath(id), { params: { purpose }, wants: 'text/calendar' })).bytes;

export const useIsOver = (appointment) => useClock(() => isOver(appointment, serverNow()));

function useAppointmentChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (saved) => queryClient.setQueryData(appointmentById(saved.id).queryKey, saved),
    // A refusal often means that the copy on screen is out of date.
    onSettled: () => void refreshAfter('appointments'),
  });
}

export const useCreateAppointment = () =>
  useAppointmentChange((appointment) => api.post(appointmentList.path, appointment));

export const useEditAppointment = (id) =>
  useAppointmentChange((changes) => api.patch(appointmentById(id).path, changes));

export const useMoveAppointment = (id) =>
  useAppointmentChange(async ({ status, operatorNote, revision }) => {
    try {
      return await api.post(statusPath(id), { status, operatorNote, revision });
    } catch (error) {
      // An earlier try arrived, and only its reply was lost.
      const current = error.body?.current;
      const sameNote = !operatorNote || current?.operatorNote === operatorNote;
      if (current?.status === status && current.revision === revision + 1 && sameNote)
        return current;
      throw error;
    }
  });
