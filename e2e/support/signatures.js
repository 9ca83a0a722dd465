import { expect } from '@playwright/test';
import { button } from './locators.js';

export const OPERATOR = 'Operator’s signature';
export const OFFICER = 'Officer’s signature';

export const signingBox = (page, whose) => page.getByRole('group', { name: whose });

export const openPad = (page, whose) => signingBox(page, whose).getByRole('button').first().click();

/** Draws a few loops on the open pad. */
export async function scribble(page) {
  const pad = page.getByRole('dialog').locator('canvas');
  // The pad is sized once its code has come.
  await expect(pad).toHaveAttribute('width');
  const { x, y, height } = await pad.boundingBox();
  const moveTo = (step) =>
    page.mouse.move(x + 50 + step * 10 + 22 * Math.cos(step), y + height / 2 + 30 * Math.sin(step));
  await moveTo(0);
  await page.mouse.down();
  for (let step = 1; step < 20; step += 1) await moveTo(step);
  await page.mouse.up();
}

/** On Review, the operator and then the officer sign by hand. */
export async function signVisit(page) {
  for (const whose of [OPERATOR, OFFICER]) {
    await openPad(page, whose);
    await scribble(page);
    await button(page.getByRole('dialog'), 'Sign').click();
    await expect(button(page, `${whose}: Signed`)).toBeVisible();
  }
}
