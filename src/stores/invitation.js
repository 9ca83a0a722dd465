import { create } from 'zustand';
import { foldKey } from '../../rules/text.js';
import { invitedLoginId } from '../../rules/accounts/invitations.js';
import { pagePath } from '../platform/browserPage';
import { useSession } from './session';

/** The ID in the address of a letter's QR code, if that opened the app, until someone signs in. */
export const useInvitation = create(() => ({ loginId: foldKey(invitedLoginId(pagePath())) }));

export const dropInvitation = () => useInvitation.setState({ loginId: '' });

useSession.subscribe(({ user }, before) => {
  const isAnswered =
    before.status === 'signedOut' || user?.loginId === useInvitation.getState().loginId;
  if (user && isAnswered) dropInvitation();
});
