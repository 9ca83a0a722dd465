import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isOfficial } from '../../../rules/accounts/roles.js';
import { appointmentFormSchema } from '../../../rules/appointments/schemas.js';
import { instantInZone } from '../../../rules/calendar.js';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import { PROGRAMMES } from '../../../rules/vocabulary.js';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import TimeField from '../../components/TimeField';
import useFormat from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { problemText } from '../../utils/i18n/problems';
import OfficerField from '../premises/OfficerField';
import PremisesPicker from '../premises/PremisesPicker';
import ClashNotice from './ClashNotice';

const whenSchema = appointmentFormSchema.pick({ day: true, time: true });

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

// Until something is changed, the screen warns beside the saved appointment.
function Clashes({ control, id }) {
  const user = useUser();
  const { timeZone } = useFormat();
  const { isDirty } = useFormState({ control });
  const [officerId, day, time] = useWatch({ control, name: ['officerId', 'day', 'time'] });
  if (!isDirty || !whenSchema.safeParse({ day, time }).success) return null;
  const startsAt = instantInZone(day, time, timeZone);
  return <ClashNotice appointment={{ id, officerId: officerId || user.id, startsAt }} />;
}

/** The fields of a form from `useAppointmentForm`. `id` is that of the appointment. */
export default function AppointmentFields({ control, id, premises = null }) {
  const user = useUser();
  const { t } = useTranslation('appointments');
  const { zoneNote, today } = useFormat();
  const chosenDay = useWatch({ control, name: 'day' });

  return (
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
        {isOfficial(user) && (
          <FormField
            {...{ control, name: 'officerId', ns: 'appointments' }}
            as={OfficerField}
            label={t('officer')}
            none={t('form.myself')}
            withConsultants
          />
        )}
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
        <Clashes {...{ control, id }} />
        <FormField
          control={control}
          name="note"
          label={t('form.note')}
          limit={NOTE_LIMIT}
          multiline
        />
      </Column>
    </Card>
  );
}
