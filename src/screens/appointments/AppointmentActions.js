import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canMove } from '../../../rules/appointments/transitions.js';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Notice from '../../components/Notice';
import RescheduleDialog from '../../forms/appointments/RescheduleDialog';
import { useMoveAppointment } from '../../hooks/appointments';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { confirm } from '../../stores/confirm';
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

/** The status changes that this user can make to this appointment. */
export default function AppointmentActions({ appointment }) {
  const { t } = useTranslation('appointments');
  const { role } = useUser();
  const format = useFormat();
  const move = useMoveAppointment(appointment);
  const [asking, setAsking] = useState(false);
  const [problem, setProblem] = useState(null);

  const offers = OFFERS[role].filter(
    ({ status }) => status !== appointment.status && canMove(appointment, status, role),
  );

  function inWords(error) {
    if (error.code === 'timeChanged') {
      return t('timeChanged', { when: format.dateTime(error.body.current.startsAt) });
    }
    const noteProblem = error.fields?.operatorNote;
    return noteProblem
      ? problemText(noteProblem, { limit: NOTE_LIMIT })
      : errorText(error, 'appointments');
  }

  async function send(status, operatorNote) {
    setProblem(null);
    try {
      await move.mutateAsync({ status, operatorNote });
      setAsking(false);
      showToast(t(`moved.${status}`));
      return true;
    } catch (error) {
      setProblem(inWords(error));
      return false;
    }
  }

  async function choose(status) {
    if (status === 'rescheduleRequested') return setAsking(true);
    const agreed =
      status !== 'cancelled' ||
      (await confirm({
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('move.cancelled'),
        cancelLabel: t('cancel.keep'),
        danger: true,
      }));
    if (agreed) await send(status);
  }

  return (
    <>
      {problem && !asking ? <Notice tone="fail">{problem}</Notice> : null}
      {offers.length > 0 && (
        <ButtonRow>
          {offers.map(({ status, label, ...look }) => (
            <Button
              key={status}
              label={t(label)}
              busy={move.isPending && move.variables.status === status}
              disabled={move.isPending}
              onPress={() => choose(status)}
              {...look}
            />
          ))}
        </ButtonRow>
      )}
      {role === 'operator' && (
        <RescheduleDialog
          visible={asking}
          busy={move.isPending}
          problem={problem}
          onSend={(operatorNote) => send('rescheduleRequested', operatorNote)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
