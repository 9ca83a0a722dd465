import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import Busy from '../components/Busy';
import Button from '../components/Button';
import EntranceCard from '../components/EntranceCard';
import { useSession } from '../stores/session';
import { reportError } from '../utils/crashReports';
import { addFonts } from '../utils/fonts.web';
import loadSharedCode from '../utils/loadSharedCode.web';
import { keepAppOffline } from '../utils/releases';
import './entranceAddress.web';

// All that lies behind Sign-in is one download, made while the user types. Being one, it is whole
// before any work begins: no screen can be missing when the connection or the release changes.
const useDownload = create(() => ({ Workspace: null, failed: false }));
let downloading = null;

function download() {
  downloading ??= loadSharedCode()
    .then(() => import('./Workspace'))
    .then(({ default: Workspace }) => {
      useDownload.setState({ Workspace });
      keepAppOffline();
    })
    .catch((error) => {
      reportError(error);
      downloading = null;
      useDownload.setState({ failed: true });
    });
}

const stopWaiting = useSession.subscribe(() => {
  stopWaiting();
  download();
  addFonts();
});

export default function WorkspaceLoader() {
  const { t } = useTranslation();
  const { Workspace, failed } = useDownload();
  useEffect(download, []);
  if (Workspace) return <Workspace />;
  if (!failed) return <Busy style={styles.waiting} />;
  return (
    <EntranceCard icon="cloud-off" title={t('query.failed')} message={t('errors.offline')}>
      <Button label={t('actions.retry')} onPress={() => location.reload()} />
    </EntranceCard>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
