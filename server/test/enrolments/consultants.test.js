import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { unpackRows } from '../../../rules/premises/offlineDay.js';
import { rebuildStandings } from '../../standing/store.js';
import { makeAppointment } from '../support/appointments.js';
import { recordSession, sessionBody, sessionUrl } from '../support/consulting.js';
import { correctionsOf, moveCorrection } from '../support/corrections.js';
import { onEachEngine } from '../support/engines.js';
import { daysAgo, enrol, enrolmentsOf, withdraw } from '../support/enrolments.js';
import { listenAs } from '../support/liveSocket.js';
import { makeReport, submission, submitPath } from '../support/reports.js';
import { planVisit } from '../support/visits.js';
import { voidRecord } from '../support/voids.js';

const opens = async (actor, { id }) => (await actor.get(`/api/premises/${id}`)).status === 200;

onEachEngine('consultants', (server) => {
  test('lists, search, figures and the offline copy hold only their own premises', async () => {
    const g = await server.government();
    const other = { ...g, ...(await g.addPremises({ name: 'Sample Diner' })) };
    const consultant = await g.addConsultant(g.premises);
    await makeReport(g, { general: 90 });
    await makeReport(other, { general: 50 });
    await voidRecord(g.lead, await recordSession(other));
    const read = async (path) => (await consultant.get(`/api/${path}`)).body;
    const ids = (items) => items.map(({ id }) => id);

    assert.deepEqual(ids((await read('premises?q=sample')).items), [g.premises.id]);
    assert.deepEqual(ids(unpackRows(await read('offline-day/premises'))), [g.premises.id]);
    const { premisesCount, averageTotal, ineligible } = await read('dashboard');
    assert.deepEqual([premisesCount, averageTotal, ineligible], [1, 90, []]);
    assert.deepEqual((await read('voids')).items, []);
  });

  test('a premises stays theirs for 30 days after the end, and their records do not prolong that', async () => {
    const g = await server.government();
    const consultant = await g.addConsultant();
    await enrol(g, { officerId: consultant.user.id });
    const id = randomUUID();
    await recordSession(g, { id, date: daysAgo(g, 30), final: true });
    assert.equal(await opens(consultant, g.premises), true);

    const another = sessionBody(g.premises, { date: daysAgo(g, 0) });
    assert.equal((await consultant.put(sessionUrl(randomUUID()), another)).status, 200);
    assert.equal((await enrolmentsOf(g))[0].officerId, null);
    await recordSession(g, { id, date: daysAgo(g, 31), final: true });
    assert.equal(await opens(consultant, g.premises), false);
  });

  test('a withdrawal leaves them the premises for now, and a new officer in charge does not', async () => {
    const g = await server.government();
    const consultant = await g.addConsultant(g.premises);
    const [enrolment] = await enrolmentsOf(g);
    await withdraw(g, enrolment);
    assert.equal(await opens(consultant, g.premises), true);
    await g.officer.patch(`/api/enrolments/${enrolment.id}`, { officerId: g.lead.user.id });
    assert.equal(await opens(consultant, g.premises), false);
  });

  test("their assessment replaces no officer's result and closes no officer's finding", async () => {
    const g = await server.government();
    const consultant = await g.addConsultant(g.premises);
    const failed = await makeReport(g, { type: 'followUp', basic: { B01: 'noncompliant' } });
    const passed = await makeReport(g, { type: 'consulting', by: consultant });
    assert.equal(
      (await consultant.post(submitPath(), submission(g, { type: 'followUp' }))).status,
      403,
    );
    const { comparison } = (await g.operator.get(`/api/reports/${passed.id}`)).body;
    assert.deepEqual([comparison.resolved, comparison.claimed], [[], ['B01']]);
    const [correction] = await correctionsOf(g, 'current');
    assert.equal((await moveCorrection(consultant, correction, 'verified')).status, 403);

    // What they were when they made it is what counts.
    await g.lead.patch(`/api/admin/users/${consultant.user.id}`, { isConsultant: false });
    await rebuildStandings(server.db);
    const { body } = await g.officer.get(`/api/premises/${g.premises.id}`);
    assert.deepEqual(
      [body.lastReportId, body.officerReportId, body.openCorrections],
      [passed.id, failed.id, 1],
    );
  });

  test('no one is both a lead and a consultant, nor is a consultant in charge of a premises', async () => {
    const g = await server.government();
    const { user } = await g.addConsultant();
    const refusals = [
      await g.lead.patch(`/api/admin/users/${user.id}`, { isAdmin: true }),
      await g.lead.patch(`/api/admin/users/${g.lead.user.id}`, { isConsultant: true }),
      await g.lead.patch(`/api/admin/users/${g.operator.user.id}`, { isConsultant: true }),
      await g.lead.patch(`/api/admin/premises/${g.premises.id}`, { officerId: user.id }),
    ];
    assert.deepEqual(
      refusals.map(({ status }) => status),
      [400, 400, 400, 400],
    );
  });

  test('one who leaves can be succeeded by another', async () => {
    const g = await server.government();
    const [leaving, coming] = [await g.addConsultant(g.premises), await g.addConsultant()];
    const change = { active: false, successorId: coming.user.id };
    await g.lead.patch(`/api/admin/users/${leaving.user.id}`, change);
    assert.equal(await opens(coming, g.premises), true);
  });

  test('an officer who becomes one passes on all but their enrolments and the appointments there', async () => {
    const g = await server.government();
    const other = { ...g, ...(await g.addPremises()) };
    const [id, successorId] = [g.officer.user.id, g.lead.user.id];
    await g.lead.patch(`/api/admin/premises/${g.premises.id}`, { officerId: id });
    await enrol(g, { officerId: id });
    await planVisit(g);
    await makeAppointment(g);
    await makeAppointment(other);
    const workload = async (whose, query = '') =>
      (await g.lead.get(`/api/admin/users/${whose}/workload${query}`)).body;
    const passed = { premises: 1, plannedVisits: 1, appointments: 1, enrolments: 0 };
    assert.deepEqual(await workload(id, '?asConsultant=true'), passed);

    await g.lead.patch(`/api/admin/users/${id}`, { isConsultant: true, successorId });
    assert.deepEqual(await workload(successorId), passed);
    assert.deepEqual(await workload(id), {
      premises: 0,
      plannedVisits: 0,
      appointments: 1,
      enrolments: 1,
    });
    assert.equal((await g.officer.get('/api/appointments')).body.items[0].officerId, id);
  });

  test('no appointment is left with one who cannot open it', async () => {
    const g = await server.government();
    const [first, second] = [await g.addConsultant(g.premises), await g.addConsultant()];
    const visitorOf = async ({ id }) =>
      (await g.lead.get(`/api/appointments/${id}`)).body.officerId;
    const booked = await makeAppointment(g, { officerId: first.user.id });
    const [{ id }] = await enrolmentsOf(g);
    await g.lead.patch(`/api/enrolments/${id}`, { officerId: second.user.id });
    assert.equal(await visitorOf(booked), second.user.id);

    const own = await makeAppointment(g);
    const outside = await makeAppointment({ ...g, ...(await g.addPremises()) });
    const change = { active: false, successorId: second.user.id };
    await g.lead.patch(`/api/admin/users/${g.officer.user.id}`, change);
    assert.deepEqual(
      [await visitorOf(own), await visitorOf(outside)],
      [second.user.id, g.lead.user.id],
    );
  });

  test('an open socket follows what its user may see, from the moment that it changes', async () => {
    const g = await server.government();
    const other = { ...g, ...(await g.addPremises()) };
    const account = await g.addOfficer();
    const live = await listenAs(await server.app.listen({ port: 0, host: '127.0.0.1' }), account);
    const accountChanged = { changed: 'accounts', premisesId: null };
    await g.lead.patch(`/api/admin/users/${account.user.id}`, { isConsultant: true });
    assert.deepEqual([await live.next(), await live.next()], [accountChanged, accountChanged]);

    await enrol(g, { officerId: account.user.id });
    assert.deepEqual(await live.next(), accountChanged);
    await makeReport(other);
    const where = { localGovId: g.id, premisesId: g.premises.id };
    server.app.announce('visits', { ...where, officialsOnly: true });
    await makeReport(g);
    assert.deepEqual(await live.next(), { changed: 'reports', premisesId: g.premises.id });
    live.socket.close();
  });
});
