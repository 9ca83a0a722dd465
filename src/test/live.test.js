import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import createLive from '../api/createLive.js';

async function connected(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  t.mock.method(Math, 'random', () => 1);
  const seen = { sockets: [], changes: [], catchUps: 0 };
  const live = createLive({
    api: { socketUrl: (path) => path, accessToken: async ({ renew }) => (renew ? 'new' : 'old') },
    openSocket() {
      const socket = { send: t.mock.fn(), close: t.mock.fn() };
      seen.sockets.push(socket);
      return socket;
    },
    onChange: (subjects) => seen.changes.push(subjects),
    onReady: () => (seen.catchUps += 1),
  });
  const socket = () => seen.sockets.at(-1);
  const say = (message) => socket().onmessage({ data: JSON.stringify(message) });
  async function wait(ms) {
    for (let passed = 0; passed < ms; passed += 10) t.mock.timers.tick(10);
    await setImmediate();
  }
  live.wake();
  await wait(0);
  say({ ready: true });
  return { live, seen, socket, say, wait };
}

test('each single change is passed on at once, with all its subjects together', async (t) => {
  const { seen, say, wait } = await connected(t);
  for (let count = 1; count <= 5; count += 1) {
    say({ changed: 'reports' });
    say({ changed: 'corrections' });
    await wait(20);
    assert.deepEqual(seen.changes, Array(count).fill(['reports', 'corrections']));
    await wait(300);
  }
});

for (const gapMs of [0, 10, 50, 100]) {
  test(`100 submissions ${gapMs} ms apart cause a few refetches, one after the last`, async (t) => {
    const { seen, say, wait } = await connected(t);
    for (let count = 0; count < 100; count += 1) {
      await wait(gapMs);
      say({ changed: 'reports' });
    }
    const duringBurst = seen.changes.length;
    await wait(5000);
    assert.equal(seen.changes.length, duringBurst + 1);
    assert.ok(seen.changes.length <= 6, `${seen.changes.length} refetches`);
  });
}

test('a lost socket is reopened with growing waits, and then catches up', async (t) => {
  const { seen, socket, say, wait } = await connected(t);
  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
    const count = seen.sockets.length;
    socket().onclose({ code: 1006 });
    await wait(seconds * 1000 - 10);
    assert.equal(seen.sockets.length, count);
    await wait(10);
    assert.equal(seen.sockets.length, count + 1);
  }
  say({ ready: true });
  assert.equal(seen.catchUps, 2);
});

test('a refused token is renewed, and a socket that never greets is given up', async (t) => {
  const { seen, socket, wait } = await connected(t);
  socket().onclose({ code: 4401 });
  await wait(1000);
  socket().onopen();
  assert.deepEqual(socket().send.mock.calls[0].arguments, ['{"accessToken":"new"}']);
  await wait(12_000);
  assert.equal(seen.sockets.length, 3);
});

test('it rests in the background, and catches up on waking', async (t) => {
  const { live, seen, socket, say, wait } = await connected(t);
  live.rest();
  assert.equal(socket().close.mock.callCount(), 1);
  socket().onclose({ code: 1000 });
  await wait(60_000);
  assert.equal(seen.sockets.length, 1);

  live.wake();
  await wait(0);
  say({ ready: true });
  assert.deepEqual([seen.sockets.length, seen.catchUps], [2, 2]);
});
