// The real command, as separate processes on a database of their own.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { prepareDataDir } from '../../settings.js';
import { asActor } from './actor.cjs';
import { WITHOUT_POSTGRES } from './engines.js';
import { createPostgresDatabase, openServer } from './server.js';
import { spawnServer } from './spawnServer.js';

export const CLI = [process.execPath, fileURLToPath(new URL('../../cli.js', import.meta.url))];

export const testOnEachEngine = (title, run) => {
  test(`${title} (SQLite)`, (t) => run(t, 'SQLite'));
  test(`${title} (PostgreSQL)`, { skip: WITHOUT_POSTGRES }, (t) => run(t, 'PostgreSQL'));
};

/** Runs a command that must succeed, and returns what it printed. */
export async function succeed(site, ...args) {
  const { code, stdout, stderr } = await site.run(args);
  assert.equal(code, 0, stderr);
  return stdout;
}

/** The same account, calling the server at `base` over HTTP. */
const over = (base, account = {}) =>
  asActor(account, async ({ method, url, body, accessToken }) => {
    const reply = await fetch(base + url, {
      method: method.toUpperCase(),
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const isJson = reply.headers.get('content-type').includes('json');
    return { status: reply.status, body: await (isJson ? reply.json() : reply.text()) };
  });

async function startServing([program, ...args], env, cleanups) {
  const { pid, listening, stop, output } = spawnServer(program, [...args, 'serve'], { env });
  cleanups.push(() => stop('SIGKILL'));
  const url = await listening;
  return { pid, url, stop, output, as: (account) => over(url, account) };
}

/** An empty installation, cleared away with all its processes when the test ends. */
export async function createSite(t, engine, { clusterUrl, command = CLI } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'food-hygiene-site-'));
  const cleanups = [() => rmSync(folder, { recursive: true })];
  t.after(async () => {
    for (const cleanup of cleanups.reverse()) await cleanup();
  });
  const postgres = engine === 'PostgreSQL' ? await createPostgresDatabase(clusterUrl) : undefined;
  if (postgres) cleanups.push(postgres.drop);
  const dataDir = join(folder, 'data');
  const file = join(dataDir, 'food-hygiene.db');
  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, DATABASE_URL: postgres?.url };
  return {
    folder,
    dataDir,
    file,
    run: (args, settings) =>
      new Promise((resolve) => {
        const options = { env: { ...env, ...settings }, cwd: folder, timeout: 120_000 };
        execFile(command[0], [...command.slice(1), ...args], options, (error, stdout, stderr) =>
          resolve({ code: error ? error.code : 0, stdout, stderr }),
        );
      }),
    serve: ({ through = [] } = {}) => startServing([...through, ...command], env, cleanups),
    /** A server inside the test's own process, to set things up and look at the database. */
    async open() {
      if (!postgres) prepareDataDir(dataDir);
      const server = await openServer({ url: postgres?.url, file });
      let closing;
      const close = () => (closing ??= server.close());
      cleanups.push(close);
      return { ...server, close };
    },
  };
}
