import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPostgres, startCluster } from '../support/cluster.js';
import { WITHOUT_POSTGRES } from '../support/engines.js';
import { eventually } from '../support/eventually.js';
import { listenAs } from '../support/liveSocket.js';
import { createSite, testOnEachEngine } from '../support/processes.js';
import { makeReport, submission, submitPath } from '../support/reports.js';
import { assertSound, storedTotals } from '../support/soundness.js';

const RACES = Number(process.env.SUBMIT_RACES ?? 10);

async function twoProcesses(site) {
  const servers = await Promise.all([site.serve(), site.serve()]);
  const { db, government } = await site.open();
  return { servers, db, g: await government() };
}

testOnEachEngine('two processes that start together act as one', async (t, engine) => {
  const { servers, db, g } = await twoProcesses(await createSite(t, engine));
  const [one, other] = servers;

  await t.test('one of them makes the first government', () => {
    assert.equal(servers.filter((server) => /Temporary password/.test(server.output())).length, 1);
  });

  await t.test('the same id sent to both at once makes one report', async () => {
    for (let race = 0; race < RACES; race += 1) {
      const [path, body] = [submitPath(), submission(g, { general: 60 + (race % 40) })];
      const send = (server) => server.as(g.operator).post(path, body);
      const replies = await Promise.all([...servers, ...servers].map(send));
      for (const reply of replies) assert.deepEqual(reply, { status: 200, body: replies[0].body });
    }
    assert.equal((await storedTotals(db)).length, RACES);
    await assertSound(db);
  });

  await t.test('a sign-in made on one holds, and ends, on the other', async () => {
    const { loginId, password } = g.officer;
    const { body: tokens } = await one.as().post('/auth/login', { loginId, password });
    assert.equal((await other.as(tokens).get('/api/reports')).status, 200);
    await other.as().post('/auth/logout', { refreshToken: tokens.refreshToken });
    assert.equal((await one.as(tokens).get('/api/reports')).status, 401);
  });

  await t.test('wrong passwords are counted together', async () => {
    const wrong = { loginId: g.lead.loginId, password: 'not the password' };
    const guess = (server) => server.as().post('/auth/login', wrong);
    const replies = await Promise.all([...servers, ...servers, ...servers, ...servers].map(guess));
    assert.equal(replies.filter((reply) => reply.status === 429).length, 3);
  });

  await t.test('neither prints a password or token', () => {
    for (const server of servers) assert.doesNotMatch(server.output(), /barley|not the pass|eyJ/);
  });
});

const skip = WITHOUT_POSTGRES || (!findPostgres() && 'PostgreSQL is not installed here');

test('live signals cross processes, before and after PostgreSQL restarts', { skip }, async (t) => {
  const cluster = await startCluster();
  const creating = createSite(t, 'PostgreSQL', { clusterUrl: cluster.url });
  t.after(cluster.stop);
  const { servers, db, g } = await twoProcesses(await creating);
  const [one, other] = servers;

  async function assertHeard(live) {
    await makeReport(g, { by: other.as(g.operator) });
    assert.deepEqual(await live.next(), { changed: 'reports', premisesId: g.premises.id });
  }
  const first = await listenAs(one.url, g.officer);
  await assertHeard(first);

  const inFlight = Array.from({ length: 20 }, async (_, n) => {
    const body = submission(g, { at: new Date(Date.UTC(2026, 0, 1, n)).toISOString() });
    return (await other.as(g.operator).post(submitPath(), body)).status;
  });
  await Promise.race(inFlight);
  cluster.restart();
  for (const status of await Promise.all(inFlight)) assert.ok([200, 503].includes(status), status);
  assert.equal(await first.closed, 1012, 'clients are told to catch up');

  await assertHeard(await listenAs(one.url, g.officer));
  const operator = await listenAs(one.url, g.operator);
  await other.as(g.lead).patch(`/api/admin/users/${g.operator.user.id}`, { active: false });
  assert.equal(await operator.closed, 4401);
  await eventually(() => assertSound(db));
});
