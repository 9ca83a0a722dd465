import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  answerFormSchema,
  answerFormValues,
  quickScores,
  typedCorrectBy,
  typedScore,
  withoutStaleMarks,
} from '../../assessments/answerForm.js';
import { scoreProblem } from '../../assessments/scoreInput.js';

const FIRST_DAY = '2027-03-10';
const basic = { code: 'B01', area: 'basic', maxScore: 0 };
const general = { code: 'G01', area: 'general', maxScore: 10 };

const problemOf = (item, answer) =>
  answerFormSchema(item.maxScore, FIRST_DAY).safeParse(answerFormValues(item, answer)).error
    ?.issues[0].message;

test('a typed score is either the answer or a field error, and its text is kept', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,- a'), maxLength: 5 });
  fc.assert(
    fc.property(text, (typed) => {
      const answer = { score: 1, ...typedScore(typed, general.maxScore) };
      assert.equal(answerFormValues(general, answer).score, typed);
      assert.equal(
        Boolean(problemOf(general, answer)),
        answer.score === null && typed.trim() !== '',
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('text left over from before a score was chosen is not shown', () => {
  const answer = { score: 5, scoreText: '12' };
  assert.equal(answerFormValues(general, answer).score, '5');
  assert.equal(problemOf(general, answer), undefined);
});

test('half marks are a valid score for every maximum', () => {
  for (let maxScore = 1; maxScore <= 100; maxScore += 1) {
    assert.equal(scoreProblem(quickScores(maxScore).half, maxScore), null);
  }
});

test('a note is too long only past 500 characters, however they are encoded', () => {
  assert.equal(problemOf(basic, { note: '🍜'.repeat(500) }), undefined);
  assert.equal(problemOf(basic, { note: '가'.repeat(501) }), 'textTooLong');
});

test('a wrong date to correct by is no date, and matters only while its field is shown', () => {
  const finding = { verdict: 'correction', ...typedCorrectBy('2027-03-09', FIRST_DAY) };
  assert.equal(finding.correctBy, null);
  assert.equal(problemOf(basic, finding), 'correctByInPast');
  assert.equal(problemOf(basic, { ...finding, verdict: 'compliant' }), undefined);
  assert.equal(problemOf(basic, { ...finding, correctedOnSite: true }), undefined);
  assert.equal(typedCorrectBy(FIRST_DAY, FIRST_DAY).correctBy, FIRST_DAY);
});

test('a date or an on-site mark is submitted only where it still applies', () => {
  const marks = { correctBy: '2027-04-01', correctedOnSite: true };
  const kept = (item, answer) => {
    const { correctBy, correctedOnSite } = withoutStaleMarks(item, answer);
    return [correctBy, correctedOnSite];
  };
  assert.deepEqual(kept(basic, { verdict: 'compliant', ...marks }), [null, null]);
  assert.deepEqual(kept(general, { score: 10, ...marks }), [null, null]);
  assert.deepEqual(kept(general, { score: 9.5, ...marks }), [null, true]);
  assert.deepEqual(kept(general, { score: 9.5, ...marks, correctedOnSite: false }), [
    '2027-04-01',
    false,
  ]);
});
