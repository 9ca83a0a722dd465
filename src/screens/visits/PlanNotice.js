import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import useFormat from '../../hooks/useFormat';
import ChangePlanButton from './ChangePlanButton';

export default function PlanNotice({ visit }) {
  const { t } = useTranslation('visits');
  const day = useFormat().dayWithWeekday(visit.date);
  return (
    <Notice
      icon="calendar"
      title={t('plannedFor', { day, officer: visit.officerName })}
      actions={<ChangePlanButton visit={visit} />}
    >
      {t('unannounced')}
    </Notice>
  );
}
