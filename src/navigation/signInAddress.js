// Sign-in and the first change of password stand outside the navigator, so their URLs are set here.
import { invitationPath, SIGN_IN_PATH } from '../../rules/accounts/invitations.js';
import { useInvitation } from '../stores/invitation';
import { useSession } from '../stores/session';
import { pagePath, setPagePath } from '../platform/browserPage';

function signInPath({ status, user }) {
  if (status === 'starting') return null;
  const { loginId } = useInvitation.getState();
  if (status !== 'signedIn') return loginId ? invitationPath(loginId) : SIGN_IN_PATH;
  return user.mustChangePassword ? '/change-password' : null;
}

let wantedPath = '/';

function setAddress(session, previous) {
  const path = signInPath(session);
  // A link that was followed opens after signing in. The last user's page does not.
  if (previous.status === 'starting' && path && pagePath() !== path) wantedPath = pagePath();
  if (path) return setPagePath(path);
  if (!signInPath(previous)) return;
  setPagePath(wantedPath);
  wantedPath = '/';
}

export default function followSignIn() {
  useSession.subscribe(setAddress);
}
