import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConflictNotice from '../../forms/ConflictNotice';
import SlotDialog from '../../forms/visits/SlotDialog';
import useFormat from '../../hooks/useFormat';
import useRevision from '../../hooks/useRevision';
import { useCancelVisit, useMoveVisit } from '../../hooks/visits';
import { confirm } from '../../stores/confirm';
import { showToast } from '../../stores/toast';

function ChangeDialog({ visit, onClose }) {
  const { t } = useTranslation('visits');
  const format = useFormat();
  const [error, setError] = useState(null);
  const move = useMoveVisit(visit.id);
  const cancel = useCancelVisit(visit.id);
  const factsOf = ({ date, officerName }) => ({
    [t('day')]: format.dayWithWeekday(date),
    [t('officer')]: officerName,
  });
  const edit = useRevision(visit, factsOf, true);
  const today = format.today();

  const finishWith = (text) => (saved) => {
    if (!saved) return;
    showToast(t(text));
    onClose();
  };

  const save = (slot) =>
    edit
      .save((revision) => move.mutateAsync({ ...slot, revision }))
      .then(finishWith('change.done'), setError);

  async function callOff() {
    const sure = await confirm({
      title: t('cancel.question', { name: visit.premisesName }),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      danger: true,
    });
    if (sure) await cancel.mutateAsync().then(finishWith('cancel.done'), setError);
  }

  return (
    <SlotDialog
      title={t('change.title', { name: visit.premisesName })}
      slot={{ date: visit.date < today ? today : visit.date, officerId: visit.officerId }}
      saveLabel={t('common:actions.save')}
      busy={move.isPending}
      held={edit.conflict}
      error={error}
      otherAction={
        <Button
          variant="danger"
          label={t('cancel.action')}
          busy={cancel.isPending}
          onPress={callOff}
        />
      }
      onSave={save}
      onClose={onClose}
    >
      <ConflictNotice conflict={edit.conflict} />
    </SlotDialog>
  );
}

/** Moves a planned visit to another day or officer, or cancels it. */
export default function ChangePlanButton({ visit }) {
  const { t } = useTranslation('visits');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t('change.action')}
        accessibilityLabel={`${t('change.action')}: ${visit.premisesName}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChangeDialog visit={visit} onClose={() => setOpen(false)} />}
    </>
  );
}
