import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createSite, testOnEachEngine } from '../support/processes.js';
import { submission, submitPath } from '../support/reports.js';
import { assertSound, storedTotals } from '../support/soundness.js';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const SENDERS = 8;

/** Submissions for three premises, each with its own score and time, some of them arriving late. */
async function submissionSource(site) {
  const setup = await site.open();
  const g = await setup.government();
  const places = [g, await g.addPremises(), await g.addPremises()];
  await setup.close();
  const firstTime = Date.now() - 86_400_000;
  let count = 0;
  return () => {
    count += 1;
    const { premises, operator } = places[count % places.length];
    const at = new Date(firstTime + count * 2 - (count % 5 === 0 ? 101 : 0)).toISOString();
    const general = 60 + (count % 81) / 2;
    const basic = count % 4 === 0 ? { B01: 'correction' } : {};
    const body = submission(g, { premisesId: premises.id, general, basic, at });
    return { id: randomUUID(), general, operator, body };
  };
}

const send = (server, { id, operator, body }) => server.as(operator).post(submitPath(id), body);
const totalsOf = (jobs) => jobs.map(({ id, general }) => `${id} ${general}`).sort();

/** Sends until the server, killed after `quota` replies, stops answering. */
async function loadUntilKilled(server, nextJob, quota) {
  const acknowledged = [];
  const unanswered = [];
  async function sender() {
    for (;;) {
      const job = nextJob();
      const reply = await send(server, job).catch(() => null);
      if (!reply) return unanswered.push(job);
      assert.equal(reply.status, 200, reply.body.message);
      if (acknowledged.push(job) === quota) await server.stop('SIGKILL');
    }
  }
  await Promise.all(Array.from({ length: SENDERS }, sender));
  return { acknowledged, unanswered };
}

async function inspect(site) {
  const { db, close } = await site.open();
  await assertSound(db);
  return storedTotals(db).finally(close);
}

testOnEachEngine(`${ROUNDS} rounds of kill -9 lose and double nothing`, async (t, engine) => {
  const site = await createSite(t, engine);
  const nextJob = await submissionSource(site);
  const delivered = [];
  let server = await site.serve();
  for (let round = 0; round < ROUNDS; round += 1) {
    const quota = 20 + ((round * 37) % 60);
    const { acknowledged, unanswered } = await loadUntilKilled(server, nextJob, quota);
    delivered.push(...acknowledged);
    // The server is first to open the database, so that it is the one that must recover.
    server = await site.serve();
    const stored = new Set(await inspect(site));
    assert.deepEqual(
      totalsOf(delivered).filter((entry) => !stored.has(entry)),
      [],
    );

    for (const job of unanswered) assert.equal((await send(server, job)).status, 200);
    delivered.push(...unanswered);
  }
  assert.deepEqual(await inspect(site), totalsOf(delivered));
  t.diagnostic(`${delivered.length} submissions, each stored once`);
});
