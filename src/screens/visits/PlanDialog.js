import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import SlotDialog from '../../forms/visits/SlotDialog';
import useFormat from '../../hooks/useFormat';
import { usePlanVisits } from '../../hooks/visits';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';

const NAMED = 8;

/** Gives these premises a day and an officer. */
export default function PlanDialog({ premises, alreadyPlanned, onPlanned, onClose }) {
  const { t } = useTranslation('visits');
  const format = useFormat();
  const user = useUser();
  const plan = usePlanVisits();
  const count = premises.length;
  const names = premises
    .slice(0, NAMED)
    .map(({ name }) => name)
    .join(', ');

  function onSuccess({ items }) {
    showToast(t('plan.done', { count, day: format.dayWithWeekday(items[0].date) }));
    onPlanned();
  }

  return (
    <SlotDialog
      title={t('plan.title', { count })}
      slot={{ date: format.today(), officerId: user.id }}
      saveLabel={t('plan.save')}
      busy={plan.isPending}
      error={plan.error}
      onSave={(slot) =>
        plan.mutate({ ...slot, premisesIds: premises.map(({ id }) => id) }, { onSuccess })
      }
      onClose={onClose}
    >
      <AppText bold>
        {count > NAMED ? t('plan.andMore', { names, more: count - NAMED }) : names}
      </AppText>
      <AppText variant="secondary">{t('unannounced')}</AppText>
      {alreadyPlanned > 0 && (
        <Notice tone="attention">{t('plan.moves', { count: alreadyPlanned })}</Notice>
      )}
    </SlotDialog>
  );
}
