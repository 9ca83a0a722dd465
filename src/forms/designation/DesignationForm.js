import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { suggestedTerm } from '../../../rules/designation/acts.js';
import { isDesignated } from '../../../rules/designation/decisions.js';
import { decisionFormSchema } from '../../../rules/designation/schemas.js';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import { IN_VIEW } from '../../../rules/premises/views.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import ChoiceGroup from '../../components/ChoiceGroup';
import Column from '../../components/Column';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import { decideDesignation } from '../../hooks/designation';
import useFormat from '../../hooks/useFormat';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useRevision from '../../hooks/useRevision';
import { confirm } from '../../stores/confirm';
import { showToast } from '../../stores/toast';
import { designationFacts } from '../../utils/i18n/designation';
import ConflictNotice from '../ConflictNotice';
import { putErrorsOnForm } from '../putErrorsOnForm';
import TermFields, { BLANK_TERM } from './TermFields';

const CHOICE_TONES = { designate: 'good', renew: 'good', keep: 'action', revoke: 'fail' };

/** The term's fields for a choice: as they were typed, or else as suggested. */
function termValues(choice, typed, premises, today) {
  const suggested = suggestedTerm(premises, choice, typed.designatedFrom, today);
  return Object.fromEntries(
    Object.keys(BLANK_TERM).map((name) => [name, typed[name] ?? suggested[name] ?? '']),
  );
}

/** Nothing is chosen beforehand for a designated premises: the decision is the officer's. */
export default function DesignationForm({ premises, onSaved }) {
  const { t } = useTranslation('designation');
  const format = useFormat();
  const today = format.today();
  const choices = isDesignated(premises) ? ['renew', 'keep', 'revoke'] : ['designate'];
  const onlyChoice = choices.length === 1 ? choices[0] : null;
  const [typed, setTyped] = useState({});
  const { control, handleSubmit, setError, setValue, clearErrors } = useForm({
    resolver: zodResolver(decisionFormSchema(premises, today, choices)),
    defaultValues: {
      ...{ choice: onlyChoice, reason: '', vouches: false },
      ...termValues(onlyChoice, typed, premises, today),
    },
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const [choice, reason] = useWatch({ control, name: ['choice', 'reason'] });
  const edit = useRevision(premises, designationFacts(t, format), isDirty);
  useLeaveGuard(reason !== '' || Object.keys(typed).length > 0);

  // A colleague's decision calls for a fresh choice.
  const { designationDecidedAt } = premises;
  const [decidedAtFirst] = useState(designationDecidedAt);
  useEffect(() => {
    if (designationDecidedAt !== decidedAtFirst) setValue('choice', null);
  }, [designationDecidedAt, decidedAtFirst, setValue]);

  function fillTerm(chosen, nowTyped) {
    setTyped(nowTyped);
    for (const [name, value] of Object.entries(termValues(chosen, nowTyped, premises, today))) {
      if (!(name in nowTyped)) setValue(name, value);
      clearErrors(name);
    }
  }

  function finish(saved) {
    if (!saved) return;
    showToast(t('decision.saved'));
    onSaved();
  }

  async function save(decision) {
    const question = {
      title: t('decision.revokeTitle'),
      message: t('decision.revokeMessage', { name: premises.name }),
      confirmLabel: t('decision.choice.revoke'),
      danger: true,
    };
    if (decision.designation === 'revoked' && !(await confirm(question))) return;
    await edit
      .save((revision) => decideDesignation(premises.id, { ...decision, revision }))
      .then(finish, (error) => putErrorsOnForm(error, setError, 'designation'));
  }

  const field = (name) => ({ control, name, ns: 'designation', label: t(`decision.${name}`) });
  const options = choices.map((value) => ({
    value,
    label: t(`decision.choice.${value}`),
    tone: CHOICE_TONES[value],
  }));
  const grants = choice === 'designate' || choice === 'renew';
  const keeps = choice === 'keep';

  return (
    <Card>
      <Column>
        <FormField
          {...field('choice')}
          as={ChoiceGroup}
          label={t('decision.label')}
          hint={keeps ? t('decision.keepHint') : undefined}
          options={options}
          onChange={(chosen) => fillTerm(chosen, typed)}
        />
        {grants && IN_VIEW.ineligible(premises) && (
          <Notice tone="attention">{t('decision.ineligible')}</Notice>
        )}
        {(grants || keeps) && (
          <TermFields
            control={control}
            optional={keeps}
            numberHint={t('decision.numberHint')}
            onType={(name, value) => fillTerm(choice, { ...typed, [name]: value })}
          />
        )}
        {keeps && premises.termAssumed && <FormField {...field('vouches')} as={Checkbox} />}
        <FormField
          {...field('reason')}
          hint={t('decision.reasonHint')}
          limit={NOTE_LIMIT}
          multiline
        />
        <ConflictNotice conflict={edit.conflict} />
        <Button
          label={t('decision.save')}
          busy={isSubmitting}
          disabled={Boolean(edit.conflict)}
          onPress={handleSubmit(save)}
        />
      </Column>
    </Card>
  );
}
