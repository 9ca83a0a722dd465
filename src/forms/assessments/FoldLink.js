import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import { colors, spacing } from '../../theme';

/** Words that unfold a part of an item. */
export default function FoldLink({ label, isUnfolded = false, onPress }) {
  return (
    <AppText
      role="button"
      aria-expanded={isUnfolded}
      variant="label"
      onPress={() => onPress()}
      style={styles.link}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { paddingVertical: spacing.md, color: colors.blue, textDecorationLine: 'underline' },
});
