import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { onEachEngine } from '../support/engines.js';
import { submission, submitPath } from '../support/reports.js';
import { signaturesFor } from '../support/signatures.js';
import { undoVoid, voidRecord } from '../support/voids.js';

const both = ({ operatorSignature, officerSignature }) => [operatorSignature, officerSignature];
const read = async (actor, id) => (await actor.get(`/api/reports/${id}`)).body;

function signedVisit(g, type = 'followUp') {
  const id = randomUUID();
  const body = submission(g, { type, basic: { B01: 'correction' } });
  return { id, body: { ...body, ...signaturesFor({ ...body, id }, g.template.items) } };
}

onEachEngine('signatures', (server) => {
  test('reach the report once, and cannot be replaced afterwards', async () => {
    const g = await server.government();
    const { id, body } = signedVisit(g);
    const send = async (sent) => (await g.officer.post(submitPath(id), sent)).status;
    assert.deepEqual([await send(body), await send(body)], [200, 200]);
    assert.equal(await send({ ...body, operatorSignature: null }), 409);
    assert.deepEqual(both(await read(g.operator, id)), both(body));
  });

  test('of other answers, another assessment or a self-assessment are left out', async () => {
    const g = await server.government();
    const changed = signedVisit(g);
    changed.body.answers[0].note = 'Added afterwards';
    const another = { ...signedVisit(g), id: randomUUID() };
    for (const { id, body } of [changed, another, signedVisit(g, 'self')]) {
      const author = body.type === 'self' ? g.operator : g.officer;
      const send = async () => (await author.post(submitPath(id), body)).status;
      assert.deepEqual([await send(), await send()], [200, 200]);
      assert.deepEqual(both(await read(g.officer, id)), [null, null]);
    }
  });

  test('are refused unless they are small, plain data', async () => {
    const g = await server.government();
    const { id, body } = signedVisit(g);
    for (const wrong of [
      { kind: 'drawn', drawing: 'M0 0 1 1"/><script>' },
      { kind: 'drawn', drawing: `M0 0${' 100 100'.repeat(5000)}` },
      { kind: 'typed', name: ' ' },
      { kind: 'declined' },
    ]) {
      const officerSignature = { ...body.officerSignature, ...wrong };
      const { status } = await g.officer.post(submitPath(id), { ...body, officerSignature });
      assert.equal(status, 400);
    }
  });

  test('are withheld with a voided report, are not copied, and return with it', async () => {
    const g = await server.government();
    const { id, body } = signedVisit(g);
    await g.officer.post(submitPath(id), body);
    await voidRecord(g.lead, { id });
    assert.deepEqual(both(await read(g.operator, id)), [undefined, undefined]);

    const { premises } = await g.addPremises({ name: 'Next door' });
    const target = { id: randomUUID(), premisesId: premises.id };
    assert.deepEqual(both((await g.officer.post(`/api/reports/${id}/copy`, target)).body), [
      null,
      null,
    ]);
    await undoVoid(g.lead, { id });
    assert.deepEqual(both(await read(g.operator, id)), both(body));
  });
});
