import fc from 'fast-check';
import { reportResult } from '../../reports/report.js';
import { ASSESSMENT_TYPES, PROGRAMMES } from '../../vocabulary.js';

const ITEMS = [
  { code: 'B01', area: 'basic', maxScore: 0, title: 'Health checks' },
  { code: 'B02', area: 'basic', maxScore: 0, title: 'Training' },
  { code: 'G01', area: 'general', maxScore: 100, title: 'Floors' },
];
const ALL_RIGHT = {
  B01: { verdict: 'compliant' },
  B02: { verdict: 'compliant' },
  G01: { score: 100 },
};

export const FAILS = { verdict: 'noncompliant' };

export const on = (day) => new Date(Date.UTC(2027, 2, day, 3)).toISOString();

/** A report finished on that day of March, which finds right every item that `said` leaves out. */
export function report(type, day, said = {}, more = {}) {
  const answers = Object.entries({ ...ALL_RIGHT, ...said }).map(([itemCode, answer]) => ({
    itemCode,
    ...answer,
  }));
  const heading = { id: `${type}-${day}`, type, templateVersion: 1, submittedAt: on(day) };
  return {
    kind: 'reports',
    ...heading,
    ...reportResult(ITEMS, answers),
    items: ITEMS,
    answers,
    ...more,
  };
}

/** A move on that day, on the correction of B01 that holds the findings of those reports. */
export const move = (status, day, reports, more = {}) => ({
  ...{ kind: 'moves', itemCode: 'B01', status, note: `${status} on ${day}`, photoIds: [] },
  ...{ createdAt: on(day), countsAt: on(day), reportIds: reports.map(({ id }) => id), ...more },
});

export const decision = (designation, day) => ({
  ...{ kind: 'decisions', designation, designatedFrom: null, validUntil: null },
  ...{ decidedAt: on(day), createdAt: on(day) },
});

export const session = (programme, day, final, more = {}) => ({
  ...{ kind: 'sessions', id: `${programme}-${day}`, programme, final },
  ...{ date: on(day).slice(0, 10), recordedAt: on(day), ...more },
});

/** The facts that the server holds once these have arrived, in this order, by a sound clock. */
export function received(records) {
  const facts = { reports: [], moves: [], decisions: [], sessions: [] };
  let clock = '';
  for (const { kind, ...record } of records) {
    const happened = record.submittedAt ?? record.recordedAt;
    clock = record.createdAt ?? (happened > clock ? happened : clock);
    const number = facts[kind].length + 1;
    const reportsSeen = facts.reports.length;
    facts[kind].push({ ...record, createdAt: clock, number, arrival: number, reportsSeen });
  }
  return facts;
}

const remarks = {
  correctedOnSite: fc.boolean(),
  correctBy: fc.constantFrom('2027-04-01', '2027-05-01'),
};
const answerWith = (said) =>
  fc.record({ ...said, ...remarks }, { requiredKeys: Object.keys(said) });
const basic = answerWith({ verdict: fc.constantFrom('compliant', 'correction', 'noncompliant') });
const anyReport = fc.record({
  type: fc.constantFrom(...ASSESSMENT_TYPES),
  said: fc.record({
    B01: basic,
    B02: basic,
    G01: answerWith({ score: fc.constantFrom(60, 90, 100) }),
  }),
});
const anyMove = fc.record({
  status: fc.constantFrom('fixed', 'verified', 'open'),
  itemCode: fc.constantFrom('B01', 'G01'),
  back: fc.nat(),
});
const anySession = fc.record({
  programme: fc.constantFrom(...PROGRAMMES.slice(0, 2)),
  final: fc.boolean(),
});

function toHistory(steps) {
  const reports = [];
  return steps.flatMap(({ type, said, status, itemCode, back, programme, final }, index) => {
    const day = index + 1;
    if (programme) return session(programme, day, final);
    if (type) reports.push(report(type, day, said));
    if (type) return reports[reports.length - 1];
    return reports.length ? move(status, day, [reports[back % reports.length]], { itemCode }) : [];
  });
}

/** Reports, moves and consulting records, a day apart, in the order in which they happened. */
export const anyHistory = (maxLength) =>
  fc
    .array(fc.oneof(anyReport, anyReport, anyMove, anySession), {
      minLength: 2,
      maxLength,
      size: 'max',
    })
    .map(toHistory);
