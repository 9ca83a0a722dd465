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

export function describeVerdict({ verdict, reasonDetails }, items, t) {
  const itemOf = finder(items);
  return {
    tone: VERDICT_TONES[verdict],
    label: t(`common:verdict.${verdict}`),
    lead: t(`verdict.${verdict}`, { passMark: PASS_MARK }),
    reasons: reasonDetails.map(({ kind, itemCode, total, passMark }) => {
      const words = t(`reasons.${kind}`, { total, passMark });
      const text = itemCode ? `${words}: ${itemName(itemOf(itemCode))}` : words;
      return { text, tone: BASIC_TONES[kind] ?? 'fail' };
    }),
  };
}

export function describeCorrections({ corrections }, t) {
  if (!corrections?.total) return null;
  const done = corrections.verified === corrections.total;
  const label = done ? t('corrections.verified') : t('corrections.progress', corrections);
  return { done, label };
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

export function describeScores(report, t) {
  const outOf = (score, max) => t('outOf', { score, max });
  const cap = (key, earned, counted) => (earned > counted ? t(key, { earned, counted }) : null);
  return {
    total: outOf(report.total, TOTAL_CAP),
    totalCap: cap('scores.totalCapped', report.totalEarned, report.total),
    margin: marginText(report.total, t),
    change: report.previous ? changeText(report.previous, t) : null,
    areas: {
      basic: {
        value: t('scores.basic', {
          compliant: report.basicCompliant,
          corrections: report.basicCorrections,
          failures: report.basicFailures,
        }),
      },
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
  const stepsFor = (codes) => codes.map((code) => ({ item: itemOf(code) }));
  return [
    { tone: 'fail', title: t('way.blockers'), steps: stepsFor(blockers) },
    {
      tone: 'action',
      title: t('way.fixes', { count: fixes.length, passMark: PASS_MARK }),
      steps: fixes.map(({ itemCode, points }) => ({
        item: itemOf(itemCode),
        gain: t('way.gain', { count: points }),
      })),
    },
    { tone: 'attention', title: t('way.corrections'), steps: stepsFor(corrections) },
  ].filter(({ steps }) => steps.length > 0);
}
