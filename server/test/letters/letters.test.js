import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dayInZone, startOfDay } from '../../../rules/calendar.js';
import { onEachEngine } from '../support/engines.js';
import { addUnissued } from '../support/letters.js';

const NEW_PASSWORD = 'ladle orbit pumpkin 41';

const idsOf = (list) => list.map(({ id }) => id);

onEachEngine('sign-in letters', (server) => {
  const login = ({ loginId, temporaryPassword }, password = temporaryPassword) =>
    server.anonymous.post('/auth/login', { loginId, password });
  const make = async (g, premises) =>
    (await g.lead.post('/api/admin/letters', { premisesIds: idsOf(premises) })).body.items;
  const recipients = async (g, query = '') =>
    (await g.lead.get(`/api/admin/letters/recipients?${query}`)).body;
  const change = ({ accessToken }, body) =>
    server.anonymous.post('/auth/password', body, { authorization: `Bearer ${accessToken}` });

  async function oneLetter() {
    const g = await server.government();
    const premises = await addUnissued(server.db, g, [{ name: '장터 분식' }]);
    return { g, premises, letter: (await make(g, premises))[0] };
  }

  test('an account opens to nothing until its letter is made', async () => {
    const g = await server.government();
    const premises = await addUnissued(server.db, g, [{ name: 'B' }, { name: 'A' }]);
    const accounts = (await g.lead.get('/api/admin/users?unused=true')).body.items;
    assert.deepEqual(
      accounts.map(({ passwordIssuedAt }) => passwordIssuedAt),
      [null, null],
    );
    assert.equal((await login(accounts[0], ' ')).body.error, 'wrongCredentials');

    const letters = await make(g, [...premises, premises[0], g.premises]);
    assert.deepEqual(
      letters.map((letter) => letter.premises.name),
      ['B', 'A'],
    );
    assert.equal(letters[0].expiresOn, addDays(dayInZone(Date.now(), g.timeZone), 30));
    assert.equal((await login(letters[1])).body.user.premisesName, 'A');
    const [entry] = (await g.lead.get('/api/admin/log')).body.items;
    assert.deepEqual([entry.act, entry.subject], ['lettersMade', 'B +1']);
  });

  test('printing again replaces unused passwords, and no others', async () => {
    const g = await server.government();
    const names = ['unused', 'entered', 'reset', 'disabled', 'closed'].map((name) => ({ name }));
    const premises = await addUnissued(server.db, g, names);
    const [unused, entered, reset, disabled, closed] = await make(g, premises);
    const accountOf = async ({ loginId }) =>
      `/api/admin/users/${(await g.lead.get(`/api/admin/users?q=${loginId}`)).body.items[0].id}`;
    await login(entered);
    await login(reset);
    const given = (await g.lead.post(`${await accountOf(reset)}/password`)).body;
    await g.lead.patch(await accountOf(disabled), { active: false });
    const closing = server.db.updateTable('premises').set({ closedOn: '2026-01-01' });
    await closing.where('id', '=', closed.premises.id).execute();

    const again = await make(g, premises);
    assert.deepEqual(
      again.map(({ loginId }) => loginId),
      [unused.loginId],
    );
    assert.equal((await login(unused)).status, 401);
    for (const working of [again[0], entered, { ...reset, ...given }]) {
      assert.equal((await login(working)).status, 200);
    }
  });

  test("a run that was not to replace any leaves a colleague's new letters working", async () => {
    const { g, premises, letter } = await oneLetter();
    const run = { premisesIds: idsOf(premises), replace: false };
    assert.deepEqual((await g.lead.post('/api/admin/letters', run)).body.items, []);
    assert.equal((await login(letter)).status, 200);
  });

  test("one of another government's premises stops the whole run", async () => {
    const { g, premises, letter } = await oneLetter();
    const premisesIds = idsOf([...premises, (await server.government()).premises]);
    assert.equal((await g.lead.post('/api/admin/letters', { premisesIds })).status, 404);
    assert.equal((await login(letter)).status, 200);
  });

  test('recipients are those with no working letter, unless it is to be replaced', async () => {
    const g = await server.government();
    const [first, second, elsewhere] = await addUnissued(server.db, g, [
      { name: '가', neighbourhood: '나루동' },
      { name: '나', neighbourhood: '나루동' },
      { name: '다', neighbourhood: '물레동' },
    ]);
    await make(g, [first]);
    const summary = ({ items, total, holders }) => [idsOf(items), total, holders];
    const inNaru = `neighbourhood=${encodeURIComponent('나루동')}`;
    assert.deepEqual(summary(await recipients(g)), [idsOf([second, elsewhere]), 2, 1]);
    assert.deepEqual(summary(await recipients(g, inNaru)), [[second.id], 1, 1]);
    const replacing = await recipients(g, `${inNaru}&replace=true`);
    assert.deepEqual(summary(replacing), [idsOf([first, second]), 2, 1]);
  });

  test('a temporary password works however it is copied', async () => {
    const { letter } = await oneLetter();
    const issued = letter.temporaryPassword;
    const wide = issued.replace(/./g, (one) => String.fromCharCode(one.charCodeAt(0) + 0xfee0));
    const parted = ['', ' ', ' – '].map((mark) => issued.replaceAll('-', mark));
    for (const copy of [
      `${issued} `,
      `\u200b"${issued}".\n`,
      issued.toUpperCase(),
      wide,
      ...parted,
    ]) {
      assert.equal((await login(letter, copy)).status, 200, copy);
    }
    assert.equal((await login(letter, `${issued}a`)).status, 401);
  });

  test('it works through its last day, and then says that it has expired', async (t) => {
    const { g, premises, letter } = await oneLetter();
    const [unopened] = await make(g, await addUnissued(server.db, g, [{ name: 'Unopened' }]));
    const end = Date.parse(startOfDay(addDays(letter.expiresOn, 1), g.timeZone));
    t.mock.timers.enable({ apis: ['Date'], now: end - 1 });
    const { body: begun } = await login(letter);
    assert.equal(begun.user.premisesId, premises[0].id);
    t.mock.timers.tick(1);
    const refusals = [
      await login(letter),
      await change(begun, { newPassword: NEW_PASSWORD }),
      await server.anonymous.post('/auth/refresh', { refreshToken: begun.refreshToken }),
    ];
    for (const { status, body } of refusals) {
      assert.deepEqual([status, body.error], [401, 'passwordExpired']);
    }
    assert.equal((await login(letter, 'aaaa-bbbb-cccc')).body.error, 'wrongCredentials');

    const { accessToken } = (await login(g.lead, g.lead.password)).body;
    const headers = { authorization: `Bearer ${accessToken}` };
    const { body } = await g.lead.get('/api/admin/letters/recipients', undefined, headers);
    assert.deepEqual(idsOf(body.items), [unopened.premises.id]);
  });

  test('the first change does not ask for it again, and no later one goes without', async () => {
    const { letter } = await oneLetter();
    const { body: tokens } = await login(letter);
    const kept = await change(tokens, { newPassword: letter.temporaryPassword.toUpperCase() });
    assert.deepEqual(kept.body.fields, { newPassword: 'passwordUnchanged' });
    const twice = await Promise.all(
      [1, 2].map(() => change(tokens, { newPassword: NEW_PASSWORD })),
    );
    assert.deepEqual(
      twice.map(({ body }) => body.user.mustChangePassword),
      [false, false],
    );
    const other = await change(tokens, { newPassword: `${NEW_PASSWORD} more` });
    assert.deepEqual([other.status, other.body.error], [409, 'passwordAlreadyChosen']);
    assert.equal((await login(letter, `${NEW_PASSWORD} `)).status, 401);
    assert.equal((await login(letter, NEW_PASSWORD)).body.user.passwordIssuedAt, null);
  });
});
