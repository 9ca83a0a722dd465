// The long forms of the fault tests, on SQLite and on a throw-away PostgreSQL that syncs to disk.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { startCluster } from '../support/cluster.js';

const SUITES = {
  crashes: 'db',
  scaleOut: 'db',
  connections: 'http',
  memory: 'http',
  fullDisk: 'db',
  backup: 'backup',
  badInput: 'http',
};
const SIZES = { KILL_ROUNDS: 50, SUBMIT_RACES: 200, DROPPED_CLIENTS: 400, BAD_INPUT_VALUES: 100 };

const asked = process.argv.slice(2);
const files = (asked.length > 0 ? asked : Object.keys(SUITES)).map((name) =>
  fileURLToPath(new URL(`../${SUITES[name]}/${name}.test.js`, import.meta.url)),
);

const cluster = await startCluster({ durable: true });
const { status } = spawnSync(
  process.execPath,
  ['--test', '--test-concurrency=1', '--test-reporter=spec', ...files],
  { stdio: 'inherit', env: { ...SIZES, ...process.env, TEST_DATABASE_URL: cluster.url } },
);
cluster.stop();
process.exitCode = status ?? 1;
