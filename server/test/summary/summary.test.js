import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { seedGovernment } from '../../../bench/support/seed.js';
import { addDays } from '../../../rules/calendar.js';
import { FIGURES } from '../../../rules/summary/figures.js';
import { rebuildStandings } from '../../standing/store.js';
import { onEachEngine } from '../support/engines.js';
import { everyPage } from '../support/everyPage.js';
import { makeReport } from '../support/reports.js';
import { expectedSummary } from './expected.js';
import { CATEGORIES, monthsAgo, NEIGHBOURHOODS, randomDistrict } from './randomDistrict.js';

const PERIOD = { from: monthsAgo(5), to: addDays(monthsAgo(2), -1) };

const NARROWINGS = [
  {},
  PERIOD,
  { from: monthsAgo(3), type: 'self' },
  { ...PERIOD, type: 'followUp', category: CATEGORIES[0] },
  { type: 'consulting' },
  { to: monthsAgo(3), neighbourhood: NEIGHBOURHOODS[0] },
  { neighbourhood: 'Nowhere' },
];

const urlOf = (path, query) => `/api/summary${path}?${new URLSearchParams(query)}`;

const summaryOf = async (g, filters = {}) => (await g.officer.get(urlOf('', filters))).body;

const NOT_IDS = ['bands', 'months', 'neighbourhoods', 'items'];

/** With each list of ids as its length, and without the items' titles. */
const asFigures = (summary) =>
  JSON.parse(JSON.stringify(summary), (name, value) => {
    if (name === 'titles') return undefined;
    return Array.isArray(value) && !NOT_IDS.includes(name) ? value.length : value;
  });

/** `[the list's query, the ids that it should hold]` for every figure. */
function listsBehind(expected) {
  const named = (figures, query) =>
    FIGURES.filter((figure) => figure in figures).map((figure) => [
      { figure, ...query },
      figures[figure],
    ]);
  const keyed = (figure, rows, key, ids) =>
    rows.map((row) => [{ figure, key: row[key] }, row[ids]]);
  const { selfComparison } = expected;
  return [
    ...named({ ...expected.district, ...selfComparison, ...expected.corrections }),
    ...named({ reports: expected.reportCount }),
    ...expected.neighbourhoods.flatMap(({ name, ...place }) =>
      named(place, name ? { neighbourhood: name } : { unplaced: true }),
    ),
    ...keyed('verdict', Object.entries(expected.verdicts), 0, 1),
    ...keyed('band', expected.bands, 'floor', 'count'),
    ...keyed('month', expected.months, 'month', 'reports'),
    ...keyed('short', expected.items, 'itemCode', 'short'),
    ...keyed('overrated', selfComparison.items, 'itemCode', 'overrated'),
  ];
}

onEachEngine('the area summary', (server) => {
  for (const [seed, timeZone] of [
    [20, 'Asia/Seoul'],
    [21, 'America/Los_Angeles'],
  ]) {
    describe(`a random district in ${timeZone}`, () => {
      let district;
      before(async () => {
        district = await randomDistrict(server, { seed, timeZone });
      });

      test('every figure is what the answers add up to', async () => {
        for (const filters of NARROWINGS) {
          assert.deepEqual(
            asFigures(await summaryOf(district.g, filters)),
            asFigures(expectedSummary(district, filters)),
          );
        }
      });

      test("every figure's list holds exactly what it counts", async () => {
        const { officer } = district.g;
        const metWithEntries = new Set();
        for (const filters of [{}, NARROWINGS[3]]) {
          for (const [choice, ids] of listsBehind(expectedSummary(district, filters))) {
            const url = urlOf('/list', { ...filters, ...choice, limit: 7 });
            const listed = (await everyPage(officer, url)).map(({ id }) => id);
            assert.deepEqual(listed.sort(), ids, url);
            assert.equal((await officer.get(url)).body.total, ids.length, url);
            if (ids.length > 0) metWithEntries.add(choice.figure);
          }
        }
        assert.deepEqual([...metWithEntries].sort(), [...FIGURES].sort());
      });
    });
  }

  test('a district read in several parts agrees with the Reports list and the replay', async () => {
    const g = await server.government();
    await seedGovernment(server.db, g, { premises: 300, reports: 450 });
    const sortedIds = async (url) => (await everyPage(g.officer, url)).map(({ id }) => id).sort();
    const reports = await sortedIds('/api/reports?openOnly=true&limit=500');
    const { reportCount, district } = await summaryOf(g);
    assert.equal(reportCount, reports.length);
    assert.deepEqual(await sortedIds(urlOf('/list', { figure: 'reports', limit: 101 })), reports);
    const { body: dashboard } = await g.officer.get('/api/dashboard');
    assert.equal(district.premises, dashboard.premisesCount);
    const { months } = await summaryOf(g, { from: dashboard.averageFrom });
    const sum = months.reduce((all, month) => all + month.averageTotal * month.reports, 0);
    assert.ok(Math.abs(sum - dashboard.averageTotal * dashboard.reportCount) < 1e-6);
    assert.equal((await rebuildStandings(server.db)).changed, 0);
  });

  test("of two reports of one instant the worse counts, as in the premises' standing", async () => {
    const g = await server.government();
    const at = new Date().toISOString();
    for (const general of [90, 70, 95]) await makeReport(g, { general, at });
    const { lastTotal } = (await g.officer.get(`/api/premises/${g.premises.id}`)).body;
    assert.deepEqual([(await summaryOf(g)).district.averageTotal, lastTotal], [70, 70]);
  });

  test('an item is worded as in the newest version that was used', async () => {
    const g = await server.government();
    await makeReport(g, { basic: { B01: 'noncompliant' } });
    const items = g.template.items.map((item) =>
      item.code === 'B01' ? { ...item, title: 'Reworded', translations: null } : item,
    );
    const { body: template } = await g.lead.post('/api/admin/templates', { items });
    await makeReport({ ...g, ...(await g.addPremises()) }, { template });
    assert.deepEqual((await summaryOf(g)).items[0], {
      ...{ itemCode: 'B01', titles: { en: 'Reworded', ko: 'Reworded' } },
      ...{ assessed: 2, short: 1 },
    });
  });

  test("the categories to choose from are the government's own", async () => {
    const [g] = [
      await server.government(),
      await server.government({ premises: { category: 'Bar' } }),
    ];
    await g.addPremises({ category: 'Bakery' });
    await g.addPremises({ category: 'Bakery' });
    const { body } = await g.officer.get('/api/summary/categories');
    assert.deepEqual(body.items, ['Bakery', 'Korean']);
  });

  test('a question that makes no sense is refused, naming its field', async () => {
    const g = await server.government();
    const refused = {
      to: urlOf('', { from: '2026-03-02', to: '2026-03-01' }),
      from: urlOf('', { from: '2026-02-30' }),
      figure: urlOf('/list', { figure: 'constructor' }),
      key: urlOf('/list', { figure: 'short' }),
      cursor: urlOf('/list', { figure: 'premises', cursor: 'nonsense' }),
    };
    for (const [name, url] of Object.entries(refused)) {
      const { status, body } = await g.officer.get(url);
      assert.deepEqual([status, Object.keys(body.fields)], [400, [name]]);
    }
  });
});
