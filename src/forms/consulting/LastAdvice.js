import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lastVisit } from '../../../rules/consulting/progress.js';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import wholeDates from '../../components/wholeDates';
import useFormat from '../../hooks/useFormat';
import { radius, spacing, tones } from '../../theme';
import { lastStepText } from '../../utils/i18n/consulting';

/** What the chosen programme's last visit recommended, to check against what is found today. */
export default function LastAdvice({ form, progress }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const programme = useWatch({ control: form.control, name: 'programme' });
  const entry = progress.find((one) => one.programme === programme);
  if (!lastVisit(entry)) return null;
  return (
    <Column gap="xs" style={styles.advice}>
      <AppText variant="label" tone="info">
        {t('form.lastVisit')}
      </AppText>
      <AppText variant="secondary">{wholeDates(lastStepText(entry, t, format))}</AppText>
      <AppText selectable>{entry.recommendations.trim() || t('form.noRecommendations')}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  advice: { padding: spacing.md, borderRadius: radius.chip, backgroundColor: tones.info.wash },
});
