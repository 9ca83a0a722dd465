// Installs the product outside the checkout, as an administrator would, and does the main job.
// The argument `tarball` leaves out the slow install from git, which takes the last commit.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { completeAnswers } from '../../../rules/test/support/completeAnswers.js';
import { listenAs } from '../support/liveSocket.js';
import { createSite } from '../support/processes.js';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

// As from a plain shell, not from inside an npm script.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_config_(local_|global_)?prefix$/.test(name),
  ),
);
// Where no built SQLite can be fetched, npm compiles one, and this trial needs no fast one.
const UNOPTIMISED = { CFLAGS: '-O0', CXXFLAGS: '-O0' };
const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, env: { ...env, ...UNOPTIMISED }, stdio: 'pipe' });

function scratchFolder(t) {
  const folder = mkdtempSync(join(tmpdir(), 'food-hygiene-install-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function firstSignIn(server, { loginId, temporaryPassword }) {
  const login = await server.as().post('/auth/login', { loginId, password: temporaryPassword });
  const change = { currentPassword: temporaryPassword, newPassword: randomUUID() };
  return server.as((await server.as(login.body).post('/auth/password', change)).body);
}

async function assertServesTheApp(url) {
  const page = await (await fetch(`${url}/reports`)).text();
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
  for (const path of [script, '/sw.js']) {
    const { headers } = await fetch(url + path);
    assert.match(headers.get('content-type'), /javascript/, path);
  }
}

async function assertDoesTheMainJob(t, program) {
  const site = await createSite(t, 'SQLite', { command: [program] });
  const server = await site.serve();
  await assertServesTheApp(server.url);
  const added = await site.run(
    'add-government --name Trial --level city --login lead --json'.split(' '),
  );
  const lead = await firstSignIn(server, JSON.parse(added.stdout));
  const profile = { name: 'Trial Kitchen', bizRegNo: '123-45-67890', category: 'Korean' };
  const { premises, user, temporaryPassword } = (await lead.post('/api/admin/premises', profile))
    .body;
  const operator = await firstSignIn(server, { loginId: user.loginId, temporaryPassword });
  const live = await listenAs(server.url, lead);

  const { version, items } = (await operator.get('/api/templates/current')).body;
  const now = new Date().toISOString();
  await operator.post(`/api/assessments/${randomUUID()}/submit`, {
    ...{ premisesId: premises.id, templateVersion: version, type: 'self' },
    ...{
      answers: completeAnswers(items, { general: 76, bonus: 6 }),
      startedAt: now,
      updatedAt: now,
    },
  });
  assert.equal((await live.next()).changed, 'reports');
  const [report] = (await lead.get('/api/reports')).body.items;
  assert.deepEqual([report.total, report.verdict], [82, 'eligible']);
  assert.equal(await server.stop(), 0);
}

function assertNoAppTooling(modules) {
  assert.deepEqual(
    readdirSync(modules).filter((name) => /expo|react|metro|babel/.test(name)),
    [],
  );
}

test('the tarball from npm pack, installed globally', async (t) => {
  const folder = scratchFolder(t);
  run(ROOT, 'npm', 'pack', '--pack-destination', folder);
  const tarball = join(folder, readdirSync(folder)[0]);
  run(folder, 'npm', 'install', '--global', '--prefix', folder, tarball);
  const installed = join(folder, 'lib/node_modules/food-hygiene');
  const webFiles = (root) => readdirSync(join(root, 'dist'), { recursive: true }).sort();
  assert.deepEqual(webFiles(installed), webFiles(ROOT));
  assertNoAppTooling(join(installed, 'node_modules'));
  await assertDoesTheMainJob(t, join(folder, 'bin/food-hygiene'));
});

test('a git URL, installed in a folder', { skip: process.argv.includes('tarball') }, async (t) => {
  const folder = scratchFolder(t);
  const clone = join(folder, 'clone');
  run(folder, 'git', 'clone', '--quiet', ROOT, clone);
  const home = join(folder, 'home');
  mkdirSync(home);
  writeFileSync(join(home, 'package.json'), '{}');
  run(home, 'npm', 'install', `git+${pathToFileURL(clone)}`);
  rmSync(clone, { recursive: true });
  assertNoAppTooling(join(home, 'node_modules'));
  await assertDoesTheMainJob(t, join(home, 'node_modules/.bin/food-hygiene'));
});
