import { photoIdsOf } from '../../rules/assessments/answers.js';
import { allowsFollowUp } from '../../rules/designation/decisions.js';
import { mayCopyReport } from '../../rules/voids/rights.js';
import { lockPremises } from '../access.js';
import { logAction } from '../admin/auditLog.js';
import { readAssessment, storeDraft } from '../assessments/drafts.js';
import { findAssessment } from '../assessments/stored.js';
import { badInput, conflict, forbidden } from '../http/errors.js';
import { copyPhotos } from '../photos/copy.js';
import { findReport } from '../reports/read.js';
import { nameInLog } from './change.js';
import { REPORTS } from './kinds.js';

async function copyAnswers(trx, { user, report, premisesId }) {
  const answers = JSON.parse(report.answers);
  const photoIds = photoIdsOf(answers);
  const newIds = await copyPhotos(trx, { user, photoIds, from: report.premisesId, to: premisesId });
  return answers.map((answer) => ({
    ...answer,
    ...(answer.photoIds && { photoIds: answer.photoIds.flatMap((id) => newIds.get(id) ?? []) }),
  }));
}

/** Makes the user a draft of a voided report at the premises that it really describes. */
export async function copyReport(trx, { user, reportId, id, premisesId }) {
  const report = await findReport(trx, user, reportId);
  if (!mayCopyReport(user, report)) {
    throw forbidden("Only its author or a lead officer can copy an officer's report.");
  }
  if (!report.voidedAt) throw conflict('notVoided', 'Only a voided report can be copied.');
  if (premisesId === report.premisesId) throw badInput({ premisesId: 'samePremises' });
  const premises = await lockPremises(trx, user, premisesId);
  if (await findAssessment(trx, user, id)) return readAssessment(trx, user, id);

  const { templateVersion, attendees, startedAt, submittedAt } = report;
  const input = {
    ...{ premisesId, templateVersion, attendees, startedAt, updatedAt: new Date().toISOString() },
    type: allowsFollowUp(premises, startedAt) ? report.type : 'consulting',
    answers: await copyAnswers(trx, { user, report, premisesId }),
  };
  await storeDraft(trx, { user, id, input });
  await trx.updateTable('drafts').set({ finishedAt: submittedAt }).where('id', '=', id).execute();
  const subject = `${nameInLog(REPORTS, report, user)} → ${premises.name}`;
  await logAction(trx, user, 'reportCopied', subject);
  return readAssessment(trx, user, id);
}
