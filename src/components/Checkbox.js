import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** The whole row is the target. A switch acts at once; a checkbox waits for its form. */
export default function Checkbox({ label, description, value, onChange, asSwitch, style }) {
  return (
    <Touchable
      role={asSwitch ? 'switch' : 'checkbox'}
      aria-checked={Boolean(value)}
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
        <AppText>{label}</AppText>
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
    width: 26,
    height: 26,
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
