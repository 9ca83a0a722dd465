import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { itemInLanguage } from '../../../../rules/checklists/itemTexts.js';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { radius, spacing, tones } from '../../../theme';
import { describeVerdict } from '../../../utils/i18n/reports/result';

/**
 * The verdict with every reason. `result` is a report, or what `scoreAssessment` gives for complete
 * answers; `items` are as `reportItems` gives. Children go below the reasons.
 */
export default function VerdictSummary({ result, items, title, children, style }) {
  const { t, i18n } = useTranslation('reports');
  const readable = items.map((item) => itemInLanguage(item, i18n.language));
  const { tone, label, lead, reasons } = describeVerdict(result, readable, t);

  return (
    <Card tone={tone} style={style}>
      <Row gap="md">
        <View style={[styles.seal, { backgroundColor: tones[tone].fill }]}>
          <Icon name={tones[tone].icon} size={28} color={tones[tone].onFill} />
        </View>
        <View style={styles.heading}>
          <AppText variant="secondary">{title ?? t('verdict.title')}</AppText>
          <AppText variant="title" tone={tone} level={2}>
            {label}
          </AppText>
        </View>
      </Row>
      <AppText>{lead}</AppText>
      {reasons.map((reason) => (
        <View
          key={reason.text}
          style={[styles.reason, { backgroundColor: tones[reason.tone].wash }]}
        >
          <Icon name={tones[reason.tone].icon} size={18} tone={reason.tone} />
          <AppText variant="label" style={styles.reasonText}>
            {reason.text}
          </AppText>
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  seal: { padding: spacing.md, borderRadius: radius.pill },
  heading: { flexGrow: 1, flexShrink: 1 },
  reason: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
  },
  reasonText: { flex: 1 },
});
