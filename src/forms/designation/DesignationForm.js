import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { defaultValidUntil, isDesignated } from '../../../rules/designation/decisions.js';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import { IN_VIEW } from '../../../rules/premises/views.js';
import { decisionFormSchema } from '../../../rules/designation/schemas.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import { decideDesignation } from '../../hooks/designation';
import useFormat from '../../hooks/useFormat';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import { confirm } from '../../stores/confirm';
import { putErrorsOnForm } from '../putErrorsOnForm';
import { showToast } from '../../stores/toast';

const CHOICE_TONES = { designate: 'good', renew: 'good', keep: 'action', revoke: 'fail' };

function datesFor(choice, premises, today) {
  return {
    designatedFrom: choice === 'designate' ? today : (premises.designatedFrom ?? ''),
    validUntil: choice === 'keep' ? premises.validUntil : defaultValidUntil(premises, today),
  };
}

/** Nothing is chosen beforehand for a designated premises: the decision is the officer's. */
export default function DesignationForm({ premises, onSaved }) {
  const { t } = useTranslation('designation');
  const today = useFormat().today();
  const choices = isDesignated(premises) ? ['renew', 'keep', 'revoke'] : ['designate'];
  const onlyChoice = choices.length === 1 ? choices[0] : null;
  const { control, handleSubmit, setError, setValue, clearErrors, formState } = useForm({
    resolver: zodResolver(decisionFormSchema(premises, today, choices)),
    defaultValues: { choice: onlyChoice, reason: '', ...datesFor(onlyChoice, premises, today) },
  });
  const [choice, reason] = useWatch({ control, name: ['choice', 'reason'] });
  useLeaveGuard(reason !== '');

  function fillDates(chosen) {
    const dates = datesFor(chosen, premises, today);
    Object.entries(dates).forEach(([name, day]) => setValue(name, day));
    clearErrors(Object.keys(dates));
  }

  async function save(decision) {
    const question = {
      title: t('decision.revokeTitle'),
      message: t('decision.revokeMessage', { name: premises.name }),
      confirmLabel: t('decision.choice.revoke'),
      danger: true,
    };
    if (decision.designation === 'revoked' && !(await confirm(question))) return;
    try {
      await decideDesignation(premises.id, decision);
      showToast(t('decision.saved'));
      onSaved();
    } catch (error) {
      putErrorsOnForm(error, setError, 'designation');
    }
  }

  const field = (name) => ({ control, name, ns: 'designation', label: t(`decision.${name}`) });
  const options = choices.map((value) => ({
    value,
    label: t(`decision.choice.${value}`),
    tone: CHOICE_TONES[value],
  }));
  const grants = choice === 'designate' || choice === 'renew';

  return (
    <Card>
      <Column>
        <FormField
          {...field('choice')}
          as={ChoiceGroup}
          label={t('decision.label')}
          hint={choice === 'keep' ? t('decision.keepHint') : undefined}
          options={options}
          onChange={fillDates}
        />
        {grants && IN_VIEW.ineligible(premises) && (
          <Notice tone="attention">{t('decision.ineligible')}</Notice>
        )}
        {(choice === 'designate' || choice === 'keep') && (
          <FormField {...field('designatedFrom')} as={DateField} max={today} />
        )}
        {(grants || choice === 'keep') && <FormField {...field('validUntil')} as={DateField} />}
        <FormField
          {...field('reason')}
          hint={t('decision.reasonHint')}
          limit={NOTE_LIMIT}
          multiline
        />
        <Button
          label={t('decision.save')}
          busy={formState.isSubmitting}
          onPress={handleSubmit(save)}
        />
      </Column>
    </Card>
  );
}
