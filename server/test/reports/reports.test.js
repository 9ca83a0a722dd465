import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correctionsOf, moveCorrection } from '../support/corrections.js';
import { onEachEngine } from '../support/engines.js';
import { makeReport } from '../support/reports.js';

const onDay = (day) => `2024-03-${String(day).padStart(2, '0')}T03:00:00.000Z`;
const read = async (actor, { id }) => (await actor.get(`/api/reports/${id}`)).body;
const totals = (reports) => reports.map(({ total }) => total);
const totalsFor = async (actor, query) =>
  totals((await actor.get(`/api/reports?${query}`)).body.items);

async function publishWithout(g, code) {
  const items = g.template.items
    .filter((item) => item.code !== code)
    .map((item) => ({ ...item, title: `Reworded ${item.title}` }));
  return (await g.lead.post('/api/admin/templates', { items })).body;
}

onEachEngine('reading reports', (server) => {
  test('a report has every item, with its answer and texts', async () => {
    const g = await server.government();
    const basic = { B01: 'noncompliant', B02: 'correction' };
    const made = await makeReport(g, { basic, extras: { B01: { note: 'Two checks ran out' } } });
    const report = await read(g.officer, made);
    const [noted, unnoted, fine] = report.items;
    assert.equal(report.items.length, g.template.items.length);
    assert.equal(noted.answer.verdict, 'noncompliant');
    assert.equal(noted.actionGuidance, g.template.items[0].actionGuidance);
    assert.deepEqual(
      [noted.violationText, unnoted.violationText, fine.violationText],
      ['Two checks ran out', `Standard not met: ${unnoted.standard}`, null],
    );
    assert.deepEqual(report.corrections, { total: 2, verified: 0, resolved: 0 });
    assert.deepEqual([report.previous, report.comparison, report.trend.length], [null, null, 1]);
  });

  test('an evaluation is compared with the last one, and with the self-assessment', async () => {
    const g = await server.government();
    const found = { B01: 'noncompliant', B02: 'correction', B03: 'correction' };
    const first = await makeReport(g, { type: 'followUp', basic: found, at: onDay(1) });
    const self = await makeReport(g, { general: 99, at: onDay(2) });
    const template = await publishWithout(g, 'B03');
    const basic = { B02: 'correction', B04: 'noncompliant' };
    const made = await makeReport(g, { type: 'followUp', template, basic, at: onDay(3) });

    const { comparison, selfComparison, previous, trend } = await read(g.operator, made);
    const { since, droppedItems, ...changes } = comparison;
    assert.deepEqual(changes, {
      resolved: ['B01'],
      claimed: [],
      stillOpen: ['B02'],
      new: ['B04'],
      noLongerChecked: ['B03'],
    });
    assert.deepEqual([since.id, droppedItems[0].title], [first.id, 'Hygiene training']);
    assert.deepEqual(
      selfComparison.differences.map(({ itemCode }) => itemCode),
      ['B02', 'B04', 'G30'],
    );
    assert.deepEqual([previous.id, previous.change.total], [self.id, 1]);
    assert.deepEqual(totals(trend), [100, 99, 100]);
  });

  test("an operator's word on an officer's finding is a claim until an officer verifies it", async () => {
    const g = await server.government();
    await makeReport(g, { type: 'followUp', basic: { B01: 'noncompliant' }, at: onDay(1) });
    const own = await makeReport(g, {
      basic: { B01: 'correction', B02: 'correction' },
      at: onDay(2),
    });
    const later = await makeReport(g, { at: onDay(3) });
    const changes = async () => {
      const { resolved, claimed } = (await read(g.operator, later)).comparison;
      return { resolved, claimed };
    };
    assert.deepEqual(await changes(), { resolved: ['B02'], claimed: ['B01'] });
    const { corrections } = await read(g.operator, own);
    assert.deepEqual(corrections, { total: 2, verified: 0, resolved: 1 });

    await moveCorrection(g.officer, (await correctionsOf(g, 'current'))[0], 'verified');
    assert.deepEqual(await changes(), { resolved: ['B01', 'B02'], claimed: [] });
    assert.deepEqual((await read(g.operator, own)).mended, [
      { itemCode: 'B01', status: 'verified' },
      { itemCode: 'B02', status: 'resolved' },
    ]);
  });

  test('a report reads the same after a late arrival, a new name and a new checklist', async () => {
    const g = await server.government();
    await makeReport(g, { general: 70, at: onDay(1) });
    const made = await makeReport(g, { type: 'followUp', general: 85, at: onDay(10) });
    const atFirst = await read(g.officer, made);

    const late = await makeReport(g, { type: 'followUp', general: 40, at: onDay(5) });
    await makeReport(g, { general: 50, at: onDay(10) });
    const profile = { name: 'New Name', bizRegNo: '1112233333' };
    assert.equal((await g.lead.patch(`/api/admin/premises/${g.premises.id}`, profile)).status, 200);
    const template = await publishWithout(g, 'B01');
    assert.deepEqual(await read(g.officer, made), { ...atFirst, premisesNameNow: 'New Name' });

    assert.deepEqual(totals((await read(g.officer, late)).trend), [70, 40]);
    const next = await makeReport(g, { template, general: 90, at: onDay(11) });
    assert.deepEqual(totals((await read(g.officer, next)).trend), [70, 40, 85, 50, 90]);
  });

  test('the list is newest first, and filters by premises, type and verdict', async () => {
    const g = await server.government();
    const other = await g.addPremises();
    await makeReport(g, { general: 70, at: onDay(2) });
    await makeReport(g, { type: 'followUp', general: 90, at: onDay(1) });
    const elsewhere = { by: other.operator, premisesId: other.premises.id };
    await makeReport(g, { ...elsewhere, general: 85, basic: { B01: 'correction' }, at: onDay(3) });

    assert.deepEqual(await totalsFor(g.officer, ''), [85, 70, 90]);
    assert.deepEqual(await totalsFor(g.operator, ''), [70, 90]);
    assert.deepEqual(await totalsFor(g.officer, `premisesId=${other.premises.id}`), [85]);
    assert.deepEqual(await totalsFor(g.officer, 'type=followUp'), [90]);
    assert.deepEqual(await totalsFor(g.officer, 'verdict=eligibleAfterCorrection'), [85]);
    assert.deepEqual(await totalsFor(g.officer, 'type=self&verdict=ineligible'), [70]);
    const nextDoor = await g.operator.get(`/api/reports?premisesId=${other.premises.id}`);
    assert.equal(nextDoor.status, 404);
  });

  const DAY_BOUNDS = {
    'Asia/Seoul': ['2024-03-09T15:00:00Z', '2024-03-10T15:00:00Z'],
    // The clocks went forward that day, so it had 23 hours.
    'America/Los_Angeles': ['2024-03-10T08:00:00Z', '2024-03-11T07:00:00Z'],
  };
  for (const [timeZone, bounds] of Object.entries(DAY_BOUNDS)) {
    test(`a date filter means whole days in ${timeZone}`, async () => {
      const g = await server.government({ timeZone });
      const edges = bounds.flatMap((bound) => [Date.parse(bound) - 1, Date.parse(bound)]);
      for (const [general, ms] of edges.entries()) {
        await makeReport(g, { general, at: new Date(ms).toISOString() });
      }
      assert.deepEqual(await totalsFor(g.officer, 'from=2024-03-10&to=2024-03-10'), [2, 1]);
      assert.deepEqual(await totalsFor(g.officer, 'from=2024-03-11'), [3]);
      assert.deepEqual(await totalsFor(g.officer, 'to=2024-03-09'), [0]);
    });
  }

  test('pages neither skip nor repeat reports of the same instant', async () => {
    const g = await server.government();
    for (const general of [1, 2, 3, 4, 5]) await makeReport(g, { general, at: onDay(1) });
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await g.officer.get(`/api/reports?limit=2&cursor=${cursor}`);
      seen.push(...totals(body.items));
      cursor = body.nextCursor;
    }
    assert.deepEqual(seen.sort(), [1, 2, 3, 4, 5]);
  });

  test('a filter that means nothing is refused by name', async () => {
    const g = await server.government();
    const { status, body } = await g.officer.get('/api/reports?from=2024-02-30&verdict=good');
    assert.equal(status, 400);
    assert.deepEqual(body.fields, { from: 'invalidDate', verdict: 'invalidChoice' });
  });
});
