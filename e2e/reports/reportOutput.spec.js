import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { uploadPhoto } from '../../server/test/support/pictures.js';
import { makeReport } from '../../server/test/support/reports.js';
import { printedPage, sharedText, watchOutput } from '../support/output.js';
import { expect, signIn, test } from '../support/test.js';
import { itemCard } from '../support/wizard.js';

const TRICKY = '<script>alert(1)</script> {{count}} $t(x) $& &amp; "따옴표"';

test('markup in a note is the same on screen, in print and in the shared text', async ({
  page,
  server,
}) => {
  const name = '<b>{{name}}</b> $t(common:yes)';
  const government = await server.government({ premises: { name } });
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

  const printed = await printedPage(page);
  await expect(printed.locator('body')).toContainText(TRICKY);
  await expect(printed.locator('body')).toContainText(name);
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
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Hygiene-assessment-report-Sample-Kitchen.*\.txt$/);
  expect(await readFile(await download.path(), 'utf8')).toContain('Total: 88.5 / 100');
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test('the printed report is A4, in our own font, with every item and its photos', async ({
    page,
    context,
    server,
  }) => {
    const government = await server.government({ premises: { name: '예시 국밥집' } });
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

    const printed = await printedPage(page, '인쇄');
    await expect(printed.locator('h1')).toHaveText('위생 평가 결과 보고서');
    await expect(printed.locator('body')).toContainText('사진 1장은 불러오지 못해');
    expect(await printed.locator('img').evaluate((img) => img.naturalWidth)).toBeGreaterThan(0);
    const words = await printed.locator('body').textContent();
    for (const item of government.template.items)
      expect(words).toContain(item.translations.ko.title);

    const hasEveryGlyph = (root) => {
      const { body, fonts } = root.ownerDocument;
      return fonts.size > 0 && fonts.check(getComputedStyle(body).font, body.textContent);
    };
    expect(await printed.evaluate(hasEveryGlyph)).toBe(true);

    const paper = await context.newPage();
    await paper.goto('/manifest.json');
    await paper.setContent(await page.locator('#printed-page').getAttribute('srcdoc'));
    await paper.evaluate(() => document.fonts.ready);
    const path = process.env.SCREENSHOTS && `${process.env.SCREENSHOTS}/report.pdf`;
    const pdf = (await paper.pdf({ preferCSSPageSize: true, path })).toString('latin1');
    expect(pdf).toMatch(/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/);
    expect(pdf).toMatch(/FontName \S+Pretendard/);
  });
});
