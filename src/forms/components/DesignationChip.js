import { useTranslation } from 'react-i18next';
import { hasExpired } from '../../../rules/designation.js';
import Chip from '../../components/Chip';
import useFormat from '../../hooks/useFormat';

const LOOKS = {
  none: { tone: 'neutral' },
  designated: { tone: 'good', icon: 'award' },
  revoked: { tone: 'fail' },
};

export default function DesignationChip({ premises, style }) {
  const { t } = useTranslation('premises');
  const format = useFormat();
  if (hasExpired(premises, format.today())) {
    const label = t('designation.expiredOn', { day: format.day(premises.validUntil) });
    return <Chip label={label} tone="attention" style={style} />;
  }
  const label = t(`common:designation.${premises.designation}`);
  return <Chip label={label} {...LOOKS[premises.designation]} style={style} />;
}
