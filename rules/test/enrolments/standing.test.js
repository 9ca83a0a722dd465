import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../calendar.js';
import { programmeProgress } from '../../consulting/progress.js';
import { enrolmentForRecord, enrolmentStandings, isOpen } from '../../enrolments/standing.js';

const programme = 'cleaning';

const event = fc.oneof(
  { weight: 3, arbitrary: fc.record({ daysLate: fc.nat(8), final: fc.boolean() }) },
  fc.constant('withdraw'),
);

/** One event a day: a record arrives, perhaps of an earlier visit, or what is open is withdrawn. */
function live(events) {
  const [enrolments, sessions] = [[], []];
  events.forEach((happening, index) => {
    const [id, today] = [String(index), addDays('2026-03-01', index)];
    const now = `${today}T03:00:00.000Z`;
    if (happening === 'withdraw') {
      const open = enrolments[enrolmentStandings(enrolments, sessions).findIndex(isOpen)];
      if (open) Object.assign(open, { stoppedAs: 'withdrawn', stoppedOn: today, stoppedAt: now });
      return;
    }
    const date = addDays(today, -happening.daysLate);
    const record = { id, programme, date, final: happening.final, recordedAt: now, createdAt: now };
    const found = enrolmentForRecord(record, enrolments, sessions);
    if (!found) enrolments.push({ id, programme, origin: 'record', enrolledOn: date });
    sessions.push({ ...record, enrolmentId: found?.id ?? id });
  });
  return { enrolments, sessions };
}

test('however late records arrive, one round at most is open, and then the programme is in progress', () => {
  const holds = (events) => {
    const { enrolments, sessions } = live(events);
    const open = enrolmentStandings(enrolments, sessions).filter(isOpen);
    const withdrawnIds = enrolments.filter(({ stoppedAs }) => stoppedAs).map(({ id }) => id);
    const visits = sessions.map((one) => ({
      ...one,
      withdrawn: withdrawnIds.includes(one.enrolmentId),
    }));
    const { status } = programmeProgress(visits).find((entry) => entry.programme === programme);
    assert.equal(open.length, status === 'inProgress' ? 1 : 0);
  };
  fc.assert(fc.property(fc.array(event, { maxLength: 14 }), holds), { seed: 7, numRuns: 1000 });
});
