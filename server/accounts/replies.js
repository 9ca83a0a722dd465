import { restoreReply } from '../backup/replies.js';
import { governmentReply } from '../governments/replies.js';
import { boolean, each, extend, nullable, object, revisionFields, text } from '../http/replies.js';

export const userReply = object({
  ...each(text, 'id', 'loginId', 'role', 'localGovId', 'displayName'),
  ...each(boolean, 'isAdmin', 'isConsultant', 'active', 'mustChangePassword'),
  ...each(nullable(text), 'premisesId', 'premisesName', 'passwordIssuedAt'),
});

export const accountReply = extend(userReply, {
  government: governmentReply,
  scopeKey: { ...text, description: 'For a consultant: it changes whenever their premises do' },
});

export const tokensReply = object({
  ...each(text, 'accessToken', 'refreshToken'),
  lastRestore: restoreReply,
  user: accountReply,
});

/** An account as its lead officers see it. */
export const managedAccountReply = extend(userReply, {
  hasSignedIn: boolean,
  ...each(nullable(text), 'lastSignInAt', 'address', 'closedOn'),
  ...revisionFields,
});

export const credentialsReply = object({ user: managedAccountReply, temporaryPassword: text });
