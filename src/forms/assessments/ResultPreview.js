import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { reportItems } from '../../../rules/reports/report.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useDraft } from '../../hooks/outbox';
import { describeScores } from '../../utils/i18n/reports/result';
import ScoreCard from '../components/reports/ScoreCard';
import VerdictSummary from '../components/reports/VerdictSummary';
import SideBySide from './SideBySide';
import { useWizard } from './WizardContext';

/** The result that Submit would give, or how much stands in its way. */
export default function ResultPreview({ progress, blocking }) {
  const { t } = useTranslation('assessments');
  const { t: reportText } = useTranslation('reports');
  const { id, items, byOfficer } = useWizard();
  const name = useDraft(id, (draft) => draft?.content.premisesName);

  if (blocking > 0) {
    return (
      <Card tone="attention">
        <AppText variant="title" level={2}>
          {t('review.notReady', { count: blocking })}
        </AppText>
        <AppText>{t('review.notReadyMessage')}</AppText>
      </Card>
    );
  }
  const answers = [...progress.byCode.values()];
  return (
    <SideBySide>
      <VerdictSummary
        result={progress}
        items={reportItems(items, answers)}
        title={byOfficer ? t('review.resultOf', { name }) : t('review.preview')}
        style={styles.card}
      />
      <ScoreCard
        report={progress}
        scores={describeScores({ ...progress, answers }, reportText)}
        style={styles.card}
      />
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
