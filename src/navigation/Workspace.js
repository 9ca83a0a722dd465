import '../locales/addSignedInTexts';
import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { ConfirmHost } from '../components/Dialog';
import ToastHost from '../components/ToastHost';
import { queryClient } from '../hooks/queryClient';
import { dropQuestion } from '../stores/confirm';
import { useUser } from '../stores/session';
import { hideToast } from '../stores/toast';
import ScreenStack from './ScreenStack';

function FirstPassword() {
  // Required late, like every screen: it brings zod, which Home does not need.
  const FirstPasswordScreen = require('../screens/accounts/FirstPasswordScreen').default;
  return (
    <>
      <FirstPasswordScreen />
      <ToastHost />
    </>
  );
}

/** The whole app behind Sign-in. */
export default function Workspace(containerProps) {
  const { mustChangePassword } = useUser();
  // What was said to one user, or asked of them, is not for the next.
  useLayoutEffect(() => {
    hideToast();
    return dropQuestion;
  }, []);
  return (
    <QueryClientProvider client={queryClient}>
      {mustChangePassword ? <FirstPassword /> : <ScreenStack {...containerProps} />}
      <ConfirmHost />
    </QueryClientProvider>
  );
}
