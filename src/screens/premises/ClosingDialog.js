import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { day } from '../../../rules/fields.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import { useEditPremises } from '../../hooks/admin';
import useFormat from '../../hooks/useFormat';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/i18n/errorText';
import { problemText } from '../../utils/i18n/problems';

export default function ClosingDialog({ premises: { id, name }, onClose }) {
  const { t } = useTranslation('premises');
  const today = useFormat().today();
  const [closedOn, setClosedOn] = useState(today);
  const edit = useEditPremises(id);
  const isValid = day.safeParse(closedOn).success;
  const problem = isValid ? closedOn > today && 'dateInFuture' : 'invalidDate';

  function onSuccess() {
    showToast(t('closing.done'));
    onClose();
  }

  const actions = (
    <>
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
      <Button
        variant="danger"
        label={t('closing.agree')}
        busy={edit.isPending}
        onPress={() => problem || edit.mutate({ closedOn }, { onSuccess })}
      />
    </>
  );
  return (
    <Dialog visible title={t('closing.question', { name })} onClose={onClose} actions={actions}>
      <AppText>{t('closing.effect')}</AppText>
      <DateField
        label={t('closing.day')}
        value={closedOn}
        max={today}
        error={problem ? problemText(problem, { ns: 'admin' }) : undefined}
        onChange={setClosedOn}
      />
      {edit.error && <Notice tone="fail">{errorText(edit.error, 'admin')}</Notice>}
    </Dialog>
  );
}
