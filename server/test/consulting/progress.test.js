import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inDays, makeAppointment } from '../support/appointments.js';
import { recordSession } from '../support/consulting.js';
import { onEachEngine } from '../support/engines.js';
import { everyPage } from '../support/everyPage.js';
import { makeReport } from '../support/reports.js';

onEachEngine('consulting progress', (server) => {
  test('the status of a premises follows the latest visit of each programme', async () => {
    const g = await server.government();
    const statusAfter = async (visit) => {
      await recordSession(g, visit);
      return (await g.operator.get(`/api/premises/${g.premises.id}`)).body.consultingStatus;
    };
    assert.equal(await statusAfter({ date: '2026-03-02' }), 'inProgress');
    const last = { id: `last-${g.id}`, date: '2026-03-09', final: true };
    assert.equal(await statusAfter(last), 'completed');
    assert.equal(await statusAfter({ date: '2026-03-05' }), 'completed');
    assert.equal(await statusAfter({ ...last, programme: 'organising' }), 'inProgress');
  });

  test('each programme has its visits in order, and the last one’s advice', async () => {
    const g = await server.government();
    await recordSession(g, { date: '2026-03-08', step: 'improvement', recommendations: 'Later' });
    await recordSession(g, { date: '2026-03-01', recommendations: 'Earlier' });
    const { body } = await g.operator.get(`/api/premises/${g.premises.id}/programmes`);
    assert.deepEqual(
      body.programmes.map(({ programme, status, visits, recommendations }) => [
        programme,
        status,
        visits.map(({ step }) => step).join(),
        recommendations,
      ]),
      [
        ['designation', 'notStarted', '', ''],
        ['cleaning', 'inProgress', 'diagnosis,improvement', 'Later'],
        ['organising', 'notStarted', '', ''],
        ['foodPoisoning', 'notStarted', '', ''],
      ],
    );
  });

  test('the list holds every premises with a record or a planned visit', async () => {
    const g = await server.government({ premises: { name: 'A' } });
    const [b, c] = [await g.addPremises({ name: 'B' }), await g.addPremises({ name: 'C' })];
    await g.addPremises({ name: 'Untouched' });
    await recordSession(g);
    await recordSession(g, { premises: b.premises, final: true });
    const later = await makeAppointment(g, { premisesId: c.premises.id, startsAt: inDays(9) });
    const sooner = await makeAppointment(g, { premisesId: c.premises.id, startsAt: inDays(2) });
    await makeAppointment(g, { status: 'cancelled' });

    const rows = async (actor, query = '') =>
      (await everyPage(actor, `/api/consulting-progress?limit=2${query}`)).map((row) => [
        row.name,
        row.programmes.map(({ status }) => status),
        row.appointments.map(({ id }) => id),
      ]);
    assert.deepEqual(await rows(g.officer), [
      ['A', ['inProgress'], []],
      ['B', ['completed'], []],
      ['C', [], [sooner.id, later.id]],
    ]);
    assert.deepEqual(await rows(g.officer, '&status=completed'), [['B', ['completed'], []]]);
    assert.deepEqual(await rows(g.operator), [['A', ['inProgress'], []]]);
  });

  test('history is one timeline by the government’s days, at any page size', async () => {
    const g = await server.government();
    const oldestFirst = [
      await recordSession(g, { date: '2026-02-27' }),
      await makeReport(g, { at: '2026-02-28T16:00:00Z' }),
      await recordSession(g, { date: '2026-03-01', updatedAt: '2026-03-01T02:00:00Z' }),
      await makeReport(g, { at: '2026-03-01T05:00:00Z' }),
      await recordSession(g, { date: '2026-03-04' }),
    ];
    for (const limit of [1, 2, 5]) {
      const url = `/api/premises/${g.premises.id}/history?limit=${limit}`;
      const entries = (await everyPage(g.operator, url)).reverse();
      assert.deepEqual(
        entries.map(({ id }) => id),
        oldestFirst.map(({ id }) => id),
      );
      assert.equal(entries[1].day, '2026-03-01');
    }
  });

  test('an officer’s work is new until it is read, and the operator’s own never is', async () => {
    const g = await server.government();
    await makeReport(g);
    const evaluation = await makeReport(g, { type: 'followUp' });
    const session = await recordSession(g);
    const unread = async () => {
      const { body } = await g.operator.get(`/api/premises/${g.premises.id}/history`);
      return [body.unread, ...body.items.filter((entry) => entry.unread).map(({ id }) => id)];
    };
    assert.deepEqual(await unread(), [2, evaluation.id, session.id]);
    await g.operator.post(`/api/reports/${evaluation.id}/read`);
    assert.deepEqual(await unread(), [1, session.id]);
    await g.operator.post(`/api/consulting-sessions/${session.id}/read`, { revision: 1 });
    assert.deepEqual(await unread(), [0]);
  });
});
