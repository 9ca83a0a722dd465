import { seedGovernment } from '../../bench/support/seed.js';
import { inDays, makeAppointment } from '../../server/test/support/appointments.js';
import { raiseCorrection } from '../../server/test/support/corrections.js';
import { makeReport } from '../../server/test/support/reports.js';
import { expectFitsLargeText } from '../support/largeText.js';
import { button, main } from '../support/locators.js';
import { openPremises, premisesRow, searchField } from '../support/premises.js';
import {
  DESKTOP,
  expect,
  expectAccessible,
  PHONE,
  signIn,
  SMALL_PHONE,
  test,
} from '../support/test.js';

const NAME = 'Sample Kitchen';
const ALL_SIZES = [DESKTOP, PHONE, SMALL_PHONE];

test('acceptance 6: an officer of another government finds nothing, by search, URL or id', async ({
  page,
  server,
  government: { premises },
}) => {
  const other = await server.government({ premises: { name: 'Hill Diner' } });
  await signIn(page, other.officer, '/premises');
  await expect(premisesRow(page, 'Hill Diner')).toBeVisible();
  for (const typed of [premises.name, 'hill', premises.bizRegNo]) {
    await searchField(page).fill(typed);
    const expected = typed === 'hill' ? 'Hill Diner' : 'No premises found';
    await expect(main(page).getByText(expected)).toBeVisible();
  }
  for (const part of ['', '/designation', '/corrections']) {
    await page.goto(`/premises/${premises.id}${part}`);
    await expect(main(page).getByText('Not found')).toBeVisible();
    await expect(page.getByText(premises.name)).toHaveCount(0);
  }
  expect((await other.officer.get(`/api/premises/${premises.id}`)).status).toBe(404);
});

test('the list shows who is due and why, filters, and leads to the detail', async ({
  page,
  government: g,
}) => {
  await raiseCorrection(g, { at: inDays(-9), answer: { correctBy: inDays(-3).slice(0, 10) } });
  await makeReport(g, { general: 98 });
  await makeAppointment(g);
  await g.addPremises({ name: 'Corner Cafe', designation: 'none' });
  await signIn(page, g.officer, '/premises');

  const row = premisesRow(page, NAME);
  await expect(row).toContainText(/98\s*Eligible\s*Self-assessment.*Ineligible\s*Follow-up/);
  await expect(row).toContainText(/Next: .* Proposed/);
  await expectAccessible(page, ALL_SIZES);

  await page.getByRole('tab', { name: 'Due' }).click();
  await expect(premisesRow(page, 'Corner Cafe')).toBeHidden();
  await expect(row).toContainText('Corrections overdue');
  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Not designated' }).click();
  await button(page, 'Show results').click();
  await button(page, 'Show all premises').click();

  await openPremises(page, NAME);
  await expect(main(page).getByText('Two health checks have lapsed')).toHaveCount(2);
  await expect(button(page, 'Edit the profile')).toBeHidden();
  await expectAccessible(page, ALL_SIZES);

  await page.goBack();
  await openPremises(page, 'Corner Cafe');
  await expect(main(page).getByText('this one is not designated')).toBeVisible();
  await expect(button(page, 'Start follow-up evaluation')).toBeHidden();
  await button(page, 'Start consulting assessment').click();
  await expect(page).toHaveURL(/\/assessments\//);
});

test('a long list is fetched page by page, with few rows mounted', async ({
  page,
  server,
  government,
}) => {
  const seeded = await seedGovernment(server.db, government, { premises: 120 });
  const last = seeded.sort((one, other) => (one.searchKey < other.searchKey ? -1 : 1)).at(-1);
  await signIn(page, government.officer, '/premises');
  await expect(main(page).getByText('121 premises')).toBeVisible();
  await main(page).getByText('121 premises').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(premisesRow(page, last.name)).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await main(page).getByRole('button', { name: /호점/ }).count()).toBeLessThan(40);
});

test('a failed follow-up asks for a decision, which the operator then sees', async ({
  page,
  openDevice,
  government: g,
}) => {
  const { report } = await raiseCorrection(g);
  const owner = await openDevice(g.operator, { path: `/premises/${g.premises.id}` });
  await expect(main(owner).getByText('Designated', { exact: true })).toBeVisible();
  await expect(button(owner, 'Start follow-up evaluation')).toBeHidden();
  await button(owner, 'Designation history').click();

  await signIn(page, g.officer, `/reports/${report.id}`);
  await button(page, 'Decide on the designation').click();
  const reason = main(page).getByLabel('Reason');
  const save = button(page, 'Save the decision');
  await save.click();
  await expect(main(page).getByText('This is required.')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Keep' }).click();
  await reason.fill('One more chance');
  await expectAccessible(page);
  await save.click();
  await expect(main(page).getByText('The designation needs your decision')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Kept' })).toBeVisible();

  await page.getByRole('radio', { name: 'Revoke' }).click();
  await reason.fill('Still no health checks');
  await save.click();
  await button(page.getByRole('dialog'), 'Revoke').click();
  await expect(main(owner).getByText('Reason: Still no health checks')).toBeVisible();
  await expect(button(owner, 'Save the decision')).toBeHidden();

  await main(page).getByLabel('First day').fill('2020-01-01');
  await main(page).getByLabel('Last day').fill('2021-12-31');
  await reason.fill('From the paper register');
  await save.click();
  await expect(main(owner).getByText('Designation expired on 31 Dec 2021')).toBeVisible();
});

test('the premises screens hold doubled text and a long name at 320 px', async ({
  page,
  server,
}) => {
  const name = 'The Extraordinarily Long-Named Riverside Noodle and Dumpling House';
  const g = await server.government({ premises: { name } });
  await raiseCorrection(g, { answer: { correctBy: '2099-01-01' } });
  await signIn(page, g.lead);
  const detail = `/premises/${g.premises.id}`;
  const lastToLoad = {
    '/premises': 'Decision needed',
    [detail]: 'To fix',
    [`${detail}/designation`]: 'Entered with the premises',
    [`${detail}/corrections`]: 'To fix',
  };
  for (const [path, text] of Object.entries(lastToLoad)) {
    await page.goto(path);
    await expect(main(page).getByText(text)).toBeVisible();
    await expectFitsLargeText(page);
  }
});
