import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { layout } from '../../../theme';
import useWideScreen from '../../../hooks/useWideScreen';
import { FindingChanges, SelfDifferences, TotalChange } from './Comparisons';
import ScoreCard from './ScoreCard';
import ThingsToFix from './ThingsToFix';
import WayToEligibility from './WayToEligibility';
import VerdictSummary from './VerdictSummary';

function CorrectionsLine({ corrections: { done, label }, eligible, onOpen }) {
  const { t } = useTranslation('reports');
  return (
    <Column gap="xs">
      <Touchable role="link" onPress={onOpen} style={styles.link}>
        <Chip label={label} tone={done ? 'good' : 'neutral'} icon="tool" style={styles.chip} />
        <Icon name="chevron-right" tone="action" />
      </Touchable>
      {done && !eligible && (
        <AppText variant="secondary">{t('corrections.stillIneligible')}</AppText>
      )}
    </Column>
  );
}

/** The verdict, the scores, what to fix, and what has changed. `prompt` and `handOver` are nodes. */
export default function ReportResult({ report, words, prompt, handOver, onOpenCorrections }) {
  const wide = useWideScreen();
  const { eligible, items } = report;
  const { corrections, caveat } = words;
  const half = wide && styles.half;

  const verdict = (
    <VerdictSummary result={report} items={items} title={caveat && words.title} style={half}>
      {caveat && <AppText variant="secondary">{caveat}</AppText>}
      {corrections && <CorrectionsLine {...{ corrections, eligible }} onOpen={onOpenCorrections} />}
    </VerdictSummary>
  );
  const scores = <ScoreCard report={report} scores={words.scores} style={half} />;
  const toFix = words.problems.length > 0 && <ThingsToFix problems={words.problems} />;
  const change = report.previous && <TotalChange report={report} words={words} />;
  const details = [
    words.way.length > 0 && <WayToEligibility key="way" way={words.way} eligible={eligible} />,
    words.comparison && <FindingChanges key="findings" {...words.comparison} />,
    words.selfComparison && <SelfDifferences key="self" {...words.selfComparison} />,
  ].filter(Boolean);

  if (!wide) {
    return (
      <Column gap="lg">
        {verdict}
        {prompt}
        {toFix}
        {scores}
        {handOver}
        {details}
        {change}
      </Column>
    );
  }
  const onTheLeft = Math.max(details.length - 1, 1);
  return (
    <Column gap="lg">
      <Row wrap={false} gap="lg" align="stretch">
        {verdict}
        {scores}
      </Row>
      {prompt}
      {toFix}
      {handOver}
      {change ? (
        <Row wrap={false} gap="lg" align="flex-start">
          <Column gap="lg" style={half}>
            {details.slice(0, onTheLeft)}
          </Column>
          <Column gap="lg" style={half}>
            {change}
            {details.slice(onTheLeft)}
          </Column>
        </Row>
      ) : (
        details
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: layout.target,
  },
  chip: { alignSelf: 'center', flexShrink: 1 },
});
