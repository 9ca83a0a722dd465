import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { afterMove, effectOf, observationsOf } from '../../corrections/effects.js';
import { correctionMoves, isClosed, isOverdue } from '../../corrections/moves.js';

const BASIC = { code: 'B01', area: 'basic', maxScore: 0 };
const GENERAL = { code: 'G01', area: 'general', maxScore: 10 };
const FAILS = { verdict: 'noncompliant' };
const PASSES = { verdict: 'compliant' };

const on = (date) => `2027-03-${String(date).padStart(2, '0')}T03:00:00.000Z`;

function assess(corrections, type, date, said, item = BASIC) {
  const report = { id: `${type}-${date}`, type, submittedAt: on(date), templateVersion: 1 };
  const answers = [{ itemCode: item.code, ...said }];
  const [seen] = observationsOf({ report, items: [item], answers });
  const effect = effectOf(seen, corrections);
  if (!effect) return corrections;
  const changed = { id: report.id, ...effect.correction };
  return [...corrections.filter(({ id }) => id !== changed.id), changed];
}

const move = ([correction], status, date) => [afterMove(correction, { status }, on(date))];
const statuses = (corrections) => corrections.map(({ status }) => status);

test('an operator can only mark an open correction as fixed', () => {
  const statuses = ['open', 'fixed', 'verified', 'resolved'];
  const moves = (role) => statuses.map((status) => correctionMoves(role, status));
  assert.deepEqual(moves('operator'), [['fixed'], [], [], []]);
  assert.deepEqual(moves('officer'), [['verified'], ['verified', 'open'], ['open'], ['open']]);
});

test('a correction is overdue from the day after its date, until it is marked as fixed', () => {
  const open = { status: 'open', correctBy: '2027-03-10' };
  assert.equal(isOverdue(open, '2027-03-10'), false);
  assert.equal(isOverdue(open, '2027-03-11'), true);
  assert.equal(isOverdue({ ...open, status: 'fixed' }, '2027-03-11'), false);
  assert.equal(isOverdue({ ...open, correctBy: null }, '2027-03-11'), false);
});

test('a Basic finding always raises a correction, and a shortfall only with a date', () => {
  assert.deepEqual(statuses(assess([], 'self', 1, { verdict: 'correction' })), ['open']);
  assert.deepEqual(assess([], 'followUp', 1, { score: 5 }, GENERAL), []);
  assert.deepEqual(assess([], 'followUp', 1, { score: 10, correctBy: '2027-04-01' }, GENERAL), []);
  const dated = assess([], 'followUp', 1, { score: 5, correctBy: '2027-04-01' }, GENERAL);
  assert.equal(dated[0].correctBy, '2027-04-01');
});

test('corrected on site is verified before an officer, and only claimed by an operator', () => {
  const onSite = { ...FAILS, correctedOnSite: true };
  assert.deepEqual(statuses(assess([], 'followUp', 1, onSite)), ['verified']);
  assert.deepEqual(statuses(assess([], 'self', 1, onSite)), ['fixed']);
});

test('a repeat takes back a claimed fix, and keeps the date unless it gives one', () => {
  const found = assess([], 'followUp', 1, { ...FAILS, correctBy: '2027-03-05' });
  const [again, ...others] = assess(move(found, 'fixed', 2), 'followUp', 3, FAILS);
  assert.deepEqual([again.status, again.correctBy, others], ['open', '2027-03-05', []]);
});

test("an operator's answers neither close nor postpone an officer's finding", () => {
  const found = assess([], 'followUp', 1, { ...FAILS, note: 'Mould', correctBy: '2027-03-05' });
  assert.deepEqual(assess(found, 'self', 2, PASSES), found);
  const [kept] = assess(found, 'self', 2, { ...FAILS, note: 'Fine', correctBy: '2030-01-01' });
  assert.deepEqual([kept.answer.note, kept.correctBy], ['Mould', '2027-03-05']);
});

test('a later assessment that finds the item right closes what its author may close', () => {
  assert.deepEqual(statuses(assess(assess([], 'self', 1, FAILS), 'self', 2, PASSES)), ['resolved']);
  const found = assess([], 'followUp', 1, FAILS);
  assert.deepEqual(statuses(assess(found, 'consulting', 2, PASSES)), ['verified']);
});

test('an older assessment that arrives late undoes nothing newer', () => {
  const found = assess([], 'followUp', 5, FAILS);
  assert.deepEqual(assess(found, 'followUp', 4, PASSES), found);
  assert.deepEqual(statuses(assess(move(found, 'fixed', 7), 'followUp', 6, FAILS)), ['fixed']);
  const verified = move(found, 'verified', 8);
  assert.deepEqual(statuses(assess(verified, 'followUp', 6, FAILS)), ['verified']);
});

test('a finding made after a reported fix outlives its verification from a desk', () => {
  const verified = move(move(assess([], 'followUp', 1, FAILS), 'fixed', 2), 'verified', 4);
  assert.deepEqual(statuses(assess(verified, 'followUp', 3, FAILS)), ['verified', 'open']);
});

test("in any order of arrival, one is open at most, and an officer's last finding is", () => {
  const assessment = fc.record({
    type: fc.constantFrom('self', 'followUp'),
    date: fc.integer({ min: 1, max: 28 }),
    said: fc.constantFrom(FAILS, PASSES),
  });
  const arrivals = fc.uniqueArray(assessment, { selector: ({ date }) => date, maxLength: 8 });
  const holds = (assessments) => {
    const corrections = assessments.reduce(
      (sofar, { type, date, said }) => assess(sofar, type, date, said),
      [],
    );
    const unclosed = corrections.filter(({ status }) => !isClosed(status));
    assert.ok(unclosed.length <= 1);
    const byOfficers = assessments.filter(({ type }) => type !== 'self');
    const [latest] = byOfficers.sort((one, other) => other.date - one.date);
    if (latest?.said === FAILS) assert.equal(unclosed[0]?.reportId, `followUp-${latest.date}`);
  };
  fc.assert(fc.property(arrivals, holds), { seed: 4, numRuns: 2000 });
});
