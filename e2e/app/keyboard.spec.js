import { makeReport } from '../../server/test/support/reports.js';
import { radio } from '../support/consulting.js';
import { button, main, textbox } from '../support/locators.js';
import { DESKTOP, expect, signIn, test } from '../support/test.js';

const MOST_STOPS = 60;

test.use({ viewport: DESKTOP });

async function tabTo(control) {
  await control.waitFor();
  for (let stops = 0; stops < MOST_STOPS; stops += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  await expect(control, 'reached by Tab').toBeFocused();
}

async function press(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(field, text) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

const dialog = (page) => page.getByRole('dialog');
const link = (page, name) => page.getByRole('link', { name, exact: true });

test('a visit is proposed, and another time asked for, by keyboard', async ({
  page,
  government,
  openDevice,
}) => {
  await signIn(page, government.officer);
  await press(link(page, 'Schedule'));
  await press(button(page, 'New appointment'));
  const picker = page.getByRole('button', { name: /^Premises:/ });
  await press(picker);
  await press(dialog(page).getByRole('button', { name: /Sample Kitchen/ }));
  await expect(picker).toBeFocused();
  await press(radio(page, 'Designation consulting'), 'ArrowDown');
  // The same day and month, and an hour of the morning, read alike in every browser language.
  await type(page.getByLabel('Date', { exact: true }), `0303${new Date().getFullYear() + 1}`);
  await type(page.getByLabel('Time', { exact: true }), '1030A');
  await press(button(page, 'Propose appointment'));
  await expect(main(page).getByRole('button', { name: /10:30.*Kitchen cleaning/ })).toBeVisible();

  const operator = await openDevice(government.operator);
  await press(button(operator, 'Ask for another time'));
  await type(textbox(operator, 'When would suit you?'), 'After 3 pm');
  await press(button(operator, 'Send request'));
  await expect(main(page).getByText('After 3 pm')).toBeVisible();
});

test('a consulting session is recorded by keyboard', async ({ page, government }) => {
  await signIn(page, government.officer);
  await press(link(page, 'Premises'));
  await press(page.getByRole('button', { name: /Sample Kitchen/ }));
  await press(button(page, 'Open the premises'));
  await press(button(page, 'Record consulting session'));
  await press(page.getByRole('checkbox', { name: /completes the programme/ }), 'Space');
  await type(textbox(page, 'Findings'), 'A greasy hood');
  await press(button(page, 'Save'));
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Consulting record');
  await expect(main(page).getByText('A greasy hood')).toBeVisible();
  await expect(main(page).getByText('Programme completed')).toBeVisible();
});

test('a correction is fixed and verified by keyboard', async ({ page, government, openDevice }) => {
  await makeReport(government, { basic: { B02: 'correction' } });
  const path = `/premises/${government.premises.id}/corrections`;
  await signIn(page, government.operator, path);
  await press(button(page, 'Mark as fixed'));
  await type(textbox(page, 'What did you do?'), 'Bought masks');
  await press(button(page, 'Send to the officer'));
  await expect(main(page).getByText('Fixed, awaiting verification')).toBeVisible();

  const officer = await openDevice(government.officer, { path });
  await press(button(officer, 'Verify'));
  await press(button(officer, 'Confirm as verified'));
  await press(officer.getByRole('tab', { name: 'Open' }), 'ArrowRight');
  await expect(main(officer).getByText('Verified', { exact: true })).toBeVisible();
});

test('an account is issued by keyboard', async ({ page, government }) => {
  await signIn(page, government.lead);
  await press(link(page, 'Admin'));
  await press(page.getByRole('button', { name: /New officer/ }));
  await type(textbox(page, 'Name'), 'Second Officer');
  await type(textbox(page, 'Sign-in ID'), 'second');
  await press(button(page, 'Create account'));
  await expect(page.getByTestId('issued-login-id')).toHaveText('second');
});

test('a dialog takes the focus, keeps it, and gives it back', async ({ page, government }) => {
  await signIn(page, government.operator, '/settings');
  const opener = main(page).getByRole('button', { name: 'Sign out' });
  await press(opener);
  for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Shift+Tab']) {
    await expect(dialog(page).locator(':focus')).toHaveCount(1);
    await page.keyboard.press(key);
  }
  await page.keyboard.press('Escape');
  await expect(dialog(page)).toBeHidden();
  await expect(opener).toBeFocused();
});
