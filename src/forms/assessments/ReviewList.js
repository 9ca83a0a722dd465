import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Icon from '../../components/Icon';
import Section from '../../components/Section';
import Touchable from '../../components/Touchable';
import { colors, radius, spacing, tones } from '../../theme';
import Marks from '../components/reports/Marks';
import { useWizard } from './WizardContext';

const SHOWN_AT_FIRST = 12;

/**
 * Items that each jump to their card. `describe(item)` gives `{ label, tone, detail, marks }`.
 * With `whole`, nothing is cut short.
 */
export default function ReviewList({ title, items, describe, highlighted, whole }) {
  const { t } = useTranslation('assessments');
  const { moves } = useWizard();
  const [all, setAll] = useState(false);
  if (items.length === 0) return null;
  const shown = all || whole ? items : items.slice(0, SHOWN_AT_FIRST);

  return (
    <Section title={title}>
      {shown.map((item) => {
        const { label, tone, detail, marks } = describe(item);
        const highlight = { borderColor: tones[tone].fill, backgroundColor: tones[tone].wash };
        return (
          <Touchable
            key={item.code}
            role="button"
            onPress={() => moves.to(item.code)}
            style={[styles.row, highlighted && highlight]}
          >
            <View style={styles.texts}>
              <View style={styles.heading}>
                <AppText bold style={styles.title}>{`${item.code} ${item.title}`}</AppText>
                <Chip label={label} tone={tone} style={styles.chip} />
              </View>
              {Boolean(detail) && (
                <AppText variant="secondary" numberOfLines={whole ? undefined : 3}>
                  {detail}
                </AppText>
              )}
              {marks && <Marks marks={marks} />}
            </View>
            <Icon name="chevron-right" tone="action" />
          </Touchable>
        );
      })}
      {shown.length < items.length && (
        <Button
          label={t('review.showAll', { total: items.length })}
          variant="quiet"
          onPress={() => setAll(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  chip: { alignSelf: 'center' },
  texts: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
