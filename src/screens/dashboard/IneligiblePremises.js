import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Section from '../../components/Section';
import wholeDates from '../../components/wholeDates';
import useFormat from '../../hooks/useFormat';

const SHOWN = 5;

function FailedPremises({ premises }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const format = useFormat();
  // A failed evaluation is named even when a better self-assessment followed it.
  const source = premises.officerEligible === false ? 'officer' : 'last';
  const result = [
    t(`common:assessmentType.${premises[`${source}Type`]}`),
    t('common:points', { count: premises[`${source}Total`] }),
    format.date(premises[`${source}SubmittedAt`]),
  ];
  return (
    <Card tone="fail" onPress={() => navigation.navigate('PremisesDetail', { id: premises.id })}>
      <AppText variant="cardTitle">{premises.name}</AppText>
      <AppText variant="secondary">{wholeDates(result.join(' · '))}</AppText>
      {premises.lastReportId !== premises[`${source}ReportId`] && (
        <AppText variant="secondary">
          {t('ineligibleList.since', { total: premises.lastTotal })}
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
          label={t('ineligibleList.seeAll', { number: ineligibleCount })}
          onPress={() => navigation.navigate('PremisesList', { view: 'ineligible' })}
        />
      )}
    </Section>
  );
}
