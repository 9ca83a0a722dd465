import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inDays } from '../support/appointments.js';
import { recordSession, sessionBody, sessionUrl } from '../support/consulting.js';
import { correctionsOf, moveCorrection, raiseCorrection } from '../support/corrections.js';
import { onEachEngine } from '../support/engines.js';
import { uploadPhoto } from '../support/pictures.js';
import { makeReport, submitPath } from '../support/reports.js';
import { REASON, undoVoid, voidRecord } from '../support/voids.js';

const got = async (actor, url) => (await actor.get(url)).body;
const idsIn = async (actor, url) => (await got(actor, url)).items.map(({ id }) => id);
const premisesUrl = (g, tail = '') => `/api/premises/${g.premises.id}${tail}`;
const reportUrl = ({ id }, tail = '') => `/api/reports/${id}${tail}`;
const photoStatus = async (actor, id) => (await actor.get(`/api/photos/${id}`)).status;

async function photoBy(actor, g) {
  const id = randomUUID();
  await uploadPhoto(actor, { id, premisesId: g.premises.id });
  return id;
}

async function everythingShown(g) {
  const tails = ['', '/corrections', '/findings', '/programmes'];
  const lists = [
    '/api/dashboard',
    '/api/reports',
    '/api/consulting-sessions',
    '/api/premises?view=due',
  ];
  const urls = [...tails.map((tail) => premisesUrl(g, tail)), ...lists, '/api/consulting-progress'];
  const shown = JSON.stringify(await Promise.all(urls.map((url) => got(g.officer, url))));
  return JSON.parse(shown, (name, value) =>
    /^(changedAt|revision)$/.test(name) ? undefined : value,
  );
}

onEachEngine('voiding', (server) => {
  test('leaves the premises as if the record had never been made, until it is undone', async () => {
    const g = await server.government();
    await makeReport(g, { general: 90, at: inDays(-9), basic: { B02: 'correction' } });
    const makers = [
      async () => (await raiseCorrection(g, { at: inDays(-2) })).report,
      () => makeReport(g, { general: 99 }),
      () => recordSession(g, { final: true }),
    ];
    for (const make of makers) {
      const without = await everythingShown(g);
      const record = await make();
      const withIt = await everythingShown(g);
      const { voided } = await voidRecord(g.lead, record);
      assert.deepEqual([voided.by, voided.reason], ['Lead Officer', REASON]);
      assert.deepEqual(await everythingShown(g), without);
      assert.equal((await undoVoid(g.lead, record)).voided, null);
      assert.deepEqual(await everythingShown(g), withIt);
    }
  });

  test('takes a report out of comparisons and trends, and changes nothing in it', async () => {
    const g = await server.government();
    const first = await makeReport(g, { general: 70, at: inDays(-3) });
    const wrong = await makeReport(g, { type: 'followUp', general: 40, at: inDays(-2) });
    const last = await makeReport(g, { general: 90 });
    const before = await got(g.officer, reportUrl(wrong));
    assert.deepEqual({ ...(await voidRecord(g.lead, wrong)), voided: null }, before);
    const { previous, trend, comparison } = await got(g.operator, reportUrl(last));
    assert.deepEqual([previous.id, comparison.since.id, trend.length], [first.id, first.id, 2]);
    assert.deepEqual(await idsIn(g.officer, '/api/reports?voided=true'), [
      last.id,
      wrong.id,
      first.id,
    ]);
  });

  test('keeps decisions, and gives back a correction with its id, fix and photo', async () => {
    const g = await server.government();
    const { report, correction } = await raiseCorrection(g, { at: inDays(-1) });
    const photoIds = [await photoBy(g.operator, g)];
    const { body: fixed } = await moveCorrection(g.operator, correction, 'fixed', { photoIds });
    await g.officer.put(premisesUrl(g, '/designation'), {
      designation: 'revoked',
      reason: 'Failed',
    });

    const { before, after, decidedSince } = await got(g.lead, reportUrl(report, '/void-preview'));
    assert.deepEqual([before.lastVerdict, before.correctionsToVerify], ['ineligible', 1]);
    assert.deepEqual([after.lastVerdict, after.correctionsToVerify, decidedSince], [null, 0, true]);
    await voidRecord(g.lead, report);
    assert.equal((await got(g.officer, premisesUrl(g))).designation, 'revoked');
    assert.equal((await moveCorrection(g.officer, correction, 'verified')).status, 404);

    await undoVoid(g.lead, report);
    const [back] = await correctionsOf(g);
    assert.deepEqual([back.id, back.status], [fixed.id, 'fixed']);
    assert.deepEqual(back.history.at(-1).photoIds, photoIds);
    assert.ok(back.revision > fixed.revision);
  });

  test('tells an operator who did not write it nothing but that it was voided', async () => {
    const g = await server.government();
    const own = await makeReport(g, { basic: { B01: 'correction' }, at: inDays(-2) });
    const [inReport, inRecord] = [await photoBy(g.officer, g), await photoBy(g.officer, g)];
    const { report } = await raiseCorrection(g, { answer: { photoIds: [inReport] } });
    const session = await recordSession(g, { photoIds: [inRecord] });
    await voidRecord(g.lead, report);
    await voidRecord(g.officer, session);

    const urls = [
      ...[reportUrl(report), sessionUrl(session.id), premisesUrl(g, '/history')],
      ...['/api/reports?voided=true', '/api/consulting-sessions?voided=true'],
      ...[premisesUrl(g, '/corrections'), premisesUrl(g, '/programmes')],
    ];
    const secrets = [
      'lapsed',
      'Grease',
      'Soak',
      'ineligible',
      'Field Officer',
      REASON,
      inReport,
      inRecord,
    ];
    for (const url of urls) {
      const { status, body } = await g.operator.get(url);
      const told = secrets.filter((secret) => JSON.stringify(body).includes(secret));
      assert.deepEqual([status, told], [200, []], url);
    }
    const history = await got(g.operator, premisesUrl(g, '/history'));
    assert.equal(history.items.filter(({ record }) => record.withheld).length, 2);
    assert.deepEqual([history.unread, history.items.some(({ unread }) => unread)], [0, false]);
    assert.deepEqual(await idsIn(g.operator, '/api/reports?voided=true&verdict=ineligible'), []);
    assert.deepEqual(
      (await idsIn(g.operator, '/api/voids')).sort(),
      [report.id, session.id].sort(),
    );
    assert.deepEqual(await idsIn((await g.addPremises()).operator, '/api/voids'), []);
    for (const id of [inReport, inRecord]) {
      assert.deepEqual(
        [await photoStatus(g.operator, id), await photoStatus(g.lead, id)],
        [404, 200],
      );
    }

    await undoVoid(g.lead, report);
    assert.equal(await photoStatus(g.operator, inReport), 200);
    await voidRecord(g.lead, own);
    const { total, voided } = await got(g.operator, reportUrl(own));
    assert.deepEqual([total, voided.reason], [100, REASON]);
  });

  test('leaves open a photo that a standing record also uses', async () => {
    const g = await server.government();
    const photoIds = [await photoBy(g.officer, g)];
    const { report } = await raiseCorrection(g, { answer: { photoIds } });
    await voidRecord(g.lead, report);
    const session = await recordSession(g, { photoIds });
    assert.equal(await photoStatus(g.operator, photoIds[0]), 200);
    await voidRecord(g.lead, session);
    assert.equal(await photoStatus(g.operator, photoIds[0]), 404);
  });

  test("needs a reason, is logged once, and of a record is its author's or a lead's", async () => {
    const g = await server.government();
    const session = await recordSession(g);
    const url = `${sessionUrl(session.id)}/void`;
    assert.deepEqual((await g.officer.post(url, { reason: ' ' })).body.fields, {
      reason: 'required',
    });
    assert.equal((await (await g.addOfficer()).post(url, { reason: REASON })).status, 403);
    await Promise.all([voidRecord(g.officer, session), voidRecord(g.lead, session)]);
    const amended = await g.officer.put(
      sessionUrl(session.id),
      sessionBody(g.premises, { final: true }),
    );
    assert.deepEqual([amended.status, amended.body.error], [409, 'voided']);
    const log = (await got(g.lead, '/api/admin/log')).items.filter(
      ({ act }) => act === 'sessionVoided',
    );
    assert.deepEqual(
      log.map(({ subject }) => subject),
      ['Sample Kitchen (2026-03-01, Field Officer)'],
    );
  });

  test('can be asked for by the author, and the report stands until a lead agrees', async () => {
    const g = await server.government();
    const { report } = await raiseCorrection(g);
    const url = reportUrl(report, '/void-request');
    const asked = () => idsIn(g.lead, '/api/reports?voidRequested=true');
    const colleague = await g.addOfficer();
    assert.equal((await colleague.post(url, { reason: REASON })).status, 403);
    assert.equal((await g.officer.post(url, { reason: REASON })).body.voidRequest.reason, REASON);
    assert.deepEqual(await asked(), [report.id]);
    assert.equal((await got(g.operator, reportUrl(report))).voidRequest, null);
    assert.equal((await g.operator.get('/api/reports?voidRequested=true')).status, 403);
    assert.equal((await got(g.operator, premisesUrl(g))).lastReportId, report.id);

    assert.equal((await colleague.delete(url)).status, 403);
    await g.lead.delete(url);
    assert.deepEqual(await asked(), []);
    await g.officer.post(url, { reason: REASON });
    await voidRecord(g.lead, report);
    await undoVoid(g.lead, report);
    assert.deepEqual(await asked(), []);
  });

  test('a copy keeps the time, version, notes and photos, at the right premises', async () => {
    const g = await server.government();
    const right = await g.addPremises();
    const photoId = await photoBy(g.officer, g);
    const { report } = await raiseCorrection(g, {
      at: inDays(-3),
      answer: { photoIds: [photoId] },
    });
    await g.lead.post('/api/admin/templates', { items: g.template.items.slice(1) });
    const copy = (premises, id = randomUUID()) =>
      g.officer.post(reportUrl(report, '/copy'), { id, premisesId: premises.id });
    assert.equal((await copy(right.premises)).body.error, 'notVoided');
    await voidRecord(g.lead, report);
    assert.deepEqual((await copy(g.premises)).body.fields, { premisesId: 'samePremises' });

    const { body: draft } = await copy(right.premises);
    assert.deepEqual((await copy(right.premises, draft.id)).body, draft);
    const [{ note, photoIds }] = draft.answers;
    assert.deepEqual([draft.status, note], ['draft', 'Two health checks have lapsed']);
    assert.deepEqual([photoIds.length, photoIds.includes(photoId)], [1, false]);
    assert.equal(await photoStatus(right.operator, photoIds[0]), 404);

    const now = new Date().toISOString();
    const edited = { ...draft, updatedAt: now, submittedAt: now };
    await g.officer.put(`/api/assessments/${draft.id}`, edited);
    const { body: made } = await g.officer.post(submitPath(draft.id), edited);
    const kept = ({ type, submittedAt, templateVersion, total }) => [
      type,
      submittedAt,
      templateVersion,
      total,
    ];
    assert.deepEqual(kept(made), kept(report));
    assert.equal(await photoStatus(right.operator, photoIds[0]), 200);

    const undesignated = await g.addPremises({ designation: 'none' });
    assert.equal((await copy(undesignated.premises)).body.type, 'consulting');
  });
});
