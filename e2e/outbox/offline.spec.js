import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, shown } from '../support/locators.js';
import { totals, WAITING } from '../support/outbox.js';
import {
  expect,
  expectAccessible,
  openMainScreen,
  readyForOffline,
  screenshot,
  signIn,
  signInByForm,
  signOut,
  test,
} from '../support/test.js';
import { openStep, storeDraft, submitButton, submitWizard } from '../support/wizard.js';

const SUBMIT = { path: '/submit$' };

async function openReview(page, g, account = g.operator) {
  const answers = completeAnswers(g.template.items, { general: 76, bonus: 6 });
  await signIn(page, account, await storeDraft(g, answers, { by: account }));
  await openStep(page, 'Review');
  await expect(submitButton(page)).toBeEnabled();
}

test('acceptance 7: an offline submission waits, survives a reload, and makes one report', async ({
  page,
  context,
  server,
  government: g,
}) => {
  await openReview(page, g);
  await readyForOffline(page);
  await context.setOffline(true);
  await submitWizard(page);
  await expect(shown(page, WAITING)).toBeVisible();

  await page.reload();
  await expect(shown(page, WAITING)).toBeVisible();
  await expect(shown(page, 'Provisional result')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'report-waiting');
  expect(await totals(g)).toEqual([]);

  await context.setOffline(false);
  await expect(shown(page, 'Provisional result')).toBeHidden();
  await expect(shown(page, WAITING)).toBeHidden();
  await page.goto('/outbox');
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  await expectAccessible(page);
  expect(await totals(g)).toEqual([82]);
  expect(server.requests.filter(({ url }) => url.endsWith('/submit'))).toHaveLength(1);
});

test('a portal, a lapsed token and failed refreshes lose nothing', async ({
  page,
  server,
  government: g,
}) => {
  await openReview(page, g);
  server.fault('portal');
  await submitWizard(page);
  await expect(shown(page, /Wi-Fi has a sign-in page/)).toBeVisible();

  for (const [fault, reason] of [
    [503, /server has a problem/],
    ['lostReply', /cannot be reached/],
  ]) {
    server.clearFaults();
    server.fault(401, { path: '^/api/' });
    server.fault(fault, { path: '^/auth/refresh' });
    await button(page, 'Send now').click();
    await expect(page.getByRole('status').filter({ hasText: WAITING })).toContainText(reason);
  }
  expect(await totals(g)).toEqual([]);

  server.clearFaults();
  await page.reload();
  await expect.poll(() => totals(g)).toEqual([82]);
});

test('a submission queued by one user waits unseen for their return', async ({
  page,
  server,
  government: g,
}) => {
  await openReview(page, g, g.officer);
  server.fault('offline', SUBMIT);
  await submitWizard(page);
  await page.goto('/');
  await expect(shown(page, '1 item is waiting to send')).toBeVisible();
  await signOut(page);
  server.clearFaults();

  await signInByForm(page, g.lead);
  await openMainScreen(page, 'Waiting to send');
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  await page.goto('/');
  await signOut(page);
  expect(await totals(g)).toEqual([]);

  await signInByForm(page, g.officer);
  await expect.poll(() => totals(g)).toEqual([82]);
});

test('signing out offline leaves the sign-in screen and no data', async ({
  page,
  context,
  government: g,
}) => {
  await makeReport(g, { general: 82 });
  await signIn(page, g.operator);
  await expect(page.getByText(g.premises.name).first()).toBeVisible();
  await readyForOffline(page);
  await context.setOffline(true);
  await signOut(page);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();

  await context.setOffline(false);
  await page.goto('/reports');
  await expect(button(page, 'Sign in')).toBeVisible();
  const kept = JSON.stringify(await context.storageState({ indexedDB: true }));
  expect(kept).not.toContain(g.premises.name);
  await expect
    .poll(async () => (await page.request.post('/auth/refresh', { data: {} })).status())
    .toBe(401);
});

test('a device that says it is offline still delivers', async ({ page, server, government: g }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await openReview(page, g);
  server.fault('offline', SUBMIT);
  await submitWizard(page);
  await expect(shown(page, WAITING)).toBeVisible();
  server.clearFaults();
  await expect.poll(() => totals(g), { timeout: 15_000 }).toEqual([82]);
});

test('five of six queued submissions go, and the refused one says why and can be mended', async ({
  page,
  server,
  government: g,
}) => {
  const { premises } = await g.addPremises({ name: 'Corner Noodles' });
  const draftOf = (general, more) =>
    storeDraft(g, completeAnswers(g.template.items, { general }), { by: g.officer, ...more });
  const paths = [await draftOf(70, { premisesId: premises.id })];
  for (const general of [81, 82, 83, 84, 85]) paths.push(await draftOf(general));
  await signIn(page, g.officer);
  server.fault('offline', SUBMIT);
  for (const path of paths) {
    await page.goto(`${path}?step=review`);
    await submitWizard(page);
  }
  await page.goto('/');
  await expect(shown(page, '6 items are waiting to send')).toBeVisible();
  await screenshot(page, 'banner');

  // As if that evaluation had begun offline, after the designation ended.
  await server.db.deleteFrom('drafts').execute();
  await server.db
    .updateTable('premises')
    .set({ designation: 'none' })
    .where('id', '=', premises.id)
    .execute();
  await button(page, 'See details').click();
  await expect(page.getByRole('group')).toHaveCount(6);
  await screenshot(page, 'outbox-waiting');
  server.clearFaults();
  await page.reload();

  await expect(page.getByRole('group')).toHaveCount(1);
  await expect(page.getByRole('group', { name: 'Corner Noodles' })).toContainText('not designated');
  expect((await totals(g)).sort()).toEqual([81, 82, 83, 84, 85]);
  await expectAccessible(page);
  await screenshot(page, 'outbox-refused');

  await button(page, 'Continue as a consulting assessment').click();
  await openStep(page, 'Review');
  await submitWizard(page);
  await expect.poll(() => totals(g)).toHaveLength(6);
  await page.goto('/outbox');
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
});

test('on a new device with the server down, Home claims no saved copy', async ({
  page,
  server,
  government: g,
}) => {
  server.fault('503', { path: '^/api/' });
  await signIn(page, g.operator);
  await expect(button(page, 'Try again')).toHaveCount(2);
  await page.waitForLoadState('networkidle');
  await expect(page.getByText(/This copy was saved/)).toBeHidden();
});
