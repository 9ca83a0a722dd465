import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dueReasons } from '../../../rules/premises/views.js';
import { PREMISES_PER_PLAN } from '../../../rules/visits/schemas.js';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import NeighbourhoodField from '../../forms/premises/NeighbourhoodField';
import { useDueLines, usePremisesList } from '../../hooks/premises';
import useFormat from '../../hooks/useFormat';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import { useCurrentVisits } from '../../hooks/visits';
import { showToast } from '../../stores/toast';
import { spacing } from '../../theme';
import { dueReasonText, riskText } from '../../utils/i18n/visits';
import PlanDialog from './PlanDialog';

function Candidate({ premises, plan, place, onToggle }) {
  const { t } = useTranslation('visits');
  const format = useFormat();
  const reasons = dueReasons(premises, useDueLines());
  const isPressing = reasons[0] === 'correctionsOverdue' || premises.officerEligible === false;
  const why = reasons.map((reason) => dueReasonText(reason, premises, { t, format }));
  return (
    <Card tone={isPressing ? 'fail' : 'neutral'} style={styles.candidate}>
      <Row wrap={false} align="flex-start">
        <Checkbox
          style={styles.choice}
          label={premises.name}
          description={[premises.address, why.join(' · '), riskText(premises, { t, format })]
            .filter(Boolean)
            .join('\n')}
          value={place > 0}
          onChange={onToggle}
        />
        <AppText variant="cardTitle" tone="action" align="right" style={styles.place}>
          {place || ''}
        </AppText>
      </Row>
      {plan && (
        <Chip
          outlined
          tone="info"
          icon="calendar"
          label={t('plannedFor', { day: format.dayOfYear(plan.date), officer: plan.officerName })}
        />
      )}
    </Card>
  );
}

export default function PlanVisitsScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('visits');
  const neighbourhood = params.neighbourhood || undefined;
  const query = usePremisesList({ view: 'due', neighbourhood });
  const open = useCurrentVisits().data?.filter(({ status }) => status === 'planned');
  const plans = new Map(open?.map((visit) => [visit.premisesId, visit]));
  const [picked, setPicked] = useState([]);
  const [isAsking, setAsking] = useState(false);
  useLeaveGuard(picked.length > 0);

  function toggle(premises, isOn) {
    const others = picked.filter(({ id }) => id !== premises.id);
    if (isOn && others.length >= PREMISES_PER_PLAN)
      showToast(t('problems.tooManyPremises'), 'attention');
    else setPicked(isOn ? [...others, premises] : others);
  }

  function startAgain() {
    setAsking(false);
    setPicked([]);
  }

  const renderItem = ({ item }) => (
    <Candidate
      premises={item}
      plan={plans.get(item.id)}
      place={picked.findIndex(({ id }) => id === item.id) + 1}
      onToggle={(isOn) => toggle(item, isOn)}
    />
  );
  const header = (
    <>
      <NeighbourhoodField
        value={neighbourhood}
        onChange={(name) => navigation.setParams({ neighbourhood: name })}
      />
      <AppText variant="secondary">{t('plan.about')}</AppText>
    </>
  );
  const footer = (
    <ActionBar>
      {picked.length > 0 && (
        <Button variant="secondary" label={t('plan.clear')} onPress={startAgain} />
      )}
      <Button
        icon="calendar"
        label={picked.length > 0 ? t('plan.title', { count: picked.length }) : t('plan.pick')}
        disabled={picked.length === 0}
        onPress={() => setAsking(true)}
      />
    </ActionBar>
  );

  return (
    <Page title={t('common:routes.PlanVisits')} narrow scroll={false} footer={footer}>
      <PagedList
        {...{ query, header, renderItem }}
        gap="sm"
        empty={
          <EmptyState
            icon="check-circle"
            title={t('plan.noneDue')}
            message={t('plan.noneDueHelp')}
          />
        }
      />
      {isAsking && (
        <PlanDialog
          premises={picked}
          alreadyPlanned={picked.filter(({ id }) => plans.has(id)).length}
          onPlanned={startAgain}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  candidate: { paddingVertical: spacing.md },
  choice: { flex: 1 },
  // Its room is kept, so that a tick moves no row from under the finger.
  place: { minWidth: spacing.xl },
});
