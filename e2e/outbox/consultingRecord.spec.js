import { saveRecord, writeRecord } from '../support/consulting.js';
import { button, textbox } from '../support/locators.js';
import { expect, signIn, test } from '../support/test.js';

test('a saved record says neither that it is unsaved, nor that a discarded assessment is coming', async ({
  page,
  government: g,
}) => {
  await signIn(page, g.officer, `/premises/${g.premises.id}`);
  await writeRecord(page, '');
  await button(page, 'Start consulting assessment').click();
  await page.waitForURL(/\/assessments\//);
  const assessment = `/api${new URL(page.url()).pathname}`;
  await page.goBack();
  await button(page, 'Save').click();
  await expect(page.getByText(/^Not saved yet/)).toBeVisible();
  await textbox(page, 'Findings').fill('Grease on the hood');
  await saveRecord(page);
  // Counted once, since a toast would leave by itself while an assertion waited.
  expect(await page.getByText(/^Not saved yet/).count()).toBe(0);
  await expect(page.getByText('The report has not arrived yet.').first()).toBeVisible();

  await g.officer.delete(assessment);
  await page.reload();
  await expect(page.getByText('Grease on the hood').first()).toBeVisible();
  await expect(page.getByText('The report has not arrived yet.')).toHaveCount(0);
});
