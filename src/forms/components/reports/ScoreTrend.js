import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { TREND_LENGTH } from '../../../../rules/reports/report.js';
import { PASS_MARK, TOTAL_CAP } from '../../../../rules/assessments/scoring.js';
import useFormat from '../../../hooks/useFormat';
import { colors, spacing } from '../../../theme';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Row from '../../../components/Row';

const HEIGHT = 84;
const DOT = 6;
const MARGIN = DOT + 2;
const HIGHEST_FLOOR = 60;
const PASS_LINE = { stroke: colors.muted, strokeDasharray: '4 4' };

function Dot({ x, y, byOfficer }) {
  const fill = byOfficer ? colors.blue : colors.surface;
  return <Circle cx={x} cy={y} r={DOT} fill={fill} stroke={colors.blue} strokeWidth={2} />;
}

function LegendEntry({ label, children }) {
  return (
    <Row gap="xs" wrap={false}>
      <Svg width={2 * MARGIN} height={2 * MARGIN}>
        {children}
      </Svg>
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}

/** The latest totals against the pass mark, from reports in any order. One report draws nothing. */
export default function ScoreTrend({ reports }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  if (reports.length < 2) return null;

  const shown = [...reports]
    .sort((one, other) => Date.parse(one.submittedAt) - Date.parse(other.submittedAt))
    .slice(-TREND_LENGTH);
  const floor = Math.min(HIGHEST_FLOOR, ...shown.map(({ total }) => total));
  const yOf = (total) =>
    MARGIN + ((TOTAL_CAP - total) / (TOTAL_CAP - floor)) * (HEIGHT - 2 * MARGIN);
  const points = shown.map((report, index) => ({
    x: `${((index + 0.5) / shown.length) * 100}%`,
    y: yOf(report.total),
    byOfficer: report.type !== 'self',
  }));
  const stackedDay = (day) =>
    t('trend.day', { day: format.dayOfYear(day), year: format.year(day) });
  const spoken = shown.map(
    ({ submittedAt, type, total }) =>
      `${format.date(submittedAt)}, ${t(`common:assessmentType.${type}`)}, ${total}`,
  );

  return (
    <View accessible role="img" aria-label={`${t('trend.title')}: ${spoken.join('; ')}`}>
      <Column gap="xs">
        <Svg width="100%" height={HEIGHT}>
          <Line x1="0%" x2="100%" y1={yOf(PASS_MARK)} y2={yOf(PASS_MARK)} {...PASS_LINE} />
          {points.map((point, index) => {
            const { x, y } = points[index + 1] ?? point;
            return (
              <Fragment key={shown[index].id}>
                <Line
                  x1={point.x}
                  y1={point.y}
                  x2={x}
                  y2={y}
                  stroke={colors.blue}
                  strokeWidth={2}
                />
                <Dot {...point} />
              </Fragment>
            );
          })}
        </Svg>
        <View style={styles.labels}>
          {shown.map(({ id, total, submittedAt }) => (
            <View key={id} style={styles.label}>
              <AppText variant="label" align="center">
                {total}
              </AppText>
              <AppText variant="caption" align="center">
                {stackedDay(format.dayOf(submittedAt))}
              </AppText>
            </View>
          ))}
        </View>
        <Row gap="md" justify="center" style={styles.legend}>
          <LegendEntry label={t('trend.self')}>
            <Dot x={MARGIN} y={MARGIN} />
          </LegendEntry>
          <LegendEntry label={t('trend.officer')}>
            <Dot x={MARGIN} y={MARGIN} byOfficer />
          </LegendEntry>
          <LegendEntry label={t('scores.passMark', { passMark: PASS_MARK })}>
            <Line x1={0} x2={2 * MARGIN} y1={MARGIN} y2={MARGIN} {...PASS_LINE} />
          </LegendEntry>
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row' },
  label: { flex: 1, minWidth: 0, paddingHorizontal: 2 },
  legend: { marginTop: spacing.xs },
});
