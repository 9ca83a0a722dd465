import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lastVisit } from '../../../rules/consulting/progress.js';
import { isDone } from '../../../rules/consulting/thingsToDo.js';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import wholeDates from '../../components/wholeDates';
import useFormat from '../../hooks/useFormat';
import { radius, spacing, tones } from '../../theme';
import { lastStepText } from '../../utils/i18n/consulting';
import ThingList from '../components/consulting/ThingList';

/** What the chosen programme's last visit recommended, to check against what is found today. */
export default function LastAdvice({ form, progress }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const programme = useWatch({ control: form.control, name: 'programme' });
  const entry = progress.find((one) => one.programme === programme);
  if (!lastVisit(entry)) return null;
  // Those still open are in the form's own list.
  const things = entry.thingsToDo ?? [];
  const advice =
    entry.recommendations.trim() || (things.length === 0 && t('form.noRecommendations'));
  return (
    <Column gap="xs" style={styles.advice}>
      <AppText variant="label" tone="info">
        {t('form.lastVisit')}
      </AppText>
      <AppText variant="secondary">{wholeDates(lastStepText(entry, t, format))}</AppText>
      {advice && <AppText selectable>{advice}</AppText>}
      <ThingList things={things.filter(isDone)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  advice: { padding: spacing.md, borderRadius: radius.chip, backgroundColor: tones.info.wash },
});
