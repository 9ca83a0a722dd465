import Notice from '../../components/Notice';
import useTranslation from '../../hooks/useTranslation';

export default function NotStoredNotice() {
  const { t } = useTranslation('outbox');
  return (
    <Notice tone="fail" title={t('notStored.title')}>
      {t('notStored.message')}
    </Notice>
  );
}
