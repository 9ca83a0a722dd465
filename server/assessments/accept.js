// What saving a draft and submitting have in common.
import { dueDateProblems } from '../../rules/assessments/answerForm.js';
import { answerProblems } from '../../rules/assessments/answers.js';
import { redated } from '../../rules/assessments/merge.js';
import { dayInZone } from '../../rules/calendar.js';
import { allowsFollowUp } from '../../rules/designation/decisions.js';
import { lockPremises } from '../access.js';
import { lastRestoreOf } from '../backup/restores.js';
import { loadTemplate } from '../checklists/templates.js';
import { MEGABYTE } from '../http/bodies.js';
import { badInput, conflict, forbidden, notForConsultants } from '../http/errors.js';
import { discarded, findAssessment } from './stored.js';

/** The longest checklist, with every note at its limit and escaped. */
export const ASSESSMENT_BODY_LIMIT = 4 * MEGABYTE;

const TYPES_BY_ROLE = { operator: ['self'], officer: ['followUp', 'consulting'] };
const FIXED_FIELDS = ['premisesId', 'type', 'templateVersion'];

/** A device's clock may be wrong: past times are taken as sent, and future ones become now. */
function clampTimes({ templateId, ...input }, now) {
  const clamp = (instant) => (instant < now ? instant : now);
  return {
    ...input,
    answers: input.answers.map((answer) =>
      answer.updatedAt ? { ...answer, updatedAt: clamp(answer.updatedAt) } : answer,
    ),
    edits: input.edits && redated(input.edits, clamp),
    startedAt: clamp(input.startedAt),
    updatedAt: clamp(input.updatedAt),
    submittedAt: clamp(input.submittedAt ?? now),
  };
}

function checkStart(premises, { type, startedAt }) {
  if (type === 'followUp' && !allowsFollowUp(premises, startedAt)) {
    throw conflict('notDesignated', 'Only a designated premises can have a follow-up evaluation.');
  }
}

function checkDueDates({ answers, startedAt }, { timeZone }) {
  if (!answers.some(({ correctBy }) => correctBy)) return;
  const problems = dueDateProblems(answers, dayInZone(startedAt, timeZone));
  if (Object.keys(problems).length > 0) throw badInput(problems);
}

// For a sender that names only a number: that checklist was published after the restore, and the
// assessment was begun in the time that the restore undid.
async function predatesTemplate(trx, { startedAt }, template) {
  if (startedAt >= template.publishedAt) return false;
  const restore = await lastRestoreOf(trx);
  if (!restore || template.publishedAt < restore.restoredAt) return false;
  return restore.backupTakenAt <= startedAt && startedAt <= restore.restoredAt;
}

async function templateAnsweredOn(trx, user, input) {
  const template = await loadTemplate(trx, user.localGovId, input.templateVersion);
  if (!template && !input.templateId) throw badInput({ templateVersion: 'unknownTemplateVersion' });
  const isOther = input.templateId
    ? input.templateId !== template?.id
    : await predatesTemplate(trx, input, template);
  if (!isOther) return template;
  throw conflict('otherChecklist', 'The checklist of this assessment was lost in a restore.');
}

function checkSequel(stored, input) {
  if (stored.status === 'discarded') throw discarded(stored);
  const changed = FIXED_FIELDS.find((field) => stored[field] !== input[field]);
  if (changed) throw conflict('otherAssessment', `This assessment has another ${changed}.`);
}

/**
 * Locks the premises and checks an assessment, which with `complete` must answer every item.
 * Returns `{premises, template, assessment, stored, now}`: `assessment` is the input with its times
 * clamped, and `stored` is the draft or submitted assessment that the id already names, if any.
 */
export async function acceptAssessment(trx, { user, id, input, complete = false }) {
  const premises = await lockPremises(trx, user, input.premisesId);
  const found = await findAssessment(trx, user, id);
  if (!TYPES_BY_ROLE[user.role].includes(input.type)) {
    throw forbidden(`An ${user.role} cannot make an assessment of type ${input.type}.`);
  }
  if (user.isConsultant && input.type === 'followUp') throw notForConsultants();

  const template = await templateAnsweredOn(trx, user, input);
  const problems = answerProblems(template.items, input.answers, { complete });
  if (Object.keys(problems).length > 0) throw badInput(problems);

  const now = new Date().toISOString();
  const assessment = clampTimes(input, now);
  if (found) checkSequel(found, input);
  else checkStart(premises, assessment);
  if (complete && found?.status !== 'submitted') checkDueDates(assessment, user.government);

  const stored = found && { ...found, premisesName: premises.name };
  return { premises, template, assessment, stored, now };
}
