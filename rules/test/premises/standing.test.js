import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isClosed } from '../../corrections/moves.js';
import { followsOn, standingAfterReport, standingOf } from '../../premises/standing.js';
import {
  anyHistory,
  decision,
  FAILS,
  move,
  on,
  received,
  report,
  session,
} from '../support/histories.js';

const DESIGNATED = decision('designated', 0);

function standing(...records) {
  const { replayedTo, lastReceivedAt, ...rest } = standingOf(received([DESIGNATED, ...records]));
  return rest;
}

const statuses = ({ corrections }) => corrections.map(({ status }) => status);

const ordersOf = (list) =>
  list.length < 2
    ? [list]
    : list.flatMap((one) =>
        ordersOf(list.filter((other) => other !== one)).map((rest) => [one, ...rest]),
      );

// The server stamps a move itself, so nothing can arrive before one that happened after it.
function isPossible(order) {
  const instants = order.map((one) => one.countsAt ?? one.submittedAt ?? one.recordedAt);
  return order.every(
    ({ countsAt }, index) => !countsAt || instants.slice(0, index).every((at) => at < countsAt),
  );
}

const check = (arbitrary, holds, numRuns) =>
  fc.assert(fc.property(arbitrary, holds), { seed: 16, numRuns });

test('every order of arrival gives the same standing', () => {
  const holds = (history) => {
    const expected = standing(...history);
    for (const order of ordersOf(history).filter(isPossible)) {
      assert.deepEqual(standing(...order), expected);
    }
  };
  check(anyHistory(5), holds, 150);
});

test('voiding any one record gives the standing of the history without it', () => {
  const holds = (history) => {
    for (const one of history.filter(({ kind }) => kind !== 'moves')) {
      const marked = history.map((other) => (other === one ? { ...one, voidedAt: on(30) } : other));
      assert.deepEqual(standing(...marked), standing(...history.filter((other) => other !== one)));
    }
  };
  check(anyHistory(10), holds, 200);
});

test("one correction of an item is open at most, and an officer's last finding is", () => {
  const holds = (history) => {
    const open = standing(...history).corrections.filter(({ status }) => !isClosed(status));
    assert.equal(new Set(open.map(({ itemCode }) => itemCode)).size, open.length);
    // No one moves B02.
    const last = history.filter(({ type }) => type && type !== 'self').pop();
    const { verdict = 'compliant', correctedOnSite } = last?.answers[1] ?? {};
    if (verdict === 'compliant' || correctedOnSite) return;
    assert.equal(open.find(({ itemCode }) => itemCode === 'B02').reportId, last.id);
  };
  check(anyHistory(12), holds, 500);
});

test('the last step alone gives what the whole replay does, by any clock', () => {
  const arrivals = anyHistory(8).chain((history) =>
    fc.tuple(
      fc.shuffledSubarray(history, { minLength: history.length }),
      fc.array(fc.constantFrom(10, 10, 11, 40, 70), { minLength: 8, maxLength: 8 }),
    ),
  );
  let taken = 0;
  const holds = ([order, receipts]) => {
    const records = order.map((one, index) => ({ ...one, createdAt: on(receipts[index]) }));
    if (records.at(-1)?.kind !== 'reports') return;
    const facts = received([DESIGNATED, ...records]);
    const before = standingOf({ ...facts, reports: facts.reports.slice(0, -1) });
    if (!followsOn(before, facts.reports.at(-1))) return;
    taken += 1;
    const unclosed = before.corrections.filter(({ status }) => !isClosed(status));
    const step = standingAfterReport(before, unclosed, facts.reports.at(-1));
    const joined = step.corrections.map((one, index) => ({
      ...one,
      history: [...(unclosed[index]?.history ?? []), ...one.history],
    }));
    const kept = before.corrections.map((one) => joined[unclosed.indexOf(one)] ?? one);
    const corrections = [...kept, ...joined.slice(unclosed.length)];
    assert.deepEqual({ ...before, ...step, corrections }, standingOf(facts));
  };
  check(arrivals, holds, 1500);
  assert.ok(taken > 100, `Only ${taken} histories took the short cut`);
});

test('wrong, right and wrong again is one verified correction and one open, in any order', () => {
  const visits = [{ B01: FAILS }, {}, { B01: FAILS }].map((said, day) =>
    report('followUp', day + 1, said),
  );
  for (const order of ordersOf(visits)) {
    assert.deepEqual(statuses(standing(...order)), ['verified', 'open']);
  }
});

test('of two reports of one instant, the worse stands, in either order', () => {
  const pair = [report('followUp', 1, { B01: FAILS }, { id: 'failed' }), report('followUp', 1)];
  for (const order of ordersOf(pair)) {
    const after = standing(...order);
    assert.deepEqual([after.lastReportId, statuses(after)], ['failed', ['open']]);
  }
});

test('a decision answers the reports that had been received, and no other', () => {
  const [failed, kept] = [report('followUp', 1, { B01: FAILS }), decision('designated', 2)];
  assert.equal(standing(failed, kept).decisionAwaited, false);
  assert.equal(standing(kept, failed).decisionAwaited, true);
  assert.equal(standing(kept, failed, report('followUp', 3)).decisionAwaited, false);
  assert.equal(standing(decision('revoked', 2), failed).decisionAwaited, false);
});

const byClockOf = (day) => ({ createdAt: on(day) });

test('what a clock a month ahead received counts before all that came after, for good', () => {
  const ahead = report('followUp', 40, {}, byClockOf(40));
  const failed = report('followUp', 9, { B01: FAILS }, byClockOf(10));
  for (const since of [[], [report('self', 45, {}, byClockOf(45))]]) {
    const after = standing(report('self', 1), ahead, failed, ...since);
    assert.deepEqual([after.officerReportId, after.decisionAwaited], [failed.id, true]);
    assert.deepEqual(statuses(after), ['open']);
  }
});

test('a misdated failure stays behind older reports, and can be fixed and decided on', () => {
  const failed = report('followUp', 40, { B01: FAILS }, byClockOf(40));
  const older = report('followUp', 2, {}, byClockOf(10));
  const since = [older, move('fixed', 11, [failed]), decision('designated', 12)];
  const after = standing(report('followUp', 5), failed, ...since);
  assert.deepEqual(
    [after.lastReportId, statuses(after), after.decisionAwaited],
    [failed.id, ['fixed'], false],
  );
});

test('receipts a minute out of order blame no clock', () => {
  const aMinuteBefore = new Date(Date.parse(on(10)) - 60_000).toISOString();
  const newer = report('self', 9, {}, byClockOf(10));
  const older = report('self', 8, {}, { createdAt: aMinuteBefore });
  assert.equal(standing(newer, older).lastReportId, newer.id);
});

test('a final consulting record from a clock a month ahead does not hide the next visit', () => {
  const ahead = session('cleaning', 40, true, byClockOf(40));
  const next = session('cleaning', 10, false, byClockOf(10));
  assert.equal(standing(ahead, next).consultingStatus, 'inProgress');
});
