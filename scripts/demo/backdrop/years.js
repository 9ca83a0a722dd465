// A year at one premises, as steps that each happen `on` a day counted from today. The steps that
// would come after now are never taken, which is what leaves work waiting. A step's other days
// count from its own.
import { findingsOf, isFailure } from './findings.js';

export const FIRST_DAY = -365;
export const TERM_DAYS = 730;
const DAYS_TO_CORRECT = 14;
const DAYS_PLANNED_AHEAD = 7;
// Nobody looks at older plans, and making them would slow the start.
const FIRST_PLANNED_DAY = -45;
const DAYS_BETWEEN_VISITS = 20;
const LAST_REVISIT_DAY = 25;
const DESIGNATED_KITCHENS = [...Array(14).fill('good'), ...Array(5).fill('fair'), 'poor'];
const PROGRAMMES = ['designation', 'designation', 'cleaning', 'organising', 'foodPoisoning'];
const VISIT_TIMES = ['09:30', '10:30', '14:30', '15:30', '16:30'];

const step = (on, event, details) => ({ on, event, ...details });
const report = (on, type, details) => step(on, 'report', { day: 0, type, ...details });

function selfAssessment(on, luck) {
  const state = luck.chance.oneOf(['good', 'good', 'good', 'good', 'fair', 'fair', 'fair', 'poor']);
  return report(on, 'self', findingsOf(state, luck));
}

function putRight(on, itemCode, { chance }) {
  if (chance.happens(0.03)) return [];
  const fixedOn = on + chance.between(2, DAYS_TO_CORRECT + 4);
  return [
    step(fixedOn, 'correct', { itemCode, moves: ['fixed'] }),
    step(fixedOn + chance.between(1, 8), 'correct', { itemCode, moves: ['verified'] }),
  ];
}

function followUp(on, findings, { chance }) {
  const codes = [...Object.keys(findings.basic), ...Object.keys(findings.lost).slice(0, 1)];
  const dated = codes.slice(0, chance.between(0, 1) + Object.keys(findings.basic).length);
  const due = Object.fromEntries(dated.map((code) => [code, DAYS_TO_CORRECT]));
  const steps = [
    ...(on > FIRST_PLANNED_DAY
      ? [step(on - DAYS_PLANNED_AHEAD, 'plan', { day: DAYS_PLANNED_AHEAD })]
      : []),
    report(on, 'followUp', { ...findings, due }),
    ...(chance.happens(0.98) ? [step(on + chance.between(1, 3), 'read')] : []),
  ];
  return { steps, dated };
}

function afterFailure(on, luck) {
  const { chance } = luck;
  const later = on + chance.between(DAYS_TO_CORRECT, LAST_REVISIT_DAY);
  if (chance.happens(0.2)) return [step(later, 'revoke')];
  return followUp(later, { ...findingsOf('good', luck), basic: {} }, luck).steps;
}

/** `endsOn` is the last day of the term that it began the year with. */
export function designatedYear(endsOn, luck) {
  const { chance } = luck;
  const renews = endsOn < 45;
  if (renews && chance.happens(0.02)) return [];
  const wanted = renews ? endsOn - chance.between(8, 45) : chance.between(FIRST_DAY, 30);
  const on = Math.max(wanted, FIRST_DAY + 2 * DAYS_PLANNED_AHEAD);
  const findings = findingsOf(chance.oneOf(DESIGNATED_KITCHENS), luck);
  const fails = isFailure(findings, luck.items);
  const { steps, dated } = followUp(on, findings, luck);
  const before = chance.happens(0.4) ? [selfAssessment(on - chance.between(8, 13), luck)] : [];
  const renewal = renews ? [step(on + (fails ? LAST_REVISIT_DAY : 0) + 3, 'renewIfEligible')] : [];
  if (fails) return [...before, ...steps, ...afterFailure(on, luck), ...renewal];
  return [...before, ...steps, ...dated.flatMap((code) => putRight(on, code, luck)), ...renewal];
}

function consultingVisit(on, { programme, consultingStep, kitchen, by }, luck) {
  const time = luck.chance.oneOf(VISIT_TIMES);
  const final = consultingStep === 'recheck';
  const scored = kitchen && { ...findingsOf(kitchen, luck), ...(final && { basic: {} }), by };
  return [
    step(on - 9, 'visit', { day: 9, time, programme, moves: [], by }),
    step(on - luck.chance.between(1, 8), 'moveVisit', { status: 'confirmed' }),
    ...(scored ? [report(on, 'consulting', scored), step(on + 1, 'read')] : []),
    step(on, 'session', { day: 0, programme, step: consultingStep, final, read: true, by }),
    step(on, 'moveVisit', { status: 'done', by }),
  ].map((one) => (one.on === on ? { ...one, time } : one));
}

export function consultingYear(luck) {
  const { chance } = luck;
  const on = chance.between(FIRST_DAY + 10, 4);
  const programme = chance.oneOf(PROGRAMMES);
  const by = chance.oneOf(['consultant', 'officer']);
  const visits = [
    ['diagnosis', chance.oneOf(['fair', 'poor'])],
    ['improvement'],
    ['recheck', 'good'],
  ].map(([consultingStep, kitchen], index) =>
    consultingVisit(
      on + 12 + index * DAYS_BETWEEN_VISITS,
      { programme, consultingStep, kitchen, by },
      luck,
    ),
  );
  const start = [
    step(on - 5, 'apply', { programme }),
    step(on, 'enrolWith', { programme, who: by }),
  ];
  if (chance.happens(0.1)) return [...start, ...visits[0], step(on + 55, 'withdraw')];
  const end = on + 12 + visits.length * DAYS_BETWEEN_VISITS;
  const designation = [step(end - 15, 'askIfEligible'), step(end, 'designateIfEligible')];
  return [...start, ...visits.flat(), ...(programme === 'designation' ? designation : [])];
}

/** Most premises are neither designated nor enrolled. Some of them assess themselves, or close. */
export function quietYear(luck) {
  const { chance } = luck;
  const anyDay = () => chance.between(FIRST_DAY + 1, 0);
  if (chance.happens(0.03)) return [step(anyDay(), 'close')];
  if (!chance.happens(0.22)) return [];
  const on = anyDay();
  const again = chance.happens(0.3) ? [selfAssessment(on + chance.between(30, 200), luck)] : [];
  return [selfAssessment(on, luck), ...again];
}

/** What is too rare to be left to luck. Each happens at a premises of its own. */
export const rareYears = (luck) => [
  [report(-20, 'consulting', findingsOf('fair', luck)), step(-19, 'voidReport')],
  [report(-1, 'consulting', findingsOf('good', luck)), step(-1, 'askToVoid', { time: '18:00' })],
  [selfAssessment(-200, luck), step(-90, 'handOver')],
];
