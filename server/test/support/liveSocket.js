import { on, once } from 'node:events';
import { WebSocket } from 'ws';

/** A socket to `url`, with `next()` for its messages in turn and `closed` for its close code. */
export async function openSocket(url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/live`);
  const messages = on(socket, 'message');
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, closed, next: async () => JSON.parse((await messages.next()).value[0]) };
}

/** As `openSocket`, signed in. */
export async function listenAs(url, { accessToken }) {
  const live = await openSocket(url);
  live.socket.send(JSON.stringify({ accessToken }));
  const first = await Promise.race([live.next(), live.closed]);
  if (!first.ready) throw new Error(`The socket was refused with ${first}`);
  return live;
}
