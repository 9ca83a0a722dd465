import fastifyCookie from '@fastify/cookie';
import { z } from 'zod';
import { loginSchema, passwordChangeSchema } from '../../rules/accounts/schemas.js';
import { skipIfOutOfRoom } from '../db/engine.js';
import { okReply } from '../http/replies.js';
import { changePassword, signInWithPassword } from './credentials.js';
import { tokensReply } from './replies.js';
import { blameRestore } from './restored.js';
import {
  endSignIn,
  extendSignIn,
  readToken,
  SIGN_IN_IDLE_SECONDS,
  signInReply,
} from './signIns.js';

const COOKIE = 'foodHygieneSignIn';

// A browser asks for the cookie, so that no script on its page can read the refresh token.
const cookieChoice = { useCookie: z.boolean().optional() };

const tokenRoute = (reply) => ({
  config: { public: true },
  schema: { body: z.object({ refreshToken: z.string().nullish() }).nullish(), reply },
});
const loginRoute = {
  config: { public: true, checksPassword: true },
  schema: { body: loginSchema.extend(cookieChoice), reply: tokensReply },
};
const passwordRoute = {
  config: { temporaryPassword: true, checksPassword: true },
  schema: { body: passwordChangeSchema.extend(cookieChoice), reply: tokensReply },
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

  app.post('/auth/login', loginRoute, async ({ body, ip }, reply) => {
    const signInId = await signInWithPassword(app.db, { ...body, address: ip });
    return send(reply, await signInReply(app, signInId), body.useCookie);
  });

  // The refresh token stays valid after use, so a lost reply or a second tab signs no one out.
  app.post('/auth/refresh', tokenRoute(tokensReply), async (request, reply) => {
    const signInId = namedSignIn(request);
    const signIn = await signInReply(app, signInId).catch(
      blameRestore(app, signInId && tokenOf(request)),
    );
    await extendSignIn(app.db, signInId).catch(skipIfOutOfRoom);
    return send(reply, signIn, !request.body?.refreshToken);
  });

  app.post('/auth/logout', tokenRoute(okReply), async (request, reply) => {
    const signInId = namedSignIn(request);
    const ended = signInId && (await endSignIn(app.db, signInId));
    if (ended) app.recheckSockets(ended.userId);
    reply.clearCookie(COOKIE, cookieOptions(request));
    return { ok: true };
  });

  app.post('/auth/password', passwordRoute, async ({ body, ip, user, signInId }, reply) => {
    await changePassword(app.db, { ...body, loginId: user.loginId, signInId, address: ip });
    app.recheckSockets(user.id);
    return send(reply, await signInReply(app, signInId), body.useCookie);
  });
}
