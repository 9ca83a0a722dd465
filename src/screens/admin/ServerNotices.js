import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useServerStatus } from '../../hooks/admin';
import useFormat from '../../hooks/useFormat';
import { changeSettings, useSettings } from '../../stores/settings';

const RESTORE_NEWS_MS = 30 * 86_400_000;

/** What a lead officer must know about the server. It is nothing while all is well. */
export default function ServerNotices() {
  const { t } = useTranslation('admin');
  const format = useFormat();
  const { data, dataUpdatedAt } = useServerStatus();
  const checkedRestoreId = useSettings((settings) => settings.checkedRestoreId);
  if (!data) return null;

  const { disk, backupIsOld, backupFailed, lastBackupAt, lastRestore } = data;
  const isRestoreNews =
    lastRestore &&
    lastRestore.id !== checkedRestoreId &&
    dataUpdatedAt - Date.parse(lastRestore.restoredAt) < RESTORE_NEWS_MS;
  const backupProblem =
    (backupFailed && 'failed') || (backupIsOld && (lastBackupAt ? 'old' : 'none'));
  return (
    <>
      {disk !== 'ok' && (
        <Notice tone={disk === 'full' ? 'fail' : 'attention'} title={t(`server.disk.${disk}`)}>
          {t(`server.disk.${disk}Advice`)}
        </Notice>
      )}
      {isRestoreNews && (
        <Notice
          tone="attention"
          title={t('server.restore.title')}
          actions={
            <Button
              compact
              variant="secondary"
              label={t('server.restore.checked')}
              onPress={() => changeSettings({ checkedRestoreId: lastRestore.id })}
            />
          }
        >
          {t('server.restore.advice', {
            from: format.dateTime(lastRestore.backupTakenAt),
            to: format.dateTime(lastRestore.restoredAt),
          })}
        </Notice>
      )}
      {backupProblem && (
        <Notice tone="attention" title={t(`server.backup.${backupProblem}`)}>
          {t('server.backup.advice')}
        </Notice>
      )}
    </>
  );
}
