import { quickScores } from '../../../rules/assessments/answerForm.js';
import { BASIC_VERDICTS } from '../../../rules/vocabulary.js';
import { BASIC_TONES } from '../../utils/i18n/reports/verdictTones';

const MARK_TONES = { full: 'good', half: 'attention', none: 'fail' };

const CHOICES = {
  basic: (item, t) =>
    BASIC_VERDICTS.map((verdict) => ({
      value: verdict,
      label: t(`common:basicVerdict.${verdict}`),
      tone: BASIC_TONES[verdict],
      patch: { verdict },
    })),
  general: (item, t) =>
    Object.entries(quickScores(item.maxScore)).map(([marks, score]) => ({
      value: score,
      label: t(`marks.${marks}`),
      description: t('common:points', { count: score }),
      tone: MARK_TONES[marks],
      patch: { score, scoreText: '' },
    })),
  common: (item, t) =>
    [true, false].map((bonusApplied) => ({
      value: bonusApplied,
      label: t(bonusApplied ? 'bonus.applied' : 'bonus.notApplied'),
      tone: bonusApplied ? 'good' : 'neutral',
      patch: { bonusApplied },
    })),
};

/** An item's one-tap answers, in the order of their number keys. */
export const choicesOf = (item, t) => CHOICES[item.area](item, t);

export const chosenValue = (answer) => answer?.verdict ?? answer?.score ?? answer?.bonusApplied;
