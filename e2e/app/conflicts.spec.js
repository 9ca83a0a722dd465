import { inDays, makeAppointment } from '../../server/test/support/appointments.js';
import { recordSession } from '../../server/test/support/consulting.js';
import {
  correctionsOf,
  moveCorrection,
  raiseCorrection,
} from '../../server/test/support/corrections.js';
import { saveRecord } from '../support/consulting.js';
import { button, main, textbox } from '../support/locators.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

const notice = (page) =>
  page.getByRole('status').filter({ hasText: 'This was changed while you had it open' });
const lookAgain = (page) => button(page, 'Look again and decide').click();
const withoutLiveSignals = (server) => server.fault('offline', { path: '^/api/live' });

test("a stale Keep shows a colleague's revocation, and leaves the choice to be made again", async ({
  page,
  server,
  government: g,
}) => {
  withoutLiveSignals(server);
  const url = `/api/premises/${g.premises.id}`;
  await signIn(page, g.officer, `/premises/${g.premises.id}/designation`);
  await page.getByRole('radio', { name: 'Keep' }).click();
  await main(page).getByLabel('Reason').fill('One more chance');
  await g.lead.put(`${url}/designation`, { designation: 'revoked', reason: 'Pests' });
  await button(page, 'Save the decision').click();
  await expect(notice(page)).toContainText(/Lead Officer.*Now: Designation revoked.*Pests/);
  await expect(button(page, 'Save the decision')).toBeDisabled();
  await expectAccessible(page);
  await screenshot(page, 'conflict-designation');

  await lookAgain(page);
  await expect(main(page).getByLabel('Reason')).toHaveValue('One more chance');
  await expect(page.getByRole('radio', { name: 'Designate' })).not.toBeChecked();
  expect((await g.lead.get(url)).body.designation).toBe('revoked');

  const [first, last] = ['First day', 'Last day'].map((label) => main(page).getByLabel(label));
  await page.getByRole('radio', { name: 'Designate' }).click();
  await first.fill('2026-03-01');
  await expect(last).toHaveValue('2028-02-29');
  await last.fill('2026-05-31');
  await page.getByRole('radio', { name: 'Designate' }).click();
  await button(page, 'Save the decision').click();
  await expect(main(page).getByText('Designation expired on 31 May 2026')).toBeVisible();
  await page.getByRole('radio', { name: 'Renew' }).click();
  await main(page).getByLabel('Reason').fill('Passed again');
  await button(page, 'Save the decision').click();
  await expect(main(page).getByText(/Lapsed from 1\sJun\s2026/)).toBeVisible();
  await screenshot(page, 'designation-lapse');
});

test("pressing again does not undo a colleague's verification", async ({
  page,
  server,
  government: g,
}) => {
  withoutLiveSignals(server);
  const { correction } = await raiseCorrection(g);
  await moveCorrection(g.operator, correction, 'fixed');
  await signIn(page, g.officer, `/premises/${g.premises.id}/corrections`);
  await button(page, 'Reopen').click();
  await textbox(page, 'What is still wrong?').fill('One is still missing');
  await moveCorrection(g.lead, correction, 'verified');
  await button(page, 'Send back to the operator').dblclick();
  await expect(notice(page)).toContainText(/Was: Fixed.*Now: Verified/);
  await expect(main(page).getByText('Verified', { exact: true })).toBeVisible();
  await expect(button(page, 'Send back to the operator')).toBeDisabled();
  await expect(textbox(page, 'What is still wrong?')).toHaveValue('One is still missing');
  await screenshot(page, 'conflict-correction');
  expect(await correctionsOf(g)).toMatchObject([{ status: 'verified' }]);
});

test('an amendment begun before another is put on top of it', async ({ page, government: g }) => {
  const { id } = await recordSession(g);
  await signIn(page, g.officer, `/consulting/${id}`);
  await button(page, 'Amend').click();
  await textbox(page, 'Recommendations').fill('Soak them daily');
  await recordSession(g, { id, findings: 'The ducts are greasy too' });
  await saveRecord(page);
  await expect(notice(page)).toContainText(/Findings.*Now: The ducts are greasy too/);
  await screenshot(page, 'conflict-amendment');

  await lookAgain(page);
  await expect(textbox(page, 'Findings')).toHaveValue('The ducts are greasy too');
  await saveRecord(page);
  await expect(button(page, 'Earlier versions (2)')).toBeVisible();
  expect((await g.officer.get(`/api/consulting-sessions/${id}`)).body).toMatchObject({
    findings: 'The ducts are greasy too',
    recommendations: 'Soak them daily',
  });
});

test("two leads each keep their field, and an operator's open app takes the new names", async ({
  page,
  openDevice,
  government: g,
}) => {
  const colleague = await g.addOfficer({ displayName: 'Second Lead', isAdmin: true });
  await makeAppointment(g, { startsAt: inDays(2) });
  const owner = await openDevice(g.operator);
  await expect(button(owner, 'Confirm')).toBeVisible();
  await signIn(page, g.lead, '/admin/government');
  await textbox(page, 'Name').fill('Hill District');
  await colleague.patch('/api/admin/government', { timeZone: 'Asia/Dubai' });
  await expect(notice(page)).toContainText(/Second Lead.*Was: Asia\/Seoul.*Now: Asia\/Dubai/);
  await expect(button(page, 'Save')).toBeDisabled();
  await expectAccessible(page);
  await screenshot(page, 'conflict-government');
  await lookAgain(page);
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await g.lead.get('/api/admin/government')).body)
    .toMatchObject({ name: 'Hill District', timeZone: 'Asia/Dubai' });

  await expect(owner.getByText('Hill District')).toBeVisible();
  await expect(owner.getByText('(Asia/Dubai)')).toBeVisible();
  await colleague.patch(`/api/admin/premises/${g.premises.id}`, { name: 'Hill Diner' });
  await expect(owner.getByRole('heading', { name: 'Hill Diner' })).toBeVisible();
});

test("a stale profile keeps a colleague's field, and is not held up by a designation", async ({
  page,
  server,
  government: g,
}) => {
  withoutLiveSignals(server);
  const url = `/api/premises/${g.premises.id}`;
  await signIn(page, g.lead, `/admin/premises/${g.premises.id}`);
  await textbox(page, 'Premises name').fill('Hill Diner');
  await g.lead.patch(`/api/admin/premises/${g.premises.id}`, { phone: '02-123-4567' });
  await button(page, 'Save').click();
  await expect(notice(page).getByText(/^Now: /)).toHaveText(['Now: 02-123-4567']);
  await lookAgain(page);
  await g.officer.put(`${url}/designation`, { designation: 'revoked', reason: 'Pests' });
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await g.lead.get(url)).body)
    .toMatchObject({ name: 'Hill Diner', phone: '02-123-4567', designation: 'revoked' });
});

test('a lead amends the record of an officer who has left, twice while offline', async ({
  page,
  server,
  government: g,
}) => {
  const { id } = await recordSession(g);
  await g.lead.patch(`/api/admin/users/${g.officer.user.id}`, { active: false });
  await signIn(page, g.lead, `/consulting/${id}`);
  server.fault('lostReply', { method: 'PUT' });
  for (const findings of ['First thought', 'Second thought']) {
    await button(page, 'Amend').click();
    await textbox(page, 'Findings').fill(findings);
    await saveRecord(page);
    await expect(main(page).getByText('Will send when online')).toBeVisible();
  }
  server.clearFaults();
  await button(page, 'Send now').click();
  await expect(button(page, 'Earlier versions (2)')).toBeVisible();
  await expect(main(page)).toContainText(
    /Field Officer.*Amended by\s*Lead Officer.*Second thought/,
  );
});

test('an assumed term is confirmed only when the officer says so', async ({
  page,
  server,
  government: g,
}) => {
  const term = { designatedFrom: '2026-01-05', validUntil: '2098-01-04', termAssumed: 1 };
  for (const [table, key] of [
    ['premises', 'id'],
    ['designationActs', 'premisesId'],
  ]) {
    await server.db.updateTable(table).set(term).where(key, '=', g.premises.id).execute();
  }
  await signIn(page, g.officer, `/premises/${g.premises.id}/designation`);
  const assumed = main(page).getByText('(assumed, not yet confirmed)');
  const keep = async (reason) => {
    await page.getByRole('radio', { name: 'Keep' }).click();
    await main(page).getByLabel('Reason').fill(reason);
  };
  await keep('One more chance');
  await screenshot(page, 'designation-assumed');
  await button(page, 'Save the decision').click();
  await expect(assumed).toHaveCount(3);
  await keep('Checked on paper');
  await page.getByRole('checkbox', { name: 'These dates are the real ones' }).click();
  await button(page, 'Save the decision').click();
  await expect(assumed).toHaveCount(2);
});
