import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, spacing, tones } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const EDGES = { right: 'flex-end', center: 'center' };

function Cell({ column, role, textStyle, children }) {
  const { width, flex = 1, align } = column;
  return (
    <View
      role={role}
      style={[styles.cell, width ? { width } : { flex }, { alignItems: EDGES[align] }]}
    >
      {isValidElement(children) ? (
        children
      ) : (
        <AppText align={align} style={textStyle}>
          {children}
        </AppText>
      )}
    </View>
  );
}

// Rows that are buttons, or that a list mounts only while in view, make no table for a screen
// reader. So only `inTable` rows claim the roles.
export function TableHeader({ columns, inTable }) {
  return (
    <View role={inTable ? 'row' : undefined} style={styles.header}>
      {columns.map((column) => (
        <Cell
          key={column.key}
          column={column}
          role={inTable ? 'columnheader' : undefined}
          textStyle={styles.heading}
        >
          {column.title}
        </Cell>
      ))}
    </View>
  );
}

export function TableRow({ columns, row, onPress, isChosen, inTable }) {
  const cells = columns.map((column) => (
    <Cell key={column.key} column={column} role={inTable ? 'cell' : undefined}>
      {column.render ? column.render(row) : row[column.key]}
    </Cell>
  ));
  return onPress ? (
    <Touchable
      aria-current={isChosen || undefined}
      onPress={() => onPress(row)}
      style={[styles.row, isChosen && styles.chosen]}
    >
      {cells}
    </Touchable>
  ) : (
    <View role={inTable ? 'row' : undefined} style={styles.row}>
      {cells}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.tableHeader,
    backgroundColor: colors.tableHeader,
  },
  heading: { color: colors.onDark, fontWeight: '700' },
  row: {
    flexDirection: 'row',
    minHeight: layout.target,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: tones.action.wash },
  cell: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
});
