import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client';
import * as enrolments from '../api/enrolments';
import { usePagedQuery, usePolledQuery } from './queries';
import { refreshAfter } from './refreshAfter';
import useFormat from './useFormat';

export const useThisYear = () => Number(useFormat().today().slice(0, 4));

export const useEnrolments = (params) =>
  usePagedQuery({ ...enrolments.enrolmentList, params, poll: true });

/** A premises' enrolments and applications, newest first, but for those that its owner took back. */
export const useEnrolmentsAt = (premisesId) =>
  usePolledQuery({
    ...enrolments.enrolmentsAt(premisesId),
    select: ({ items }) => items.filter(({ status }) => status !== 'cancelled'),
    enabled: Boolean(premisesId),
  });

export const useClosingReport = (id) => usePolledQuery(enrolments.closingReportOf(id));

export const useEnrolment = (id) => usePolledQuery(enrolments.enrolmentById(id));

export const useEnrolmentTasks = () => usePolledQuery(enrolments.enrolmentTasks);

export const useYearFigures = (year) => usePolledQuery(enrolments.yearFigures(year));

// A refusal, or a lost reply, may mean that the screen is out of date.
const useChange = (mutationFn) =>
  useMutation({
    mutationFn,
    onSuccess: () => refreshAfter('enrolments'),
    onError: () => void refreshAfter('enrolments'),
  });

export const useApply = (premisesId) =>
  useChange((application) => api.post(enrolments.applicationsPath(premisesId), application));

export const useEnrol = () => useChange((body) => api.post(enrolments.enrolmentList.path, body));

/** Moves an enrolment if the change names a `status`, and otherwise edits it. */
export const useChangeEnrolment = (id) =>
  useChange((change) =>
    change.status
      ? api.post(enrolments.enrolmentStatusPath(id), change)
      : api.patch(enrolments.enrolmentById(id).path, change),
  );
