import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sessionBody } from '../../../server/test/support/consulting.js';
import scenes from './scene.js';

const scene = scenes();

async function twoTabsOffline() {
  const s = await scene();
  const computer = s.device(s.g.officer);
  const first = await computer.open();
  computer.network = 'down';
  const queued = s.begin(first, { answers: s.answers({ general: 82 }) });
  await first.send(queued);
  const draft = first.begin('consulting', sessionBody(s.g.premises, { findings: 'Grease' }));
  await first.sync();
  return { ...s, computer, first, second: await computer.open(), queued, draft };
}

test('clearing site data under open tabs sends nothing and loses nothing', async () => {
  const { computer, first, second, queued, draft, totals } = await twoTabsOffline();
  computer.stored.clear();
  for (const tab of [first, second]) {
    await tab.sync();
    assert.deepEqual([tab.read(queued).state, tab.read(draft).state], ['queued', 'draft']);
    tab.kill();
  }
  computer.network = 'up';
  const restarted = await computer.open();
  assert.deepEqual([await totals(), restarted.read(draft).content.findings], [[82], 'Grease']);
});

test('an edit straight after site data is cleared stays in its draft', async () => {
  const { computer, first, draft } = await twoTabsOffline();
  computer.stored.clear();
  first.edit(draft, { findings: 'Grease and dust' });
  await first.sync();
  const { state, content } = (await computer.open()).read(draft);
  assert.deepEqual([state, content.findings], ['draft', 'Grease and dust']);
});

test('after a clearing, what another tab sends or discards still ends', async () => {
  const { computer, first, second, queued, draft } = await twoTabsOffline();
  computer.stored.clear();
  await first.sync();
  await second.load();
  computer.network = 'up';
  await first.discard(draft);
  await first.sync();
  await second.load();
  assert.deepEqual([second.read(queued).ending, second.read(draft).ending], ['sent', 'elsewhere']);
});
