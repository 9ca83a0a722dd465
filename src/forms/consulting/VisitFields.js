import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { suggestedStep } from '../../../rules/consulting/progress.js';
import { NAME_LIMIT } from '../../../rules/limits.js';
import { PROGRAMMES } from '../../../rules/vocabulary.js';
import Checkbox from '../../components/Checkbox';
import ChoiceGroup from '../../components/ChoiceGroup';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import wholeDates from '../../components/wholeDates';
import useFormat from '../../hooks/useFormat';
import { lastStepText, stepText } from '../../utils/i18n/consulting';
import StepField from './StepField';
import { appointmentOn } from './useSuggestions';

/** Which programme was visited, when, and at which step. */
export default function VisitFields({ form, progress, appointments, suggests, isKnown }) {
  const { t } = useTranslation('consulting');
  const format = useFormat();
  const [programme, date] = useWatch({ control: form.control, name: ['programme', 'date'] });
  const progressIn = (code) => progress.find((entry) => entry.programme === code);
  const nextStep = (code) => suggestedStep(progressIn(code));

  const options = PROGRAMMES.map((code) => {
    const entry = progressIn(code);
    const status = t(`common:consultingStatus.${entry.status}`);
    return {
      value: code,
      label: t(`common:programme.${code}`),
      description:
        entry.visits.length > 0 && wholeDates(`${status} · ${lastStepText(entry, t, format)}`),
    };
  });

  // A step or an appointment that stands as suggested goes on following the suggestion.
  function chooseProgramme(code) {
    const step = form.getValues('step');
    const follows = suggests && step === nextStep(programme);
    form.set({ programme: code, ...(follows && { step: nextStep(code) }) });
  }

  function chooseDate(day) {
    const likelyOn = (on) => appointmentOn(on, appointments, format)?.id ?? null;
    const follows = suggests && form.getValues('appointmentId') === likelyOn(date);
    form.set({ date: day, ...(follows && { appointmentId: likelyOn(day) }) });
  }

  return (
    <>
      <FormField
        {...form.field('programme')}
        as={ChoiceGroup}
        label={t('fields.programme')}
        options={options}
        onChange={chooseProgramme}
        stacked
      />
      <FormField
        {...form.field('date')}
        as={DateField}
        label={t('fields.date')}
        max={format.today()}
        onChange={chooseDate}
      />
      <FormField
        {...form.field('step')}
        as={StepField}
        label={t('fields.step')}
        hint={
          suggests && isKnown
            ? t('form.suggested', { step: stepText(nextStep(programme), t) })
            : undefined
        }
        limit={NAME_LIMIT}
      />
      <FormField {...form.field('final')} as={Checkbox} label={t('form.final')} />
    </>
  );
}
