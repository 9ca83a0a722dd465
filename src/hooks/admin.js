import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../api/client';
import { refreshAfter } from './refreshAfter';
import usePagedQuery from './usePagedQuery';

const pathOf = (list, id) => `/api/admin/${list}/${encodeURIComponent(id)}`;

export const useAccounts = ({ q, role }) =>
  usePagedQuery({
    queryKey: ['admin', 'accounts'],
    path: '/api/admin/users',
    params: { q, role },
    meta: { persist: false },
    placeholderData: (earlier) => earlier,
  });

export const useAdminLog = () =>
  usePagedQuery({ queryKey: ['admin', 'log'], path: '/api/admin/log' });

export const useGovernment = () =>
  useQuery({
    queryKey: ['admin', 'government'],
    queryFn: ({ signal }) => api.get('/api/admin/government', { signal }),
  });

// A reply may hold a temporary password, so none is cached or outlives its screen.
function useAdminAct(mutationFn, alsoChanged) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    gcTime: 0,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ['admin'] });
      if (alsoChanged) refreshAfter(alsoChanged);
    },
  });
}

export const useCreatePremises = () =>
  useAdminAct((premises) => api.post('/api/admin/premises', premises), 'premises');

export const useEditPremises = (id) =>
  useAdminAct((profile) => api.patch(pathOf('premises', id), profile), 'premises');

export const useCreateOfficer = () =>
  useAdminAct((officer) => api.post('/api/admin/officers', officer));

export const useSetAccountActive = () =>
  useAdminAct(({ id, active }) => api.patch(pathOf('users', id), { active }));

export const useResetPassword = () =>
  useAdminAct((id) => api.post(`${pathOf('users', id)}/password`, {}));

export const useEditGovernment = () =>
  useAdminAct(async (changes) => {
    await api.patch('/api/admin/government', changes);
    // The signed-in user carries the government's name and zone.
    await api.accessToken({ renew: true });
  }, 'reports');

export const usePublishChecklist = () =>
  useAdminAct((checklist) => api.post('/api/admin/templates', checklist), 'templates');
