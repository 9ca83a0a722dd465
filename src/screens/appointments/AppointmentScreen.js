import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEditable } from '../../../rules/appointments/transitions.js';
import AppText from '../../components/AppText';
import StaleDataNotice from '../../components/StaleDataNotice';
import Page from '../../components/Page';
import Section from '../../components/Section';
import FormPage from '../../forms/FormPage';
import AppointmentFields from '../../forms/appointments/AppointmentFields';
import ClashNotice from '../../forms/appointments/ClashNotice';
import useAppointmentForm from '../../forms/appointments/useAppointmentForm';
import AppointmentCard from '../../forms/components/appointments/AppointmentCard';
import {
  useAppointment,
  useCreateAppointment,
  useEditAppointment,
  useMoveAppointment,
} from '../../hooks/appointments';
import useFormat from '../../hooks/useFormat';
import { usePremises } from '../../hooks/premises';
import { useUser } from '../../stores/session';
import newId from '../../platform/newId';
import AppointmentActions from './AppointmentActions';
import AppointmentDetails from './AppointmentDetails';
import WhenLoaded from '../../forms/WhenLoaded';

/** Leaves for a screen on which the saved appointment shows. */
function useShowSaved() {
  const navigation = useNavigation();
  const { dayOf } = useFormat();
  return ({ startsAt }) => {
    const cameFrom = navigation.getState().routes.at(-2)?.name;
    if (['PremisesDetail', 'Enrolment', 'Designation'].includes(cameFrom)) navigation.goBack();
    else navigation.popTo('Schedule', { month: dayOf(startsAt).slice(0, 7) });
  };
}

function NewAppointment({ premises, offered }) {
  const { t } = useTranslation('appointments');
  const create = useCreateAppointment();
  const onSaved = useShowSaved();
  // One id for the life of the form, so that pressing again after a lost reply makes no second.
  const [id] = useState(newId);
  const save = (details) => create.mutateAsync({ ...details, id });
  const form = useAppointmentForm({ premises, offered });
  return (
    <FormPage
      title={t('form.new')}
      ns="appointments"
      saveLabel={t('form.propose')}
      {...{ form, save, onSaved }}
    >
      <AppointmentFields control={form.control} {...{ id, premises }} />
    </FormPage>
  );
}

function NewAppointmentAt({ premisesId, offered }) {
  const { t } = useTranslation('appointments');
  return (
    <WhenLoaded title={t('form.new')} query={usePremises(premisesId)}>
      {(premises) => <NewAppointment {...{ premises, offered }} />}
    </WhenLoaded>
  );
}

function LoadedAppointment({ title, query }) {
  const { t } = useTranslation('appointments');
  const { role } = useUser();
  const form = useAppointmentForm({ appointment: query.data });
  const appointment = form.edit.current;
  const save = useEditAppointment(appointment.id).mutateAsync;
  const move = useMoveAppointment(appointment.id).mutateAsync;
  const onSaved = useShowSaved();

  async function saveConfirmed(changes) {
    const saved = await save(changes);
    if (saved.status === 'confirmed') return saved;
    return move({ status: 'confirmed', revision: saved.revision });
  }

  const summary = (onSaveConfirmed) => (
    <>
      <StaleDataNotice query={query} />
      <AppointmentCard appointment={appointment} named>
        <AppointmentActions {...{ appointment, onSaveConfirmed }} />
        <AppointmentDetails appointment={appointment} />
      </AppointmentCard>
    </>
  );

  // What was typed stays in view when a colleague closes the appointment meanwhile.
  if (role !== 'officer' || !(isEditable(appointment) || form.isEdited)) {
    return (
      <Page title={title} narrow>
        {summary()}
        {!isEditable(appointment) && <AppText variant="secondary">{t('form.closed')}</AppText>}
      </Page>
    );
  }
  const premises = { id: appointment.premisesId, name: appointment.premisesName };
  return (
    <FormPage ns="appointments" saveLabel={t('form.save')} {...{ title, form, save, onSaved }}>
      {(submitWith) => (
        <>
          {!form.isEdited && <ClashNotice appointment={appointment} />}
          {summary(form.isEdited && (() => submitWith(saveConfirmed)))}
          <Section title={t('form.edit')}>
            <AppText variant="secondary">{t('form.editHint')}</AppText>
          </Section>
          <AppointmentFields control={form.control} id={appointment.id} premises={premises} />
        </>
      )}
    </FormPage>
  );
}

function SavedAppointment({ id }) {
  const { t } = useTranslation();
  const query = useAppointment(id);
  const title = t('routes.Appointment');
  return (
    <WhenLoaded title={title} query={query}>
      {() => <LoadedAppointment title={title} query={query} />}
    </WhenLoaded>
  );
}

export default function AppointmentScreen({ route }) {
  const { id, premisesId, ...offered } = route.params;
  const { role } = useUser();
  if (id !== 'new' || role !== 'officer') return <SavedAppointment key={id} id={id} />;
  return premisesId ? <NewAppointmentAt {...{ premisesId, offered }} /> : <NewAppointment />;
}
