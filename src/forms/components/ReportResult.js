import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import Row from '../../components/Row';
import useWideScreen from '../../utils/useWideScreen';
import { FindingChanges, SelfDifferences, TotalChange } from './report/Comparisons';
import ScoreCard from './report/ScoreCard';
import WayToEligibility from './report/WayToEligibility';
import VerdictSummary from './VerdictSummary';

function CorrectionsLine({ corrections: { done, label }, eligible, onOpen }) {
  const { t } = useTranslation('report');
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Chip label={label} tone={done ? 'good' : 'neutral'} icon="tool" style={styles.centred} />
        <Button compact variant="quiet" label={t('corrections.open')} onPress={onOpen} />
      </Row>
      {done && !eligible && (
        <AppText variant="secondary">{t('corrections.stillIneligible')}</AppText>
      )}
    </Column>
  );
}

/** The verdict, the scores, what to fix, and what has changed. `prompt` follows the verdict. */
export default function ReportResult({ report, words, prompt, onOpenCorrections }) {
  const wide = useWideScreen();
  const { eligible, items } = report;
  const { corrections, caveat } = words;

  const verdict = (
    <>
      <VerdictSummary result={report} items={items} title={caveat && words.title}>
        {caveat && <AppText variant="secondary">{caveat}</AppText>}
        {corrections && (
          <CorrectionsLine {...{ corrections, eligible }} onOpen={onOpenCorrections} />
        )}
      </VerdictSummary>
      {prompt}
    </>
  );
  const scores = <ScoreCard report={report} scores={words.scores} />;
  const way = words.way.length > 0 && <WayToEligibility way={words.way} eligible={eligible} />;
  const findings = words.comparison && <FindingChanges {...words.comparison} />;
  const change = report.previous && <TotalChange report={report} words={words} />;
  const self = words.selfComparison && <SelfDifferences {...words.selfComparison} />;

  if (!wide) {
    return (
      <Column gap="lg">
        {verdict}
        {scores}
        {way}
        {findings}
        {self}
        {change}
      </Column>
    );
  }
  return (
    <Row wrap={false} gap="lg" align="flex-start">
      <Column gap="lg" style={styles.half}>
        {verdict}
        {way || findings}
      </Column>
      <Column gap="lg" style={styles.half}>
        {scores}
        {change}
        {way && findings}
        {self}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  centred: { alignSelf: 'center' },
});
