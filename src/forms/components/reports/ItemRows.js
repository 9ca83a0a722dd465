import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { TableHeader, TableRow } from '../../../components/Table';
import { itemName } from '../../../utils/i18n/reports/result';
import PhotoStrip from '../photos/PhotoStrip';
import Marks from './Marks';
import Remark from './Remark';

function Question({ item }) {
  return (
    <Column gap="xs">
      <AppText bold>{itemName(item)}</AppText>
      <AppText variant="secondary">{item.criterion}</AppText>
    </Column>
  );
}

function Remarks({ item, remarks, photoIds }) {
  if (remarks.length + photoIds.length === 0) return null;
  return (
    <Column gap="sm">
      {remarks.map((remark) => (
        <Remark key={remark.label} {...remark} />
      ))}
      {photoIds.length > 0 && <PhotoStrip photoIds={photoIds} label={itemName(item)} />}
    </Column>
  );
}

export function ItemCard({ row }) {
  const { t } = useTranslation('reports');
  const { item, answer, remarks } = row;
  // With no note, the unmet standard is the finding, and a card need not say it twice.
  const standardIsQuoted = remarks.some(({ text }) => text === item.standard);
  return (
    <Card tone={answer.tone} role="group" aria-label={itemName(item)}>
      <Row justify="space-between" gap="xs">
        <AppText bold level={4}>
          {itemName(item)}
        </AppText>
        <Chip {...answer} />
      </Row>
      <AppText variant="secondary">{item.criterion}</AppText>
      {row.marks.length > 0 && <Marks marks={row.marks} />}
      {!standardIsQuoted && (
        <Remark label={t('items.standard')} text={item.standard} variant="secondary" />
      )}
      <Remarks {...row} />
    </Card>
  );
}

const COLUMNS = [
  { key: 'item', flex: 5, render: (row) => <Question item={row.item} /> },
  {
    key: 'standard',
    flex: 5,
    render: (row) => <AppText variant="secondary">{row.item.standard}</AppText>,
  },
  {
    key: 'answer',
    width: 160,
    render: (row) => (
      <Marks marks={row.marks}>
        <Chip {...row.answer} />
      </Marks>
    ),
  },
  { key: 'remarks', flex: 7, render: (row) => <Remarks {...row} /> },
];

export function ItemTableHeader() {
  const { t } = useTranslation('reports');
  const columns = COLUMNS.map((column) => ({ ...column, title: t(`items.${column.key}`) }));
  return <TableHeader columns={columns} inTable />;
}

export function ItemTableRow({ row }) {
  return <TableRow columns={COLUMNS} row={row} inTable />;
}
