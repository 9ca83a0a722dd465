import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRepeat } from '../../../rules/corrections/repeats.js';
import { inDays } from '../support/appointments.js';
import { correctionsOf, moveCorrection, raiseCorrection } from '../support/corrections.js';
import { onEachEngine } from '../support/engines.js';
import { makeReport } from '../support/reports.js';
import { voidRecord } from '../support/voids.js';

const repeatsIn = async (g, { id }) => (await g.operator.get(`/api/reports/${id}`)).body.repeats;
const marks = async (g) => (await correctionsOf(g)).map((correction) => correction.isRepeat);

async function wouldRepeat(g, itemCode) {
  const { body } = await g.officer.get(`/api/premises/${g.premises.id}/findings`);
  return isRepeat(body.verified, itemCode);
}

onEachEngine('repeat findings', (server) => {
  test('are those that come back once verified, and not those still open', async () => {
    const g = await server.government();
    await raiseCorrection(g, { at: inDays(-20) });
    const stillOpen = await raiseCorrection(g, { at: inDays(-10) });
    assert.equal(await wouldRepeat(g, 'B01'), false);

    await moveCorrection(g.officer, stillOpen.correction, 'verified');
    assert.deepEqual([await wouldRepeat(g, 'B01'), await wouldRepeat(g, 'B02')], [true, false]);
    const basic = { B01: 'correction', B02: 'correction' };
    const back = await makeReport(g, { type: 'followUp', basic });
    assert.deepEqual(await repeatsIn(g, back), ['B01']);
    assert.deepEqual(await repeatsIn(g, stillOpen.report), []);
    const marked = (await correctionsOf(g)).filter((correction) => correction.isRepeat);
    assert.deepEqual(
      marked.map(({ itemCode, status }) => [itemCode, status]),
      [['B01', 'open']],
    );
  });

  test('count a fix on site, but not against its own report, nor once that is voided', async () => {
    const g = await server.government();
    const first = await raiseCorrection(g, { at: inDays(-9), answer: { correctedOnSite: true } });
    const second = await raiseCorrection(g);
    assert.deepEqual(await repeatsIn(g, first.report), []);
    assert.deepEqual(await marks(g), [true, false]);

    await voidRecord(g.lead, first.report);
    assert.deepEqual([await repeatsIn(g, second.report), await marks(g)], [[], [false]]);
  });
});
