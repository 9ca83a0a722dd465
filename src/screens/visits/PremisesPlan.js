import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { usePlanAt, usePlansVisits } from '../../hooks/visits';
import PlanDialog from './PlanDialog';
import PlanNotice from './PlanNotice';

/** The visit that is planned to a premises, or else the way to plan one. */
export default function PremisesPlan({ premises }) {
  const { t } = useTranslation('visits');
  const visit = usePlanAt(premises.id);
  const [isPlanning, setPlanning] = useState(false);
  if (!usePlansVisits() || premises.closedOn) return null;
  const close = () => setPlanning(false);
  return (
    <>
      {visit ? (
        <PlanNotice visit={visit} />
      ) : (
        <Row>
          <Button
            compact
            variant="quiet"
            icon="eye-off"
            label={t('plan.one')}
            onPress={() => setPlanning(true)}
          />
        </Row>
      )}
      {isPlanning && <PlanDialog premises={[premises]} onPlanned={close} onClose={close} />}
    </>
  );
}
