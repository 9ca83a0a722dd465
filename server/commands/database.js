import { existsSync } from 'node:fs';
import { openDatabase } from '../db/open.js';
import { prepareDataDir } from '../settings.js';
import { refuseIfMoved } from './moved.js';

/** Where the data is, without the password that a URL may hold. */
export const placeOf = ({ database, dataDir }) =>
  database.url ? `PostgreSQL at ${database.url.replace(/^.*?\/\/(.*@)?|\?.*$/g, '')}` : dataDir;

export async function hasData(db) {
  return Boolean(await db.selectFrom('governments').select('id').limit(1).executeTakeFirst());
}

async function openConfigured(settings) {
  refuseIfMoved(settings);
  try {
    if (!settings.database.url) prepareDataDir(settings.dataDir);
    return await openDatabase(settings.database);
  } catch (error) {
    const cause = error.message || error.code;
    throw new Error(`Cannot open the database (${placeOf(settings)}): ${cause}`, { cause: error });
  }
}

export async function withDatabase(settings, run) {
  const db = await openConfigured(settings);
  try {
    return await run(db);
  } finally {
    await db.destroy();
  }
}

/** For commands to which a missing database means a mistaken setting. */
export async function withExistingDatabase(settings, run) {
  const missing = new Error(
    `There is no database in ${placeOf(settings)}. Check DATA_DIR and DATABASE_URL.`,
  );
  if (!settings.database.url && !existsSync(settings.database.file)) throw missing;
  return withDatabase(settings, async (db) => {
    if (!(await hasData(db))) throw missing;
    return run(db);
  });
}
