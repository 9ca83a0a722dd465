import { signaturesOf } from '../../rules/assessments/signatures.js';
import { repeatsIn } from '../../rules/corrections/repeats.js';
import { reportItems, reportResult } from '../../rules/reports/report.js';
import { reportById, reportList } from '../api/reports';
import { useUser } from '../stores/session';
import { useTemplateOf } from './assessments';
import { useDraftsReady, useSubmission } from './outbox';
import { useLastFindings } from './premises';
import { usePagedQuery, usePolledQuery } from './queries';

function useProvisionalReport({ id, content, sentAt } = {}) {
  const authorName = useUser().displayName;
  const template = useTemplateOf(content);
  const items = template.data?.items;
  const verified = useLastFindings(content?.premisesId).data?.verified;
  if (!content || !items) return { ...template, data: undefined };
  const data = {
    ...{ ...content, id, authorName, submittedAt: sentAt, provisional: true },
    ...signaturesOf({ ...content, id }, items),
    ...reportResult(items, content.answers),
    items: reportItems(items, content.answers),
    repeats: repeatsIn({ items, answers: content.answers }, verified, sentAt),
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
  const stored = usePolledQuery({ ...reportById(id), enabled: useDraftsReady() && !isWaiting });
  const provisional = useProvisionalReport(submission);
  return submission && !stored.data ? provisional : stored;
}

/** Reports, newest first, as `items`. Takes the API's filters and `limit`. */
export const useReports = (filters = {}, options = {}) =>
  usePagedQuery({ ...reportList, params: filters, poll: true, ...options });
