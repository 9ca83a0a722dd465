import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeReport } from '../../../server/test/support/reports.js';
import scenes, { freezeClock, later } from './scene.js';

const scene = scenes();

test('a clock that is reset offline does not hide a failed evaluation behind an older one', async (t) => {
  freezeClock(t);
  const { g, device, begin, answers } = await scene();
  await makeReport(g, { type: 'followUp', general: 95 });
  later(t);
  const phone = device(g.officer);
  (await phone.open()).kill();

  Object.assign(phone, { network: 'down', clockErrorMs: Date.UTC(2000, 0) - Date.now() });
  const tab = await phone.open();
  const id = begin(tab, { answers: answers({ general: 60 }) });
  await tab.send(id);
  later(t);
  phone.network = 'up';
  await tab.sync();
  const { body } = await g.officer.get(`/api/premises/${g.premises.id}`);
  assert.deepEqual([body.lastTotal, body.lastEligible], [60, false]);
});
