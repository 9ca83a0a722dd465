import { fileURLToPath } from 'node:url';
import { samplePath } from '../../server/test/support/imports.js';
import { button } from './locators.js';

export async function chooseFile(page, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles(file.buffer ? file : fileURLToPath(samplePath(file)));
}

export async function select(page, field, option) {
  await page.getByRole('button', { name: new RegExp(`^${field}: `) }).click();
  await page.getByRole('radio', { name: option }).click();
  await button(page, 'Done').click();
}
