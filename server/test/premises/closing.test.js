import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unpackRows } from '../../../rules/premises/offlineDay.js';
import { inDays, makeAppointment } from '../support/appointments.js';
import { onEachEngine } from '../support/engines.js';
import { newBizRegNo } from '../support/government.js';
import { listed } from '../support/imports.js';
import { makeReport } from '../support/reports.js';
import { restorePoint } from '../support/restorePoint.js';

const adminPath = ({ id }) => `/api/admin/premises/${id}`;
const close = (g, premises = g.premises) =>
  g.lead.patch(adminPath(premises), { closedOn: '2026-01-05' });
const reopen = (g, premises = g.premises) => g.lead.patch(adminPath(premises), { closedOn: null });
const handOver = (g, premises, body) =>
  g.lead.post(`${adminPath(premises)}/handover`, { bizRegNo: newBizRegNo(), ...body });
const lastActs = async (g, count) =>
  (await g.lead.get('/api/admin/log')).body.items.slice(0, count).map(({ act }) => act);

onEachEngine('closing, reopening and handing over', (server) => {
  const signIn = ({ loginId, password }) =>
    server.anonymous.post('/auth/login', { loginId, password });

  test('a restore opens no account of a closed premises, and reopening still does', async () => {
    const g = await server.government();
    const reopenedSince = await g.addPremises();
    await close(g, reopenedSince.premises);
    const restore = await restorePoint(server);
    await reopen(g, reopenedSince.premises);
    await close(g);
    await restore({ keepSignIns: true });
    await close(g);
    for (const { premises, operator } of [g, reopenedSince]) {
      assert.equal((await signIn(operator)).body.error, 'disabled');
      await reopen(g, premises);
      assert.equal((await signIn(operator)).status, 200);
    }
  });

  test('a closed premises leaves lists and figures, and keeps its history', async () => {
    const g = await server.government();
    const report = await makeReport(g, { general: 50 });
    const visit = await makeAppointment(g, { startsAt: inDays(3) });
    const since = new Date().toISOString();
    assert.equal((await close(g)).body.closedOn, '2026-01-05');

    for (const view of ['due', 'ineligible', 'scheduled'])
      assert.deepEqual(await listed(g, { view }), []);
    assert.deepEqual(await listed(g), []);
    assert.equal((await listed(g, { closed: true })).length, 1);
    const { premisesCount, reportCount, ineligible } = (await g.officer.get('/api/dashboard')).body;
    assert.deepEqual([premisesCount, reportCount, ineligible], [0, 0, []]);
    assert.equal((await g.officer.get(`/api/reports/${report.id}`)).status, 200);
    const changes = await g.officer.get(`/api/offline-day/premises?changedSince=${since}`);
    assert.equal(unpackRows(changes.body)[0].closedOn, '2026-01-05');
    assert.equal((await g.operator.get('/api/reports')).body.error, 'disabled');

    const again = {
      premisesId: g.premises.id,
      programme: 'cleaning',
      startsAt: inDays(4),
      note: '',
    };
    assert.equal((await g.officer.post('/api/appointments', again)).body.error, 'premisesClosed');
    assert.ok(
      (await makeReport(g, { by: g.officer, type: 'followUp' })).id,
      'work that was waiting',
    );

    await reopen(g);
    assert.equal((await listed(g)).length, 1);
    assert.equal((await signIn(g.operator)).status, 200);
    const { items } = (await g.officer.get('/api/appointments')).body;
    assert.equal(items.find(({ id }) => id === visit.id).status, 'cancelled');
    assert.deepEqual(await lastActs(g, 2), ['premisesReopened', 'premisesClosed']);
  });

  test('an account that a lead disabled, before or while closed, stays disabled', async () => {
    for (const disablesFirst of [true, false]) {
      const g = await server.government();
      const setActive = (active) =>
        g.lead.patch(`/api/admin/users/${g.operator.user.id}`, { active });
      if (disablesFirst) await setActive(false);
      await close(g);
      assert.equal((await setActive(true)).body.error, 'premisesClosed');
      if (!disablesFirst) await setActive(false);
      await reopen(g);
      assert.equal((await signIn(g.operator)).body.error, 'disabled');
    }
  });

  test('closing frees the registration number, and takes no future date', async () => {
    const g = await server.government();
    const future = await g.lead.patch(adminPath(g.premises), { closedOn: '2999-01-01' });
    assert.deepEqual(future.body.fields, { closedOn: 'dateInFuture' });
    await close(g);
    await g.addPremises({ bizRegNo: g.premises.bizRegNo });
    assert.equal((await reopen(g)).body.error, 'duplicateBizRegNo');
  });

  test('a new owner has the place and the licence, and nothing of the old one', async () => {
    const g = await server.government({
      premises: { licenceNo: 'L-1', address: '솔밭로 1 (솔밭동)' },
    });
    const report = await makeReport(g);
    const { premises, user, temporaryPassword } = (
      await handOver(g, g.premises, { name: 'New Inn' })
    ).body;
    const { licenceNo, neighbourhood, designation, lastTotal, predecessor } = premises;
    assert.deepEqual(
      [licenceNo, neighbourhood, designation, lastTotal],
      ['L-1', '솔밭동', 'none', null],
    );
    assert.equal(predecessor.id, g.premises.id);
    assert.equal(
      (await g.officer.get(`/api/premises/${g.premises.id}`)).body.successor.name,
      'New Inn',
    );

    const { accessToken } = (await signIn({ loginId: user.loginId, password: temporaryPassword }))
      .body;
    const auth = { authorization: `Bearer ${accessToken}` };
    const change = { currentPassword: temporaryPassword, newPassword: 'plum wine in october' };
    await server.anonymous.post('/auth/password', change, auth);
    const read = (url) => server.app.inject({ url, headers: auth });
    assert.equal((await read(`/api/reports/${report.id}`)).statusCode, 404);
    const own = await read(`/api/premises/${premises.id}`);
    assert.deepEqual([own.statusCode, own.body.includes(g.premises.id)], [200, false]);
    assert.equal((await signIn(g.operator)).body.error, 'disabled');
  });

  test('only one owner of a place is open at a time, and a handover happens once', async () => {
    const g = await server.government();
    const second = (await handOver(g, g.premises)).body.premises;
    assert.equal((await handOver(g, g.premises)).body.error, 'alreadyHandedOver');
    const third = (await handOver(g, second)).body.premises;
    assert.equal((await reopen(g)).body.error, 'anotherOwnerOpen');
    await close(g, third);
    assert.equal((await reopen(g)).status, 200);
    assert.equal((await reopen(g, third)).body.error, 'anotherOwnerOpen');
  });

  test('a handover to a number that is taken changes nothing', async () => {
    const g = await server.government();
    const { bizRegNo } = (await g.addPremises()).premises;
    assert.equal((await handOver(g, g.premises, { bizRegNo })).body.error, 'duplicateBizRegNo');
    assert.equal((await g.operator.get(`/api/premises/${g.premises.id}`)).body.closedOn, null);
  });

  test('an old report has today’s name beside the one it was made under', async () => {
    const g = await server.government();
    const { id } = await makeReport(g);
    await g.lead.patch(adminPath(g.premises), { name: 'Renamed' });
    const [inList] = (await g.officer.get('/api/reports')).body.items;
    for (const report of [inList, (await g.operator.get(`/api/reports/${id}`)).body]) {
      assert.deepEqual(
        [report.premisesName, report.premisesNameNow],
        ['Sample Kitchen', 'Renamed'],
      );
    }
  });
});
