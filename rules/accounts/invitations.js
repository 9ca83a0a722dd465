export const SIGN_IN_PATH = '/sign-in';

/** The address of Sign-in with an ID filled in. */
export const invitationPath = (loginId) => `${SIGN_IN_PATH}?id=${encodeURIComponent(loginId)}`;

/** The ID in such an address, or else ''. */
export function invitedLoginId(address = '') {
  const [path, query] = address.split('?');
  return (path === SIGN_IN_PATH && new URLSearchParams(query).get('id')) || '';
}
