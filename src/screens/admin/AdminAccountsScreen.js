import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import SearchField from '../../forms/SearchField';
import { useAccounts } from '../../hooks/admin';
import { useLeaveQuestion, usePasswordGuard } from '../../hooks/letters';
import { confirm } from '../../stores/confirm';
import AccountCard from './AccountCard';
import IssuedAccount from './IssuedAccount';

const FILTERS = {
  all: {},
  operators: { role: 'operator' },
  officers: { role: 'officer' },
  unused: { unused: true },
};

export default function AdminAccountsScreen() {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState('all');
  const [issued, setIssued] = useState(null);
  const query = useAccounts({ q: search, ...FILTERS[kind] });
  const forget = () => setIssued(null);
  const question = useLeaveQuestion('password');
  usePasswordGuard(Boolean(issued), 'password');
  const tabs = Object.keys(FILTERS).map((value) => ({
    value,
    label: t(`accounts.kinds.${value}`),
  }));

  return (
    <Page
      title={t('common:routes.AdminAccounts')}
      scroll={false}
      narrow
      toolbar={
        <>
          <SearchField
            label={t('accounts.search')}
            placeholder={t('accounts.search')}
            onSearch={setSearch}
          />
          <PillTabs label={t('accounts.kind')} tabs={tabs} value={kind} onChange={setKind} />
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <AccountCard key={item.id} account={item} onIssued={setIssued} />}
        empty={
          <EmptyState icon="users" title={t('accounts.empty')} message={t('accounts.emptyHelp')} />
        }
      />
      {issued && (
        <Dialog
          visible
          title={issued.user.displayName}
          onClose={async () => (await confirm(question)) && forget()}
          actions={<Button label={t('common:actions.done')} onPress={forget} />}
        >
          <IssuedAccount issued={issued} />
        </Dialog>
      )}
    </Page>
  );
}
