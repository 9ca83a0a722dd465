import fastifyWebsocket from '@fastify/websocket';
import { createAudience } from './audience.js';
import { startRelay } from './relay.js';

const MESSAGE_BYTES_LIMIT = 4096;
const HEARTBEAT_MS = 30_000;
const CLOSE_CATCH_UP = 1012;

function startHeartbeat(app, recheck) {
  const silent = new WeakSet();
  return setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket.once('pong', () => silent.delete(socket)));
      socket.ping();
    }
    // The command line ends sign-ins without a signal, and a consultant's last day ends by itself.
    recheck();
  }, HEARTBEAT_MS).unref();
}

/**
 * Gives the app `announce(changed, {localGovId, premisesId, officialsOnly})` and
 * `recheckSockets(userId)`. Both are called after a commit, and reach the sockets of every process.
 */
export async function addLiveSignals(app, databaseUrl) {
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MESSAGE_BYTES_LIMIT, closeTimeout: 2000 },
    errorHandler: (error, socket) => {
      app.log.info(`A live socket failed: ${error.message}`);
      socket.terminate();
    },
  });
  const audience = createAudience(app.db);
  const recheck = (userId) =>
    audience.recheck(userId).catch((error) => app.log.warn(`Sockets unchecked: ${error.message}`));
  const onSignal = (signal) => (signal.userId ? recheck(signal.userId) : audience.tell(signal));
  // Clients refetch whenever they reconnect.
  const onGap = () => audience.closeAll(CLOSE_CATCH_UP);
  const relay =
    databaseUrl && (await startRelay({ url: databaseUrl, log: app.log, onSignal, onGap }));

  function spread(signal) {
    onSignal(signal);
    if (relay) relay.send(signal);
  }

  app.decorate('audience', audience);
  app.decorate('announce', (changed, { localGovId, premisesId = null, officialsOnly }) =>
    spread({ changed, localGovId, premisesId, officialsOnly }),
  );
  app.decorate('recheckSockets', (userId) => spread({ userId }));

  const heartbeat = startHeartbeat(app, recheck);
  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    if (relay) await relay.stop();
  });
}
