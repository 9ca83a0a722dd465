import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correctionMoves, isOverdue } from '../../corrections/moves.js';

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
