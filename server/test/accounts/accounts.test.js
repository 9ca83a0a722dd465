import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../../app.js';
import { onEachEngine } from '../support/engines.js';
import { sendTo } from '../support/government.js';

const NEW_PASSWORD = '된장찌개 두 그릇 주세요';
const DAY_MS = 86_400_000;

const bearer = ({ accessToken }) => ({ authorization: `Bearer ${accessToken}` });
const outcome = ({ status, body }) => [status, body.error];

onEachEngine('signing in', (server) => {
  const post = (...call) => server.anonymous.post(...call);
  const login = ({ loginId, password }, more) =>
    post('/auth/login', { loginId, password, ...more });
  const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
  const read = (tokens) => server.anonymous.get('/api/premises', undefined, bearer(tokens));
  const change = (tokens, currentPassword, newPassword) =>
    post('/auth/password', { currentPassword, newPassword }, bearer(tokens));

  test('the reply holds both tokens and the user, and no hash', async () => {
    const { operator, premises, id } = await server.government();
    const { body } = await login(operator);
    assert.deepEqual(body.user, {
      ...{ id: operator.user.id, loginId: operator.loginId, role: 'operator', isAdmin: false },
      ...{ localGovId: id, premisesId: premises.id, active: true, mustChangePassword: false },
      ...{ displayName: premises.name, premisesName: premises.name, passwordIssuedAt: null },
      isConsultant: false,
      government: {
        id,
        name: 'Riverside District',
        level: 'district',
        timeZone: 'Asia/Seoul',
        phone: '',
        address: '',
      },
    });
    assert.equal((await read(body)).status, 200);
    assert.deepEqual((await refresh(body)).body.user, body.user);
  });

  test('an ID is the same in any case, width, spacing or Unicode form', async () => {
    const { password } = await (await server.government()).addOfficer({ loginId: '위생a1' });
    for (const loginId of [' 위생 A1 ', '위생Ａ１', '위생a1'.normalize('NFD')]) {
      assert.equal((await login({ loginId, password })).status, 200, loginId);
    }
  });

  test('"disabled" is said only to the right password, and at the next refresh', async () => {
    const { operator, lead } = await server.government();
    const setActive = (active) => lead.patch(`/api/admin/users/${operator.user.id}`, { active });
    await setActive(false);
    const unknown = await login({ loginId: 'nobody', password: 'wrong' });
    assert.deepEqual(outcome(unknown), [401, 'wrongCredentials']);
    assert.deepEqual((await login(operator, { password: 'wrong' })).body, unknown.body);
    for (const call of [login, refresh, read]) {
      assert.deepEqual(outcome(await call(operator)), [401, 'disabled']);
    }
    await setActive(true);
    assert.deepEqual(outcome(await refresh(operator)), [401, 'signedOut']);
    assert.equal((await login(operator)).status, 200);
  });

  test('a temporary password opens nothing but the change of password', async () => {
    const { operator, lead } = await server.government();
    const reset = await lead.post(`/api/admin/users/${operator.user.id}/password`);
    const { temporaryPassword } = reset.body;
    assert.deepEqual(outcome(await refresh(operator)), [401, 'signedOut']);
    assert.equal((await login(operator)).status, 401);

    const { body: tokens } = await login(operator, { password: temporaryPassword });
    assert.deepEqual(outcome(await read(tokens)), [403, 'mustChangePassword']);
    const changed = await change(tokens, temporaryPassword, NEW_PASSWORD);
    assert.equal(changed.body.user.mustChangePassword, false);
    assert.equal((await read(changed.body)).status, 200);
    assert.equal((await login(operator, { password: temporaryPassword })).status, 401);
    assert.equal((await login(operator, { password: NEW_PASSWORD.normalize('NFD') })).status, 200);
    const stored = server.db.selectFrom('users').selectAll().where('id', '=', operator.user.id);
    assert.match((await stored.executeTakeFirst()).passwordHash, /^\$argon2id\$.*m=19456,t=2/);
  });

  test('a weak password is refused with its cause', async () => {
    const { officer } = await server.government();
    const refusals = {
      'nine long': 'passwordTooShort',
      '🍜🍚🍲🥢🥬': 'passwordTooShort',
      Password123: 'passwordTooCommon',
      '0123456789': 'passwordTooCommon',
      abababababab: 'passwordTooCommon',
      ['long words '.repeat(30)]: 'passwordTooLong',
      [officer.loginId]: 'passwordHoldsId',
      [officer.password]: 'passwordUnchanged',
    };
    for (const [weak, newPassword] of Object.entries(refusals)) {
      assert.deepEqual((await change(officer, officer.password, weak)).body.fields, {
        newPassword,
      });
    }
    const wrong = await change(officer, 'not my password', NEW_PASSWORD);
    assert.deepEqual(
      [wrong.status, wrong.body.fields],
      [400, { currentPassword: 'wrongPassword' }],
    );
  });

  test('a change of password ends other sign-ins, but not its own if the reply is lost', async () => {
    const { officer } = await server.government();
    const { body: elsewhere } = await login(officer);
    await change(officer, officer.password, NEW_PASSWORD);
    assert.deepEqual(outcome(await read(elsewhere)), [401, 'signedOut']);
    assert.deepEqual(outcome(await refresh(elsewhere)), [401, 'signedOut']);
    assert.equal((await refresh(officer)).status, 200);
    assert.equal((await change(officer, officer.password, NEW_PASSWORD)).status, 200);
  });

  test('a refresh token survives reuse and a restart, and ends at sign-out', async () => {
    const { officer } = await server.government();
    const { body: elsewhere } = await login(officer);
    const twice = await Promise.all([refresh(officer), refresh(officer)]);
    assert.deepEqual(
      twice.map((reply) => reply.status),
      [200, 200],
    );

    const restarted = await buildApp({ db: server.db });
    const call = { method: 'GET', url: '/api/premises', accessToken: officer.accessToken };
    assert.equal((await sendTo(restarted)(call)).status, 200);
    await restarted.close();

    await post('/auth/logout', { refreshToken: officer.refreshToken });
    assert.equal((await refresh(officer)).status, 401);
    assert.equal((await read(officer)).status, 401);
    assert.equal((await read(elsewhere)).status, 200);
  });

  test('neither token does the job of the other, and an altered one does none', async () => {
    const { officer, lead } = await server.government();
    const [header, , signature] = officer.accessToken.split('.');
    const altered = [header, lead.accessToken.split('.')[1], signature].join('.');
    assert.equal((await read({ accessToken: altered })).status, 401);
    assert.equal((await read({ accessToken: officer.refreshToken })).status, 401);
    assert.equal((await refresh({ refreshToken: officer.accessToken })).status, 401);
  });

  test('an access token lasts minutes; a sign-in lasts while it is used', async (t) => {
    const { officer } = await server.government();
    assert.equal((await read(officer)).status, 200);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 16 * 60_000 });
    assert.deepEqual(outcome(await read(officer)), [401, 'notSignedIn']);
    for (const [days, status] of [
      [170, 200],
      [170, 200],
      [181, 401],
    ]) {
      t.mock.timers.tick(days * DAY_MS);
      assert.equal((await refresh(officer)).status, status);
    }
  });

  test('a browser keeps its refresh token in a cookie that scripts cannot read', async () => {
    const { operator } = await server.government();
    assert.equal((await login(operator)).headers['set-cookie'], undefined);
    const { body, headers } = await login(operator, { useCookie: true });
    assert.equal(body.refreshToken, undefined);
    assert.match(headers['set-cookie'], /Path=\/auth; HttpOnly; SameSite=Strict$/);

    const cookie = headers['set-cookie'].split(';')[0];
    const overHttps = await post('/auth/refresh', {}, { cookie, origin: 'https://example.org' });
    assert.deepEqual(Object.keys(overHttps.body), ['accessToken', 'lastRestore', 'user']);
    assert.match(overHttps.headers['set-cookie'], /Secure/);
    assert.match((await post('/auth/logout', {}, { cookie })).headers['set-cookie'], /Max-Age=0/);
    assert.equal((await post('/auth/refresh', {}, { cookie })).status, 401);
    assert.equal((await post('/auth/refresh')).status, 401);
  });
});
