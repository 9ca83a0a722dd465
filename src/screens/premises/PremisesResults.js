import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TREND_LENGTH } from '../../../rules/reports/report.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Section from '../../components/Section';
import ReportCard from '../../forms/components/reports/ReportCard';
import ScoreTrend from '../../forms/components/reports/ScoreTrend';
import { useReports } from '../../hooks/reports';
import { latestResults } from './results';

export default function PremisesResults({ premises }) {
  const { t } = useTranslation('premises');
  const navigation = useNavigation();
  const { items: reports } = useReports({ premisesId: premises.id, limit: TREND_LENGTH });
  const results = latestResults(premises);
  const all = (
    <Button
      compact
      variant="quiet"
      label={t('detail.allReports')}
      onPress={() => navigation.navigate('Reports', { premisesId: premises.id })}
    />
  );

  return (
    <Section title={t('detail.results')} action={results.length > 0 && all}>
      {results.length === 0 && <AppText variant="secondary">{t('notAssessed')}</AppText>}
      {results.map((result) => (
        <ReportCard key={result.id} report={result} />
      ))}
      {reports.length > 1 && (
        <Card>
          <ScoreTrend reports={reports} />
        </Card>
      )}
    </Section>
  );
}
