import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startOfDay } from '../../../rules/calendar.js';
import { inDays, makeAppointment } from '../support/appointments.js';
import { recordSession, sessionUrl } from '../support/consulting.js';
import { moveCorrection, raiseCorrection } from '../support/corrections.js';
import { dayIn } from '../support/designation.js';
import { onEachEngine } from '../support/engines.js';
import { makeReport } from '../support/reports.js';
import { voidRecord } from '../support/voids.js';

const rowsOf = async (actor, list, query = '') =>
  (await actor.get(`/api/chase-lists/${list}${query}`)).body.items;
const countsOf = async (actor, query = '') => (await actor.get(`/api/chase-lists${query}`)).body;

onEachEngine('lists to chase', (server) => {
  test('a premises is listed once, by its soonest proposal that the operator can still answer', async () => {
    const g = await server.government({ premises: { phone: '02-555-0101' } });
    await makeAppointment(g, { startsAt: inDays(-1) });
    await makeAppointment(g, { startsAt: inDays(1), status: 'confirmed' });
    await makeAppointment(g, { startsAt: inDays(2), status: 'rescheduleRequested' });
    assert.deepEqual(await rowsOf(g.officer, 'unconfirmed'), []);
    const { startsAt } = await makeAppointment(g, { startsAt: inDays(3) });
    await makeAppointment(g, { startsAt: inDays(4) });
    const rows = await rowsOf(g.officer, 'unconfirmed');
    assert.deepEqual(
      rows.map(({ phone, since }) => [phone, since]),
      [['02-555-0101', startsAt]],
    );
    assert.deepEqual(await rowsOf(g.lead, 'unconfirmed', `?forOfficer=${g.lead.user.id}`), []);
    const { mine } = (await g.officer.get('/api/today')).body.tasks;
    assert.equal(mine.find(({ kind }) => kind === 'otherTimes').count, 1);
  });

  test("records are unread until opened or voided, and the operator's own never are", async () => {
    const g = await server.government();
    const unread = async () => (await countsOf(g.officer)).unread;
    await makeReport(g);
    assert.equal(await unread(), 0);
    const report = await makeReport(g, { type: 'followUp' });
    const session = await recordSession(g);
    assert.equal((await rowsOf(g.officer, 'unread')).length, 1);
    await g.operator.post(`/api/reports/${report.id}/read`);
    assert.equal(await unread(), 1);
    await voidRecord(g.lead, session);
    assert.equal(await unread(), 0);
  });

  test('a premises is unread since its oldest unread record, however that changes', async () => {
    const g = await server.government();
    const since = async () => (await rowsOf(g.officer, 'unread'))[0]?.since;
    const first = await makeReport(g, { type: 'followUp', at: inDays(-5) });
    const second = await makeReport(g, { type: 'followUp', at: inDays(-2) });
    assert.equal(await since(), first.submittedAt);
    const late = await makeReport(g, { type: 'followUp', at: inDays(-8) });
    assert.equal(await since(), late.submittedAt);
    await voidRecord(g.lead, late);
    await g.operator.post(`/api/reports/${first.id}/read`);
    assert.equal(await since(), second.submittedAt);
    await g.operator.post(`/api/reports/${second.id}/read`);

    const { id, revision } = await recordSession(g);
    await g.operator.post(`${sessionUrl(id)}/read`, { revision });
    assert.equal(await since(), undefined);
    await recordSession(g, { id, findings: 'Amended' });
    assert.ok(await since());
  });

  test('an overdue correction is chased until the operator marks it as fixed', async () => {
    const g = await server.government();
    const { correction } = await raiseCorrection(g, {
      at: inDays(-9),
      answer: { correctBy: dayIn(-2) },
    });
    assert.equal((await rowsOf(g.officer, 'overdue'))[0].since, dayIn(-2));
    await moveCorrection(g.operator, correction, 'fixed');
    assert.deepEqual(await rowsOf(g.officer, 'overdue'), []);
  });

  test("the year begins in the government's zone, and closed premises are left out", async () => {
    const g = await server.government();
    const newYear = Date.parse(startOfDay(`${dayIn(0).slice(0, 4)}-01-01`, g.timeZone));
    await makeReport(g, { at: new Date(newYear - 1).toISOString() });
    const { premises } = await g.addPremises({ name: 'Alpha Deli' });
    const first = (await g.officer.get('/api/chase-lists/unassessed?limit=1')).body;
    const rest = await rowsOf(g.officer, 'unassessed', `?cursor=${first.nextCursor}`);
    assert.deepEqual(
      [...first.items, ...rest].map(({ name }) => name),
      ['Alpha Deli', 'Sample Kitchen'],
    );
    assert.equal((await countsOf(await g.addConsultant(premises))).unassessed, 1);
    await makeReport(g, { at: new Date(newYear).toISOString() });
    await g.lead.patch(`/api/admin/premises/${premises.id}`, { closedOn: dayIn(0) });
    assert.deepEqual(await rowsOf(g.officer, 'unassessed'), []);
  });

  test('a contact is remembered for colleagues, and taking it back leaves the one before', async () => {
    const g = await server.government();
    const url = `/api/premises/${g.premises.id}/contacted-today/unassessed`;
    const earlier = { list: 'unassessed', day: dayIn(-3), officerName: 'Lead Officer' };
    const stored = { ...earlier, premisesId: g.premises.id };
    await server.db.insertInto('contacts').values(stored).execute();
    const contacts = async () => (await rowsOf(g.lead, 'unassessed'))[0].contacts;
    await g.officer.put(url);
    await g.lead.put(url);
    assert.deepEqual(await contacts(), [
      { ...earlier, day: dayIn(0), officerName: 'Field Officer' },
    ]);
    await g.officer.delete(url);
    assert.deepEqual(await contacts(), [earlier]);
  });
});
