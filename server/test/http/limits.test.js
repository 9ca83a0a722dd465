import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ITEM_TEXT_FIELDS } from '../../../rules/checklists/itemTexts.js';
import { CHECKLIST_TEXT_LIMIT } from '../../../rules/checklists/schemas.js';
import { dayInZone } from '../../../rules/calendar.js';
import { DAILY_WRITE_MEGABYTES, NOTE_LIMIT, TEMPLATE_ITEM_LIMIT } from '../../../rules/limits.js';
import { onEachEngine } from '../support/engines.js';
import { eventually } from '../support/eventually.js';
import { listenAs } from '../support/liveSocket.js';
import { createSite } from '../support/processes.js';
import { submission, submitPath } from '../support/reports.js';
import { openServer } from '../support/server.js';

onEachEngine("an account's writes", (server) => {
  const draftPath = () => `/api/assessments/${randomUUID()}`;
  const countOf = async (actor, day, kilobytes) =>
    server.db.insertInto('dailyWrites').values({ userId: actor.user.id, day, kilobytes }).execute();
  const LIMIT = DAILY_WRITE_MEGABYTES * 1024;

  test('stop for the day at the limit, while it reads on and others write', async () => {
    const g = await server.government();
    await countOf(g.operator, dayInZone(Date.now(), g.timeZone), LIMIT - 1100);
    await countOf(g.officer, '2020-01-01', LIMIT);
    const body = submission(g);
    for (const answer of body.answers) answer.note = '가'.repeat(NOTE_LIMIT);
    let [reply, sent] = [{ status: 200 }, 0];
    for (; reply.status === 200 && sent < 100; sent += 1)
      reply = await g.operator.put(draftPath(), body);

    assert.deepEqual([reply.status, reply.body.error], [429, 'writeLimit']);
    assert.ok(reply.headers['retry-after'] > 0 && reply.headers['retry-after'] <= 86_400);
    const kilobytes = Buffer.byteLength(JSON.stringify(body)) / 1024;
    assert.ok(Math.abs(sent - 1 - 1100 / kilobytes) <= 1, `${sent} of ${kilobytes} kB`);
    const stored = server.db
      .selectFrom('dailyWrites')
      .selectAll()
      .where('userId', '=', g.operator.user.id);
    assert.ok((await stored.executeTakeFirst()).kilobytes > LIMIT - 100, 'a restart would forget');
    assert.equal((await g.operator.get('/api/assessments')).status, 200);
    assert.equal((await g.officer.put(draftPath(), { ...body, type: 'followUp' })).status, 200);
  });
});

test('a checklist and its answers, at their limits in Korean, are taken', async (t) => {
  const { government, close } = await openServer({ timed: true });
  t.after(close);
  const g = await government();
  const length = Math.floor(
    CHECKLIST_TEXT_LIMIT / TEMPLATE_ITEM_LIMIT / 3 / ITEM_TEXT_FIELDS.length,
  );
  const texts = Object.fromEntries(ITEM_TEXT_FIELDS.map((name) => [name, '위'.repeat(length)]));
  const items = Array.from({ length: TEMPLATE_ITEM_LIMIT }, (_, index) => ({
    ...{ code: `N${index}`, ...texts, translations: { en: texts, ko: texts } },
    ...(index < 100 ? { area: 'general', maxScore: 1 } : { area: 'basic' }),
  }));
  const published = await g.lead.post('/api/admin/templates', { items });
  assert.equal(published.status, 200);
  const longer = items.map((item) => ({ ...item, title: item.title.repeat(2) }));
  const refused = await g.lead.post('/api/admin/templates', { items: longer });
  assert.deepEqual(refused.body.fields, { items: 'checklistTooLong' });
  const body = submission({ ...g, template: published.body });
  for (const answer of body.answers) answer.note = '🍜'.repeat(NOTE_LIMIT);
  assert.equal((await g.operator.post(submitPath(), body)).status, 200);

  const answers = Array.from({ length: 200_000 }, () => ({}));
  assert.equal((await g.operator.post(submitPath(), { ...body, answers })).status, 413);
});

test('an account has 20 sockets at most, and a closed one makes room', async (t) => {
  const { app, government, close } = await openServer();
  t.after(close);
  const g = await government();
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const open = await Promise.all(Array.from({ length: 20 }, () => listenAs(url, g.operator)));
  await assert.rejects(listenAs(url, g.operator), /1013/);
  await listenAs(url, g.officer);
  open[0].socket.close();
  await eventually(() => listenAs(url, g.operator));
});

test('the access log says who asked for what, without queries or contents', async (t) => {
  const site = await createSite(t, 'SQLite');
  const g = await (await site.open()).government();
  const server = await site.serve();
  await server.as(g.officer).get('/api/premises?q=secret');
  await server.as().post('/auth/login', { loginId: 'secret', password: 'secret' });
  await server.stop();

  const folder = join(site.dataDir, 'logs');
  const log = readFileSync(join(folder, readdirSync(folder)[0]), 'utf8');
  const entries = log
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual(
    entries.map(({ address, userId, method, path, status }) => [
      address,
      userId,
      method,
      path,
      status,
    ]),
    [
      ['127.0.0.1', g.officer.user.id, 'GET', '/api/premises', 200],
      ['127.0.0.1', undefined, 'POST', '/auth/login', 401],
    ],
  );
  assert.doesNotMatch(log, /secret|eyJ/);
});
