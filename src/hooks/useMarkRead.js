import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../api/client';
import { sessionReadPath } from '../api/consulting';
import { reportReadPath } from '../api/reports';
import { useUser } from '../stores/session';
import { refreshAfter } from './refreshAfter';

// A mark that never arrives only leaves the record marked as new, so the reader is not told.
function useMarkRead(pathOf, id, revision) {
  const isReading = useIsFocused();
  const isOperator = useUser().role === 'operator';
  const { mutate } = useMutation({
    mutationFn: (read) => api.post(pathOf(read.id), { revision: read.revision }),
    onSuccess: () => void refreshAfter('history', 'consulting-sessions'),
    retry: (failures, error) => error.transient && failures < 3,
  });
  useEffect(() => {
    if (id && isOperator && isReading) mutate({ id, revision });
  }, [id, revision, isOperator, isReading, mutate]);
}

/** Notes that the operator has this officer's report on screen. */
export const useMarkReportRead = (report) =>
  useMarkRead(reportReadPath, report?.type !== 'self' && report?.id);

export const useMarkSessionRead = (session) =>
  useMarkRead(sessionReadPath, !session?.readAt && session?.id, session?.revision);
