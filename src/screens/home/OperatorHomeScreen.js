import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Column from '../../components/Column';
import StaleDataNotice from '../../components/StaleDataNotice';
import Page from '../../components/Page';
import QueryState, { hasData } from '../../components/QueryState';
import Section from '../../components/Section';
import ReportCard from '../../forms/components/reports/ReportCard';
import { refreshAfter } from '../../hooks/refreshAfter';
import { usePremises } from '../../hooks/premises';
import { useReports } from '../../hooks/reports';
import { useUser } from '../../stores/session';
import useWideScreen from '../../hooks/useWideScreen';
import useGovernmentName from '../../hooks/useGovernmentName';
import HomePrompt from './HomePrompt';
import NextStep from './NextStep';
import PremisesHeader from './PremisesHeader';
import Shortcuts from './Shortcuts';
import NextAppointment from '../appointments/NextAppointment';
import OutboxBanner from '../outbox/OutboxBanner';

const RECENT_REPORTS = 2;

const refresh = () => refreshAfter('reports', 'appointments', 'consulting-sessions', 'corrections');

function RecentReports({ query, onSeeAll }) {
  const { t } = useTranslation('home');
  if (query.data && query.items.length === 0) return null;
  const seeAll = (
    <Button variant="quiet" compact label={t('common:actions.seeAll')} onPress={onSeeAll} />
  );
  return (
    <Section title={t('recent')} action={seeAll}>
      <QueryState query={query} quiet>
        {() => query.items.map((report) => <ReportCard key={report.id} report={report} />)}
      </QueryState>
    </Section>
  );
}

export default function OperatorHomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const { premisesId, premisesName } = useUser();
  const governmentName = useGovernmentName();
  const wide = useWideScreen();
  const premises = usePremises(premisesId);
  const reports = useReports({ limit: RECENT_REPORTS });
  const name = premises.data?.name ?? premisesName;

  const recent = <RecentReports query={reports} onSeeAll={() => navigation.navigate('Reports')} />;

  return (
    <Page
      title={t('common:routes.OperatorHome')}
      header={<PremisesHeader name={name} government={governmentName} premises={premises.data} />}
      onRefresh={refresh}
    >
      <OutboxBanner />
      {hasData(premises) && <StaleDataNotice query={premises} />}
      <Column gap="xl" style={wide && styles.sideBySide}>
        <Column gap="xl" style={wide && styles.main}>
          <NextStep
            premisesId={premisesId}
            hasNoReports={Boolean(reports.data) && reports.items.length === 0}
          />
          <HomePrompt premises={premises.data} />
          {wide && recent}
        </Column>

        <Column gap="xl" style={wide && styles.side}>
          <NextAppointment premisesId={premisesId} />
          {!wide && recent}
          <Shortcuts premisesId={premisesId} />
        </Column>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 3 },
  side: { flex: 2 },
});
