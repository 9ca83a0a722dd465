import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Column from '../../components/Column';
import Page from '../../components/Page';
import QueryState, { hasData } from '../../components/QueryState';
import Row from '../../components/Row';
import { refreshAfter } from '../../hooks/refreshAfter';
import { usePremises } from '../../hooks/premises';
import { useUser } from '../../stores/session';
import useWideScreen from '../../hooks/useWideScreen';
import DesignationPrompt from '../designation/DesignationPrompt';
import RequestNotice from '../designation/RequestNotice';
import DesignationSummary from '../designation/DesignationSummary';
import OpenCorrections from '../corrections/OpenCorrections';
import OpenDrafts from '../outbox/OpenDrafts';
import LastFindings from './LastFindings';
import OwnerNotices from './OwnerNotices';
import PremisesProfile from './PremisesProfile';
import PremisesResults from './PremisesResults';
import VisitActions, { EvaluationBar } from './VisitActions';
import PremisesAppointments from '../appointments/PremisesAppointments';
import PremisesTimeline from '../history/PremisesTimeline';
import PremisesPlan from '../visits/PremisesPlan';
import PremisesThings from '../consulting/PremisesThings';
import ProgrammeProgress from '../consulting/ProgrammeProgress';

function Sections({ premises, isOfficer }) {
  const wide = useWideScreen();
  const premisesId = premises.id;
  const columnStyle = wide ? styles.half : styles.whole;
  return (
    <>
      <PremisesProfile premises={premises} />
      {isOfficer && <OwnerNotices premises={premises} />}
      <DesignationPrompt premisesId={premisesId} />
      {isOfficer && <RequestNotice premises={premises} />}
      {isOfficer && !premises.closedOn && <VisitActions premises={premises} />}
      <PremisesPlan premises={premises} />
      <OpenDrafts premisesId={premisesId} />
      <Row gap="xl" align="flex-start">
        <Column gap="xl" style={columnStyle}>
          <PremisesResults premises={premises} />
          {isOfficer && <LastFindings premisesId={premisesId} />}
          <OpenCorrections premisesId={premisesId} />
          <PremisesThings premisesId={premisesId} />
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
      footer={
        isOfficer &&
        hasData(query) &&
        !query.data.closedOn && <EvaluationBar premises={query.data} />
      }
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
