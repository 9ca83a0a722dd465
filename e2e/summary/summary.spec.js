import { seedGovernment } from '../../bench/support/seed.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, main, shown } from '../support/locators.js';
import { pageCount, pdfOf, printedPage, watchOutput } from '../support/output.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

const WHOLE_PAGE = [
  { width: 390, height: 6000 },
  { width: 1280, height: 3200 },
];

const chart = (page, name) => main(page).getByRole('region', { name, exact: true });

const seed = (server, government) =>
  seedGovernment(server.db, government, { premises: 60, reports: 200, days: 300 });

test('each kind of figure opens a list of as many', async ({ page, server, government: g }) => {
  await seed(server, g);
  await signIn(page, g.officer);
  await button(page, 'Area summary').click();
  await expect(chart(page, 'Taking part')).toContainText('Open premises61');
  await expectAccessible(page);

  // The chart, its row, where the row gives its count, and what the list calls its entries.
  const kinds = [
    ['Taking part', /^Have signed in/, /(\d+) of/, 'premises'],
    ['Verdicts', /^Ineligible/, /(\d+) of/, 'premises'],
    ['Spread of totals', /^80 to 84.5/, /(\d+) of/, 'premises'],
    ['Corrections', /^Fixed/, /(\d+) of/, 'corrections'],
    ['Items that fall short most often', /./, /(\d+) of/, 'premises'],
    ['Average total by month', /./, /(\d+) reports?/, 'reports?'],
    ['Operators beside officers', /^Operator’s total was/, /(\d+) of/, 'premises'],
    ['Items that operators rate above officers', /./, /(\d+) of/, 'premises'],
    ['Neighbourhoods', /^나루동, Evaluated/, /(\d+)$/, 'premises'],
    ['Neighbourhoods', /^No neighbourhood, Premises/, /(\d+)$/, 'premises'],
  ];
  for (const [index, [title, name, figure, unit]] of kinds.entries()) {
    const link = chart(page, title).getByRole('link', { name }).first();
    const [, count] = (await link.innerText()).match(figure);
    await link.click();
    await expect(page).toHaveURL(/summary\/list/);
    await expect(shown(page, new RegExp(`^${count} ${unit}$`))).toBeVisible();
    await screenshot(page, `summary-list-${index}`, [{ width: 390, height: 700 }]);
    await page.goBack();
  }

  await chart(page, 'Items that fall short most often').getByRole('link').first().click();
  await page.reload();
  await expect(shown(page, /^Fell short: \w\d\d \w/)).toBeVisible();
  await main(page).getByRole('link', { name: /호점/ }).first().click();
  await expect(page).toHaveURL(/reports\/[\w-]+$/);
});

test('filters narrow it, outlast a reload, and a new report shows at once', async ({
  page,
  government: g,
}) => {
  await g.addPremises({ category: 'Bakery' });
  await signIn(page, g.officer, '/summary');
  await expect(chart(page, 'Verdicts')).toContainText('No reports in this period.');
  await makeReport(g, { general: 70 });
  await expect(chart(page, 'Verdicts')).toContainText('Ineligible1 of 1');

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'This quarter' }).click();
  await button(page, 'Type of business: All').click();
  await page.getByRole('radio', { name: 'Korean' }).click();
  await button(page, 'Done').click();
  await screenshot(page, 'summary-filters');
  await button(page, 'Show results').click();
  await page.reload();
  await expect(chart(page, 'Taking part')).toContainText('Open premises1');
  await expect(button(page, 'Filters (2)')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(chart(page, 'Taking part')).toContainText('Open premises2');

  await page.goto('/summary?from=2026-05-02&to=2026-05-01');
  await expect(shown(page, 'The last day is before the first.')).toBeVisible();
});

for (const [locale, print, heading] of [
  ['en', 'Print', 'Items that fall short most often'],
  ['ko', '인쇄', '자주 미흡한 항목'],
]) {
  test.describe(() => {
    test.use({ locale });
    test(`it prints on three sheets of A4 (${locale})`, async ({ page, server, government: g }) => {
      await seed(server, g);
      await watchOutput(page);
      await signIn(page, g.officer, '/summary');
      const figure = chart(page, heading).getByRole('link').first();
      const [label, value] = (await figure.innerText()).split('\n');
      await screenshot(page, `summary-${locale}`, WHOLE_PAGE);
      const printed = await printedPage(page, print);
      await expect(printed.locator('tr', { hasText: label }).first()).toContainText(value);
      expect(pageCount(await pdfOf(page, `summary-${locale}`))).toBe(3);
    });
  });
}
