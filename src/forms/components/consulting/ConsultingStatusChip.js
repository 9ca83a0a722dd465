import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';

export const CONSULTING_TONES = { notStarted: 'neutral', inProgress: 'info', completed: 'good' };

export default function ConsultingStatusChip({ status }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`consultingStatus.${status}`)}
      tone={CONSULTING_TONES[status]}
      icon={status === 'inProgress' ? 'activity' : undefined}
    />
  );
}
