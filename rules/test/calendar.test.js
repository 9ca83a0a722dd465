import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  dayInZone,
  daysInZone,
  instantInZone,
  startOfDay,
} from '../calendar.js';

test('a day in Seoul starts at 15:00 UTC the day before', () => {
  assert.equal(startOfDay('2027-03-01', 'Asia/Seoul'), '2027-02-28T15:00:00.000Z');
  assert.equal(dayInZone('2027-02-28T14:59:59.999Z', 'Asia/Seoul'), '2027-02-28');
  assert.equal(dayInZone('2027-02-28T15:00:00.000Z', 'Asia/Seoul'), '2027-03-01');
});

test('a skipped time moves on, and one that comes twice is the first', () => {
  const zone = 'America/Los_Angeles';
  assert.equal(instantInZone('2027-03-14', '02:30', zone), '2027-03-14T10:30:00.000Z');
  assert.equal(instantInZone('2027-11-07', '01:30', zone), '2027-11-07T08:30:00.000Z');
});

test('every instant lies between the start of its day and the start of the next', () => {
  const zones = ['Asia/Seoul', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
  const range = { min: Date.parse('2020-01-01'), max: Date.parse('2035-01-01') };
  const property = fc.property(fc.integer(range), fc.constantFrom(...zones), (ms, zone) => {
    const instant = new Date(ms).toISOString();
    const day = dayInZone(instant, zone);
    assert.ok(startOfDay(day, zone) <= instant && instant < startOfDay(addDays(day, 1), zone));
  });
  fc.assert(property, { seed: 9, numRuns: 500 });
});

test('days worked out in bulk are the same, on every hour of a year in which clocks change', () => {
  for (const zone of ['Asia/Seoul', 'America/Santiago', 'Australia/Lord_Howe']) {
    const dayOf = daysInZone(zone);
    for (let ms = Date.parse('2027-01-01'); ms < Date.parse('2028-01-01'); ms += 3_600_000) {
      assert.equal(dayOf(new Date(ms).toISOString()), dayInZone(ms, zone));
    }
  }
});

test('months are added without running over into the next', () => {
  assert.equal(addMonths('2027-01-31', 1), '2027-02-28');
  assert.equal(addMonths('2028-02-29', 24), '2030-02-28');
  assert.equal(addMonths('2027-01-06', -12), '2026-01-06');
});
