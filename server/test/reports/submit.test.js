import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { onEachEngine } from '../support/engines.js';
import { makeReport, submission, submitPath } from '../support/reports.js';

const minutesAgo = (count) => new Date(Date.now() - count * 60_000).toISOString();
const listed = async (actor) => (await actor.get('/api/reports')).body.items;
const premisesOf = async (g) => (await g.officer.get(`/api/premises/${g.premises.id}`)).body;

onEachEngine('submitting an assessment', (server) => {
  test('nothing can be due before the day it was begun, in the government’s zone', async () => {
    const g = await server.government();
    const dueOn = (correctBy) => ({
      type: 'consulting',
      // Already 2 March in Seoul.
      at: '2024-03-01T16:00:00.000Z',
      basic: { B01: 'correction' },
      extras: { B01: { correctBy } },
    });
    for (const day of ['2001-01-01', '2024-03-01']) {
      const { status, body } = await g.officer.post(submitPath(), submission(g, dueOn(day)));
      assert.deepEqual(
        [status, body.fields],
        [400, { 'answers.B01.correctBy': 'correctByInPast' }],
      );
    }
    const report = await makeReport(g, dueOn('2024-03-02'));
    assert.deepEqual(
      (await listed(g.officer)).map(({ id }) => id),
      [report.id],
    );
  });

  test('the server scores it, and believes no total from the client', async () => {
    const g = await server.government();
    const claims = { total: 100, generalScore: 100, verdict: 'ineligible', authorId: 'other' };
    const report = await makeReport(g, { general: 76, bonus: 6, ...claims });
    const { generalScore, bonusScore, total, eligible, verdict, reasons } = report;
    assert.deepEqual(
      [generalScore, bonusScore, total, eligible, verdict, reasons],
      [76, 6, 82, true, 'eligible', []],
    );
    assert.equal(report.assessmentId, report.id);
    assert.equal(report.authorId, g.operator.user.id);
    assert.deepEqual(await listed(g.officer), [report]);
    const { lastTotal, lastEligible, lastType, officerTotal } = await premisesOf(g);
    assert.deepEqual([lastTotal, lastEligible, lastType, officerTotal], [82, true, 'self', null]);
  });

  test('every reason is given, as English and as its structured twin', async () => {
    const g = await server.government();
    const basic = { B01: 'noncompliant', B02: 'correction' };
    const report = await makeReport(g, { general: 79.5, basic });
    assert.deepEqual(report.reasons, [
      'Basic item B01 (Staff health checks) is non-compliant',
      'The total of 79.5 is below 80',
      'Basic item B02 (Caps and masks) needs correction',
    ]);
    assert.deepEqual(
      report.reasonDetails.map(({ kind }) => kind),
      ['noncompliant', 'totalBelowPassMark', 'correction'],
    );
    const told = server.announced.filter(({ premisesId }) => premisesId === g.premises.id);
    assert.deepEqual(
      told.map(({ changed }) => changed),
      ['reports', 'corrections'],
    );
  });

  test('ten identical submits at once make one report, named by every reply', async () => {
    const g = await server.government();
    const [path, input] = [submitPath(), submission(g, { basic: { B01: 'correction' } })];
    const sends = Array.from({ length: 10 }, () => g.operator.post(path, input));
    const replies = await Promise.all(sends);
    const [report, ...others] = await listed(g.officer);
    assert.deepEqual(others, []);
    for (const { status, body } of replies) assert.deepEqual([status, body], [200, report]);
    assert.equal((await premisesOf(g)).openCorrections, 1);

    const reordered = { ...input, answers: [...input.answers].reverse(), updatedAt: minutesAgo(0) };
    assert.deepEqual((await g.operator.post(path, reordered)).body, report);
  });

  test('82 stands against a later 78 under the same id', async () => {
    const g = await server.government();
    const { id } = await makeReport(g, { general: 82 });
    const { status, body } = await g.operator.post(submitPath(id), submission(g, { general: 78 }));
    assert.deepEqual([status, body.error], [409, 'alreadySubmitted']);
    assert.equal(body.current.status, 'submitted');
    assert.equal((await g.operator.get(`/api/reports/${id}`)).body.total, 82);
    assert.equal((await premisesOf(g)).lastTotal, 82);
  });

  test('a draft on version 1 keeps its 8 after version 2 lowers the maximum', async () => {
    const g = await server.government();
    const id = randomUUID();
    const input = submission(g, { extras: { G14: { score: 8 } } });
    assert.equal((await g.operator.put(`/api/assessments/${id}`, input)).status, 200);
    const moved = { G14: -5, G01: 5 };
    const items = g.template.items.map((item) => ({
      ...item,
      maxScore: item.maxScore + (moved[item.code] ?? 0),
    }));
    assert.equal((await g.lead.post('/api/admin/templates', { items })).body.version, 2);

    const onVersionTwo = await g.operator.post(submitPath(), { ...input, templateVersion: 2 });
    assert.equal(onVersionTwo.body.fields['answers.G14.score'], 'scoreAboveMaximum');
    await g.operator.post(submitPath(id), input);
    const { body: report } = await g.operator.get(`/api/reports/${id}`);
    const knives = report.items.find(({ code }) => code === 'G14');
    assert.deepEqual(
      [report.templateVersion, report.total, knives.answer.score, knives.maxScore],
      [1, 98, 8, 10],
    );
    assert.deepEqual((await g.operator.get('/api/assessments')).body.items, []);
  });

  test('a submit older than a stored draft is refused only if the two differ', async () => {
    const g = await server.government();
    const id = randomUUID();
    await g.operator.put(`/api/assessments/${id}`, submission(g, { general: 90 }));
    const older = (general) => submission(g, { general, at: minutesAgo(5) });

    const { status, body } = await g.operator.post(submitPath(id), older(70));
    assert.deepEqual([status, body.error, body.current.status], [409, 'staleDraft', 'draft']);
    assert.deepEqual(await listed(g.officer), []);
    assert.equal((await g.operator.post(submitPath(id), older(90))).body.total, 90);
  });

  test('a past time is kept beside the time of receipt, and a future one becomes now', async () => {
    const g = await server.government();
    const [at, before] = [minutesAgo(600), minutesAgo(0)];
    const late = await makeReport(g, { at });
    assert.equal(late.submittedAt, at);
    assert.ok(late.createdAt >= before);
    const early = await makeReport(g, { at: '2935-01-01T00:00:00Z' });
    assert.equal(early.submittedAt, early.createdAt);
  });

  test('a late arrival displaces nothing newer, and a self-score hides no evaluation', async () => {
    const g = await server.government();
    const failed = await makeReport(g, { type: 'followUp', general: 60, at: minutesAgo(20) });
    await makeReport(g, { general: 98, at: minutesAgo(10) });
    await makeReport(g, { type: 'followUp', general: 90, at: minutesAgo(30) });
    const premises = await premisesOf(g);
    assert.deepEqual([premises.lastTotal, premises.lastType], [98, 'self']);
    assert.deepEqual([premises.officerReportId, premises.officerEligible], [failed.id, false]);
    assert.equal(premises.lastFollowUpAt, failed.submittedAt);
  });

  test('reports that race for one premises leave it with the one finished last', async () => {
    const g = await server.government();
    const ages = [5, 1, 8, 3, 9, 2, 7];
    await Promise.all(
      ages.map((age) => makeReport(g, { general: 100 - age, at: minutesAgo(age) })),
    );
    assert.equal((await premisesOf(g)).lastTotal, 99);
  });

  test('each role makes its own types, and an id stays with its author', async () => {
    const g = await server.government();
    const statusOf = async (actor, type, id) =>
      (await actor.post(submitPath(id), submission(g, { type }))).status;
    assert.equal(await statusOf(g.operator, 'followUp'), 403);
    assert.equal(await statusOf(g.officer, 'self'), 403);
    const { id } = await makeReport(g, { type: 'consulting' });
    assert.equal(await statusOf(g.lead, 'consulting', id), 404);
    assert.equal((await premisesOf(g)).lastFollowUpAt, null);
  });

  test('one id sent for two premises at once makes one report', async () => {
    const g = await server.government();
    const ids = [g.premises.id, (await g.addPremises()).premises.id];
    const path = submitPath();
    const replies = await Promise.all(
      ids.map((premisesId) =>
        g.officer.post(path, submission(g, { type: 'followUp', premisesId })),
      ),
    );
    const [accepted, refused] = replies.map(({ status }) => status).sort();
    assert.equal(accepted, 200);
    assert.ok([404, 409].includes(refused));
    assert.equal((await listed(g.officer)).length, 1);
  });
});
