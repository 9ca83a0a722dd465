import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import { TableHeader, TableRow } from '../../components/Table';
import ConsultingOverviewRow, {
  overviewColumns,
} from '../../forms/components/consulting/ConsultingOverviewRow';
import { useConsultingOverview } from '../../hooks/consulting';
import useWideScreen from '../../hooks/useWideScreen';
import ShareProgress from './ShareProgress';
import UnsentConsulting from './UnsentConsulting';

const ALL = 'all';
const TABS = [ALL, 'inProgress', 'completed'];

export default function ConsultingListScreen({ navigation, route }) {
  const { t } = useTranslation('consulting');
  const wide = useWideScreen();
  const status = TABS.find((tab) => tab === route.params?.status) ?? ALL;
  const overview = useConsultingOverview(status === ALL ? undefined : status);
  const columns = overviewColumns(t);
  const open = ({ id }) => navigation.navigate('PremisesDetail', { id });

  const tabs = TABS.map((value) => ({
    value,
    label: t(value === ALL ? 'common:all' : `common:consultingStatus.${value}`),
  }));
  const findPremises = (
    <Button label={t('list.findPremises')} onPress={() => navigation.navigate('PremisesList')} />
  );

  return (
    <Page
      title={t('common:routes.ConsultingList')}
      scroll={false}
      actions={<ShareProgress compact iconOnly={!wide} variant={wide ? 'secondary' : 'quiet'} />}
      toolbar={
        <PillTabs
          label={t('list.columns.status')}
          {...{ tabs }}
          value={status}
          onChange={(chosen) => navigation.setParams({ status: chosen })}
        />
      }
    >
      <PagedList
        query={overview}
        gap={wide ? null : 'md'}
        header={
          <>
            <UnsentConsulting />
            {wide && overview.items.length > 0 && <TableHeader columns={columns} />}
          </>
        }
        renderItem={({ item }) =>
          wide ? (
            <TableRow columns={columns} row={item} onPress={open} />
          ) : (
            <ConsultingOverviewRow row={item} onPress={() => open(item)} />
          )
        }
        empty={
          <EmptyState
            icon="message-square"
            title={t(status === ALL ? 'list.empty' : 'list.noneWithStatus')}
            message={t('list.emptyHint')}
            action={findPremises}
          />
        }
      />
    </Page>
  );
}
