import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeReport } from '../../../server/test/support/reports.js';
import scenes, { freezeClock, later } from './scene.js';

const scene = scenes();

const minutesPass = (t) => t.mock.timers.tick(3 * 60_000);

/** As when a phone's battery runs out in a basement. */
function restartWithClockReset(phone, tab) {
  tab.kill();
  Object.assign(phone, { network: 'down', clockErrorMs: Date.UTC(2000, 0) - Date.now() });
  return phone.open();
}

async function reconnect(t, phone, tab) {
  later(t);
  phone.network = 'up';
  await tab.sync();
}

async function latestResult({ officer, premises }) {
  const { body } = await officer.get(`/api/premises/${premises.id}`);
  return [body.lastTotal, body.lastEligible];
}

test('an evaluation failed after a clock reset is not hidden behind an older pass', async (t) => {
  freezeClock(t);
  const { g, device, begin, answers } = await scene();
  const phone = device(g.officer);
  const before = await phone.open();
  minutesPass(t);
  await before.send(begin(before, { answers: answers({ general: 95 }) }));
  later(t);
  await before.sync();

  const tab = await restartWithClockReset(phone, before);
  await tab.send(begin(tab, { answers: answers({ general: 60 }) }));
  await reconnect(t, phone, tab);
  assert.deepEqual(await latestResult(g), [60, false]);
});

test('a clock reset does not redate an evaluation that was already waiting', async (t) => {
  freezeClock(t);
  const { g, device, begin, answers } = await scene();
  const phone = device(g.officer);
  const before = await phone.open();
  phone.network = 'down';
  minutesPass(t);
  await makeReport(g, { type: 'consulting', general: 95 });
  minutesPass(t);
  await before.send(begin(before, { answers: answers({ general: 60 }) }));

  await reconnect(t, phone, await restartWithClockReset(phone, before));
  assert.deepEqual(await latestResult(g), [60, false]);
});

test('after a clock reset, answers given offline still beat the older copy on the server', async (t) => {
  freezeClock(t);
  const { device, begin } = await scene();
  const phone = device();
  const before = await phone.open();
  minutesPass(t);
  const id = begin(before);
  before.answer(id, 'B01', { verdict: 'compliant' });
  await before.sync();
  phone.network = 'down';
  minutesPass(t);
  before.answer(id, 'B02', { verdict: 'noncompliant' });
  await before.sync();

  const tab = await restartWithClockReset(phone, before);
  await reconnect(t, phone, tab);
  const { content, copies, onServer } = tab.read(id);
  assert.deepEqual([content.answers.length, copies, onServer], [2, [], true]);
});
