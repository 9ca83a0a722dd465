import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allowsFollowUp, defaultValidUntil, hasExpired } from '../../designation/decisions.js';
import { dueLines, dueReasons } from '../../premises/views.js';

const TODAY = '2027-03-10';
const NONE = { designation: 'none', designatedFrom: null, validUntil: null };
const until = (validUntil) => ({
  designation: 'designated',
  designatedFrom: '2025-04-01',
  validUntil,
});

test('a designation lasts two years, and a timely renewal runs on from the old end', () => {
  assert.equal(defaultValidUntil(NONE, TODAY), '2029-03-09');
  assert.equal(defaultValidUntil(until('2027-03-31'), TODAY), '2029-03-31');
  assert.equal(defaultValidUntil(until('2027-01-31'), TODAY), '2029-03-09');
});

test('a designation expires on the day after its end', () => {
  assert.equal(hasExpired(until(TODAY), TODAY), false);
  assert.equal(hasExpired(until('2027-03-09'), TODAY), true);
});

test('a follow-up begun before a revocation is allowed, and one begun after it is not', () => {
  const revoked = { designation: 'revoked', designationEndedAt: '2027-03-10T03:00:00.000Z' };
  assert.equal(allowsFollowUp(revoked, '2027-03-10T02:00:00.000Z'), true);
  assert.equal(allowsFollowUp(revoked, '2027-03-10T04:00:00.000Z'), false);
  assert.equal(allowsFollowUp(NONE, '2027-03-10T02:00:00.000Z'), false);
});

test("each reason to be due starts on its own day, in the government's zone", () => {
  const lines = dueLines('2027-03-09T15:00:00.000Z', 'Asia/Seoul');
  const fine = { ...until('2027-05-10'), lastFollowUpAt: '2026-03-09T15:00:00.000Z' };
  const reasons = (changes) => dueReasons({ ...fine, ...changes }, lines);
  assert.deepEqual(reasons({ earliestCorrectionDue: TODAY }), []);
  assert.deepEqual(reasons({ lastFollowUpAt: '2026-03-09T14:59:59.999Z' }), ['noRecentFollowUp']);
  assert.deepEqual(reasons({ lastFollowUpAt: null }), ['noRecentFollowUp']);
  assert.deepEqual(reasons({ validUntil: '2027-05-09' }), ['designationEnding']);
  assert.deepEqual(reasons({ validUntil: '2027-03-09' }), ['designationExpired']);
  assert.deepEqual(reasons({ ...NONE, lastFollowUpAt: null }), []);
  assert.deepEqual(reasons({ ...NONE, earliestCorrectionDue: '2027-03-09' }), [
    'correctionsOverdue',
  ]);
});
