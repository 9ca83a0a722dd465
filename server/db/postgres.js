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

const PREPARED_LIMIT = 200;
const PREPARED_PARAMETER_LIMIT = 40;

// The best plan for a search or a range depends on its values. Statements with long lists differ
// from call to call, and would use up the names.
const suitsOnePlan = (text, values) =>
  values?.length > 0 && values.length <= PREPARED_PARAMETER_LIMIT && !/[<>]/.test(text);

/** Has PostgreSQL parse and plan each statement once a connection, not once a call. */
class PreparingClient extends pg.Client {
  #names = new Map();

  query(text, values, ...rest) {
    if (!this.#names.has(text) && this.#names.size < PREPARED_LIMIT && suitsOnePlan(text, values)) {
      this.#names.set(text, `statement${this.#names.size}`);
    }
    const name = this.#names.get(text);
    return super.query(name ? { name, text } : text, values, ...rest);
  }
}

export function postgresDialect(url, onConnectionLost) {
  const pool = new pg.Pool({ ...connectionSettings(url), Client: PreparingClient, max: 10 });
  // Unheard, these events would end the process whenever PostgreSQL restarts.
  pool.on('error', onConnectionLost);
  pool.on('connect', (client) => client.on('error', onConnectionLost));
  return new PostgresDialect({ pool });
}
