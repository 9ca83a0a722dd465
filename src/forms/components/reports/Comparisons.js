import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import wholeDates from '../../../components/wholeDates';
import ScoreTrend from './ScoreTrend';
import { colors, spacing } from '../../../theme';
import ShortList from './ShortList';

const ARROWS = {
  1: ['trending-up', 'good'],
  0: ['minus', 'neutral'],
  '-1': ['trending-down', 'fail'],
};

function ComparisonCard({ title, since, children }) {
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="cardTitle" level={2}>
          {title}
        </AppText>
        <AppText variant="secondary">{wholeDates(since)}</AppText>
      </Column>
      {children}
    </Card>
  );
}

export function TotalChange({ report, words }) {
  const { t } = useTranslation('reports');
  const [icon, tone] = ARROWS[Math.sign(report.previous.change.total)];
  return (
    <ComparisonCard title={t('change.title')} since={words.previous}>
      <Row>
        <Chip label={words.scores.change} tone={tone} icon={icon} outlined />
      </Row>
      <ScoreTrend reports={report.trend} />
    </ComparisonCard>
  );
}

export function FindingChanges({ title, since, groups }) {
  const { t } = useTranslation('reports');
  return (
    <ComparisonCard title={title} since={since}>
      {groups.length === 0 && <AppText>{t('comparison.none')}</AppText>}
      {groups.map(({ tone, label, names }) => (
        <Column key={tone} gap="xs" role="group" aria-label={label} style={styles.entry}>
          <Row>
            <Chip label={label} tone={tone} />
          </Row>
          <ShortList entries={names}>{(name) => <AppText key={name}>{name}</AppText>}</ShortList>
        </Column>
      ))}
    </ComparisonCard>
  );
}

export function SelfDifferences({ since, rows }) {
  const { t } = useTranslation('reports');
  const said = (who, { label, tone }) => (
    <Chip label={`${t(`self.${who}`)}: ${label}`} tone={tone} outlined={who === 'operator'} />
  );
  return (
    <ComparisonCard title={t('self.title')} since={since}>
      {rows.length === 0 && <AppText>{t('self.none')}</AppText>}
      <ShortList entries={rows}>
        {({ name, operator, officer }) => (
          <Column key={name} gap="xs" style={styles.entry}>
            <AppText>{name}</AppText>
            <Row>
              {said('operator', operator)}
              {said('officer', officer)}
            </Row>
          </Column>
        )}
      </ShortList>
    </ComparisonCard>
  );
}

const styles = StyleSheet.create({
  entry: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
});
