import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contentsOf } from '../support/contents.js';
import { onEachEngine } from '../support/engines.js';
import { newLoginId } from '../support/government.js';

const PROFILE = { name: '할매 국밥', bizRegNo: '123-45-67890', category: '한식' };

onEachEngine('administration', (server) => {
  const create = ({ lead }, changes) =>
    lead.post('/api/admin/premises', { ...PROFILE, ...changes });
  const setActive = (by, { user }, active) => by.patch(`/api/admin/users/${user.id}`, { active });

  test('a premises comes with an account and a temporary password', async () => {
    const { premises, user, temporaryPassword } = (await create(await server.government())).body;
    assert.deepEqual([premises.bizRegNo, premises.designation], ['1234567890', 'none']);
    const credentials = { loginId: user.loginId, password: temporaryPassword };
    const { body } = await server.anonymous.post('/auth/login', credentials);
    assert.deepEqual(
      [body.user.role, body.user.premisesId, body.user.mustChangePassword],
      ['operator', premises.id, true],
    );
  });

  test('a registration number has ten digits and is unique in its government only', async () => {
    const [g, other] = [await server.government(), await server.government()];
    const replies = await Promise.all([create(g), create(g, { bizRegNo: '１２３ 45‐67890' })]);
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 409]);
    assert.deepEqual((await create(g)).body.fields, { bizRegNo: 'duplicateBizRegNo' });
    assert.equal((await create(other)).status, 200);
    for (const bizRegNo of ['123456789', '12345678901', '12345abcde']) {
      assert.deepEqual((await create(g, { bizRegNo })).body.fields, {
        bizRegNo: 'invalidBizRegNo',
      });
    }
  });

  test('an ID taken in any government is refused, and no premises is left behind', async () => {
    const [g, other] = [await server.government(), await server.government()];
    const before = await contentsOf(server.db);
    const { status, body } = await create(g, { loginId: other.officer.loginId.toUpperCase() });
    assert.deepEqual([status, body.fields], [409, { loginId: 'duplicateLoginId' }]);
    assert.deepEqual(await contentsOf(server.db), before);
  });

  test('an edit changes only what it names, and the account follows the name', async () => {
    const g = await server.government({ premises: { phone: '02-000-0000' } });
    const { body } = await g.lead.patch(`/api/admin/premises/${g.premises.id}`, {
      name: '100% 국수',
    });
    assert.deepEqual(
      [body.name, body.phone, body.designation],
      ['100% 국수', '02-000-0000', 'designated'],
    );
    const found = async (q) =>
      (await g.lead.get(`/api/admin/users?q=${encodeURIComponent(q)}`)).body.items.map(
        (user) => user.premisesName,
      );
    assert.deepEqual(await found('%국 수'), ['100% 국수']);
    assert.deepEqual(await found(g.operator.loginId.toUpperCase()), ['100% 국수']);
    assert.deepEqual(await found('_'), []);
  });

  test('the last lead officer stays, even when two disable each other at once', async () => {
    const g = await server.government();
    assert.equal((await setActive(g.lead, g.lead, false)).body.error, 'lastLeadOfficer');
    const second = await g.addOfficer({ isAdmin: true });
    const replies = await Promise.all([
      setActive(g.lead, second, false),
      setActive(second, g.lead, false),
    ]);
    assert.equal(replies.filter((reply) => reply.status === 200).length, 1);
  });

  test("the government's name and zone can be set, and an unknown zone cannot", async () => {
    const { lead, operator } = await server.government();
    const set = (changes) => lead.patch('/api/admin/government', changes);
    await set({ name: '강변구' });
    await set({ timeZone: 'america/los_angeles' });
    const { body } = await operator.post('/auth/refresh', { refreshToken: operator.refreshToken });
    const { name, timeZone } = body.user.government;
    assert.deepEqual([name, timeZone], ['강변구', 'America/Los_Angeles']);
    for (const wrong of ['Mars/Olympus', '+09:00']) {
      assert.deepEqual((await set({ timeZone: wrong })).body.fields, {
        timeZone: 'invalidTimeZone',
      });
    }
  });

  test('every action is listed with who did it, newest first', async () => {
    const g = await server.government();
    const { lead, officer } = g;
    const loginId = newLoginId('new');
    await create(g);
    await lead.patch(`/api/admin/premises/${g.premises.id}`, { name: 'Renamed' });
    await lead.post('/api/admin/officers', { loginId, displayName: 'New', isAdmin: true });
    for (const active of [false, false, true]) await setActive(lead, officer, active);
    await lead.post(`/api/admin/users/${officer.user.id}/password`);
    await lead.patch('/api/admin/government', { name: 'Hillside' });
    await lead.post('/api/admin/templates', { items: g.template.items });
    const { items } = (await lead.get('/api/admin/log')).body;
    assert.deepEqual(
      items.map(({ actorName, act, subject }) => `${actorName} ${act} ${subject}`),
      [
        'Lead Officer templatePublished 2',
        'Lead Officer governmentEdited Hillside (Asia/Seoul)',
        `Lead Officer passwordReset ${officer.loginId}`,
        `Lead Officer accountEnabled ${officer.loginId}`,
        `Lead Officer accountDisabled ${officer.loginId}`,
        `Lead Officer leadOfficerCreated ${loginId}`,
        'Lead Officer premisesEdited Sample Kitchen → Renamed',
        'Lead Officer premisesCreated 할매 국밥',
        'null governmentCreated Riverside District',
      ],
    );
  });
});
