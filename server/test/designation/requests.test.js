import assert from 'node:assert/strict';
import { test } from 'node:test';
import { designationNews } from '../../../rules/designation/requests.js';
import { registerDesignation } from '../../designation/decide.js';
import { rebuildStandings } from '../../standing/store.js';
import { applyForDesignation, dayIn, decide, endingDesignation } from '../support/designation.js';
import { onEachEngine } from '../support/engines.js';
import { makeReport } from '../support/reports.js';

const UNDESIGNATED = { premises: { designation: 'none' } };
const YEAR = dayIn(0).slice(0, 4);

const premisesOf = async (g) => (await g.operator.get(`/api/premises/${g.premises.id}`)).body;
const requestOf = async (g) => (await premisesOf(g)).designationRequest;
const newsOf = async (g, days = 0) => designationNews(await premisesOf(g), dayIn(days));
const waiting = async (g) => (await g.officer.get('/api/designation-requests')).body.items;
const tryApplying = (g) =>
  g.operator.post(`/api/premises/${g.premises.id}/designation-requests`, {});
const decline = (g, { id }, reason) =>
  g.officer.post(`/api/designation-requests/${id}/decline`, { reason });
const certificate = (g) => g.operator.post(`/api/premises/${g.premises.id}/certificate`, {});

onEachEngine('requests for designation', (server) => {
  async function withRequest() {
    const g = await server.government(UNDESIGNATED);
    await makeReport(g, { general: 90 });
    return [g, await applyForDesignation(g, 'We are ready.')];
  }

  test('it takes an eligible result since any revocation, or a term that is ending', async () => {
    const g = await server.government();
    await makeReport(g, { general: 90 });
    assert.equal((await tryApplying(g)).body.error, 'cannotApply');
    await decide(g, { designation: 'revoked' });
    assert.equal((await tryApplying(g)).body.error, 'cannotApply');
    await makeReport(g, { general: 70 });
    assert.equal((await tryApplying(g)).body.error, 'cannotApply');
    await makeReport(g, { general: 85 });
    assert.equal(await newsOf(g), 'result');
    assert.equal((await applyForDesignation(g)).status, 'waiting');
  });

  test('many taps make one request, which waits under Today until it is granted', async () => {
    const [g, request] = await withRequest();
    await Promise.all([1, 2, 3].map(() => tryApplying(g)));
    assert.deepEqual(
      (await waiting(g)).map(({ id, note }) => [id, note]),
      [[request.id, 'We are ready.']],
    );
    const tasks = async () => (await g.officer.get('/api/today')).body.tasks.mine;
    const task = (await tasks()).find(({ kind }) => kind === 'designationRequests');
    assert.equal(task.items[0].premisesId, g.premises.id);

    await decide(g, { reason: 'Seen on site' });
    const { status, answeredBy } = await requestOf(g);
    assert.deepEqual([status, answeredBy], ['granted', 'Field Officer']);
    assert.ok(!(await tasks()).some(({ kind }) => kind === 'designationRequests'));
    assert.deepEqual([await newsOf(g), await newsOf(g, 16)], ['granted', null]);
    assert.equal((await decline(g, request, 'Too late')).body.error, 'requestEnded');

    await decide(g, { designation: 'revoked' });
    assert.deepEqual([(await requestOf(g)).status, await newsOf(g)], ['granted', null]);
  });

  test('a refusal needs a reason, can be sent twice, and Home then waits for a new result', async () => {
    const [g, request] = await withRequest();
    assert.deepEqual((await decline(g, request, ' ')).body.fields, { reason: 'required' });
    await decline(g, request, 'Greasy hood');
    assert.equal((await decline(g, request, 'Greasy hood')).status, 200);
    const { status, reason } = await requestOf(g);
    assert.deepEqual([status, reason, await waiting(g)], ['declined', 'Greasy hood', []]);
    assert.deepEqual([await newsOf(g), await newsOf(g, 16)], ['declined', null]);
    await makeReport(g, { general: 95 });
    assert.equal(await newsOf(g), 'result');
    assert.notEqual((await applyForDesignation(g)).id, request.id);
  });

  test('one for renewal outlasts Keep, and is answered by a renewal or a revocation', async () => {
    for (const [decision, outcome] of [
      [{ act: 'renew' }, 'granted'],
      [{ designation: 'revoked' }, 'declined'],
    ]) {
      const g = await server.government();
      await endingDesignation(g);
      assert.equal((await applyForDesignation(g)).isRenewal, true);
      await decide(g, { act: 'keep', reason: 'Until the visit' });
      assert.equal((await requestOf(g)).status, 'waiting');
      await decide(g, decision);
      assert.equal((await requestOf(g)).status, outcome);
    }
  });

  test('it also ends by withdrawal, by a designation entered from paper, and by closing', async () => {
    const endings = [
      (g, { id }) => g.operator.post(`/api/designation-requests/${id}/withdraw`),
      (g) => registerDesignation(server.db, g.lead.user, g.premises, { designation: 'designated' }),
      async (g) => {
        for (const closedOn of [dayIn(0), null]) {
          await g.lead.patch(`/api/admin/premises/${g.premises.id}`, { closedOn });
        }
      },
    ];
    const outcomes = [];
    for (const end of endings) {
      const [g, request] = await withRequest();
      await end(g, request);
      assert.deepEqual(await waiting(g), []);
      const { body } = await g.officer.get(`/api/premises/${g.premises.id}`);
      outcomes.push(body.designationRequest.status);
    }
    assert.deepEqual(outcomes, ['withdrawn', 'granted', 'closed']);
  });

  test('numbers follow those on paper, are never given twice, and outlast a renewal', async () => {
    const term = { validUntil: dayIn(5), designationNo: `${YEAR}-41` };
    const g = await server.government({ premises: term });
    const others = [];
    while (others.length < 3) others.push(await g.addPremises({ designation: 'none' }));
    const replies = await Promise.all(others.map(({ premises }) => decide(g, { premises })));
    assert.deepEqual(
      replies.map(({ body }) => body.designationNo).sort(),
      ['042', '043', '044'].map((serial) => `${YEAR}-${serial}`),
    );
    assert.equal((await decide(g, { act: 'renew' })).body.designationNo, term.designationNo);
    const { premises } = others[0];
    await decide(g, { premises, designation: 'revoked' });
    assert.equal((await decide(g, { premises })).body.designationNo, `${YEAR}-045`);
    const elsewhere = await server.government(UNDESIGNATED);
    assert.equal((await decide(elsewhere)).body.designationNo, `${YEAR}-001`);
  });

  test('a designation with no number gets one with its first certificate, and keeps it', async () => {
    const g = await server.government();
    const before = await premisesOf(g);
    assert.equal(before.designationNo, null);
    const printed = await Promise.all([certificate(g), certificate(g)]);
    assert.deepEqual(
      printed.map(({ body }) => body.designationNo),
      [`${YEAR}-001`, `${YEAR}-001`],
    );
    await rebuildStandings(server.db);
    const after = await premisesOf(g);
    assert.equal(after.designationNo, `${YEAR}-001`);
    assert.equal(after.designationDecidedAt, before.designationDecidedAt);
  });

  test('a certificate has only known dates, and is refused once expired or revoked', async () => {
    const g = await server.government({ premises: { validUntil: dayIn(0), designationNo: 'A-7' } });
    const printed = async () => {
      const { designationNo, designatedFrom, validUntil } = (await certificate(g)).body;
      return [designationNo, designatedFrom, validUntil];
    };
    assert.deepEqual(await printed(), ['A-7', null, dayIn(0)]);
    const premises = server.db.updateTable('premises').where('id', '=', g.premises.id);
    await premises.set({ termAssumed: 1 }).execute();
    assert.deepEqual(await printed(), ['A-7', null, null]);
    await decide(g, { act: 'keep', validUntil: dayIn(-1) });
    assert.equal((await certificate(g)).body.error, 'noCertificate');
    await decide(g, { act: 'renew' });
    assert.equal((await certificate(g)).status, 200);
    await decide(g, { designation: 'revoked' });
    assert.equal((await certificate(g)).body.error, 'noCertificate');
  });
});
