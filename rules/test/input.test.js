import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerProblems } from '../assessments/answers.js';
import { sameAssessment } from '../assessments/parts.js';
import { freeText, instant } from '../fields.js';
import { readScore } from '../assessments/scoreInput.js';
import { foldKey, foldPassword, foldUnhyphenated } from '../text.js';

test('a score is read as people type it', () => {
  for (const text of ['7.5', '7,5', ' 7 . 5 ', '７．５', '７，５', '07.50', '\u200b7.5']) {
    assert.deepEqual(readScore(text, 10), { score: 7.5, problem: null }, text);
  }
  assert.deepEqual(
    ['.5', '7.', '0', '-0'].map((text) => readScore(text, 10).score),
    [0.5, 7, 0, 0],
  );
});

test('a wrong or empty score gives no score', () => {
  const problems = {
    '': null,
    ' ': null,
    7.3: 'scoreNotInHalfSteps',
    12: 'scoreAboveMaximum',
    '-1': 'scoreBelowZero',
    '7,5,0': 'scoreNotANumber',
    '1,000': 'scoreNotANumber',
    '1e1': 'scoreNotANumber',
    '0x5': 'scoreNotANumber',
    '.': 'scoreNotANumber',
  };
  for (const [text, problem] of Object.entries(problems)) {
    assert.deepEqual(readScore(text, 10), { score: null, problem }, text);
  }
});

test('keys fold Unicode form, width, spaces and case; passwords keep their spaces and case', () => {
  assert.equal(foldKey(' Ｋｉｍ　'), 'kim');
  assert.equal(foldKey('한 식당'.normalize('NFD')), '한식당');
  assert.equal(foldUnhyphenated('１２３－45–678 90'), '1234567890');
  assert.equal(foldPassword(' Pass 한글'.normalize('NFD')), ' Pass 한글');
});

test('free text is kept as typed, and its limit counts code points', () => {
  const problem = (text) => freeText(3).safeParse(text).error?.issues[0].message;
  assert.equal(freeText(3).parse(' Ａ '), ' Ａ ');
  assert.deepEqual(['🍜🍜🍜', '🍜🍜🍜🍜', 'a\0', '\ud83c'].map(problem), [
    undefined,
    'textTooLong',
    'textHasBrokenCharacter',
    'textHasBrokenCharacter',
  ]);
});

test('an instant needs a zone, and is stored in UTC', () => {
  assert.equal(instant.parse('2027-01-01T09:00:00+09:00'), '2027-01-01T00:00:00.000Z');
  for (const text of ['2027-01-01T09:00:00', '2027-02-30T00:00:00Z', '0027-01-01T00:00:00Z']) {
    assert.equal(instant.safeParse(text).success, false, text);
  }
});

test('answers are checked against their template', () => {
  const items = [
    { code: 'B1', area: 'basic', maxScore: 0 },
    { code: 'B2', area: 'basic', maxScore: 0 },
    { code: 'G1', area: 'general', maxScore: 10 },
    { code: 'C1', area: 'common', maxScore: 3 },
  ];
  const answers = [
    { itemCode: 'B1', verdict: 'compliant', score: 4 },
    { itemCode: 'G1', score: 12 },
    { itemCode: 'G1', score: 1 },
    { itemCode: 'X', score: 1 },
  ];
  const inDraft = {
    'answers.B1.score': 'answerOfWrongKind',
    'answers.G1.score': 'scoreAboveMaximum',
    'answers.G1': 'repeatedItemCode',
    'answers.X': 'unknownItemCode',
  };
  assert.deepEqual(answerProblems(items, answers), inDraft);
  assert.deepEqual(answerProblems(items, answers, { complete: true }), {
    ...inDraft,
    'answers.B2': 'missingAnswer',
  });
});

test('two copies are the same when they say the same', () => {
  const zero = { itemCode: 'G1', score: 0 };
  const compliant = { itemCode: 'B1', verdict: 'compliant' };
  const sameAs = (answers) => sameAssessment({ answers: [compliant, zero] }, { answers });
  assert.ok(sameAs([{ ...zero, note: '' }, compliant, { itemCode: 'C1', bonusApplied: false }]));
  assert.ok(!sameAs([compliant]));
  assert.ok(!sameAs([compliant, { ...zero, note: 'Greasy' }]));
  assert.ok(!sameAs([compliant, { ...zero, photoIds: ['a'] }]));
});
