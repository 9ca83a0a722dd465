import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import { TableHeader, TableRow } from '../../components/Table';
import VerdictChip from '../../forms/components/reports/VerdictChip';
import useFormat from '../../hooks/useFormat';
import { premisesNameOf } from '../../utils/i18n/reports/premisesName';

const COLUMNS = [
  { key: 'submittedAt', flex: 3.5, title: 'fields.submittedAt' },
  { key: 'premises', flex: 3.4, title: 'fields.premises' },
  { key: 'type', flex: 4, title: 'fields.type' },
  { key: 'total', flex: 1.2, title: 'scores.total', align: 'right' },
  { key: 'verdict', flex: 3.3, title: 'list.verdictColumn' },
];

export function ReportTableHeader() {
  const { t } = useTranslation('reports');
  return <TableHeader columns={COLUMNS.map((column) => ({ ...column, title: t(column.title) }))} />;
}

export function ReportTableRow({ report, isChosen, onPress }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { submittedAt, type, authorName, total, verdict, voided } = report;
  const cells = {
    submittedAt: (
      <>
        <AppText>{format.date(submittedAt)}</AppText>
        <AppText variant="secondary">{format.time(submittedAt)}</AppText>
      </>
    ),
    premises: <AppText bold>{premisesNameOf(report, t)}</AppText>,
    type: (
      <>
        <AppText>{t(`common:assessmentType.${type}`)}</AppText>
        {type !== 'self' && <AppText variant="secondary">{authorName}</AppText>}
      </>
    ),
    total: <AppText bold>{total}</AppText>,
    verdict: voided ? <Chip label={t('voids:voided')} /> : <VerdictChip verdict={verdict} />,
  };
  return (
    <TableRow columns={COLUMNS} row={cells} isChosen={isChosen} onPress={() => onPress(report)} />
  );
}
