import { notSignedIn } from '../http/errors.js';

/**
 * For `.catch` on a refresh with a genuine token. A sign-in that is gone, and is older than the last
 * restore, is taken to have been ended by it, so that its device keeps what it delivered.
 */
export const blameRestore =
  ({ jwt, lastRestore }, refreshToken) =>
  (error) => {
    if (error.code !== 'signedOut' || !lastRestore || !refreshToken) throw error;
    if (jwt.decode(refreshToken).restoreId === lastRestore.id) throw error;
    throw notSignedIn('restored', 'The server was restored from a backup. Sign in again.');
  };
