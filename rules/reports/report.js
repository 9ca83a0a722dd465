// The server builds the stored report from these, and the app its provisional one.
import { answersByCode } from '../assessments/answers.js';
import { violationText } from './findings.js';
import { itemInLanguage, withoutHelp } from '../checklists/itemTexts.js';
import { scoreAssessment } from '../assessments/scoring.js';

export const TREND_LENGTH = 5;

export const RESULT_FIELDS = [
  'basicCompliant',
  'basicCorrections',
  'basicFailures',
  'generalScore',
  'bonusEarned',
  'bonusScore',
  'totalEarned',
  'total',
  'eligible',
  'verdict',
  'reasonDetails',
];

function reasonInEnglish({ kind, itemCode, total, passMark }, items) {
  if (kind === 'totalBelowPassMark') return `The total of ${total} is below ${passMark}`;
  const item = items.find(({ code }) => code === itemCode);
  const state = kind === 'noncompliant' ? 'is non-compliant' : 'needs correction';
  return `Basic item ${itemCode} (${itemInLanguage(item, 'en').title}) ${state}`;
}

/** The scores, the verdict and its reasons, for complete answers. */
export function reportResult(items, answers) {
  const score = scoreAssessment(items, answers);
  return {
    ...Object.fromEntries(RESULT_FIELDS.map((field) => [field, score[field]])),
    reasons: score.reasonDetails.map((reason) => reasonInEnglish(reason, items)),
  };
}

/** Every item of the template, with its answer (null for a skipped bonus) and its violation. */
export function reportItems(items, answers) {
  const byCode = answersByCode(answers);
  return items.map((item) => {
    const answer = byCode.get(item.code) ?? null;
    return { ...withoutHelp(item), answer, violationText: violationText(item, answer) };
  });
}
