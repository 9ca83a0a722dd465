import { button, shown, textbox } from '../support/locators.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

test('a premises is closed, found under Closed, reopened and handed over', async ({
  page,
  government: g,
  openDevice,
}) => {
  const owner = await openDevice(g.operator);
  await expect(shown(owner, 'Sample Kitchen')).toBeVisible();
  await signIn(page, g.lead, `/premises/${g.premises.id}`);
  await button(page, 'Mark as closed').click();
  await expectAccessible(page);
  await screenshot(page, 'closing');
  await button(page, 'Close this premises').click();
  await expect(owner.getByText('Account disabled')).toBeVisible();

  await page.goto('/premises?closed=true');
  await shown(page, 'Sample Kitchen').click();
  await expect(shown(page, /This premises has closed/)).toBeVisible();
  await screenshot(page, 'closed');
  await button(page, 'Reopen').click();
  await button(page.getByRole('dialog'), 'Reopen').click();
  await expect(button(page, 'Mark as closed')).toBeVisible();

  await button(page, 'Hand over').click();
  await textbox(page, 'New owner’s registration number').fill('555-55-55555');
  await textbox(page, 'Premises name').fill('Second Kitchen');
  await screenshot(page, 'handover');
  await button(page, 'Hand over and issue an account').click();
  await expect(page.getByTestId('issued-password')).toBeVisible();
  await page.goto(`/premises/${g.premises.id}`);
  await expect(button(page, 'Reopen')).toHaveCount(0);
  await button(page, 'Next owner: Second Kitchen').click();
  await expect(button(page, 'Previous owner: Sample Kitchen')).toBeVisible();
  await screenshot(page, 'successor');
});

test('an owner’s registration number that is taken goes to the officers', async ({
  page,
  server,
  openDevice,
}) => {
  const g = await server.government({ premises: { bizRegNo: null, category: null } });
  await g.addPremises({ name: 'Holder', bizRegNo: '1111111111' });
  const field = textbox(page, 'Business registration number');
  await signIn(page, g.operator);
  await screenshot(page, 'number-request');
  await button(page, 'Enter the registration number').click();
  await field.fill('111-11-11111');
  await button(page, 'Save').click();
  await expect(shown(page, /the office has been told/)).toBeVisible();

  const office = await openDevice(g.officer);
  await shown(office, 'Registration number to settle').click();
  await expect(button(office, 'Open Holder')).toBeVisible();
  await screenshot(office, 'number-claim');

  await field.fill('222-22-22222');
  await button(page, 'Save').click();
  await expect(button(page, 'Skip')).toHaveCount(0);
  await expect(shown(office, '222-22-22222')).toBeVisible();
});
