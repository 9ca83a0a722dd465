import { useTranslation } from 'react-i18next';
import { VERDICT_TONES } from '../../../utils/i18n/reports/verdictTones';
import Chip from '../../../components/Chip';

export default function VerdictChip({ verdict }) {
  const { t } = useTranslation('common');
  return <Chip label={t(`verdict.${verdict}`)} tone={VERDICT_TONES[verdict]} />;
}
