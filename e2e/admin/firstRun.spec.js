import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import starter from '../../server/checklists/starter.js';
import { createSite } from '../../server/test/support/processes.js';
import { DESKTOP, expect, openMainScreen, signInByForm, test as base } from '../support/test.js';
import { answerItem, submitWizard } from '../support/wizard.js';

// The real command on an empty folder, in place of the stand-in.
const test = base.extend({
  async server({}, use) {
    let clearAway;
    const site = await createSite({ after: (cleanup) => (clearAway = cleanup) }, 'SQLite');
    await use(await site.serve());
    await clearAway();
  },
});

async function signInFirstTime(page, account, password) {
  await signInByForm(page, account);
  await page.getByLabel('Temporary password').fill(account.password);
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat new password').fill(password);
  await page.getByRole('button', { name: 'Change password' }).click();
}

async function createPremises(page, name) {
  await openMainScreen(page, 'Admin');
  await page.getByRole('button', { name: /^New premises/ }).click();
  await page.getByRole('textbox', { name: 'Premises name' }).fill(name);
  await page.getByRole('textbox', { name: 'Business registration number' }).fill('123-45-67890');
  await page.getByRole('textbox', { name: 'Type of business' }).fill('Noodles');
  await page.getByRole('button', { name: 'Create premises and account' }).click();
  return {
    loginId: await page.getByTestId('issued-login-id').textContent(),
    password: await page.getByTestId('issued-password').textContent(),
  };
}

test('from an empty install, the first self-assessment reaches the lead officer', async ({
  page: phone,
  server,
  openDevice,
}) => {
  test.slow();
  const [, loginId, password] = /ID: (\S+)\s+Temporary password: (\S+)/.exec(server.output());
  const office = await openDevice(null, { viewport: DESKTOP });
  await signInFirstTime(office, { loginId, password }, 'ladle orbit pumpkin 41');
  const issued = await createPremises(office, 'Harbour Noodles');
  await office.goto('/reports');
  await expect(office.getByRole('main').getByText('No reports')).toBeVisible();

  await phone.goto('/');
  await signInFirstTime(phone, issued, 'kettle meadow violin 73');
  await phone.getByRole('button', { name: 'New assessment' }).click();
  const nextAfter = { B10: 'General', G08: 'Kitchen', G25: 'Staff', G30: 'Common', C07: 'Review' };
  const answers = completeAnswers(starter, { general: 76, bonus: 6 });
  for (const [index, item] of starter.entries()) {
    await answerItem(phone, item, answers[index]);
    const next = nextAfter[item.code];
    if (next) await phone.getByRole('button', { name: `Next: ${next}` }).click();
  }
  await submitWizard(phone);

  await expect(phone.getByRole('heading', { name: 'Eligible', exact: true })).toBeVisible();
  await expect(office.getByRole('main')).toContainText(/Harbour Noodles.*82/);
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(phone.getByRole('button', { name: /^82 Latest score Eligible/ })).toBeVisible();
});
