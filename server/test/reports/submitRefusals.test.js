import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ASSESSMENT_BODY_LIMIT } from '../../assessments/accept.js';
import { onEachEngine } from '../support/engines.js';
import { makeReport, submission, submitPath } from '../support/reports.js';

const JSON_TYPE = { 'content-type': 'application/json' };

const withAnswers = (change) => (g) => {
  const input = submission(g);
  return { ...input, answers: change(input.answers) };
};
const withG14 = (fields) => (g) => submission(g, { extras: { G14: fields } });

const BAD_INPUT = [
  ['an unknown item code', withAnswers((all) => [...all, { itemCode: 'Z9' }]), /Z9: unknown item/],
  ['a repeated item code', withAnswers((all) => [...all, all[0]]), /B01: repeated item code/],
  ['a missing answer', withAnswers((all) => all.slice(1)), /B01: missing answer/],
  ['an empty score', withG14({ score: null }), /G14: missing answer/],
  ['a score of 7.3', withG14({ score: 7.3 }), /G14.score: score not in half steps/],
  ['a score over the maximum', withG14({ score: 12 }), /G14.score: score above maximum/],
  ['a negative score', withG14({ score: -1 }), /G14.score: score below zero/],
  ['a score as text', withG14({ score: '7' }), /score not a number/],
  ['a verdict on a scored item', withG14({ verdict: 'compliant' }), /answer of wrong kind/],
  ['a note of 501 characters', withG14({ note: '가'.repeat(501) }), /note: text too long/],
  ['an unknown version', (g) => submission(g, { templateVersion: 7 }), /unknown template version/],
  ['broken JSON', () => '{"answers": [', /JSON/],
  ['an oversized body', withG14({ note: 'x'.repeat(ASSESSMENT_BODY_LIMIT) }), /large|limit/i, 413],
];

onEachEngine('refusing a submission', (server) => {
  for (const [name, inputFor, cause, expected = 400] of BAD_INPUT) {
    test(`${name} is refused with its cause, and stores nothing`, async () => {
      const g = await server.government();
      const { status, body } = await g.operator.post(submitPath(), inputFor(g), JSON_TYPE);
      assert.equal(status, expected);
      assert.match(body.message, cause);
      assert.deepEqual((await g.officer.get('/api/reports')).body.items, []);
      assert.deepEqual((await g.operator.get('/api/assessments')).body.items, []);
      assert.equal((await g.officer.get(`/api/premises/${g.premises.id}`)).body.lastTotal, null);
    });
  }

  test('a note of 500 emoji fits, and comes back as typed', async () => {
    const g = await server.government();
    const note = '🍜'.repeat(500);
    const { id } = await makeReport(g, { extras: { B01: { note } } });
    assert.equal((await g.officer.get(`/api/reports/${id}`)).body.items[0].answer.note, note);
  });

  test('a follow-up needs a designation, unless it was begun before the revocation', async () => {
    const g = await server.government();
    const begunBefore = submission(g, { type: 'followUp', startedAt: '2020-01-01T00:00:00Z' });
    const revocation = { designation: 'revoked', reason: 'Failed twice' };
    await g.officer.put(`/api/premises/${g.premises.id}/designation`, revocation);

    const refused = await g.officer.post(submitPath(), submission(g, { type: 'followUp' }));
    assert.deepEqual([refused.status, refused.body.error], [409, 'notDesignated']);
    assert.equal((await g.officer.post(submitPath(), begunBefore)).status, 200);
  });
});
