import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export const BOX_SIDE = 26;

/** The whole row is the target. A switch acts at once; a checkbox waits for its form. */
export default function Checkbox({
  label,
  description,
  value,
  onChange,
  asSwitch,
  bold,
  disabled,
  style,
}) {
  return (
    <Touchable
      role={asSwitch ? 'switch' : 'checkbox'}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      {asSwitch ? (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      ) : (
        <View style={[styles.box, value && styles.boxOn]}>
          {value ? <Icon name="check" size={18} color={colors.onDark} /> : null}
        </View>
      )}
      <View style={styles.words}>
        <AppText bold={bold}>{label}</AppText>
        {description ? <AppText variant="secondary">{description}</AppText> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    minHeight: layout.target,
  },
  words: { flexShrink: 1 },
  box: {
    width: BOX_SIDE,
    height: BOX_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
  boxOn: { borderColor: colors.blue, backgroundColor: colors.blue },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.blue },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.surface },
});
