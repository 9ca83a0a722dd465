import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { carryAnswers, itemDigests } from '../../../rules/assessments/carryOver.js';
import { makeAppointment } from '../../../server/test/support/appointments.js';
import { sessionBody } from '../../../server/test/support/consulting.js';
import { makeReport } from '../../../server/test/support/reports.js';
import { voidRecord } from '../../../server/test/support/voids.js';
import scenes, { freezeClock, later } from './scene.js';

const scene = scenes();
const DAY_MS = 24 * 60 * 60_000;
const KEEP = { keepSignIns: true };

const itemsAt = async (tab, path) => (await tab.api.get(path)).items;
const writes = ({ requests }) => requests.splice(0).filter((call) => /^PUT|submit$/.test(call));

test('after a restore a device sends what the server lacks, once, and nothing else', async (t) => {
  freezeClock(t);
  const { g, device, begin, answers, restorePoint } = await scene();
  const tablet = device(g.officer);
  let tab = await tablet.open();
  await tab.send(begin(tab, { answers: answers({ general: 90 }) }));
  const record = tab.begin('consulting', sessionBody(g.premises, { findings: 'First' }));
  await tab.send(record);
  const id = begin(tab, { answers: answers({ general: 82, extras: { G14: { score: 10 } } }) });
  await tab.sync();
  const restore = await restorePoint();

  later(t);
  tab.answer(id, 'G14', { score: 6 });
  await tab.send(id);
  tab.begin('consulting', tab.read(record).content, record);
  tab.edit(record, { findings: 'Amended' });
  await tab.send(record);
  await tab.sync();
  tab.kill();
  await restore(KEEP);
  writes(tablet);

  tab = await tablet.open();
  await tab.fireTimers();
  const totals = (await itemsAt(tab, '/api/reports')).map(({ total }) => total);
  const [{ findings }] = await itemsAt(tab, '/api/consulting-sessions');
  assert.deepEqual([totals, findings], [[78, 90], 'Amended']);
  assert.deepEqual([writes(tablet).length, tablet.kept()], [2, []]);

  tab = await tablet.open();
  await tab.fireTimers();
  assert.deepEqual([writes(tablet), tab.store.getState().resent], [[], 2]);
  await tab.dismissResent();
  assert.equal((await tablet.open()).store.getState().resent, 0);
});

test('a record is sent again though the restore took its appointment away', async (t) => {
  freezeClock(t);
  const { g, device, restorePoint } = await scene();
  const restore = await restorePoint();
  const { id: appointmentId } = await makeAppointment(g, { programme: 'cleaning' });
  const tablet = device(g.officer);
  let tab = await tablet.open();
  const record = tab.begin('consulting', sessionBody(g.premises, { appointmentId }));
  await tab.send(record);
  await tab.sync();
  tab.kill();
  await restore(KEEP);

  tab = await tablet.open();
  await tab.fireTimers();
  const [stored] = await itemsAt(tab, '/api/consulting-sessions');
  assert.deepEqual([stored?.id, stored?.appointmentId, tablet.kept()], [record, null, []]);
});

test('a copy of a voided report, sent again, does not hide a later failure', async (t) => {
  freezeClock(t);
  const { g, device, restorePoint } = await scene();
  const right = { ...g, ...(await g.addPremises()) };
  const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
  const misplaced = await makeReport(g, { type: 'followUp', general: 95, at: daysAgo(2) });
  await makeReport(right, { type: 'followUp', general: 60, at: daysAgo(1) });
  await voidRecord(g.lead, misplaced);
  const restore = await restorePoint();

  const tablet = device(g.officer);
  let tab = await tablet.open();
  const copy = { id: randomUUID(), premisesId: right.premises.id };
  await tab.api.post(`/api/reports/${misplaced.id}/copy`, copy);
  await tab.checkDrafts();
  await tab.send(copy.id);
  await tab.sync();
  tab.kill();
  await restore(KEEP);

  tab = await tablet.open();
  await tab.fireTimers();
  const { lastTotal, reportCount } = await tab.api.get(`/api/premises/${copy.premisesId}`);
  assert.deepEqual([lastTotal, reportCount], [60, 2]);
});

test('deliveries go after 14 days, and their photos give way to unsent work', async (t) => {
  freezeClock(t);
  const { device, begin, answers } = await scene();
  const photo = { name: 'photo', deliver: async ({ id }) => ({ id }) };
  const phone = device(undefined, { kinds: [photo] });
  const tab = await phone.open();
  await tab.send(begin(tab, { answers: answers() }));
  phone.photos.add('hood').add('unsent');
  await tab.queue('photo', {}, 'hood');
  await tab.sync();
  assert.deepEqual([phone.delivered.size, phone.photos.size], [2, 2]);

  await tab.makeRoom();
  assert.deepEqual([phone.delivered.size, [...phone.photos]], [1, ['unsent']]);
  for (const [days, kept] of [
    [13.9, 1],
    [0.2, 0],
  ]) {
    t.mock.timers.tick(days * DAY_MS);
    await phone.open();
    assert.equal(phone.delivered.size, kept);
  }
});

for (const namesId of [true, false]) {
  test(`an assessment is not scored on the checklist that took its number (${namesId ? 'by id' : 'by time'})`, async (t) => {
    freezeClock(t);
    const { g, device, begin, answers, restorePoint } = await scene();
    const [desk, phone] = [await device(g.lead).open(), device()];
    const tab = await phone.open();
    function publish(title) {
      later(t);
      const items = g.template.items.map((item) =>
        item.code === 'B01' ? { ...item, title } : item,
      );
      return desk.api.post('/api/admin/templates', { items });
    }
    // A backup is dated no earlier than its newest record, and the other tests' clocks ran ahead.
    t.mock.timers.tick(namesId ? 60_000 : 120_000);
    const restore = await restorePoint();
    const lost = await publish('Pests');
    phone.network = 'down';
    const given = answers({ extras: { B01: { verdict: 'noncompliant', note: 'Flies' } } });
    const templateId = namesId ? lost.id : undefined;
    const id = begin(tab, { answers: given, templateVersion: 2, templateId });
    await tab.send(id);
    later(t);
    await restore(KEEP);
    const current = await publish('Licence');
    assert.equal(current.version, 2);

    phone.network = 'up';
    await tab.sync();
    assert.equal(tab.read(id).refusal.error, 'otherChecklist');
    assert.deepEqual(await itemsAt(desk, '/api/reports'), []);

    const carried = carryAnswers(given, itemDigests(lost.items), current.items);
    assert.deepEqual(carried, {
      answers: [{ itemCode: 'B01', note: 'Flies', photoIds: undefined }, ...given.slice(1)],
      left: 1,
    });
  });
}
