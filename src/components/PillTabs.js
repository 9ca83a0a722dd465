import { Platform, StyleSheet, View } from 'react-native';
import { colors, layout, radius, spacing } from '../theme';
import arrowKeys from '../platform/arrowKeys';
import AppText from './AppText';
import Touchable from './Touchable';

export default function PillTabs({ label, tabs, value, onChange, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.tabs, style]}>
      {tabs.map((tab, index) => {
        const selected = tab.value === value;
        const ink = [styles.words, selected && styles.selectedWords];
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            {...arrowKeys(tabs, index, value, onChange)}
            style={[styles.tab, tab.detail && styles.detailed, selected && styles.selected]}
          >
            <AppText variant="label" align="center" style={ink}>
              {tab.label}
            </AppText>
            {tab.detail ? (
              <AppText variant="caption" align="center" style={ink}>
                {tab.detail}
              </AppText>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tab: {
    // Equal while their words fit. After that a whole tab moves down, and no word is broken.
    ...Platform.select({ web: { flex: 1, minWidth: 'min-content' }, default: { flexGrow: 1 } }),
    justifyContent: 'center',
    minHeight: layout.target,
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
    borderRadius: radius.card,
  },
  detailed: { paddingHorizontal: spacing.sm - 2 },
  words: { color: colors.blue, ...Platform.select({ web: { overflowWrap: 'normal' } }) },
  selectedWords: { color: colors.text },
  selected: { backgroundColor: colors.mint },
});
