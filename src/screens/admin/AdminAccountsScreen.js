import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import PillTabs from '../../components/PillTabs';
import IssuedAccount from '../../forms/components/admin/IssuedAccount';
import SearchField from '../../forms/SearchField';
import { useAccounts } from '../../hooks/admin';
import AccountCard from './AccountCard';

export default function AdminAccountsScreen() {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  const [role, setRole] = useState('');
  const [issued, setIssued] = useState(null);
  const query = useAccounts({ q: search, role });
  const forget = () => setIssued(null);

  const tabs = [
    { value: '', label: t('common:all') },
    { value: 'operator', label: t('accounts.operators') },
    { value: 'officer', label: t('accounts.officers') },
  ];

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
          <PillTabs label={t('accounts.kind')} tabs={tabs} value={role} onChange={setRole} />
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
          onClose={forget}
          actions={<Button label={t('common:actions.done')} onPress={forget} />}
        >
          <IssuedAccount issued={issued} />
        </Dialog>
      )}
    </Page>
  );
}
