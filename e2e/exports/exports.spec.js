import { csvRows, workbookRows } from '../../server/test/support/exports.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button } from '../support/locators.js';
import { savedFile } from '../support/output.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

const radio = (page, name) => page.getByRole('dialog').getByRole('radio', { name });

test('each list downloads what its filters show', async ({ page, government }) => {
  await government.addPremises({ name: '=새벽별 국밥' });
  await makeReport(government, { general: 70 });
  await makeReport(government, { general: 90 });
  await signIn(page, government.officer, '/reports?verdict=ineligible');
  await button(page, 'Download').click();
  await expect(page.getByText('Reports: 1 row, as this list is filtered.')).toBeVisible();
  await screenshot(page, 'export');
  await expectAccessible(page);
  const reports = await savedFile(page, 'Download the file');
  expect(reports.name).toMatch(/^Reports-\d{4}-\d\d-\d\d\.xlsx$/);
  expect(await workbookRows(reports.bytes)).toMatchObject([{ Total: 70, Verdict: 'Ineligible' }]);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/premises?q=국밥');
  await button(page, 'Download').click();
  await radio(page, 'CSV').click();
  const premises = await savedFile(page, 'Download the file');
  expect(csvRows(premises.bytes)).toMatchObject([{ Name: "'=새벽별 국밥" }]);

  const lists = {
    '/schedule': 'Appointments',
    '/summary/list?figure=overdue': 'Summary list',
    '/consulting': 'Consulting records',
    [`/premises/${government.premises.id}/corrections`]: 'Corrections',
  };
  for (const [path, name] of Object.entries(lists)) {
    await page.goto(path);
    await screenshot(page, `export-${name}`);
    await button(page, 'Download').click();
    await expect(page.getByText(`${name}: 0 rows`)).toBeVisible();
  }
});

test('a long download warns first and shows progress, and a stopped or cut one saves nothing', async ({
  page,
  government,
}) => {
  const saved = [];
  page.on('download', (download) => saved.push(download));
  const answer = (path, rows) => page.route(path, (route) => route.fulfill({ json: { rows } }));
  await answer('**/api/exports/answers/size*', 1_500_000);
  await answer('**/api/exports/progress*', 600_000);
  const held = [];
  await page.route('**/api/exports/answers.csv*', (route) => held.push(route));
  await signIn(page, government.officer, '/reports');
  await button(page, 'Download').click();
  await radio(page, /^Answers/).click();
  await expect(page.getByText('the workbook goes on in a new sheet')).toBeVisible();
  await radio(page, 'CSV').click();
  await expect(page.getByText('Excel cannot hold this CSV file')).toBeVisible();
  await screenshot(page, 'export-too-long');

  await button(page, 'Download the file').click();
  await expect(page.getByText('Downloading: 600,000 of 1,500,000 rows')).toBeVisible();
  await screenshot(page, 'export-progress');
  await button(page, 'Stop').click();
  await expect(radio(page, 'CSV')).toBeChecked();
  await expect(page.getByText('No file was saved')).toBeHidden();

  await button(page, 'Download the file').click();
  await expect.poll(() => held.length).toBe(2);
  await held[1].fulfill({ contentType: 'text/csv', body: 'Report ID,Submitted\r\n' });
  await expect(page.getByRole('alert')).toContainText('No file was saved');
  expect(saved).toEqual([]);
});
