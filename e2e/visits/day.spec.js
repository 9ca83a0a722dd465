import { inDays, makeAppointment } from '../../server/test/support/appointments.js';
import { makeReport } from '../../server/test/support/reports.js';
import { dayFromToday, PLANS, planVisit } from '../../server/test/support/visits.js';
import { button, main, shown } from '../support/locators.js';
import {
  DESKTOP,
  expect,
  expectAccessible,
  openMainScreen,
  screenshot,
  signIn,
  test,
} from '../support/test.js';

const visitTo = (page, name) => main(page).getByRole('link', { name: new RegExp(`^\\d+ ${name}`) });
const plansOf = async (g) => (await g.lead.get(PLANS)).body.items;

test('a failure is planned again in one tap, moved, and taken over', async ({
  page,
  government: g,
  openDevice,
}) => {
  const due = dayFromToday(g, 7);
  const finding = { basic: { B01: 'noncompliant' }, extras: { B01: { correctBy: due } } };
  const report = await makeReport(g, { type: 'followUp', ...finding });
  await signIn(page, g.officer);
  await expect(shown(page, 'You have no visits today.')).toBeVisible();
  await expect(shown(page, 'Designation to decide')).toBeVisible();
  await expect(
    button(main(page), /^Sample Kitchen 1 Basic item non-compliant.*Still designated/),
  ).toBeVisible();

  await shown(page, 'Re-visit to plan').click();
  await expect(page).toHaveURL(`/reports/${report.id}`);
  await button(page, /^Plan the re-visit for/).dblclick();
  await expect(shown(page, /^Visit planned: .* Field Officer/)).toBeVisible();
  await screenshot(page, 'revisit');
  expect(await plansOf(g)).toMatchObject([{ date: due }]);

  const lead = await openDevice(g.lead);
  await button(page, 'Change: Sample Kitchen').click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await expectAccessible(page);
  await planVisit(g, { by: g.lead, date: dayFromToday(g, 2), officerId: g.officer.user.id });
  await expect(page.getByRole('dialog')).toContainText('Lead Officer');
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Close').click();
  await button(page, 'Change: Sample Kitchen').click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await button(page, 'Save').click();

  await lead.getByRole('switch', { name: 'Everyone’s' }).click();
  await expect(visitTo(lead, 'Sample Kitchen')).toContainText('Field Officer');
  await lead.goto('/admin/accounts?role=officer');
  await button(lead, 'Edit profile: Field Officer').click();
  await lead.getByRole('checkbox', { name: /^Consultant/ }).click();
  await button(lead, 'Save').click();
  await expect(lead.getByRole('dialog')).toContainText(/Who takes over\?.*1 planned visit/);
  await button(lead.getByRole('dialog'), 'Make a consultant').click();
  await expect.poll(() => plansOf(g)).toMatchObject([{ officerName: 'Lead Officer' }]);

  const { id: officerId } = g.officer.user;
  await g.lead.patch(`/api/admin/users/${officerId}`, { isConsultant: false });
  await planVisit(g, { officerId });
  await button(lead, 'Disable: Field Officer').click();
  await expect(lead.getByRole('dialog')).toContainText(/Who takes over\?.*1 planned visit/);
  await screenshot(lead, 'takeover');
  await button(lead.getByRole('dialog'), 'Disable').click();
  await expect.poll(() => plansOf(g)).toMatchObject([{ officerName: 'Lead Officer' }]);
});

test('on a computer, each list is a table with the chosen row beside it', async ({
  page,
  government: g,
}) => {
  await makeReport(g, { type: 'followUp', at: inDays(-1), basic: { B01: 'noncompliant' } });
  await makeAppointment(g, { startsAt: new Date().toISOString() });
  await planVisit(g);
  await page.setViewportSize(DESKTOP);
  await signIn(page, g.officer);
  const beside = page.getByRole('region', { name: 'Beside the list' });
  const row = (name) => main(page).getByRole('button', { name }).first();

  for (const [screen, name, detail] of [
    ['Premises', /^Sample Kitchen/, /Visit planned.*Found last time/],
    ['Reports', /Sample Kitchen Follow-up/, /Ineligible.*Staff health checks/],
    ['Schedule', /Sample Kitchen .*Unannounced/, /Field Officer.*Change/],
  ]) {
    await openMainScreen(page, screen);
    await row(name).click();
    await expect(beside).toContainText(detail);
    await expectAccessible(page, [DESKTOP]);
    await screenshot(page, `table-${screen}`);
  }
  await button(beside, 'Change: Sample Kitchen').click();
  await button(page, 'Cancel the visit').click();
  await button(
    page.getByRole('dialog', { name: /^Cancel the visit to/ }),
    'Cancel the visit',
  ).click();
  await expect(row(/Unannounced/)).toBeHidden();

  await row(/Sample Kitchen/).click();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/\/appointments\//);
});
