import fastifyRateLimit from '@fastify/rate-limit';
import { ApiError } from './errors.js';

// For one address, in each process. An office of 500 polls about 6,000 times a minute.
const CALLS_A_MINUTE = 30_000;
const PASSWORD_CHECKS_A_MINUTE = 600;

const LOOPBACK = /^(127\.|::1$|::ffff:127\.)/;

export async function limitRates(app) {
  await app.register(fastifyRateLimit, { global: false, timeWindow: 60_000 });
  const countCall = app.createRateLimit({ max: CALLS_A_MINUTE });
  const countPasswordCheck = app.createRateLimit({ max: PASSWORD_CHECKS_A_MINUTE });

  app.addHook('onRequest', async (request) => {
    // The machine itself, or a proxy on it that names no caller: everyone would share one limit.
    if (LOOPBACK.test(request.ip)) return;
    const count = request.routeOptions.config.checksPassword ? countPasswordCheck : countCall;
    const { isExceeded, ttlInSeconds: retryAfter } = await count(request);
    if (!isExceeded) return;
    const message = `Too many requests from this address. Wait ${retryAfter} seconds.`;
    throw new ApiError(429, 'tooManyRequests', message, { retryAfter });
  });
}
