import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECURITY_LOG_DAYS } from '../../../rules/limits.js';
import { contentsOf } from '../support/contents.js';
import { onEachEngine } from '../support/engines.js';

onEachEngine('the log of sign-ins and downloads', (server) => {
  const login = ({ loginId }, password) =>
    server.anonymous.post('/auth/login', { loginId, password }, { 'x-forwarded-for': '192.0.2.7' });
  const read = async ({ lead }, query = '') =>
    (await lead.get(`/api/admin/security-log?${query}`)).body.items;

  test("holds its own government's, with the cause of each failure", async () => {
    const [g, other] = [await server.government(), await server.government()];
    const { officer, operator, lead } = g;
    await login(officer, 'not the password');
    await login(officer, officer.password);
    await officer.get('/api/offline-day/premises');
    await officer.get('/api/offline-day/premises?changedSince=2026-01-01T00:00:00Z');
    await lead.patch(`/api/admin/users/${operator.user.id}`, { active: false });
    await login(operator, operator.password);
    await login({ loginId: 'typed-in-the-wrong-field' }, 'anything');

    assert.deepEqual(
      (await read(g)).map(({ displayName, kind, detail }) => [displayName, kind, detail]),
      [
        ['Sample Kitchen', 'failure', 'disabled'],
        ['Field Officer', 'download', 'offlineCopy'],
        ['Field Officer', 'signIn', null],
        ['Field Officer', 'failure', 'wrongCredentials'],
      ],
    );
    assert.deepEqual(
      (await read(g, 'kind=signIn')).map(({ address }) => address),
      ['192.0.2.7'],
    );
    assert.deepEqual(await read(other), []);
    assert.doesNotMatch(
      JSON.stringify(await contentsOf(server.db)),
      /wrong-field|not the password/,
    );
  });

  test('drops an entry once its time is up', async (t) => {
    const g = await server.government();
    const stored = server.db
      .selectFrom('securityEvents')
      .selectAll()
      .where('localGovId', '=', g.id);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    for (const [days, count] of [
      [0, 1],
      [SECURITY_LOG_DAYS - 1, 2],
      [2, 2],
    ]) {
      t.mock.timers.tick(days * 86_400_000);
      await login(g.officer, g.officer.password);
      assert.equal((await stored.execute()).length, count);
    }
  });
});
