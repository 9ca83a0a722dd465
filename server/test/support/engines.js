import { after, before, describe } from 'node:test';
import { createPostgresDatabase, openServer } from './server.js';

export const WITHOUT_POSTGRES =
  !process.env.TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set, so PostgreSQL is not tested';

/**
 * Declares a suite once for each engine, each with its own database. `server` is filled in before
 * the first test with `{engine, app, db, announced, anonymous, government()}`.
 */
export function onEachEngine(title, declare, options = {}) {
  for (const engine of ['SQLite', 'PostgreSQL']) {
    const needsCluster = engine === 'PostgreSQL';
    describe(`${title} (${engine})`, { skip: needsCluster && WITHOUT_POSTGRES }, () => {
      const server = { engine };
      let database;
      before(async () => {
        if (needsCluster) database = await createPostgresDatabase();
        Object.assign(server, await openServer({ url: database?.url, ...options }));
      });
      after(async () => {
        await server.close?.();
        await database?.drop();
      });
      declare(server);
    });
  }
}
