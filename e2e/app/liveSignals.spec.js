import { recordSession } from '../../server/test/support/consulting.js';
import { expect, signIn, test } from '../support/test.js';

const signalled = (socket, word) =>
  socket.waitForEvent('framereceived', ({ payload }) => payload.includes(word));

test('a session saved while the history is first loading still appears', async ({
  page,
  government: g,
}) => {
  const connected = page
    .waitForEvent('websocket')
    .then((socket) => signalled(socket, 'ready').then(() => socket));
  await signIn(page, g.operator, '/settings');
  const socket = await connected;

  const findings = 'Raw chicken is stored above the salad.';
  async function answerLate(route) {
    const response = await route.fetch();
    await Promise.all([signalled(socket, 'consulting-sessions'), recordSession(g, { findings })]);
    // The app gathers signals for a moment before it acts on them.
    await page.waitForTimeout(500);
    await route.fulfill({ response });
  }
  await page.route(
    ({ pathname, search }) => /^\/api\/.*\/history$/.test(pathname) && !search,
    answerLate,
    { times: 1 },
  );
  await page.getByRole('link', { name: 'History' }).click();

  // Sooner than a poll could bring it.
  await expect(page.getByRole('button', { name: findings })).toBeVisible({ timeout: 8000 });
});
