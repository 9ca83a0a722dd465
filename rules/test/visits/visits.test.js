import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agendaOf, inOrderOfVisits, onDaysMade } from '../../visits/agenda.js';
import { revisitDay } from '../../visits/revisit.js';

test('a day has its appointments, its plans as picked, and then what was missed', () => {
  const plan = (id, date, status = 'planned') => ({ id, date, status });
  const plans = [
    ...[
      plan('made yesterday', '2027-03-09', 'done'),
      plan('missed', '2027-03-09'),
      { ...plan('made late', '2027-03-09', 'done'), madeAt: '2027-03-10T01:00:00.000Z' },
    ],
    ...[plan('z', '2027-03-10', 'done'), plan('a', '2027-03-10'), plan('later', '2027-03-12')],
  ];
  const appointments = [
    { id: 'forgotten', startsAt: '2027-03-09T14:59:00.000Z', status: 'confirmed' },
    { id: 'early', startsAt: '2027-03-09T23:00:00.000Z', status: 'confirmed' },
  ];
  const { visits, next } = agendaOf(
    inOrderOfVisits(onDaysMade(plans, 'Asia/Seoul'), appointments, 'Asia/Seoul'),
    '2027-03-10',
  );
  assert.deepEqual(
    visits.map(({ id }) => id),
    ['early', 'made late', 'z', 'a', 'missed'],
  );
  assert.deepEqual(next, { date: '2027-03-12', count: 1 });
});

test('a re-visit falls when what caused the failure is due, and never in the past', () => {
  const basic = (verdict, correctBy) => ({ area: 'basic', answer: { verdict, correctBy } });
  const general = (score, correctBy) => ({
    area: 'general',
    maxScore: 4,
    answer: { score, correctBy },
  });
  const on = (items, today = '2027-03-01') => revisitDay(items, { visitDay: '2027-03-01', today });
  assert.equal(on([basic('noncompliant', '2027-03-08'), general(0, '2027-03-31')]), '2027-03-08');
  assert.equal(on([basic('correction', '2027-03-08'), general(0, '2027-03-31')]), '2027-03-31');
  assert.equal(on([basic('noncompliant'), general(4, '2027-03-31')]), '2027-03-15');
  assert.equal(on([basic('noncompliant', '2027-03-08')], '2027-04-01'), '2027-04-01');
});
