import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import wholeDates from '../../components/wholeDates';
import { useAdminLog } from '../../hooks/admin';
import useFormat from '../../hooks/useFormat';

function LoggedAct({ entry: { act, subject, actorName, createdAt } }) {
  const { t } = useTranslation('admin');
  const format = useFormat();
  return (
    <Card>
      <AppText bold>{t(`log.acts.${act}`, { subject })}</AppText>
      <AppText variant="secondary">
        {wholeDates(`${actorName ?? t('log.commandLine')} · ${format.dateTime(createdAt)}`)}
      </AppText>
    </Card>
  );
}

export default function AdminLogScreen() {
  const { t } = useTranslation('admin');
  return (
    <Page title={t('common:routes.AdminLog')} scroll={false} narrow>
      <PagedList
        query={useAdminLog()}
        renderItem={({ item }) => <LoggedAct entry={item} />}
        empty={<EmptyState icon="list" title={t('log.empty')} message={t('tasks.AdminLog')} />}
      />
    </Page>
  );
}
