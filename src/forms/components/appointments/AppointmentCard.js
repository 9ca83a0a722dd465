import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Fact from '../../../components/Fact';
import Row from '../../../components/Row';
import useFormat from '../../../hooks/useFormat';

const STATUS_LOOKS = {
  proposed: { tone: 'info', icon: 'clock' },
  confirmed: { tone: 'good', icon: 'check' },
  rescheduleRequested: { tone: 'attention', icon: 'repeat' },
  done: { tone: 'action', icon: 'check-circle' },
  cancelled: { tone: 'neutral', icon: 'x' },
};

/** `underDate` leaves the date to the heading above; `named` says whose appointment it is. */
export default function AppointmentCard({ appointment, underDate, named, onPress, children }) {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const { startsAt, status, programme, premisesName, note, operatorNote } = appointment;
  const time = format.time(startsAt);
  const when = underDate ? time : `${format.dayWithWeekday(format.dayOf(startsAt))} ${time}`;
  const title = named ? [when, premisesName].join(underDate ? ' · ' : '\n') : when;

  return (
    <Card tone={STATUS_LOOKS[status].tone} onPress={onPress}>
      <AppText variant="cardTitle">{title}</AppText>
      <Row>
        <Chip label={t(`common:appointmentStatus.${status}`)} {...STATUS_LOOKS[status]} />
        <Chip label={t(`common:programme.${programme}`)} tone="action" icon={null} outlined />
      </Row>
      {note ? <Fact label={t('officerNote')} value={note} /> : null}
      {operatorNote ? <Fact label={t('operatorNote')} value={operatorNote} /> : null}
      {children}
    </Card>
  );
}
