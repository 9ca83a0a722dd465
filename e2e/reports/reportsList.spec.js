import { makeReport } from '../../server/test/support/reports.js';
import { expectFitsLargeText } from '../support/largeText.js';
import { DESKTOP, expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

const totalsOn = async (page) => {
  const rows = page.getByRole('main').getByRole('button', { name: /(Eligible|Ineligible)$/ });
  const texts = await rows.allInnerTexts();
  return texts.map((text) => Number(text.match(/^[\d.]+$/m)[0])).sort();
};
const expectTotals = (page, totals) => expect.poll(() => totalsOn(page)).toEqual(totals);

async function makeReports(government) {
  const { premises, operator } = await government.addPremises({ name: 'Sample Noodle Bar' });
  // In Seoul, the first is just before midnight on 1 March, and the second just after it.
  await makeReport(government, { general: 70, at: '2024-03-01T14:59:00Z' });
  await makeReport(government, { type: 'followUp', general: 90, at: '2024-03-01T15:01:00Z' });
  await makeReport(government, { by: operator, premisesId: premises.id, general: 60 });
}

test('an officer filters reports, and the address keeps the filters', async ({
  page,
  government,
}) => {
  await makeReports(government);
  await page.setViewportSize(DESKTOP);
  await signIn(page, government.officer, '/reports');
  await expectTotals(page, [60, 70, 90]);
  await expect(page.getByRole('button', { name: /^2 Mar 2024 00:01/ })).toBeVisible();
  await screenshot(page, 'reports');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Ineligible' }).click();
  await expectTotals(page, [60, 70]);
  await page.getByRole('button', { name: /^Premises:/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Sample Kitchen/ })
    .click();
  await expectTotals(page, [70]);
  await page.reload();
  await expect(page.getByRole('button', { name: /^Premises: Sample Kitchen/ })).toBeVisible();
  await expectTotals(page, [70]);

  await page.getByRole('radio', { name: 'Follow-up evaluation' }).click();
  await expect(page.getByText('No report matches these filters.')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page).toHaveURL('/reports');

  await page.getByLabel('From', { exact: true }).pressSequentially('03032024');
  await expectTotals(page, [60]);
  await page.getByLabel('From', { exact: true }).fill('2024-03-02');
  await page.getByLabel('To', { exact: true }).fill('2024-03-02');
  await expectTotals(page, [90]);
  await page.getByLabel('To', { exact: true }).fill('2024-03-01');
  await expect(page.getByText('The last day is before the first.')).toBeVisible();
});

test('on a phone the filters are in a dialog, and an operator sees only their own', async ({
  page,
  government,
  openDevice,
}) => {
  await makeReports(government);
  await signIn(page, government.officer, '/reports?type=self&verdict=nonsense');
  await expectTotals(page, [60, 70]);
  await page.getByRole('button', { name: 'Filters (1)' }).click();
  await page.getByRole('radio', { name: 'Follow-up evaluation' }).click();
  await page.getByRole('button', { name: 'Show results' }).click();
  await expectTotals(page, [90]);
  await expectFitsLargeText(page);

  await expectTotals(await openDevice(government.operator, { path: '/reports' }), [70, 90]);
});

test("each of the dashboard's figures leads to its list", async ({ page, government }) => {
  await makeReports(government);
  await makeReport(government, { general: 85 });
  await signIn(page, government.lead);
  const main = page.getByRole('main');
  await expect(main.getByRole('button', { name: /Sample Noodle Bar.*60 points/ })).toBeVisible();
  await screenshot(page, 'dashboard');
  await expectAccessible(page);

  const destinations = [
    ['link', 'Ineligible: 1', '/premises?view=ineligible'],
    ['link', 'Due for a visit: 2', '/premises?view=due'],
    ['link', 'Not started: 2', '/premises?consultingStatus=notStarted'],
    ['link', 'Average total, last 90 days: 72.5. From 2 reports', /\/reports\?from=/],
    ...['Premises', 'Consulting', 'Schedule', 'Reports', 'Admin'].map((name) => [
      'button',
      name,
      `/${name.toLowerCase()}`,
    ]),
  ];
  for (const [role, name, address] of destinations) {
    await main.getByRole(role, { name, exact: true }).click();
    await expect(page).toHaveURL(address);
    await page.goBack();
  }
  await expectFitsLargeText(page);
});
