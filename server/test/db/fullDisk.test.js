import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { onEachEngine } from '../support/engines.js';
import { createSite } from '../support/processes.js';
import { submission, submitPath } from '../support/reports.js';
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
    test('a submission gets a 503, reading goes on, and a retry works once there is room', async () => {
      const g = await server.government();
      await sql.raw(DISK[server.engine].fill).execute(server.db);
      const refused = await submitUntilRefused(g.operator, g);
      const { refreshToken } = g.officer;
      assert.equal((await g.officer.post('/auth/refresh', { refreshToken })).status, 200);
      assert.equal((await g.officer.get('/api/reports')).status, 200);
      await sql.raw(DISK[server.engine].free).execute(server.db);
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
