import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rebuildStandings, storeStandings } from '../../standing/store.js';
import { asActor } from '../support/actor.cjs';
import { inDays } from '../support/appointments.js';
import { correctionsOf, moveCorrection, raiseCorrection } from '../support/corrections.js';
import { onEachEngine } from '../support/engines.js';
import { sendTo } from '../support/government.js';
import { makeReport } from '../support/reports.js';
import { voidRecord } from '../support/voids.js';

const DAY_MS = 86_400_000;
const verdict = fc.constantFrom('compliant', 'noncompliant');
const anyReport = fc.record({
  type: fc.constantFrom('self', 'followUp', 'followUp', 'consulting'),
  general: fc.constantFrom(70, 100),
  basic: fc.record({ B01: verdict, B02: verdict }),
  extras: fc.record({ B01: fc.record({ correctedOnSite: fc.constantFrom(false, false, true) }) }),
  day: fc.integer({ min: 1, max: 28 }),
});

const check = (arbitrary, holds, numRuns) =>
  fc.assert(fc.asyncProperty(arbitrary, holds), { seed: 16, numRuns, endOnFailure: true });

const premisesOf = async (g) => (await g.officer.get(`/api/premises/${g.premises.id}`)).body;

const submit = (g, { day, ...said }) =>
  makeReport(g, {
    ...said,
    premisesId: g.premises.id,
    at: new Date(Date.UTC(2024, 2, day)).toISOString(),
  });

// What tells two premises apart, though their histories are the same.
const OWN =
  /^(id|.*Id|bizRegNo|searchKey|createdAt|changedAt|revision|revisedAt|designation(History|DecidedAt))$/;

async function standingShown(g) {
  const key = ({ itemCode, openedAt }) => itemCode + openedAt;
  const corrections = (await correctionsOf(g)).sort((one, other) =>
    key(one).localeCompare(key(other)),
  );
  const shown = JSON.stringify([await premisesOf(g), corrections]);
  return JSON.parse(shown, (name, value) => (OWN.test(name) ? undefined : value));
}

onEachEngine("a premises' standing", (server) => {
  const changedByReplay = (g) =>
    server.db.transaction().execute((trx) => storeStandings(trx, [g.premises.id]));

  async function receive(government, history) {
    const g = { ...government, ...(await government.addPremises()) };
    const reports = [];
    for (const one of history) reports.push(await submit(g, one));
    return { ...g, reports };
  }

  test('is the same in any order of arrival, and after a void is that of the rest', async () => {
    const government = await server.government();
    const histories = fc
      .uniqueArray(anyReport, { selector: ({ day }) => day, minLength: 3, maxLength: 5 })
      .chain((all) =>
        fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
      );
    await check(
      histories,
      async ([history, shuffled]) => {
        const inOrder = await receive(
          government,
          history.toSorted((one, other) => one.day - other.day),
        );
        const jumbled = await receive(government, shuffled);
        assert.deepEqual(await standingShown(jumbled), await standingShown(inOrder));
        await voidRecord(government.lead, jumbled.reports[0]);
        const rest = await receive(government, shuffled.slice(1));
        assert.deepEqual(await standingShown(jumbled), await standingShown(rest));
      },
      15,
    );
  });

  test('is after each report and move what a whole replay gives', async () => {
    const government = await server.government();
    const step = fc.oneof(anyReport, fc.constantFrom('fixed', 'verified', 'open'));
    const steps = fc.array(fc.tuple(step, fc.boolean()), { minLength: 6, maxLength: 10 });
    await check(
      steps,
      async (history) => {
        const g = await receive(government, []);
        for (const [one, isLate] of history) {
          const [correction] = await correctionsOf(g);
          if (one.type) {
            const { day, ...said } = one;
            await (isLate ? submit(g, one) : makeReport(g, said));
          } else if (correction) {
            const { status } = await moveCorrection(
              one === 'fixed' ? g.operator : g.officer,
              correction,
              one,
            );
            assert.ok([200, 409].includes(status));
          }
          assert.equal(await changedByReplay(g), 0);
        }
      },
      15,
    );
  });

  test('keeps the id of a correction through late arrivals', async () => {
    const g = await server.government();
    const { correction } = await raiseCorrection(g, { at: inDays(-1) });
    await raiseCorrection(g, { at: inDays(-3) });
    await makeReport(g, { type: 'followUp', at: inDays(-2) });
    const [open, verified] = await correctionsOf(g);
    assert.deepEqual([open.id, open.status, verified.status], [correction.id, 'open', 'verified']);
  });

  test('shows a failure that came after a pass received by a clock a month ahead', async (t) => {
    const g = await server.government();
    const now = Date.now();
    const setClock = async (days) => {
      t.mock.timers.setTime(now + days * DAY_MS);
      const { loginId, password } = g.officer;
      const { accessToken } = (await server.anonymous.post('/auth/login', { loginId, password }))
        .body;
      g.officer = asActor({ loginId, password, accessToken }, sendTo(server.app));
    };
    t.mock.timers.enable({ apis: ['Date'], now });
    await setClock(30);
    const passed = await makeReport(g, { type: 'followUp' });
    await setClock(0);
    const { report, correction } = await raiseCorrection(g);
    assert.equal(correction.status, 'open');
    assert.equal((await g.officer.get(`/api/reports/${report.id}`)).body.previous.id, passed.id);

    await setClock(60);
    await makeReport(g, { type: 'consulting', at: inDays(-61) });
    const { lastReportId, decisionAwaited, openCorrections } = await premisesOf(g);
    assert.deepEqual([lastReportId, decisionAwaited, openCorrections], [report.id, true, 1]);
    assert.equal(await changedByReplay(g), 0);
  });

  test('is rebuilt where it was damaged, and nowhere else', async () => {
    const g = await server.government();
    await raiseCorrection(g);
    const before = await standingShown(g);
    const { db } = server;
    await db
      .updateTable('premises')
      .set({ lastTotal: 3 })
      .where('id', '=', g.premises.id)
      .execute();
    await db
      .updateTable('corrections')
      .set({ status: 'verified' })
      .where('premisesId', '=', g.premises.id)
      .execute();
    assert.equal((await rebuildStandings(db)).changed, 1);
    assert.deepEqual(await standingShown(g), before);
    assert.equal((await rebuildStandings(db)).changed, 0);
  });
});
