import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { carryOver } from '../../consulting/amendments.js';
import { suggestedVisit } from '../../consulting/nextVisit.js';
import { carryThings, thingContent } from '../../consulting/thingsToDo.js';
import { toDoList } from '../../toDo/list.js';

const thing = (id, more) => thingContent({ id, text: id, ...more });
const earlier = (id, status) => ({ id, text: id, dueOn: null, status });

test('a new record carries what is open, and keeps what its officer wrote or settled', () => {
  const written = [
    thing('of another programme', { carried: true }),
    thing('ticked since', { carried: true }),
    thing('dropped', { carried: true, state: 'dropped' }),
    thing('own'),
  ];
  const known = [
    earlier('ticked since', 'ticked'),
    earlier('dropped', 'ticked'),
    earlier('a', 'open'),
  ];
  const things = carryThings(written, known);
  assert.deepEqual(things, [written[2], thing('a', { carried: true }), written[3]]);
  assert.deepEqual(carryThings(things, known), things);
});

test('two amendments of one list are merged thing by thing', () => {
  const record = (...thingsToDo) => ({ photoIds: [], thingsToDo });
  const reworded = thing('a', { text: 'reworded' });
  const { thingsToDo } = carryOver({
    seen: record(thing('a'), thing('b'), thing('c')),
    mine: record(reworded, thing('c'), thing('mine')),
    stored: record(thing('a'), thing('b'), thing('theirs')),
  });
  assert.deepEqual(thingsToDo, [reworded, thing('theirs'), thing('mine')]);
});

test('the next visit is offered on a weekday to come, once its things are due', () => {
  const dayFor = (date, ...thingsToDo) =>
    suggestedVisit({ date, thingsToDo }, { today: '2026-03-02' }).day;
  assert.equal(dayFor('2026-03-02'), '2026-03-16');
  assert.equal(dayFor('2026-01-05'), '2026-03-09');
  assert.equal(dayFor('2026-03-02', thing('a', { dueOn: '2026-03-21' })), '2026-03-23');
  assert.equal(
    dayFor('2026-03-02', thing('a', { dueOn: '2026-03-21', state: 'done' })),
    '2026-03-16',
  );
});

test('whatever was ticked before, nothing is awaited exactly when the outlook is eligible', () => {
  const items = Array.from({ length: 10 }, (_, at) => ({
    ...{ code: `G${at}`, area: 'general', maxScore: 10 },
  }));
  const marks = fc.record({ score: fc.nat(10), ticked: fc.boolean() });
  fc.assert(
    fc.property(fc.array(marks, { minLength: 10, maxLength: 10 }), (all) => {
      const answers = all.map(({ score }, at) => ({ itemCode: `G${at}`, score }));
      const ticks = new Map(all.map(({ ticked }, at) => [`item:r:G${at}`, { tickedAt: ticked }]));
      const report = { id: 'r', items, answers };
      const { entries, outlook } = toDoList({ report, corrections: [], things: [], ticks });
      const total = all.reduce((sum, { score, ticked }) => sum + (ticked ? 10 : score), 0);
      assert.equal(outlook.total, total);
      assert.equal(!entries.some(({ awaited }) => awaited), outlook.verdict === 'eligible');
    }),
    { seed: 18 },
  );
});
