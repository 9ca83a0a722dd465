import { makeReport } from '../../server/test/support/reports.js';
import { button } from '../support/locators.js';
import { printedPage, watchOutput } from '../support/output.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

test('a browser that is too old is told so, in both languages', async ({ page, consoleErrors }) => {
  await page.addInitScript(() => delete Array.prototype.findLast);
  await page.goto('/');
  await expect(page.getByRole('heading')).toHaveText([/너무 오래되었습니다/, /too old/]);
  await expect(page.getByRole('main')).toContainText('Safari (iOS) 15.4');
  await screenshot(page, 'old-browser');
  // The app itself fails to start there.
  consoleErrors.splice(0);
});

test.describe('inside KakaoTalk', () => {
  test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 14; wv) Mobile Safari/537.36 KAKAOTALK' });

  test('Sign-in and Print point to the usual browser', async ({ page, government }) => {
    await watchOutput(page);
    await page.goto('/');
    await expect(page.getByText('This page is open inside another app')).toBeVisible();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'in-app-browser');

    await signIn(page, government.operator, `/reports/${(await makeReport(government)).id}`);
    await printedPage(page);
    await expect(page.getByText('If nothing happened')).toBeVisible();
  });
});
