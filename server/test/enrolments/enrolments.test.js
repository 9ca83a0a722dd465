import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rebuildStandings } from '../../standing/store.js';
import { makeAppointment } from '../support/appointments.js';
import { recordSession } from '../support/consulting.js';
import { onEachEngine } from '../support/engines.js';
import {
  apply,
  daysAgo,
  enrol,
  enrolmentsOf,
  moveEnrolment,
  withdraw,
} from '../support/enrolments.js';
import { newBizRegNo } from '../support/government.js';
import { makeReport } from '../support/reports.js';
import { undoVoid, voidRecord } from '../support/voids.js';

const statusesOf = async (g) => (await enrolmentsOf(g)).map(({ status }) => status);

const consultingStatusOf = async (g) =>
  (await g.officer.get(`/api/premises/${g.premises.id}`)).body.consultingStatus;

const namesIn = async (g, query) =>
  (await g.officer.get(`/api/enrolments?${query}`)).body.items.map((one) => one.premisesName);

onEachEngine('enrolments', (server) => {
  test('an application is accepted, begins at its first visit and ends with its final record', async () => {
    const g = await server.government();
    const [application, again] = await Promise.all([
      apply(g, { note: 'Hood' }),
      apply(g, { note: 'Hood' }),
    ]);
    assert.deepEqual([application.status, again.id], ['applied', application.id]);
    const [task] = (await g.officer.get('/api/today')).body.tasks.mine;
    assert.deepEqual([task.kind, task.items[0].id], ['applications', application.id]);

    const accept = (officerId) =>
      moveEnrolment(g.officer, application, 'enrolled', { officerId, revision: 1 });
    assert.equal((await accept(g.lead.user.id)).body.officerName, 'Lead Officer');
    assert.equal((await accept(g.lead.user.id)).status, 200, 'a retry');
    const late = await accept(g.officer.user.id);
    assert.deepEqual([late.status, late.body.current.officerName], [409, 'Lead Officer']);
    assert.equal(await consultingStatusOf(g), 'notStarted');

    const first = await recordSession(g, { date: daysAgo(g, 0) });
    assert.deepEqual(
      [first.enrolmentId, await consultingStatusOf(g)],
      [application.id, 'inProgress'],
    );
    const last = await recordSession(g, { date: daysAgo(g, 0), final: true });
    assert.deepEqual(await statusesOf(g), ['completed']);
    await voidRecord(g.lead, last);
    assert.deepEqual(await statusesOf(g), ['enrolled']);
  });

  test('a refusal needs a reason, which the owner reads before applying again', async () => {
    const g = await server.government();
    const application = await apply(g);
    const blank = await moveEnrolment(g.officer, application, 'declined', { reason: ' ' });
    assert.deepEqual(Object.keys(blank.body.fields), ['reason']);
    assert.equal((await moveEnrolment(g.operator, application, 'enrolled')).status, 403);
    await moveEnrolment(g.officer, application, 'declined', { reason: 'Full this year' });
    const seen = (await g.operator.get(`/api/enrolments/${application.id}`)).body;
    assert.deepEqual([seen.status, seen.reason], ['declined', 'Full this year']);

    const second = await apply(g);
    assert.equal((await moveEnrolment(g.operator, second, 'cancelled')).body.status, 'cancelled');
    assert.equal((await moveEnrolment(g.officer, second, 'enrolled')).status, 409);
  });

  test('many are enrolled at once: applicants are accepted, and the closed or enrolled named', async () => {
    const g = await server.government();
    const add = async (name) => (await g.addPremises({ name })).premises;
    const [fresh, taken, closed] = [await add('Fresh'), await add('Taken'), await add('Closed')];
    const application = await apply(g);
    await enrol(g, { premises: taken, officerId: g.lead.user.id });
    await g.lead.patch(`/api/admin/premises/${closed.id}`, { closedOn: daysAgo(g, 0) });
    const premisesIds = [g.premises, fresh, fresh, taken, closed].map(({ id }) => id);
    const { body } = await g.officer.post('/api/enrolments', {
      premisesIds,
      programme: 'cleaning',
    });

    assert.deepEqual(body.enrolledIds.sort(), [g.premises.id, fresh.id].sort());
    const skipped = body.skipped.map(({ name, why }) => `${name} ${why}`);
    assert.deepEqual(skipped.sort(), ['Closed premisesClosed', 'Taken alreadyEnrolled']);
    assert.deepEqual(
      (await enrolmentsOf(g)).map(({ id }) => id),
      [application.id],
    );
    assert.deepEqual(await namesIn(g, `officerId=${g.officer.user.id}&step=none`), [
      'Fresh',
      'Sample Kitchen',
    ]);
  });

  test('a record makes its own enrolment, which goes with it when it is voided or moved', async () => {
    const g = await server.government();
    const record = await recordSession(g, { date: '2025-06-01' });
    const [made] = await enrolmentsOf(g);
    assert.deepEqual(
      [made.year, made.officerId, made.step],
      [2025, g.officer.user.id, 'diagnosis'],
    );
    await voidRecord(g.lead, record);
    assert.deepEqual(await statusesOf(g), []);
    await undoVoid(g.lead, record);
    await recordSession(g, { id: record.id, programme: 'organising' });
    assert.deepEqual(
      (await enrolmentsOf(g)).map(({ programme }) => programme),
      ['organising'],
    );
  });

  test('a late record joins the round that it was made in, and a later visit begins another', async () => {
    const g = await server.government();
    const { enrolmentId } = await recordSession(g, { date: '2026-03-20', final: true });
    const next = await recordSession(g, { date: '2026-04-01' });
    const late = await recordSession(g, { date: '2026-03-10' });
    assert.equal(late.enrolmentId, enrolmentId);
    assert.notEqual(next.enrolmentId, enrolmentId);
    assert.deepEqual(await statusesOf(g), ['enrolled', 'completed']);
    assert.equal((await rebuildStandings(server.db)).changed, 0);
  });

  test('a withdrawn round is not in progress, loses its coming visits, and can be resumed', async () => {
    const g = await server.government();
    await recordSession(g, { date: '2026-03-01', final: true });
    await recordSession(g, { date: '2026-04-01' });
    const visits = [
      await makeAppointment(g),
      await makeAppointment(g, { programme: 'organising' }),
    ];
    const [current] = await enrolmentsOf(g);
    await withdraw(g, current);
    assert.equal(await consultingStatusOf(g), 'completed');
    const after = await Promise.all(
      visits.map(({ id }) => g.officer.get(`/api/appointments/${id}`)),
    );
    assert.deepEqual(
      after.map(({ body }) => body.status),
      ['cancelled', 'proposed'],
    );

    await recordSession(g, { date: '2026-04-08' });
    assert.deepEqual(await statusesOf(g), ['withdrawn', 'completed'], 'a record that had waited');
    const rival = await apply(g);
    assert.equal(
      (await moveEnrolment(g.officer, current, 'enrolled')).body.error,
      'alreadyEnrolled',
    );
    await moveEnrolment(g.operator, rival, 'cancelled');
    assert.equal((await moveEnrolment(g.officer, current, 'enrolled')).body.visitCount, 2);
    assert.equal(await consultingStatusOf(g), 'inProgress');
  });

  test('a handover withdraws what is open, and a record sent afterwards reopens nothing', async () => {
    const g = await server.government();
    await recordSession(g);
    await apply(g, { programme: 'organising' });
    const handover = `/api/admin/premises/${g.premises.id}/handover`;
    const { premises } = (await g.lead.post(handover, { bizRegNo: newBizRegNo() })).body;
    await recordSession(g, { programme: 'foodPoisoning' });
    assert.deepEqual(await statusesOf(g), ['withdrawn', 'cancelled', 'withdrawn']);
    assert.equal(await consultingStatusOf(g), 'notStarted');
    assert.deepEqual(await enrolmentsOf(g, premises), []);
  });

  test('one is marked after 30 days with no visit made or planned in its programme', async () => {
    const g = await server.government();
    const ages = { Lately: 29, Stalled: 30, Planned: 60, Elsewhere: 60 };
    const programmes = { Planned: 'cleaning', Elsewhere: 'organising' };
    for (const [name, age] of Object.entries(ages)) {
      const { premises } = await g.addPremises({ name });
      await recordSession(g, { premises, date: daysAgo(g, age) });
      if (programmes[name])
        await makeAppointment(g, { premisesId: premises.id, programme: programmes[name] });
    }
    await enrol(g);
    assert.deepEqual(await namesIn(g, 'stalled=true'), ['Elsewhere', 'Stalled']);
    const { unenrolled, ...counts } = (await g.officer.get('/api/enrolment-tasks')).body;
    assert.deepEqual(counts, { applied: 0, enrolled: 5, stalled: 2 });
    assert.deepEqual(
      unenrolled.map((one) => one.premisesName),
      ['Elsewhere'],
    );
  });

  test("the year's figures compare like with like, and count a premises once", async () => {
    const g = await server.government({ premises: { designation: 'none' } });
    const report = (day, type, general) => makeReport(g, { type, general, at: `${day}T03:00:00Z` });
    await report('2026-01-05', 'consulting', 40);
    await report('2026-03-01', 'consulting', 62);
    await voidRecord(g.lead, await report('2026-03-25', 'consulting', 10));
    await report('2026-03-20', 'consulting', 84.5);
    await report('2026-03-28', 'self', 100);
    const { enrolmentId } = await recordSession(g, { date: '2026-03-01' });
    await recordSession(g, { date: '2026-03-30', final: true });
    await recordSession(g, { date: '2026-03-15', programme: 'organising' });
    const { premises } = await g.addPremises();
    await withdraw(g, await enrol(g, { premises, year: 2026 }));
    await enrol(g, { premises, year: 2025 });
    await apply(g, { programme: 'foodPoisoning' });
    const designation = { designation: 'designated', reason: 'Passed' };
    await g.officer.put(`/api/premises/${g.premises.id}/designation`, designation);

    const { years, total } = (await g.officer.get('/api/enrolment-figures?year=2026')).body;
    assert.deepEqual(years, [2026, 2025]);
    assert.deepEqual(total, {
      ...{ enrolled: 3, underWay: 1, completed: 1, withdrawn: 1, designated: 1 },
      ...{ scored: 1, firstAverage: 62, lastAverage: 84.5, averageChange: 22.5 },
    });
    const { scores } = (await g.operator.get(`/api/enrolments/${enrolmentId}`)).body;
    assert.deepEqual([scores.first.total, scores.last.total], [62, 84.5]);
  });
});
