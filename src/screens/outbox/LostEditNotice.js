import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import wholeDates from '../../components/wholeDates';
import { useDraftActions } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';
import ConflictingAnswers from './ConflictingAnswers';
import DiscardButton from './DiscardButton';

export default function LostEditNotice({ entry: { id, kind, copy } }) {
  const { t } = useTranslation('outbox');
  const format = useFormat();
  const drafts = useDraftActions();
  const actions = (
    <>
      <Button
        compact
        variant="secondary"
        icon="rotate-ccw"
        label={t(`lost.${copy.reason}.restore`)}
        onPress={() => drafts.restore(id)}
      />
      <DiscardButton label={t('lost.drop')} onDiscard={() => drafts.dropConflictCopy(id)} />
    </>
  );
  return (
    <Notice
      tone={copy.reason === 'displaced' ? 'info' : 'attention'}
      title={t(`lost.${copy.reason}.title`)}
      actions={actions}
    >
      <AppText>
        {wholeDates(t(`lost.${copy.reason}.message`, { time: format.dateTime(copy.updatedAt) }))}
      </AppText>
      {kind === 'assessment' && <ConflictingAnswers id={id} copy={copy} />}
    </Notice>
  );
}
