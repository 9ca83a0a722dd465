// A device for Node tests: the app's own client, drafts and outbox, talking to the real server
// over a network and a storage that can be made to misbehave. Its timers fire only when told to.
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import createClient from '../../api/createClient.js';
import createDeliveries from '../../stores/deliveries/createDeliveries.js';
import createOutbox from '../../stores/outbox/createOutbox.js';
import assessment from '../../stores/outbox/kinds/assessment.js';
import consulting from '../../stores/outbox/kinds/consulting.js';
import { MARK_KEY } from '../../stores/outbox/storageMark.js';

const never = () => new Promise(() => {});
const lost = () => Promise.reject(new TypeError('Network request failed'));
const page = (status) => async () =>
  new Response('<h1>Wi-Fi</h1>', { status, headers: { 'content-type': 'text/html' } });

// `reach()` takes the request to the server; `hold(run)` keeps something back until `release()`.
export const NETWORKS = {
  up: (reach) => reach(),
  down: lost,
  portal: page(200),
  proxyRefuses: page(403),
  proxyFails: page(503),
  strangeJson: async () => Response.json({ id: 'something-else', items: null }),
  losesReplies: (reach) => reach().then(lost),
  slowReplies: (reach, hold) =>
    reach().then((reply) => new Promise((resolve) => hold(() => resolve(reply)))),
  // The device gives up, and the request arrives all the same.
  lateRequests: (reach, hold) => lost(hold(reach)),
};

let requestsAtServer = 0;

/** Waits until every device has done all that it can. */
export async function settled() {
  do await setImmediate();
  while (requestsAtServer > 0);
}

async function inject(app, url, { method, headers, body }) {
  requestsAtServer += 1;
  const reply = await app.inject({ url, method, headers, body });
  requestsAtServer -= 1;
  return {
    ok: reply.statusCode < 300,
    status: reply.statusCode,
    headers: new Headers(reply.headers),
    json: async () => reply.json(),
  };
}

function storageOf(device, life) {
  function write(change) {
    if (device.writesUntilDeath-- === 0) life.over = true;
    return life.over ? never() : change();
  }
  const unlessBlocked =
    (run) =>
    async (...input) => {
      if (device.storageFault === 'blocked') throw new Error('SecurityError');
      return run(...input);
    };
  return {
    getAllKeys: unlessBlocked(() => [...device.stored.keys()]),
    getItem: unlessBlocked((key) => device.stored.get(key) ?? null),
    removeItem: unlessBlocked((key) => write(() => device.stored.delete(key))),
    setItem: unlessBlocked((key, text) => {
      if (device.storageFault === 'full') throw new Error('QuotaExceededError');
      return write(() => device.stored.set(key, text));
    }),
  };
}

/** A device on which `account` is signed in. Its fields are switches that a test may set. */
export function createDevice(app, account, { kinds = [], newId = randomUUID } = {}) {
  const held = [];
  let kept = { user: account.user, refreshToken: account.refreshToken };
  // As in a browser, the access token does not outlive the app.
  const vault = {
    read: async () => kept,
    write: async (record) => void (kept = record && { ...record, accessToken: undefined }),
  };

  const device = {
    stored: new Map(),
    delivered: new Map(),
    photos: new Set(),
    requests: [],
    // A key of NETWORKS, or a function from "METHOD /path" to one.
    network: 'up',
    // 'full' or 'blocked'.
    storageFault: null,
    writesUntilDeath: Infinity,
    clockErrorMs: 0,

    /** What storage holds but for its mark, as [key, text]. */
    kept: () => [...device.stored].filter(([key]) => key !== MARK_KEY),

    async release() {
      held.splice(0).forEach((run) => run());
      await settled();
    },

    /** Starts the app, or opens another tab of it. */
    async open() {
      const life = { over: false };
      const timers = new Set();
      const now = () => Date.now() + device.clockErrorMs;

      function fetch(url, request) {
        if (life.over) return lost();
        const call = `${request.method} ${url}`;
        device.requests.push(call);
        const name = typeof device.network === 'string' ? device.network : device.network(call);
        return NETWORKS[name](
          () => inject(app, url, request),
          (run) => held.push(run),
        );
      }
      const api = createClient({ baseUrl: '', fetch, vault, now });
      await api.resume();

      const clock = {
        read: () => ({ server: api.serverNow(), device: now() }),
        after(ms, run) {
          const timer = { ms, run };
          timers.add(timer);
          return () => timers.delete(timer);
        },
      };
      const { delivered, photos } = device;
      const deliveries = createDeliveries({
        api,
        userId: api.user().id,
        photoFiles: { remove: async (id) => photos.delete(id) },
        storage: {
          entries: async () => [...delivered],
          getItem: async (key) => delivered.get(key) ?? null,
          setItem: async (key, text) => delivered.set(key, text),
          removeItem: async (key) => delivered.delete(key),
        },
      });
      const outbox = createOutbox({
        ...{
          api,
          deliveries,
          clock,
          newId,
          userId: api.user().id,
          storage: storageOf(device, life),
        },
        kinds: [assessment, consulting, ...kinds],
      });
      const events = [];
      outbox.subscribe((event) => events.push(event));
      outbox.start();
      await settled();

      return {
        ...outbox,
        api,
        events,
        timers,
        entries: () => Object.values(outbox.store.getState().entries),
        async sync() {
          outbox.sendNow();
          await settled();
        },
        async fireTimers() {
          [...timers].forEach((timer) => timer.run());
          await settled();
        },
        kill() {
          life.over = true;
          outbox.stop();
        },
      };
    },
  };
  return device;
}
