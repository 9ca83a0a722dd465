import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import OfficerField from '../../forms/premises/OfficerField';
import { useEditAccount, useWorkload } from '../../hooks/admin';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/i18n/errorText';

/** Disables an officer, and asks who takes over what they have in hand. */
export default function TakeoverDialog({ officer: { id, displayName: name }, onClose }) {
  const { t } = useTranslation('admin');
  const workload = useWorkload(id);
  const edit = useEditAccount();
  const [successorId, setSuccessorId] = useState(useUser().id);
  const held = Object.entries(workload.data ?? {}).filter(([, count]) => count > 0);

  function onSuccess() {
    showToast(t('accounts.nowDisabled'));
    onClose();
  }

  const change = { id, active: false, ...(held.length > 0 && { successorId }) };
  const actions = (
    <>
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={onClose} />
      <Button
        variant="danger"
        label={t('accounts.disable')}
        busy={edit.isPending}
        disabled={!workload.data}
        onPress={() => edit.mutate(change, { onSuccess })}
      />
    </>
  );
  return (
    <Dialog
      visible
      title={t('accounts.disableTitle', { name })}
      onClose={onClose}
      actions={actions}
    >
      <AppText>{t('accounts.disableMessage')}</AppText>
      <QueryState quiet query={workload} isEmpty={() => held.length === 0}>
        {() => (
          <OfficerField
            required
            except={id}
            withConsultants={workload.data.premises + workload.data.plannedVisits === 0}
            label={t('takeover.question')}
            hint={held.map(([kind, count]) => t(`takeover.${kind}`, { count })).join(' · ')}
            value={successorId}
            onChange={setSuccessorId}
          />
        )}
      </QueryState>
      {edit.error && <Notice tone="fail">{errorText(edit.error, 'admin')}</Notice>}
    </Dialog>
  );
}
