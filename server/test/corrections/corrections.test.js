import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inDays } from '../support/appointments.js';
import { correctionsOf, moveCorrection, raiseCorrection } from '../support/corrections.js';
import { onEachEngine } from '../support/engines.js';
import { uploadPhoto } from '../support/pictures.js';
import { makeReport } from '../support/reports.js';

const states = async (g) =>
  (await correctionsOf(g)).map(({ itemCode, status }) => `${itemCode} ${status}`).sort();
const kinds = ({ history }) => history.map(({ kind }) => kind);
const reportOf = async (g, { id }) => (await g.operator.get(`/api/reports/${id}`)).body;
const premisesOf = async (g) => (await g.officer.get(`/api/premises/${g.premises.id}`)).body;

onEachEngine('corrections', (server) => {
  test('come from Basic findings and dated shortfalls, in every type of assessment', async () => {
    for (const type of ['self', 'followUp', 'consulting']) {
      const g = await server.government();
      const basic = { B01: 'noncompliant', B02: 'correction' };
      await makeReport(g, {
        type,
        basic,
        general: 80,
        extras: { G30: { correctBy: '2099-01-01' } },
      });
      assert.deepEqual(await states(g), ['B01 open', 'B02 open', 'G30 open'], type);
      const { openCorrections, earliestCorrectionDue } = await premisesOf(g);
      assert.deepEqual([openCorrections, earliestCorrectionDue], [3, '2099-01-01']);
    }
  });

  test('are fixed, reopened and verified, and the report never changes', async () => {
    const g = await server.government();
    const { report, correction } = await raiseCorrection(g);
    const { corrections, ...before } = await reportOf(g, report);
    assert.deepEqual(corrections, { total: 1, verified: 0, resolved: 0 });

    await moveCorrection(g.operator, correction, 'fixed');
    await moveCorrection(g.officer, correction, 'open', { correctBy: '2099-01-01' });
    assert.equal((await premisesOf(g)).earliestCorrectionDue, '2099-01-01');
    await moveCorrection(g.operator, correction, 'fixed');
    const { body } = await moveCorrection(g.officer, correction, 'verified', { note: '' });

    assert.deepEqual(kinds(body), ['found', 'fixed', 'reopened', 'fixed', 'verified']);
    assert.deepEqual(await reportOf(g, report), {
      ...before,
      corrections: { total: 1, verified: 1, resolved: 0 },
      mended: [{ itemCode: 'B01', status: 'verified' }],
    });
    const { lastEligible, openCorrections, correctionsToVerify } = await premisesOf(g);
    assert.deepEqual([lastEligible, openCorrections, correctionsToVerify], [false, 0, 0]);
    assert.deepEqual(await correctionsOf(g, 'current'), []);
    assert.equal(server.announced.at(-1).changed, 'corrections');
  });

  test('only an officer verifies, only the operator marks as fixed, and a fix needs a note', async () => {
    const g = await server.government();
    const { correction } = await raiseCorrection(g);
    assert.equal((await moveCorrection(g.operator, correction, 'verified')).status, 403);
    assert.equal((await moveCorrection(g.officer, correction, 'fixed')).status, 403);
    const blank = await moveCorrection(g.operator, correction, 'fixed', { note: ' ' });
    assert.deepEqual(blank.body.fields, { note: 'required' });
    assert.deepEqual(await states(g), ['B01 open']);
  });

  test("a fix's photos open to the officer", async () => {
    const g = await server.government();
    const { correction } = await raiseCorrection(g);
    const id = randomUUID();
    await uploadPhoto(g.operator, { id, premisesId: g.premises.id });
    assert.equal((await g.officer.get(`/api/photos/${id}`)).status, 404);
    const { body } = await moveCorrection(g.operator, correction, 'fixed', { photoIds: [id] });
    assert.deepEqual(body.history.at(-1).photoIds, [id]);
    assert.equal((await g.officer.get(`/api/photos/${id}`)).status, 200);
  });

  test('a move sent twice counts once, and one made on an old view is refused', async () => {
    const g = await server.government();
    const { correction } = await raiseCorrection(g, { at: inDays(-1) });
    const fix = () => moveCorrection(g.operator, correction, 'fixed', { revision: 1 });
    const [first, second] = await Promise.all([fix(), fix()]);
    assert.deepEqual([first.status, kinds(second.body)], [200, ['found', 'fixed']]);

    await raiseCorrection(g);
    const { status, body } = await moveCorrection(g.officer, correction, 'verified', {
      revision: first.body.revision,
    });
    assert.deepEqual([status, body.error, body.current.status], [409, 'correctionChanged', 'open']);
  });

  test('one is open at a time, also for assessments that arrive at once', async () => {
    const g = await server.government();
    const raised = await Promise.all(
      [1, 2, 3].map((ago) => raiseCorrection(g, { at: inDays(-ago) })),
    );
    const [correction, ...others] = await correctionsOf(g);
    assert.deepEqual([correction.reportId, others], [raised[0].report.id, []]);
    await moveCorrection(g.officer, correction, 'verified');
    for (const { report } of raised) {
      assert.deepEqual((await reportOf(g, report)).corrections, {
        total: 1,
        verified: 1,
        resolved: 0,
      });
    }

    await raiseCorrection(g);
    assert.equal((await moveCorrection(g.officer, correction, 'open')).body.error, 'anotherIsOpen');
    assert.deepEqual(await states(g), ['B01 open', 'B01 verified']);
  });

  test('corrected on site is verified at once, and the verdict stays', async () => {
    const g = await server.government();
    const { report } = await raiseCorrection(g, { answer: { correctedOnSite: true } });
    const { verdict, corrections } = await reportOf(g, report);
    assert.deepEqual(
      [verdict, corrections],
      ['ineligible', { total: 1, verified: 1, resolved: 0 }],
    );
  });

  test("an operator's own answer closes their own finding, and never an officer's", async () => {
    const g = await server.government();
    await raiseCorrection(g, { at: inDays(-3) });
    await makeReport(g, { at: inDays(-2), basic: { B02: 'correction' } });
    await makeReport(g, { at: inDays(-1) });
    assert.deepEqual(await states(g), ['B01 open', 'B02 resolved']);
    await makeReport(g, { type: 'followUp' });
    assert.deepEqual(await states(g), ['B01 verified', 'B02 resolved']);
  });

  test('an older evaluation that arrives late gives way to the newer one', async () => {
    const g = await server.government();
    await makeReport(g, { type: 'followUp', at: inDays(-1), basic: { B02: 'noncompliant' } });
    await makeReport(g);
    await raiseCorrection(g, { at: inDays(-2) });
    assert.deepEqual(await states(g), ['B01 verified', 'B02 open']);
    assert.deepEqual(kinds((await correctionsOf(g, 'closed'))[0]), ['found', 'met']);
    assert.equal((await premisesOf(g)).openCorrections, 1);
  });
});
