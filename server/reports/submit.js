import { photoIdsOf } from '../../rules/assessments/answers.js';
import { sameAssessment } from '../../rules/assessments/parts.js';
import { signaturesOf } from '../../rules/assessments/signatures.js';
import { marksLost } from '../../rules/reports/marksLost.js';
import { reportResult } from '../../rules/reports/report.js';
import { acceptAssessment } from '../assessments/accept.js';
import { endSubmittedDraft } from '../assessments/drafts.js';
import { isStaleSubmission } from '../assessments/edits.js';
import { signatureColumns } from '../assessments/signatures.js';
import { alreadySubmitted, staleDraft } from '../assessments/stored.js';
import { notFound } from '../http/errors.js';
import { linkPhotos } from '../photos/links.js';
import { storeStandingAfterReport } from '../standing/store.js';
import { SUMMARY_COLUMNS, toSummary } from './summary.js';

function reportRow({ id, user, premises, template, assessment, now }) {
  const { type, templateVersion, answers, attendees, startedAt, submittedAt } = assessment;
  const result = reportResult(template.items, answers);
  return {
    ...{ id, type, templateVersion, attendees, startedAt, submittedAt, ...result },
    ...signatureColumns(assessment),
    localGovId: premises.localGovId,
    premisesId: premises.id,
    arrival: premises.reportsReceived + 1,
    // Names are copied, so that a later change of name leaves the report as it was.
    premisesName: premises.name,
    bizRegNo: premises.bizRegNo ?? '',
    authorId: user.id,
    authorName: user.displayName,
    byConsultant: Number(user.isConsultant),
    eligible: Number(result.eligible),
    reasonDetails: JSON.stringify(result.reasonDetails),
    reasons: JSON.stringify(result.reasons),
    answers: JSON.stringify(answers.map(({ updatedAt, ...answer }) => answer)),
    marksLost: marksLost(template.items, answers),
    createdAt: now,
  };
}

// The premises' lock does not cover the same id sent for another premises at the same moment.
const storeReport = (trx, row) =>
  trx
    .insertInto('reports')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('assessment'));

// A copy of a voided report keeps the original's time.
async function withTimeOfOriginal(trx, id, assessment) {
  const draft = trx.selectFrom('drafts').select('finishedAt').where('id', '=', id);
  const { finishedAt } = await draft.executeTakeFirstOrThrow();
  return { ...assessment, submittedAt: finishedAt ?? assessment.submittedAt };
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
  const asReported = (version) => ({
    ...version,
    ...signaturesOf({ ...version, id }, template.items),
  });
  if (stored?.status === 'submitted') return sameReportAgain(trx, stored, asReported(assessment));
  if (stored && isStaleSubmission(stored, assessment, asReported)) throw staleDraft(stored);

  const dated = stored ? await withTimeOfOriginal(trx, id, assessment) : assessment;
  const row = reportRow({ id, user, ...accepted, assessment: asReported(dated) });
  await storeReport(trx, row);
  if (stored) await endSubmittedDraft(trx, { user, stored, assessment });

  const report = toSummary(row);
  const { answers } = assessment;
  await linkPhotos(trx, { user, premisesId: premises.id, photoIds: photoIdsOf(answers) });
  const fact = { ...report, arrival: row.arrival, items: template.items, answers };
  const correctionsChanged = await storeStandingAfterReport(trx, premises, fact);
  return { report, changed: correctionsChanged ? ['reports', 'corrections'] : ['reports'] };
}
