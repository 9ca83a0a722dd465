import { useMutation, useQuery } from '@tanstack/react-query';
import * as admin from '../api/admin';
import { api } from '../api/client';
import { queryOf, usePagedQuery, usePolledQuery } from './queries';
import { refreshAfter } from './refreshAfter';

export const useAccounts = ({ q, role }) =>
  usePagedQuery({
    ...admin.accountList,
    params: { q, role },
    meta: { persist: false },
    placeholderData: (earlier) => earlier,
  });

/** Not kept for offline use, where an old warning would pass for a current one. */
export const useServerStatus = () =>
  usePolledQuery({ ...admin.serverStatus, refetchInterval: 60_000, meta: { persist: false } });

export const useAdminLog = () => usePagedQuery(admin.auditLog);

export const useGovernment = () => useQuery(queryOf(admin.government));

/** A reply may hold a temporary password, so none is cached or outlives its screen. */
export const useAdminChange = (mutationFn, ...alsoChanged) =>
  useMutation({
    mutationFn,
    gcTime: 0,
    onSettled: () => void refreshAfter('admin', ...alsoChanged),
  });

export const useCreatePremises = () =>
  useAdminChange((premises) => api.post(admin.PREMISES_PATH, premises), 'premises');

export const useEditPremises = (id) =>
  useAdminChange(
    (profile) => api.patch(admin.profilePath(id), profile),
    'premises',
    'appointments',
  );

export const useHandOver = (id) =>
  useAdminChange((owner) => api.post(admin.handoverPath(id), owner), 'premises', 'appointments');

export const useCreateOfficer = () =>
  useAdminChange((officer) => api.post(admin.OFFICERS_PATH, officer));

export const useSetAccountActive = () =>
  useAdminChange(({ id, active }) => api.patch(admin.userPath(id), { active }));

export const useResetPassword = () => useAdminChange((id) => api.post(admin.passwordPath(id), {}));

export const useEditGovernment = () =>
  useAdminChange((changes) => api.patch(admin.government.path, changes), 'government');
