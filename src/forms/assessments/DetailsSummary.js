import { takesDate } from '../../../rules/assessments/answerForm.js';
import AppText from '../../components/AppText';
import { answerIn, useDraft } from '../../hooks/outbox';
import { useWizard } from './WizardContext';

/** What an item's folded details hold. `hasOwnScore` is for a score that no tile shows. */
export default function DetailsSummary({ item, isFinding, hasOwnScore }) {
  const { id, t, reportText, format, byOfficer } = useWizard();
  const answer = useDraft(id, (draft) => answerIn(draft, item.code)) ?? {};
  const { score, note, photoIds, correctBy, correctedOnSite } = answer;
  const words = [
    hasOwnScore && reportText('outOf', { score, max: item.maxScore }),
    isFinding && correctedOnSite && t('finding.onSite'),
    takesDate(item, answer) && correctBy && t('finding.dueOn', { day: format.day(correctBy) }),
    photoIds?.length > 0 && t('finding.photos', { count: photoIds.length }),
    note,
  ].filter(Boolean);
  if (words.length === 0)
    return (
      byOfficer && (
        <AppText variant="caption" tone="action">
          {t('finding.bare')}
        </AppText>
      )
    );
  return (
    <AppText variant="secondary" bold numberOfLines={3}>
      {words.join(' · ')}
    </AppText>
  );
}
