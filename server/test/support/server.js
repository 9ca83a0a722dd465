import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { buildApp } from '../../app.js';
import { openDatabase } from '../../db/open.js';
import { asActor } from './actor.cjs';
import { buildGovernment, sendTo } from './government.js';
import { checkReplies } from './replyCheck.js';

/** A new, empty database in the cluster at `clusterUrl`. */
export async function createPostgresDatabase(clusterUrl = process.env.TEST_DATABASE_URL) {
  const name = `test_${randomBytes(8).toString('hex')}`;
  async function run(statement) {
    const client = new pg.Client(clusterUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  await run(`create database ${name}`);
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  return { url, drop: () => run(`drop database ${name} with (force)`) };
}

/**
 * The real server on the PostgreSQL database at `url`, a SQLite `file`, or else in memory.
 * One that is `timed` runs without the tests' check of each reply.
 */
export async function openServer({ url, file = ':memory:', timed, ...options } = {}) {
  const db = await openDatabase({ url, file });
  const logger = { level: 'error', stream: process.stderr };
  const app = await buildApp({ db, databaseUrl: url, logger, ...options });
  if (!timed) checkReplies(app);
  const announced = [];
  const { announce } = app;
  app.announce = (changed, where) => {
    announced.push({ changed, ...where });
    announce(changed, where);
  };
  await app.ready();
  return {
    app,
    db,
    announced,
    anonymous: asActor({}, sendTo(app)),
    government: (settings) => buildGovernment(app, settings),
    async close() {
      await app.close();
      await db.destroy();
    },
  };
}
