import { quickScores } from '../../../rules/assessments/answerForm.js';
import { putRight, stillOpen } from '../../../rules/assessments/shortcuts.js';
import { BASIC_VERDICTS } from '../../../rules/vocabulary.js';
import { BASIC_TONES } from '../../utils/i18n/reports/verdictTones';

const MARK_TONES = { full: 'good', half: 'attention', none: 'fail' };

const CHOICES = {
  basic: (item, t) =>
    BASIC_VERDICTS.map((verdict) => ({
      value: verdict,
      label: t(`common:basicVerdict.${verdict}`),
      short: t(`short.${verdict}`),
      tone: BASIC_TONES[verdict],
      patch: { verdict },
    })),
  general: (item, t) =>
    Object.entries(quickScores(item.maxScore)).map(([marks, score]) => ({
      value: score,
      label: `${t(`marks.${marks}`)}\n${t('common:points', { count: score })}`,
      short: String(score),
      tone: MARK_TONES[marks],
      patch: { score, scoreText: '' },
    })),
  common: (item, t) =>
    [true, false].map((bonusApplied) => ({
      value: bonusApplied,
      label: bonusApplied
        ? `${t('bonus.applied')}\n${t('bonus.worth', { count: item.maxScore })}`
        : t('bonus.notApplied'),
      short: bonusApplied ? `+${item.maxScore}` : t('short.notApplied'),
      tone: bonusApplied ? 'good' : 'neutral',
      patch: { bonusApplied },
    })),
};

/** An item's one-tap answers, in the order of their number keys. A row shows each one's `short`. */
export const choicesOf = (item, t) => CHOICES[item.area](item, t);

export const chosenValue = (answer) => answer?.verdict ?? answer?.score ?? answer?.bonusApplied;

/** Whether the answer is a score that none of the choices gives. */
export const isBetween = (choices, value) =>
  typeof value === 'number' && !choices.some((choice) => choice.value === value);

export function toneOf(choices, value) {
  if (isBetween(choices, value)) return 'attention';
  return choices.find((choice) => choice.value === value)?.tone ?? 'neutral';
}

/** The two answers to an earlier finding. Their changes depend on what is already written. */
export const recheckChoices = (item, finding, t) =>
  [
    { value: 'fixed', tone: 'good', patch: (answer) => putRight(item, finding, answer) },
    { value: 'open', tone: 'fail', patch: (answer) => stillOpen(item, finding, answer) },
  ].map((choice) => {
    const label = t(`earlier.${choice.value}`);
    return { ...choice, label, short: label };
  });
