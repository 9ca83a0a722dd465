import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PASS_MARK } from '../../../rules/assessments/scoring.js';
import { awaitsDecision, isDesignated } from '../../../rules/designation/decisions.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Section from '../../components/Section';
import wholeDates from '../../components/wholeDates';
import useFormat from '../../hooks/useFormat';
import { spacing } from '../../theme';

const SHOWN = 3;

function whyStillDesignated(premises, failedAt) {
  if (awaitsDecision(premises)) return 'undecided';
  return premises.designationDecidedAt > failedAt && premises.failedFollowUpAt === failedAt
    ? 'kept'
    : 'noFollowUp';
}

function Cause({ ineligibility: { basicFailures: count, total, since } }) {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const reasons = [
    count > 0 && t('ineligibleList.failures', { count }),
    total < PASS_MARK && t('ineligibleList.lowTotal', { passMark: PASS_MARK }),
  ];
  return (
    <>
      <AppText tone="fail">{reasons.filter(Boolean).join(' · ')}</AppText>
      <AppText variant="secondary">
        {wholeDates(t('ineligibleList.from', { day: format.date(since) }))}
      </AppText>
    </>
  );
}

function FailedPremises({ premises }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const format = useFormat();
  // A failed evaluation is named even when a better self-assessment followed it.
  const source = premises.officerEligible === false ? 'officer' : 'last';
  const failedAt = premises[`${source}SubmittedAt`];
  const result = [
    t(`common:assessmentType.${premises[`${source}Type`]}`),
    t('common:points', { count: premises[`${source}Total`] }),
    format.date(failedAt),
  ];
  return (
    <Card
      tone="fail"
      style={styles.compact}
      onPress={() => navigation.navigate('PremisesDetail', { id: premises.id })}
    >
      <AppText variant="cardTitle">{premises.name}</AppText>
      {premises.ineligibility && <Cause ineligibility={premises.ineligibility} />}
      <AppText variant="secondary">{wholeDates(result.join(' · '))}</AppText>
      {premises.lastReportId !== premises[`${source}ReportId`] && (
        <AppText variant="secondary">
          {t('ineligibleList.since', { total: premises.lastTotal })}
        </AppText>
      )}
      {isDesignated(premises) && (
        <AppText variant="secondary">
          {t(`ineligibleList.designated.${whyStillDesignated(premises, failedAt)}`)}
        </AppText>
      )}
    </Card>
  );
}

export default function IneligiblePremises({ figures: { ineligible, ineligibleCount } }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  return (
    <Section title={t('ineligibleList.title')}>
      {ineligibleCount === 0 && (
        <Card tone="good">
          <AppText>{t('ineligibleList.none')}</AppText>
        </Card>
      )}
      {ineligible.slice(0, SHOWN).map((premises) => (
        <FailedPremises key={premises.id} premises={premises} />
      ))}
      {ineligibleCount > SHOWN && (
        <Button
          variant="secondary"
          label={t('seeAll', { number: ineligibleCount })}
          onPress={() => navigation.navigate('PremisesList', { view: 'ineligible' })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ compact: { gap: spacing.xs } });
