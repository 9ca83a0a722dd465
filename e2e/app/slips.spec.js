// Slips of the finger and of the browser's buttons, which must change nothing and lose nothing.
import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import starter from '../../server/checklists/starter.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, main, textbox } from '../support/locators.js';
import { searchField } from '../support/premises.js';
import { expect, signIn, test } from '../support/test.js';
import {
  dueDateField,
  itemCard,
  openStep,
  storeDraft,
  submitButton,
  submitWizard,
  unfold,
} from '../support/wizard.js';

const dialog = (page) => page.getByRole('dialog');
const back = (page) => page.evaluate(() => history.back());

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a double tap does not answer the item that opens under it', async ({
    page,
    government,
  }) => {
    await signIn(page, government.operator, `${await storeDraft(government, [])}?step=review`);
    const row = page.getByRole('button', { name: /^B02 / });
    await row.click();
    const tile = itemCard(page, 'B02').getByRole('radio', { name: 'Non-compliant' });
    const point = await centreOf(tile);
    await openStep(page, 'Review');
    // The row that lies where a tile will be.
    await row.evaluate((node, y) => {
      let list = node;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      list.scrollTop += node.getBoundingClientRect().top + node.offsetHeight / 2 - y;
    }, point.y);

    // Stamped as a finger would be, however long the page takes to draw.
    const devtools = await page.context().newCDPSession(page);
    async function tapAt(timestamp) {
      const touch = (type, touchPoints) =>
        devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
      await touch('touchStart', [point]);
      await touch('touchEnd', []);
    }
    const start = Date.now() / 1000;
    await tapAt(start);
    await expect(itemCard(page, 'B02')).toBeFocused();
    await tapAt(start + 0.2);
    await expect(tile).toBeFocused();
    await expect(tile).not.toBeChecked();
    await tapAt(start + 0.9);
    await expect(tile).toBeChecked();
  });
});

test('a double click presses one button twice, and never the one that replaces it', async ({
  page,
  government,
}) => {
  const required = completeAnswers(starter).filter(({ itemCode }) => !itemCode.startsWith('C'));
  await signIn(page, government.operator, `${await storeDraft(government, required)}?step=general`);
  const card = await unfold(itemCard(page, 'G01'));
  const score = Number(await card.getByRole('textbox').first().inputValue());
  await button(card, 'Half a point less').dblclick();
  await expect(card.getByRole('textbox').first()).toHaveValue(String(score - 1));

  // No bonus item is answered, and the main button leads on all the same.
  await openStep(page, 'Common');
  await button(page, 'Next: Review').dblclick();
  await expect(submitButton(page)).toBeEnabled();
  await expect(dialog(page)).toBeHidden();
});

test('Back closes a dialog, keeps the screen, and then leaves it', async ({ page, government }) => {
  await storeDraft(government, completeAnswers(starter));
  await signIn(page, government.operator);
  await page.getByRole('button', { name: /^Continue/ }).click();
  await submitButton(page).click();
  await expect(dialog(page)).toBeVisible();
  await back(page);
  await expect(dialog(page)).toBeHidden();
  await expect(page).toHaveURL(/step=review/);
  await expect(submitButton(page)).toBeVisible();

  await back(page);
  await expect(page).toHaveURL('/home');
  await button(page, 'Discard draft').click();
  await expect(dialog(page)).toBeVisible();
  await page.evaluate(() => history.forward());
  await expect(submitButton(page)).toBeVisible();
  await expect(dialog(page)).toBeHidden();
  expect((await government.operator.get('/api/reports')).body.items).toEqual([]);
});

test('Back on an unsaved form asks, and a second Back only closes the question', async ({
  page,
  government,
}) => {
  await signIn(page, government.lead, '/admin');
  await page.getByRole('button', { name: /^Local government/ }).click();
  const name = textbox(main(page), 'Name');
  await name.fill('Riverside');
  await back(page);
  await expect(dialog(page)).toContainText('Leave without saving?');
  await expect(page).toHaveURL('/admin/government');
  await back(page);
  await expect(dialog(page)).toBeHidden();
  await expect(page).toHaveURL('/admin/government');

  await name.press('Enter');
  await expect
    .poll(async () => (await government.lead.get('/api/admin/government')).body.name)
    .toBe('Riverside');
});

test('a Correct by date that is half typed or has passed is asked for again', async ({
  page,
  government: g,
}) => {
  const answers = completeAnswers(starter, {
    basic: { B01: 'correction', B02: 'correction' },
    extras: { B02: { correctBy: '2024-03-15' } },
  });
  const path = await storeDraft(g, answers, {
    by: g.officer,
    type: 'consulting',
    startedAt: '2024-03-01T01:00:00.000Z',
  });
  await signIn(page, g.officer, `${path}?step=basic`);
  const dateOf = (code) => itemCard(page, code).getByLabel('Correct by');
  await dueDateField(itemCard(page, 'B01'));
  await dateOf('B01').pressSequentially('11');
  await expect(itemCard(page, 'B01')).toContainText('Finish the date, or clear it.');

  await openStep(page, 'Review');
  await expect(submitButton(page)).toBeDisabled();
  await page.getByRole('button', { name: /^B02 .*has passed/ }).click();
  await dateOf('B02').fill('2099-01-31');
  await button(itemCard(page, 'B01'), 'Clear').click();
  await dateOf('B01').pressSequentially('11112099');
  await expect(dateOf('B01')).toHaveValue('2099-11-11');

  await openStep(page, 'Review');
  await expect(page.getByRole('button', { name: /^B01 / })).toContainText('Correct by 11 Nov 2099');
  await expect(page.getByRole('button', { name: /^B02 / })).toContainText('Correct by 31 Jan 2099');
  await submitWizard(page);
});

test('a reload keeps the search and the tab in Premises', async ({ page, government }) => {
  await signIn(page, government.officer, '/premises');
  await searchField(page).fill('달빛 & co');
  await page.getByRole('tab', { name: 'Ineligible' }).click();
  await expect(page).toHaveURL(/q=.*view=|view=.*q=/);
  await page.reload();
  await expect(searchField(page)).toHaveValue('달빛 & co');
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Ineligible');
});

test('a filter starts its list at the top, and a report scrolls by keys', async ({
  page,
  government,
}) => {
  for (let count = 0; count < 15; count += 1) await makeReport(government, { general: 80 + count });
  await page.setViewportSize({ width: 1280, height: 600 });
  await signIn(page, government.officer, '/reports');
  const newest = main(page).getByRole('button', { name: /\b94\b/ });
  await page.getByRole('radio', { name: 'Self-assessment' }).click();
  await newest.hover();
  await page.mouse.wheel(0, 600);
  await expect(newest).not.toBeInViewport();
  await page.getByRole('radio', { name: 'All' }).first().click();
  await expect(newest).toBeInViewport();

  await newest.click();
  await expect(newest).toHaveAttribute('aria-current', 'true');
  await newest.click();
  const lastLine = main(page).getByRole('row').last();
  await lastLine.waitFor();
  await expect(main(page)).toBeFocused();
  await page.keyboard.press('End');
  await expect(lastLine).toBeInViewport();
});
