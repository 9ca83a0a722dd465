import assert from 'node:assert/strict';
import { test } from 'node:test';
import createChecklistEdits from '../../stores/createChecklistEdits.js';

const typing = (fields) => (edits) => ({ ...edits, ...fields });
const shown = (tab) => tab.store.getState().edits;

async function twoTabs() {
  const device = { record: null, isFull: false };
  async function write(record) {
    if (!device.isFull) device.record = record;
    return !device.isFull;
  }
  const open = () => createChecklistEdits({ read: async () => device.record, write });
  const [first, second] = [open(), open()];
  await Promise.all([first.load(), second.load()]);
  return { device, first, second };
}

test('a tab that has not heard of another’s edits adds to them', async () => {
  const { device, first, second } = await twoTabs();
  await first.change(typing({ title: 'Hands' }));
  await second.change(typing({ standard: 'Washed' }));
  await first.load();
  for (const edits of [device.record, shown(first), shown(second)]) {
    assert.deepEqual(edits, { title: 'Hands', standard: 'Washed' });
  }
});

test('edits that could not be stored outlast another tab’s write', async () => {
  const { device, first, second } = await twoTabs();
  device.isFull = true;
  await first.change(typing({ title: 'Hands' }));
  assert.equal(first.store.getState().unsaved, true);
  device.isFull = false;
  await second.change(typing({ standard: 'Washed' }));
  await first.load();
  assert.deepEqual(device.record, { title: 'Hands', standard: 'Washed' });
  assert.equal(first.store.getState().unsaved, false);
});

test('clearing site data keeps an open editor’s edits, and a discard ends them everywhere', async () => {
  const { device, first, second } = await twoTabs();
  await first.change(typing({ title: 'Hands' }));
  device.record = null;
  await first.change(typing({ standard: 'Washed' }));
  await second.load();
  assert.deepEqual(shown(second), { title: 'Hands', standard: 'Washed' });
  await second.change(() => null);
  await first.load();
  assert.equal(shown(first), null);
});
