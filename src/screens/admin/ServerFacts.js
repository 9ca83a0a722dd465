import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import QueryState from '../../components/QueryState';
import Section from '../../components/Section';
import { useServerStatus } from '../../hooks/admin';
import useFormat from '../../hooks/useFormat';

export default function ServerFacts() {
  const { t } = useTranslation('admin');
  const format = useFormat();
  return (
    <Section title={t('server.title')}>
      <QueryState query={useServerStatus()}>
        {({ lastBackupAt, lastRestore }) => (
          <Card>
            <Fact
              label={t('server.backup.last')}
              value={lastBackupAt ? format.dateTime(lastBackupAt) : t('server.backup.notYet')}
            />
            {lastRestore && (
              <Fact
                label={t('server.restore.last')}
                value={t('server.restore.period', {
                  from: format.dateTime(lastRestore.backupTakenAt),
                  to: format.dateTime(lastRestore.restoredAt),
                })}
              />
            )}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
