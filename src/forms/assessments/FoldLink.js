import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { colors, layout } from '../../theme';

/** Words that unfold a part of an item. */
export default function FoldLink({ label, isUnfolded = false, onPress }) {
  return (
    <Touchable aria-expanded={isUnfolded} onPress={() => onPress()} style={styles.link}>
      <AppText variant="label" style={styles.words}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', maxWidth: '100%', minHeight: layout.target },
  words: { color: colors.blue, textDecorationLine: 'underline' },
});
