// Runs every check, or only those named: npm test -- lint node screens browser
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findChromium } from '../e2e/support/chromium.js';
import { findPostgres, startCluster } from '../server/test/support/cluster.js';
import { filesUnder } from './support/files.js';
import { installIfStale } from './support/install.js';
import { APP, ROOT, run, runTool } from './support/run.js';
import { buildIfStale } from './support/webBuild.js';

const NODE_TEST_FOLDERS = ['rules', 'server', 'src/test'];
const QUIET = ['MODULE_TYPELESS_PACKAGE_JSON', 'ExperimentalWarning'];
const summary = [];

function lint() {
  runTool('eslint', ['.', '--max-warnings', '0']);
  runTool('prettier', ['--check', '.']);
}

async function findDatabase() {
  if (process.env.TEST_DATABASE_URL) return { url: process.env.TEST_DATABASE_URL };
  if (findPostgres()) return startCluster();
  const advice = 'Install it, or set TEST_DATABASE_URL.';
  if (process.env.CI) throw new Error(`CI needs PostgreSQL. ${advice}`);
  summary.push(`SKIPPED the tests on PostgreSQL, which was not found. ${advice}`);
  return {};
}

async function node() {
  const files = NODE_TEST_FOLDERS.flatMap((folder) => filesUnder(join(ROOT, folder)));
  const tests = files.filter((file) => file.endsWith('.test.js'));
  const flags = QUIET.map((warning) => `--disable-warning=${warning}`);
  await buildIfStale();
  const { url, stop } = await findDatabase();
  try {
    const args = [...flags, '--test', '--test-concurrency=2', '--test-reporter=spec', ...tests];
    run(process.execPath, args, { env: { TEST_DATABASE_URL: url } });
  } finally {
    stop?.();
  }
}

const screens = () => runTool('jest', ['--maxWorkers=2'], { cwd: APP });

async function browser() {
  const { chromium } = await import('@playwright/test');
  if (!findChromium() && !existsSync(chromium.executablePath())) {
    runTool('@playwright/test', ['install', 'chromium']);
  }
  await buildIfStale();
  runTool('@playwright/test', ['test']);
}

const STAGES = { lint, node, screens, browser };
const asked = process.argv.slice(2);

installIfStale();
for (const name of asked.length > 0 ? asked : Object.keys(STAGES)) {
  const start = Date.now();
  try {
    if (!STAGES[name]) throw new Error(`choose from ${Object.keys(STAGES).join(', ')}`);
    await STAGES[name]();
    summary.push(`passed  ${name} (${Math.round((Date.now() - start) / 1000)} s)`);
  } catch (error) {
    summary.push(`FAILED  ${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
console.log(`\n${summary.join('\n')}`);
