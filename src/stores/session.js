import { create } from 'zustand';
import { api } from '../api/client';
import cacheStorage from '../platform/cacheStorage';
import { onReconnect } from '../platform/connection';
import { reportError } from '../platform/crashReports';
import sessionVault from '../platform/sessionVault';
import { deliveriesOf } from './deliveries';
import { useSettings } from './settings';

/**
 * `status` is `starting`, `signedOut`, `locked` or `signedIn`. `endedBecause` is `disabled`,
 * `passwordExpired`, `restored` or `ended` when it was the server that signed the user out.
 */
export const useSession = create(() => ({
  status: 'starting',
  user: null,
  endedBecause: null,
  restoreId: null,
}));

// Screens may draw once more on their way out after a sign-out, and still need their user.
let lastUser = null;
export const useUser = () => useSession((session) => session.user ?? lastUser);

function statusFor(user) {
  const { status } = useSession.getState();
  const wantsLock = user.id === useSettings.getState().unlockUserId;
  return wantsLock && ['starting', 'locked'].includes(status) ? 'locked' : 'signedIn';
}

// Any other end of a sign-in leaves them, since they may be needed after a restore.
const clearDeliveries = (user) => user && deliveriesOf(user.id).clear().catch(reportError);

api.subscribe((user, endedBecause = null) => {
  const previous = useSession.getState().user;
  if (!user || (previous && previous.id !== user.id)) cacheStorage.clear().catch(reportError);
  if (endedBecause === 'disabled') clearDeliveries(previous);
  if (!user) return useSession.setState({ status: 'signedOut', user, endedBecause });
  // A refresh that changes nothing redraws nothing.
  if (JSON.stringify(user) !== JSON.stringify(lastUser)) lastUser = user;
  useSession.setState({
    status: statusFor(user),
    user: lastUser,
    endedBecause,
    restoreId: api.restoreId(),
  });
});

sessionVault.watch?.(async () => {
  const stored = await sessionVault.read();
  if (stored?.user?.id !== api.user()?.id) await api.resume();
});

// A sign-out made with no connection is still to be told to the server.
onReconnect(async () => {
  if (!api.user() && (await sessionVault.read())?.unrevoked) await api.resume();
});

export function resumeSession() {
  useSession.setState({ status: 'starting' });
  return api.resume();
}

export function unlock() {
  if (useSession.getState().status === 'locked') useSession.setState({ status: 'signedIn' });
}

export async function signIn(loginId, password) {
  const user = await api.signIn(loginId, password);
  unlock();
  return user;
}

export async function signOut() {
  const user = api.user();
  await Promise.all([api.signOut(), clearDeliveries(user)]);
}

export const { changePassword } = api;
