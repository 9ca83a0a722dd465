import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { onEachEngine } from '../support/engines.js';

const at = (minute) => new Date(Date.UTC(2026, 2, 1, 9, minute)).toISOString();
const scored = (score) => [{ itemCode: 'G14', score, note: '' }];
const newUrl = () => `/api/assessments/${randomUUID()}`;

const draftFor = (g, changes) => ({
  premisesId: g.premises.id,
  templateVersion: 1,
  type: 'self',
  answers: scored(8),
  startedAt: at(0),
  updatedAt: at(1),
  ...changes,
});

onEachEngine('drafts', (server) => {
  test('a partial draft is stored, read back, and listed for its author alone', async () => {
    const g = await server.government();
    const url = newUrl();
    const saved = await g.officer.put(url, draftFor(g, { type: 'followUp', attendees: '사장님' }));
    assert.equal(saved.status, 200);

    const { premisesName, templateId, ...stored } = saved.body;
    assert.deepEqual([premisesName, templateId], [g.premises.name, g.template.id]);
    assert.deepEqual(stored.answers, scored(8));
    assert.deepEqual((await g.officer.get(url)).body, stored);
    assert.deepEqual((await g.officer.get('/api/assessments')).body.items, [saved.body]);
    for (const other of [g.lead, g.operator]) {
      assert.deepEqual((await other.get('/api/assessments')).body.items, []);
    }
  });

  test('the later version wins, whichever arrives first', async () => {
    const g = await server.government();
    const url = newUrl();
    const put = (minute) =>
      g.operator.put(url, draftFor(g, { answers: scored(minute), updatedAt: at(minute) }));
    await Promise.all([3, 9, 1, 7, 5].map(put));

    const { status, body } = await put(8);
    assert.deepEqual([status, body.error], [409, 'staleDraft']);
    assert.deepEqual([body.current.answers, body.current.updatedAt], [scored(9), at(9)]);
    assert.equal((await put(9)).status, 200);
  });

  test('a later save whose answers have their own times is stale if it lacks a later one', async () => {
    const g = await server.government();
    const url = newUrl();
    const dated = (itemCode, score, minute) => ({
      itemCode,
      score,
      note: '',
      updatedAt: at(minute),
    });
    const put = (...answers) => g.operator.put(url, draftFor(g, { answers, updatedAt: at(9) }));
    await g.operator.put(url, draftFor(g, { updatedAt: at(5) }));

    for (const stale of [[dated('G14', 3, 2), dated('G01', 1, 9)], [dated('G01', 1, 9)]]) {
      const { status, body } = await put(...stale);
      assert.deepEqual([status, body.current.answers], [409, scored(8)]);
    }
    assert.deepEqual((await put(dated('G14', 3, 6))).body.answers, [dated('G14', 3, 6)]);
  });

  test('times in the future become now, so a later edit still wins', async () => {
    const g = await server.government();
    const url = newUrl();
    const future = '2035-01-01T00:00:00.000Z';
    const { body } = await g.operator.put(
      url,
      draftFor(g, { startedAt: future, updatedAt: future }),
    );
    const now = new Date().toISOString();
    assert.ok(body.startedAt <= now && body.updatedAt <= now);
    assert.equal((await g.operator.put(url, draftFor(g, { updatedAt: now }))).status, 200);
  });

  test('a discarded draft stays discarded, even if its save arrives afterwards', async () => {
    const g = await server.government();
    const [stored, late] = [newUrl(), newUrl()];
    await g.operator.put(stored, draftFor(g));
    for (const url of [stored, late]) {
      assert.equal((await g.operator.delete(url)).status, 200);
      assert.equal((await g.operator.delete(url)).status, 200);
      const { status, body } = await g.operator.put(url, draftFor(g, { updatedAt: at(30) }));
      assert.deepEqual([status, body.error, body.current.answers], [409, 'discarded', []]);
      assert.equal((await g.operator.get(url)).status, 404);
    }
    assert.deepEqual((await g.operator.get('/api/assessments')).body.items, []);
  });

  test('each role makes its own types, and a follow-up needs a designation', async () => {
    const g = await server.government({ premises: { designation: 'none' } });
    const put = async (actor, type) => (await actor.put(newUrl(), draftFor(g, { type }))).status;
    assert.equal(await put(g.operator, 'consulting'), 403);
    assert.equal(await put(g.operator, 'followUp'), 403);
    assert.equal(await put(g.officer, 'self'), 403);
    assert.equal(await put(g.officer, 'followUp'), 409);
    assert.equal(await put(g.officer, 'consulting'), 200);
  });

  test('a draft keeps its premises and type', async () => {
    const g = await server.government();
    const other = await g.addPremises();
    const url = newUrl();
    await g.officer.put(url, draftFor(g, { type: 'followUp' }));
    for (const change of [{ type: 'consulting' }, { premisesId: other.premises.id }]) {
      const { body } = await g.officer.put(url, draftFor(g, { type: 'followUp', ...change }));
      assert.equal(body.error, 'otherAssessment');
    }
  });

  test('bad input names its cause and stores nothing', async () => {
    const g = await server.government();
    const cases = [
      [{ answers: scored(7.3) }, 'scoreNotInHalfSteps'],
      [{ answers: scored(12) }, 'scoreAboveMaximum'],
      [{ answers: [...scored(1), ...scored(2)] }, 'repeatedItemCode'],
      [{ answers: [{ itemCode: 'X99' }] }, 'unknownItemCode'],
      [{ answers: [{ itemCode: 'G14', note: '가'.repeat(501) }] }, 'textTooLong'],
      [{ templateVersion: 2 }, 'unknownTemplateVersion'],
    ];
    for (const [change, problem] of cases) {
      const { status, body } = await g.operator.put(newUrl(), draftFor(g, change));
      assert.deepEqual([status, Object.values(body.fields)], [400, [problem]]);
    }
    assert.deepEqual((await g.operator.get('/api/assessments')).body.items, []);
  });
});
