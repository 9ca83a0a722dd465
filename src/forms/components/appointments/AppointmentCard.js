import { useTranslation } from 'react-i18next';
import { hasEarlierNote, isOpen } from '../../../../rules/appointments/transitions.js';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Fact from '../../../components/Fact';
import Row from '../../../components/Row';
import { useIsOver } from '../../../hooks/appointments';
import useFormat from '../../../hooks/useFormat';

const STATUS_LOOKS = {
  proposed: { tone: 'info', icon: 'clock' },
  confirmed: { tone: 'good', icon: 'check' },
  rescheduleRequested: { tone: 'attention', icon: 'repeat' },
  done: { tone: 'action', icon: 'check-circle' },
  cancelled: { tone: 'neutral', icon: 'x' },
};

const RECORDED = { label: 'over.recorded', tone: 'action', icon: 'file-text' };
const PASSED = { label: 'over.passed', tone: 'neutral', icon: 'clock' };

// An open status would still ask for an answer, though the visit is over.
function lookOf(appointment, isOver) {
  const { status, recorded } = appointment;
  if (isOpen(appointment) && recorded) return RECORDED;
  if (status === 'proposed' && isOver) return PASSED;
  return { label: `common:appointmentStatus.${status}`, ...STATUS_LOOKS[status] };
}

export function AppointmentChip({ appointment }) {
  const { t } = useTranslation('appointments');
  const { label, ...look } = lookOf(appointment, useIsOver(appointment));
  return <Chip label={t(label)} {...look} />;
}

function noteLabel(appointment, t, format) {
  const { operatorNoteAbout: about, startsAt } = appointment;
  if (!hasEarlierNote(appointment)) return t('operatorNote');
  if (!about || about === startsAt) return t('earlierNote');
  return t('earlierNoteAbout', { when: format.dateTime(about) });
}

/** `underDate` leaves the date to the heading above; `named` says whose appointment it is. */
export default function AppointmentCard({ appointment, underDate, named, onPress, children }) {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const { startsAt, programme, premisesName, officerName, note, operatorNote } = appointment;
  const { tone } = lookOf(appointment, useIsOver(appointment));
  const time = format.time(startsAt);
  const when = underDate ? time : `${format.dayWithWeekday(format.dayOf(startsAt))} ${time}`;
  const title = named ? [when, premisesName].join(underDate ? ' · ' : '\n') : when;

  return (
    <Card tone={tone} onPress={onPress}>
      <AppText variant="cardTitle">{title}</AppText>
      <Row>
        <AppointmentChip appointment={appointment} />
        <Chip label={t(`common:programme.${programme}`)} tone="action" icon={null} outlined />
      </Row>
      {officerName ? (
        <AppText variant="secondary">{t('withOfficer', { name: officerName })}</AppText>
      ) : null}
      {note ? <Fact label={t('officerNote')} value={note} /> : null}
      {operatorNote ? (
        <Fact label={noteLabel(appointment, t, format)} value={operatorNote} />
      ) : null}
      {children}
    </Card>
  );
}
