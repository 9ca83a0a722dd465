import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  changeSince,
  compareFindings,
  findingsOf,
  selfDifferences,
  violationText,
} from '../../reports/findings.js';
import { reportItems, reportResult } from '../../reports/report.js';

const item = (code, area, maxScore = 0) => ({
  code,
  area,
  maxScore,
  title: `Title ${code}`,
  standard: `Standard ${code}`,
});
const ITEMS = [
  item('B1', 'basic'),
  item('B2', 'basic'),
  item('G1', 'general', 60),
  item('G2', 'general', 40),
  item('C1', 'common', 3),
];
const FIELDS = { string: 'verdict', number: 'score', boolean: 'bonusApplied' };
const CLEAN = { B1: 'compliant', B2: 'compliant', G1: 60, G2: 40 };

function assessment(said, items = ITEMS) {
  const answers = Object.entries({ ...CLEAN, ...said })
    .filter(([itemCode]) => items.some(({ code }) => code === itemCode))
    .map(([itemCode, value]) => ({ itemCode, [FIELDS[typeof value]]: value, note: '' }));
  return { items, answers };
}

test('the violation text is the note, or else the unmet standard', () => {
  assert.equal(violationText(ITEMS[0], { verdict: 'correction', note: ' No cap ' }), ' No cap ');
  assert.equal(
    violationText(ITEMS[0], { verdict: 'noncompliant', note: ' \n' }),
    'Standard not met: Standard B1',
  );
  assert.equal(violationText(ITEMS[2], { score: 0 }), 'Standard not met: Standard G1');
  assert.equal(violationText(ITEMS[2], { score: 60, note: 'Spotless' }), null);
  assert.equal(violationText(ITEMS[4], { bonusApplied: false, note: 'Not yet' }), null);
});

test('findings are resolved, still open or new', () => {
  const earlier = assessment({ B1: 'noncompliant', G1: 30 });
  assert.deepEqual(compareFindings(assessment({ B2: 'correction', G1: 59.5 }), earlier), {
    resolved: ['B1'],
    stillOpen: ['G1'],
    new: ['B2'],
    noLongerChecked: [],
  });
});

test('a finding on a removed item, or one turned into a bonus, is no longer checked', () => {
  const later = [ITEMS[1], item('G1', 'common', 2), item('G2', 'general', 100)];
  const earlier = assessment({ B1: 'noncompliant', G1: 30, G2: 39 });
  assert.deepEqual(compareFindings(assessment({ G1: true, G2: 100 }, later), earlier), {
    resolved: ['G2'],
    stillOpen: [],
    new: [],
    noLongerChecked: ['B1', 'G1'],
  });
});

test('an earlier score is judged against the maximum of its own version', () => {
  const later = [item('G1', 'general', 30), item('G2', 'general', 70)];
  const changes = compareFindings(assessment({ G1: 30, G2: 40 }, later), assessment({ G1: 30 }));
  assert.deepEqual([changes.resolved, changes.new], [['G1'], ['G2']]);
});

test('every finding of either assessment lands in exactly one group', () => {
  const verdict = fc.constantFrom('compliant', 'correction', 'noncompliant');
  const any = fc
    .tuple(
      fc.record({ B1: verdict, B2: verdict, G1: fc.constantFrom(0, 60), G2: fc.nat(40) }),
      fc.subarray(ITEMS),
    )
    .map(([said, items]) => assessment(said, items));
  const property = fc.property(any, any, (current, earlier) => {
    const found = new Set([...findingsOf(current).keys(), ...findingsOf(earlier).keys()]);
    const grouped = Object.values(compareFindings(current, earlier)).flat();
    assert.deepEqual(grouped.sort(), [...found].sort());
  });
  fc.assert(property, { seed: 1 });
});

test('self-assessment differences carry the own answer, and skip what it was not asked', () => {
  const self = assessment({ C1: true }, [ITEMS[0], ...ITEMS.slice(2)]);
  const evaluation = assessment({ B1: 'noncompliant', B2: 'correction', G1: 30 });
  assert.deepEqual(selfDifferences(evaluation, self), [
    { itemCode: 'B1', maxScore: 0, answer: { itemCode: 'B1', verdict: 'compliant', note: '' } },
    { itemCode: 'G1', maxScore: 60, answer: { itemCode: 'G1', score: 60, note: '' } },
    { itemCode: 'C1', maxScore: 3, answer: { itemCode: 'C1', bonusApplied: true, note: '' } },
  ]);
});

test('the same share of a changed maximum, or a skipped bonus, is no difference', () => {
  const later = [item('G1', 'general', 30), item('G2', 'general', 70), ITEMS[4]];
  const evaluation = assessment({ G1: 15, G2: 70, C1: false }, later);
  assert.deepEqual(selfDifferences(evaluation, assessment({ G1: 30 })), []);
});

const resultOf = (said) => reportResult(ITEMS, assessment(said).answers);

test('the change since the previous report is signed', () => {
  assert.deepEqual(changeSince(resultOf({ G1: 50.5, C1: true }), resultOf({ B1: 'correction' })), {
    total: -6.5,
    generalScore: -9.5,
    bonusScore: 3,
    basicFailures: 0,
    basicCorrections: -1,
  });
});

test('a result words every reason in English, naming its item', () => {
  assert.deepEqual(resultOf({ B1: 'correction', B2: 'noncompliant', G1: 39.5 }).reasons, [
    'Basic item B2 (Title B2) is non-compliant',
    'The total of 79.5 is below 80',
    'Basic item B1 (Title B1) needs correction',
  ]);
});

test("a report's items follow the template, whatever the order of the answers", () => {
  const items = reportItems(ITEMS, assessment({ G2: 1 }).answers.reverse());
  assert.deepEqual(
    items.map(({ code, answer, violationText }) => [code, answer?.itemCode, violationText]),
    [
      ['B1', 'B1', null],
      ['B2', 'B2', null],
      ['G1', 'G1', null],
      ['G2', 'G2', 'Standard not met: Standard G2'],
      ['C1', undefined, null],
    ],
  );
});
