import { photoIdsOf } from '../../rules/assessments/answers.js';
import { sameAssessment } from '../../rules/assessments/parts.js';
import { reportResult } from '../../rules/reports/report.js';
import { acceptAssessment } from '../assessments/accept.js';
import { endSubmittedDraft } from '../assessments/drafts.js';
import { isStaleSubmission } from '../assessments/edits.js';
import { alreadySubmitted, staleDraft } from '../assessments/stored.js';
import { recordCorrections } from '../corrections/record.js';
import { notFound } from '../http/errors.js';
import { linkPhotos } from '../photos/links.js';
import { SUMMARY_COLUMNS, toSummary } from './summary.js';

function reportRow({ id, user, premises, template, assessment, now }) {
  const { type, templateVersion, answers, attendees, startedAt, submittedAt } = assessment;
  const result = reportResult(template.items, answers);
  return {
    ...{ id, type, templateVersion, attendees, startedAt, submittedAt, ...result },
    localGovId: premises.localGovId,
    premisesId: premises.id,
    arrival: premises.reportCount + 1,
    // Names are copied, so that a later change of name leaves the report as it was.
    premisesName: premises.name,
    bizRegNo: premises.bizRegNo ?? '',
    authorId: user.id,
    authorName: user.displayName,
    eligible: Number(result.eligible),
    reasonDetails: JSON.stringify(result.reasonDetails),
    reasons: JSON.stringify(result.reasons),
    answers: JSON.stringify(answers.map(({ updatedAt, ...answer }) => answer)),
    createdAt: now,
  };
}

/** A premises shows the assessment finished last, which need not be the one that arrived last. */
function premisesChanges(premises, row) {
  const isLatest = (heldSince) => row.submittedAt >= (heldSince ?? '');
  const result = (prefix) =>
    isLatest(premises[`${prefix}SubmittedAt`]) && {
      [`${prefix}ReportId`]: row.id,
      [`${prefix}Total`]: row.total,
      [`${prefix}Eligible`]: row.eligible,
      [`${prefix}Verdict`]: row.verdict,
      [`${prefix}Type`]: row.type,
      [`${prefix}SubmittedAt`]: row.submittedAt,
    };
  const isLastFollowUp = row.type === 'followUp' && isLatest(premises.lastFollowUpAt);
  // A decision taken while a failed follow-up waited on a device did not know of it.
  const outdatesDecision =
    isLastFollowUp && !row.eligible && premises.designationDecidedAt > row.submittedAt;
  return {
    reportCount: row.arrival,
    changedAt: row.createdAt,
    ...result('last'),
    ...(row.type !== 'self' && result('officer')),
    ...(isLastFollowUp && {
      lastFollowUpAt: row.submittedAt,
      failedFollowUpAt: row.eligible ? null : row.submittedAt,
    }),
    ...(outdatesDecision && { designationDecidedAt: null }),
  };
}

async function storeReport(trx, premises, row) {
  // The premises' lock does not cover the same id sent for another premises at the same moment.
  await trx
    .insertInto('reports')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('assessment'));
  await trx
    .updateTable('premises')
    .set(premisesChanges(premises, row))
    .where('id', '=', premises.id)
    .execute();
}

async function sameReportAgain(trx, stored, assessment) {
  if (!sameAssessment(stored, assessment)) throw alreadySubmitted(stored);
  const select = trx.selectFrom('reports').select(SUMMARY_COLUMNS).where('id', '=', stored.id);
  return { report: toSummary(await select.executeTakeFirstOrThrow()), changed: [] };
}

/** Scores and stores an assessment, once. `changed` names the subjects to announce after commit. */
export async function submitAssessment(trx, { user, id, input }) {
  const accepted = await acceptAssessment(trx, { user, id, input, complete: true });
  const { premises, template, assessment, stored } = accepted;
  if (stored?.status === 'submitted') return sameReportAgain(trx, stored, assessment);
  if (stored && isStaleSubmission(stored, assessment)) throw staleDraft(stored);

  const row = reportRow({ id, user, ...accepted });
  await storeReport(trx, premises, row);
  if (stored) await endSubmittedDraft(trx, { user, stored, assessment });

  const report = toSummary(row);
  const { answers } = assessment;
  await linkPhotos(trx, { user, premisesId: premises.id, photoIds: photoIdsOf(answers) });
  const { items } = template;
  const correctionsChanged = await recordCorrections(trx, { report, items, answers, premises });
  return { report, changed: correctionsChanged ? ['reports', 'corrections'] : ['reports'] };
}
