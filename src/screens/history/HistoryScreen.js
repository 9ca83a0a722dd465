import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import { useHistory } from '../../hooks/history';
import { useUser } from '../../stores/session';
import TimelineRow from './TimelineRow';

export default function HistoryScreen() {
  const { t } = useTranslation('consulting');
  const history = useHistory(useUser().premisesId);
  return (
    <Page title={t('common:routes.History')} scroll={false} narrow>
      <PagedList
        query={history}
        getItemType={({ kind }) => kind}
        renderItem={({ item, index }) => (
          <TimelineRow entry={item} previous={history.items[index - 1]} />
        )}
        empty={
          <EmptyState icon="clock" title={t('history.empty')} message={t('history.emptyHint')} />
        }
      />
    </Page>
  );
}
