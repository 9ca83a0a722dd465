import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dayInZone } from '../../../rules/calendar.js';
import { awaitsDecision } from '../../../rules/designation/decisions.js';
import { unpackRows } from '../../../rules/premises/offlineDay.js';
import {
  dueLines,
  inOrderOfView,
  passesFilters,
  PREMISES_VIEWS,
} from '../../../rules/premises/views.js';
import { inDays, makeAppointment } from '../support/appointments.js';
import { moveCorrection, raiseCorrection } from '../support/corrections.js';
import { onEachEngine } from '../support/engines.js';
import { makeReport, submission, submitPath } from '../support/reports.js';

const dayIn = (count) => addDays(dayInZone(Date.now(), 'Asia/Seoul'), count);
const list = async (g, query) =>
  (await g.officer.get(`/api/premises?${new URLSearchParams(query)}`)).body;
const names = async (g, query) => (await list(g, query)).items.map(({ name }) => name);
const read = async (g) => (await g.operator.get(`/api/premises/${g.premises.id}`)).body;
const decide = (g, designation, more) =>
  g.officer.put(`/api/premises/${g.premises.id}/designation`, {
    designation,
    reason: 'As decided',
    ...more,
  });

onEachEngine('the premises list', (server) => {
  test('finds any part of a name or number, however it is typed', async () => {
    const g = await server.government({ premises: { name: '김밥 천국', bizRegNo: '1234567890' } });
    await g.addPremises({ name: "100% Kim's_Café!", bizRegNo: '9999999999' });
    for (const q of ['밥천', ' 김밥  천국', '김밥'.normalize('NFD'), '123-45-67890', '４５６']) {
      assert.deepEqual(await names(g, { q }), ['김밥 천국'], q);
    }
    for (const q of ['KIM’S', 'cafe', '%', '_', '!']) {
      assert.deepEqual(await names(g, { q }), ["100% Kim's_Café!"], q);
    }
    assert.deepEqual(await names(g, { q: '\\' }), []);
  });

  test('pages by name, with each premises once even where names are the same', async () => {
    const g = await server.government({ premises: { name: 'b' } });
    for (const name of ['B', 'a', 'b', 'C']) await g.addPremises({ name });
    const first = await list(g, { limit: 2 });
    const second = await list(g, { limit: 3, cursor: first.nextCursor });
    const all = [...first.items, ...second.items];
    assert.equal(all.map(({ name }) => name.toLowerCase()).join(''), 'abbbc');
    assert.deepEqual([new Set(all.map(({ id }) => id)).size, first.total], [5, 5]);
    assert.equal(second.nextCursor, null);
  });

  test("each view holds the right premises, and a device's cache agrees", async () => {
    const g = await server.government({ premises: { name: 'Never visited' } });
    const add = async (name, profile) => ({ ...g, ...(await g.addPremises({ name, ...profile })) });
    async function visited(name, at = inDays(-300)) {
      const place = await add(name);
      await makeReport(place, { type: 'followUp', at });
      return place;
    }
    await add('Not designated', { designation: 'none' });
    await visited('Visited long ago', inDays(-370));
    await makeAppointment(await visited('Booked'));
    await decide(await visited('Ending'), 'designated', { validUntil: dayIn(60) });
    await decide(await visited('Not yet ending'), 'designated', { validUntil: dayIn(61) });
    await decide(await visited('Expired'), 'designated', { validUntil: dayIn(-1) });
    const lapsed = { at: inDays(-9), answer: { correctBy: dayIn(-1) } };
    await raiseCorrection(await add('Overdue'), lapsed);
    const mended = await add('Mended');
    const { correction } = await raiseCorrection(mended, lapsed);
    await moveCorrection(mended.operator, correction, 'fixed');
    await makeReport(mended, { general: 98 });

    const expected = {
      due: ['Mended', 'Overdue', 'Visited long ago', 'Ending', 'Expired', 'Never visited'],
      overdue: ['Overdue'],
      toDecide: ['Mended', 'Overdue'],
      toVerify: ['Mended'],
      ineligible: ['Mended', 'Overdue'],
      scheduled: ['Booked'],
    };
    const cached = unpackRows((await g.officer.get('/api/offline-day/premises')).body);
    const lines = dueLines(Date.now(), g.timeZone);
    for (const view of PREMISES_VIEWS) {
      const onDevice = cached.filter((premises) => passesFilters(premises, { view }, lines));
      assert.deepEqual(await names(g, { view }), expected[view]);
      assert.deepEqual(
        inOrderOfView(onDevice, view, lines).map(({ name }) => name),
        expected[view],
      );
    }
    assert.deepEqual(await names(g, { designation: 'none' }), ['Not designated']);
    assert.deepEqual(await names(g, { consultingStatus: 'inProgress' }), []);
  });

  test('findings are those of the evaluation and self-assessment finished last', async () => {
    const g = await server.government();
    const findings = async () =>
      (await g.officer.get(`/api/premises/${g.premises.id}/findings`)).body;
    assert.deepEqual(await findings(), {
      premisesId: g.premises.id,
      verified: [],
      officer: null,
      self: null,
    });
    const evaluation = await makeReport(g, { type: 'followUp', basic: { B01: 'correction' } });
    const own = await makeReport(g, { at: inDays(-1) });
    await makeReport(g, { at: inDays(-3) });
    await makeReport(g, { type: 'consulting', at: inDays(-2) });
    const { officer, self } = await findings();
    assert.deepEqual([officer.reportId, self.reportId], [evaluation.id, own.id]);
    assert.equal(officer.answers.find(({ itemCode }) => itemCode === 'B01').verdict, 'correction');
  });
});

onEachEngine('designation', (server) => {
  test('is designated, renewed and revoked, each with its reason kept for the operator', async () => {
    const g = await server.government({ premises: { designation: 'none' } });
    assert.equal((await decide(g, 'revoked')).status, 409);
    await decide(g, 'designated', { reason: 'Passed', validUntil: dayIn(30) });
    await decide(g, 'designated', { reason: 'Asked in time' });
    assert.ok((await read(g)).validUntil > dayIn(750));
    await decide(g, 'revoked', { reason: 'Expired stock' });
    const { designation, validUntil, designationHistory } = await read(g);
    assert.deepEqual([designation, validUntil], ['revoked', null]);
    assert.deepEqual(
      designationHistory.map(({ act, reason }) => `${act}: ${reason}`),
      ['revoke: Expired stock', 'renew: Asked in time', 'designate: Passed'],
    );
    assert.equal(server.announced.at(-1).changed, 'premises');
  });

  test('needs a reason and dates in order, or nothing is stored', async () => {
    const g = await server.government();
    const problems = async (more) => (await decide(g, 'designated', more)).body.fields;
    assert.deepEqual(await problems({ reason: ' ' }), { reason: 'required' });
    assert.deepEqual(await problems({ validUntil: '2027-02-30' }), { validUntil: 'invalidDate' });
    assert.deepEqual(await problems({ designatedFrom: dayIn(-1), validUntil: dayIn(-2) }), {
      validUntil: 'endBeforeStart',
    });
    assert.equal((await read(g)).designationHistory.length, 1);
  });

  test('a decision sent twice is recorded once', async () => {
    const g = await server.government();
    const replies = await Promise.all([decide(g, 'revoked'), decide(g, 'revoked')]);
    assert.ok(replies.every(({ status }) => status === 200));
    assert.equal((await read(g)).designationHistory.length, 2);
  });

  test('stays as it is after a failed follow-up, and past its end', async () => {
    const g = await server.government();
    await decide(g, 'designated', { validUntil: dayIn(-1) });
    await raiseCorrection(g);
    const { designation, designationExpired, lastEligible } = await read(g);
    assert.deepEqual([designation, designationExpired, lastEligible], ['designated', true, false]);
  });

  test('is asked about after a failed follow-up that arrives later than the last decision', async () => {
    const g = await server.government();
    const keep = () => decide(g, 'designated', { validUntil: dayIn(90) });
    await keep();
    await raiseCorrection(g, { at: inDays(-1) });
    assert.equal(awaitsDecision(await read(g)), true);
    await keep();
    assert.equal(awaitsDecision(await read(g)), false);
  });

  test('is asked about until a later follow-up passes, whatever else is assessed', async () => {
    const g = await server.government();
    const awaitsAfter = async (type, general, at) => {
      await makeReport(g, { type, general, at });
      return awaitsDecision(await read(g));
    };
    assert.equal(await awaitsAfter('followUp', 60), true);
    assert.equal(await awaitsAfter('consulting', 60), true);
    assert.equal(await awaitsAfter('consulting', 90), true);
    assert.equal(await awaitsAfter('self', 90), true);
    assert.equal(await awaitsAfter('followUp', 90, inDays(-1)), true);
    assert.equal(await awaitsAfter('followUp', 90), false);
    assert.equal(await awaitsAfter('consulting', 60), false);
  });

  test('once revoked, lets in only the follow-ups that were begun before', async () => {
    const g = await server.government();
    await decide(g, 'revoked');
    const send = (at) => g.officer.post(submitPath(), submission(g, { type: 'followUp', at }));
    assert.equal((await send(inDays(-1))).status, 200);
    assert.ok((await send(new Date().toISOString())).status >= 400);
  });
});
