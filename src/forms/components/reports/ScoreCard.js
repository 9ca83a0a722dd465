import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BONUS_CAP, PASS_MARK, TOTAL_CAP } from '../../../../rules/assessments/scoring.js';
import { AREAS } from '../../../../rules/vocabulary.js';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { colors, radius, spacing, tones } from '../../../theme';

const percentOf = (value, max) => `${value && (value / max) * 100}%`;

// The figures are written beside each bar, so the bars say nothing to a screen reader.
function Bar({ parts, max, style }) {
  return (
    <View aria-hidden style={[styles.bar, style]}>
      {parts.map(([value, tone]) => (
        <View
          key={tone}
          style={{ width: percentOf(value, max), backgroundColor: tones[tone].fill }}
        />
      ))}
    </View>
  );
}

function areaBars(report) {
  const { basicCompliant, basicCorrections, basicFailures } = report;
  return {
    basic: {
      parts: [
        [basicCompliant, 'good'],
        [basicCorrections, 'attention'],
        [basicFailures, 'fail'],
      ],
      max: basicCompliant + basicCorrections + basicFailures,
    },
    general: { parts: [[report.generalScore, 'action']], max: TOTAL_CAP },
    common: { parts: [[report.bonusScore, 'info']], max: BONUS_CAP },
  };
}

export default function ScoreCard({ report, scores, style }) {
  const { t } = useTranslation('reports');
  const tone = report.total >= PASS_MARK ? 'good' : 'fail';
  const bars = areaBars(report);

  return (
    <Card style={style}>
      <Row justify="space-between" align="baseline">
        <AppText
          variant="figure"
          level={2}
          aria-label={t('totalOutOf', { score: report.total, max: TOTAL_CAP })}
        >
          {report.total}
          <AppText variant="secondary">{` / ${TOTAL_CAP}`}</AppText>
        </AppText>
        <AppText variant="label" tone={tone}>
          {scores.margin}
        </AppText>
      </Row>
      <View>
        <Bar parts={[[report.total, tone]]} max={TOTAL_CAP} style={styles.totalBar} />
        <View style={styles.passMark}>
          <AppText variant="caption" align="right">
            {t('scores.passMark', { passMark: PASS_MARK })}
          </AppText>
        </View>
      </View>
      {scores.totalCap && <AppText variant="secondary">{scores.totalCap}</AppText>}
      {AREAS.map((area) => (
        <Column key={area} gap="xs">
          <Row justify="space-between" gap="xs">
            <AppText variant="label">{t(`common:area.${area}`)}</AppText>
            <AppText variant="secondary">
              {scores.areas[area].cap ?? scores.areas[area].value}
            </AppText>
          </Row>
          <Bar {...bars[area]} />
        </Column>
      ))}
    </Card>
  );
}

const TOTAL_BAR = spacing.lg;
const TICK_RISE = TOTAL_BAR + spacing.xs;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: spacing.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  totalBar: { height: TOTAL_BAR },
  passMark: {
    width: percentOf(PASS_MARK, TOTAL_CAP),
    marginTop: -TICK_RISE,
    paddingTop: TICK_RISE + spacing.xs,
    paddingRight: spacing.sm,
    borderRightWidth: 2,
    borderColor: colors.text,
  },
});
