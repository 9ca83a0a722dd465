import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ReasonDialog from '../../forms/voids/ReasonDialog';
import { useVoid } from '../../hooks/voids';
import { showToast } from '../../stores/toast';
import VoidPreview from './VoidPreview';

/** Voids a report or a consulting record, after saying what that will change. */
export default function VoidButton({ subject, record }) {
  const { t } = useTranslation('voids');
  const [visible, setVisible] = useState(false);
  const change = useVoid(subject, record.id, () => showToast(t(`${subject}.voided`)));
  const title = t(`${subject}.void`);
  return (
    <>
      <Button
        compact
        variant="danger"
        icon="slash"
        label={title}
        onPress={() => setVisible(true)}
      />
      <ReasonDialog
        {...{ visible, title, change }}
        suggested={record.voidRequest?.reason}
        button={{ label: t('void'), variant: 'danger' }}
        onSend={change.mutate}
        onClose={() => setVisible(false)}
      >
        <AppText>{t(`${subject}.explain`, { name: record.premisesName })}</AppText>
        <VoidPreview subject={subject} id={record.id} />
      </ReasonDialog>
    </>
  );
}
