import { addUnissued } from '../../server/test/support/letters.js';
import { button, main, textbox } from '../support/locators.js';
import { pageCount, pdfOf, printedPage, watchOutput } from '../support/output.js';
import { keysIn, scanQrCode } from '../support/letters.js';
import {
  choosePassword,
  expect,
  expectAccessible,
  screenshot,
  signIn,
  signInByForm,
  test,
} from '../support/test.js';

const inDialog = (page, name) => button(page.getByRole('dialog').last(), name);

const LONGEST = { name: '똠얌 '.repeat(33), address: '가람구 물레방아길 '.repeat(30) };

test('letters are kept from a slip, printed one to a page, and replaced only when asked', async ({
  page,
  government,
  server,
  openDevice,
}) => {
  const office = { phone: '02-000-0100', address: '가람구 샘플로 1' };
  await government.lead.patch('/api/admin/government', office);
  const address = '가람구 나루터로 12, 1층 (나루동)';
  await addUnissued(server.db, government, [{ name: '<b>장터</b> 분식', address }, LONGEST]);
  await watchOutput(page);
  await signIn(page, government.lead, '/admin');
  await page.getByRole('button', { name: /^Sign-in letters/ }).click();
  await expect(main(page).getByText('works only on this computer')).toBeVisible();
  await expect(button(page, 'Make 2 letters')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'letters');
  await button(page, 'Make 2 letters').click();
  await expect(main(page).getByText('2 letters are ready')).toBeVisible();
  await page.goBack();
  await inDialog(page, 'Stay').click();
  await screenshot(page, 'letters-made');

  await page.getByRole('radio', { name: '한국어' }).click();
  const sheet = (await printedPage(page, 'Print 2 letters')).locator('.sheet').first();
  await expect(sheet.locator('.window')).toContainText(`<b>장터</b> 분식 대표님 귀하 ${address}`);
  await expect(sheet).toContainText(office.phone);
  const first = await keysIn(sheet);
  expect(pageCount(await pdfOf(page, 'letters-ko'))).toBe(2);
  await button(page, 'Done').click();

  await expect(main(page).getByText('No premises here needs a letter')).toBeVisible();
  await page.getByRole('checkbox', { name: /Print again for the 2/ }).click();
  await button(page, 'Make 2 letters').click();
  await inDialog(page, 'Replace and make letters').click();
  const reprint = (await printedPage(page, 'Print 2 letters')).locator('.sheet').first();
  const second = await keysIn(reprint);
  expect(pageCount(await pdfOf(page, 'letters-en'))).toBe(2);

  // The owner has another restaurant, and is signed in for that one.
  const phone = await openDevice(government.operator);
  await phone.goto(await scanQrCode(reprint));
  await expect(phone.getByRole('heading', { name: 'Switch accounts?' })).toBeVisible();
  await screenshot(phone, 'other-account');
  await button(phone, `Sign in as ${second.loginId}`).click();
  await expect(textbox(phone, 'ID')).toHaveValue(second.loginId);
  await signInByForm(phone, first);
  await expect(phone.getByRole('alert')).toHaveText('Wrong ID or password');
  await signInByForm(phone, { ...second, password: `${second.password.toUpperCase()} ` });
  await expect(phone).toHaveURL('/change-password');
});

test('an expired temporary password says so, to its owner and to the lead officer', async ({
  page,
  government,
  server,
  openDevice,
}) => {
  const { user, loginId } = government.operator;
  const reset = await government.lead.post(`/api/admin/users/${user.id}/password`);
  const aged = server.db.updateTable('users').set({ passwordIssuedAt: '2020-01-01T00:00:00.000Z' });
  await aged.where('id', '=', user.id).execute();
  const phone = await openDevice(null);
  await signInByForm(phone, { loginId, password: reset.body.temporaryPassword });
  await expect(phone.getByRole('alert')).toContainText('This temporary password has expired.');

  await signIn(page, government.lead, '/admin');
  await page.getByRole('button', { name: /^Admin log/ }).click();
  await page.getByRole('tab', { name: 'Failures' }).click();
  await expect(main(page)).toContainText(`Sample Kitchen (${loginId})Temporary password expired`);
  await screenshot(page, 'admin-log-failures');
  await page.goBack();
  await page.getByRole('button', { name: /^Accounts/ }).click();
  await expect(main(page).getByText('Temporary password expired')).toBeVisible();
  await button(page, 'New password: Sample Kitchen').click();
  await inDialog(page, 'New password').click();
  await expect(page.getByTestId('issued-password')).toBeVisible();
  await screenshot(page, 'admin-new-password');
  await page.goBack();
  await inDialog(page, 'Stay').click();
  await expect(page.getByTestId('issued-password')).toBeVisible();
});

test('a new account and its first password both outlast a lost reply, Back and a reload', async ({
  page,
  government,
  server,
  openDevice,
}) => {
  await signIn(page, government.lead, '/admin');
  await page.getByRole('button', { name: /^New officer/ }).click();
  await textbox(page, 'Name').fill('Second Officer');
  await textbox(page, 'Sign-in ID').fill('second');
  server.fault('lostReply', { path: '^/api/admin/officers' });
  await button(page, 'Create account').click();
  await expect(page.getByText('it is not known whether this was saved')).toBeVisible();
  server.clearFaults();
  await button(page, 'Create account').click();
  const password = await page.getByTestId('issued-password').textContent();

  await page.goBack();
  await inDialog(page, 'Stay').click();
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(page.getByTestId('issued-password')).toHaveText(password);

  const phone = await openDevice(null);
  await signInByForm(phone, { loginId: 'second', password });
  server.fault('lostReply', { path: '^/auth/password', times: 1 });
  await choosePassword(phone, 'ladle orbit pumpkin 41');
  await expect(phone.getByText('Password changed')).toBeVisible();
  await expect(phone).toHaveURL('/dashboard');
});
