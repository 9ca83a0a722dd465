import { useTranslation } from 'react-i18next';
import { revisitDay } from '../../../rules/visits/revisit.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import wholeDates from '../../components/wholeDates';
import { usePremises } from '../../hooks/premises';
import useFormat from '../../hooks/useFormat';
import { usePlanAt, usePlansVisits, usePlanVisits } from '../../hooks/visits';
import { showToast } from '../../stores/toast';
import { errorText } from '../../utils/i18n/errorText';
import PlanNotice from './PlanNotice';

function useRevisitDay({ items, submittedAt }) {
  const format = useFormat();
  const date = revisitDay(items, { visitDay: format.dayOf(submittedAt), today: format.today() });
  return { date, day: format.dayWithWeekday(date) };
}

// A plan made now would be ended by this very report when it arrives.
function NotYetSent({ report }) {
  const { t } = useTranslation('visits');
  return <AppText variant="secondary">{t('revisit.onceSent', useRevisitDay(report))}</AppText>;
}

function Offer({ report }) {
  const { t } = useTranslation('visits');
  const { premisesId } = report;
  const { data: premises } = usePremises(premisesId);
  const visit = usePlanAt(premisesId);
  const plan = usePlanVisits();
  const { date, day } = useRevisitDay(report);
  if (premises?.officerReportId !== report.id || premises.closedOn) return null;
  if (visit) return <PlanNotice visit={visit} />;
  const onError = (error) => showToast(errorText(error, 'visits'), 'fail');
  return (
    <Button
      variant="secondary"
      icon="calendar"
      label={wholeDates(t('revisit.plan', { day }))}
      busy={plan.isPending}
      onPress={() => plan.mutate({ premisesIds: [premisesId], date }, { onError })}
    />
  );
}

/** After an officer's latest evaluation has failed, plans the re-visit in one tap. Else nothing. */
export default function RevisitOffer({ report }) {
  if (!usePlansVisits() || report.eligible || report.voided) return null;
  return report.provisional ? <NotYetSent report={report} /> : <Offer report={report} />;
}
