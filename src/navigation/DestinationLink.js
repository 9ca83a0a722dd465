import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { colors, layout, radius, spacing, tones } from '../theme';

/**
 * One entry of the main navigation: icon beside its word, or above it in the phone's tab bar. A
 * `mark` says in words what waits there, and shows as a dot.
 */
export default function DestinationLink({ label, icon, current, asTab, mark, ...props }) {
  const ink = current ? colors.text : colors.blue;
  return (
    <Touchable
      role="link"
      aria-label={mark ? `${label}, ${mark}` : undefined}
      aria-current={current ? 'page' : undefined}
      accessibilityState={{ selected: current }}
      {...props}
      style={asTab ? styles.tab : [styles.line, current && styles.current]}
    >
      <View style={asTab && [styles.pill, current && styles.current]}>
        <Icon name={icon} color={ink} />
        {mark && <View style={[styles.mark, !asTab && styles.markInLine]} />}
      </View>
      <AppText
        variant={asTab ? 'caption' : 'label'}
        bold={current}
        numberOfLines={asTab ? 1 : undefined}
        adjustsFontSizeToFit={asTab}
        maxFontSizeMultiplier={asTab ? 1.2 : undefined}
        style={{ color: ink }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.target,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: layout.target,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.pill },
  mark: {
    position: 'absolute',
    top: 0,
    right: spacing.xs,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: tones.fail.text,
  },
  markInLine: { top: -6, right: -6 },
  current: { backgroundColor: colors.mint },
});
