import { restoreReply } from '../backup/replies.js';
import { governmentReply } from '../governments/replies.js';
import { boolean, each, extend, nullable, object, text } from '../http/replies.js';

export const userReply = object({
  ...each(text, 'id', 'loginId', 'role', 'localGovId', 'displayName'),
  ...each(boolean, 'isAdmin', 'active', 'mustChangePassword'),
  ...each(nullable(text), 'premisesId', 'premisesName'),
});

export const tokensReply = object({
  ...each(text, 'accessToken', 'refreshToken'),
  lastRestore: restoreReply,
  user: extend(userReply, { government: governmentReply }),
});

export const credentialsReply = object({ user: userReply, temporaryPassword: text });
