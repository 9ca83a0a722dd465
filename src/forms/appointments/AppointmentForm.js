import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { instantInZone, wallClock } from '../../../rules/calendar.js';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import { appointmentFormSchema } from '../../../rules/appointments/schemas.js';
import { PROGRAMMES } from '../../../rules/vocabulary.js';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import TimeField from '../../components/TimeField';
import useFormat from '../../hooks/useFormat';
import { problemText } from '../../utils/i18n/problems';
import FormPage from '../FormPage';
import PremisesPicker from '../premises/PremisesPicker';

function PremisesField({ control, initial }) {
  const { t } = useTranslation('appointments');
  const { field, fieldState } = useController({ control, name: 'premisesId' });
  const [premises, setPremises] = useState(initial);
  return (
    <PremisesPicker
      label={t('form.premises')}
      value={premises}
      error={fieldState.error && problemText(fieldState.error.message)}
      onChange={(chosen) => {
        setPremises(chosen);
        field.onChange(chosen?.id ?? '');
      }}
    />
  );
}

/** Proposes a visit, or with `appointment` changes one. `children` stand above the fields. */
export default function AppointmentForm({ premises = null, appointment, save, children, ...page }) {
  const { t } = useTranslation('appointments');
  const { timeZone, zoneNote, today } = useFormat();
  const form = useForm({
    resolver: zodResolver(appointmentFormSchema),
    values: {
      premisesId: premises?.id ?? '',
      programme: appointment?.programme ?? null,
      note: appointment?.note ?? '',
      ...(appointment ? wallClock(appointment.startsAt, timeZone) : { day: '', time: '' }),
    },
    // A colleague's change shows in the fields that this officer has not touched.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { control } = form;
  const chosenDay = useWatch({ control, name: 'day' });

  return (
    <FormPage
      {...page}
      form={form}
      ns="appointments"
      saveLabel={t(appointment ? 'form.save' : 'form.propose')}
      save={({ day, time, ...details }) =>
        save({ ...details, startsAt: instantInZone(day, time, timeZone) })
      }
    >
      {children}
      <Card>
        <Column gap="lg">
          <PremisesField key={premises?.id} control={control} initial={premises} />
          <FormField
            control={control}
            name="programme"
            as={ChoiceGroup}
            label={t('form.programme')}
            stacked
            options={PROGRAMMES.map((value) => ({ value, label: t(`common:programme.${value}`) }))}
          />
          <FormField
            control={control}
            name="day"
            as={DateField}
            label={t('form.day')}
            hint={chosenDay && chosenDay < today() ? t('form.past') : undefined}
          />
          <FormField
            control={control}
            name="time"
            as={TimeField}
            label={t('form.time')}
            hint={zoneNote}
          />
          <FormField
            control={control}
            name="note"
            label={t('form.note')}
            limit={NOTE_LIMIT}
            multiline
          />
        </Column>
      </Card>
    </FormPage>
  );
}
