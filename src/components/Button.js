import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, layout, radius, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const INK = {
  primary: colors.onDark,
  secondary: colors.blue,
  quiet: colors.blue,
  danger: tones.fail.text,
};

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconOnly,
  compact,
  busy,
  accessibilityLabel,
  style,
  ...props
}) {
  const color = INK[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? (iconOnly ? label : undefined)}
      aria-busy={busy}
      // A busy button stays enabled, so that it keeps the keyboard's focus.
      onPress={() => busy || onPress()}
      {...props}
      style={[
        styles.base,
        styles[variant],
        compact && styles.compact,
        iconOnly && styles.iconOnly,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !busy && <Icon name={icon} size={iconOnly ? 22 : 18} color={color} />}
      {!iconOnly && (
        <AppText variant={compact ? 'label' : 'body'} bold align="center" style={{ color }}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: layout.target + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.blue },
  secondary: { backgroundColor: colors.surface, borderColor: colors.blue },
  quiet: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.surface, borderColor: tones.fail.text },
  compact: { minHeight: layout.target, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  iconOnly: { width: layout.target, minHeight: layout.target, paddingHorizontal: 0 },
});
