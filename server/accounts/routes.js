import fastifyCookie from '@fastify/cookie';
import { z } from 'zod';
import { loginSchema, passwordChangeSchema } from '../../rules/accounts/schemas.js';
import * as field from '../../rules/fields.js';
import { skipIfOutOfRoom } from '../db/engine.js';
import { okReply } from '../http/replies.js';
import { changePassword, signInWithPassword } from './credentials.js';
import { accountReply, tokensReply } from './replies.js';
import { blameRestore } from './restored.js';
import {
  endSignIn,
  extendSignIn,
  readToken,
  SIGN_IN_IDLE_SECONDS,
  signInReply,
  withPremisesName,
} from './signIns.js';

const COOKIE = 'foodHygieneSignIn';

// A browser asks for the cookie, so that no script on its page can read the refresh token.
const cookieChoice = { useCookie: z.boolean().optional() };

const device = { deviceId: field.recordId.nullish() };
const tokenBody = z.object({ refreshToken: z.string().nullish(), ...device }).nullish();

const callerOf = ({ ip, body }) => ({ address: ip, deviceId: body?.deviceId });

const tokenRoute = (reply) => ({
  config: { public: true },
  schema: { body: tokenBody, reply },
});
const loginRoute = {
  config: { public: true, checksPassword: true },
  schema: { body: loginSchema.extend({ ...cookieChoice, ...device }), reply: tokensReply },
};
const passwordRoute = {
  config: { temporaryPassword: true, checksPassword: true },
  schema: {
    body: passwordChangeSchema
      .partial({ currentPassword: true })
      .extend({ ...cookieChoice, ...device }),
    reply: tokensReply,
  },
};

const cookieOptions = (request) => ({
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  // Origin tells of HTTPS even behind a proxy that is not trusted.
  secure: request.protocol === 'https' || Boolean(request.headers.origin?.startsWith('https:')),
});

function send(reply, signIn, useCookie) {
  if (!useCookie) return signIn;
  const { refreshToken, ...rest } = signIn;
  const options = { ...cookieOptions(reply.request), maxAge: SIGN_IN_IDLE_SECONDS };
  reply.setCookie(COOKIE, refreshToken, options);
  return rest;
}

export default async function accountRoutes(app) {
  await app.register(fastifyCookie);

  const tokenOf = ({ body, cookies }) => body?.refreshToken ?? cookies[COOKIE];
  const namedSignIn = (request) => readToken(app.jwt, tokenOf(request), 'refresh');

  app.post('/auth/login', loginRoute, async (request, reply) => {
    const { body } = request;
    const signInId = await signInWithPassword(app.db, body, callerOf(request));
    return send(reply, await signInReply(app, signInId), body.useCookie);
  });

  // The refresh token stays valid after use, so a lost reply or a second tab signs no one out.
  app.post('/auth/refresh', tokenRoute(tokensReply), async (request, reply) => {
    const signInId = namedSignIn(request);
    const signIn = await signInReply(app, signInId).catch(
      blameRestore(app, signInId && tokenOf(request)),
    );
    await extendSignIn(app.db, signInId, callerOf(request)).catch(skipIfOutOfRoom);
    return send(reply, signIn, !request.body?.refreshToken);
  });

  app.post('/auth/logout', tokenRoute(okReply), async (request, reply) => {
    const signInId = namedSignIn(request);
    const ended = signInId && (await endSignIn(app.db, signInId));
    if (ended) app.recheckSockets(ended.userId);
    reply.clearCookie(COOKIE, cookieOptions(request));
    return { ok: true };
  });

  app.get('/api/account', { schema: { reply: accountReply } }, ({ user }) =>
    withPremisesName(app.db, user),
  );

  app.post('/auth/password', passwordRoute, async (request, reply) => {
    const { body, user, signInId } = request;
    await changePassword(app.db, { user, signInId }, body, callerOf(request));
    app.recheckSockets(user.id);
    return send(reply, await signInReply(app, signInId), body.useCookie);
  });
}
