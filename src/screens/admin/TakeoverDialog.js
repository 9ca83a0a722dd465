import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import QueryState from '../../components/QueryState';
import ChangeDialog from '../../forms/ChangeDialog';
import OfficerField from '../../forms/premises/OfficerField';
import { useWorkload } from '../../hooks/admin';
import { useUser } from '../../stores/session';

/**
 * Asks who takes over from an officer who is being disabled, or who stays on `asConsultant`.
 * `onConfirm` gets `{successorId}`, or `{}` if there is nothing to pass on, and starts `change`.
 */
export default function TakeoverDialog({ officer, asConsultant, change, onConfirm, onClose }) {
  const { t } = useTranslation('admin');
  const { id, displayName: name } = officer;
  const workload = useWorkload(id, asConsultant);
  const ownId = useUser().id;
  const [successorId, setSuccessorId] = useState(ownId === id ? '' : ownId);
  const held = Object.entries(workload.data ?? {}).filter(([, count]) => count > 0);
  const act = asConsultant ? 'makeConsultant' : 'disable';
  const button = {
    variant: 'danger',
    label: t(`accounts.${act}`),
    disabled: !workload.data || (held.length > 0 && !successorId),
    onPress: () => onConfirm(held.length > 0 ? { successorId } : {}),
  };

  return (
    <ChangeDialog
      visible
      ns="admin"
      title={t(`accounts.${act}Title`, { name })}
      {...{ change, button, onClose }}
    >
      <AppText>{t(`accounts.${act}Message`)}</AppText>
      <QueryState quiet query={workload} isEmpty={() => held.length === 0}>
        {({ premises, plannedVisits }) => (
          <OfficerField
            required
            except={id}
            withConsultants={!asConsultant && premises + plannedVisits === 0}
            label={t('takeover.question')}
            hint={held.map(([kind, count]) => t(`takeover.${kind}`, { count })).join(' · ')}
            value={successorId}
            onChange={setSuccessorId}
          />
        )}
      </QueryState>
    </ChangeDialog>
  );
}
