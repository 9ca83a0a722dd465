import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import { sql } from 'kysely';
import { onEachEngine } from '../support/engines.js';
import { createSite } from '../support/processes.js';
import { submission, submitPath } from '../support/reports.js';
import { openServer } from '../support/server.js';
import { assertSound, storedTotals } from '../support/soundness.js';

// No real disk is filled: each engine is made to give the error that a full one causes.
const DISK = {
  SQLite: { fill: 'pragma max_page_count = 1', free: 'pragma max_page_count = 1000000' },
  PostgreSQL: {
    fill: `create function no_room() returns trigger language plpgsql
        as 'begin raise disk_full; end';
      create constraint trigger no_room after insert on reports initially deferred
        for each row execute function no_room()`,
    free: 'drop function no_room cascade',
  },
};

async function submitUntilRefused(operator, g) {
  const accepted = [];
  while (accepted.length < 2000) {
    const id = randomUUID();
    const body = submission(g, {
      at: new Date(Date.UTC(2026, 0, 1, accepted.length)).toISOString(),
    });
    const reply = await operator.post(submitPath(id), body);
    if (reply.status === 200) {
      accepted.push(`${id} 100`);
      continue;
    }
    assert.deepEqual([reply.status, reply.body.error], [503, 'unavailable']);
    return { accepted, id, body };
  }
  assert.fail('The disk never filled.');
}

async function assertRetrySucceeds(db, operator, { accepted, id, body }) {
  await assertSound(db);
  assert.deepEqual(await storedTotals(db), accepted.toSorted());
  assert.equal((await operator.post(submitPath(id), body)).status, 200);
  assert.deepEqual(await storedTotals(db), [...accepted, `${id} 100`].sort());
}

onEachEngine(
  'a full disk',
  (server) => {
    test('a submission gets a 503, reading goes on, and a retry works once there is room', async (t) => {
      const g = await server.government();
      await sql.raw(DISK[server.engine].fill).execute(server.db);
      const refused = await submitUntilRefused(g.operator, g);
      const { refreshToken } = g.officer;
      assert.equal((await g.officer.post('/auth/refresh', { refreshToken })).status, 200);
      assert.equal((await g.officer.get('/api/reports')).status, 200);
      const health = () => server.anonymous.get('/api/health');
      assert.equal((await health()).body.error, 'diskFull');
      assert.equal((await g.lead.get('/api/admin/server')).body.disk, 'full');
      await sql.raw(DISK[server.engine].free).execute(server.db);
      t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 11_000 });
      assert.equal((await health()).status, 200);
      await assertRetrySucceeds(server.db, g.operator, refused);
    });
  },
  { logger: false },
);

test('a write that the system cuts short leaves the SQLite file whole', async (t) => {
  const site = await createSite(t, 'SQLite');
  const setup = await site.open();
  const g = await setup.government();
  await setup.close();
  const cramped = await site.serve({ through: ['sh', '-c', 'ulimit -f 2000; exec "$@"', 'sh'] });
  const refused = await submitUntilRefused(cramped.as(g.operator), g);
  assert.equal((await cramped.as(g.officer).get('/api/reports')).status, 200);
  await cramped.stop('SIGKILL');

  const roomy = await site.serve();
  await assertRetrySucceeds((await site.open()).db, roomy.as(g.operator), refused);
});

test('with no room at all it starts, serves reads, and says what is wrong', async (t) => {
  const site = await createSite(t, 'SQLite');
  const setup = await site.open();
  const g = await setup.government();
  const lastWeek = new Date(Date.now() - 7 * 86_400_000).toISOString();
  await setup.db.updateTable('signIns').set({ refreshedAt: lastWeek }).execute();
  await setup.close();

  const server = await site.serve({ through: ['sh', '-c', 'ulimit -f 0; exec "$@"', 'sh'] });
  const { status, body } = await server.as().get('/api/health');
  assert.deepEqual([status, body.error], [503, 'diskFull']);
  const lead = (await server.as().post('/auth/refresh', { refreshToken: g.lead.refreshToken }))
    .body;
  assert.equal((await server.as(lead).get('/api/premises')).body.items.length, 1);
  assert.equal((await server.as(lead).get('/api/admin/server')).body.disk, 'full');
  assert.equal((await server.as(g.operator).post(submitPath(), submission(g))).status, 503);
  assert.equal(await server.stop(), 0);
});

test('as the disk fills, health first warns, and then the last room is kept for signing in', async (t) => {
  const { anonymous, government, close } = await openServer({ dataDir: tmpdir() });
  const g = await government();
  let megabytes;
  t.mock.method(fs, 'statfsSync', () => ({ bsize: 2 ** 20, blocks: 50_000, bavail: megabytes }));
  syncBuiltinESMExports();
  t.after(() => {
    t.mock.restoreAll();
    syncBuiltinESMExports();
    return close();
  });
  async function outcomesWith(free) {
    megabytes = free;
    const { body } = await anonymous.get('/api/health');
    const { loginId, password } = g.lead;
    return [
      body.error ?? body.warning,
      (await g.lead.get('/api/admin/server')).body.disk,
      (await g.operator.post(submitPath(), submission(g))).status,
      (await anonymous.post('/auth/login', { loginId, password })).status,
    ];
  }
  assert.deepEqual(await outcomesWith(5000), [undefined, 'ok', 200, 200]);
  assert.deepEqual(await outcomesWith(900), ['diskLow', 'low', 200, 200]);
  assert.deepEqual(await outcomesWith(20), ['diskFull', 'full', 503, 200]);
});
