// `t` is of the designation namespace. What an officer typed never passes through it.
import { isDesignated } from '../../../rules/designation/decisions.js';

function daysText({ designatedFrom, validUntil }, t, format) {
  const from = designatedFrom && format.day(designatedFrom);
  const until = validUntil && format.day(validUntil);
  if (from && until) return t('term', { from, until });
  if (from) return t('since', { from });
  return until ? t('until', { until }) : t('undated');
}

/** The days that a designation covers, as far as they are known, or '' when there is none. */
export function termText(designation, t, format) {
  if (!isDesignated(designation)) return '';
  const days = daysText(designation, t, format);
  return designation.termAssumed ? t('assumed', { days }) : days;
}

export const numberText = ({ designationNo }, t) =>
  designationNo && `${t('number')}: ${designationNo}`;

export const actText = ({ act, designation }, t) =>
  t(`act.${act}`, { designation: t(`common:designation.${designation}`) });

/** What an officer decides on, for a conflict's notice. An offline copy has no history. */
export const designationFacts = (t, format) => (premises) => {
  const last = premises.designationHistory?.[0];
  return {
    [t('title')]: t(`common:designation.${premises.designation}`),
    [t('termLabel')]: termText(premises, t, format),
    [t('number')]: premises.designationNo,
    [t('lastDecision')]:
      last &&
      [actText(last, t), format.dateTime(last.decidedAt), last.reason].filter(Boolean).join(' · '),
  };
};
