// An "assessment" here is `{ items, answers }`: answers with the items of their own template
// version. Two of them are matched by item code, which is stable across versions.
import { answersByCode, fallsShort } from '../assessments/answers.js';

/** What was wrong with an item that falls short: the note, or else that the standard was not met. */
export function violationText(item, answer) {
  if (!fallsShort(item, answer)) return null;
  return answer.note?.trim() ? answer.note : `Standard not met: ${item.standard}`;
}

function entriesByCode({ items, answers }) {
  const byCode = answersByCode(answers);
  return new Map(items.map((item) => [item.code, { item, answer: byCode.get(item.code) }]));
}

/** The items that fall short, as a Map from code to `{ item, answer }`, in the template's order. */
export const findingsOf = (assessment) =>
  new Map(
    [...entriesByCode(assessment)].filter(([, { item, answer }]) => fallsShort(item, answer)),
  );

/**
 * What became of the earlier findings, and which are new, as item codes. An item that was removed,
 * or that became a bonus, was not looked at again, so it is never called resolved.
 */
export function compareFindings(current, earlier) {
  const now = findingsOf(current);
  const before = findingsOf(earlier);
  const checked = current.items.filter(({ area }) => area !== 'common').map(({ code }) => code);
  const stillChecked = new Set(checked);
  return {
    resolved: checked.filter((code) => before.has(code) && !now.has(code)),
    stillOpen: checked.filter((code) => before.has(code) && now.has(code)),
    new: checked.filter((code) => !before.has(code) && now.has(code)),
    noLongerChecked: [...before.keys()].filter((code) => !stillChecked.has(code)),
  };
}

// Scores compare as shares of their own maximum, which may differ between versions.
const AGREES = {
  basic: (one, other) => one.answer.verdict === other.answer.verdict,
  general: (one, other) =>
    one.answer.score * other.item.maxScore === other.answer.score * one.item.maxScore,
  common: (one, other) => Boolean(one.answer?.bonusApplied) === Boolean(other.answer?.bonusApplied),
};

/** The items that a self-assessment answered otherwise, each with the operator's own answer. */
export function selfDifferences(evaluation, self) {
  const own = entriesByCode(self);
  return [...entriesByCode(evaluation)].flatMap(([itemCode, judged]) => {
    const claimed = own.get(itemCode);
    const { area } = judged.item;
    if (claimed?.item.area !== area || AGREES[area](judged, claimed)) return [];
    return [{ itemCode, maxScore: claimed.item.maxScore, answer: claimed.answer ?? null }];
  });
}

/** How a report's figures moved since the previous one. */
export const changeSince = (report, previous) => ({
  total: report.total - previous.total,
  generalScore: report.generalScore - previous.generalScore,
  bonusScore: report.bonusScore - previous.bonusScore,
  basicFailures: report.basicFailures - previous.basicFailures,
  basicCorrections: report.basicCorrections - previous.basicCorrections,
});
