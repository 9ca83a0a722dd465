import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../rules/appointments/transitions.js';
import AppText from '../../components/AppText';
import StaleDataNotice from '../../components/StaleDataNotice';
import Page from '../../components/Page';
import Section from '../../components/Section';
import AppointmentForm from '../../forms/appointments/AppointmentForm';
import AppointmentCard from '../../forms/components/appointments/AppointmentCard';
import { useAppointment, useCreateAppointment, useEditAppointment } from '../../hooks/appointments';
import useFormat from '../../hooks/useFormat';
import { usePremises } from '../../hooks/premises';
import { useUser } from '../../stores/session';
import newId from '../../platform/newId';
import AppointmentActions from './AppointmentActions';
import WhenLoaded from '../../forms/WhenLoaded';

/** Leaves for a screen on which the saved appointment shows. */
function useShowSaved() {
  const navigation = useNavigation();
  const { dayOf } = useFormat();
  return ({ startsAt }) => {
    if (navigation.getState().routes.at(-2)?.name === 'PremisesDetail') navigation.goBack();
    else navigation.popTo('Schedule', { month: dayOf(startsAt).slice(0, 7) });
  };
}

function NewAppointment({ premises }) {
  const { t } = useTranslation('appointments');
  const create = useCreateAppointment();
  const onSaved = useShowSaved();
  // One id for the life of the form, so that pressing again after a lost reply makes no second.
  const [id] = useState(newId);
  const save = (details) => create.mutateAsync({ ...details, id });
  return <AppointmentForm title={t('form.new')} {...{ premises, save, onSaved }} />;
}

function NewAppointmentAt({ premisesId }) {
  const { t } = useTranslation('appointments');
  return (
    <WhenLoaded title={t('form.new')} query={usePremises(premisesId)}>
      {(premises) => <NewAppointment premises={premises} />}
    </WhenLoaded>
  );
}

function SavedAppointment({ id }) {
  const { t } = useTranslation('appointments');
  const { role } = useUser();
  const query = useAppointment(id);
  const edit = useEditAppointment(id);
  const onSaved = useShowSaved();
  const title = t('common:routes.Appointment');

  function draw(appointment) {
    const summary = (
      <>
        <StaleDataNotice query={query} />
        <AppointmentCard appointment={appointment} named>
          <AppointmentActions appointment={appointment} />
        </AppointmentCard>
      </>
    );
    if (role !== 'officer' || !isOpen(appointment)) {
      return (
        <Page title={title} narrow>
          {summary}
          {!isOpen(appointment) && <AppText variant="secondary">{t('form.closed')}</AppText>}
        </Page>
      );
    }
    const premises = { id: appointment.premisesId, name: appointment.premisesName };
    return (
      <AppointmentForm {...{ title, premises, appointment, onSaved }} save={edit.mutateAsync}>
        {summary}
        <Section title={t('form.edit')}>
          <AppText variant="secondary">{t('form.editHint')}</AppText>
        </Section>
      </AppointmentForm>
    );
  }

  return (
    <WhenLoaded title={title} query={query}>
      {draw}
    </WhenLoaded>
  );
}

export default function AppointmentScreen({ route }) {
  const { id, premisesId } = route.params;
  const { role } = useUser();
  if (id !== 'new' || role !== 'officer') return <SavedAppointment key={id} id={id} />;
  return premisesId ? <NewAppointmentAt premisesId={premisesId} /> : <NewAppointment />;
}
