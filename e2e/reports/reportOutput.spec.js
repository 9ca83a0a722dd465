import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../../server/test/support/pictures.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button } from '../support/locators.js';
import {
  pageCount,
  pdfOf,
  printedDocument,
  printedPage,
  savedFile,
  sharedText,
  watchOutput,
} from '../support/output.js';
import { expect, signIn, test } from '../support/test.js';
import { itemCard } from '../support/wizard.js';

const TRICKY = '<script>alert(1)</script> {{count}} $t(x) $& &amp; "따옴표"';

test('markup in a note is the same on screen, in print and in the shared text', async ({
  page,
  server,
}) => {
  const name = "</style><b>{{name}}</b>'; } $t(common:yes)";
  const government = await server.government({ name, premises: { name } });
  const basic = { B01: 'noncompliant' };
  const { id } = await makeReport(government, { basic, extras: { B01: { note: TRICKY } } });
  await watchOutput(page);
  await signIn(page, government.operator, `/reports/${id}`);

  await expect(itemCard(page, 'B01')).toContainText(TRICKY);
  await expect(page.getByRole('main').getByText(name).first()).toBeVisible();

  const text = await sharedText(page);
  expect(text).toContain(`Violation: ${TRICKY}`);
  expect(text).toContain(`Premises: ${name}`);
  expect(text).toContain('Verdict: Ineligible');
  expect(text).toContain('Total: 100 / 100');
  expect(text).toContain('not an official decision');

  const printed = await printedPage(page);
  await expect(printed).toContainText(TRICKY);
  await expect(printed).toContainText(name);
  await expect(printed.locator('.letterhead')).toHaveText(name);
  await expect(printed.locator('script')).toHaveCount(0);
});

test('the share sheet gets a summary with its author and version, and may be cancelled', async ({
  page,
  government,
}) => {
  const { id } = await makeReport(government, { type: 'followUp' });
  await page.addInitScript(() => {
    navigator.share = async ({ text }) => {
      globalThis.offered = text;
      throw new DOMException('Cancelled', 'AbortError');
    };
  });
  await signIn(page, government.operator, `/reports/${id}`);
  await page.getByRole('button', { name: 'Share' }).click();

  const text = await (await page.waitForFunction(() => globalThis.offered)).jsonValue();
  const { displayName } = government.officer.user;
  expect(text).toContain(`Type: Follow-up evaluation\nAssessed by: ${displayName}\nSubmitted: `);
  expect(text).toContain('Checklist: Version 1');
  await expect(page.getByRole('main')).toContainText(new RegExp(`${displayName}.*Version 1`));
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeHidden();
});

test('where a browser can neither share nor copy, the summary is downloaded', async ({
  page,
  government,
}) => {
  const { id } = await makeReport(government, { general: 88.5 });
  await watchOutput(page);
  await page.addInitScript(() => delete Navigator.prototype.clipboard);
  await signIn(page, government.operator, `/reports/${id}`);
  const { name, bytes } = await savedFile(page, 'Share');
  expect(name).toMatch(/^Hygiene-assessment-report-Sample-Kitchen.*\.txt$/);
  expect(bytes.toString()).toContain('Total: 88.5 / 100');
});

test('offline, Ctrl+P and the browser’s menu print the whole report, until it is left', async ({
  page,
  context,
  government,
}) => {
  const photoIds = [randomUUID()];
  await uploadPhoto(government.officer, { id: photoIds[0], premisesId: government.premises.id });
  const finding = { basic: { B01: 'noncompliant' }, extras: { B01: { photoIds } } };
  const { id } = await makeReport(government, { type: 'followUp', ...finding });
  await watchOutput(page);
  await signIn(page, government.officer, `/reports/${id}`);
  await itemCard(page, 'B01').locator('img').waitFor({ state: 'attached' });
  await context.setOffline(true);

  const byMenu = await pdfOf(page, 'report-by-menu');
  expect(pageCount(byMenu)).toBeGreaterThan(2);
  expect(byMenu.toString('latin1')).toContain('/Subtype /Image');

  await page.keyboard.press('Control+p');
  await expect(printedDocument(page).locator('img')).toHaveCount(1);
  await expect(printedDocument(page)).toBeHidden();

  await button(page, 'Back').click();
  await expect(page).not.toHaveURL(/reports\/./);
  await pdfOf(page, 'another-screen');
  await expect(page.locator('#printed-page')).toHaveCount(0);
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test('the printed report is A4, in our own font, with every item and its photos', async ({
    page,
    server,
  }) => {
    const government = await server.government({
      name: '강변구',
      premises: { name: '예시 국밥집' },
    });
    const photoIds = [randomUUID(), randomUUID()];
    await uploadPhoto(government.officer, { id: photoIds[0], premisesId: government.premises.id });
    await makeReport(government, { general: 96 });
    const { id } = await makeReport(government, {
      type: 'followUp',
      general: 72,
      basic: { B01: 'noncompliant', B02: 'correction' },
      extras: { B01: { note: '조리원 두 명의 보건증이 만료됨\n이번 주 재검 예정', photoIds } },
    });
    await watchOutput(page);
    await signIn(page, government.officer, `/reports/${id}`);

    await button(page, '인쇄').click();
    await expect(page.getByRole('dialog')).toContainText('사진 1장을 불러오지 못했습니다');
    const printed = await printedPage(page, '빼고 인쇄');
    await expect(printed.locator('h1')).toHaveText('위생 평가 결과 보고서');
    await expect(printed).toContainText('사진 1장은 불러오지 못해');
    expect(await printed.locator('img').evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);
    const words = await printed.textContent();
    for (const item of government.template.items)
      expect(words).toContain(item.translations.ko.title);

    const pdf = (await pdfOf(page, 'report')).toString('latin1');
    expect(pdf).toMatch(/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/);
    const fonts = pdf.match(/FontName \S+/g);
    expect(fonts.filter((font) => !font.includes('Pretendard'))).toEqual([]);
  });
});
