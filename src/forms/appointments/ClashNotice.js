import { useTranslation } from 'react-i18next';
import { clashesWith } from '../../../rules/appointments/clashes.js';
import Notice from '../../components/Notice';
import { useAppointments } from '../../hooks/appointments';
import useFormat from '../../hooks/useFormat';
import { useCurrentVisits } from '../../hooks/visits';

/**
 * What else the officer of this `{id, officerId, startsAt}` has on. It only warns. Both lists hold
 * just what the reader may see, so a consultant learns of no planned visit and no other premises.
 */
export default function ClashNotice({ appointment }) {
  const { t } = useTranslation('appointments');
  const format = useFormat();
  const { officerId, startsAt } = appointment;
  const day = format.dayOf(startsAt);
  const clashes = clashesWith(appointment, useAppointments({ officerId, day }).items);
  const plans = (useCurrentVisits().data ?? []).filter(
    (plan) => plan.officerId === officerId && plan.date === day && plan.status === 'planned',
  );
  return (
    <>
      {clashes.length > 0 && (
        <Notice announced tone="attention" title={t('clash.title')}>
          {clashes
            .map((other) => `${format.time(other.startsAt)} · ${other.premisesName}`)
            .join('\n')}
        </Notice>
      )}
      {plans.length > 0 && <Notice>{t('clash.plans', { count: plans.length })}</Notice>}
    </>
  );
}
