import assert from 'node:assert/strict';
import { test } from 'node:test';
import { submission, submitPath } from '../../../server/test/support/reports.js';
import { settled } from './device.js';
import scenes, { freezeClock, later, scoreOf } from './scene.js';

const scene = scenes();
const YEAR_MS = 365 * 86_400_000;

async function queuedOffline({ device, begin, answers }, account) {
  const phone = device(account);
  const tab = await phone.open();
  phone.network = 'down';
  const id = begin(tab, { answers: answers({ general: 82 }) });
  await tab.send(id);
  await tab.sync();
  return { phone, tab, id };
}

test('dying at any write of Submit leaves a whole draft or one submission', async () => {
  const survivors = [];
  for (const writes of [0, 1, 2]) {
    const { device, begin, answers, totals } = await scene();
    const phone = device();
    const tab = await phone.open();
    const id = begin(tab, { answers: answers({ general: 82 }) });
    await tab.sync();

    phone.writesUntilDeath = writes;
    tab.send(id);
    await tab.sync();
    tab.kill();
    const left = phone.kept().map(([, text]) => JSON.parse(text));
    survivors.push(left.map(({ state }) => state).join());
    left.forEach(({ content }) => assert.deepEqual(content.answers, answers({ general: 82 })));

    const restarted = await phone.open();
    await restarted.send(id);
    await restarted.sync();
    assert.deepEqual([await totals(), phone.kept().length], [[82], 0]);
  }
  assert.deepEqual(survivors, ['draft', 'queued', '']);
});

test('starting premises B leaves B blank and A intact', async () => {
  const { g, device, begin } = await scene();
  const tablet = device(g.officer);
  const tab = await tablet.open();
  const a = begin(tab);
  tab.answer(a, 'G14', { score: 8 });
  const { premises } = await g.addPremises({ name: 'Second Kitchen' });
  const b = begin(tab, { premises });
  await settled();

  const restarted = await tablet.open();
  assert.deepEqual(restarted.read(b).content.answers, []);
  assert.equal(scoreOf(restarted.read(a)), 8);
});

test('ten identical submits, the first reply lost, make one report', async () => {
  const s = await scene();
  const { phone, tab, id } = await queuedOffline(s);
  phone.network = 'losesReplies';
  const body = submission(s.g, { general: 82 });
  const repeats = Array.from({ length: 9 }, () => s.g.operator.post(submitPath(id), body));
  const [replies] = await Promise.all([Promise.all(repeats), tab.sync()]);
  assert.deepEqual(
    replies.map((reply) => reply.body.id),
    Array(9).fill(id),
  );
  assert.equal(tab.read(id).state, 'queued');

  phone.network = 'up';
  await tab.fireTimers();
  assert.deepEqual([tab.read(id).ending, await s.totals()], ['sent', [82]]);
});

test('a second tab that never heard of the first one’s Submit keeps its answers', async () => {
  for (const network of ['up', 'down']) {
    const { device, begin, answers, totals } = await scene();
    const computer = device();
    const first = await computer.open();
    const id = begin(first, { answers: answers({ general: 82 }) });
    await first.sync();
    const second = await computer.open();

    computer.network = network;
    await first.send(id);
    await first.sync();
    await second.send(id, { answers: answers({ general: 78 }) });
    computer.network = 'up';
    await second.sync();
    assert.deepEqual(await totals(), [82]);
    assert.deepEqual(
      [second.read(id).state, second.read(id).ending],
      ['closed', network === 'up' ? 'elsewhere' : 'alreadySubmitted'],
    );

    await second.send(second.carryOn(id));
    await second.sync();
    assert.deepEqual([(await totals()).sort(), computer.kept().length], [[78, 82], 0]);
  }
});

test('a draft stays on its version when the next one lowers a maximum', async () => {
  const { g, device, begin, answers } = await scene();
  const tab = await device().open();
  const id = begin(tab, { answers: answers() });
  tab.answer(id, 'G14', { score: 8 });
  await tab.sync();

  const change = { G14: -5, G01: 5 };
  const items = g.template.items.map((item) => ({
    ...item,
    maxScore: item.maxScore + (change[item.code] ?? 0),
  }));
  assert.equal((await g.lead.post('/api/admin/templates', { items })).body.version, 2);
  await tab.send(id);
  await tab.sync();
  const { body } = await g.operator.get(`/api/reports/${id}`);
  assert.deepEqual([body.templateVersion, body.total], [1, 98]);
});

for (const moment of ['before it went offline', 'while it was offline']) {
  test(`a phone set to 2035 ${moment} loses to a later edit`, async (t) => {
    freezeClock(t);
    const { g, device, begin } = await scene();
    const phone = device();
    if (moment.startsWith('before')) phone.clockErrorMs = 9 * YEAR_MS;
    const onPhone = await phone.open();
    const id = begin(onPhone);
    await onPhone.sync();
    const onComputer = await device().open();

    Object.assign(phone, { network: 'down', clockErrorMs: 9 * YEAR_MS });
    later(t);
    onPhone.answer(id, 'G14', { score: 3 });
    await onPhone.fireTimers();
    later(t);
    onComputer.answer(id, 'G14', { score: 9 });
    await onComputer.sync();
    later(t);
    phone.network = 'up';
    await onPhone.fireTimers();

    const entry = onPhone.read(id);
    assert.deepEqual([scoreOf(entry), scoreOf(entry.copies[0])], [9, 3]);
    const { body } = await g.operator.get(`/api/assessments/${id}`);
    const times = [body.startedAt, body.updatedAt, entry.updatedAt, entry.copies[0].updatedAt];
    assert.deepEqual(
      times.filter((time) => Date.parse(time) > Date.now()),
      [],
    );
  });
}

test('work goes on while the token expires offline, and is sent once', async (t) => {
  freezeClock(t);
  const s = await scene();
  const { phone, tab } = await queuedOffline(s);
  t.mock.timers.tick(3 * 3_600_000);
  await tab.send(s.begin(tab, { answers: s.answers({ general: 90 }) }));

  Object.assign(phone, { network: 'up', requests: [] });
  await tab.fireTimers();
  assert.ok(phone.requests.includes('POST /auth/refresh'));
  const { items } = await tab.api.get('/api/reports');
  assert.deepEqual(
    items.map(({ total }) => total),
    [90, 82],
  );
});

test('a refresh that fails or loses its reply keeps the sign-in and the outbox', async () => {
  const s = await scene();
  const { phone, tab, id } = await queuedOffline(s);
  tab.kill();
  for (const network of ['lateRequests', 'proxyFails', 'losesReplies', 'portal']) {
    phone.network = (call) => (call === 'POST /auth/refresh' ? network : 'up');
    const restarted = await phone.open();
    assert.equal(restarted.api.user().id, s.g.operator.user.id);
    assert.equal(restarted.read(id).state, 'queued');
    restarted.kill();
  }
  phone.network = 'up';
  await phone.release();
  await phone.open();
  assert.deepEqual(await s.totals(), [82]);
});

test('the next user of a device neither sees nor sends the first one’s work', async () => {
  const s = await scene();
  const { phone, tab, id } = await queuedOffline(s, s.g.officer);
  await tab.api.signOut();
  phone.network = 'up';
  await tab.api.signIn(s.g.lead.loginId, s.g.lead.password);
  await tab.sync();
  assert.deepEqual((await phone.open()).entries(), []);
  assert.deepEqual(await s.totals(), []);

  await tab.api.signIn(s.g.officer.loginId, s.g.officer.password);
  await phone.open();
  assert.equal((await s.g.lead.get(`/api/reports/${id}`)).body.authorId, s.g.officer.user.id);
});

test('work stays queued until a valid reply names its id', async () => {
  const s = await scene();
  const { phone, tab, id } = await queuedOffline(s);
  for (const network of ['portal', 'proxyRefuses', 'strangeJson']) {
    phone.network = network;
    await tab.sync();
    assert.deepEqual([tab.read(id).state, tab.store.getState().delays[id]], ['queued', 'badReply']);
  }
  phone.network = 'up';
  await tab.sync();
  assert.deepEqual(await s.totals(), [82]);
});

for (const storageFault of ['full', 'blocked']) {
  test(`with storage ${storageFault}, older drafts are intact and online use works`, async () => {
    const { device, begin, answers, totals } = await scene();
    const phone = device();
    const tab = await phone.open();
    const older = begin(tab, { answers: answers({ general: 60 }) });
    await tab.sync();
    const before = new Map(phone.stored);

    phone.storageFault = storageFault;
    const id = begin(tab, { answers: answers({ general: 82 }) });
    assert.equal(await tab.send(id), false);
    assert.equal(tab.store.getState().unstored[id], true);
    await tab.sync();
    assert.deepEqual([await totals(), phone.stored], [[82], before]);

    tab.answer(older, 'G14', { score: 1 });
    await tab.fireTimers();
    phone.storageFault = null;
    await tab.fireTimers();
    assert.equal(tab.store.getState().unstored[older], false);
    phone.network = 'down';
    assert.equal(scoreOf((await phone.open()).read(older)), 1);
  });
}

test('a timer delivers, with no word that the connection is back', async (t) => {
  freezeClock(t);
  const s = await scene();
  const { phone, tab } = await queuedOffline(s);
  const waits = [];
  for (let round = 0; round < 6; round += 1) {
    waits.push(...[...tab.timers].map(({ ms }) => ms / 1000));
    await tab.fireTimers();
  }
  assert.deepEqual(waits, [2, 4, 8, 16, 30, 30]);

  phone.network = 'up';
  await tab.fireTimers();
  assert.deepEqual([await s.totals(), tab.timers.size], [[82], 0]);
});

test('one refused item of six holds up none, and can be mended', async () => {
  const { device, begin, answers, totals } = await scene();
  const phone = device();
  const tab = await phone.open();
  const ids = [81, 82, 83, 84, 85, 86].map((general) =>
    begin(tab, { answers: answers({ general }) }),
  );
  tab.answer(ids[1], 'G14', { note: 'x'.repeat(501) });
  await Promise.all(ids.map((id) => tab.send(id)));
  await tab.sync();
  assert.deepEqual((await totals()).sort(), [81, 83, 84, 85, 86]);
  assert.deepEqual(Object.values(tab.read(ids[1]).refusal.fields), ['textTooLong']);

  await tab.reopen(ids[1]);
  tab.answer(ids[1], 'G14', { note: 'Shorter' });
  await tab.send(ids[1]);
  await tab.sync();
  assert.deepEqual((await totals()).sort(), [81, 82, 83, 84, 85, 86]);
});
