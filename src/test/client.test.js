import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { startStandIn } from '../../server/test/support/standIn.js';
import createClient from '../api/createClient.js';

const server = await startStandIn();
after(() => server.close());
afterEach(() => server.clearFaults());

const PATH = '/api/templates/current';
const refreshes = () => server.requests.filter(({ url }) => url === '/auth/refresh').length;

async function signedInDevice(options) {
  const government = await server.government();
  const client = createClient({ baseUrl: server.url, fetch, ...options });
  await client.signIn(government.operator.loginId, government.operator.password);
  return { client, government };
}

test('each way of failing has its kind', async () => {
  const { client } = await signedInDevice();
  const kinds = {
    offline: 'offline',
    lostReply: 'offline',
    timeout: 'timeout',
    portal: 'badReply',
    503: 'refused',
  };
  for (const [fault, kind] of Object.entries(kinds)) {
    server.fault(fault, { times: 1 });
    const timeout = fault === 'timeout' ? 50 : undefined;
    await assert.rejects(client.get(PATH, { timeout }), { kind, transient: true });
  }
  await assert.rejects(client.get('/api/reports/none'), {
    kind: 'refused',
    status: 404,
    transient: false,
  });
});

test('calls that meet an expired token together share one refresh', async () => {
  const expired = { user: null };
  const vault = {
    read: async () => expired,
    write: async (record) => Object.assign(expired, record),
  };
  const { client } = await signedInDevice({ vault });
  expired.accessToken = 'expired';
  await client.resume();
  const before = refreshes();
  const asked = Array.from({ length: 5 }, () => client.get(PATH));
  assert.deepEqual(
    (await Promise.all(asked)).map(({ version }) => version),
    [1, 1, 1, 1, 1],
  );
  assert.equal(refreshes() - before, 1);
});

test('a 401 from something other than our server signs nobody out', async () => {
  let intercepted = false;
  const gateway = (...call) =>
    intercepted ? Response.json({ error: 'proxy' }, { status: 401 }) : fetch(...call);
  const { client } = await signedInDevice({ fetch: gateway });
  intercepted = true;
  await assert.rejects(client.accessToken({ renew: true }), { kind: 'badReply' });
  assert.ok(client.user());
});

test('a disabled account is signed out, with the reason', async () => {
  const { client, government } = await signedInDevice();
  const heard = [];
  client.subscribe((...news) => heard.push(news));
  await government.lead.patch(`/api/admin/users/${client.user().id}`, { active: false });
  await assert.rejects(client.get(PATH), { kind: 'signedOut' });
  assert.deepEqual(heard, [[null, 'disabled']]);
});

test('one user’s call never goes out as the next user', async () => {
  const { client, government } = await signedInDevice();
  const asUser = client.user().id;
  await client.signIn(government.officer.loginId, government.officer.password);
  await assert.rejects(client.get(PATH, { asUser }), { kind: 'signedOut' });
});

test('a refresh that is under way does not undo a sign-out', async () => {
  const { client } = await signedInDevice();
  const refreshing = assert.rejects(client.accessToken({ renew: true }), { kind: 'signedOut' });
  await client.signOut();
  await refreshing;
  assert.equal(client.user(), null);
});

test('a device with a wrong clock keeps the server’s time, after a restart offline too', async () => {
  let kept = null;
  const vault = { read: async () => kept, write: async (record) => (kept = record) };
  const now = () => Date.now() + 9 * 365 * 86_400_000;
  await signedInDevice({ vault, now });
  server.fault('offline');
  const restarted = createClient({ baseUrl: server.url, fetch, vault, now });
  await restarted.resume();
  assert.ok(Math.abs(restarted.serverNow() - Date.now()) < 60_000);
});
