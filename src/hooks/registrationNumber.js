import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client';
import { leaveNumberPath, registrationNumberPath } from '../api/premises';
import { refreshAfter } from './refreshAfter';

const useNumberChange = (mutationFn) =>
  useMutation({ mutationFn, onSettled: () => void refreshAfter('premises') });

export const useEnterRegistrationNumber = (id) =>
  useNumberChange((body) => api.put(registrationNumberPath(id), body));

/** For an owner, skips the question. For an officer, dismisses the owner's claim. */
export const useLeaveRegistrationNumber = (id) =>
  useNumberChange(() => api.post(leaveNumberPath(id), {}));
