import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RENEWAL_NOTICE_DAYS } from '../../../rules/designation/decisions.js';
import { FOLLOW_UP_MONTHS } from '../../../rules/premises/views.js';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import Row from '../../components/Row';
import WithDetail from '../../components/WithDetail';
import PremisesSearchField from '../../forms/premises/PremisesSearchField';
import { usePremisesList } from '../../hooks/premises';
import useSelection from '../../hooks/useSelection';
import { usePlansVisits } from '../../hooks/visits';
import { useUser } from '../../stores/session';
import { spacing } from '../../theme';
import useWideScreen from '../../hooks/useWideScreen';
import ExportButton from '../exports/ExportButton';
import OutboxBanner from '../outbox/OutboxBanner';
import OfflineCopyStatus from './OfflineCopyStatus';
import PremisesFilters, { filtersIn } from './PremisesFilters';
import PremisesPreview from './PremisesPreview';
import PremisesRow, { PremisesTableHeader } from './PremisesRow';

const TABS = ['due', 'toVerify', 'toDecide', 'ineligible'];
// Overdue is the head of Due, so it has a tab only when Today has led to it.
const VIEWS = [...TABS, 'overdue'];
const NO_FILTERS = { view: undefined, ...filtersIn({}) };
// A day offline is normal here: one line says so, in place of the list's own large notice.
const UNREMARKED = { error: null, isFetching: false };
const DUE_FIGURES = { months: FOLLOW_UP_MONTHS, days: RENEWAL_NOTICE_DAYS };

function NoPremises({ searched, filtered }) {
  const { t } = useTranslation('premises');
  const navigation = useNavigation();
  const { isAdmin } = useUser();
  if (searched || filtered) {
    const showAll = () => navigation.setParams(NO_FILTERS);
    return (
      <EmptyState
        icon="search"
        title={t('list.notFound')}
        message={t(filtered ? 'list.noneInView' : 'search.help')}
        action={
          filtered && (
            <Button variant="secondary" label={t('list.clearFilters')} onPress={showAll} />
          )
        }
      />
    );
  }
  const add = () => navigation.navigate('AdminImport');
  return (
    <EmptyState
      icon="home"
      title={t('list.none')}
      message={t('list.noneHelp')}
      action={isAdmin && <Button label={t('list.import')} onPress={add} />}
    />
  );
}

function Count({ query: { data, total, items } }) {
  const { t } = useTranslation('premises');
  const words =
    total === undefined
      ? t('list.moreThan', { shown: items.length })
      : t('list.count', { count: total });
  return (
    <AppText variant="label" role="status" aria-live="polite">
      {data ? words : ''}
    </AppText>
  );
}

export default function PremisesListScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('premises');
  const wide = useWideScreen();
  const plansVisits = usePlansVisits();
  const search = params.q ?? '';
  const setSearch = (text) => navigation.setParams({ q: text || undefined });
  const view = VIEWS.find((name) => name === params.view);
  const filters = filtersIn(params);
  const query = usePremisesList({ search, view, ...filters });

  const open = ({ id }) => navigation.navigate('PremisesDetail', { id });
  const selection = useSelection(query.items, open);
  const { chosen, press, clear } = selection;
  const renderItem = ({ item }) => (
    <PremisesRow premises={item} wide={wide} isChosen={item.id === chosen?.id} onOpen={press} />
  );

  const toolbar = (
    <>
      <PremisesSearchField initialText={search} onSearch={setSearch} />
      <PillTabs
        label={t('list.views')}
        tabs={['all', ...(view === 'overdue' ? VIEWS : TABS)].map((value) => ({
          value,
          label: t(`list.view.${value}`),
        }))}
        value={view ?? 'all'}
        onChange={(value) => navigation.setParams({ view: value === 'all' ? undefined : value })}
      />
    </>
  );
  const header = (
    <>
      <OutboxBanner />
      <Column gap="xs">
        {view && <AppText variant="secondary">{t(`list.about.${view}`, DUE_FIGURES)}</AppText>}
        {filters.closed && <AppText variant="secondary">{t('list.showingClosed')}</AppText>}
        <Row justify="space-between">
          <Count query={query} />
          {wide && <OfflineCopyStatus list={query} style={styles.status} />}
          <PremisesFilters filters={filters} onChange={navigation.setParams} />
        </Row>
        {!wide && <OfflineCopyStatus list={query} />}
      </Column>
      {wide && query.items.length > 0 && <PremisesTableHeader />}
    </>
  );
  const plan = () => navigation.navigate('PlanVisits', { neighbourhood: filters.neighbourhood });
  const footer = plansVisits && view === 'due' && (
    <ActionBar>
      <Button icon="calendar" label={t('common:routes.PlanVisits')} onPress={plan} />
    </ActionBar>
  );
  const shown = { q: query.term, view, ...filters, closed: Boolean(filters.closed) };

  return (
    <Page
      title={t('common:routes.PremisesList')}
      actions={<ExportButton names={['premises', 'corrections']} filters={shown} />}
      toolbar={toolbar}
      footer={footer}
      scroll={false}
    >
      <WithDetail
        selection={selection}
        detail={
          chosen && (
            <PremisesPreview key={chosen.id} premises={chosen} onOpen={open} onClose={clear} />
          )
        }
      >
        <PagedList
          query={query.isOffline ? { ...query, ...UNREMARKED } : query}
          header={header}
          renderItem={renderItem}
          gap={wide ? null : 'md'}
          empty={
            <NoPremises
              searched={query.term !== ''}
              filtered={[view, ...Object.values(filters)].some(Boolean)}
            />
          }
        />
      </WithDetail>
    </Page>
  );
}

const styles = StyleSheet.create({ status: { flex: 1, marginLeft: spacing.lg } });
