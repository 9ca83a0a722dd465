import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones } from '../theme';
import AppText from './AppText';

/** The heading of one day's or month's records in a list. */
export default function DatePill({ label, level = 2 }) {
  return (
    <View style={styles.pill}>
      <AppText variant="label" tone="action" level={level}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.action.wash,
  },
});
