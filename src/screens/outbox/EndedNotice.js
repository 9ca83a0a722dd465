import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useDraftActions } from '../../hooks/outbox';
import DiscardButton from './DiscardButton';

/** A draft that was submitted or discarded elsewhere. What it held here can be carried on. */
export default function EndedNotice({ entry: { id, kind, state, ending }, routes }) {
  const { t } = useTranslation('outbox');
  const drafts = useDraftActions();
  const wasSent = ending === 'sent' || ending === 'alreadySubmitted';
  const holdsEdits = state === 'closed';
  const actions = (
    <>
      {(holdsEdits || kind === 'assessment') && (
        <Button
          compact
          variant="secondary"
          label={t(`ended.carryOn.${kind}`)}
          onPress={() => routes.openForm(drafts.carryOn(id))}
        />
      )}
      {wasSent && routes.openRecord && (
        <Button
          compact
          variant="secondary"
          label={t(`openRecord.${kind}`)}
          onPress={() => routes.openRecord(id)}
        />
      )}
      {holdsEdits && <DiscardButton onDiscard={() => drafts.discard(id)} />}
    </>
  );
  return (
    <Notice
      tone={holdsEdits ? 'attention' : 'info'}
      title={t(wasSent ? `ended.sent.${kind}` : `ended.${ending}`)}
      actions={actions}
    >
      {holdsEdits && t('ended.kept')}
    </Notice>
  );
}
