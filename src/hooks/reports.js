import { useQuery } from '@tanstack/react-query';
import { reportItems, reportResult } from '../../rules/reports/report.js';
import { reportById, reportList } from '../api/reports';
import { useUser } from '../stores/session';
import { useTemplate } from './checklists';
import { useDraftsReady, useSubmission } from './outbox';
import { queryOf, usePagedQuery, usePolling } from './queries';

// Once a report is here, only its corrections can still change.
const isSettled = (report) => report && report.corrections.verified === report.corrections.total;

function useStoredReport(id, enabled) {
  const { subscribed, refetchInterval } = usePolling();
  return useQuery({
    ...queryOf(reportById(id)),
    refetchInterval: ({ state }) => !isSettled(state.data) && refetchInterval,
    subscribed,
    enabled,
  });
}

function useProvisionalReport({ id, content, sentAt } = {}) {
  const authorName = useUser().displayName;
  const template = useTemplate(content?.templateVersion);
  const items = template.data?.items;
  if (!content || !items) return { ...template, data: undefined };
  const data = {
    ...{ ...content, id, authorName, submittedAt: sentAt, provisional: true },
    ...reportResult(items, content.answers),
    items: reportItems(items, content.answers),
  };
  return { data };
}

/**
 * The query for a report. Until the server has one that was submitted on this device, `data` is
 * worked out from the waiting submission and marked `provisional`.
 */
export function useReport(id) {
  const submission = useSubmission(id);
  // A refused submission is not waited for: another device may have made the report of this id.
  const isWaiting = submission?.state === 'queued';
  const stored = useStoredReport(id, useDraftsReady() && !isWaiting);
  const provisional = useProvisionalReport(submission);
  return submission && !stored.data ? provisional : stored;
}

/** Reports, newest first, as `items`. Takes premisesId, type, verdict, from, to and limit. */
export const useReports = (filters = {}, options = {}) =>
  usePagedQuery({ ...reportList, params: filters, poll: true, ...options });
