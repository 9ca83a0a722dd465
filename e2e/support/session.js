import { expect } from '@playwright/test';

/** Signs in without the form, and opens `path`. The page's context needs a `baseURL`. */
export async function signIn(page, { loginId, password }, path = '/') {
  const data = { loginId, password, useCookie: true };
  const reply = await page.request.post('/auth/login', { data });
  await expect(reply).toBeOK();
  const session = JSON.stringify({ format: 1, record: { user: (await reply.json()).user } });
  await page.goto('/manifest.json');
  await page.evaluate((text) => localStorage.setItem('session', text), session);
  await page.goto(path);
}

export async function signInByForm(page, { loginId, password }) {
  await page.getByLabel('ID', { exact: true }).fill(loginId);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function choosePassword(page, password, repeated = password) {
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat new password').fill(repeated);
  await page.getByRole('button', { name: 'Change password' }).click();
}

/** Follows the main navigation, from a screen that shows it. */
export async function openMainScreen(page, name) {
  const navigation = page.getByRole('navigation', { name: 'Main' });
  // A mark of what is new follows the name.
  const link = page.getByRole('link', { name: new RegExp(`^${name}(,|$)`) });
  await navigation.waitFor();
  if (!(await link.isVisible())) await navigation.getByRole('button', { name: 'More' }).click();
  await link.click();
}

export async function signOut(page) {
  await openMainScreen(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

/** Storing the whole app is costly, so the page's request to do so waits for `readyForOffline`. */
export const holdServiceWorker = (context) =>
  context.addInitScript(() => {
    const workers = window.origin !== 'null' && navigator.serviceWorker;
    if (!workers || workers.controller) return;
    const register = workers.register.bind(workers);
    const released = new Promise((resolve) => (window.releaseServiceWorker = resolve));
    workers.register = (...args) => released.then(() => register(...args));
  });

/** Waits until the app could start again with no connection. */
export const readyForOffline = (page) =>
  page.waitForFunction(() => {
    window.releaseServiceWorker?.();
    return navigator.serviceWorker.controller?.state === 'activated';
  });
