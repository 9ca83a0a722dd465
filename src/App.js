import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './components/CrashGuard';
import WorkspaceLoader from './navigation/WorkspaceLoader';
import SignInScreen from './screens/SignInScreen';
import UnlockScreen from './screens/UnlockScreen';
import { fetchSentryDsn } from './stores/appSettings';
import { resumeSession, useSession } from './stores/session';
import { loadSettings } from './stores/settings';
import { startCrashReports } from './utils/crashReports';
import { FollowLanguage } from './utils/useTranslation';

function Entrance() {
  const status = useSession((session) => session.status);
  const userId = useSession((session) => session.user?.id);
  if (status === 'starting') return null;
  if (status === 'locked') return <UnlockScreen />;
  return status === 'signedIn' ? <WorkspaceLoader key={userId} /> : <SignInScreen />;
}

export default function App() {
  useEffect(() => {
    loadSettings().then(resumeSession);
    return startCrashReports(fetchSentryDsn);
  }, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <FollowLanguage>
        <CrashGuard>
          <Entrance />
        </CrashGuard>
      </FollowLanguage>
    </SafeAreaProvider>
  );
}
