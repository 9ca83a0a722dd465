import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { freePort } from '../support/cluster.js';
import { createSite, testOnEachEngine } from '../support/processes.js';

const addGovernment = (login, ...more) => [
  ...['add-government', '--name', '강변구', '--level', 'district', '--login', login, '--json'],
  ...more,
];

const signIn = (server, { loginId, temporaryPassword: password }) =>
  server.as().post('/auth/login', { loginId, password });

async function assertStops(running, cause) {
  const { code, stdout, stderr } = await running;
  assert.deepEqual([code, stdout], [1, '']);
  assert.match(stderr, /^food-hygiene: [^\n]+\n$/);
  assert.match(stderr, cause);
  return stderr;
}

test('the first start prints a sign-in, once, and keeps its files private', async (t) => {
  const site = await createSite(t, 'SQLite');
  const first = await site.serve();
  const [, loginId, temporaryPassword] = /ID: (\S+)\s+Temporary password: (\S+)/.exec(
    first.output(),
  );
  assert.ok(first.output().includes(site.dataDir));
  const { body: tokens } = await signIn(first, { loginId, temporaryPassword });
  assert.equal(tokens.user.isAdmin, true);
  const files = readdirSync(site.dataDir).map((name) => join(site.dataDir, name));
  for (const path of [site.dataDir, ...files]) assert.equal(statSync(path).mode & 0o077, 0, path);
  assert.equal(await first.stop('SIGINT'), 0);

  const second = await site.serve();
  assert.doesNotMatch(second.output(), /password/);
  assert.equal((await second.as().post('/auth/refresh', tokens)).status, 200);
});

testOnEachEngine(
  'governments and passwords are set before and beside a server',
  async (t, engine) => {
    const site = await createSite(t, engine);
    const printed = async (args) => JSON.parse((await site.run(args)).stdout);
    await assertStops(site.run(['reset-password', 'early']), /There is no database/);
    const early = await printed(addGovernment('Early'));
    const server = await site.serve();
    const late = await printed(addGovernment('late', '--time-zone', 'Europe/Paris'));
    assert.doesNotMatch(server.output(), /password/);
    assert.equal((await signIn(server, late)).body.user.government.timeZone, 'Europe/Paris');
    await assertStops(site.run(addGovernment('LATE')), /already in use/);

    const { body: tokens } = await signIn(server, early);
    const reset = await printed(['reset-password', 'EARLY', '--json']);
    assert.equal((await server.as().post('/auth/refresh', tokens)).status, 401);
    assert.equal((await signIn(server, early)).status, 401);
    assert.equal((await signIn(server, reset)).body.user.mustChangePassword, true);
    await assertStops(site.run(['reset-password', 'nobody']), /no account/);
  },
);

test('wrong settings, a taken port or a newer database stop it with one line', async (t) => {
  const site = await createSite(t, 'SQLite');
  const serve = (settings) => site.run(['serve'], settings);
  await assertStops(serve({ PORT: 'eighty' }), /PORT must be/);
  await assertStops(serve({ TRUST_PROXY: 'true' }), /TRUST_PROXY must/);
  await assertStops(serve({ DATABASE_URL: 'mysql://db' }), /DATABASE_URL must/);
  await assertStops(site.run(addGovernment('a', '--time-zone', 'Seoul')), /invalid time zone/);
  const DATABASE_URL = `postgres://app:hunter2@127.0.0.1:${await freePort()}/app`;
  assert.doesNotMatch(await assertStops(serve({ DATABASE_URL }), /Cannot open/), /hunter2/);

  const { app, db } = await site.open();
  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  await assertStops(serve({ PORT: port }), /port is already in use/);
  assert.deepEqual(await db.selectFrom('users').select('id').execute(), []);
  await db.insertInto('migrations').values({ name: '999-future' }).execute();
  await assertStops(serve(), /newer release/);
});

test('rebuild says how many premises it put right, and refuses without a database', async (t) => {
  const site = await createSite(t, 'SQLite');
  await assertStops(site.run(['rebuild']), /There is no database/);
  const server = await site.open();
  const g = await server.government();
  await g.addPremises();
  const own = server.db.updateTable('premises').where('id', '=', g.premises.id);
  await own.set({ designation: 'revoked' }).execute();
  const { stdout } = await site.run(['rebuild', '--json']);
  assert.deepEqual(JSON.parse(stdout), { premises: 2, changed: 1 });
  assert.match((await site.run(['rebuild'])).stdout, /2 premises .* 0 changed/);
});
