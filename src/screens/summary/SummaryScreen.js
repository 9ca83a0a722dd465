import { StyleSheet } from 'react-native';
import { endsBeforeStart, SUMMARY_FILTERS } from '../../../rules/summary/schemas.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import { PrintButton } from '../../components/DocumentButtons';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import QueryState, { hasData } from '../../components/QueryState';
import Row from '../../components/Row';
import summaryHtml, { SUMMARY_CSS } from '../../exporters/summary/summaryHtml';
import BarChart from '../../forms/components/summary/BarChart';
import NeighbourhoodTable from '../../forms/components/summary/NeighbourhoodTable';
import FilterDialog from '../../forms/FilterDialog';
import SummaryFilters from '../../forms/summary/SummaryFilters';
import { useSummary } from '../../hooks/summary';
import useGovernmentName from '../../hooks/useGovernmentName';
import { neighbourhoodTable, summaryCharts } from '../../utils/i18n/summary/charts';
import { scopeText } from '../../utils/i18n/summary/words';
import useSummaryView from './useSummaryView';

const NO_FILTERS = Object.fromEntries(
  Object.keys(SUMMARY_FILTERS).map((name) => [name, undefined]),
);

function Figures({ summary, filters, reader, onOpen }) {
  return (
    <>
      <Row gap="lg" align="stretch">
        {summaryCharts(summary, filters, reader).map((chart) => (
          <BarChart key={chart.name} {...{ chart, onOpen }} style={styles.chart} />
        ))}
      </Row>
      <NeighbourhoodTable table={neighbourhoodTable(summary, reader)} onOpen={onOpen} />
    </>
  );
}

export default function SummaryScreen({ route, navigation }) {
  const typed = route.params ?? {};
  const { chosen, filters, reader } = useSummaryView(typed);
  const { t } = reader;
  const governmentName = useGovernmentName();
  const isBackwards = endsBeforeStart(filters);
  const query = useSummary(filters, !isBackwards);
  const title = t('common:routes.Summary');
  const { from, to, ...narrowings } = chosen;
  const inUse = Object.keys(narrowings).length + (from || to ? 1 : 0);
  const open = (choice) => navigation.navigate('SummaryList', { ...filters, ...choice });

  return (
    <Page title={title} onRefresh={isBackwards ? undefined : query.refetch}>
      <Column gap="xs">
        <AppText variant="cardTitle">{scopeText(filters, reader)}</AppText>
        <AppText variant="secondary">{`${t('leftOut')} ${t('opensList')}`}</AppText>
      </Column>
      <Row>
        <FilterDialog inUse={inUse}>
          <SummaryFilters {...{ filters, typed }} onChange={navigation.setParams} />
        </FilterDialog>
        {hasData(query) && (
          <PrintButton
            compact
            printsScreen
            title={`${title} ${filters.from} – ${filters.to}`}
            issuer={governmentName}
            css={SUMMARY_CSS}
            body={() => summaryHtml(query.data, filters, reader)}
          />
        )}
        {inUse > 0 && (
          <Button
            compact
            variant="quiet"
            icon="x"
            label={t('reports:list.clear')}
            onPress={() => navigation.setParams(NO_FILTERS)}
          />
        )}
      </Row>
      {isBackwards ? (
        <EmptyState icon="calendar" title={t('reports:list.endBeforeStart')} />
      ) : (
        <QueryState
          query={query}
          isEmpty={({ district }) => district.premises === 0}
          empty={<EmptyState icon="map-pin" title={t('noPremises')} />}
        >
          {(summary) => <Figures {...{ summary, filters, reader }} onOpen={open} />}
        </QueryState>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
});
