import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import { PROGRAMMES } from '../../../rules/vocabulary.js';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import TimeField from '../../components/TimeField';
import useFormat from '../../hooks/useFormat';
import { problemText } from '../../utils/i18n/problems';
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

/** The fields of a form from `useAppointmentForm`. */
export default function AppointmentFields({ control, premises = null }) {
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
  );
}
