// Carries signals between the processes on one PostgreSQL database.
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { connectionSettings, SERVER_PRESENCE } from '../db/postgres.js';

const CHANNEL = 'food_hygiene_live';
const GATHER_MS = 25;
const RECONNECT_MS = 1000;
// A notification holds under 8,000 bytes, and a signal under 200.
const SIGNALS_PER_NOTIFICATION = 35;
const WAITING_LIMIT = 10_000;

/** `onSignal` hears the other processes. `onGap` follows any time in which it could not. */
export async function startRelay({ url, log, onSignal, onGap }) {
  const origin = randomUUID();
  let waiting = [];
  let connection;
  let stopped = false;
  let gatherTimer;
  let reconnectTimer;

  async function flush() {
    while (connection && waiting.length > 0) {
      const signals = waiting.splice(0, SIGNALS_PER_NOTIFICATION);
      const payload = JSON.stringify({ origin, signals });
      try {
        await connection.query('select pg_notify($1, $2)', [CHANNEL, payload]);
      } catch (error) {
        log.warn(`Live signals wait for the database: ${error.message}`);
        waiting = [...signals, ...waiting];
        break;
      }
    }
    gatherTimer = undefined;
  }

  function hear({ payload }) {
    const notification = JSON.parse(payload);
    if (notification.origin !== origin) notification.signals.forEach(onSignal);
  }

  async function connect() {
    const client = new pg.Client(connectionSettings(url));
    client.on('error', (error) => log.warn(`Live signals are cut off: ${error.message}`));
    client.on('notification', hear);
    try {
      await client.connect();
      await client.query(`set application_name = '${SERVER_PRESENCE}'; listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    if (stopped) return client.end();
    connection = client.once('end', reconnectLater);
  }

  function reconnectLater() {
    connection = undefined;
    if (stopped) return;
    const catchUp = () => {
      onGap();
      return flush();
    };
    reconnectTimer = setTimeout(() => connect().then(catchUp, reconnectLater), RECONNECT_MS);
  }

  await connect();
  return {
    send(signal) {
      if (waiting.length < WAITING_LIMIT) waiting.push(signal);
      gatherTimer ??= setTimeout(flush, GATHER_MS);
    },
    async stop() {
      stopped = true;
      clearTimeout(gatherTimer);
      clearTimeout(reconnectTimer);
      await flush();
      await connection?.end();
    },
  };
}
