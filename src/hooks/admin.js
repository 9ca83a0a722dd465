import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import * as admin from '../api/admin';
import { api } from '../api/client';
import { queryOf, usePagedQuery, usePolledQuery } from './queries';
import { resendIfLost } from '../api/sendOrFindOut';
import newId from '../platform/newId';
import { refreshAfter } from './refreshAfter';

export const useAccounts = (params) =>
  usePagedQuery({
    ...admin.accountList,
    params,
    meta: { persist: false },
    placeholderData: (earlier) => earlier,
  });

/** Not kept for offline use, where an old warning would pass for a current one. */
export const useServerStatus = () =>
  usePolledQuery({ ...admin.serverStatus, refetchInterval: 60_000, meta: { persist: false } });

export const useAccount = (id) => useQuery(queryOf(admin.accountById(id)));

/** How many premises, plans and appointments an officer has in hand. Never an old count. */
export const useWorkload = (id, asConsultant) =>
  useQuery(queryOf({ ...admin.workloadOf(id, asConsultant), gcTime: 0, meta: { persist: false } }));

/** The log of changes or, given a `kind` of SECURITY_EVENTS, of those. */
export const useAdminLog = (kind) =>
  usePagedQuery(
    kind ? { ...admin.securityLog, params: { kind }, meta: { persist: false } } : admin.auditLog,
  );

export const useGovernment = () => useQuery(queryOf(admin.government));

/** A reply may hold a temporary password, so none is cached or outlives its screen. */
export const useAdminChange = (mutationFn, ...alsoChanged) =>
  useMutation({
    mutationFn,
    gcTime: 0,
    onSettled: () => void refreshAfter('admin', ...alsoChanged),
  });

/** Posts a form that makes an account. However often it is sent, it makes only one. */
export function useIssueAccount(path, ...alsoChanged) {
  const [accountId, setAccountId] = useState(newId);
  return useAdminChange(
    async (form) => {
      const issued = await resendIfLost(() => api.post(path, { ...form, accountId }));
      setAccountId(newId());
      return issued;
    },
    ...alsoChanged,
  );
}

export const useCreatePremises = () => useIssueAccount(admin.PREMISES_PATH, 'premises');

export const useEditPremises = (id) =>
  useAdminChange(
    (profile) => api.patch(admin.profilePath(id), profile),
    'premises',
    'appointments',
  );

export const useHandOver = (id) =>
  useIssueAccount(admin.handoverPath(id), 'premises', 'appointments');

export const useCreateOfficer = () => useIssueAccount(admin.OFFICERS_PATH);

export const useEditAccount = () =>
  useAdminChange(({ id, ...changes }) => api.patch(admin.userPath(id), changes), 'accounts');

export const useResetPassword = () =>
  useAdminChange((id) => resendIfLost(() => api.post(admin.passwordPath(id), {})));

export const useEditGovernment = () =>
  useAdminChange((changes) => api.patch(admin.government.path, changes), 'government');
