import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeAppointment } from '../support/appointments.js';
import { recordSession, sessionUrl } from '../support/consulting.js';
import { moveCorrection, raiseCorrection } from '../support/corrections.js';
import { onEachEngine } from '../support/engines.js';
import { uploadPhoto } from '../support/pictures.js';
import { makeReport } from '../support/reports.js';
import { undoVoid, voidRecord } from '../support/voids.js';

const FILTERS = { id: 'filters', text: 'Soak the filters', dueOn: '2026-03-10' };
const LABELS = { id: 'labels', text: 'Date each tub' };

const read = async (actor, g, what) =>
  (await actor.get(`/api/premises/${g.premises.id}/${what}`)).body;
const listOf = (g) => read(g.operator, g, 'to-do');
const awaited = ({ entries }) => entries.filter((entry) => entry.awaited);
const thingsIn = ({ entries }) => entries.map(({ thing }) => `${thing.text}: ${thing.status}`);
const tick = (g, key, more) =>
  g.operator.put(`/api/premises/${g.premises.id}/ticks`, { key, ticked: true, ...more });
const addPhoto = (g, actor, id) => uploadPhoto(actor, { id, premisesId: g.premises.id });

onEachEngine('the To do list', (server) => {
  test('ticks and fixes raise the outlook, change no score, and end with their report', async () => {
    const g = await server.government();
    const { report, correction } = await raiseCorrection(g, { general: 70 });
    const [blocker, ...fixes] = awaited(await listOf(g));
    assert.equal(blocker.correction.id, correction.id);
    assert.equal((await tick(g, blocker.key)).body.error, 'notTickable');

    for (const { key } of fixes) await tick(g, key);
    const total = 70 + fixes.reduce((sum, { points }) => sum + points, 0);
    assert.deepEqual((await listOf(g)).outlook, { total, verdict: 'ineligible' });
    await moveCorrection(g.operator, correction, 'fixed');
    assert.deepEqual((await listOf(g)).outlook, { total, verdict: 'eligible' });
    await moveCorrection(g.officer, correction, 'verified');
    const list = await listOf(g);
    assert.deepEqual([list.outlook.verdict, awaited(list)], ['eligible', []]);
    assert.deepEqual([list.report.id, list.report.total], [report.id, 70]);
    assert.equal((await g.officer.get(`/api/premises/${g.premises.id}`)).body.lastTotal, 70);

    const { body } = await tick(g, fixes[0].key, { ticked: false });
    assert.equal(body.outlook.total, total - fixes[0].points);
    await makeReport(g, { general: 70 });
    assert.equal((await listOf(g)).outlook.total, 70);
    assert.equal((await tick(g, fixes[0].key)).status, 409);
  });

  test('a clean self-assessment leaves an officer’s correction on the list', async () => {
    const g = await server.government();
    const { correction } = await raiseCorrection(g);
    await makeReport(g, { general: 100 });
    assert.deepEqual(
      awaited(await listOf(g)).map((entry) => entry.correction.id),
      [correction.id],
    );
  });

  test('an officer sees a ticked thing with its photo, and a later visit settles the rest', async () => {
    const g = await server.government();
    const first = await recordSession(g, { thingsToDo: [LABELS, FILTERS] });
    assert.deepEqual(thingsIn(await listOf(g)), ['Soak the filters: open', 'Date each tub: open']);

    await addPhoto(g, g.operator, `${first.id}-tubs`);
    await tick(g, 'thing:labels', { photoIds: [`${first.id}-tubs`] });
    await tick(g, 'thing:labels', { ticked: false });
    await tick(g, 'thing:labels');
    const [labels] = (await g.officer.get(sessionUrl(first.id))).body.outcomes;
    assert.equal(labels.status, 'ticked');
    assert.equal((await g.officer.get(`/api/photos/${labels.photoIds[0]}`)).status, 200);

    await recordSession(g, { date: '2026-03-05' });
    const { programmes } = await read(g.officer, g, 'programmes');
    assert.deepEqual(
      programmes.flatMap(({ thingsToDo }) => thingsToDo.map(({ id }) => id)),
      ['filters'],
    );
    const thingsToDo = [{ ...FILTERS, carried: true, state: 'done' }];
    const third = await recordSession(g, { date: '2026-03-12', thingsToDo });
    assert.deepEqual(thingsIn(await listOf(g)), ['Date each tub: ticked']);
    await voidRecord(g.officer, third);
    assert.equal(awaited(await listOf(g))[0].thing.id, 'filters');
  });

  test('an amendment keeps ticks and earlier lists, and one that names no list keeps it', async () => {
    const g = await server.government();
    const { id } = await recordSession(g, { thingsToDo: [FILTERS, LABELS] });
    await tick(g, 'thing:filters');
    const thingsToDo = [{ ...FILTERS, text: 'Soak both filters' }];
    assert.equal((await recordSession(g, { id, thingsToDo })).versions[0].thingsToDo.length, 2);
    assert.equal((await recordSession(g, { id, thingsToDo })).revision, 2);
    await recordSession(g, { id, findings: 'Reworded' });
    assert.deepEqual(thingsIn(await listOf(g)), ['Soak both filters: ticked']);
  });

  test('a voided record’s things and photos reach the operator by no way', async () => {
    const g = await server.government();
    const [beforeId, afterId] = ['before', 'after'].map((name) => `${g.premises.id}-${name}`);
    for (const id of [beforeId, afterId]) await addPhoto(g, g.officer, id);
    const first = await recordSession(g, { thingsToDo: [FILTERS], photoIds: [beforeId] });
    const photoPairs = [{ beforeId, afterId }];
    const second = await recordSession(g, { date: '2026-03-08', photoIds: [afterId], photoPairs });
    const seen = async () =>
      JSON.stringify([
        ...(await Promise.all(['to-do', 'programmes'].map((what) => read(g.operator, g, what)))),
        (await g.operator.get(sessionUrl(first.id))).body,
        (await g.operator.get(sessionUrl(second.id))).body,
      ]);
    await voidRecord(g.officer, first);
    assert.doesNotMatch(await seen(), /Soak the filters"|-before/);
    assert.equal((await g.operator.get(`/api/photos/${beforeId}`)).status, 404);
    await undoVoid(g.officer, first);
    assert.deepEqual((await g.operator.get(sessionUrl(second.id))).body.photoPairs, photoPairs);
  });

  test('news counts what is unread, a visit to confirm and a fix sent back, until each is met', async () => {
    const g = await server.government();
    const counts = async () =>
      Object.values(await read(g.operator, g, 'news')).map(({ count }) => count);
    const { report, correction } = await raiseCorrection(g);
    const record = await recordSession(g);
    const visit = await makeAppointment(g);
    await moveCorrection(g.operator, correction, 'fixed');
    await moveCorrection(g.officer, correction, 'open');
    assert.deepEqual(await counts(), [1, 1, 1, 1]);

    await g.operator.post(`/api/reports/${report.id}/read`);
    await g.operator.post(`${sessionUrl(record.id)}/read`, { revision: 1 });
    await g.operator.post(`/api/appointments/${visit.id}/status`, { status: 'confirmed' });
    await moveCorrection(g.operator, correction, 'fixed');
    assert.deepEqual(await counts(), [0, 0, 0, 0]);
  });
});
