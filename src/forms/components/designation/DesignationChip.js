import { useTranslation } from 'react-i18next';
import { hasExpired, isDesignated } from '../../../../rules/designation/decisions.js';
import Chip from '../../../components/Chip';
import wholeDates from '../../../components/wholeDates';
import useFormat from '../../../hooks/useFormat';

export const DESIGNATION_TONES = { none: 'neutral', designated: 'good', revoked: 'fail' };

export default function DesignationChip({ premises }) {
  const { t } = useTranslation('designation');
  const format = useFormat();
  if (hasExpired(premises, format.today())) {
    const label = t(premises.termAssumed ? 'assumedEnd' : 'expiredOn', {
      day: format.day(premises.validUntil),
    });
    return <Chip label={wholeDates(label)} tone="attention" />;
  }
  const label = t(`common:designation.${premises.designation}`);
  const icon = isDesignated(premises) ? 'award' : undefined;
  return <Chip label={label} tone={DESIGNATION_TONES[premises.designation]} icon={icon} />;
}
