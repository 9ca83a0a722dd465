import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useDraftActions, useResentCount } from '../../hooks/outbox';

export default function ResentNotice() {
  const { t } = useTranslation('outbox');
  const count = useResentCount();
  const { dismissResent } = useDraftActions();
  if (count === 0) return null;
  const actions = (
    <Button compact variant="secondary" label={t('resent.ok')} onPress={dismissResent} />
  );
  return (
    <Notice tone="attention" title={t('resent.title')} actions={actions}>
      {t('resent.message', { count })}
    </Notice>
  );
}
