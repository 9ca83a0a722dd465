import { expect } from '@playwright/test';

const NO_PRINT_DIALOG = () => {
  window.print = () => document.documentElement.setAttribute('data-printed', '');
};

/** Call before the page loads: the print dialog is left out, and Share falls back to copying. */
export async function watchOutput(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await page.addInitScript(NO_PRINT_DIALOG);
}

export async function sharedText(page, name = 'Share') {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await page.getByRole('button', { name, exact: true }).click();
  const read = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(read).not.toBe('');
  return read();
}

/** Presses Print, and gives the root of the document that was printed. */
export async function printedPage(page, name = 'Print') {
  await page.getByRole('button', { name, exact: true }).click();
  const root = page.frameLocator('#printed-page').locator('html[data-printed]');
  await root.waitFor({ state: 'attached' });
  return root;
}
