import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './components/CrashGuard';
import WorkspaceLoader from './navigation/WorkspaceLoader';
import { fetchSentryDsn } from './stores/appSettings';
import { useInvitation } from './stores/invitation';
import { resumeSession, useSession } from './stores/session';
import { loadSettings } from './stores/settings';
import { startCrashReports } from './platform/crashReports';

// Required late, like every screen, so that Home does not wait for them.
const GATES = {
  locked: () => require('./screens/accounts/UnlockScreen'),
  signedOut: () => require('./screens/accounts/SignInScreen'),
  signedIn: () => require('./screens/accounts/OtherAccountScreen'),
};

function SessionGate() {
  const status = useSession((session) => session.status);
  const userId = useSession((session) => session.user?.id);
  const isInvited = useInvitation((invitation) => invitation.loginId !== '');
  if (status === 'starting') return null;
  if (status === 'signedIn' && !isInvited) return <WorkspaceLoader key={userId} />;
  const Screen = GATES[status]().default;
  return <Screen />;
}

export default function App() {
  useEffect(() => {
    loadSettings().then(resumeSession);
    return startCrashReports(fetchSentryDsn);
  }, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <CrashGuard>
        <SessionGate />
      </CrashGuard>
    </SafeAreaProvider>
  );
}
