import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inDays, makeAppointment } from '../support/appointments.js';
import { onEachEngine } from '../support/engines.js';
import { everyPage } from '../support/everyPage.js';
import { makeReport } from '../support/reports.js';
import { dayFromToday, planVisit } from '../support/visits.js';

const add = async (g, name, profile) => ({ ...g, ...(await g.addPremises({ name, ...profile })) });
const evaluate = (place, days, options) =>
  makeReport(place, { type: 'followUp', at: inDays(days), ...options });
const overdue = (g) => ({
  basic: { B01: 'correction' },
  extras: { B01: { correctBy: dayFromToday(g, -1) } },
});

onEachEngine('an officer’s day', (server) => {
  test('Due has failures and overdue corrections first, then low scores, then long waits', async () => {
    const g = await server.government({ premises: { name: 'Never scored' } });
    await evaluate(await add(g, 'High, shorter wait'), -380, { general: 95 });
    await evaluate(await add(g, 'High, longer wait'), -500, { general: 95 });
    const flattering = await add(g, 'Low, with a fine self-assessment');
    await evaluate(flattering, -370, { general: 81.5 });
    await makeReport(flattering);
    await evaluate(await add(g, 'Overdue'), -20, overdue(g));
    await evaluate(await add(g, 'Failed'), -2, { general: 60 });
    await evaluate(await add(g, 'Passed lately'), -2, { general: 80 });
    const due = await everyPage(g.officer, '/api/premises?view=due&limit=2');
    assert.deepEqual(
      due.map(({ name }) => name),
      [
        ...['Failed', 'Overdue', 'Low, with a fine self-assessment'],
        ...['High, longer wait', 'High, shorter wait', 'Never scored'],
      ],
    );
  });

  test('the ineligible are worst first, each since the first of its run of failures', async () => {
    const g = await server.government();
    await makeReport(await add(g, 'By its own word'), { general: 20 });
    await evaluate(g, -40, { general: 50 });
    await evaluate(g, -30);
    const first = await evaluate(g, -20, { general: 70 });
    await makeReport(g, { at: inDays(-15) });
    const { id: reportId } = await evaluate(g, -10, { basic: { B01: 'noncompliant' } });
    const { ineligible } = (await g.officer.get('/api/dashboard')).body;
    assert.deepEqual(ineligible[0].ineligibility, {
      ...{ reportId, type: 'followUp', total: 100, basicFailures: 1 },
      since: first.submittedAt,
    });
    assert.equal(ineligible[1].ineligibility.type, 'self');
  });

  test('my tasks are those in my charge or no one’s, and only a lead is asked to void', async () => {
    const g = await server.government();
    const report = await evaluate(g, -1, { general: 60 });
    await evaluate(await add(g, 'A colleague’s', { officerId: g.lead.user.id }), -9, {
      general: 60,
      ...overdue(g),
    });
    await g.officer.post(`/api/reports/${report.id}/void-request`, { reason: 'Wrong premises' });
    await planVisit(g);
    await makeAppointment(g, { startsAt: inDays(1) });
    await makeAppointment(g, { startsAt: inDays(20) });

    const counts = (tasks) => Object.fromEntries(tasks.map(({ kind, count }) => [kind, count]));
    const { tasks, appointments } = (await g.officer.get('/api/today')).body;
    assert.deepEqual(counts(tasks.mine), { toDecide: 1 });
    assert.deepEqual(counts(tasks.everyone), { overdue: 1, toDecide: 2, toRevisit: 1 });
    assert.equal(appointments.length, 1);
    assert.equal(counts((await g.lead.get('/api/today')).body.tasks.mine).voidRequests, 1);
    const mine = await g.officer.get(`/api/premises?view=toDecide&forOfficer=${g.officer.user.id}`);
    assert.equal(mine.body.total, 1);
  });
});
