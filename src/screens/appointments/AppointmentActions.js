import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canMove, isOpen } from '../../../rules/appointments/transitions.js';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import ConflictNotice from '../../forms/ConflictNotice';
import RescheduleDialog from '../../forms/appointments/RescheduleDialog';
import { useIsOver, useMoveAppointment } from '../../hooks/appointments';
import useFormat from '../../hooks/useFormat';
import useRevision from '../../hooks/useRevision';
import { useUser } from '../../stores/session';
import { confirm } from '../../stores/confirm';
import { appointmentFacts } from '../../utils/i18n/appointments';
import { errorText } from '../../utils/i18n/errorText';
import { problemText } from '../../utils/i18n/problems';
import { showToast } from '../../stores/toast';

const OFFERS = {
  operator: [
    { status: 'confirmed', label: 'move.confirmed', icon: 'check' },
    { status: 'rescheduleRequested', label: 'move.rescheduleRequested', variant: 'secondary' },
  ],
  officer: [
    { status: 'confirmed', label: 'move.confirmedByPhone', variant: 'secondary', icon: 'check' },
    { status: 'done', label: 'move.done', variant: 'secondary', icon: 'check-circle' },
    { status: 'cancelled', label: 'move.cancelled', variant: 'danger' },
  ],
};

const isPossible = (appointment, status, role) =>
  status !== appointment.status && canMove(appointment, status, role);

function offersFor(appointment, role, isOver) {
  if (role === 'operator' && isOver) return [];
  // An officer's buttons keep their places, so that a second tap cannot land on the next step.
  if (role === 'officer' && isOpen(appointment)) return OFFERS.officer;
  return OFFERS[role].filter(({ status }) => isPossible(appointment, status, role));
}

/**
 * The status changes that this user can make to this appointment. While the screen holds changes
 * that are not saved, `onSaveConfirmed` is the only one.
 */
export default function AppointmentActions({ appointment, onSaveConfirmed }) {
  const { t } = useTranslation('appointments');
  const { role } = useUser();
  const format = useFormat();
  const move = useMoveAppointment(appointment.id);
  const isOver = useIsOver(appointment);
  const [asking, setAsking] = useState(false);
  const [problem, setProblem] = useState(null);
  const { conflict, current, save } = useRevision(appointment, appointmentFacts(t, format), asking);
  const offers = offersFor(current, role, isOver);

  function inWords(error) {
    const noteProblem = error.fields?.operatorNote;
    return noteProblem
      ? problemText(noteProblem, { limit: NOTE_LIMIT })
      : errorText(error, 'appointments');
  }

  async function send(status, operatorNote) {
    setProblem(null);
    const moved = await save((revision) =>
      move.mutateAsync({ status, operatorNote, revision }),
    ).catch((error) => setProblem(inWords(error)));
    if (!moved) return false;
    setAsking(false);
    showToast(t(`moved.${status}`));
    return true;
  }

  const ask = (question, status) =>
    confirm({
      title: t(`${question}.title`),
      message: t(`${question}.message`, { when: format.dateTime(current.startsAt) }),
      confirmLabel: t(`move.${status}`),
      cancelLabel: t(`${question}.keep`),
      danger: status === 'cancelled',
    });

  async function choose(status) {
    if (status === 'rescheduleRequested') return setAsking(true);
    if (status === 'cancelled' && !(await ask('cancel', status))) return;
    if (status === 'done' && !isOver && !(await ask('early', status))) return;
    await send(status);
  }

  function buttonFor({ status, label, ...look }) {
    if (onSaveConfirmed && status === 'confirmed') {
      return (
        <Button key={status} {...look} label={t('move.saveConfirmed')} onPress={onSaveConfirmed} />
      );
    }
    const isHeld = Boolean(conflict || onSaveConfirmed) || move.isPending;
    return (
      <Button
        key={status}
        {...look}
        label={t(label)}
        busy={move.isPending && move.variables.status === status}
        disabled={isHeld || !isPossible(current, status, role)}
        onPress={() => choose(status)}
      />
    );
  }

  return (
    <>
      {problem && !asking ? <Notice tone="fail">{problem}</Notice> : null}
      {!asking && <ConflictNotice conflict={conflict} />}
      {offers.length > 0 && <ButtonRow>{offers.map(buttonFor)}</ButtonRow>}
      {role === 'operator' && (
        <RescheduleDialog
          visible={asking}
          busy={move.isPending}
          {...{ problem, conflict }}
          onSend={(operatorNote) => send('rescheduleRequested', operatorNote)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
