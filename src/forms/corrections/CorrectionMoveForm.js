import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NOTE_LIMIT, PHOTOS_PER_CORRECTION } from '../../../rules/limits.js';
import { correctionMoves } from '../../../rules/corrections/moves.js';
import { correctionMoveSchema } from '../../../rules/corrections/schemas.js';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Column from '../../components/Column';
import DateField from '../../components/DateField';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import { moveCorrection } from '../../hooks/corrections';
import useFormat from '../../hooks/useFormat';
import useLeaveGuard, { confirmLeaving } from '../../hooks/useLeaveGuard';
import { usePreparingPhotos } from '../../hooks/photos';
import { errorText } from '../../utils/i18n/errorText';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import ConflictNotice from '../ConflictNotice';
import PhotoField from '../photos/PhotoField';

/**
 * Asks for the note that goes with marking a correction as fixed, verifying or reopening it. `edit`
 * is the correction's, from `useRevision`.
 */
export default function CorrectionMoveForm({ edit, status, onClose }) {
  const { t } = useTranslation('corrections');
  const today = useFormat().today();
  const { role } = useUser();
  const { current: correction, conflict } = edit;
  const [failure, setFailure] = useState(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(correctionMoveSchema),
    defaultValues: { status, note: '', photoIds: [], correctBy: null },
  });
  const { isDirty, isSubmitting } = formState;
  const isOvertaken =
    !isSubmitting &&
    !edit.isUnanswered &&
    !correctionMoves(role, correction.status).includes(status);
  const isPreparing = usePreparingPhotos();
  useLeaveGuard(isDirty);

  async function cancel() {
    if (isSubmitting || (isDirty && !(await confirmLeaving()))) return;
    onClose();
  }

  async function send(move) {
    if (move.correctBy && move.correctBy < today) {
      setError('correctBy', { message: 'dateInPast' });
      return;
    }
    setFailure(null);
    const moved = await edit
      .save((revision) => moveCorrection(correction.id, { ...move, revision }))
      .catch((error) => setFailure(errorText(error, 'corrections')));
    if (!moved) return;
    showToast(t(`move.${status}.done`));
    onClose();
  }

  return (
    <Column>
      <FormField
        control={control}
        name="note"
        label={t(`move.${status}.note`)}
        limit={NOTE_LIMIT}
        multiline
        autoFocus
      />
      {status === 'open' && (
        <FormField
          control={control}
          name="correctBy"
          ns="corrections"
          as={OptionalDate}
          label={t('move.correctBy')}
          min={today}
        />
      )}
      {status === 'fixed' && (
        <Controller
          control={control}
          name="photoIds"
          render={({ field }) => (
            <PhotoField
              unattached
              premisesId={correction.premisesId}
              photoIds={field.value}
              onChange={field.onChange}
              limit={PHOTOS_PER_CORRECTION}
              label={t('after')}
              subject={correction.id}
            />
          )}
        />
      )}
      {failure && <Notice tone="fail">{failure}</Notice>}
      <ConflictNotice conflict={conflict} />
      {isOvertaken && !conflict && <Notice>{t('move.overtaken')}</Notice>}
      <ButtonRow>
        <Button variant="secondary" label={t('common:actions.cancel')} onPress={cancel} />
        <Button
          label={t(`move.${status}.send`)}
          disabled={Boolean(conflict) || isOvertaken}
          busy={isSubmitting || isPreparing}
          onPress={() => handleSubmit(send)()}
        />
      </ButtonRow>
    </Column>
  );
}

function OptionalDate({ value, onChange, ...props }) {
  return (
    <DateField {...props} optional value={value ?? ''} onChange={(day) => onChange(day || null)} />
  );
}
