import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Busy from '../components/Busy';
import Button from '../components/Button';
import SignInCard from '../components/SignInCard';
import { reportError } from '../platform/crashReports';
import loadLateScripts from '../platform/loadLateScripts';

// A stored app is ready sooner than this, and a spinner would only flash.
const SLOW_MS = 400;

export default function WorkspaceLoader() {
  const { t } = useTranslation();
  const [{ Workspace, slow, failed }, setProgress] = useState({});

  useEffect(() => {
    const timer = setTimeout(() => setProgress({ slow: true }), SLOW_MS);
    loadLateScripts()
      .then(() => import('./Workspace'))
      .finally(() => clearTimeout(timer))
      .then((loaded) => setProgress({ Workspace: loaded.default }))
      .catch((error) => {
        reportError(error);
        setProgress({ failed: true });
      });
  }, []);

  if (Workspace) return <Workspace />;
  if (!failed) return slow && <Busy style={styles.waiting} />;
  return (
    <SignInCard icon="cloud-off" title={t('query.failed')} message={t('errors.offline')}>
      <Button label={t('actions.retry')} onPress={() => location.reload()} />
    </SignInCard>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
