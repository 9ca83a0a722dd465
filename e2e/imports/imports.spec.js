import { readSheet } from 'read-excel-file/node';
import { IMPORT_PATH } from '../../server/test/support/imports.js';
import { chooseFile, select } from '../support/imports.js';
import { button, main, shown } from '../support/locators.js';
import { savedFile } from '../support/output.js';
import { DESKTOP, expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

test.use({ viewport: DESKTOP });

test('a register, its designations and next month’s register are previewed, then stored', async ({
  page,
  government,
}) => {
  const count = async () => (await government.lead.get('/api/premises')).body.total;
  await signIn(page, government.lead, '/admin/import');
  await screenshot(page, 'import-start');
  await chooseFile(page, 'register.csv');
  await expect(shown(page, '8 to create')).toBeVisible();
  await expect(button(page, 'Licence number: B · 관리번호')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'import-preview');
  expect(await count()).toBe(1);
  await button(page, 'Import').dblclick();
  await expect(shown(page, '8 created')).toBeVisible();

  await button(page, 'Import another file').click();
  await page.getByRole('checkbox', { name: /^These premises are designated/ }).click();
  await chooseFile(page, 'designations.xlsx');
  await expect(shown(page, '0 to create')).toBeVisible();
  await expect(shown(page, /느티나무 보리밥/)).toBeVisible();
  await screenshot(page, 'import-designations');
  await page.getByRole('checkbox', { name: /^Add the premises/ }).click();
  await expect(shown(page, '1 to create')).toBeVisible();
  await button(page, 'Import').click();

  await button(page, 'Import another file').click();
  await chooseFile(page, 'register-next-month.csv');
  await expect(shown(page, 'Row 7 · "바다" 횟집')).toBeVisible();
  await screenshot(page, 'import-next-month');
  await button(page, 'Import').click();
  await button(page, 'Import and close').click();
  await expect(shown(page, '1 closed')).toBeVisible();
  await screenshot(page, 'import-done');

  await page.goto('/admin/neighbourhoods');
  await select(page, '나루동2가 · 2 premises', 'Field Officer');
  await expect(page.getByText(/changing 2 premises/)).toBeVisible();
  await screenshot(page, 'neighbourhoods');
  await page.goto('/premises');
  await button(page, 'Filters').click();
  await select(page, 'Officer in charge', 'Field Officer');
  await screenshot(page, 'premises-filters');
  await button(page, 'Show results').click();
  await expect(main(page).getByText('2 premises', { exact: true })).toBeVisible();
});

test('unknown columns can be chosen, and problem rows downloaded', async ({ page, government }) => {
  await signIn(page, government.lead, '/admin/import');
  const buffer = Buffer.from('Shop,Tax ID\nQuay Inn,111-11-11111\nMill Inn,12\n');
  await chooseFile(page, { name: 'ours.csv', mimeType: 'text/csv', buffer });
  await expect(shown(page, /No column of names/)).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await select(page, 'Name', 'A · Shop');
  await select(page, 'Registration number', 'B · Tax ID');
  await expect(shown(page, 'Row 3 · Tax ID')).toBeVisible();
  await screenshot(page, 'import-problems');
  const { bytes } = await savedFile(page, 'Download these rows');
  expect((await readSheet(Buffer.from(bytes)))[1].slice(0, 2)).toEqual(['Mill Inn', '12']);
});

test('when the reply to an import is lost, the preview shows that nothing is left', async ({
  page,
  government,
}) => {
  await signIn(page, government.lead, '/admin/import');
  await chooseFile(page, 'register.csv');
  await expect(shown(page, '8 to create')).toBeVisible();
  const isStoring = ({ pathname, searchParams }) =>
    pathname === IMPORT_PATH && searchParams.get('dryRun') !== 'true';
  await page.route(isStoring, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Import').click();
  await expect(shown(page, /The preview shows what is left to do/)).toBeVisible();
  await expect(shown(page, '0 to create')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  expect((await government.lead.get('/api/premises')).body.total).toBe(9);
});
