import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import starter from '../../../server/checklists/starter.js';
import scenes, { scoreOf } from './scene.js';

const scene = scenes();
const items = starter
  .filter(({ code }) => code === 'B01' || code === 'G14')
  .map((item) => (item.area === 'general' ? { ...item, maxScore: 100 } : item));

// Never edit or regenerate a fixture: users' devices hold the same, and every release must open it.
async function storeOf(name, g) {
  const text = await readFile(new URL(`./fixtures/${name}.json`, import.meta.url), 'utf8');
  const own = text
    .replaceAll('USER_ID', g.officer.user.id)
    .replaceAll('PREMISES_ID', g.premises.id);
  return new Map(
    Object.entries(JSON.parse(own)).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

test('a device store of format 1 opens whole, and its work is sent', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.UTC(2027, 5, 1) });
  const { g, device, totals, records } = await scene({ items });
  const photo = {
    name: 'photo',
    deliver: ({ id }, server) => server.get('/api/health').then(() => ({ id })),
  };
  const tablet = device(g.officer, { kinds: [photo] });
  Object.assign(tablet, { network: 'down', stored: await storeOf('device-format-1', g) });
  const tab = await tablet.open();

  assert.deepEqual(Object.fromEntries(tab.entries().map(({ id, state }) => [id, state])), {
    draft: 'draft',
    overtaken: 'draft',
    amending: 'draft',
    queued: 'queued',
    photo: 'queued',
    refused: 'refused',
    closed: 'closed',
    discarding: 'discarding',
  });
  const { content } = tab.read('draft');
  assert.deepEqual(
    [content.premisesName, content.answers[0].note],
    ['한빛식당', '보건증 만료 1명'],
  );
  assert.equal(scoreOf(tab.read('overtaken').copies[0]), 70);
  assert.equal(scoreOf(tab.read('closed')), 60);
  assert.equal(tab.read('amending').content.findings, '후드 필터에 기름때');
  assert.deepEqual([...tab.photoIdsInUse()], ['photo']);

  tablet.network = 'up';
  await tab.sync();
  assert.deepEqual([await totals(), (await records()).length], [[82], 1]);
  assert.equal(tab.read('photo').ending, 'sent');
  assert.equal(scoreOf({ content: (await g.officer.get('/api/assessments/draft')).body }), 7.5);
});

test('a device store of format 2 keeps its signatures, things to do and deliveries', async (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.UTC(2027, 5, 2) });
  const { g, device, totals, records, restorePoint } = await scene({ items });
  const restore = await restorePoint();
  const tablet = device(g.officer);
  tablet.network = 'down';
  tablet.stored = await storeOf('device-format-2', g);
  tablet.delivered = await storeOf('deliveries-format-2', g);
  const tab = await tablet.open();
  assert.equal(scoreOf(tab.read('unfinished')), 7.5);

  await restore({ keepSignIns: true });
  tablet.network = 'up';
  await tab.sync();
  await tab.fireTimers();
  assert.deepEqual(await totals(), [82, 90]);
  assert.equal((await g.lead.get('/api/reports/signed')).body.officerSignature.kind, 'typed');
  assert.deepEqual(
    (await records())[0].thingsToDo.map(({ text }) => text),
    ['후드 필터 교체'],
  );
  assert.equal(
    scoreOf({ content: (await g.officer.get('/api/assessments/unfinished')).body }),
    7.5,
  );
});

test('an entry of a later format, or a damaged one, is left alone and stops nothing', async () => {
  const { g, device, begin, answers, totals } = await scene();
  const phone = device();
  const foreign = [
    [`work:${g.operator.user.id}:later`, '{"format":2,"id":"later"}'],
    [`work:${g.operator.user.id}:damaged`, '{"format":1,"id'],
  ];
  phone.stored = new Map(foreign);
  const tab = await phone.open();
  await tab.send(begin(tab, { answers: answers({ general: 82 }) }));
  await tab.sync();
  assert.deepEqual([await totals(), phone.kept()], [[82], foreign]);
});
