import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine } from '../support/engines.js';

const publish = ({ lead }, items, more) => lead.post('/api/admin/templates', { items, ...more });
const edited = (items, code, changes) =>
  items.map((item) => (item.code === code ? { ...item, ...changes } : item));

onEachEngine('checklist versions', (server) => {
  test('publishing adds a version to one government, and earlier ones stay whole', async () => {
    const [g, other] = [await server.government(), await server.government()];
    const items = edited(g.template.items, 'B01', { title: 'Health certificates' }).reverse();
    assert.equal((await publish(g, items)).body.version, 2);
    assert.deepEqual((await g.operator.get('/api/templates/current')).body.items, items);
    assert.deepEqual((await g.operator.get('/api/templates/1')).body, g.template);
    assert.equal((await other.lead.get('/api/templates/current')).body.version, 1);
    assert.equal((await other.lead.get('/api/templates/2')).status, 404);
  });

  test('a refusal names its cause, and publishes nothing', async () => {
    const g = await server.government();
    const refusal = async (code, changes) => {
      const { status, body } = await publish(g, edited(g.template.items, code, changes));
      assert.equal(status, 400);
      return body.message;
    };
    assert.match(await refusal('G14', { maxScore: 9 }), /sum to 100, not 99/);
    assert.match(await refusal('B02', { code: 'b01' }), /b01 is repeated/);
    assert.match(await refusal('C01', { maxScore: 0 }), /C01 needs a maximum/);
    assert.match(await refusal('C01', { maxScore: 2.5 }), /invalid max score/);
    assert.match(await refusal('B01', { title: ' ' }), /title: required/);
    assert.equal((await g.lead.get('/api/templates/current')).body.version, 1);
  });

  test('a retired code is never reused, however many versions later', async () => {
    const g = await server.government();
    const shorter = g.template.items.filter((item) => item.code !== 'B01');
    await publish(g, shorter);
    assert.deepEqual((await publish(g, shorter)).body.retiredCodes, ['B01']);
    const { body } = await publish(g, g.template.items);
    assert.deepEqual(body.fields, { 'items.0.code': 'retiredItemCode' });
  });

  test('of two edits of one version, the second is told of the first', async () => {
    const g = await server.government();
    const edit = () => publish(g, g.template.items, { basedOnVersion: 1 });
    const [won, lost] = (await Promise.all([edit(), edit()])).sort((a, b) => a.status - b.status);
    assert.deepEqual([lost.status, lost.body.error], [409, 'staleTemplate']);
    assert.deepEqual(lost.body.current, won.body);
  });
});
