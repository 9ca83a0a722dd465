import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isAppointment } from '../../../rules/visits/agenda.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import CallButton from '../../components/CallButton';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import useFormat from '../../hooks/useFormat';
import { useIsWaiting } from '../../hooks/visits';
import { planChip } from '../../utils/i18n/visits';
import ChangePlanButton from './ChangePlanButton';

/** Where an appointment or a plan leads, as `[screen, params]`. */
export function placeOfVisit(visit) {
  if (isAppointment(visit)) return ['Appointment', { id: visit.id }];
  return visit.reportId
    ? ['Report', { id: visit.reportId }]
    : ['PremisesDetail', { id: visit.premisesId }];
}

export function PlanChip({ visit }) {
  const { t } = useTranslation('visits');
  const format = useFormat();
  return <Chip {...planChip(visit, useIsWaiting(visit), { t, format })} />;
}

/** All of a planned visit but its premises' name and its day. */
export function PlanParts({ visit }) {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const { premisesName, address, phone, officerName, type, reportId } = visit;
  const label = t(reportId ? 'openReport' : 'openPremises');
  return (
    <>
      <Row wrap={false} justify="space-between">
        <AppText variant="secondary">{[address, officerName].filter(Boolean).join('\n')}</AppText>
        <CallButton phone={phone} name={premisesName} />
      </Row>
      <Row>
        <PlanChip visit={visit} />
        <Chip outlined tone="action" label={t(`common:assessmentType.${type}`)} />
      </Row>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={label}
          accessibilityLabel={`${label}: ${premisesName}`}
          onPress={() => navigation.navigate(...placeOfVisit(visit))}
        />
        {/* The key keeps an open dialog from following a recycled list row. */}
        {!reportId && <ChangePlanButton key={visit.id} visit={visit} />}
      </ButtonRow>
    </>
  );
}

export default function PlannedVisit({ visit }) {
  return (
    <Card tone={visit.reportId ? 'good' : 'info'}>
      <AppText variant="cardTitle">{visit.premisesName}</AppText>
      <PlanParts visit={visit} />
    </Card>
  );
}
