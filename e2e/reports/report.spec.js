import { correctionsOf, moveCorrection } from '../../server/test/support/corrections.js';
import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import { makeReport } from '../../server/test/support/reports.js';
import { expectFitsLargeText } from '../support/largeText.js';
import { DESKTOP, expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';
import { fillInWizard, itemCard, openStep, storeDraft, submitWizard } from '../support/wizard.js';

const daysAgo = (count) => new Date(Date.now() - count * 86_400_000).toISOString();
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const text = (page, words) => page.getByRole('main').getByText(words).first();

async function submitThroughWizard(page, government, result) {
  const answers = completeAnswers(government.template.items, result);
  await signIn(page, government.operator, await storeDraft(government, answers));
  await openStep(page, 'Review');
  await submitWizard(page);
}

test('acceptance 3: General 76 and two bonus items worth 3 give 82, eligible', async ({
  page,
  government,
}) => {
  const { items } = government.template;
  const answers = completeAnswers(items, { general: 76, bonus: 6 });
  expect(answers.filter(({ bonusApplied }) => bonusApplied)).toHaveLength(2);
  await signIn(page, government.operator);
  await page.getByRole('button', { name: 'New assessment' }).click();
  await fillInWizard(page, items, answers);
  await submitWizard(page);

  await expect(heading(page, 'Hygiene assessment report')).toBeVisible();
  await expect(heading(page, 'Eligible')).toBeVisible();
  await expect(heading(page, 'Total 82 out of 100')).toBeVisible();
  await expect(text(page, '76 / 100')).toBeVisible();
  await expect(text(page, '6 / 10')).toBeVisible();
  await expect(heading(page, 'The way to eligibility')).toBeHidden();
});

test('acceptance 4: one non-compliant Basic item gives ineligible, with its guidance', async ({
  page,
  government,
}) => {
  const [failed] = government.template.items;
  const basic = { [failed.code]: 'noncompliant' };
  await submitThroughWizard(page, government, { general: 76, bonus: 6, basic });

  await expect(heading(page, 'Hygiene assessment report')).toBeVisible();
  await expect(heading(page, 'Ineligible')).toBeVisible();
  await expect(heading(page, 'Total 82 out of 100')).toBeVisible();
  await expect(text(page, `Non-compliant: ${failed.code} ${failed.title}`)).toBeVisible();
  for (const words of [failed.actionGuidance, failed.improvementText, failed.standard]) {
    await expect(itemCard(page, failed.code)).toContainText(words);
  }
  await page.getByRole('switch', { name: /^Problems only/ }).click();
  await expect(itemCard(page, 'B02')).not.toContainText('Administrative action');
});

test("acceptance 5: a new report appears in the officer's open list", async ({
  page,
  government,
  openDevice,
}) => {
  const desk = await openDevice(government.officer, { path: '/reports', viewport: DESKTOP });
  await expect(text(desk, 'No reports')).toBeVisible();
  await submitThroughWizard(page, government, { general: 76, bonus: 6 });

  await desk.getByRole('button', { name: /Sample Kitchen.*82.*Eligible/ }).click();
  await desk.getByRole('button', { name: 'Open the report' }).click();
  await expect(heading(desk, 'Total 82 out of 100')).toBeVisible();
});

test('a waiting report is provisional, and becomes the real one by itself', async ({
  page,
  government,
  server,
}) => {
  server.fault('offline', { path: '/submit$' });
  await submitThroughWizard(page, government, { general: 70 });
  await expect(text(page, 'Will send when online')).toBeVisible();
  await expect(heading(page, 'Provisional result')).toBeVisible();
  await expect(heading(page, 'Total 70 out of 100')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send now' })).toBeVisible();
  await screenshot(page, 'report-waiting');

  server.clearFaults();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(heading(page, 'Hygiene assessment report')).toBeVisible();
  await expect(text(page, 'Will send when online')).toBeHidden();
});

test('the result names the fewest fixes, the cap that bites, and opens on the problems', async ({
  page,
  government,
}) => {
  const extras = { G14: { score: 0 }, G01: { score: 0 } };
  const { id, total } = await makeReport(government, { general: 80, bonus: 13, extras });
  await signIn(page, government.operator, `/reports/${id}`);

  await expect(text(page, `The total of ${total} is below 80`)).toBeVisible();
  await expect(text(page, 'Bonus 13, 10 counted')).toBeVisible();
  await expect(
    heading(page, 'Full marks on this item bring the total to 80 or more'),
  ).toBeVisible();
  await expect(text(page, '+10 points')).toBeVisible();

  await expect(itemCard(page, 'C07')).toBeHidden();
  await expect(itemCard(page, 'B01')).toBeHidden();
  await expect(itemCard(page, 'G14')).toContainText('0 / 10');
  await page.getByRole('switch', { name: /^Problems only/ }).click();
  await expect(itemCard(page, 'C07')).toBeVisible();
});

test('a failed follow-up shows what changed, and asks the officer for a decision', async ({
  page,
  government,
  openDevice,
}) => {
  const found = { B01: 'noncompliant', B02: 'correction' };
  await makeReport(government, { type: 'followUp', general: 91, basic: found, at: daysAgo(60) });
  await makeReport(government, { general: 98, at: daysAgo(9) });
  const { id } = await makeReport(government, {
    type: 'followUp',
    general: 74,
    bonus: 3,
    basic: { B02: 'correction', B05: 'noncompliant' },
    extras: { B05: { note: 'Tofu two days past its date', correctBy: '2099-01-31' } },
    attendees: 'The owner and the head cook',
  });
  await signIn(page, government.officer, `/reports/${id}`);

  await expect(page.getByRole('group', { name: /^Resolved/ })).toContainText('B01');
  await expect(page.getByRole('group', { name: /^Still open/ })).toContainText('B02');
  await expect(page.getByRole('group', { name: /^New/ })).toContainText('B05');
  await expect(text(page, 'Officer: Non-compliant')).toBeVisible();
  await expect(text(page, 'Down 21 points from 98')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Totals over time.*91.*98.*77/ })).toBeVisible();
  await expect(text(page, '0 of 2 corrections verified')).toBeVisible();
  await expect(itemCard(page, 'B02')).toContainText('Found last time too');
  await expect(itemCard(page, 'B05')).toContainText('Correct by 31 Jan 2099');
  await screenshot(page, 'report');
  await expectAccessible(page);

  const corrections = await correctionsOf(government, 'current');
  await moveCorrection(
    government.officer,
    corrections.find(({ itemCode }) => itemCode === 'B05'),
    'verified',
  );
  await expect(itemCard(page, 'B05')).toContainText('Verified');
  await expect(page.getByText('Correct by 31 Jan 2099')).toHaveCount(0);
  await expectFitsLargeText(page);

  const decide = /Decide/;
  const kitchen = await openDevice(government.operator, {
    path: `/reports/${id}`,
    viewport: DESKTOP,
  });
  await expect(kitchen.getByRole('row', { name: /^B05/ })).toContainText('Tofu two days past');
  await expect(kitchen.getByRole('button', { name: decide })).toBeHidden();
  await expectAccessible(kitchen, [DESKTOP]);

  await page.getByRole('button', { name: decide }).click();
  await expect(page).toHaveURL(`/premises/${government.premises.id}/designation`);
});

test('verified corrections show beside a verdict that stays as it was', async ({
  page,
  government: g,
}) => {
  const { id } = await makeReport(g, { type: 'followUp', basic: { B01: 'noncompliant' } });
  await signIn(page, g.operator, `/reports/${id}`);
  await expect(text(page, '0 of 1 corrections verified')).toBeVisible();

  const { body } = await g.officer.get(`/api/premises/${g.premises.id}/corrections`);
  const path = `/api/corrections/${body.items[0].id}/status`;
  await g.operator.post(path, { status: 'fixed', note: 'Checks renewed' });
  await g.officer.post(path, { status: 'verified', note: '' });
  await expect(text(page, 'Only a new assessment can change the verdict.')).toBeVisible();
  await expect(text(page, /^Corrections verified$/)).toBeVisible();
  await expect(heading(page, 'Ineligible')).toBeVisible();
});
