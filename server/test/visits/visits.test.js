import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inDays, makeAppointment } from '../support/appointments.js';
import { onEachEngine } from '../support/engines.js';
import { fillWithEveryRecord } from '../support/everyRecord.js';
import { listenAs } from '../support/liveSocket.js';
import { makeReport } from '../support/reports.js';
import { dayFromToday, PLANS, planVisit } from '../support/visits.js';
import { voidRecord } from '../support/voids.js';

const listed = async (g, query = '') => (await g.officer.get(`${PLANS}?${query}`)).body.items;
const statuses = async (g, query) => (await listed(g, query)).map(({ status }) => status);

onEachEngine('planned visits', (server) => {
  test('keep the order in which they were picked, and planning again moves a plan', async () => {
    const g = await server.government();
    const { premises: cafe } = await g.addPremises({ name: 'Zed Cafe', designation: 'none' });
    const premisesIds = [cafe.id, g.premises.id, cafe.id];
    await Promise.all([1, 2, 3].map(() => planVisit(g, { premisesIds })));
    const kinds = (await listed(g)).map(({ premisesName, type }) => `${premisesName} ${type}`);
    assert.deepEqual(kinds, ['Zed Cafe consulting', 'Sample Kitchen followUp']);

    const later = { date: dayFromToday(g, 3), officerId: g.lead.user.id };
    const moved = await planVisit(g, { premisesIds: [cafe.id], ...later });
    assert.deepEqual([moved.date, moved.officerName], [later.date, 'Lead Officer']);
    assert.equal((await listed(g)).length, 2);
    assert.deepEqual(await listed(g, `officerId=${later.officerId}`), [moved]);
  });

  test('end with any officer’s report that arrives, and come back if it is voided', async () => {
    const g = await server.government();
    await makeReport(g, { type: 'followUp' });
    const { date } = await planVisit(g);
    await makeReport(g);
    await makeReport(g, { type: 'consulting', by: await g.addConsultant(g.premises) });
    assert.deepEqual(await statuses(g), ['planned']);
    const report = await makeReport(g, { type: 'consulting', by: g.lead });
    assert.deepEqual(await listed(g), []);
    assert.deepEqual(await statuses(g, 'current=true'), ['done']);
    assert.equal((await listed(g, `month=${date.slice(0, 7)}`))[0].reportId, report.id);

    await voidRecord(g.lead, report);
    assert.deepEqual(await statuses(g), ['planned']);
    await makeReport(g, { type: 'followUp', at: inDays(-2) });
    assert.deepEqual(await statuses(g, 'current=true'), []);
    assert.deepEqual(await statuses(g, 'status=done'), ['done']);
  });

  test('end when the premises closes, and stay ended when it reopens', async () => {
    const g = await server.government();
    const setClosed = (closedOn) =>
      g.lead.patch(`/api/admin/premises/${g.premises.id}`, { closedOn });
    const { date } = await planVisit(g);
    await setClosed(date);
    const refusal = await g.officer.post(PLANS, { premisesIds: [g.premises.id], date });
    assert.equal(refusal.body.error, 'premisesClosed');
    await setClosed(null);
    assert.deepEqual(await listed(g), []);
    assert.deepEqual(await statuses(g, 'status=cancelled'), ['cancelled']);
  });

  test('refuse a past day, a stranger, and an edit from a stale screen', async () => {
    const [g, foreign] = [await server.government(), await server.government()];
    const plan = async (fields) => {
      const body = { premisesIds: [g.premises.id], date: dayFromToday(g), ...fields };
      return (await g.officer.post(PLANS, body)).status;
    };
    assert.equal(await plan({ date: dayFromToday(g, -1) }), 400);
    assert.equal(await plan({ officerId: g.operator.user.id }), 404);
    assert.equal(await plan({ premisesIds: [g.premises.id, foreign.premises.id] }), 404);
    assert.deepEqual(await listed(g), []);

    const { id, revision } = await planVisit(g);
    const move = (days) =>
      g.lead.patch(`${PLANS}/${id}`, { date: dayFromToday(g, days), revision });
    assert.deepEqual([(await move(1)).status, (await move(1)).status], [200, 200]);
    assert.equal((await move(2)).body.current.date, dayFromToday(g, 1));
    assert.equal((await g.officer.delete(`${PLANS}/${id}`)).body.status, 'cancelled');
    assert.equal((await move(1)).body.error, 'visitEnded');
  });

  test('change nothing that an operator can read or hear', async (t) => {
    const g = await server.government();
    const reads = (await fillWithEveryRecord(g)).filter(({ member }) => member === 'operator');
    const everything = () =>
      Promise.all(reads.map(async ({ url }) => [url, (await g.operator.get(url)).body]));
    const before = await everything();
    const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
    const [owner, colleague] = [await listenAs(url, g.operator), await listenAs(url, g.lead)];
    t.after(() => [owner, colleague].forEach(({ socket }) => socket.terminate()));

    const { id } = await planVisit(g, { date: dayFromToday(g, 5) });
    await g.officer.patch(`${PLANS}/${id}`, { date: dayFromToday(g, 6) });
    assert.equal((await colleague.next()).changed, 'planned-visits');
    assert.deepEqual(await everything(), before);
    await makeAppointment(g);
    assert.equal((await owner.next()).changed, 'appointments');
  });

  test('pass to whoever takes over from a disabled officer, with their premises', async () => {
    const g = await server.government({ premises: { neighbourhood: 'Harbour' } });
    const [leaving, staying] = [g.officer.user.id, g.lead.user.id];
    const assignment = { neighbourhood: 'Harbour', officerId: leaving };
    await g.lead.put('/api/admin/neighbourhood-officer', assignment);
    await planVisit(g);
    await makeAppointment(g);
    const workload = async (id) => (await g.lead.get(`/api/admin/users/${id}/workload`)).body;
    const held = await workload(leaving);
    assert.deepEqual([held.premises, held.plannedVisits, held.appointments], [1, 1, 1]);

    const disable = (successorId) =>
      g.lead.patch(`/api/admin/users/${leaving}`, { active: false, successorId });
    assert.equal((await disable(leaving)).status, 400);
    assert.equal((await disable(staying)).body.active, false);
    assert.deepEqual(await workload(staying), held);
    assert.equal((await g.lead.get('/api/neighbourhoods')).body.items[0].officerId, staying);
  });
});
