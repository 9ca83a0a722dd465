import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test as base, expect, signIn } from '../support/test.js';
import { answerItem, itemCard, noteField, storeDraft } from '../support/wizard.js';

const NOTE = 'Mouse droppings behind the rice cooker';
const SEARCH = 'Sampl';

const test = base.extend({
  /** A stand-in for Sentry on loopback, which keeps each request whole. */
  async sentry({}, use) {
    const received = [];
    const endpoint = createServer(async (request, response) => {
      const { url, headers } = request;
      received.push(JSON.stringify({ url, headers }) + (await text(request)));
      response
        .writeHead(200, { 'access-control-allow-origin': '*', connection: 'close' })
        .end('{}');
    });
    await once(endpoint.listen(0, '127.0.0.1'), 'listening');
    await use({ received, dsn: `http://publickey@127.0.0.1:${endpoint.address().port}/1` });
    endpoint.close();
  },
  serverOptions: ({ sentry }, use) => use({ sentryDsn: sentry.dsn }),
});

const throwLater = (page, message) =>
  page.evaluate((words) => {
    setTimeout(() => {
      throw new RangeError(words);
    });
  }, message);

test('a crash report holds no note, name, search term or token', async ({
  page,
  government,
  sentry,
  consoleErrors,
}) => {
  const { officer, premises, template } = government;
  const tokens = new Set();
  page.on('request', (request) => tokens.add(request.headers().authorization?.split(' ')[1]));
  const [item] = template.items;
  const draftPath = await storeDraft(government, [], { by: officer });

  await signIn(page, officer, '/premises');
  // The first error starts Sentry, so that it is listening to all that follows.
  await page.getByRole('main').getByRole('searchbox').waitFor();
  await throwLater(page, 'first');
  await expect.poll(() => sentry.received.length).toBe(1);
  await page.getByRole('main').getByRole('searchbox').fill(SEARCH);
  await page.getByRole('button', { name: new RegExp(premises.name) }).click();
  await page.getByRole('button', { name: /^Continue/ }).click();
  await expect(page).toHaveURL(new RegExp(draftPath));
  await answerItem(page, item, { verdict: 'noncompliant', note: NOTE });
  await throwLater(
    page,
    `${premises.name}: ${NOTE}\n    at ${SEARCH} (${[...tokens].join('')}:1:1)`,
  );

  await expect.poll(() => sentry.received.length).toBe(2);
  const sent = sentry.received.join('\n');
  expect(sent).toContain('"type":"RangeError"');
  const secrets = [
    NOTE,
    SEARCH,
    premises.name,
    premises.id,
    officer.loginId,
    officer.user.displayName,
    'Bearer',
  ];
  expect([...tokens].filter(Boolean)).not.toEqual([]);
  expect([...secrets, ...tokens].filter((secret) => secret && sent.includes(secret))).toEqual([]);
  await expect.poll(() => consoleErrors.length).toBe(2);
  consoleErrors.splice(0);
});

test('after a crash the user goes on, with the draft intact', async ({
  page,
  government,
  sentry,
  consoleErrors,
}) => {
  const [item] = government.template.items;
  await signIn(page, government.operator, await storeDraft(government, []));
  await answerItem(page, item, { verdict: 'correction', note: NOTE });

  // A long note's field counts its characters this way as it draws.
  const longNote = NOTE.repeat(12);
  await page.evaluate((note) => {
    const { from } = Array;
    Array.from = (source, ...rest) => {
      if (source === note && !window.mended) throw new TypeError(source);
      return from.call(Array, source, ...rest);
    };
  }, longNote);
  await noteField(itemCard(page, item.code)).fill(longNote);
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expect.poll(() => sentry.received.join()).toMatch(/"TypeError".*index-\w+\.js/);
  expect(sentry.received.join()).not.toContain(NOTE);

  await page.evaluate(() => Object.assign(window, { mended: true }).mended);
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await page.getByRole('button', { name: /^Continue/ }).click();
  await expect(noteField(itemCard(page, item.code))).toHaveValue(longNote);
  expect(consoleErrors.splice(0).join()).toContain('TypeError');
});

base('with no DSN, Sentry is not even fetched', async ({ page, server, consoleErrors }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  const asked = page.waitForResponse('/api/app-settings');
  await throwLater(page, 'unreported');
  expect(await (await asked).json()).toEqual({ sentryDsn: null });
  await page.waitForLoadState('networkidle');
  expect(server.requests.filter(({ url }) => url.includes('sentry'))).toEqual([]);
  expect(consoleErrors.splice(0)).toHaveLength(1);
});
