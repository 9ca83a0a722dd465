import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine } from '../support/engines.js';
import { imported, listed, named, sample } from '../support/imports.js';
import { makeReport } from '../support/reports.js';

const numberPath = ({ id }) => `/api/premises/${id}/registration-number`;
const UNNUMBERED = { premises: { bizRegNo: null, category: null } };

onEachEngine('what the register adds to a premises', (server) => {
  test('an owner fills a blank registration number, and only an officer changes it', async () => {
    const g = await server.government(UNNUMBERED);
    assert.ok((await makeReport(g)).id, 'it can be assessed without one');
    const enter = (who, bizRegNo) => who.put(numberPath(g.premises), { bizRegNo });
    assert.equal((await enter(g.operator, '123')).status, 400);
    assert.equal((await enter(g.operator, '123-45-67890')).body.bizRegNo, '1234567890');
    assert.equal((await enter(g.operator, '1234567890')).status, 200, 'sent again');
    assert.equal((await enter(g.operator, '2222222222')).status, 403);
    await enter(g.officer, '2222222222');
    assert.equal((await listed(g, { q: '2222222222' })).length, 1);
  });

  test('an owner’s number that is taken goes to the officers', async () => {
    const g = await server.government(UNNUMBERED);
    const { premises: holder } = await g.addPremises({ name: 'Holder' });
    const refused = await g.operator.put(numberPath(g.premises), { bizRegNo: holder.bizRegNo });
    assert.deepEqual([refused.status, refused.body.error], [409, 'duplicateBizRegNo']);
    const path = `/api/premises/${g.premises.id}`;
    assert.equal((await g.officer.get(path)).body.numberHolder.name, 'Holder');
    assert.ok(!JSON.stringify((await g.operator.get(path)).body).includes('Holder'));
    assert.equal((await g.officer.get('/api/dashboard')).body.numberClaimCount, 1);
    assert.equal((await listed(g, { numberClaimed: true })).length, 1);

    const { body } = await g.officer.post(`${numberPath(g.premises)}/leave`);
    assert.deepEqual([body.claimedBizRegNo, body.bizRegNoAsked], [null, true]);
  });

  test('a neighbourhood’s officer takes its premises, and those that come later', async () => {
    const g = await server.government();
    const officerId = g.officer.user.id;
    await imported(g, sample('register.csv'));
    const assign = (id) =>
      g.lead.put('/api/admin/neighbourhood-officer', { neighbourhood: '나루동2가', officerId: id });
    assert.deepEqual((await assign(officerId)).body, { changed: 2 });
    await imported(g, sample('register-next-month.csv'));
    const names = async (query) => (await listed(g, query)).map(({ name }) => name);
    assert.deepEqual(await names({ officerId }), ['똠얌 한그릇', '봄날 김밥']);

    const { id } = await named(g, '봄날 김밥');
    await g.lead.patch(`/api/admin/premises/${id}`, { officerId: g.lead.user.id });
    assert.deepEqual(await names({ officerId, neighbourhood: '나루동2가' }), ['똠얌 한그릇']);
    const { items } = (await g.officer.get('/api/neighbourhoods')).body;
    assert.deepEqual(items[1], { name: '나루동2가', premisesCount: 2, officerId });

    const stranger = (await server.government()).officer.user.id;
    for (const wrong of [stranger, g.operator.user.id])
      assert.equal((await assign(wrong)).status, 404);
  });

  test('a neighbourhood follows the address, unless one was chosen', async () => {
    const g = await server.government({ premises: { address: '솔밭로 1 (솔밭동)' } });
    const after = async (changes) =>
      (await g.lead.patch(`/api/admin/premises/${g.premises.id}`, changes)).body.neighbourhood;
    assert.equal(
      await after({ address: '나루길 3 (나루동1가)', neighbourhood: '솔밭동' }),
      '나루동1가',
    );
    assert.equal(await after({ neighbourhood: '나루제2동' }), '나루제2동');
    assert.equal(await after({ address: '나루길 5 (나루동1가)' }), '나루제2동');
    assert.equal(await after({ neighbourhood: '' }), '나루동1가');
  });
});
