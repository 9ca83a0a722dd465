import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones } from '../theme';

export default function ProgressBar({ value, max, tone = 'good', label }) {
  const share = max > 0 ? Math.min(value / max, 1) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${share * 100}%`, backgroundColor: tones[tone].fill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, borderRadius: radius.pill, backgroundColor: tones.neutral.fill },
  fill: { height: '100%', borderRadius: radius.pill },
});
