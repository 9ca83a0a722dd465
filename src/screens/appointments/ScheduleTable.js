import { useTranslation } from 'react-i18next';
import { isEditable } from '../../../rules/appointments/transitions.js';
import { isAppointment } from '../../../rules/visits/agenda.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { TableHeader, TableRow } from '../../components/Table';
import { Detail } from '../../components/WithDetail';
import ClashNotice from '../../forms/appointments/ClashNotice';
import AppointmentCard, {
  AppointmentChip,
} from '../../forms/components/appointments/AppointmentCard';
import useFormat from '../../hooks/useFormat';
import { purposeOf } from '../../utils/i18n/visits';
import { PlanChip, PlanParts } from '../visits/PlannedVisit';
import AppointmentActions from './AppointmentActions';
import AppointmentDetails from './AppointmentDetails';

const COLUMNS = [
  { key: 'when', flex: 4 },
  { key: 'premises', flex: 4 },
  { key: 'purpose', flex: 5 },
  { key: 'status', flex: 4 },
];

export function ScheduleTableHeader() {
  const { t } = useTranslation('visits');
  return (
    <TableHeader
      columns={COLUMNS.map((column) => ({ ...column, title: t(`column.${column.key}`) }))}
    />
  );
}

export function ScheduleTableRow({ visit, isChosen, onPress }) {
  const { t } = useTranslation('visits');
  const format = useFormat();
  const { date, startsAt, premisesName, officerName } = visit;
  const isBooked = isAppointment(visit);
  const isToday = date === format.today();
  const cells = {
    when: (
      <>
        <AppText bold={isToday}>{isToday ? t('today') : format.dayWithWeekday(date)}</AppText>
        {isBooked && <AppText variant="secondary">{format.time(startsAt)}</AppText>}
      </>
    ),
    premises: <AppText bold>{premisesName}</AppText>,
    purpose: (
      <>
        <AppText>{purposeOf(visit, t)}</AppText>
        {officerName && <AppText variant="secondary">{officerName}</AppText>}
      </>
    ),
    status: (
      <>
        {isBooked ? <AppointmentChip appointment={visit} /> : <PlanChip visit={visit} />}
        {visit.status === 'rescheduleRequested' && (
          <AppText variant="secondary" numberOfLines={3}>
            {visit.operatorNote}
          </AppText>
        )}
      </>
    ),
  };
  return (
    <TableRow columns={COLUMNS} row={cells} isChosen={isChosen} onPress={() => onPress(visit)} />
  );
}

/** Beside the table: an appointment or a planned visit, with what can be done to it. */
export function VisitPreview({ visit, onOpen, onClose }) {
  const { t } = useTranslation('visits');
  const format = useFormat();
  if (!isAppointment(visit)) {
    return (
      <Detail title={visit.premisesName} onClose={onClose}>
        <AppText>{format.dayWithWeekday(visit.date)}</AppText>
        <PlanParts visit={visit} />
      </Detail>
    );
  }
  const open = <Button label={t('openAppointment')} onPress={() => onOpen(visit)} />;
  return (
    <>
      <Detail title={visit.premisesName} action={open} onClose={onClose} />
      {isEditable(visit) && <ClashNotice appointment={visit} />}
      <AppointmentCard appointment={visit}>
        <AppointmentActions appointment={visit} />
        <AppointmentDetails appointment={visit} />
      </AppointmentCard>
    </>
  );
}
