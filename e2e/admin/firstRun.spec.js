import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import starter from '../../server/checklists/starter.js';
import { createSite } from '../../server/test/support/processes.js';
import { chooseFile, select } from '../support/imports.js';
import { keysIn, scanQrCode } from '../support/letters.js';
import { button, shown } from '../support/locators.js';
import { printedPage, watchOutput } from '../support/output.js';
import {
  choosePassword,
  DESKTOP,
  expect,
  openMainScreen,
  signInByForm,
  test as base,
} from '../support/test.js';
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

async function importFile(page, name, stored) {
  await chooseFile(page, name);
  await button(page, 'Import').click();
  await expect(shown(page, stored)).toBeVisible();
}

test('from an empty install: a register, its letters, and a first self-assessment', async ({
  page: phone,
  server,
  openDevice,
}) => {
  test.slow();
  const [, loginId, password] = /ID: (\S+)\s+Temporary password: (\S+)/.exec(server.output());
  const office = await openDevice(null, { viewport: DESKTOP });
  await watchOutput(office);
  await office.reload();
  await signInByForm(office, { loginId, password });
  await choosePassword(office, 'ladle orbit pumpkin 41');
  await openMainScreen(office, 'Admin');
  await office.getByRole('button', { name: /^Import/ }).click();
  await importFile(office, 'register.csv', '8 created');
  await button(office, 'Import another file').click();
  await office.getByRole('checkbox', { name: /^These premises are designated/ }).click();
  await importFile(office, 'designations.csv', '2 updated');

  await office.goto('/admin/letters');
  await button(office, 'Add the office’s phone').click();
  await office.getByRole('textbox', { name: /phone/ }).fill('02-000-0100');
  await button(office, 'Save').click();
  await expect(button(office, 'Make 8 letters')).toBeVisible();
  await select(office, 'Neighbourhood', '나루동2가');
  await button(office, 'Make 2 letters').click();
  const printed = await printedPage(office, 'Print 2 letters');
  const letter = printed.locator('.sheet', { hasText: '똠얌 한그릇' });
  await expect(letter).toContainText('02-000-0100');
  const [keys, address] = [await keysIn(letter), await scanQrCode(letter)];
  await button(office, 'Done').click();
  await office.goto('/reports');
  await expect(office.getByRole('main').getByText('No reports')).toBeVisible();

  await phone.goto(address);
  await expect(phone.getByLabel('ID', { exact: true })).toHaveValue(keys.loginId);
  await phone.getByLabel('Password', { exact: true }).fill(keys.password);
  await button(phone, 'Sign in').click();
  await choosePassword(phone, 'kettle meadow violin 73');
  await phone.getByRole('button', { name: 'New assessment' }).click();
  const nextAfter = {
    B10: 'General',
    G08: 'Kitchen 1',
    G17: 'Kitchen 2',
    G25: 'Staff',
    G30: 'Common',
    C07: 'Review',
  };
  const answers = completeAnswers(starter, { general: 76, bonus: 6 });
  for (const [index, item] of starter.entries()) {
    await answerItem(phone, item, answers[index]);
    const next = nextAfter[item.code];
    if (next) await phone.getByRole('button', { name: `Next: ${next}` }).click();
  }
  await submitWizard(phone);

  await expect(phone.getByRole('heading', { name: 'Eligible', exact: true })).toBeVisible();
  await expect(office.getByRole('main')).toContainText(/똠얌 한그릇.*82/);
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(phone.getByRole('button', { name: /^82 Latest score Eligible/ })).toBeVisible();
});
