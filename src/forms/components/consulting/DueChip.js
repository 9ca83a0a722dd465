import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import useFormat from '../../../hooks/useFormat';

/** The day by which a thing is to be done. */
export default function DueChip({ day, isOpen }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  return isOpen && day < format.today() ? (
    <Chip
      label={t('corrections:overdue', { day: format.day(day) })}
      tone="fail"
      icon="alert-circle"
    />
  ) : (
    <Chip label={t('things.by', { day: format.day(day) })} icon="calendar" outlined />
  );
}
