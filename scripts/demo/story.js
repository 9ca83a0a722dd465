// What has happened at each sample premises, oldest first. `day` counts from today.
// `lost` is the points lost by General item; `basic` the Basic items that were not compliant.

const report = (day, type, details) => ({ event: 'report', day, type, ...details });
const session = (day, programme, step, details) => ({
  event: 'session',
  day,
  programme,
  step,
  ...details,
});
const visit = (day, time, programme, ...moves) => ({ event: 'visit', day, time, programme, moves });
const plan = (day) => ({ event: 'plan', day });
const designate = (fromDay, untilDay) => ({ event: 'designate', fromDay, untilDay });
const enrol = (programme) => ({ event: 'enrol', programme });
const correct = (itemCode, ...moves) => ({ event: 'correct', itemCode, moves });

const NEGLECTED = { G03: 4, G09: 4, G10: 3, G14: 7, G15: 3, G16: 2, G24: 2, G28: 2 };
const IMPROVING = { G03: 2, G09: 3, G10: 2, G14: 5, G15: 2, G16: 2, G28: 2 };
const WELL_KEPT = { G09: 1, G16: 1, G28: 1.5 };

export const STORY = {
  noodles: [
    report(-150, 'self', { lost: NEGLECTED, bonus: ['C03'] }),
    report(-120, 'consulting', { lost: IMPROVING, bonus: ['C03'] }),
    session(-120, 'designation', 'diagnosis', {
      linksReport: true,
      read: true,
      photo: true,
      things: ['boards'],
      ticked: ['boards'],
    }),
    session(-100, 'designation', 'improvement', { read: true }),
    report(-80, 'consulting', { lost: { G09: 1, G14: 4, G16: 2, G28: 2 }, bonus: ['C03'] }),
    session(-80, 'designation', 'recheck', { final: true, read: true, pair: true }),
    designate(-70, 659),
    report(-40, 'self', { lost: { G09: 1, G14: 5, G16: 2, G28: 2 }, bonus: ['C03'] }),
    report(-6, 'followUp', {
      basic: { B02: 'correction' },
      lost: { G09: 3, G14: 5, G16: 2, G24: 2 },
      bonus: ['C01', 'C03'],
      due: { G09: 5, G14: 8, G24: 1 },
      photo: 'G09',
    }),
    correct('G24', 'fixed', 'verified'),
    correct('G09', 'fixed'),
    correct('G14', 'fixed', 'open'),
    visit(-2, '15:00', 'cleaning', 'confirmed', 'done'),
    session(-2, 'cleaning', 'diagnosis', {
      amended: true,
      photo: true,
      things: ['filters', 'range'],
      ticked: ['filters'],
    }),
    visit(3, '15:00', 'cleaning'),
    visit(17, '10:30', 'cleaning'),
    { event: 'draft', answered: 23 },
  ],
  grill: [
    designate(-300, 429),
    report(-85, 'self', { lost: WELL_KEPT, bonus: ['C01'] }),
    report(0, 'followUp', {
      basic: { B05: 'noncompliant', B09: 'correction' },
      lost: NEGLECTED,
      due: { G09: 14 },
      photo: 'G09',
    }),
    enrol('foodPoisoning'),
    visit(5, '14:30', 'foodPoisoning', 'confirmed'),
  ],
  bakery: [
    designate(-700, 29),
    report(-400, 'followUp', { lost: WELL_KEPT, bonus: ['C01', 'C02', 'C05'] }),
    report(-12, 'self', { lost: WELL_KEPT, bonus: ['C01', 'C02', 'C03', 'C05'] }),
    enrol('designation'),
    { event: 'askToRenew' },
    visit(1, '09:30', 'designation', 'confirmed'),
    plan(0),
  ],
  dumplings: [
    report(-25, 'consulting', { basic: { B09: 'correction' }, lost: IMPROVING, due: { G14: -4 } }),
    session(-25, 'foodPoisoning', 'diagnosis', { linksReport: true, read: true }),
    session(-9, 'foodPoisoning', 'improvement'),
    visit(2, '12:00', 'foodPoisoning', 'rescheduleRequested'),
    plan(0),
  ],
  soup: [
    designate(-745, -16),
    report(-200, 'followUp', { lost: IMPROVING, bonus: ['C03'], due: { G14: -186 } }),
    correct('G14', 'fixed', 'verified'),
    session(-60, 'organising', 'diagnosis', { read: true }),
    session(-45, 'organising', 'recheck', { final: true, read: true }),
    plan(2),
  ],
  seafood: [
    designate(-500, 229),
    report(-50, 'followUp', { basic: { B05: 'noncompliant' }, lost: NEGLECTED }),
    { event: 'revoke' },
    session(-35, 'cleaning', 'diagnosis', { read: true }),
    visit(4, '11:00', 'designation', 'cancelled'),
  ],
  lunchbox: [
    report(-3, 'self', { lost: NEGLECTED, bonus: ['C04'] }),
    { event: 'apply', programme: 'designation' },
  ],
  cafe: [],
  snacks: [{ event: 'disable' }],
};
