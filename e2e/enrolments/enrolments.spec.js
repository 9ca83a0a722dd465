import { recordSession } from '../../server/test/support/consulting.js';
import { daysAgo, enrolmentsOf } from '../../server/test/support/enrolments.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, main, shown, textbox } from '../support/locators.js';
import { printedPage, watchOutput } from '../support/output.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

const dialog = (page) => page.getByRole('dialog').last();

async function chooseOfficer(page, name) {
  await page.getByRole('button', { name: /^Officer in charge:/ }).click();
  await dialog(page).getByRole('radio', { name }).click();
  await button(dialog(page), 'Done').click();
}

test('an owner applies, is declined, applies again and is accepted, each seen at once', async ({
  page,
  government: g,
  openDevice,
}) => {
  await g.addConsultant();
  const owner = await openDevice(g.operator, { path: '/programmes' });
  await signIn(page, g.officer, '/consulting?tab=applied');
  await expect(shown(page, 'No applications are waiting')).toBeVisible();

  await button(owner, 'Apply: Kitchen cleaning').click();
  await textbox(owner, 'Note (optional)').fill('Our hood needs help.');
  await screenshot(owner, 'apply');
  await button(owner, 'Send application').click();
  await expect(shown(owner, 'The office has your application')).toBeVisible();
  await page.getByRole('button', { name: /Our hood needs help/ }).click();
  await button(page, 'Decline').click();
  await button(page, 'Send the refusal').click();
  await expect(dialog(page).getByText('This is required.')).toBeVisible();
  await dialog(page).getByRole('textbox').fill('No places until March.');
  await button(page, 'Send the refusal').click();
  await expect(shown(owner, 'No places until March.')).toBeVisible();
  await screenshot(owner, 'declined');

  await button(owner, 'Apply again: Kitchen cleaning').click();
  await button(owner, 'Send application').click();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Sample Kitchen.*Applied on/ }).click();
  await button(page, 'Accept').click();
  await chooseOfficer(page, 'Hired Consultant (consultant)');
  await screenshot(page, 'accept');
  await button(page, 'Accept and enrol').click();
  await expect(shown(owner, 'Hired Consultant')).toBeVisible();
  await expectAccessible(owner);

  await button(page, 'Schedule a visit').click();
  await expect(page.getByRole('radio', { name: 'Kitchen cleaning' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^Visiting officer: Hired/ })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Withdraw').click();
  await dialog(page).getByRole('textbox').fill('Refitting');
  await button(page, 'Withdraw it').click();
  await expect(shown(owner, /^Withdrawn on/)).toBeVisible();
  await button(page, 'Resume').click();
  await button(page, 'Resume it').click();
  await expect(shown(owner, /^Enrolled on/)).toBeVisible();
});

test("an officer enrols many, finds the stalled, and prints the year's figures", async ({
  page,
  government: g,
}) => {
  await watchOutput(page);
  const date = daysAgo(g, 40);
  await recordSession(g, { date });
  await makeReport(g, { type: 'consulting', general: 70 });
  await makeReport(g, { type: 'consulting', general: 88.5 });
  for (const name of ['Harbour Grill', 'Harbour Noodles', 'Hill Bakery'])
    await g.addPremises({ name });
  await signIn(page, g.officer, '/consulting');
  await button(page, 'Enrol premises').click();
  await button(page, 'Enrol').click();
  await expect(shown(page, 'Choose at least one premises.')).toBeVisible();
  await page.getByRole('radio', { name: 'Kitchen cleaning' }).click();
  await button(page, 'Choose premises').click();
  await page.getByRole('checkbox', { name: 'Sample Kitchen' }).click();
  await dialog(page).getByLabel('Search premises').fill('harbour');
  await button(page, 'Tick the 2 listed').click();
  await screenshot(page, 'choose');
  await button(page, 'Done (3 chosen)').click();
  await screenshot(page, 'enrol');
  await button(page, 'Enrol').click();
  await expect(shown(page, '2 premises were enrolled.')).toBeVisible();
  await button(page, 'Done').click();

  await expect(page.getByRole('button', { name: /^Harbour.*Not visited yet/ })).toHaveCount(2);
  await expectAccessible(page);
  await screenshot(page, 'list');
  await button(page, 'Stalled (1)').click();
  await expect(page.getByRole('button', { name: /^Harbour/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Nothing planned for 30 days/ })).toBeVisible();

  await page.goto(`/enrolment-figures?year=${date.slice(0, 4)}`);
  await expect(shown(page, 'From 70 to 88.5')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'figures');
  await expect(await printedPage(page)).toContainText('70 → 88.5 (+18.5)');
});

test('a consultant is offered only what they may do, and loses a premises as it is reassigned', async ({
  page,
  government: g,
}) => {
  await g.addPremises({ name: 'Next Door' });
  const consultant = await g.addConsultant(g.premises);
  await makeReport(g, { type: 'followUp', basic: { B01: 'noncompliant' } });
  const refused = [];
  page.on('response', (reply) => reply.status() === 403 && refused.push(reply.url()));
  const forbidden = page.getByRole('button', {
    name: /^(Start follow-up|Verify|Decide|Manage designation|Enrol( |$|:)|Withdraw|Plan |Export|Download)|registration number/,
  });
  await signIn(page, consultant);
  const { id } = g.premises;
  const paths = [
    '/dashboard',
    '/reports',
    '/schedule',
    '/consulting',
    `/premises/${id}/corrections`,
  ];
  for (const path of [...paths, `/premises/${id}`, '/premises']) {
    await page.goto(path);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await page.waitForLoadState('networkidle');
    await expect(forbidden).toHaveCount(0);
    await expect(main(page)).not.toContainText('Next Door');
    await screenshot(page, `consultant${path.replace(id, 'one').replaceAll('/', '-')}`);
  }
  expect(refused).toEqual([]);

  await expect(shown(page, g.premises.name)).toBeVisible();
  const [enrolment] = await enrolmentsOf(g);
  await g.officer.patch(`/api/enrolments/${enrolment.id}`, { officerId: g.officer.user.id });
  await expect(main(page)).not.toContainText(g.premises.name);
});
