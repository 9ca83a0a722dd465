import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sessionBody } from '../../../server/test/support/consulting.js';
import { settled } from './device.js';
import scenes, { freezeClock, later, scoreOf } from './scene.js';

const scene = scenes();

/** One draft, in which the phone has scored 3, open on a phone and a computer. */
async function onTwoDevices(t) {
  freezeClock(t);
  const s = await scene();
  const phone = s.device();
  const onPhone = await phone.open();
  const id = s.begin(onPhone);
  onPhone.answer(id, 'G14', { score: 3 });
  await onPhone.fireTimers();
  const onComputer = await s.device().open();
  later(t);
  return { ...s, id, phone, onPhone, onComputer };
}

test('an answer leaves the other answers as they were, and does not count as a replacement', async () => {
  const { device, begin, answers } = await scene();
  const tab = await device().open();
  const id = begin(tab, { answers: answers() });
  const before = tab.read(id).content.answers;
  tab.answer(id, 'G14', { score: 3 });
  await tab.sync();
  const changed = tab.read(id).content.answers.filter((answer) => !before.includes(answer));
  assert.deepEqual(
    changed.map(({ itemCode }) => itemCode),
    ['G14'],
  );
  assert.deepEqual(tab.store.getState().revisions, {});
});

test('what the server would refuse stays on the device, and the rest is saved', async () => {
  const { g, device, begin } = await scene();
  const phone = device();
  const tab = await phone.open();
  const id = begin(tab);
  const note = `\u0000${'😀'.repeat(600)}`;
  tab.answer(id, 'G14', { score: 8, note, correctBy: '0002-01-01' });
  tab.edit(id, { local: { G01: '7,5,0' } });
  await tab.sync();

  const { body } = await g.operator.get(`/api/assessments/${id}`);
  assert.deepEqual(body.answers, [{ itemCode: 'G14', score: 8, note: '😀'.repeat(500) }]);
  const { content, copies, onServer } = (await phone.open()).read(id);
  assert.deepEqual([content.answers[0].note, content.local], [note, { G01: '7,5,0' }]);
  assert.deepEqual([copies, onServer], [[], true]);
});

test('a form’s own notes do not make a draft the later one', async (t) => {
  const { id, onPhone, onComputer } = await onTwoDevices(t);
  onComputer.answer(id, 'G14', { score: 9 });
  await onComputer.sync();
  later(t);
  onPhone.edit(id, { local: { step: 'general' } });
  await onPhone.sync();
  assert.equal(scoreOf(onPhone.read(id)), 9);
});

test('submitting lets the conflict copy go, so that its photos stop counting', async (t) => {
  const { id, onPhone, onComputer, answers } = await onTwoDevices(t);
  onPhone.answer(id, 'G14', { score: 4 });
  later(t);
  onComputer.edit(id, { answers: answers() });
  await onComputer.sync();
  await onPhone.sync();
  await onPhone.send(id);
  const { type, entry } = onPhone.events.at(-1);
  assert.deepEqual([type, scoreOf(entry.copies[0])], ['discarded', 4]);
});

test('a submission older than the stored draft waits for the user’s choice', async (t) => {
  const { id, onPhone, onComputer, answers, totals } = await onTwoDevices(t);
  onPhone.edit(id, { answers: answers({ general: 82 }) });
  later(t);
  onComputer.answer(id, 'G14', { score: 9 });
  await onComputer.sync();
  later(t);
  await onPhone.send(id);
  await onPhone.sync();
  assert.deepEqual([onPhone.read(id).refusal.error, await totals()], ['staleDraft', []]);

  await onPhone.sendAgain(id);
  await onPhone.sync();
  await onComputer.sync();
  assert.deepEqual(await totals(), [82]);
  assert.deepEqual([onComputer.read(id).state, scoreOf(onComputer.read(id))], ['closed', 9]);
});

test('a draft that was finished elsewhere, with all its answers, leaves quietly', async (t) => {
  const { id, phone, onPhone, onComputer, answers } = await onTwoDevices(t);
  await onComputer.send(id, { answers: answers({ extras: { G14: { score: 3 } } }) });
  await onComputer.sync();
  await onPhone.sync();
  assert.deepEqual([onPhone.read(id).state, phone.kept().length], ['done', 0]);
});

test('a draft discarded elsewhere stays discarded, and edits made here can be carried on', async (t) => {
  const { g, id, onPhone, onComputer } = await onTwoDevices(t);
  await onComputer.discard(id);
  await onComputer.sync();
  onPhone.answer(id, 'G14', { score: 4 });
  await onPhone.sync();
  assert.deepEqual([onPhone.read(id).state, onPhone.read(id).ending], ['closed', 'discarded']);

  const next = onPhone.carryOn(id);
  await onPhone.sync();
  const { items } = (await g.operator.get('/api/assessments')).body;
  assert.deepEqual(
    items.map((content) => [content.id, scoreOf({ content })]),
    [[next, 4]],
  );
});

test('a tab’s late bookkeeping cannot undo another tab’s newer edit', async (t) => {
  const { id, phone, onPhone } = await onTwoDevices(t);
  const [[key, older]] = phone.kept();
  onPhone.answer(id, 'G14', { score: 7 });
  await settled();
  phone.stored.set(key, older);
  await onPhone.load();
  assert.equal(scoreOf(JSON.parse(phone.stored.get(key))), 7);
});

test('a consulting record is sent only by Save, and a late retry never undoes its amendment', async (t) => {
  freezeClock(t);
  const { g, device, records } = await scene();
  const tablet = device(g.officer);
  const tab = await tablet.open();
  const id = tab.begin('consulting', sessionBody(g.premises, { findings: 'First' }));
  await tab.sync();
  assert.deepEqual(await records(), []);

  tablet.network = 'lateRequests';
  await tab.send(id);
  await tab.sync();
  later(t);
  tab.begin('consulting', {}, id);
  tab.edit(id, { findings: 'Amended' });
  const findings = async () => (await records()).map((record) => record.findings);
  tablet.network = 'up';
  await tab.sync();
  assert.deepEqual(await findings(), ['First']);

  await tab.send(id);
  await tab.sync();
  await tablet.release();
  assert.deepEqual([await findings(), tablet.kept().length], [['Amended'], 0]);
});

test('discarding an amendment keeps the saved record that still waits', async () => {
  const { g, device, records } = await scene();
  const tab = await device(g.officer).open();
  const id = tab.begin('consulting', sessionBody(g.premises, { findings: 'First' }));
  await tab.send(id);
  tab.begin('consulting', {}, id);
  tab.edit(id, { findings: 'Second thoughts' });
  await tab.discard(id);
  await tab.sync();
  assert.deepEqual(
    (await records()).map(({ findings }) => findings),
    ['First'],
  );
});

test('a job that hangs holds up no report, and named photos are known until let go', async () => {
  const { g, device, begin, answers, totals } = await scene();
  const stuck = { name: 'photo', changed: 'photos', deliver: () => new Promise(() => {}) };
  const tab = await device(g.operator, { kinds: [stuck] }).open();
  await tab.queue('photo', { premisesId: g.premises.id }, 'hood');
  const withPhoto = (photoId) => answers({ extras: { G14: { photoIds: [photoId] } } });
  const [sent, dropped] = ['hood', 'sink'].map((name) => begin(tab, { answers: withPhoto(name) }));
  await tab.send(sent);
  assert.deepEqual([...tab.photoIdsInUse()], ['hood', 'sink']);

  await tab.discard(dropped);
  assert.equal(tab.events.at(-1).type, 'discarded');
  await tab.sync();
  assert.deepEqual([await totals(), [...tab.photoIdsInUse()]], [[100], []]);
  assert.equal(tab.read('hood').state, 'queued');
});
