import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../api/client';
import { LETTERS_PATH, recipientsOf } from '../api/letters';
import { useUser } from '../stores/session';
import { useAdminChange } from './admin';
import { queryOf } from './queries';
import useGovernmentName from './useGovernmentName';
import useLeaveGuard from './useLeaveGuard';

// As many as a printer's tray holds.
export const LETTERS_AT_A_TIME = 500;
const MAKING_TIMEOUT_MS = 120_000;

/** The query for the next premises to get a letter, with their `total`. */
export const useRecipients = (params) =>
  useQuery({
    ...queryOf(recipientsOf({ ...params, limit: LETTERS_AT_A_TIME })),
    placeholderData: (earlier) => earlier,
    gcTime: 0,
    meta: { persist: false },
  });

export const useMakeLetters = () =>
  useAdminChange((run) => api.post(LETTERS_PATH, run, { timeout: MAKING_TIMEOUT_MS }));

/** Who the letters are from, and the address that they lead to. */
export function useSender(language) {
  const government = { ...useUser().government, name: useGovernmentName(language) };
  return { government, webAddress: api.origin() };
}

/** The question to ask before a `password` or a `batch` of letters is left behind. */
export function useLeaveQuestion(what) {
  const { t } = useTranslation('letters');
  return {
    title: t(`leave.${what}.title`),
    message: t(`leave.${what}.message`),
    confirmLabel: t('leave.confirm'),
    cancelLabel: t('leave.cancel'),
    danger: true,
  };
}

/** Passwords are shown once, so Back and a reload ask first. Call the result before leaving. */
export const usePasswordGuard = (isShown, what) => useLeaveGuard(isShown, useLeaveQuestion(what));
