import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerProblems } from '../../../rules/assessments/answers.js';
import { textFieldsOf, usualFindingsOf } from '../../../rules/checklists/itemTexts.js';
import { BONUS_CAP, scoreAssessment } from '../../../rules/assessments/scoring.js';
import { completeAnswers } from '../../../rules/test/support/completeAnswers.js';
import starter from '../../checklists/starter.js';

const HANGUL = /[가-힣]/;

const inArea = (area) => starter.filter((item) => item.area === area);
const worth = (items) => items.reduce((total, item) => total + item.maxScore, 0);
const numbered = (letter, length) =>
  Array.from({ length }, (_, index) => letter + String(index + 1).padStart(2, '0'));

test('the starter checklist has 10 Basic, 30 General and 7 Common items, in order', () => {
  assert.deepEqual(
    starter.map((item) => item.code),
    [...numbered('B', 10), ...numbered('G', 30), ...numbered('C', 7)],
  );
});

test('its General sections are worth 100, and its bonuses more than the cap', () => {
  const sections = ['Dining area', 'Kitchen', 'Staff and toilets'];
  assert.deepEqual(
    sections.map((section) => worth(starter.filter((item) => item.section === section))),
    [30, 58, 12],
  );
  assert.equal(worth(inArea('general')), 100);
  assert.equal(worth(inArea('basic')), 0);
  assert.ok(worth(inArea('common')) > BONUS_CAP);
});

test('each of its items has every text of its area, in English and in Korean', () => {
  for (const item of starter) {
    const fields = textFieldsOf(item.area).filter(
      (field) => field !== 'section' || item.area === 'general',
    );
    for (const field of fields) {
      assert.match(item[field], /^[A-Z][^가-힣]+$/, `${item.code} ${field}`);
      assert.match(item.translations.ko[field], HANGUL, `${item.code} ${field}`);
    }
    assert.equal(usualFindingsOf(item.translations.ko).length, usualFindingsOf(item).length);
  }
});

test('76 General points and two bonuses of 3 make an eligible 82 on it', () => {
  const answers = completeAnswers(starter, { general: 76, bonus: 6 });
  const { total, verdict } = scoreAssessment(starter, answers);
  assert.deepEqual(answerProblems(starter, answers, { complete: true }), {});
  assert.equal(answers.filter((answer) => answer.bonusApplied).length, 2);
  assert.deepEqual({ total, verdict }, { total: 82, verdict: 'eligible' });
});
