import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sessionBody } from '../../../server/test/support/consulting.js';
import scenes, { freezeClock, later, scoreOf } from './scene.js';

const scene = scenes();

const decide = (g, designation) =>
  g.lead.put(`/api/premises/${g.premises.id}/designation`, { designation, reason: 'Decided' });

test('a refused draft keeps its reason while it is answered, until the server takes it', async (t) => {
  freezeClock(t);
  const { g, device, begin } = await scene();
  await decide(g, 'revoked');
  later(t);
  const tab = await device(g.officer).open();
  const id = begin(tab);
  await tab.sync();
  tab.answer(id, 'G14', { score: 3 });
  assert.equal(tab.read(id).refusal.error, 'notDesignated');

  await decide(g, 'designated');
  await tab.sync();
  assert.deepEqual([tab.read(id).refusal, tab.read(id).onServer], [null, true]);
});

test('a submission that lost to a later draft learns when that draft is submitted', async (t) => {
  freezeClock(t);
  const { device, begin, answers, totals } = await scene();
  const onPhone = await device().open();
  const id = begin(onPhone, { answers: answers({ general: 82, extras: { G14: { score: 10 } } }) });
  await onPhone.sync();
  const onComputer = await device().open();
  later(t);
  onComputer.answer(id, 'G14', { score: 6 });
  await onComputer.sync();
  await onPhone.send(id);
  await onPhone.sync();
  await onPhone.sync();
  assert.equal(onPhone.read(id).refusal.error, 'staleDraft');

  await onComputer.send(id);
  await onComputer.sync();
  await onPhone.sync();
  const entry = onPhone.read(id);
  assert.deepEqual([entry.state, entry.ending, scoreOf(entry)], ['closed', 'alreadySubmitted', 10]);
  assert.deepEqual(await totals(), [78]);
});

test('discarding an amendment keeps a saved record that the server has refused', async () => {
  const { g, device, records } = await scene();
  const tab = await device(g.officer).open();
  const record = sessionBody(g.premises, { findings: 'First', appointmentId: 'moved-away' });
  const id = tab.begin('consulting', record);
  await tab.send(id);
  tab.begin('consulting', {}, id);
  tab.edit(id, { findings: 'Second thoughts' });
  await tab.sync();
  await tab.discard(id);
  assert.deepEqual([tab.read(id).state, tab.read(id).content.findings], ['refused', 'First']);

  await tab.reopen(id);
  assert.deepEqual(tab.read(id).refusal.fields, { appointmentId: 'notOfThisPremises' });
  await tab.send(id, { appointmentId: null });
  await tab.sync();
  assert.deepEqual(
    (await records()).map(({ findings }) => findings),
    ['First'],
  );
});
