import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchCorrections } from '../../corrections/identity.js';
import { standingOf } from '../../premises/standing.js';
import { FAILS, move, received, report } from '../support/histories.js';

const after = (...records) => standingOf(received(records)).corrections;
const statuses = (...records) => after(...records).map(({ status }) => status);
const kinds = ({ history }) => history.map(({ kind }) => kind);
const finding = (type, day, more) => report(type, day, { B01: { ...FAILS, ...more } });

test('a Basic finding always raises a correction, and a shortfall only with a date', () => {
  const scored = (G01) => after(report('followUp', 1, { G01 }));
  assert.deepEqual(statuses(finding('self', 1, { verdict: 'correction' })), ['open']);
  assert.deepEqual(scored({ score: 5 }), []);
  assert.deepEqual(scored({ score: 100, correctBy: '2027-04-01' }), []);
  assert.equal(scored({ score: 5, correctBy: '2027-04-01' })[0].correctBy, '2027-04-01');
});

test('corrected on site is verified before an officer, and only claimed by an operator', () => {
  assert.deepEqual(statuses(finding('followUp', 1, { correctedOnSite: true })), ['verified']);
  assert.deepEqual(statuses(finding('self', 1, { correctedOnSite: true })), ['fixed']);
});

test('a repeat takes back a claimed fix, and keeps the date unless it gives one', () => {
  const found = finding('followUp', 1, { correctBy: '2027-03-05' });
  const [again, ...others] = after(found, move('fixed', 2, [found]), finding('followUp', 3));
  assert.deepEqual([again.status, again.correctBy, others], ['open', '2027-03-05', []]);
});

test("an operator's answers neither close nor postpone an officer's finding", () => {
  const found = finding('followUp', 1, { note: 'Mould', correctBy: '2027-03-05' });
  assert.deepEqual(after(found, report('self', 2)), after(found));
  const [kept] = after(found, finding('self', 2, { note: 'Fine', correctBy: '2030-01-01' }));
  assert.deepEqual([kept.answer.note, kept.correctBy], ['Mould', '2027-03-05']);
});

test('a later assessment that finds the item right closes what its author may close', () => {
  assert.deepEqual(statuses(finding('self', 1), report('self', 2)), ['resolved']);
  assert.deepEqual(statuses(finding('followUp', 1), report('consulting', 2)), ['verified']);
});

test('an older assessment that arrives late undoes nothing newer', () => {
  const found = finding('followUp', 5);
  assert.deepEqual(after(found, report('followUp', 4)), after(found));
  for (const status of ['fixed', 'verified']) {
    assert.deepEqual(statuses(found, move(status, 7, [found]), finding('followUp', 6)), [status]);
  }
});

test('a move applies to whichever correction is open at its instant', () => {
  const first = finding('followUp', 1);
  const late = [report('followUp', 2), finding('followUp', 3)];
  assert.deepEqual(statuses(first, move('fixed', 4, [first]), ...late), ['verified', 'fixed']);
});

test('a fix with no correction open is kept in the history, with its note and photos', () => {
  const found = finding('followUp', 1);
  const fix = move('fixed', 3, [found], { photoIds: ['sink'] });
  const [correction] = after(found, fix, report('followUp', 2));
  assert.deepEqual([correction.status, kinds(correction)], ['verified', ['found', 'met', 'fixed']]);
  assert.deepEqual(
    [correction.history[2].note, correction.history[2].photoIds],
    [fix.note, ['sink']],
  );
});

test("reopening a voided report's correction does not reopen an older one", () => {
  const [old, wrong] = [finding('followUp', 1), finding('followUp', 3)];
  const moves = [move('verified', 4, [wrong]), move('open', 5, [wrong])];
  const history = (last) => [old, report('followUp', 2), last, ...moves];
  assert.deepEqual(statuses(...history(wrong)), ['verified', 'open']);
  assert.deepEqual(after(...history({ ...wrong, voidedAt: 'later' })).map(kinds), [
    ['found', 'met'],
  ]);
});

test('a correction that a late report splits keeps its id in the part that it showed', () => {
  const [first, last] = [finding('followUp', 1), finding('followUp', 3)];
  const known = { itemCode: 'B01', reportId: last.id, reportIds: [first.id, last.id] };
  const parts = after(first, last, report('followUp', 2));
  assert.deepEqual([...matchCorrections(parts, [known])], [[parts[1], known]]);
});
