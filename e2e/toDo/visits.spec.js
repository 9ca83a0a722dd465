import {
  addThing,
  entryOf,
  proposeNextVisit,
  radio,
  recordVisit,
  saveRecord,
  tickThing,
  writeVisit,
} from '../support/consulting.js';
import { button, shown } from '../support/locators.js';
import { printedPage, watchOutput } from '../support/output.js';
import { thumbnails } from '../support/photos.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

const FILTERS = 'Soak the hood filters <b>weekly</b>';
const TUBS = 'Date each tub';
const BOARDS = 'Buy a red board';

test('things to do and photos lead from visit to visit, one of them written offline', async ({
  page,
  context,
  government: g,
  openDevice,
}) => {
  test.slow();
  const premises = `/premises/${g.premises.id}`;
  await watchOutput(page);
  await signIn(page, g.officer, premises);
  const owner = await openDevice(g.operator, { path: '/to-do' });
  await expect(shown(owner, 'Nothing to do')).toBeVisible();

  await writeVisit(page, { findings: 'Greasy hood', things: [FILTERS, TUBS, ''], photo: true });
  await entryOf(page, 'Thing to do 3').getByLabel('To do by (optional)').fill('2099-01-01');
  await button(page, 'Save').click();
  await expect(entryOf(page, 'Thing to do 3')).toContainText('This is required.');
  await entryOf(page, 'Thing to do 3').getByLabel('To do by (optional)').fill('');
  await page.reload();
  await saveRecord(page);
  await shown(page, 'No next visit is planned').waitFor();
  await screenshot(page, 'record-offer');
  await proposeNextVisit(page);
  await expect(owner.getByRole('link', { name: 'Schedule, 1 to confirm' })).toBeVisible();
  await expect(shown(owner, '2 things to do')).toBeVisible();
  await tickThing(owner, TUBS, { photo: true });
  await expect(entryOf(page, TUBS)).toContainText('Ticked by the operator');
  await expect(thumbnails(entryOf(page, TUBS))).toBeEnabled();
  await screenshot(owner, 'ticked');

  await page.goto(premises);
  await expect(entryOf(page, FILTERS)).toContainText('Not done yet');
  await context.setOffline(true);
  await writeVisit(page, { findings: 'Cleaner', things: [BOARDS], photo: true, pair: true });
  await expect(radio(page.getByRole('radiogroup', { name: FILTERS }), 'Still open')).toBeChecked();
  await expect(page.getByRole('radiogroup', { name: TUBS })).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'form', [
    { width: 390, height: 2600 },
    { width: 1280, height: 1700 },
  ]);
  await saveRecord(page);
  await expect(entryOf(page, BOARDS)).toBeVisible();
  await context.setOffline(false);
  await expect(entryOf(owner, BOARDS)).toBeVisible({ timeout: 20_000 });
  await expect(entryOf(owner, FILTERS)).toHaveCount(1);

  await button(page, 'Amend').click();
  await addThing(page, 'Keep the log');
  await saveRecord(page);
  await expect(entryOf(owner, 'Keep the log')).toBeVisible();
  await expect(button(page, 'Before, pair 1')).toBeEnabled();
  await expectAccessible(page);
  await screenshot(page, 'record', [
    { width: 390, height: 1500 },
    { width: 1280, height: 1300 },
  ]);
  const printed = await printedPage(page, 'Print');
  await expect(printed).toContainText(FILTERS);
  await expect(printed.locator('td img')).toHaveCount(2);

  await page.goto(premises);
  await recordVisit(page, { findings: 'All in place', done: [FILTERS, BOARDS], final: true });
  await expect(shown(owner, '1 thing to do')).toBeVisible();

  await watchOutput(owner);
  await owner.goto('/programmes');
  await button(owner, 'Closing report').click();
  await expect(shown(owner, 'What was done (3 of 4)')).toBeVisible();
  await expectAccessible(owner);
  await screenshot(owner, 'closing', [
    { width: 390, height: 1500 },
    { width: 1280, height: 1500 },
  ]);
  const closing = await printedPage(owner, 'Print');
  await expect(closing).toContainText(/Visits \(3\).*Greasy hood.*Cleaner.*All in place/s);
  await expect(closing.locator('td img')).toHaveCount(3);
});
