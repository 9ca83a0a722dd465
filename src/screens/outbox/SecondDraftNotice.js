import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import wholeDates from '../../components/wholeDates';
import { useDiscardAssessment } from '../../hooks/assessments';
import { useDraft, useDraftActions } from '../../hooks/outbox';
import useFormat from '../../hooks/useFormat';

const checklistOf = (content) => content.templateId ?? content.templateVersion;

/** Another open draft of the same type for the same premises, as when one was begun offline. */
export default function SecondDraftNotice({ entry: { id, secondId } }) {
  const { t } = useTranslation('outbox');
  const format = useFormat();
  const drafts = useDraftActions();
  const discard = useDiscardAssessment();
  const ownChecklist = useDraft(id, (entry) => checklistOf(entry.content));
  const second = useDraft(secondId, (entry) => entry.content);

  const keepBoth = () =>
    drafts.edit(id, ({ local }) => ({
      local: { ...local, keptBeside: [...(local?.keptBeside ?? []), secondId] },
    }));
  const button = (name, variant, onPress) => (
    <Button compact variant={variant} label={t(`second.${name}`)} onPress={onPress} />
  );
  const actions = (
    <>
      {ownChecklist === checklistOf(second) &&
        button('combine', 'secondary', () => drafts.combine(id, secondId))}
      {button('discard', 'quiet', () => discard(secondId))}
      {button('keepBoth', 'quiet', keepBoth)}
    </>
  );
  const facts = { time: format.dateTime(second.startedAt), answered: second.answers.length };
  return (
    <Notice tone="attention" title={t('second.title')} actions={actions}>
      <AppText>{wholeDates(t('second.message', facts))}</AppText>
    </Notice>
  );
}
