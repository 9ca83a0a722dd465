import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onEachEngine } from '../support/engines.js';

const OFFICE = '192.0.2.10';
const PROXY = '192.0.2.1';
const ELSEWHERE = '192.0.2.99';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

// Calls are injected: these addresses are only labels, and nothing is sent to them.
const loginTo =
  (server) =>
  (remoteAddress, { loginId, password, deviceId }, headers) =>
    server.app.inject({
      ...{ method: 'POST', url: '/auth/login', remoteAddress, headers },
      body: { loginId, password, deviceId },
    });

onEachEngine('slowing wrong passwords', (server) => {
  const login = loginTo(server);

  test('guesses are slowed, with no one else locked out, until the wait is over', async (t) => {
    const { officer, lead } = await server.government();
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const guess = (n) =>
      login(OFFICE, { ...officer, password: `guess ${n}` }, { 'x-forwarded-for': `192.0.2.${n}` });
    const statuses = (await times(12, guess)).map((reply) => reply.statusCode);
    assert.deepEqual(statuses.sort(), [...Array(5).fill(401), ...Array(7).fill(429)]);

    const refused = await login(OFFICE, officer);
    assert.deepEqual(
      [refused.json().error, refused.headers['retry-after']],
      ['tooManyAttempts', '2'],
    );
    assert.equal((await login(OFFICE, lead)).statusCode, 200);
    assert.equal((await login(ELSEWHERE, officer)).statusCode, 200);

    t.mock.timers.tick(2000);
    assert.equal((await guess(13)).statusCode, 401);
    assert.equal((await guess(14)).json().retryAfter, 4);
    t.mock.timers.tick(4000);
    assert.equal((await login(OFFICE, officer)).statusCode, 200);
    assert.equal((await guess(15)).statusCode, 401);
  });

  test('guesses from many addresses are limited, and known devices still get in', async (t) => {
    const { officer } = await server.government();
    const ownPhone = { ...officer, deviceId: 'own-phone' };
    await login(OFFICE, ownPhone);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const guess = (n, account = officer) =>
      login(`198.51.100.${n}`, { ...account, password: 'guess', deviceId: `made-up-${n}` });
    for (const account of [officer, { loginId: 'nobody' }]) {
      const statuses = (await times(30, (n) => guess(n, account))).map((one) => one.statusCode);
      assert.deepEqual(statuses.sort(), [...Array(20).fill(401), ...Array(10).fill(429)]);
    }
    assert.equal((await login('192.0.2.77', officer)).json().retryAfter, 45);
    assert.equal((await login(ELSEWHERE, ownPhone)).statusCode, 200);
    assert.equal((await login(OFFICE, officer)).statusCode, 200);

    t.mock.timers.tick(45_000);
    assert.deepEqual([(await guess(40)).statusCode, (await guess(41)).statusCode], [401, 429]);
  });

  test("one address's guesses never shut out a new device, nor a known one beside it", async (t) => {
    const { officer } = await server.government();
    const ownPhone = { ...officer, deviceId: 'own-phone' };
    await login(OFFICE, ownPhone);
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    for (let count = 0; count < 60; count++) {
      const guess = () => login(ELSEWHERE, { ...officer, password: 'guess' });
      const { retryAfter } = (await guess()).json();
      if (retryAfter) t.mock.timers.tick(retryAfter * 1000);
    }
    assert.equal((await login('192.0.2.77', officer)).statusCode, 200);
    assert.equal((await login(ELSEWHERE, ownPhone)).statusCode, 200);
  });

  test('behind a proxy on the same machine, the forwarded address is slowed', async (t) => {
    const { officer } = await server.government();
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const from = (address, account) => login('127.0.0.1', account, { 'x-forwarded-for': address });
    await times(5, () => from(ELSEWHERE, { ...officer, password: 'guess' }));
    assert.equal((await from(`${OFFICE}, ${ELSEWHERE}`, officer)).statusCode, 429);
    assert.equal((await from(OFFICE, officer)).statusCode, 200);
  });

  test('right passwords at one moment never add up to a wait', async () => {
    const { officer } = await server.government();
    const replies = await times(12, () => login(OFFICE, officer));
    assert.deepEqual([...new Set(replies.map((reply) => reply.statusCode))], [200]);
  });

  test('one address has 600 password checks a minute, and its other calls go on', async () => {
    const crowded = '192.0.2.50';
    await times(600, () => login(crowded, {}));
    assert.equal((await login(crowded, {})).json().error, 'tooManyRequests');
    assert.equal((await login(ELSEWHERE, {})).statusCode, 400);
    const health = await server.app.inject({ url: '/api/health', remoteAddress: crowded });
    assert.equal(health.statusCode, 200);
  });
});

onEachEngine(
  'behind a proxy on another machine',
  (server) => {
    test('the forwarded address is the one that is slowed', async (t) => {
      const { officer } = await server.government();
      t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
      const from = (address, account) =>
        loginTo(server)(PROXY, account, { 'x-forwarded-for': address });
      await times(5, () => from(ELSEWHERE, { ...officer, password: 'guess' }));
      assert.equal((await from(`${OFFICE}, ${ELSEWHERE}`, officer)).statusCode, 429);
      assert.equal((await from(OFFICE, officer)).statusCode, 200);
    });
  },
  { trustProxy: [PROXY] },
);
