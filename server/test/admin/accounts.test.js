import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { onEachEngine } from '../support/engines.js';
import { newBizRegNo, newLoginId } from '../support/government.js';
import { addUnissued } from '../support/letters.js';

const DAY_MS = 86_400_000;

onEachEngine('managing accounts', (server) => {
  const login = (loginId, password) => server.anonymous.post('/auth/login', { loginId, password });
  const edit = (by, { user }, changes) => by.patch(`/api/admin/users/${user.id}`, changes);
  const listed = async ({ lead }, query) =>
    (await lead.get(`/api/admin/users?${new URLSearchParams(query)}`)).body.items;

  test('they are found by number, street or ID, and tell who has signed in', async () => {
    const profile = { name: '장터 분식', address: '나루터로 1', bizRegNo: '1234567890' };
    const g = await server.government({ premises: profile });
    await addUnissued(server.db, g, [{ name: '장터 분식', address: '솔고개로 2' }]);
    const found = async (query) => (await listed(g, query)).map(({ address }) => address).sort();
    assert.deepEqual(await found({ q: '분식 장터' }), ['나루터로 1', '솔고개로 2']);
    for (const q of ['123-45-67890', '장터 나루터로', g.operator.loginId.toUpperCase()]) {
      assert.deepEqual(await found({ q }), ['나루터로 1'], q);
    }
    const [unused] = await listed(g, { unused: true });
    assert.deepEqual(
      [unused.address, unused.hasSignedIn, unused.lastSignInAt],
      ['솔고개로 2', false, null],
    );
  });

  test('a device that stays signed in counts as signing in each day', async (t) => {
    const { operator } = await server.government();
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 3 * DAY_MS });
    await server.anonymous.post('/auth/refresh', { refreshToken: operator.refreshToken });
    const stored = server.db.selectFrom('users').selectAll().where('id', '=', operator.user.id);
    assert.equal((await stored.executeTakeFirst()).lastSignInAt, new Date().toISOString());
  });

  test('an officer is renamed, made a lead and unmade, at once and on the record', async () => {
    const g = await server.government();
    const { lead, officer } = g;
    await edit(lead, officer, { displayName: ' 김주무 ', isAdmin: true });
    assert.equal((await officer.get('/api/admin/log')).status, 200);
    assert.equal((await listed(g, { q: '김주무' })).length, 1);
    await edit(officer, lead, { isAdmin: false });
    assert.equal((await lead.get('/api/admin/log')).status, 403);
    assert.equal((await edit(officer, officer, { isAdmin: false })).body.error, 'lastLeadOfficer');

    const { items } = (await officer.get('/api/admin/log?limit=3')).body;
    assert.deepEqual(
      items.map(({ actorName, act, accountName, subject }) => [
        actorName,
        act,
        accountName ?? subject,
      ]),
      [
        ['김주무', 'leadOfficerUnmade', 'Lead Officer'],
        ['Lead Officer', 'leadOfficerMade', '김주무'],
        ['Lead Officer', 'officerRenamed', `Field Officer → 김주무 (${officer.loginId})`],
      ],
    );
  });

  test('two leads who unmake each other at once leave one', async () => {
    const g = await server.government();
    const second = await g.addOfficer({ isAdmin: true });
    const replies = await Promise.all([
      edit(g.lead, second, { isAdmin: false }),
      edit(second, g.lead, { isAdmin: false }),
    ]);
    assert.equal(replies.filter(({ status }) => status === 200).length, 1);
  });

  test('a stale edit is refused, and an operator is neither renamed nor made a lead', async () => {
    const { lead, officer, operator } = await server.government();
    await edit(lead, officer, { displayName: 'First', revision: 1 });
    const { status, body } = await edit(lead, officer, { displayName: 'Second', revision: 1 });
    assert.deepEqual([status, body.current.displayName], [409, 'First']);
    for (const [name, value] of Object.entries({ isAdmin: true, displayName: 'Other' })) {
      const { fields } = (await edit(lead, operator, { [name]: value })).body;
      assert.deepEqual(fields, { [name]: 'forOfficersOnly' });
    }
  });

  test('a new account that is sent again is made once, with a password that works', async () => {
    const [g, other] = [await server.government(), await server.government()];
    const bodies = {
      officers: { loginId: newLoginId('new'), displayName: 'New' },
      premises: { name: 'New', bizRegNo: newBizRegNo(), category: 'Korean' },
    };
    for (const [kind, fields] of Object.entries(bodies)) {
      const body = { ...fields, accountId: randomUUID() };
      const send = ({ lead }) => lead.post(`/api/admin/${kind}`, body);
      const [lost, again] = [(await send(g)).body, (await send(g)).body];
      assert.deepEqual([again.user.id, again.premises?.id], [lost.user.id, lost.premises?.id]);
      assert.equal((await send(other)).status, 409);
      assert.equal((await login(again.user.loginId, again.temporaryPassword)).status, 200);
      assert.equal((await send(g)).body.error, 'duplicateAccountId');
    }
  });
});
