import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { reportItems, reportResult } from '../../../rules/reports/report.js';
import { api } from '../../api/client';
import { useUser } from '../../stores/session';
import { useDraftsReady, useSubmission } from '../outbox/useDrafts';
import { usePolling } from '../usePolledQuery';
import useTemplate from '../checklists/useTemplate';

// Once a report is here, only its corrections can still change.
const isSettled = (report) => report && report.corrections.verified === report.corrections.total;

function useStoredReport(id, enabled) {
  const { subscribed, refetchInterval } = usePolling();
  return useQuery({
    queryKey: ['reports', 'one', id],
    queryFn: ({ signal }) => api.get(`/api/reports/${encodeURIComponent(id)}`, { signal }),
    refetchInterval: ({ state }) => !isSettled(state.data) && refetchInterval,
    subscribed,
    enabled,
  });
}

function useProvisionalReport({ id, content, sentAt } = {}) {
  const authorName = useUser().displayName;
  const template = useTemplate(content?.templateVersion);
  const items = template.data?.items;
  const data = useMemo(
    () =>
      content &&
      items && {
        ...{ ...content, id, authorName, submittedAt: sentAt, provisional: true },
        ...reportResult(items, content.answers),
        items: reportItems(items, content.answers),
      },
    [id, content, sentAt, items, authorName],
  );
  return data ? { data } : { ...template, data };
}

/**
 * The query for a report. Until the server has one that was submitted on this device, `data` is
 * worked out from the waiting copy and marked `provisional`.
 */
export default function useReport(id) {
  const submission = useSubmission(id);
  // A refused copy is not waited for: another device may have made the report of this id.
  const isWaiting = submission?.state === 'queued';
  const stored = useStoredReport(id, useDraftsReady() && !isWaiting);
  const provisional = useProvisionalReport(submission);
  return submission && !stored.data ? provisional : stored;
}
