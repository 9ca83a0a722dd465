import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api } from '../api/client';
import { refreshAfter } from './refreshAfter';
import usePagedQuery from './usePagedQuery';
import usePolledQuery from './usePolledQuery';

const PATH = '/api/appointments';
const pathOf = (id) => `${PATH}/${encodeURIComponent(id)}`;
const keyOf = (id) => ['appointments', 'one', id];

/** Filters: `month` ('YYYY-MM'), `premisesId`, `upcoming`, `limit`. */
export const useAppointments = (filters) =>
  usePagedQuery({ queryKey: ['appointments', 'list'], path: PATH, params: filters, poll: true });

export const useAppointment = (id) =>
  usePolledQuery({ queryKey: keyOf(id), queryFn: ({ signal }) => api.get(pathOf(id), { signal }) });

function useAppointmentChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (saved) => queryClient.setQueryData(keyOf(saved.id), saved),
    // A refusal often means that the copy on screen is out of date.
    onSettled: () => void refreshAfter('appointments'),
  });
}

export const useCreateAppointment = () =>
  useAppointmentChange((appointment) => api.post(PATH, appointment));

export const useEditAppointment = (id) =>
  useAppointmentChange((changes) => api.patch(pathOf(id), changes));

export const useMoveAppointment = ({ id, startsAt }) =>
  useAppointmentChange(async ({ status, operatorNote }) => {
    try {
      return await api.post(`${pathOf(id)}/status`, { status, operatorNote, startsAt });
    } catch (error) {
      // An earlier try arrived, and only its reply was lost.
      const current = error.body?.current;
      const sameNote = !operatorNote || current?.operatorNote === operatorNote;
      if (current?.status === status && current.startsAt === startsAt && sameNote) return current;
      throw error;
    }
  });
