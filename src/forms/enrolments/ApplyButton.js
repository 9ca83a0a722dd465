import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applicationSchema } from '../../../rules/enrolments/schemas.js';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import { useApply } from '../../hooks/enrolments';
import ChangeDialog from '../ChangeDialog';

export default function ApplyButton({ premisesId, programme, again }) {
  const { t } = useTranslation('enrolments');
  const [open, setOpen] = useState(false);
  const apply = useApply(premisesId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: { programme, note: '' },
  });
  const name = t(`common:programme.${programme}`);
  const label = t(again ? 'apply.again' : 'apply.button');
  const close = () => setOpen(false);
  const onPress = handleSubmit((application) => apply.mutate(application, { onSuccess: close }));
  return (
    <>
      <Button
        variant="secondary"
        label={label}
        accessibilityLabel={`${label}: ${name}`}
        onPress={() => setOpen(true)}
      />
      <ChangeDialog
        {...{ change: apply, ns: 'enrolments', visible: open, title: name }}
        onClose={close}
        button={{ label: t('apply.send'), onPress }}
      >
        <AppText>{t('apply.effect')}</AppText>
        <FormField
          {...{ control, name: 'note', ns: 'enrolments' }}
          label={t('apply.note')}
          hint={t('apply.noteHint')}
          limit={NOTE_LIMIT}
          multiline
        />
      </ChangeDialog>
    </>
  );
}
