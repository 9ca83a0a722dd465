import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import Card from './Card';

/** One card for a short list, with a rule between its rows. */
export default function RuledCard({ children }) {
  // This drops the absent ones, and gives each of the others a key.
  const rows = Children.map(children, (child) => child || null);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={[styles.row, index > 0 && styles.ruled]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
});
