import { test as base, expect } from '@playwright/test';
import { holdServiceWorker, signIn } from './session.js';

export { expect };
export * from './screens.js';
export * from './session.js';

// The browser's own notes on a refused or lost request, which tests cause on purpose.
const NETWORK_NOTE = /^(Failed to load resource|WebSocket connection to)/;

function collectErrors(context, errors) {
  context.on('weberror', (failure) =>
    errors.push(failure.error().stack ?? failure.error().message),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOTE.test(message.text()))
      errors.push(message.text());
  });
}

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  /** The real server, on a database and a port of this test's own, with its fault switch. */
  async server({ serverOptions }, use) {
    // Imported here, so that the process that only lists the tests does not load the server.
    const { startStandIn } = await import('../../server/test/support/standIn.js');
    const server = await startStandIn(serverOptions);
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  government: async ({ server }, use) => use(await server.government()),

  /** Any left at the end fail the test. One that expects some takes them out with `splice(0)`. */
  async consoleErrors({}, use) {
    const errors = [];
    await use(errors);
    expect(errors, 'console errors').toEqual([]);
  },

  async context({ context, consoleErrors }, use) {
    collectErrors(context, consoleErrors);
    await holdServiceWorker(context);
    await use(context);
  },

  /** Opens a page on another device, signed in if given an account. */
  async openDevice({ browser, baseURL, consoleErrors }, use) {
    const contexts = [];
    await use(async (account, { path = '/', ...options } = {}) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      collectErrors(context, consoleErrors);
      await holdServiceWorker(context);
      const page = await context.newPage();
      await (account ? signIn(page, account, path) : page.goto(path));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
