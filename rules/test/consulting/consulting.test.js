import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  consultingStatus,
  programmeProgress,
  programmeRounds,
  STANDARD_STEPS,
  suggestedProgramme,
  suggestedStep,
} from '../../consulting/progress.js';
import { sessionUpTo } from '../../consulting/schemas.js';
import { PROGRAMMES } from '../../vocabulary.js';

const visit = (day, step, more) => ({
  id: `${day}-${step}`,
  programme: 'cleaning',
  date: `2026-03-0${day}`,
  recordedAt: `2026-03-0${day}T03:00:00.000Z`,
  step,
  final: false,
  ...more,
});

const cleaning = (...visits) =>
  programmeProgress(visits).find(({ programme }) => programme === 'cleaning');

const drawn = (entry) =>
  programmeRounds(entry)
    .at(-1)
    .steps.map(({ step, visit }) => [step, Boolean(visit)]);

test('the latest visit by date decides, even when an older one was written down later', () => {
  const backdated = visit(1, 'diagnosis', { recordedAt: '2026-04-01T00:00:00.000Z' });
  assert.equal(cleaning(visit(2, 'recheck', { final: true }), backdated).status, 'completed');
});

test('a programme that is begun again keeps its finished round', () => {
  const again = cleaning(
    visit(1, 'diagnosis'),
    visit(2, 'recheck', { final: true }),
    visit(3, 'diagnosis'),
  );
  assert.deepEqual(
    programmeRounds(again).map(({ isFinished, steps }) => [isFinished, steps.length]),
    [
      [true, 2],
      [false, 3],
    ],
  );
});

test('of two visits on one day, the one saved later decides', () => {
  const evening = visit(1, 'a', { recordedAt: '2026-03-01T09:00:00.000Z', final: true });
  assert.equal(cleaning(evening, visit(1, 'b')).status, 'completed');
});

test('a premises is in progress if any programme is, else completed if any is', () => {
  const statusOf = (...visits) => consultingStatus(programmeProgress(visits));
  const done = visit(2, 'recheck', { final: true });
  assert.equal(statusOf(), 'notStarted');
  assert.equal(statusOf(done), 'completed');
  assert.equal(statusOf(done, visit(1, 'diagnosis', { programme: 'organising' })), 'inProgress');
});

test('the suggested step follows the last standard one', () => {
  assert.equal(suggestedStep(cleaning()), 'diagnosis');
  assert.equal(suggestedStep(cleaning(visit(1, 'diagnosis'))), 'improvement');
  assert.equal(suggestedStep(cleaning(visit(1, 'improvement'), visit(2, 'Training'))), 'recheck');
  assert.equal(suggestedStep(cleaning(visit(1, 'recheck'))), 'recheck');
  assert.equal(suggestedStep(cleaning(visit(1, 'improvement', { final: true }))), 'diagnosis');
});

test('steps show the visits made, then the standard steps ahead', () => {
  assert.deepEqual(drawn(cleaning(visit(1, 'diagnosis'), visit(2, 'Training'))), [
    ['diagnosis', true],
    ['Training', true],
    ['improvement', false],
    ['recheck', false],
  ]);
  assert.deepEqual(drawn(cleaning(visit(1, 'diagnosis', { final: true }))), [['diagnosis', true]]);
});

test('a visit after completion begins a new round', () => {
  const reopened = cleaning(visit(1, 'recheck', { final: true }), visit(2, 'improvement'));
  assert.equal(reopened.status, 'inProgress');
  assert.deepEqual(drawn(reopened), [
    ['improvement', true],
    ['recheck', false],
  ]);
});

test('the suggested programme is the one under way that was visited last', () => {
  const suggested = (...visits) => suggestedProgramme(programmeProgress(visits));
  assert.equal(suggested(), 'designation');
  assert.equal(suggested(visit(1, 'a'), visit(2, 'b', { programme: 'organising' })), 'organising');
  assert.equal(suggested(visit(1, 'a', { programme: 'designation', final: true })), 'cleaning');
});

test('the order in which records arrive makes no difference to progress', () => {
  const anyVisit = fc
    .tuple(
      fc.integer({ min: 1, max: 4 }),
      fc.constantFrom(...STANDARD_STEPS, 'Training'),
      fc.record({ id: fc.uuid(), programme: fc.constantFrom(...PROGRAMMES), final: fc.boolean() }),
    )
    .map((parts) => visit(...parts));
  const twoOrders = fc
    .uniqueArray(anyVisit, { selector: ({ id }) => id })
    .chain((all) =>
      fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
    );
  fc.assert(
    fc.property(twoOrders, ([one, other]) =>
      assert.deepEqual(programmeProgress(one), programmeProgress(other)),
    ),
    { seed: 5 },
  );
});

test('a record needs a past date and findings, within limits counted in code points', () => {
  const schema = sessionUpTo(() => '2026-03-01');
  const problems = (more) =>
    schema
      .safeParse({ premisesId: 'p', findings: 'Greasy hood', ...visit(1, 'diagnosis'), ...more })
      .error?.issues.map(({ path, message }) => `${path}: ${message}`);
  assert.equal(problems({ findings: '🧽'.repeat(4000) }), undefined);
  assert.deepEqual(problems({ date: '2026-03-02' }), ['date: dateInFuture']);
  assert.deepEqual(problems({ findings: ' \n' }), ['findings: required']);
  assert.deepEqual(problems({ findings: '가'.repeat(4001) }), ['findings: textTooLong']);
});

test("the suggested programme is one that is enrolled, and first of all the officer's own", () => {
  const enrolments = { cleaning: { officerId: 'colleague' }, organising: { officerId: 'me' } };
  const progress = programmeProgress([]).map((one) => ({
    ...one,
    enrolment: enrolments[one.programme],
  }));
  assert.equal(suggestedProgramme(progress, 'me'), 'organising');
  assert.equal(suggestedProgramme(progress, 'another'), 'cleaning');
});
