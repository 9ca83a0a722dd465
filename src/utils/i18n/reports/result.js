// The screen, the printed page and the shared text all take their sentences from here.
// `t` belongs to the `report` namespace. What people typed is joined on, never passed through it.
import {
  BONUS_CAP,
  PASS_MARK,
  TOTAL_CAP,
  wayToEligibility,
} from '../../../../rules/assessments/scoring.js';
import { BASIC_TONES, VERDICT_TONES } from './verdictTones';

const finder = (items) => {
  const byCode = new Map(items.map((item) => [item.code, item]));
  return (code) => byCode.get(code);
};

export const itemName = (item) => `${item.code} ${item.title}`;

const CORRECTED_REASONS = { correction: 'correctedOnSite', noncompliant: 'noncompliantCorrected' };

/** `items` carry their answers. Correcting on site changes the words, and never the verdict. */
export function describeVerdict({ verdict, reasonDetails }, items, t) {
  const itemOf = finder(items);
  const isCorrected = ({ itemCode }) => itemOf(itemCode)?.answer?.correctedOnSite;
  const isSettled = verdict === 'eligibleAfterCorrection' && reasonDetails.every(isCorrected);
  return {
    tone: VERDICT_TONES[verdict],
    label: t(`common:verdict.${verdict}`),
    lead: t(`verdict.${isSettled ? 'correctedOnSite' : verdict}`, { passMark: PASS_MARK }),
    reasons: reasonDetails.map((reason) => {
      const { itemCode, total, passMark } = reason;
      const kind = isCorrected(reason) ? CORRECTED_REASONS[reason.kind] : reason.kind;
      const words = t(`reasons.${kind}`, { total, passMark });
      const text = itemCode ? `${words}: ${itemName(itemOf(itemCode))}` : words;
      return {
        text,
        tone: kind === 'correctedOnSite' ? 'good' : (BASIC_TONES[reason.kind] ?? 'fail'),
      };
    }),
  };
}

export function describeCorrections({ corrections }, t) {
  if (!corrections?.total) return null;
  const { total, verified, resolved = 0 } = corrections;
  const closed = verified + resolved;
  const done = closed === total;
  if (resolved > 0) return { done, label: t('corrections.closed', { closed, total, resolved }) };
  return { done, label: done ? t('corrections.verified') : t('corrections.progress', corrections) };
}

function marginText(total, t) {
  if (total === PASS_MARK) return t('scores.level');
  const count = Math.abs(total - PASS_MARK);
  return t(total > PASS_MARK ? 'scores.above' : 'scores.below', { count });
}

function changeText(previous, t) {
  const { total } = previous.change;
  if (total === 0) return t('change.same');
  return t(total > 0 ? 'change.up' : 'change.down', {
    count: Math.abs(total),
    previous: previous.total,
  });
}

function basicText({ basicCompliant, basicCorrections, basicFailures, answers }, t) {
  const corrected = answers.filter(
    (one) => one.verdict === 'correction' && one.correctedOnSite,
  ).length;
  return t(corrected > 0 ? 'scores.basicCorrected' : 'scores.basic', {
    compliant: basicCompliant,
    corrected,
    corrections: basicCorrections - corrected,
    failures: basicFailures,
  });
}

export function describeScores(report, t) {
  const outOf = (score, max) => t('outOf', { score, max });
  const cap = (key, earned, counted) => (earned > counted ? t(key, { earned, counted }) : null);
  return {
    total: outOf(report.total, TOTAL_CAP),
    totalCap: cap('scores.totalCapped', report.totalEarned, report.total),
    margin: marginText(report.total, t),
    change: report.previous ? changeText(report.previous, t) : null,
    areas: {
      basic: { value: basicText(report, t) },
      general: { value: outOf(report.generalScore, TOTAL_CAP) },
      common: {
        value: outOf(report.bonusScore, BONUS_CAP),
        cap: cap('scores.bonusCapped', report.bonusEarned, report.bonusScore),
      },
    },
  };
}

/** Groups of `{ item, gain? }`, most urgent first; none for a plain "eligible". */
export function describeWay({ items, answers }, t) {
  const itemOf = finder(items);
  const { blockers, fixes, corrections } = wayToEligibility(items, answers);
  const isCorrected = (code) => itemOf(code).answer.correctedOnSite;
  const stepsFor = (codes) => codes.map((code) => ({ item: itemOf(code) }));
  const stillToDo = (codes) => stepsFor(codes.filter((code) => !isCorrected(code)));
  const gainOf = ({ itemCode, points }) =>
    [t('way.gain', { count: points }), isCorrected(itemCode) && t('items.correctedOnSite')]
      .filter(Boolean)
      .join(' · ');
  return [
    { tone: 'fail', title: t('way.blockers'), steps: stillToDo(blockers) },
    {
      tone: 'action',
      title: t('way.fixes', { count: fixes.length, passMark: PASS_MARK }),
      steps: fixes.map((fix) => ({ item: itemOf(fix.itemCode), gain: gainOf(fix) })),
    },
    { tone: 'attention', title: t('way.corrections'), steps: stillToDo(corrections) },
    {
      tone: 'good',
      title: t('way.correctedOnSite'),
      steps: stepsFor([...blockers, ...corrections].filter(isCorrected)),
    },
  ].filter(({ steps }) => steps.length > 0);
}
