import { moveCorrection, raiseCorrection } from '../../server/test/support/corrections.js';
import { recordSession } from '../../server/test/support/consulting.js';
import { entryOf } from '../support/consulting.js';
import { button, main, shown } from '../support/locators.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

test('an owner works through one list, on two devices, from a failed report to Assess again', async ({
  page,
  government: g,
  openDevice,
}) => {
  test.slow();
  const { correction } = await raiseCorrection(g, { general: 74 });
  const thingsToDo = [{ id: 'filters', text: 'Soak the hood filters', dueOn: '2099-01-01' }];
  await recordSession(g, { thingsToDo });
  const { entries } = (await g.operator.get(`/api/premises/${g.premises.id}/to-do`)).body;
  const fixes = entries.filter(({ awaited, points }) => awaited && points > 0);
  const total = 74 + fixes.reduce((sum, { points }) => sum + points, 0);
  const tickOf = (device, title) => entryOf(device, title).getByRole('checkbox');

  await signIn(page, g.operator);
  await expect(shown(page, `${fixes.length + 2} things to do`)).toBeVisible();
  await expect(main(page).getByRole('status')).toHaveText(/2 new reports or records/);
  await expectAccessible(page);
  await screenshot(page, 'home');
  await page.getByRole('button', { name: /^74 Latest score/ }).click();
  await expect(page).toHaveURL(/\/reports\//);
  await screenshot(page, 'report');
  await button(page, 'Open To do').click();
  await expect(shown(page, 'Your total is 74')).toBeVisible();
  const second = await openDevice(g.operator, { path: '/to-do', locale: 'ko-KR' });
  await expectAccessible(page);
  await screenshot(page, 'to-do');

  await page.route('**/ticks', (route) => route.abort(), { times: 1 });
  await tickOf(page, fixes[0].item.title).click();
  await expect(page.getByText('The server cannot be reached').first()).toBeVisible();
  await expect(tickOf(page, fixes[0].item.title)).not.toBeChecked();
  for (const { item } of fixes) await tickOf(page, item.title).click();
  await expect(shown(page, `74 now, ${total} with your ticks`)).toBeVisible();
  await expect(shown(page, 'That would not be eligible yet.')).toBeVisible();
  await expect(second.getByRole('checkbox', { checked: true })).toHaveCount(fixes.length);
  await screenshot(second, 'to-do-ko');
  await page.reload();
  await expect(tickOf(page, fixes[0].item.title)).toBeChecked();

  async function markAsFixed() {
    await tickOf(page, correction.item.title).click();
    await page.getByLabel('What did you do?').fill('Renewed');
    await screenshot(page, 'fixing');
    await button(page, 'Send to the officer').click();
    await expect(shown(page, 'That would be eligible.')).toBeVisible();
  }
  await markAsFixed();
  await moveCorrection(g.officer, correction, 'open', { note: 'One is still missing' });
  await expect(page.getByRole('link', { name: 'To do, 1 sent back' })).toBeVisible();
  await expect(entryOf(page, correction.item.title)).toContainText('One is still missing');
  await markAsFixed();
  await tickOf(page, 'Soak the hood filters').click();
  await expect(shown(page, 'Nothing is waiting for you')).toBeVisible();

  await page.getByRole('link', { name: 'Home' }).click();
  await expect(shown(page, 'Ready for a new assessment')).toBeVisible();
  await expect(page.getByRole('button', { name: /^74 Latest score/ })).toBeVisible();
  await second.goto('/home');
  await shown(second, '다시 평가하기').waitFor();
  await screenshot(second, 'home-ko');
  await button(page, 'Assess again').click();
  await expect(page).toHaveURL(/\/assessments\//);
});
