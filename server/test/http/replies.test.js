import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';
import { object, requireReplySchemas, text } from '../../http/replies.js';
import { fillWithEveryRecord } from '../support/everyRecord.js';
import { createSite, testOnEachEngine } from '../support/processes.js';
import { checkReplies } from '../support/replyCheck.js';
import { submission, submitPath } from '../support/reports.js';

test('a route needs a reply schema, and tests fail on one that drops or changes a value', async () => {
  const app = Fastify();
  requireReplySchemas(app);
  checkReplies(app);
  assert.throws(() => app.get('/bare', () => ({})), /GET \/bare has no schema.reply/);
  app.post('/echo', { schema: { reply: object({ name: text }) } }, ({ body }) => body);
  const statusOf = async (body) => (await app.inject().post('/echo').body(body)).statusCode;
  assert.equal(await statusOf({ name: 'Mill' }), 200);
  assert.equal(await statusOf({ name: 'Mill', phone: '1' }), 500);
  assert.equal(await statusOf({ name: null }), 500);
});

testOnEachEngine('a running process outlives new columns, and sends none', async (t, engine) => {
  const site = await createSite(t, engine);
  const older = await site.serve();
  const { db, government } = await site.open();
  const g = await government();
  const reads = await fillWithEveryRecord(g);
  const appointment = (await g.officer.get('/api/appointments')).body.items[0];

  async function useEverything() {
    const replies = [await older.as(g.operator).post(submitPath(), submission(g))];
    for (const { member, url } of reads) replies.push(await older.as(g[member]).get(url));
    assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([200]));
    const stale = { status: 'confirmed', startsAt: '2001-01-01T00:00:00Z' };
    const refused = await older
      .as(g.operator)
      .post(`/api/appointments/${appointment.id}/status`, stale);
    assert.equal(refused.body.current.id, appointment.id);
    return JSON.stringify([...replies, refused]);
  }
  await useEverything();
  for (const { name } of await db.introspection.getTables()) {
    const secret = (column) => column.defaultTo('not for callers');
    await db.schema.alterTable(name).addColumn('added', 'text', secret).execute();
  }
  assert.doesNotMatch(await useEverything(), /not for callers/);
});
