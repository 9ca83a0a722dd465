import { isByOfficer } from '../reports/authority.js';

/**
 * The report that makes a premises ineligible, and `since`: when the unbroken run of failures that
 * ends in it began. No self-assessment breaks a run of an officer's. `reports` are oldest first.
 */
export function ineligibilityOf(premises, reports) {
  const byOfficer = premises.officerEligible === false;
  const run = byOfficer ? reports.filter(isByOfficer) : reports;
  const failedId = byOfficer ? premises.officerReportId : premises.lastReportId;
  const last = run.findIndex(({ id }) => id === failedId);
  if (last < 0) return null;
  let first = last;
  while (first > 0 && !run[first - 1].eligible) first -= 1;
  const { id: reportId, type, total, basicFailures } = run[last];
  return { reportId, type, total, basicFailures, since: run[first].submittedAt };
}
