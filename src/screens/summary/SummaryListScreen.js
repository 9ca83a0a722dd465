import { usableFilters } from '../../../rules/reports/schemas.js';
import { FIGURE_CHOICE, lacksKey } from '../../../rules/summary/schemas.js';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import FigureEntry from '../../forms/components/summary/FigureEntry';
import { useFigureList } from '../../hooks/summary';
import { listTitle, numberText, scopeText, unitOf } from '../../utils/i18n/summary/words';
import ExportButton from '../exports/ExportButton';
import NotFoundScreen from '../NotFoundScreen';
import useSummaryView from './useSummaryView';

function FigureList({ params, reader }) {
  const { t } = reader;
  const query = useFigureList(params);
  const { total, item } = query.data?.pages[0] ?? {};
  const header = (
    <Column gap="xs">
      <AppText variant="cardTitle" level={2}>
        {listTitle(params, item, reader)}
      </AppText>
      <AppText variant="secondary">{scopeText(params, reader)}</AppText>
      {total > 0 && (
        <AppText bold>
          {t(`counts.${unitOf(params.figure)}`, { count: total, number: numberText(total) })}
        </AppText>
      )}
    </Column>
  );
  return (
    <Page
      title={t('common:routes.SummaryList')}
      actions={<ExportButton names={['summary']} filters={params} />}
      scroll={false}
      narrow
    >
      <PagedList
        {...{ query, header }}
        renderItem={({ item: entry }) => <FigureEntry entry={entry} />}
        empty={<EmptyState icon="list" title={t('emptyList')} />}
      />
    </Page>
  );
}

export default function SummaryListScreen(props) {
  const typed = props.route.params ?? {};
  const { filters, reader } = useSummaryView(typed);
  const choice = usableFilters(typed, FIGURE_CHOICE);
  if (!choice.figure || lacksKey(choice)) return <NotFoundScreen {...props} />;
  return <FigureList params={{ ...filters, ...choice }} reader={reader} />;
}
