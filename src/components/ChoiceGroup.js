import { StyleSheet, View } from 'react-native';
import { colors, layout, spacing, tones } from '../theme';
import arrowKeys from '../platform/arrowKeys';
import AppText from './AppText';
import FieldFrame, { outlinedBox } from './FieldFrame';
import Icon from './Icon';
import Touchable from './Touchable';

function Choice({ option, chosen, stacked, ...props }) {
  const { fill, onFill, text } = tones[option.tone ?? 'action'];
  const ink = { color: chosen ? onFill : colors.text };
  const icon = option.icon ?? (chosen ? 'check-circle' : 'circle');
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={option.accessibilityLabel}
      {...props}
      style={[
        styles.choice,
        !stacked && styles.inRow,
        chosen && { backgroundColor: fill, borderColor: text },
      ]}
    >
      <Icon name={icon} size={18} color={chosen ? onFill : text} />
      <View style={styles.words}>
        <AppText variant="label" bold style={ink}>
          {option.label}
        </AppText>
        {option.description ? (
          <AppText variant="secondary" style={chosen && ink}>
            {option.description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

/** One of a few options, all in view. */
export default function ChoiceGroup({ options, value, onChange, stacked, ...frame }) {
  return (
    <FieldFrame {...frame}>
      {(ties) => (
        <View role="radiogroup" {...ties} style={[styles.group, !stacked && styles.row]}>
          {options.map((option, index) => (
            <Choice
              key={String(option.value)}
              {...{ option, stacked }}
              chosen={option.value === value}
              onPress={() => onChange(option.value)}
              {...arrowKeys(options, index, value, onChange)}
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    ...outlinedBox,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: layout.target,
  },
  inRow: { flexGrow: 1, justifyContent: 'center' },
  words: { flexShrink: 1 },
});
