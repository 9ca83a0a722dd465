import { inDays } from '../../server/test/support/appointments.js';
import { makeReport } from '../../server/test/support/reports.js';
import { PLANS } from '../../server/test/support/visits.js';
import { button, main, shown } from '../support/locators.js';
import {
  expect,
  expectAccessible,
  openMainScreen,
  readyForOffline,
  screenshot,
  signIn,
  test,
} from '../support/test.js';
import { signVisit } from '../support/signatures.js';
import { itemCard, openStep, submitWizard } from '../support/wizard.js';

const STOPS = ['Quay Noodles', 'Anchor Bakery', 'Net Loft Grill'];

const visits = (page) => main(page).getByRole('link', { name: /^\d / });

async function evaluateAndSign(page) {
  for (const next of ['G01', 'G09', 'G26', 'C01']) {
    await page.getByRole('button', { name: /^The rest of this section/ }).click();
    await expect(itemCard(page, next)).toBeFocused();
  }
  await openStep(page, 'Review');
  await signVisit(page);
  await submitWizard(page);
}

test('a whole day offline: three plans become three signed reports', async ({
  page,
  context,
  server,
  government: g,
}) => {
  test.slow();
  const street = { neighbourhood: 'Harbour', address: '3 Quay Street', phone: '000-0000-0001' };
  for (const name of STOPS.slice(0, 2)) await g.addPremises({ name, ...street });
  const grill = await g.addPremises({ name: STOPS[2], ...street, designation: 'none' });
  await makeReport(
    { ...g, ...grill },
    {
      ...{ type: 'consulting', at: inDays(-30), basic: { B01: 'correction' } },
      extras: { B01: { note: 'Two have lapsed', correctBy: inDays(-9).slice(0, 10) } },
    },
  );

  await signIn(page, g.officer);
  await button(page, 'Plan visits').click();
  await button(page, 'Neighbourhood: All').click();
  await page.getByRole('radio', { name: 'Harbour' }).click();
  await button(page, 'Done').click();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await expect(page.getByRole('checkbox').first()).toContainText(
    /Net Loft Grill.*Corrections overdue/s,
  );
  for (const name of STOPS) await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await screenshot(page, 'plan');
  await button(page, 'Plan 3 visits').click();
  await screenshot(page, 'plan-dialog');
  await button(page, 'Save the plan').click();
  await expect(shown(page, /^Visit planned/)).toBeVisible();
  await page.goBack();
  await expect(visits(page)).toContainText(STOPS);
  await expect(shown(page, /^Ready for work offline/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'today');
  await readyForOffline(page);

  server.fault('offline');
  await context.setOffline(true);
  await page.reload();
  await expect(shown(page, /^No connection\. This copy/)).toBeVisible();
  await openMainScreen(page, 'Schedule');
  await expect(shown(page, STOPS[0])).toBeVisible();
  await screenshot(page, 'schedule-offline');
  await openMainScreen(page, 'Dashboard');
  await visits(page).last().click();
  await expect(shown(page, 'Two have lapsed')).toBeVisible();
  await page.goBack();
  for (const [index, name] of STOPS.entries()) {
    await button(page, `Start: ${name}`).click();
    if (name === grill.premises.name) {
      await itemCard(page, 'B01').getByRole('radio').first().click();
      await openStep(page, 'Basic');
    }
    await evaluateAndSign(page);
    await page.goto('/dashboard');
    await expect(visits(page).nth(index)).toContainText('Waiting to send');
  }
  await screenshot(page, 'today-offline');

  server.clearFaults();
  await context.setOffline(false);
  await expect(visits(page)).toContainText(['Done', 'Done', 'Done']);
  const { items: plans } = (await g.lead.get(`${PLANS}?status=done`)).body;
  const reports = await Promise.all(
    plans.map(async ({ reportId }) => (await g.lead.get(`/api/reports/${reportId}`)).body),
  );
  expect(reports.map(({ premisesName }) => premisesName)).toEqual(STOPS);
  expect(reports.map(({ type }) => type)).toEqual(['followUp', 'followUp', 'consulting']);
  const drawn = { kind: 'drawn' };
  expect(reports).toMatchObject(
    STOPS.map(() => ({ operatorSignature: drawn, officerSignature: drawn })),
  );
  expect((await g.lead.get('/api/reports')).body.items).toHaveLength(4);
});
