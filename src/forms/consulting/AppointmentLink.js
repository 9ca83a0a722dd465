import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceGroup from '../../components/ChoiceGroup';
import FormField from '../../components/FormField';
import useFormat from '../../hooks/useFormat';

/** Which of the open appointments this visit fulfils. One that has since closed stays a choice. */
export default function AppointmentLink({ form, appointments, onChange }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const linkedId = useWatch({ control: form.control, name: 'appointmentId' });
  const options = appointments.map(({ id, startsAt, programme, status }) => ({
    value: id,
    label: format.dateTime(startsAt),
    description: `${t(`common:programme.${programme}`)} · ${t(`common:appointmentStatus.${status}`)}`,
  }));
  if (linkedId && !options.some(({ value }) => value === linkedId)) {
    options.unshift({ value: linkedId, label: t('form.linkedAppointment') });
  }
  if (options.length === 0) return null;
  return (
    <FormField
      {...form.field('appointmentId')}
      as={ChoiceGroup}
      label={t('form.appointment')}
      hint={t('form.appointmentHint')}
      options={[...options, { value: null, label: t('form.noAppointment') }]}
      onChange={onChange}
      stacked
    />
  );
}
