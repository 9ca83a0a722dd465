import {
  choosePassword,
  DESKTOP,
  expect,
  expectAccessible,
  openMainScreen,
  readyForOffline,
  screenshot,
  signIn,
  signInByForm,
  signOut,
  test,
} from '../support/test.js';

const NEW_PASSWORD = 'ladle orbit pumpkin 41';

const heading = (page, name) => page.getByRole('heading', { level: 1, name });
const signInButton = (page) => page.getByRole('button', { name: 'Sign in' });
const disable = ({ lead, operator }) =>
  lead.patch(`/api/admin/users/${operator.user.id}`, { active: false });

async function changePassword(page, current, wanted) {
  await page.getByLabel('Current password').fill(current);
  await choosePassword(page, wanted);
}

test('Sign-in names what is wrong, and keeps what was typed', async ({
  page,
  government,
  server,
}) => {
  const { operator } = government;
  await page.goto('/');
  await expect(page).toHaveURL('/sign-in');
  await screenshot(page, 'sign-in');
  await signInButton(page).click();
  await expect(page.getByText('This is required.')).toHaveCount(2);

  await signInByForm(page, { ...operator, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('Wrong ID or password');
  await expect(page.getByLabel('ID', { exact: true })).toHaveValue(operator.loginId);
  await expectAccessible(page);

  server.fault('portal', { path: '^/auth/login', times: 1 });
  await signInByForm(page, operator);
  await expect(page.getByRole('alert')).toContainText('Wi-Fi');

  await disable(government);
  await signInByForm(page, operator);
  await expect(page.getByRole('alert')).toHaveText('Account disabled');
});

test('a link opens after signing in by keyboard, and no token is stored', async ({
  page,
  government,
}) => {
  await page.goto('/settings');
  await page.getByLabel('ID', { exact: true }).focus();
  await page.keyboard.type(
    `${government.officer.loginId.toUpperCase()} \n${government.officer.password}\n`,
  );
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page).toHaveTitle('Settings · Food Hygiene');
  const stored = await page.evaluate(() => JSON.stringify(localStorage) + document.cookie);
  expect(stored).not.toMatch(/token/i);
});

test('a temporary password opens nothing until it is changed', async ({ page, government }) => {
  const { body } = await government.lead.post('/api/admin/officers', {
    loginId: 'new-officer',
    displayName: 'New Officer',
  });
  await page.goto('/');
  await signInByForm(page, { loginId: 'new-officer', password: body.temporaryPassword });
  await expect(page).toHaveURL('/change-password');
  await page.goto('/reports');
  await expect(heading(page, 'Choose your password')).toBeVisible();
  await screenshot(page, 'first-password');

  const change = (...typed) => choosePassword(page, ...typed);
  await change('short');
  await expect(page.getByText('Use 10 characters or more.')).toBeVisible();
  await expectAccessible(page);
  await change(NEW_PASSWORD, `${NEW_PASSWORD}!`);
  await expect(page.getByText('The two new passwords differ.')).toBeVisible();
  await change('qwertyuiop');
  await expect(page.getByText('too easy to guess')).toBeVisible();
  await change(NEW_PASSWORD);
  await expect(heading(page, 'Reports')).toBeVisible();
});

test('Settings changes the password and the language, and both last', async ({
  page,
  government,
  server,
}) => {
  const { operator } = government;
  await signIn(page, operator, '/settings');
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page.getByText('Unlock with this device')).toBeHidden();
  await expectAccessible(page, [page.viewportSize(), DESKTOP]);
  await screenshot(page, 'settings');
  await page.getByRole('button', { name: 'Change password' }).click();
  await changePassword(page, 'not the password', NEW_PASSWORD);
  await expect(page.getByText('Wrong password.')).toBeVisible();
  await screenshot(page, 'change-password');
  await changePassword(page, operator.password, NEW_PASSWORD);

  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(heading(page, '설정')).toBeVisible();
  await page.reload();
  await expect(heading(page, '설정')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
  await screenshot(page, 'settings-ko');
  const credentials = { loginId: operator.loginId, password: NEW_PASSWORD };
  expect((await server.anonymous.post('/auth/login', credentials)).status).toBe(200);
});

test('the language follows the device', async ({ openDevice }) => {
  const page = await openDevice(null, { locale: 'ko-KR' });
  await expect(page.getByRole('button', { name: '로그인' })).toBeVisible();
  await screenshot(page, 'sign-in-ko');
  await page.getByRole('button', { name: 'English' }).click();
  await expect(signInButton(page)).toBeVisible();
});

test('the main screens have URLs, and Back leads home', async ({ page, government }) => {
  await signIn(page, government.lead);
  await expect(page).toHaveURL('/dashboard');
  await openMainScreen(page, 'Schedule');
  await expect(page).toHaveURL('/schedule');
  await expect(page.getByRole('main')).toBeFocused();
  await openMainScreen(page, 'Admin');
  await expect(page).toHaveURL('/admin');
  await page.goBack();
  await expect(page).toHaveURL('/dashboard');
});

test('an officer who is no lead has no Admin, even by its address', async ({
  page,
  government,
}) => {
  await signIn(page, government.officer, '/admin/accounts');
  await expect(heading(page, 'Not found')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page).toHaveURL('/dashboard');
  await expect(page.getByRole('link', { name: 'Admin' })).toHaveCount(0);
});

test('signing out in one tab signs out the other', async ({ page, context, government }) => {
  await signIn(page, government.operator);
  const other = await context.newPage();
  await other.goto('/settings');
  await expect(heading(other, 'Settings')).toBeVisible();
  await page.bringToFront();
  await signOut(page);
  await expect(signInButton(other)).toBeVisible();
});

test('a toast is not shown to whoever signs in next', async ({ page, government }) => {
  await signIn(page, government.operator, '/change-password');
  await changePassword(page, government.operator.password, NEW_PASSWORD);
  await expect(page.getByText('Password changed')).toBeVisible();
  await signOut(page);
  await signInByForm(page, government.officer);
  await expect(page).toHaveURL('/dashboard');
  expect(await page.getByText('Password changed').count()).toBe(0);
});

test('a sign-out made offline reaches the server on reconnecting', async ({
  page,
  context,
  government,
}) => {
  await signIn(page, government.operator);
  await readyForOffline(page);
  await context.setOffline(true);
  await signOut(page);
  await page.reload();
  await expect(signInButton(page)).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => (await page.request.post('/auth/refresh', { data: {} })).status())
    .toBe(401);
  await expect(signInButton(page)).toBeVisible();
});
