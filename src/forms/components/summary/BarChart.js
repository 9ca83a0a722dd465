import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, layout, spacing } from '../../../theme';
import { RANKING_LENGTH } from '../../../utils/i18n/summary/charts';

const BAR_HEIGHT = 10;

function Bar({ row: { label, value, detail, share, opens }, onOpen }) {
  return (
    <Touchable role="link" onPress={() => onOpen(opens)} style={styles.row}>
      <Row wrap={false}>
        <AppText style={styles.label}>{label}</AppText>
        <Row justify="flex-end" style={styles.figures}>
          <AppText bold>{value}</AppText>
          {detail && <AppText variant="secondary">{detail}</AppText>}
        </Row>
        <Icon name="chevron-right" tone="action" />
      </Row>
      {share !== undefined && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${share * 100}%` }]} />
        </View>
      )}
    </Touchable>
  );
}

/** One of `summaryCharts`. Every bar has the same colour, and its figure beside it. */
export default function BarChart({ chart, onOpen, style }) {
  const { t } = useTranslation('summary');
  const [showsAll, setShowsAll] = useState(false);
  const { title, note, empty, isRanking, rows } = chart;
  const isCut = isRanking && !showsAll && rows.length > RANKING_LENGTH;
  return (
    <Card role="region" aria-label={title} style={style}>
      <AppText variant="cardTitle" level={2}>
        {title}
      </AppText>
      <AppText variant="secondary">{rows.length > 0 ? note : empty}</AppText>
      <View>
        {(isCut ? rows.slice(0, RANKING_LENGTH) : rows).map((row) => (
          <Bar key={row.label} {...{ row, onOpen }} />
        ))}
      </View>
      {isCut && (
        <Button
          compact
          variant="quiet"
          label={t('showAll', { number: rows.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: layout.target,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
  figures: { maxWidth: '55%', rowGap: 0 },
  track: { height: BAR_HEIGHT, borderWidth: 1, borderColor: colors.outline },
  bar: { height: '100%', backgroundColor: colors.blue },
});
