import Notice from '../../../components/Notice';
import useTranslation from '../../../utils/useTranslation';

export default function NotStoredNotice() {
  const { t } = useTranslation('sync');
  return (
    <Notice tone="fail" title={t('notStored.title')}>
      {t('notStored.message')}
    </Notice>
  );
}
