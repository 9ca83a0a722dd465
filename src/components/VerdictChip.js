import useTranslation from '../utils/useTranslation';
import { VERDICT_TONES } from '../utils/verdictTones';
import Chip from './Chip';

export default function VerdictChip({ verdict }) {
  const { t } = useTranslation('common');
  return <Chip label={t(`verdict.${verdict}`)} tone={VERDICT_TONES[verdict]} />;
}
