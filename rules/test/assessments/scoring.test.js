import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { scoreAssessment, wayToEligibility } from '../../assessments/scoring.js';
import { BASIC_VERDICTS, REPORT_VERDICTS } from '../../vocabulary.js';

const MAXIMA = { basic: [0, 0, 0], general: [40, 25, 15, 10, 7, 3], common: [3, 3, 5, 2] };
const ITEMS = Object.entries(MAXIMA).flatMap(([area, maxima]) =>
  maxima.map((maxScore, index) => ({ code: `${area}${index}`, area, maxScore })),
);

const answersOf = ({ basic = ['compliant', 'compliant', 'compliant'], general, common = [] }) => [
  ...basic.map((verdict, index) => ({ itemCode: `basic${index}`, verdict })),
  ...general.map((score, index) => ({ itemCode: `general${index}`, score })),
  ...common.map((bonusApplied, index) => ({ itemCode: `common${index}`, bonusApplied })),
];
const score = (given) => scoreAssessment(ITEMS, answersOf(given));

// Scores lean high, so that runs fall on both sides of the pass mark.
const anyScore = (max) =>
  fc.oneof(
    { arbitrary: fc.constant(max), weight: 2 },
    { arbitrary: fc.nat(max * 2).map((halves) => halves / 2), weight: 1 },
  );
const anyVerdict = fc.constantFrom('compliant', 'compliant', 'compliant', ...BASIC_VERDICTS);
const anyAnswers = fc
  .record({
    basic: fc.tuple(...MAXIMA.basic.map(() => anyVerdict)),
    general: fc.tuple(...MAXIMA.general.map(anyScore)),
    common: fc.tuple(...MAXIMA.common.map(() => fc.boolean())),
  })
  .map(answersOf);

const always = (...property) => fc.assert(fc.property(...property), { seed: 80, numRuns: 1000 });

const atBest = (answer) => {
  const { area, maxScore } = ITEMS.find((item) => item.code === answer.itemCode);
  const best = {
    basic: { verdict: 'compliant' },
    general: { score: maxScore },
    common: { bonusApplied: true },
  };
  return { ...answer, ...best[area] };
};

test('76 and two bonuses of 3 make an eligible 82', () => {
  const result = score({ general: [40, 25, 11, 0, 0, 0], common: [true, true] });
  assert.deepEqual(
    [result.generalScore, result.bonusScore, result.total, result.verdict, result.reasonDetails],
    [76, 6, 82, 'eligible', []],
  );
});

test('80 passes and 79.5 does not', () => {
  assert.equal(score({ general: [40, 25, 15, 0, 0, 0] }).verdict, 'eligible');
  const short = score({ general: [40, 25, 14.5, 0, 0, 0] });
  assert.equal(short.verdict, 'ineligible');
  assert.deepEqual(short.reasonDetails, [
    { kind: 'totalBelowPassMark', total: 79.5, passMark: 80 },
  ]);
});

test('both caps bite, and the figures before them are kept', () => {
  const result = score({ general: [40, 25, 15, 10, 7, 0], common: [true, true, true, true] });
  assert.deepEqual(
    [result.bonusEarned, result.bonusScore, result.totalEarned, result.total],
    [13, 10, 107, 100],
  );
});

test('a correction never rescues a low total, and every reason is listed', () => {
  const basic = ['correction', 'noncompliant', 'correction'];
  const result = score({ basic, general: [40, 0, 0, 0, 0, 0] });
  assert.equal(result.eligible, false);
  assert.deepEqual(
    result.reasonDetails.map(({ kind, itemCode }) => itemCode ?? kind),
    ['basic1', 'totalBelowPassMark', 'basic0', 'basic2'],
  );
});

test('an unanswered score is not 0: it leaves the verdict open', () => {
  const result = score({ general: [40, 25, 15, 10, null] });
  assert.deepEqual([result.verdict, result.missing], [null, ['general4', 'general5']]);
  assert.equal(score({ general: [40, 25, 15, 10, 0, 0] }).verdict, 'eligible');
});

test('scores stay within their bounds, and the verdict follows from them', () => {
  always(anyAnswers, (answers) => {
    const result = scoreAssessment(ITEMS, answers);
    const judged = (verdict) => answers.some((answer) => answer.verdict === verdict);
    assert.ok(result.generalScore >= 0 && result.generalScore <= 100);
    assert.ok(result.bonusScore >= 0 && result.bonusScore <= 10);
    assert.equal(result.total, Math.min(100, result.generalScore + result.bonusScore));
    assert.equal(result.eligible, !judged('noncompliant') && result.total >= 80);
    assert.equal(result.verdict === 'ineligible', !result.eligible);
    assert.equal(result.verdict === 'eligible', result.eligible && !judged('correction'));
  });
});

test('the order of answers changes nothing', () => {
  const withShuffle = anyAnswers.chain((answers) =>
    fc.tuple(fc.constant(answers), fc.shuffledSubarray(answers, { minLength: answers.length })),
  );
  always(withShuffle, ([answers, shuffled]) => {
    assert.deepEqual(scoreAssessment(ITEMS, shuffled), scoreAssessment(ITEMS, answers));
  });
});

test('a better answer never lowers the total or worsens the verdict', () => {
  always(anyAnswers, fc.nat(ITEMS.length - 1), (answers, index) => {
    const before = scoreAssessment(ITEMS, answers);
    const after = scoreAssessment(ITEMS, answers.with(index, atBest(answers[index])));
    assert.ok(after.total >= before.total);
    assert.ok(REPORT_VERDICTS.indexOf(after.verdict) <= REPORT_VERDICTS.indexOf(before.verdict));
  });
});

test('the best total of partial answers is what full marks on the rest would give', () => {
  always(anyAnswers, fc.subarray(ITEMS.map((item) => item.code)), (answers, openCodes) => {
    const isOpen = (answer) => openCodes.includes(answer.itemCode);
    const partial = answers.filter((answer) => !isOpen(answer));
    const finished = answers.map((answer) => (isOpen(answer) ? atBest(answer) : answer));
    assert.equal(scoreAssessment(ITEMS, partial).bestTotal, scoreAssessment(ITEMS, finished).total);
  });
});

test('the way to eligibility gets there, and no smaller set of fixes would', () => {
  const generalCodes = ITEMS.filter((item) => item.area === 'general').map((item) => item.code);
  always(anyAnswers, fc.subarray(generalCodes), (answers, otherFixes) => {
    const { blockers, corrections, fixes } = wayToEligibility(ITEMS, answers);
    const fixing = (codes) =>
      scoreAssessment(
        ITEMS,
        answers.map((answer) => (codes.includes(answer.itemCode) ? atBest(answer) : answer)),
      );
    const way = [...blockers, ...corrections, ...fixes.map((fix) => fix.itemCode)];
    assert.equal(fixing(way).verdict, 'eligible');
    if (otherFixes.length < fixes.length) assert.ok(fixing(otherFixes).total < 80);
  });
});
