import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { enrolmentMoveSchema, termsSchema } from '../../../rules/enrolments/schemas.js';
import { NOTE_LIMIT } from '../../../rules/limits.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FormField from '../../components/FormField';
import { useChangeEnrolment, useThisYear } from '../../hooks/enrolments';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { officerText } from '../../utils/i18n/enrolments';
import ConflictNotice from '../ConflictNotice';
import useRecordForm from '../useRecordForm';
import ChangeDialog from '../ChangeDialog';
import TermsFields from './TermsFields';

const ACTS = {
  accept: { status: 'enrolled', hasTerms: true, asks: 'message', variant: 'primary' },
  decline: { status: 'declined', asks: 'reason', isFinal: true },
  cancel: { status: 'cancelled', isFinal: true },
  withdraw: { status: 'withdrawn', asks: 'reason', isFinal: true },
  resume: { status: 'enrolled' },
  edit: { hasTerms: true },
};

function useChangeForm(enrolment, { status, hasTerms }) {
  const { t } = useTranslation('enrolments');
  const [user, thisYear] = [useUser(), useThisYear()];
  const termsOf = ({ officerId, year, enrolledOn }) =>
    enrolledOn ? { officerId: officerId ?? '', year } : { officerId: user.id, year: thisYear };
  return useRecordForm({
    schema: status ? enrolmentMoveSchema : termsSchema,
    record: enrolment,
    valuesOf: (record) => ({ status, reason: '', ...(hasTerms && termsOf(record)) }),
    factsOf: (record) => ({
      [t('fields.status')]: t(`status.${record.status}`),
      [t('fields.officer')]: officerText(record, t),
      [t('fields.year')]: String(record.year),
    }),
  });
}

/** One of `ACTS`, with its dialog. Closing that loses nothing that was typed. */
export default function ChangeButton({ act, enrolment, ...button }) {
  const { t } = useTranslation('enrolments');
  const { hasTerms, asks, isFinal, variant = 'secondary' } = ACTS[act];
  const [open, setOpen] = useState(false);
  const change = useChangeEnrolment(enrolment.id);
  const { control, edit, handleSubmit, reset } = useChangeForm(enrolment, ACTS[act]);

  function finish(values) {
    reset(values);
    setOpen(false);
    showToast(t(`acts.${act}.done`));
  }

  // The dialog shows a failure, as `change.error`.
  const onPress = handleSubmit((values) =>
    edit
      .save((revision) => change.mutateAsync({ ...values, revision }))
      .then(
        (saved) => (saved ? finish(values) : change.reset()),
        () => setOpen(true),
      ),
  );

  return (
    <>
      <Button
        variant={variant}
        label={t(`acts.${act}.button`)}
        onPress={() => setOpen(true)}
        {...button}
      />
      <ChangeDialog
        {...{ change, ns: 'enrolments', visible: open }}
        title={t(`acts.${act}.title`)}
        onClose={() => setOpen(false)}
        button={{
          label: t(`acts.${act}.confirm`),
          variant: isFinal ? 'danger' : 'primary',
          disabled: Boolean(edit.conflict),
          onPress,
        }}
      >
        {edit.conflict && <ConflictNotice conflict={edit.conflict} />}
        <AppText
          bold
        >{`${enrolment.premisesName} · ${t(`common:programme.${enrolment.programme}`)}`}</AppText>
        <AppText>{t(`acts.${act}.effect`)}</AppText>
        {hasTerms && (
          <TermsFields control={control} year={enrolment.enrolledOn && enrolment.year} />
        )}
        {asks && (
          <FormField
            {...{ control, name: 'reason', ns: 'enrolments' }}
            label={t(`fields.${asks}`)}
            limit={NOTE_LIMIT}
            multiline
          />
        )}
      </ChangeDialog>
    </>
  );
}
