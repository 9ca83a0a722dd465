import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECURITY_LOG_DAYS } from '../../../rules/limits.js';
import { SECURITY_EVENTS } from '../../../rules/vocabulary.js';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import wholeDates from '../../components/wholeDates';
import { useAdminLog } from '../../hooks/admin';
import useFormat from '../../hooks/useFormat';

const CHANGES = 'change';

function Entry({ title, details, at }) {
  const format = useFormat();
  return (
    <Card>
      <AppText bold>{title}</AppText>
      <AppText variant="secondary">
        {wholeDates([...details, format.dateTime(at)].filter(Boolean).join(' · '))}
      </AppText>
    </Card>
  );
}

function Change({ entry: { act, subject, accountName, actorName, createdAt } }) {
  const { t } = useTranslation('admin');
  const named = accountName ? `${accountName} (${subject})` : subject;
  const title = t(`log.acts.${act}`, { subject: named });
  return <Entry title={title} details={[actorName ?? t('log.commandLine')]} at={createdAt} />;
}

function SecurityEvent({ entry: { displayName, loginId, detail, address, createdAt } }) {
  const { t, i18n } = useTranslation('admin');
  // A downloaded file goes by its own name.
  const key = `admin:log.details.${detail}`;
  const what = i18n.exists(key) ? t(key) : detail;
  return <Entry title={`${displayName} (${loginId})`} details={[what, address]} at={createdAt} />;
}

export default function AdminLogScreen() {
  const { t } = useTranslation('admin');
  const [kind, setKind] = useState(CHANGES);
  const query = useAdminLog(kind === CHANGES ? null : kind);
  const Row = kind === CHANGES ? Change : SecurityEvent;
  const tabs = [CHANGES, ...SECURITY_EVENTS].map((value) => ({
    value,
    label: t(`log.kinds.${value}`),
  }));
  const kept = t(kind === CHANGES ? 'log.keptForGood' : 'log.keptFor', { days: SECURITY_LOG_DAYS });
  return (
    <Page
      title={t('common:routes.AdminLog')}
      scroll={false}
      narrow
      toolbar={<PillTabs label={t('log.kind')} tabs={tabs} value={kind} onChange={setKind} />}
    >
      <PagedList
        key={kind}
        query={query}
        header={<AppText variant="secondary">{kept}</AppText>}
        renderItem={({ item }) => <Row entry={item} />}
        empty={<EmptyState icon="list" title={t('log.empty')} message={t('tasks.AdminLog')} />}
      />
    </Page>
  );
}
