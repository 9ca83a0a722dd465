import '../locales/addSignedInTexts';
import { QueryClientProvider } from '@tanstack/react-query';
import ConfirmHost from '../components/ConfirmHost';
import ToastHost from '../components/ToastHost';
import { queryClient } from '../hooks/queryClient';
import { useUser } from '../stores/session';
import ScreenStack from './ScreenStack';

function FirstPassword() {
  // Required late, like every screen: it brings zod, which Home does not need.
  const FirstPasswordScreen = require('../screens/accounts/FirstPasswordScreen').default;
  return <FirstPasswordScreen />;
}

/** The whole app behind Sign-in. */
export default function Workspace(containerProps) {
  const { mustChangePassword } = useUser();
  return (
    <QueryClientProvider client={queryClient}>
      {mustChangePassword ? <FirstPassword /> : <ScreenStack {...containerProps} />}
      <ConfirmHost />
      <ToastHost />
    </QueryClientProvider>
  );
}
