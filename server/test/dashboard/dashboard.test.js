import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine } from '../support/engines.js';
import { makeReport } from '../support/reports.js';

const daysAgo = (count) => new Date(Date.now() - count * 86_400_000).toISOString();
const dashboardOf = async (g) => (await g.officer.get('/api/dashboard')).body;

onEachEngine('the dashboard', (server) => {
  test('premises are counted by consulting status, and no reports give no average', async () => {
    const g = await server.government();
    await g.addPremises({ designation: 'none' });
    await server.db
      .updateTable('premises')
      .set({ consultingStatus: 'inProgress' })
      .where('id', '=', g.premises.id)
      .execute();
    const figures = await dashboardOf(g);
    assert.deepEqual(figures.consultingStatus, { notStarted: 1, inProgress: 1, completed: 0 });
    assert.deepEqual([figures.premisesCount, figures.dueCount], [2, 1]);
    assert.deepEqual([figures.averageTotal, figures.reportCount], [null, 0]);
  });

  test("the average is of this government's last 90 days, as its list is", async () => {
    const g = await server.government();
    await makeReport(await server.government(), { general: 5 });
    await makeReport(g, { general: 10, at: daysAgo(91) });
    await makeReport(g, { general: 70.5, at: daysAgo(88) });
    await makeReport(g, { type: 'followUp', general: 90 });
    const { averageTotal, reportCount, averageFrom } = await dashboardOf(g);
    assert.deepEqual([averageTotal, reportCount], [80.25, 2]);
    assert.equal((await g.officer.get(`/api/reports?from=${averageFrom}`)).body.items.length, 2);
  });

  test('a premises is ineligible by its latest report or its latest evaluation', async () => {
    const g = await server.government();
    const names = async () => (await dashboardOf(g)).ineligible.map(({ name }) => name);
    await makeReport(g, { general: 60, at: daysAgo(5) });
    assert.deepEqual(await names(), [g.premises.name]);
    await makeReport(g, { general: 90, at: daysAgo(4) });
    assert.deepEqual(await names(), []);
    await makeReport(g, { type: 'followUp', general: 60, at: daysAgo(3) });
    await makeReport(g, { general: 98, at: daysAgo(2) });
    assert.deepEqual(await names(), [g.premises.name]);
    await makeReport(g, { type: 'followUp', general: 85, at: daysAgo(1) });
    assert.equal((await dashboardOf(g)).ineligibleCount, 0);
  });
});
