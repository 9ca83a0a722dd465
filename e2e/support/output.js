import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { button } from './locators.js';

const NO_PRINT_DIALOG = () => {
  window.print = () => document.getElementById('printed-page').setAttribute('data-printed', '');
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

/** The document that the print dialog was opened on. It lasts until the next click or key. */
export const printedDocument = (page) => page.locator('#printed-page[data-printed] .paper');

/** Presses Print, and gives the document that was printed. */
export async function printedPage(page, name = 'Print') {
  await button(page, name).click();
  await printedDocument(page).waitFor({ state: 'attached' });
  return printedDocument(page);
}

/** What the browser's own Print gives. It is saved as `<name>.pdf` when SCREENSHOTS names a folder. */
export function pdfOf(page, name) {
  const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/${name}.pdf`;
  return page.pdf({ preferCSSPageSize: true, path });
}

export const pageCount = (pdf) => pdf.toString('latin1').match(/\/Type \/Page\b/g).length;

/** Presses a button, and gives the file that it downloads. */
export async function savedFile(page, name) {
  const downloading = page.waitForEvent('download');
  await button(page, name).click();
  const download = await downloading;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
