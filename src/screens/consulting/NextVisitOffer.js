import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEditable } from '../../../rules/appointments/transitions.js';
import { instantInZone, wallClock } from '../../../rules/calendar.js';
import { suggestedVisit } from '../../../rules/consulting/nextVisit.js';
import { lastVisit } from '../../../rules/consulting/progress.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import wholeDates from '../../components/wholeDates';
import { useAppointments, useCreateAppointment } from '../../hooks/appointments';
import { useProgrammes } from '../../hooks/consulting';
import useFormat from '../../hooks/useFormat';
import newId from '../../platform/newId';
import { errorText } from '../../utils/i18n/errorText';

function Planned({ appointment: { id, startsAt, status } }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const navigation = useNavigation();
  const open = () => navigation.navigate('Appointment', { id });
  const time = `${format.dateTime(startsAt)} · ${t(`common:appointmentStatus.${status}`)}`;
  return (
    <Notice
      icon="calendar"
      title={t('next.title')}
      actions={<Button compact variant="quiet" label={t('next.open')} onPress={open} />}
    >
      <AppText>{wholeDates(time)}</AppText>
    </Notice>
  );
}

function Offer({ session, appointment }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const navigation = useNavigation();
  const create = useCreateAppointment();
  // Pressing again after a lost reply makes no second.
  const [id] = useState(newId);
  const { premisesId, programme } = session;
  const { day, time } = suggestedVisit(session, {
    today: format.today(),
    time: appointment && wallClock(appointment.startsAt, format.timeZone).time,
  });
  const startsAt = instantInZone(day, time, format.timeZone);
  const actions = (
    <>
      <Button
        compact
        variant="secondary"
        label={t('next.propose', { time: format.dateTime(startsAt) })}
        busy={create.isPending || create.isSuccess}
        onPress={() => create.mutate({ id, premisesId, programme, startsAt })}
      />
      <Button
        compact
        variant="quiet"
        label={t('next.anotherTime')}
        onPress={() => navigation.navigate('Appointment', { id: 'new', premisesId, programme })}
      />
    </>
  );
  return (
    <Notice icon="calendar" title={t('next.none')} actions={actions}>
      {create.error && <AppText tone="fail">{errorText(create.error, 'appointments')}</AppText>}
    </Notice>
  );
}

/** Under the latest record of a programme that goes on: its next visit, or one tap to propose one. */
export default function NextVisitOffer({ session }) {
  const { premisesId, programme, appointmentId } = session;
  const { today, dayOf } = useFormat();
  const progress = useProgrammes(premisesId).data?.find((one) => one.programme === programme);
  const { data, items } = useAppointments({ premisesId });
  const latest = progress && lastVisit(progress);
  if (!data || latest?.id !== session.id || latest.final || latest.withdrawn) return null;

  const isAhead = (one) => dayOf(one.startsAt) > session.date && dayOf(one.startsAt) >= today();
  // The list has the latest first.
  const next = items
    .filter((one) => one.programme === programme && isEditable(one) && isAhead(one))
    .pop();
  if (next) return <Planned appointment={next} />;
  return <Offer session={session} appointment={items.find(({ id }) => id === appointmentId)} />;
}
