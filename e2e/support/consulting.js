import { button, textbox } from './locators.js';

export const radio = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) });

/** From a premises' page to a consulting record that is ready to save. */
export async function writeRecord(page, findings) {
  await button(page, 'Record consulting session').click();
  await textbox(page, 'Findings').fill(findings);
}

export async function saveRecord(page) {
  await button(page, 'Save').click();
  await page.waitForURL(/\/consulting\/[\w-]+$/);
}
