import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import QueryState, { hasData } from '../../components/QueryState';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import wholeDates from '../../components/wholeDates';
import ReportDocument from '../../forms/components/reports/ReportDocument';
import ReportResult from '../../forms/components/reports/ReportResult';
import useFormat from '../../hooks/useFormat';
import { useMarkReportRead } from '../../hooks/useMarkRead';
import { useReport } from '../../hooks/reports';
import { useUser } from '../../stores/session';
import { layout } from '../../theme';
import describeReport from '../../utils/i18n/reports/document';
import DesignationPrompt from '../designation/DesignationPrompt';
import DraftNotice from '../outbox/DraftNotice';
import RevisitOffer from '../visits/RevisitOffer';
import ToDoButton from '../toDo/ToDoButton';
import { ReportVoidAction, ReportVoidNotice } from '../voids/ReportVoiding';
import WithheldRecord from '../voids/WithheldRecord';
import OnePageResult from './OnePageResult';
import ReportActions from './ReportActions';

function useReportWords(report) {
  const { t, i18n } = useTranslation('reports');
  const format = useFormat();
  return report && describeReport(report, { t, format, language: i18n.language });
}

function Subject({ words, onPress }) {
  const names = (
    <>
      <Row wrap={false} gap="xs">
        <AppText variant="cardTitle" tone={onPress && 'action'}>
          {words.premisesName}
        </AppText>
        {onPress && <Icon name="chevron-right" tone="action" />}
      </Row>
      <AppText variant="secondary">{wholeDates(words.heading)}</AppText>
    </>
  );
  if (!onPress) return <View>{names}</View>;
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      {names}
    </Touchable>
  );
}

const isFailedFollowUp = (report) =>
  report.type === 'followUp' && !report.eligible && !report.provisional && !report.voided;

export default function ReportScreen({ route, navigation }) {
  const { t } = useTranslation('reports');
  const isOfficer = useUser().role === 'officer';
  const { id } = route.params;
  const query = useReport(id);
  const report = hasData(query) && !query.data.withheld ? query.data : undefined;
  const words = useReportWords(report);
  useMarkReportRead(report);
  const goTo = (screen) => () => navigation.navigate(screen, { id: report.premisesId });

  return (
    <Page
      // A new page starts at the top, where the notice of a void or a request is.
      key={(report?.voided ?? report?.voidRequest)?.at}
      desk
      title={t('common:routes.Report')}
      footer={report && !report.voided && <ReportActions report={report} words={words} />}
    >
      <DraftNotice id={id} />
      <QueryState
        query={query}
        isEmpty={({ withheld }) => withheld}
        empty={<WithheldRecord subject="reports" />}
      >
        {() => (
          <>
            <ReportVoidNotice report={report} />
            <Subject words={words} onPress={isOfficer && goTo('PremisesDetail')} />
            <ReportResult
              {...{ report, words }}
              handOver={<OnePageResult {...{ report, words }} />}
              onOpenCorrections={goTo('Corrections')}
              prompt={
                <>
                  {isOfficer && isFailedFollowUp(report) && (
                    <DesignationPrompt premisesId={report.premisesId} />
                  )}
                  <RevisitOffer report={report} />
                  <ToDoButton
                    isAbout={({ item, correction }, list) =>
                      (item && list.report.id === id) || correction?.reportId === id
                    }
                  />
                </>
              }
            />
            <ReportVoidAction report={report} />
            <ReportDocument key={id} words={words} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%', minHeight: layout.target },
});
