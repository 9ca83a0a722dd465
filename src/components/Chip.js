import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** Filled for a status, outlined for a kind. */
export default function Chip({ label, tone = 'neutral', outlined, icon, style }) {
  const { fill, onFill, text, icon: statusIcon } = tones[tone];
  const color = outlined ? text : onFill;
  const name = icon === undefined && !outlined ? statusIcon : icon;
  const paint = outlined ? { borderColor: text } : { borderColor: fill, backgroundColor: fill };
  return (
    <View style={[styles.chip, paint, style]}>
      {name && <Icon name={name} size={14} color={color} />}
      <AppText variant="caption" bold style={{ color }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
});
