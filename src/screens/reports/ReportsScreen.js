import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { REPORT_FILTERS, usableFilters } from '../../../rules/reports/schemas.js';
import Button from '../../components/Button';
import DatePill from '../../components/DatePill';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import ReportCard from '../../forms/components/reports/ReportCard';
import useFormat from '../../hooks/useFormat';
import { useReports } from '../../hooks/reports';
import { useUser } from '../../stores/session';
import { spacing } from '../../theme';
import underDayHeadings from '../../utils/underDayHeadings';
import useWideScreen from '../../hooks/useWideScreen';
import FilterDialog from '../../forms/FilterDialog';
import OutboxBanner from '../outbox/OutboxBanner';
import ReportFilters from './ReportFilters';

const NO_FILTERS = Object.fromEntries(Object.keys(REPORT_FILTERS).map((name) => [name, undefined]));
const PANEL_WIDTH = 300;

function ReportList({ filters, showPremises, ...list }) {
  const format = useFormat();
  const query = useReports(filters);
  const rows = underDayHeadings(query.items, (report) => format.dayOf(report.submittedAt));
  return (
    <PagedList
      {...list}
      query={query}
      data={rows}
      getItemType={(row) => (row.heading ? 'day' : 'report')}
      renderItem={({ item }) =>
        item.heading ? (
          <DatePill label={format.dayWithWeekday(item.heading)} />
        ) : (
          <ReportCard report={item} showPremises={showPremises} underDayHeading />
        )
      }
    />
  );
}

export default function ReportsScreen({ route, navigation }) {
  const { t } = useTranslation('reports');
  const isOfficer = useUser().role === 'officer';
  const wide = useWideScreen();
  const typed = route.params ?? {};
  const filters = usableFilters(typed);
  const inUse = Object.keys(filters).length;

  const fields = <ReportFilters filters={typed} onChange={navigation.setParams} />;
  const clear = inUse > 0 && (
    <Button
      compact
      variant="quiet"
      icon="x"
      label={t('list.clear')}
      onPress={() => navigation.setParams(NO_FILTERS)}
    />
  );
  const hasPanel = isOfficer && wide;
  const whyEmpty = isOfficer ? 'list.emptyForOfficer' : 'list.emptyForOperator';

  return (
    <Page title={t('common:routes.Reports')} scroll={false} narrow={!isOfficer}>
      <Row wrap={false} gap="xl" align="stretch" style={styles.fill}>
        {hasPanel && (
          <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
            {fields}
            {clear}
          </ScrollView>
        )}
        <ReportList
          filters={filters}
          showPremises={isOfficer}
          header={
            <>
              {!hasPanel && (isOfficer || clear) && (
                <Row>
                  {isOfficer && <FilterDialog inUse={inUse}>{fields}</FilterDialog>}
                  {clear}
                </Row>
              )}
              <OutboxBanner />
            </>
          }
          empty={
            <EmptyState
              icon="file-text"
              title={t('list.empty')}
              message={t(inUse ? 'list.emptyFiltered' : whyEmpty)}
            />
          }
        />
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexGrow: 0, flexShrink: 0, width: PANEL_WIDTH },
  panelContent: { gap: spacing.lg, paddingVertical: spacing.xl, paddingHorizontal: spacing.xs },
});
