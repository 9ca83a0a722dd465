// The real server on an in-memory database, behind a switch that makes the network misbehave.
import { createServer } from 'node:http';
import { openServer } from './server.js';

const refuse = (status, error) => (request, response, options) => {
  response.writeHead(status, { 'content-type': 'application/json', 'x-server-time': Date.now() });
  response.end(JSON.stringify(options.body ?? { error, message: `Stand-in fault ${status}.` }));
};

// Part of a reply comes first, since browsers quietly resend a request that got none at all.
const breakOff = (request) =>
  request.socket.end(
    'HTTP/1.1 200 OK\r\ncontent-type: application/json\r\ncontent-length: 99\r\n\r\n{',
  );

const FAULTS = {
  401: refuse(401, 'notSignedIn'),
  409: refuse(409, 'conflict'),
  503: refuse(503, 'unavailable'),
  timeout: (request) => request.resume(),
  offline: (request) => request.socket.destroy(),
  portal: (request, response) =>
    response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Join the Wi-Fi</h1>'),
  lostReply(request, response, options, app) {
    response.end = () => breakOff(request);
    app.routing(request, response);
  },
};

/**
 * `fault(kind, {method, path, times, body})` applies to calls whose URL matches the pattern `path`
 * (by default /api and /auth), `times` times or until `clearFaults()`. Actors bypass the switch.
 */
export async function startStandIn(options) {
  const server = await openServer(options);
  const requests = [];
  const sockets = new Set();
  const liveSockets = new Set();
  let faults = [];

  function takeFault({ method, url }) {
    const fault = faults.find(
      (each) => each.times > 0 && each.path.test(url) && (each.method ?? method) === method,
    );
    if (fault) fault.times -= 1;
    return fault;
  }

  const front = createServer((request, response) => {
    const fault = takeFault(request);
    requests.push({ method: request.method, url: request.url, fault: fault?.kind });
    if (fault) FAULTS[fault.kind](request, response, fault, server.app);
    else server.app.routing(request, response);
  });
  front.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  front.on('upgrade', (request, socket, head) => {
    // A counted fault is meant for a call, and is not spent on the socket.
    const blocks = ({ times, method, path }) =>
      times === Infinity && !method && path.test(request.url);
    if (faults.some(blocks)) return socket.destroy();
    liveSockets.add(socket);
    server.app.server.emit('upgrade', request, socket, head);
  });
  await new Promise((resolve) => front.listen(0, '127.0.0.1', resolve));

  return {
    ...server,
    url: `http://127.0.0.1:${front.address().port}`,
    requests,
    fault(kind, { path = '^/(api|auth)/', times = Infinity, ...rest } = {}) {
      if (!FAULTS[kind]) throw new Error(`Unknown fault: ${kind}`);
      const pattern = new RegExp(path);
      faults.push({ kind, path: pattern, times, ...rest });
      if (kind === 'offline' && pattern.test('/api/live')) {
        liveSockets.forEach((socket) => socket.destroy());
      }
    },
    clearFaults() {
      faults = [];
    },
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => front.close(resolve));
      await server.close();
    },
  };
}
