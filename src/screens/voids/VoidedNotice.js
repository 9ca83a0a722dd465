import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import wholeDates from '../../components/wholeDates';
import ChangeDialog from '../../forms/ChangeDialog';
import useFormat from '../../hooks/useFormat';
import { useVoid } from '../../hooks/voids';
import { showToast } from '../../stores/toast';
import VoidPreview from './VoidPreview';

function UndoButton({ subject, record }) {
  const { t } = useTranslation('voids');
  const [visible, setVisible] = useState(false);
  const change = useVoid(subject, record.id, () => showToast(t(`${subject}.restored`)));
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="rotate-ccw"
        label={t('undo')}
        onPress={() => setVisible(true)}
      />
      <ChangeDialog
        ns="voids"
        {...{ visible, change }}
        title={t('undo')}
        button={{ label: t('restore'), onPress: () => change.mutate() }}
        onClose={() => setVisible(false)}
      >
        <AppText>{t('explainUndo', { name: record.premisesName })}</AppText>
        <VoidPreview subject={subject} id={record.id} />
      </ChangeDialog>
    </>
  );
}

/** Above a voided record: who voided it and why. Children join its buttons. */
export default function VoidedNotice({ subject, record, mayUndo, children }) {
  const { t } = useTranslation('voids');
  const format = useFormat();
  const { at, by, reason } = record.voided;
  const actions = (children || mayUndo) && (
    <>
      {children}
      {mayUndo && <UndoButton {...{ subject, record }} />}
    </>
  );
  return (
    <Notice tone="attention" icon="slash" title={t(`${subject}.isVoided`)} actions={actions}>
      <AppText>{wholeDates(t('voidedBy', { by, date: format.date(at) }))}</AppText>
      <AppText>{t('because', { reason })}</AppText>
    </Notice>
  );
}
