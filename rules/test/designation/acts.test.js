import assert from 'node:assert/strict';
import { test } from 'node:test';
import { designationDecision, lapseBefore, registeredDecision } from '../../designation/acts.js';
import { NO_TERM } from '../../designation/decisions.js';
import { decisionFormSchema } from '../../designation/schemas.js';
import { designationAfter } from '../../designation/standing.js';

const TODAY = '2027-03-10';
const NONE = { designation: 'none', ...NO_TERM };
const UNDATED = { ...NONE, designation: 'designated' };
const until = (validUntil, more) => ({
  ...UNDATED,
  designatedFrom: '2025-04-01',
  validUntil,
  ...more,
});
const STANDING = until('2027-03-31');
const LAPSED = until('2027-01-31');
const ASSUMED = until('2027-03-31', { termAssumed: true });

const decide = (premises, request) =>
  designationDecision(premises, { designation: 'designated', ...request }, TODAY);
const outline = ({ act, designatedFrom, validUntil }) => [act, designatedFrom, validUntil];
const after = (premises, request) => outline(decide(premises, request));

test('a request that names no act is named by what it does', () => {
  assert.deepEqual(after(NONE), ['designate', TODAY, '2029-03-09']);
  assert.equal(decide(NONE, { designatedFrom: '2026-01-01' }).validUntil, '2027-12-31');
  assert.equal(decide(NONE, { validUntil: '2026-01-01' }).designatedFrom, null);
  assert.deepEqual(after(STANDING), ['renew', '2025-04-01', '2029-03-31']);
  assert.equal(decide(STANDING, { validUntil: '2027-03-31' }).act, 'keep');
  assert.deepEqual(after(UNDATED), ['keep', null, null]);
  assert.deepEqual(after(STANDING, { designation: 'revoked' }), ['revoke', null, null]);
});

test('the act that was chosen is the one recorded', () => {
  const later = { validUntil: '2027-06-30' };
  assert.deepEqual(after(STANDING, { act: 'keep', ...later }), [
    'keep',
    '2025-04-01',
    '2027-06-30',
  ]);
  assert.deepEqual(after(UNDATED, { act: 'renew', ...later }), ['renew', null, '2027-06-30']);
});

test('an act that does not fit the premises, or dates out of order, are refused', () => {
  for (const request of [{ designation: 'revoked' }, { act: 'keep' }, { act: 'renew' }]) {
    assert.deepEqual(decide(NONE, request), { conflict: 'notDesignated' });
  }
  assert.deepEqual(decide(STANDING, { act: 'designate' }), { conflict: 'alreadyDesignated' });
  const problems = (premises, request) => Object.values(decide(premises, request).problems);
  assert.deepEqual(problems(NONE, { designatedFrom: '2027-03-11' }), ['startInFuture']);
  const backwards = { designatedFrom: '2027-03-01', validUntil: '2027-02-01' };
  assert.deepEqual(problems(NONE, backwards), ['endBeforeStart']);
  const noLater = { act: 'renew', validUntil: '2027-03-31' };
  assert.deepEqual(problems(STANDING, noLater), ['notAfterCurrentEnd']);
});

test('a renewal after a lapse begins a new term, and leaves the gap', () => {
  const renewal = decide(LAPSED);
  assert.deepEqual(outline(renewal), ['renew', TODAY, '2029-03-09']);
  assert.deepEqual(lapseBefore(renewal, LAPSED), { from: '2027-02-01', until: '2027-03-09' });
  assert.equal(lapseBefore(decide(STANDING), STANDING), null);
  assert.equal(lapseBefore(decide(until('2027-03-09')), until('2027-03-09')), null);
});

test('a designation entered from paper has only the dates that were given', () => {
  const entered = (entry) => registeredDecision({ designation: 'designated', ...entry }, TODAY);
  assert.deepEqual(outline(entered()), ['register', null, null]);
  assert.equal(entered({ designatedFrom: '2019-05-01' }).validUntil, null);
  assert.equal(entered({ validUntil: '2028-05-01' }).designatedFrom, null);
});

test('an assumed term stays assumed until an officer names its dates', () => {
  assert.equal(decide(ASSUMED, { act: 'keep' }).termAssumed, true);
  assert.equal(decide(ASSUMED, { act: 'keep', validUntil: '2027-03-31' }).termAssumed, false);
  const renewal = decide(ASSUMED, { act: 'renew' });
  assert.deepEqual([renewal.termAssumed, renewal.designatedFrom], [false, null]);
});

test('a number lasts until the designation ends', () => {
  const numbered = until('2027-03-31', { designationNo: '2025-14' });
  assert.equal(decide(numbered, { act: 'renew' }).designationNo, '2025-14');
  assert.equal(decide(numbered, { designation: 'revoked' }).designationNo, null);
});

test('the last decision stands, and filling in blanks from a file decides nothing', () => {
  const history = [
    { ...UNDATED, act: 'register', decidedAt: '1' },
    { ...NONE, designation: 'revoked', act: 'revoke', decidedAt: '2' },
    { ...STANDING, act: 'designate', decidedAt: '3' },
    { ...STANDING, designationNo: '7', act: 'register', decidedAt: '4' },
  ];
  assert.deepEqual(designationAfter(history), {
    ...STANDING,
    designationNo: '7',
    designationDecidedAt: '3',
    designationEndedAt: '2',
  });
  assert.equal(designationAfter([]).designation, 'none');
});

test('a half-typed date holds up Keep, but not a revocation, which hides it', () => {
  const form = decisionFormSchema(STANDING, TODAY, ['keep', 'revoke']);
  const typed = { reason: 'Pests', vouches: false, designatedFrom: '', validUntil: '2027-' };
  assert.equal(form.safeParse({ ...typed, choice: 'keep' }).error.issues[0].message, 'invalidDate');
  assert.deepEqual(form.parse({ ...typed, choice: 'revoke' }), {
    designation: 'revoked',
    reason: 'Pests',
  });
  assert.equal(
    form.safeParse({ ...typed, validUntil: '', choice: null }).error.issues[0].message,
    'required',
  );
});
