import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { TableHeader, TableRow } from '../../../components/Table';
import Touchable from '../../../components/Touchable';
import { colors, layout, spacing } from '../../../theme';

// Below this, eight columns would break their headings' words.
const TABLE_FROM_WIDTH = 1200;
const FLEX = { eligible: 1.3 };

function Figure({ place, cell: { label, value, opens }, onOpen, inTable }) {
  return (
    <Touchable
      role="link"
      aria-label={`${place.name}, ${label} ${value}`}
      onPress={() => onOpen(opens)}
      style={inTable ? styles.inTable : styles.inCard}
    >
      {!inTable && <AppText variant="caption">{label}</AppText>}
      <AppText bold tone="action" style={styles.link}>
        {value}
      </AppText>
    </Touchable>
  );
}

function Ruled({ table: { title, heading, rows }, onOpen }) {
  const columns = [
    { key: 'name', title: heading, flex: 1.6 },
    ...rows[0].cells.map(({ name, label }, index) => ({
      ...{ key: name, title: label, align: 'right', flex: FLEX[name] },
      render: (place) => <Figure inTable cell={place.cells[index]} {...{ place, onOpen }} />,
    })),
  ];
  return (
    <View role="table" aria-label={title}>
      <TableHeader inTable columns={columns} />
      {rows.map((row) => (
        <TableRow key={row.name} inTable {...{ columns, row }} />
      ))}
    </View>
  );
}

const Stacked = ({ table, onOpen }) =>
  table.rows.map((place) => (
    <View key={place.name} style={styles.place}>
      <AppText bold level={3}>
        {place.name}
      </AppText>
      <Row gap="xs" align="flex-end">
        {place.cells.map((cell) => (
          <Figure key={cell.name} {...{ place, cell, onOpen }} />
        ))}
      </Row>
    </View>
  ));

/** What `neighbourhoodTable` gives. On narrow screens its rows stack. */
export default function NeighbourhoodTable({ table, onOpen }) {
  const Rows = useWindowDimensions().width >= TABLE_FROM_WIDTH ? Ruled : Stacked;
  return (
    <Card role="region" aria-label={table.title}>
      <AppText variant="cardTitle" level={2}>
        {table.title}
      </AppText>
      <AppText variant="secondary">{table.note}</AppText>
      <Rows {...{ table, onOpen }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  place: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  inCard: { minWidth: 100, minHeight: layout.target, justifyContent: 'center' },
  // It takes the cell's padding too.
  inTable: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: layout.target,
    marginVertical: -(spacing.sm + 2),
  },
  link: { textDecorationLine: 'underline' },
});
