// Bounds the memory that requests' bodies take, whatever their number and however slowly they come.
import pLimit from 'p-limit';
import { ApiError } from './errors.js';

export const MEGABYTE = 1024 * 1024;
/** For a route that sets no `bodyLimit` of its own. */
export const USUAL_BODY_LIMIT = 128 * 1024;
const PUBLIC_BODY_LIMIT = 16 * 1024;

// Apart, so that uploads cannot crowd out a submission.
const BUDGETS = { usual: 16 * MEGABYTE, large: 56 * MEGABYTE };
const WAITING_LIMIT = 100;

const busy = () =>
  new ApiError(503, 'busy', 'The server is busy with uploads. Try again shortly.', {
    retryAfter: 5,
  });

/** `take` gives a function that hands the bytes back, or null if they do not fit. */
function createBudget(size) {
  const held = new Map();
  let total = 0;
  function change(userId, bytes) {
    total += bytes;
    held.set(userId, (held.get(userId) ?? 0) + bytes);
    if (held.get(userId) === 0) held.delete(userId);
  }
  return function take(userId, bytes) {
    const isGreedy = held.has(userId) && held.get(userId) + bytes > size / 2;
    if (isGreedy || total + bytes > size) return null;
    change(userId, bytes);
    return () => change(userId, -bytes);
  };
}

/** The most that this request can still send. */
function bodyBytes({ headers, routeOptions }) {
  if (headers['transfer-encoding']) return routeOptions.bodyLimit;
  return Number(headers['content-length'] ?? 0);
}

/** Add it after the token's check, so that a stranger's body takes nothing from the budgets. */
export function boundBodies(app) {
  const takeUsual = createBudget(BUDGETS.usual);
  const takeLarge = createBudget(BUDGETS.large);
  const shares = new WeakMap();

  function release(request) {
    shares.get(request)?.handBack();
    shares.delete(request);
  }

  app.addHook('onRoute', (route) => {
    if (route.config?.public) route.bodyLimit ??= PUBLIC_BODY_LIMIT;
  });

  app.addHook('onRequest', async (request, reply) => {
    const bytes = request.user ? bodyBytes(request) : 0;
    // Fastify refuses a body that is past its limit without keeping it.
    if (bytes === 0 || bytes > request.routeOptions.bodyLimit || request.socket.destroyed) return;
    const handBack = (bytes > USUAL_BODY_LIMIT ? takeLarge : takeUsual)(request.user.id, bytes);
    if (!handBack) throw busy();
    const share = { handBack, isInUse: false };
    shares.set(request, share);
    // A handler goes on holding its body after the caller has left.
    reply.raw.once('close', () => share.isInUse || release(request));
  });

  app.addHook('preHandler', (request, reply, done) => {
    if (shares.has(request)) shares.get(request).isInUse = true;
    done();
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    release(request);
    done();
  });
}

const inTurn = pLimit(1);

/** For work that takes far more memory than its body, such as decoding a photo. */
export async function oneAtATime(work) {
  if (inTurn.pendingCount >= WAITING_LIMIT) throw busy();
  return inTurn(work);
}
