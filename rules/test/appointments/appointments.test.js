import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  APPOINTMENT_STATUSES,
  OPEN_STATUSES,
  statusAfterEdit,
  transitionProblem,
} from '../../appointments/transitions.js';
import { appointmentEditSchema, appointmentFormSchema } from '../../appointments/schemas.js';
import { APPOINTMENT_MOVES } from '../support/appointmentMoves.js';

describe('every pair of appointment statuses, by role', () => {
  test('the table leaves no pair out', () => {
    assert.equal(APPOINTMENT_MOVES.length, 2 * APPOINTMENT_STATUSES.length ** 2);
  });

  for (const { role, from, to, problem } of APPOINTMENT_MOVES) {
    test(`${role}: ${from} → ${to} is ${problem ?? 'allowed'}`, () => {
      assert.equal(transitionProblem(from, to, role), problem);
    });
  }
});

describe("an officer's edit", () => {
  test('returns any open appointment to proposed', () => {
    for (const status of OPEN_STATUSES) {
      assert.equal(statusAfterEdit({ status, note: '' }, { note: 'Bring the log' }), 'proposed');
    }
  });

  test('that changes nothing keeps a confirmation, and proposes a refused time again', () => {
    const after = (status) => statusAfterEdit({ status, note: 'Same' }, { note: 'Same' });
    assert.equal(after('confirmed'), 'confirmed');
    assert.equal(after('rescheduleRequested'), 'proposed');
  });

  test('of the time alone leaves the note out', () => {
    assert.deepEqual(appointmentEditSchema.parse({ startsAt: '2030-03-01T10:00:00+09:00' }), {
      startsAt: '2030-03-01T01:00:00.000Z',
    });
  });
});

test('the appointment form names what is wrong with a time', () => {
  const form = {
    premisesId: 'p',
    programme: 'cleaning',
    officerId: 'o',
    day: '2030-03-01',
    note: '',
  };
  const problem = (time) =>
    appointmentFormSchema.safeParse({ ...form, time }).error?.issues[0].message;
  assert.equal(problem('14:30'), undefined);
  assert.equal(problem(''), 'required');
  assert.equal(problem('24:10'), 'invalidTime');
});
