import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { sql } from 'kysely';
import { eventually } from '../support/eventually.js';
import { listenAs } from '../support/liveSocket.js';
import { createSite, testOnEachEngine } from '../support/processes.js';
import { makeReport, submission, submitPath } from '../support/reports.js';
import { assertSound } from '../support/soundness.js';

const CLIENTS = Number(process.env.DROPPED_CLIENTS ?? 40);

/** A submit of which the server has the headers and half the body. */
async function halfSent(server, g) {
  const body = Buffer.from(JSON.stringify(submission(g, { at: uniqueTime() })));
  const headers = {
    authorization: `Bearer ${g.operator.accessToken}`,
    'content-type': 'application/json',
    'content-length': body.length,
    expect: '100-continue',
  };
  const request = httpRequest(server.url + submitPath(), { method: 'POST', headers, agent: false });
  const reply = new Promise((resolve) => request.on('response', resolve).on('error', resolve));
  await once(request, 'continue');
  request.write(body.subarray(0, 1000));
  const finish = () => new Promise((resolve) => request.end(body.subarray(1000), resolve));
  return { finish, reply, drop: () => request.destroy() };
}

let hoursIn = 0;
const uniqueTime = () => new Date(Date.UTC(2026, 0, 1, hoursIn++)).toISOString();

async function servedGovernment(t, engine) {
  const site = await createSite(t, engine);
  const { db, government } = await site.open();
  return { db, g: await government(), server: await site.serve() };
}

testOnEachEngine('dropped connections hold nothing open', async (t, engine) => {
  const { db, g, server } = await servedGovernment(t, engine);
  const submitAsUsual = () => makeReport(g, { by: server.as(g.operator), at: uniqueTime() });
  const clients = await Promise.all(Array.from({ length: CLIENTS }, () => halfSent(server, g)));
  await submitAsUsual();

  // Half leave in mid-body, and half while the server is at work on what they sent.
  await Promise.all(clients.map(({ finish, drop }, n) => (n % 2 ? drop() : finish().then(drop))));
  await submitAsUsual();
  // On SQLite this transaction begins only if no other is open.
  await db.transaction().execute(async (trx) => engine === 'SQLite' && assertSound(trx));
  if (engine === 'PostgreSQL') {
    const open = sql`select pid from pg_stat_activity
      where datname = current_database() and xact_start is not null and pid != pg_backend_pid()`;
    await eventually(async () => assert.deepEqual((await open.execute(db)).rows, []));
    await assertSound(db);
  }
  assert.doesNotMatch(server.output(), /A request failed/);
});

testOnEachEngine('shutting down finishes the requests in hand', async (t, engine) => {
  const { db, g, server } = await servedGovernment(t, engine);
  const live = await listenAs(server.url, g.officer);
  const { finish, reply } = await halfSent(server, g);
  const stopped = server.stop('SIGTERM');
  await live.closed;
  await finish();
  assert.equal((await reply).statusCode, 200);
  assert.equal(await stopped, 0);
  await assertSound(db);
});
