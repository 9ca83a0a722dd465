import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';

export default function NotStoredNotice() {
  const { t } = useTranslation('outbox');
  return (
    <Notice tone="fail" title={t('notStored.title')}>
      {t('notStored.message')}
    </Notice>
  );
}
