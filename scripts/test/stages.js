// Each stage gives its jobs. A job is a Node command that keeps about one core busy.
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { findTestBrowser } from '../../e2e/support/chromium.js';
import { findPostgres, startCluster } from '../../server/test/support/cluster.js';
import { filesUnder } from '../support/files.js';
import { APP, ROOT, runTool, toolOf } from '../support/run.js';

const NODE_TEST_FOLDERS = ['rules', 'server', 'src/test'];
const QUIET = ['MODULE_TYPELESS_PACKAGE_JSON', 'ExperimentalWarning'];

const shards = (count) => Array.from({ length: count }, (_, index) => `${index + 1}/${count}`);

const lint = () => [
  { name: 'ESLint', args: [toolOf('eslint'), '.', '--max-warnings', '0'] },
  { name: 'Prettier', args: [toolOf('prettier'), '--check', '.'] },
];

async function findDatabase({ notes, cleanups }) {
  if (process.env.TEST_DATABASE_URL) return process.env.TEST_DATABASE_URL;
  if (findPostgres()) {
    const { url, stop } = await startCluster();
    cleanups.push(stop);
    return url;
  }
  const advice = 'Install it, or set TEST_DATABASE_URL.';
  if (process.env.CI) throw new Error(`CI needs PostgreSQL. ${advice}`);
  notes.push(`SKIPPED the tests on PostgreSQL, which was not found. ${advice}`);
}

async function node(testRun) {
  const files = NODE_TEST_FOLDERS.flatMap((folder) => filesUnder(join(ROOT, folder)));
  const tests = files.filter((file) => file.endsWith('.test.js'));
  const flags = [
    ...QUIET.map((warning) => `--disable-warning=${warning}`),
    ...['--test', '--test-concurrency=1', '--test-reporter=spec'],
  ];
  const env = { TEST_DATABASE_URL: await findDatabase(testRun) };
  return shards(availableParallelism()).map((shard) => ({
    name: shard,
    args: [...flags, `--test-shard=${shard}`, ...tests],
    env,
    needsBuild: true,
  }));
}

// One process for each preset: two that shared one would both compile React Native for it.
const screens = () =>
  ['ios', 'android'].map((platform) => ({
    name: platform,
    args: [toolOf('jest'), '--runInBand', '--selectProjects', platform],
    cwd: APP,
  }));

async function browser() {
  const { chromium } = await import('@playwright/test');
  if (!findTestBrowser() && !existsSync(chromium.executablePath())) {
    runTool('@playwright/test', ['install', 'chromium']);
  }
  // More shards than cores, so that no core idles long while the last one ends.
  return shards(3 * availableParallelism()).map((shard, index) => ({
    name: shard,
    args: [
      ...[toolOf('@playwright/test'), 'test', '--workers=1'],
      ...[`--shard=${shard}`, `--output=test-results/${index + 1}`],
    ],
    needsBuild: true,
  }));
}

const phones = () => [{ name: 'bundles and projects', args: ['scripts/checkPhones.js'] }];

const install = () => [
  { name: 'tarball', args: ['server/test/drills/install.js', 'tarball'], needsBuild: true },
];

/** In the order in which they start: those that cannot be split come first. */
export const STAGES = { screens, phones, lint, install, node, browser };

export const USUAL_STAGES = ['screens', 'lint', 'node', 'browser'];
