import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

export default function EmptyState({ icon = 'inbox', title, message, action }) {
  return (
    <View style={styles.empty}>
      <View style={styles.badge}>
        <Icon name={icon} size={28} tone="action" />
      </View>
      {title ? (
        <AppText variant="cardTitle" align="center">
          {title}
        </AppText>
      ) : null}
      {message ? (
        <AppText tone="neutral" align="center">
          {message}
        </AppText>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  badge: { padding: spacing.lg, borderRadius: radius.pill, backgroundColor: tones.action.wash },
});
