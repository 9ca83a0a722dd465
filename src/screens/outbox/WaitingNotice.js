import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useSaveState } from '../../hooks/outbox';
import SendNowButton from './SendNowButton';

export default function WaitingNotice({ entry: { id, kind }, routes }) {
  const { t } = useTranslation('outbox');
  const { delay } = useSaveState(id);
  const canRetry = delay && !routes.isOutbox;
  const actions = (canRetry || routes.openRecord) && (
    <>
      {canRetry && <SendNowButton compact variant="secondary" />}
      {routes.openRecord && (
        <Button
          compact
          variant="secondary"
          label={t(`openRecord.${kind}`)}
          onPress={() => routes.openRecord(id)}
        />
      )}
    </>
  );
  return (
    <Notice
      tone={delay ? 'attention' : 'info'}
      icon={delay ? 'cloud-off' : 'upload-cloud'}
      title={t(delay ? 'waiting.title' : 'waiting.sending')}
      actions={actions}
    >
      {delay && t([`waiting.${delay}`, 'waiting.serverTrouble'])}
    </Notice>
  );
}
