import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { radius, spacing, tones } from '../../../theme';

/** A labelled sentence about an item. With a tone it stands out in a box. */
export default function Remark({ label, text, tone, variant = 'body' }) {
  return (
    <View style={tone && [styles.box, { backgroundColor: tones[tone].wash }]}>
      <AppText variant="caption" bold tone={tone}>
        {label}
      </AppText>
      <AppText variant={variant}>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.sm, borderRadius: radius.chip },
});
