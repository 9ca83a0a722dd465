import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNSIGNED } from '../../../rules/assessments/parts.js';
import { signaturesOf } from '../../../rules/assessments/signatures.js';
import { signaturesFor } from '../../../server/test/support/signatures.js';
import scenes, { freezeClock, later } from './scene.js';

const scene = scenes();

/** A whole follow-up on an officer's phone and tablet, signed on the phone while it is offline. */
async function signedOffline(t) {
  freezeClock(t);
  const s = await scene();
  const { items } = s.g.template;
  const phone = s.device(s.g.officer);
  const onPhone = await phone.open();
  const id = s.begin(onPhone);
  for (const { itemCode, ...answer } of s.answers()) onPhone.answer(id, itemCode, answer);
  await onPhone.sync();
  const onTablet = await s.device(s.g.officer).open();
  phone.network = 'down';
  later(t);
  const signed = signaturesFor({ ...onPhone.read(id).content, id }, items);
  onPhone.edit(id, signed);
  later(t);

  async function reconnect() {
    await onTablet.sync();
    phone.network = 'up';
    await onPhone.sync();
    await onTablet.sync();
  }
  const shownOn = (tab) => signaturesOf({ ...tab.read(id).content, id }, items);
  const reported = async () => signaturesOf((await s.g.lead.get(`/api/reports/${id}`)).body, items);
  return { ...s, id, phone, onPhone, onTablet, signed, reconnect, shownOn, reported };
}

test('signatures reach the other device, and outlast a change that is no answer', async (t) => {
  const { id, onPhone, onTablet, signed, reconnect, shownOn } = await signedOffline(t);
  onTablet.edit(id, { attendees: 'The cook' });
  await reconnect();
  assert.deepEqual([shownOn(onPhone), shownOn(onTablet)], [signed, signed]);
  assert.equal(onPhone.read(id).onServer, true);
});

test('an answer merged in from another device clears them, and Submit goes on', async (t) => {
  const { id, onPhone, onTablet, reconnect, shownOn, reported } = await signedOffline(t);
  onTablet.answer(id, 'G14', { score: 1 });
  await reconnect();
  assert.deepEqual([shownOn(onPhone), shownOn(onTablet)], [UNSIGNED, UNSIGNED]);
  await onPhone.send(id);
  await onPhone.sync();
  assert.deepEqual(await reported(), UNSIGNED);
});

test('a signature that a later removal overtakes can be restored', async (t) => {
  const { id, onPhone, onTablet, signed, reconnect, shownOn } = await signedOffline(t);
  onTablet.edit(id, {
    operatorSignature: { kind: 'absent', digest: signed.operatorSignature.digest },
  });
  onTablet.edit(id, { operatorSignature: null });
  await reconnect();
  assert.deepEqual(shownOn(onPhone), { ...signed, operatorSignature: null });
  await onPhone.restore(id);
  assert.deepEqual(shownOn(onPhone), signed);
});

test('they are sent again after a restore, and not carried into a new assessment', async (t) => {
  const { id, phone, onPhone, signed, reconnect, reported, restorePoint } = await signedOffline(t);
  const restore = await restorePoint();
  later(t);
  await onPhone.send(id);
  await reconnect();
  later(t);
  onPhone.kill();
  await restore({ keepSignIns: true });
  const reopened = await phone.open();
  await reopened.fireTimers();
  assert.deepEqual(await reported(), signed);

  const { operatorSignature, officerSignature } = reopened.read(reopened.carryOn(id)).content;
  assert.deepEqual({ operatorSignature, officerSignature }, UNSIGNED);
});
