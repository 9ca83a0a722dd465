import { create } from 'zustand';
import { api } from '../api/client';
import cacheStorage from '../utils/cacheStorage';
import { reportError } from '../utils/crashReports';
import sessionVault from '../utils/sessionVault';

/** `endedBecause` is `disabled` or `ended` when it was the server that signed the user out. */
export const useSession = create(() => ({ status: 'starting', user: null, endedBecause: null }));

// Screens may draw once more on their way out after a sign-out, and still need their user.
let lastUser = null;
export const useUser = () => useSession((session) => session.user ?? lastUser);

api.subscribe((user, reason = null) => {
  if (!user) {
    useSession.setState({ status: 'signedOut', user: null, endedBecause: reason });
    cacheStorage.clear().catch(reportError);
    return;
  }
  // A refresh that changes nothing redraws nothing.
  if (JSON.stringify(user) !== JSON.stringify(lastUser)) lastUser = user;
  useSession.setState({ status: 'signedIn', user: lastUser, endedBecause: null });
});

sessionVault.watch?.(async () => {
  const kept = await sessionVault.read();
  if (kept?.user?.id !== api.user()?.id) await api.resume();
});

export const resumeSession = api.resume;
export const { signIn, signOut, changePassword } = api;
