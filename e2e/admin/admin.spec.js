import { button, main, textbox } from '../support/locators.js';
import { printedPage, watchOutput } from '../support/output.js';
import {
  expect,
  expectAccessible,
  openMainScreen,
  screenshot,
  signIn,
  signInByForm,
  test,
} from '../support/test.js';

const openTask = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
const agree = (page, name) => button(page.getByRole('dialog'), name).click();

const readIssued = async (page) => ({
  loginId: await page.getByTestId('issued-login-id').textContent(),
  password: await page.getByTestId('issued-password').textContent(),
});

const everythingStored = async (context) =>
  JSON.stringify(await context.storageState({ indexedDB: true }));

test('acceptance 10: a premises account that the lead officer disables is signed out', async ({
  page,
  government,
  server,
  openDevice,
}) => {
  // With no socket to tell it, the operator's device learns of it only by its next refresh.
  server.fault('offline', { path: '^/api/live' });
  const phone = await openDevice(government.operator, { path: '/schedule' });
  await expect(main(phone).getByText('No appointments this month')).toBeVisible();

  await signIn(page, government.lead);
  await openMainScreen(page, 'Admin');
  await openTask(page, 'Accounts');
  await page.getByLabel('Search by name, number or ID').fill('sample KITCHEN');
  await expect(main(page).getByText('Field Officer')).toBeHidden();
  await button(page, 'Disable: Sample Kitchen').click();
  await agree(page, 'Disable');
  await expect(main(page).getByText('Disabled', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await phone.reload();
  await expect(phone).toHaveURL(/sign-in/);
  await expect(phone.getByText('Account disabled')).toBeVisible();

  await button(page, 'Enable: Sample Kitchen').click();
  await expect(main(page).getByText('Active', { exact: true })).toBeVisible();
  await signInByForm(phone, government.operator);
  await expect(phone.getByRole('navigation', { name: 'Main' })).toBeVisible();
});

test('a new premises gets a temporary password that is shown once and kept nowhere', async ({
  page,
  context,
  government,
  openDevice,
}) => {
  await watchOutput(page);
  await signIn(page, government.lead, '/admin');
  await expect(page.getByRole('heading', { name: 'Admin' })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'admin');
  await openTask(page, 'New premises');
  await textbox(page, 'Premises name').fill('Harbour Porridge');
  await textbox(page, 'Type of business').fill('Porridge');

  const tryNumber = async (number) => {
    await textbox(page, 'Business registration number').fill(number);
    await button(page, 'Create premises and account').click();
  };
  await tryNumber('123-45-678');
  await expect(page.getByText('Enter exactly ten digits.')).toBeVisible();
  await tryNumber(government.premises.bizRegNo);
  await expect(page.getByText('already registered')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'admin-premises');
  await tryNumber('000-45-67890');

  const issued = await readIssued(page);
  await expectAccessible(page);
  await screenshot(page, 'admin-issued');
  await button(page, 'Copy').click();
  await expect(page.getByText('The ID and password are copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(issued.password);

  await expect(await printedPage(page, 'Print letter')).toContainText(issued.password);
  // With no touch or key, as when the sign-in ends in another tab.
  await button(page, 'Done').dispatchEvent('click');
  await expect(page.locator('#printed-page')).toHaveCount(0);
  await openTask(page, 'Admin log');
  await expect(page.getByText('Premises created: Harbour Porridge')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'admin-log');
  await expect.poll(() => everythingStored(context)).toContain('Harbour Porridge');
  expect(await everythingStored(context)).not.toContain(issued.password);
  await expect(page.getByText(issued.password)).toHaveCount(0);

  const phone = await openDevice(null);
  await signInByForm(phone, issued);
  await expect(phone).toHaveURL(/change-password/);
});

test('the lead officer issues accounts and passwords, and edits a profile and the government', async ({
  page,
  government,
  server,
}) => {
  const signsIn = async (account) =>
    (await page.request.post(`${server.url}/auth/login`, { data: account })).ok();
  await signIn(page, government.lead, '/admin');
  await openTask(page, 'New officer');
  await textbox(page, 'Name').fill('Second Lead');
  await textbox(page, 'Sign-in ID').fill(government.officer.loginId.toUpperCase());
  await page.getByRole('checkbox', { name: /Lead officer/ }).click();
  await button(page, 'Create account').click();
  await expect(page.getByText('This ID is taken.')).toBeVisible();
  await expectAccessible(page);
  await textbox(page, 'Sign-in ID').fill('second');
  await button(page, 'Create account').click();
  const first = await readIssued(page);
  await button(page, 'Done').click();

  await openTask(page, 'Accounts');
  await expect(button(page, 'Disable: Second Lead')).toBeVisible();
  await screenshot(page, 'admin-accounts');
  await button(page, 'New password: Second Lead').click();
  await agree(page, 'New password');
  const second = await readIssued(page);
  await expectAccessible(page);
  await agree(page, 'Done');
  expect([await signsIn(first), await signsIn(second)]).toEqual([false, true]);

  await button(page, 'Edit profile: Second Lead').click();
  await textbox(page, 'Name').fill('Kim Hana');
  await page.getByRole('checkbox', { name: /Lead officer/ }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Disable: Kim Hana')).toBeVisible();

  await button(page, 'Edit profile: Sample Kitchen').click();
  await textbox(page, 'Premises name').fill('Renamed Kitchen');
  await button(page, 'Back').click();
  await agree(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect(button(page, 'Disable: Renamed Kitchen')).toBeVisible();

  await button(page, 'Back').click();
  await openTask(page, 'Local government');
  await textbox(page, 'Name').fill('Hillside District');
  await textbox(page, 'Time zone').fill('Seoul');
  await button(page, 'Save').click();
  await expect(page.getByText('This is not a known time zone.')).toBeVisible();
  await expectAccessible(page);
  await textbox(page, 'Time zone').fill('europe/london');
  await button(page, 'Save').click();
  await openTask(page, 'Admin log');
  await expect(page.getByText('Local government edited: Hillside District')).toBeVisible();
  await expect(page.getByText('No longer a lead officer: Kim Hana (second)')).toBeVisible();
  await expect(
    main(page)
      .getByText(/^Lead Officer · .*\(Europe\/London\)$/)
      .first(),
  ).toBeVisible();
});
