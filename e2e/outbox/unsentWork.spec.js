import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import { submission, submitPath } from '../../server/test/support/reports.js';
import { saveRecord, writeRecord } from '../support/consulting.js';
import { button, main } from '../support/locators.js';
import { totals, WAITING } from '../support/outbox.js';
import { openPremises } from '../support/premises.js';
import {
  expect,
  openMainScreen,
  readyForOffline,
  signIn,
  signInByForm,
  test,
} from '../support/test.js';
import { itemCard, openStep, storeDraft, submitWizard } from '../support/wizard.js';

const scoring = (g, general) => completeAnswers(g.template.items, { general });

async function begin(page, name) {
  await button(page, name).click();
  await expect(itemCard(page, 'B01')).toBeVisible();
}

/** Signs in with a draft waiting on an older checklist, and starts again with no connection. */
async function signInOnceAndGoOffline(page, g, account) {
  await storeDraft(g, scoring(g, 82), { by: account });
  await g.lead.post('/api/admin/templates', { items: g.template.items });
  await page.goto('/');
  await signInByForm(page, account);
  await expect(page.getByRole('button', { name: /^Continue, \d+ of/ })).toBeVisible();
  await readyForOffline(page);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('button', { name: /^Continue, \d+ of/ }).click();
  await openStep(page, 'Review');
  await submitWizard(page);
  await expect(main(page).getByText('Provisional result').first()).toBeVisible();
  await page.goto('/');
}

test('after one sign-in an operator finishes an older draft and begins anew, offline', async ({
  page,
  government: g,
}) => {
  await signInOnceAndGoOffline(page, g, g.operator);
  await begin(page, 'New assessment');
});

test('after one sign-in an officer also evaluates and records a session, offline', async ({
  page,
  context,
  government: g,
}) => {
  await signInOnceAndGoOffline(page, g, g.officer);
  await openMainScreen(page, 'Premises');
  await openPremises(page, g.premises.name);
  await begin(page, 'Start follow-up evaluation');
  await button(page, 'Back').click();
  await writeRecord(page, 'Grease on the hood');
  await saveRecord(page);
  await expect(main(page).getByText(WAITING)).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => totals(g)).toEqual([82]);
  await expect(main(page).getByText(WAITING)).toBeHidden();
  expect((await g.operator.get('/api/consulting-sessions')).body.items).toHaveLength(1);
});

test('with a server that never answers, an assessment begins on the cached checklist', async ({
  page,
  server,
  government: g,
}) => {
  await signIn(page, g.operator);
  await readyForOffline(page);
  await page.waitForLoadState('networkidle');
  server.fault('timeout');
  await page.reload();
  await begin(page, 'New assessment');
});

test('a refused submission never stands in for the report that another device made', async ({
  page,
  server,
  government: g,
}) => {
  const path = await storeDraft(g, scoring(g, 82));
  const id = path.split('/').at(-1);
  await signIn(page, g.operator, `${path}?step=review`);
  server.fault('offline', { path: '/submit$' });
  await submitWizard(page);
  await g.operator.put(`/api${path}`, submission(g, { general: 78 }));
  server.clearFaults();
  await page.reload();
  await expect(button(page, 'Send mine anyway')).toBeVisible();

  await g.operator.post(submitPath(id), submission(g, { general: 78 }));
  await expect(main(page).getByText('Ineligible', { exact: true }).first()).toBeVisible();
  await expect(main(page).getByText('Provisional result')).toBeHidden();
  await page.reload();
  await expect(button(page, 'Carry my answers into a new assessment')).toBeVisible();
});

test('unsent work outlasts a disabled account and a new temporary password', async ({
  page,
  server,
  government: g,
}) => {
  const account = `/api/admin/users/${g.operator.user.id}`;
  await signIn(page, g.operator, `${await storeDraft(g, scoring(g, 82))}?step=review`);
  server.fault('offline', { path: '/submit$' });
  await submitWizard(page);
  await g.lead.patch(account, { active: false });
  server.clearFaults();
  await expect(page.getByText('Account disabled')).toBeVisible();

  await g.lead.patch(account, { active: true });
  const { temporaryPassword } = (await g.lead.post(`${account}/password`)).body;
  await signInByForm(page, { loginId: g.operator.loginId, password: temporaryPassword });
  await page.getByLabel('New password', { exact: true }).fill('pickled radish at noon');
  await page.getByLabel('Repeat new password', { exact: true }).fill('pickled radish at noon');
  expect(await totals(g)).toEqual([]);
  await button(page, 'Change password').click();
  await expect.poll(() => totals(g)).toEqual([82]);
});

test('a later draft that arrives from another device while Submit asks is shown, and not sent unseen', async ({
  page,
  government: g,
}) => {
  const path = await storeDraft(g, scoring(g, 82));
  await signIn(page, g.operator, `${path}?step=review`);
  await button(page, 'Submit').click();
  await g.operator.put(`/api${path}`, submission(g, { general: 78 }));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const verdict = page.getByText('Ineligible', { exact: true }).first();
  await expect(verdict).toBeAttached();
  await button(page, 'Yes, submit').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Submit')).toBeEnabled();
  expect(await totals(g)).toEqual([]);
});

test('closing the tab asks first while work is saved nowhere, and only then', async ({
  page,
  server,
  government: g,
}) => {
  await signIn(page, g.operator, `${await storeDraft(g, scoring(g, 82))}?step=basic`);
  await itemCard(page, 'B01').waitFor();
  const asksFirst = () =>
    page.evaluate(() => !window.dispatchEvent(new Event('beforeunload', { cancelable: true })));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  server.fault('offline');
  await itemCard(page, 'B01')
    .getByRole('radio', { name: /^Non-compliant/ })
    .click();
  await expect.poll(asksFirst).toBe(true);

  server.clearFaults();
  await expect(page.getByText('Saved on the server only')).toBeVisible();
  expect(await asksFirst()).toBe(false);
});

test('the browser is asked to keep its storage once work cannot reach the server', async ({
  page,
  server,
  government: g,
}) => {
  await signIn(page, g.operator, `${await storeDraft(g, scoring(g, 82))}?step=basic`);
  await itemCard(page, 'B01').waitFor();
  await page.evaluate(() => {
    StorageManager.prototype.persist = async () => (window.wasAsked = true);
  });
  server.fault('offline');
  await itemCard(page, 'B01')
    .getByRole('radio', { name: /^Non-compliant/ })
    .click();
  await expect.poll(() => page.evaluate(() => window.wasAsked)).toBe(true);
});
