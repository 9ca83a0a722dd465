import { StyleSheet } from 'react-native';
import Column from '../components/Column';
import Page from '../components/Page';
import QueryState, { hasData } from '../components/QueryState';
import Row from '../components/Row';
import { refreshAfter } from '../hooks/refreshAfter';
import usePremises from '../hooks/usePremises';
import { useUser } from '../stores/session';
import useTranslation from '../utils/useTranslation';
import useWideScreen from '../utils/useWideScreen';
import DesignationPrompt from './sections/DesignationPrompt';
import DesignationSummary from './sections/DesignationSummary';
import OpenCorrections from './sections/OpenCorrections';
import OpenDrafts from './sections/OpenDrafts';
import LastFindings from './sections/premises/LastFindings';
import PremisesProfile from './sections/premises/PremisesProfile';
import PremisesResults from './sections/premises/PremisesResults';
import VisitActions, { EvaluationBar } from './sections/premises/VisitActions';
import PremisesAppointments from './sections/PremisesAppointments';
import PremisesTimeline from './sections/PremisesTimeline';
import ProgrammeProgress from './sections/ProgrammeProgress';

function Sections({ premises, isOfficer }) {
  const wide = useWideScreen();
  const premisesId = premises.id;
  const columnStyle = wide ? styles.half : styles.whole;
  return (
    <>
      <PremisesProfile premises={premises} />
      <DesignationPrompt premisesId={premisesId} />
      {isOfficer && <VisitActions premises={premises} />}
      <OpenDrafts premisesId={premisesId} />
      <Row gap="xl" align="flex-start">
        <Column gap="xl" style={columnStyle}>
          <PremisesResults premises={premises} />
          {isOfficer && <LastFindings premisesId={premisesId} />}
          <OpenCorrections premisesId={premisesId} always />
        </Column>
        <Column gap="xl" style={columnStyle}>
          <DesignationSummary premises={premises} />
          <PremisesAppointments premisesId={premisesId} />
          <ProgrammeProgress premisesId={premisesId} />
        </Column>
        <Column style={styles.whole}>
          <PremisesTimeline premisesId={premisesId} />
        </Column>
      </Row>
    </>
  );
}

export default function PremisesDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = usePremises(route.params.id);
  const isOfficer = useUser().role === 'officer';
  return (
    <Page
      title={t('routes.PremisesDetail')}
      onRefresh={() => refreshAfter('reports', 'appointments')}
      footer={isOfficer && hasData(query) && <EvaluationBar premises={query.data} />}
    >
      <QueryState query={query}>
        {(premises) => <Sections premises={premises} isOfficer={isOfficer} />}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  whole: { width: '100%' },
});
