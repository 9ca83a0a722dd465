import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answersByCode } from '../../assessments/answers.js';
import { earlierByCode } from '../../assessments/earlier.js';
import { hasLine, putRight, restOf, stillOpen, toggleLine } from '../../assessments/shortcuts.js';

const basic = (code) => ({ code, area: 'basic', maxScore: 0 });
const general = (code, maxScore = 4) => ({ code, area: 'general', maxScore });
const ITEMS = [basic('B1'), basic('B2'), general('G1'), general('G2'), general('G3')];
const BONUS = { code: 'C1', area: 'common', maxScore: 3 };

test('the rest leaves out answers, mistyped scores, earlier findings and bonuses', () => {
  const byCode = answersByCode([
    { itemCode: 'G1', score: 0 },
    { itemCode: 'G2', score: null, scoreText: '44' },
    { itemCode: 'G3', note: 'Ask about this' },
  ]);
  const rest = restOf([...ITEMS, BONUS], byCode, (code) => code === 'B2');
  assert.deepEqual(
    rest.map(({ code }) => code),
    ['B1', 'G3'],
  );
});

test('a finding that is still open stays short of a maximum that has changed', () => {
  const finding = (score) => ({ item: general('G1', 10), answer: { score }, source: 'officer' });
  assert.equal(stillOpen(general('G1', 10), finding(8)).score, 8);
  assert.equal(stillOpen(general('G1', 5), finding(8)).score, 2.5);
  assert.equal(stillOpen(general('G1', 5), finding(0)).score, 0);
});

test("only an officer's earlier words are carried on, and never over new ones", () => {
  const [item] = ITEMS;
  const finding = { item, answer: { verdict: 'noncompliant', note: 'Old' }, source: 'officer' };
  assert.deepEqual(stillOpen(item, finding), { verdict: 'noncompliant', note: 'Old' });
  assert.equal(stillOpen(item, { ...finding, source: 'self' }).note, '');
  const rewritten = { verdict: 'correction', note: 'New' };
  assert.deepEqual(stillOpen(item, finding, rewritten), { note: 'New' });
  assert.deepEqual(putRight(item, finding, rewritten), { verdict: 'compliant' });
  assert.deepEqual(putRight(item, finding, { note: 'Old' }), { verdict: 'compliant', note: '' });
});

test('a usual finding comes and goes without touching what was typed', () => {
  const note = toggleLine('By the back door', 'A door leaves a gap.');
  assert.equal(note, 'By the back door\nA door leaves a gap.');
  assert.ok(hasLine(note, 'A door leaves a gap.'));
  assert.equal(toggleLine(note, 'A door leaves a gap.'), 'By the back door');
  assert.equal(toggleLine(undefined, 'A gap.'), 'A gap.');
});

test("an officer rechecks findings and corrections, and an operator's own later shortfalls too", () => {
  const report = (submittedAt, answers) => ({ submittedAt, items: ITEMS, answers });
  const officer = report('2026-02', [{ itemCode: 'B1', verdict: 'correction' }]);
  const own = [
    { itemCode: 'B1', verdict: 'compliant' },
    { itemCode: 'G1', score: 2 },
  ];
  const corrections = [{ itemCode: 'B2', item: ITEMS[1], answer: { verdict: 'correction' } }];
  const found = (facts) =>
    [...earlierByCode({ officer, ...facts })]
      .filter(([, { finding }]) => finding)
      .map(([code]) => code);

  const self = report('2026-03', own);
  assert.deepEqual(found({ self, corrections, forOfficer: true }), ['B1', 'B2']);
  assert.deepEqual(found({ self }), ['B1', 'G1']);
  assert.deepEqual(found({ self: report('2026-01', own) }), ['B1']);
});
