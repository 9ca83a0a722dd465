import { PostgresDialect } from 'kysely';
import pg from 'pg';

const { INT8, NUMERIC } = pg.types.builtins;

// Counts and averages arrive as numbers, as they do from SQLite.
const types = {
  getTypeParser: (id, format) =>
    id === INT8 || id === NUMERIC ? Number : pg.types.getTypeParser(id, format),
};

/** The name of the connection that each running server keeps open. */
export const SERVER_PRESENCE = 'food-hygiene server';

export const connectionSettings = (url) => ({
  connectionString: url,
  application_name: 'food-hygiene',
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  types,
});

export function postgresDialect(url, onConnectionLost) {
  const pool = new pg.Pool({ ...connectionSettings(url), max: 10 });
  // Unheard, these events would end the process whenever PostgreSQL restarts.
  pool.on('error', onConnectionLost);
  pool.on('connect', (client) => client.on('error', onConnectionLost));
  return new PostgresDialect({ pool });
}
