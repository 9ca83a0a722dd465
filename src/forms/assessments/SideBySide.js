import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

const NARROWEST_HALF = 310;

/** Two halves that share a row where both fit, and stack where they do not. */
export default function SideBySide({ children: [first, second] }) {
  return (
    <View style={styles.row}>
      <View style={styles.half}>{first}</View>
      <View style={styles.half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.md },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_HALF },
});
