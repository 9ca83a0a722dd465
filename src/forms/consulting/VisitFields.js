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
import AppointmentLink from './AppointmentLink';
import StepField from './StepField';
import { appointmentsOn } from './useSuggestions';

/** Which programme was visited, when, at which step, and by which appointment. */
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
  const likelyId = (day, code) =>
    appointmentsOn(day, appointments, format).find((one) => one.programme === code)?.id ?? null;
  const linkFollows = () =>
    suggests && form.getValues('appointmentId') === likelyId(date, programme);

  function setProgramme(code, appointmentId) {
    const stepFollows = suggests && form.getValues('step') === nextStep(programme);
    form.set({ programme: code, appointmentId, ...(stepFollows && { step: nextStep(code) }) });
  }

  // A record and its appointment are of one programme, whichever of the two is chosen.
  function chooseProgramme(code) {
    if (code !== programme) setProgramme(code, linkFollows() ? likelyId(date, code) : null);
  }

  function chooseAppointment(id) {
    setProgramme(appointments.find((one) => one.id === id)?.programme ?? programme, id);
  }

  function chooseDate(day) {
    form.set({ date: day, ...(linkFollows() && { appointmentId: likelyId(day, programme) }) });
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
      <AppointmentLink {...{ form, appointments }} onChange={chooseAppointment} />
    </>
  );
}
