import { useMutation, useQueryClient } from '@tanstack/react-query';
import { appointmentById, appointmentList, statusPath } from '../api/appointments';
import { api } from '../api/client';
import { usePagedQuery, usePolledQuery } from './queries';
import { refreshAfter } from './refreshAfter';

/** Filters: `month` ('YYYY-MM'), `premisesId`, `upcoming`, `limit`. */
export const useAppointments = (filters) =>
  usePagedQuery({ ...appointmentList, params: filters, poll: true });

export const useAppointment = (id) => usePolledQuery(appointmentById(id));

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

export const useMoveAppointment = ({ id, startsAt }) =>
  useAppointmentChange(async ({ status, operatorNote }) => {
    try {
      return await api.post(statusPath(id), { status, operatorNote, startsAt });
    } catch (error) {
      // An earlier try arrived, and only its reply was lost.
      const current = error.body?.current;
      const sameNote = !operatorNote || current?.operatorNote === operatorNote;
      if (current?.status === status && current.startsAt === startsAt && sameNote) return current;
      throw error;
    }
  });
