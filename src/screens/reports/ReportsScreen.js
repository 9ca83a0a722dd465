import { useTranslation } from 'react-i18next';
import { REPORT_FILTERS, usableFilters } from '../../../rules/reports/schemas.js';
import Button from '../../components/Button';
import DatePill from '../../components/DatePill';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import WithDetail from '../../components/WithDetail';
import ReportCard from '../../forms/components/reports/ReportCard';
import useFormat from '../../hooks/useFormat';
import { useReports } from '../../hooks/reports';
import { useUser } from '../../stores/session';
import underDayHeadings from '../../utils/underDayHeadings';
import useSelection from '../../hooks/useSelection';
import useWideScreen from '../../hooks/useWideScreen';
import FilterDialog from '../../forms/FilterDialog';
import ExportButton from '../exports/ExportButton';
import OutboxBanner from '../outbox/OutboxBanner';
import ReportFilters from './ReportFilters';
import ReportPreview from './ReportPreview';
import { ReportTableHeader, ReportTableRow } from './ReportTable';

const NO_FILTERS = Object.fromEntries(Object.keys(REPORT_FILTERS).map((name) => [name, undefined]));

function ReportCards({ query, showPremises, ...list }) {
  const format = useFormat();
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

function ReportRows({ query, selection: { chosen, press }, header, ...list }) {
  return (
    <PagedList
      {...list}
      query={query}
      gap={null}
      header={
        <>
          {header}
          {query.items.length > 0 && <ReportTableHeader />}
        </>
      }
      renderItem={({ item }) => (
        <ReportTableRow report={item} isChosen={item.id === chosen?.id} onPress={press} />
      )}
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
  const query = useReports(filters);
  const open = ({ id }) => navigation.navigate('Report', { id });
  const selection = useSelection(query.items, open, isOfficer);
  const { chosen, hasRoom: hasPanel } = selection;
  const whyEmpty = isOfficer ? 'list.emptyForOfficer' : 'list.emptyForOperator';

  const list = {
    query,
    header: (
      <>
        {!hasPanel && (isOfficer || clear) && (
          <Row>
            {isOfficer && <FilterDialog inUse={inUse}>{fields}</FilterDialog>}
            {clear}
          </Row>
        )}
        <OutboxBanner />
      </>
    ),
    empty: (
      <EmptyState
        icon="file-text"
        title={t('list.empty')}
        message={t(inUse ? 'list.emptyFiltered' : whyEmpty)}
      />
    ),
  };

  return (
    <Page
      title={t('common:routes.Reports')}
      actions={<ExportButton names={['reports', 'answers']} filters={filters} />}
      scroll={false}
      narrow={!isOfficer}
    >
      <WithDetail
        selection={selection}
        detail={
          chosen && (
            <ReportPreview
              key={chosen.id}
              report={chosen}
              onOpen={open}
              onClose={selection.clear}
            />
          )
        }
        otherwise={
          <>
            {fields}
            {clear}
          </>
        }
      >
        {isOfficer && wide ? (
          <ReportRows {...list} selection={selection} />
        ) : (
          <ReportCards {...list} showPremises={isOfficer} />
        )}
      </WithDetail>
    </Page>
  );
}
