import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PHOTOS_PER_ANSWER } from '../../../rules/limits.js';
import scenes, { freezeClock, later, scoreOf } from './scene.js';

const scene = scenes();

/** One draft, with five answers from the phone, open on a phone and a computer. */
async function onTwoDevices(t) {
  freezeClock(t);
  const s = await scene();
  const phone = s.device();
  const onPhone = await phone.open();
  const id = s.begin(onPhone);
  function give(tab, answers) {
    later(t);
    for (const { itemCode, ...answer } of answers) tab.answer(id, itemCode, answer);
    return tab.sync();
  }
  const all = s.answers();
  await give(onPhone, all.slice(0, 5));
  const onComputer = await s.device().open();
  const stored = async () => (await s.g.operator.get(`/api/assessments/${id}`)).body;
  async function reconnect() {
    phone.network = 'up';
    await onPhone.sync();
    await onComputer.sync();
  }
  return { ...s, id, phone, onPhone, onComputer, all, give, stored, reconnect };
}

const scored = (score, rest) => [{ itemCode: 'G14', score, ...rest }];

for (const network of ['down', 'up']) {
  test(`one answer on a stale phone joins the computer’s thirty (network ${network})`, async (t) => {
    const { id, phone, onPhone, onComputer, all, give, stored, reconnect } = await onTwoDevices(t);
    phone.network = network;
    await give(onComputer, all.slice(5, 30));
    later(t);
    onPhone.answer(id, all[30].itemCode, all[30]);
    await onPhone.fireTimers();
    if (network === 'up') assert.equal((await stored()).answers.length, 31);

    await reconnect();
    assert.equal((await stored()).answers.length, 31);
    for (const { content, copies, onServer } of [onPhone.read(id), onComputer.read(id)]) {
      assert.deepEqual([content.answers.length, copies, onServer], [31, [], true]);
    }
  });
}

for (const [last, shown, kept] of [
  ['phone', 3, 9],
  ['computer', 9, 3],
]) {
  test(`of two answers to one item the ${last}’s later one wins, and the other can be restored`, async (t) => {
    const { id, phone, onPhone, onComputer, all, give, reconnect } = await onTwoDevices(t);
    phone.network = 'down';
    const turns = [() => give(onComputer, scored(9)), () => give(onPhone, scored(3))];
    for (const turn of last === 'phone' ? turns : turns.reverse()) await turn();
    await reconnect();
    assert.deepEqual([scoreOf(onPhone.read(id)), scoreOf(onComputer.read(id))], [shown, shown]);
    assert.deepEqual(onPhone.read(id).copies[0].parts, ['answers.G14']);

    await give(onPhone, [all[5]]);
    await onPhone.restore(id);
    await reconnect();
    const entry = onComputer.read(id);
    assert.deepEqual([scoreOf(entry), entry.content.answers.length, entry.copies], [kept, 7, []]);
  });
}

test('photos from both devices are kept, and those past the limit stay with the other answer', async (t) => {
  const { id, phone, onPhone, onComputer, give, stored, reconnect } = await onTwoDevices(t);
  const nearlyFull = Array.from({ length: PHOTOS_PER_ANSWER - 1 }, (_, index) => `desk-${index}`);
  phone.network = 'down';
  await give(onPhone, scored(5, { photoIds: ['one', 'two'] }));
  await give(onComputer, scored(5, { photoIds: nearlyFull }));
  await reconnect();
  const photosIn = ({ answers }) => answers.at(-1).photoIds;
  assert.deepEqual(photosIn(await stored()), [...nearlyFull, 'one']);
  assert.deepEqual(photosIn(onComputer.read(id).content), [...nearlyFull, 'one']);
  assert.deepEqual(photosIn(onPhone.read(id).copies[0].content), ['one', 'two']);
});

test('a field of the whole draft is merged as an answer is', async (t) => {
  const { id, phone, onPhone, onComputer, give, stored, reconnect } = await onTwoDevices(t);
  phone.network = 'down';
  onPhone.edit(id, { attendees: '사장님' });
  await give(onComputer, scored(9));
  await reconnect();
  const draft = await stored();
  assert.deepEqual([draft.attendees, scoreOf({ content: draft })], ['사장님', 9]);
});

for (const ending of ['edits', 'send', 'discard']) {
  test(`moving to a computer tells the phone nothing, though its last reply was lost (${ending})`, async (t) => {
    const { id, phone, onPhone, onComputer, all, give, reconnect } = await onTwoDevices(t);
    phone.network = 'losesReplies';
    await give(onPhone, scored(3));
    phone.network = 'down';
    await onComputer.sync();
    await give(onComputer, all);
    await onComputer[ending]?.(id);
    await onComputer.sync();
    await reconnect();
    const { state, copies } = onPhone.read(id);
    assert.deepEqual([state, copies], [ending === 'edits' ? 'draft' : 'done', []]);
  });
}

test('answers that a discarding device had not seen are kept on the device that gave them', async (t) => {
  const { id, onPhone, onComputer, give, reconnect } = await onTwoDevices(t);
  const discarding = onComputer.discard(id);
  await give(onPhone, scored(3));
  await discarding;
  await onComputer.sync();
  await reconnect();
  assert.deepEqual([onPhone.read(id).state, scoreOf(onPhone.read(id))], ['closed', 3]);
});

test('a submission is held for review when the merge would change it, however late it is', async (t) => {
  const { id, onPhone, onComputer, all, give, totals } = await onTwoDevices(t);
  await give(onPhone, all);
  await onComputer.sync();
  await give(onComputer, scored(0));
  later(t);
  onPhone.edit(id, { attendees: '사장님' });
  await onPhone.send(id);
  await onPhone.sync();
  assert.deepEqual([onPhone.read(id).refusal.error, await totals()], ['staleDraft', []]);

  await onPhone.reopen(id);
  assert.equal(scoreOf(onPhone.read(id)), 0);
  await onPhone.send(id);
  await onPhone.sync();
  await onComputer.sync();
  assert.deepEqual([await totals(), onComputer.read(id).state], [[90], 'done']);
});

test('two drafts begun apart can be made one', async (t) => {
  const { g, id, onPhone, onComputer, begin, give, reconnect } = await onTwoDevices(t);
  await give(onPhone, scored(3));
  const second = begin(onPhone);
  later(t);
  onPhone.answer(second, 'G14', { score: 7 });
  await reconnect();
  await onPhone.combine(second, id);
  await reconnect();
  const { items } = (await g.operator.get('/api/assessments')).body;
  assert.deepEqual(
    items.map((draft) => [draft.id, draft.answers.length, scoreOf({ content: draft })]),
    [[second, 6, 7]],
  );
  assert.equal(scoreOf(onPhone.read(second).copies[0]), 3);
  assert.equal(onComputer.read(id).state, 'done');
});
