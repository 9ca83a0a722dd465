import { Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

const reportLostConnection = (error) =>
  console.error(`A database connection was lost: ${error.message}`);

/** Opens and migrates PostgreSQL at `url` or, without one, the SQLite `file`. */
export async function openDatabase({ url, file, onConnectionLost = reportLostConnection }) {
  const dialect = url ? postgresDialect(url, onConnectionLost) : sqliteDialect(file);
  const db = new Kysely({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
