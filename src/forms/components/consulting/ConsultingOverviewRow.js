import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import ConsultingStatusChip, { CONSULTING_TONES } from './ConsultingStatusChip';
import Fact from '../../../components/Fact';
import Row from '../../../components/Row';
import wholeDates from '../../../components/wholeDates';
import useFormat from '../../../hooks/useFormat';
import { lastStepText } from '../../../utils/i18n/consulting';

function Status({ row }) {
  const { t } = useTranslation('consulting');
  return row.consultingStatus === 'notStarted' ? (
    <Chip label={t('list.firstVisit')} icon="calendar" />
  ) : (
    <ConsultingStatusChip status={row.consultingStatus} />
  );
}

function Programmes({ row }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  return row.programmes.map((entry) => (
    <Fact key={entry.programme} label={t(`common:programme.${entry.programme}`)}>
      <AppText>
        {wholeDates(lastStepText(entry, t, format))}
        {entry.status === 'completed' && ` · ${t('common:consultingStatus.completed')}`}
      </AppText>
    </Fact>
  ));
}

function NextVisit({ row: { appointments } }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  if (appointments.length === 0) {
    return <AppText variant="secondary">{t('list.noAppointment')}</AppText>;
  }
  const [{ startsAt, programme, status }] = appointments;
  return (
    <Column gap="xs">
      <AppText>{wholeDates(t('list.next', { time: format.dateTime(startsAt) }))}</AppText>
      <AppText variant="secondary">
        {`${t(`common:programme.${programme}`)} · ${t(`common:appointmentStatus.${status}`)}`}
      </AppText>
    </Column>
  );
}

/** A premises under consulting, as the columns of a table. */
export const overviewColumns = (t) =>
  [
    { key: 'name', flex: 2, render: (row) => <AppText bold>{row.name}</AppText> },
    { key: 'status', width: 180, render: (row) => <Status row={row} /> },
    { key: 'programmes', flex: 3, render: (row) => <Programmes row={row} /> },
    { key: 'next', flex: 3, render: (row) => <NextVisit row={row} /> },
  ].map((column) => ({ ...column, title: t(`consulting:list.columns.${column.key}`) }));

/** The same as a card. */
export default function ConsultingOverviewRow({ row, onPress }) {
  return (
    <Card tone={CONSULTING_TONES[row.consultingStatus]} onPress={onPress}>
      <Row justify="space-between">
        <AppText variant="cardTitle">{row.name}</AppText>
        <Status row={row} />
      </Row>
      <Programmes row={row} />
      <NextVisit row={row} />
    </Card>
  );
}
