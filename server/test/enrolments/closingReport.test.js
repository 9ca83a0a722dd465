import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordSession } from '../support/consulting.js';
import { onEachEngine } from '../support/engines.js';
import { makeReport } from '../support/reports.js';
import { voidRecord } from '../support/voids.js';

const thing = (id, more) => ({ id, text: id, ...more });

onEachEngine('the closing report', (server) => {
  test('holds its own round’s visits, things and scores, while that round is completed', async () => {
    const g = await server.government();
    const scored = (general, day) =>
      makeReport(g, { type: 'consulting', general, at: `${day}T03:00:00.000Z` });
    await scored(68, '2026-03-01');
    const first = await recordSession(g, { thingsToDo: ['a', 'b', 'c'].map((id) => thing(id)) });
    const read = () => g.operator.get(`/api/enrolments/${first.enrolmentId}/closing-report`);
    assert.equal((await read()).status, 404);

    await g.operator.put(`/api/premises/${g.premises.id}/ticks`, { key: 'thing:a', ticked: true });
    await scored(86, '2026-03-20');
    const thingsToDo = [thing('b', { carried: true, state: 'done' })];
    const last = await recordSession(g, { date: '2026-03-20', final: true, thingsToDo });
    const next = await recordSession(g, { date: '2026-06-01', thingsToDo: [thing('later')] });
    const { visits, things, scores } = (await read()).body;
    assert.deepEqual(
      visits.map(({ id }) => id),
      [first.id, last.id],
    );
    assert.deepEqual(
      things.map(({ id, status }) => `${id} ${status}`),
      ['a ticked', 'b done', 'c open'],
    );
    assert.deepEqual([scores.first.total, scores.last.total], [68, 86]);

    for (const record of [next, last]) await voidRecord(g.officer, record);
    assert.equal((await read()).status, 404);
  });
});
