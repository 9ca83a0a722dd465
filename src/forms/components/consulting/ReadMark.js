import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import { useUser } from '../../../stores/session';

/** Tells an operator that a record is new, and an officer whether the operator has read it. */
export default function ReadMark({ unread }) {
  const { t } = useTranslation('consulting');
  if (useUser().role === 'operator') {
    return unread && <Chip label={t('marks.new')} tone="action" icon="bell" />;
  }
  return unread ? (
    <Chip label={t('marks.unread')} icon="eye-off" outlined />
  ) : (
    <Chip label={t('marks.read')} tone="good" icon="eye" outlined />
  );
}
