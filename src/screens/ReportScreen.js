import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Column from '../components/Column';
import Page from '../components/Page';
import QueryState, { hasData } from '../components/QueryState';
import Row from '../components/Row';
import ReportDocument from '../forms/components/ReportDocument';
import ReportResult from '../forms/components/ReportResult';
import useFormat from '../hooks/useFormat';
import { useMarkReportRead } from '../hooks/useMarkRead';
import useReport from '../hooks/useReport';
import { useUser } from '../stores/session';
import describeReport from '../utils/reportWording';
import DesignationPrompt from './sections/DesignationPrompt';
import DraftNotice from './sections/DraftNotice';
import ReportActions from './sections/ReportActions';

function useReportWords(report) {
  const { t, i18n } = useTranslation('report');
  const { language } = i18n;
  const format = useFormat();
  return useMemo(
    () => report && describeReport(report, { t, format, language }),
    [report, t, format, language],
  );
}

const isFailedFollowUp = (report) =>
  report.type === 'followUp' && !report.eligible && !report.provisional;

export default function ReportScreen({ route, navigation }) {
  const { t } = useTranslation('report');
  const isOfficer = useUser().role === 'officer';
  const { id } = route.params;
  const query = useReport(id);
  const report = hasData(query) ? query.data : undefined;
  const words = useReportWords(report);
  useMarkReportRead(report);
  const goTo = (screen) => () => navigation.navigate(screen, { id: report.premisesId });

  return (
    <Page
      desk
      title={t('common:routes.Report')}
      footer={report && <ReportActions report={report} words={words} />}
    >
      <DraftNotice id={id} />
      <QueryState query={query}>
        {() => (
          <>
            <Row justify="space-between">
              <Column gap="xs" style={styles.names}>
                <AppText variant="cardTitle">{report.premisesName}</AppText>
                <AppText variant="secondary">{words.heading}</AppText>
              </Column>
              {isOfficer && (
                <Button
                  compact
                  variant="quiet"
                  icon="map-pin"
                  label={t('common:routes.PremisesDetail')}
                  onPress={goTo('PremisesDetail')}
                />
              )}
            </Row>
            <ReportResult
              {...{ report, words }}
              onOpenCorrections={goTo('Corrections')}
              prompt={
                isOfficer &&
                isFailedFollowUp(report) && <DesignationPrompt premisesId={report.premisesId} />
              }
            />
            <ReportDocument key={id} words={words} />
          </>
        )}
      </QueryState>
    </Page>
  );
}

const styles = StyleSheet.create({
  names: { flexShrink: 1 },
});
