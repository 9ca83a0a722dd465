import { Platform, StyleSheet, View } from 'react-native';
import { colors, layout, radius, shadow, spacing, tones } from '../theme';
import Touchable from './Touchable';

export default function Card({ tone, onPress, label, style, ...props }) {
  const stripe = tone && { borderLeftWidth: layout.stripe, borderLeftColor: tones[tone].fill };
  const look = [styles.card, stripe, style];
  if (!onPress) return <View {...props} style={look} />;
  return <Touchable aria-label={label} onPress={() => onPress()} {...props} style={look} />;
}

const styles = StyleSheet.create({
  card: {
    ...shadow.card,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    // A browser then keeps an unchanged card's painting.
    ...Platform.select({ web: { isolation: 'isolate' } }),
  },
});

/** For what is a card at some widths only, and must keep its children when the phone is turned. */
export const cardStyle = styles.card;
