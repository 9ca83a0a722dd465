import { authorise } from '../accounts/authenticate.js';
import { ApiError } from '../http/errors.js';
import { errorReply } from '../http/replies.js';
import { CLOSE_SIGNED_OUT } from './audience.js';

const SOCKET_LIMIT = 20_000;
const UNKNOWN_SOCKET_LIMIT = 2000;
const GREETING_TIMEOUT_MS = 10_000;
const CLOSE_TRY_LATER = 1013;

function accessTokenIn(message) {
  try {
    return JSON.parse(message).accessToken;
  } catch {
    return undefined;
  }
}

export default async function liveRoutes(app) {
  async function admit(socket, message) {
    try {
      const signIn = await authorise(app, accessTokenIn(message));
      if (socket.readyState !== socket.OPEN) return;
      if (!app.audience.hasRoomFor(signIn.user)) return socket.close(CLOSE_TRY_LATER);
      app.audience.add({ socket, ...signIn });
      socket.send(JSON.stringify({ ready: true }));
    } catch (error) {
      if (error instanceof ApiError) return socket.close(CLOSE_SIGNED_OUT, error.code);
      app.log.warn(`A live socket was turned away: ${error.message}`);
      socket.close(CLOSE_TRY_LATER);
    }
  }

  // The token comes as a message, not in the URL, which proxies write to their logs.
  function awaitGreeting(socket) {
    const { size } = app.websocketServer.clients;
    const isCrowded = size > SOCKET_LIMIT || size - app.audience.size() > UNKNOWN_SOCKET_LIMIT;
    if (isCrowded) return socket.close(CLOSE_TRY_LATER);
    const timer = setTimeout(() => socket.close(CLOSE_TRY_LATER), GREETING_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timer));
    socket.once('message', (message) => {
      clearTimeout(timer);
      admit(socket, message);
    });
  }

  const schema = { hide: true, reply: errorReply };
  app.get('/api/live', { config: { public: true }, schema, wsHandler: awaitGreeting }, () => {
    throw new ApiError(426, 'socketNeeded', 'Open this address as a WebSocket.');
  });
}
