import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import { button } from '../support/locators.js';
import { totals } from '../support/outbox.js';
import { DESKTOP, expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';
import {
  answerItem,
  itemCard,
  openStep,
  storeDraft,
  submitButton,
  submitWizard,
} from '../support/wizard.js';

const POLL_MS = 15_000;
const SAVED = 'Saved on this device and the server';
const OVERTAKEN = 'The same answers were changed on another device';

const choice = (page, name) => itemCard(page, 'B01').getByRole('radio', { name, exact: true });
const storedDrafts = async (g) => (await g.operator.get('/api/assessments')).body.items;
const storedVerdict = async (g) => (await storedDrafts(g))[0]?.answers[0]?.verdict;
const scoring = (g, general) => completeAnswers(g.template.items, { general });

test('a draft begun on a phone continues on a computer, and their answers are merged', async ({
  page: phone,
  context,
  openDevice,
  government: g,
}) => {
  await signIn(phone, g.operator);
  await button(phone, 'New assessment').click();
  await choice(phone, 'Compliant').click();
  await expect(phone.getByText(SAVED)).toBeVisible();

  const computer = await openDevice(g.operator, { viewport: DESKTOP });
  await computer.getByRole('button', { name: /^Continue, 1 of/ }).click();
  await expect(choice(computer, 'Compliant')).toBeChecked();

  await context.setOffline(true);
  await itemCard(phone, 'B02').getByRole('radio').first().click();
  await choice(phone, 'Needs correction').click();
  await expect(phone.getByText('Saved on this device, not yet on the server')).toBeVisible();
  await expect(phone.getByText(/^Could not save to the server/)).toBeVisible();
  await choice(computer, 'Non-compliant').click();
  await expect.poll(() => storedVerdict(g)).toBe('noncompliant');

  await context.setOffline(false);
  await expect(phone.getByText(OVERTAKEN)).toBeVisible();
  await expect(choice(phone, 'Non-compliant')).toBeChecked();
  await expect(itemCard(phone, 'B02').getByRole('radio').first()).toBeChecked();
  await phone.reload();
  await expect(phone.getByText('Kept: Needs correction')).toBeVisible();
  await expectAccessible(phone);
  await screenshot(phone, 'overtaken');

  await button(phone, 'Restore the earlier answers').click();
  await expect(choice(phone, 'Needs correction')).toBeChecked();
  await expect.poll(() => storedVerdict(g)).toBe('correction');
});

test('a draft left open on a computer takes in what a phone has added since', async ({
  page: computer,
  openDevice,
  government: g,
}) => {
  const path = await storeDraft(g, []);
  await computer.clock.install();
  await signIn(computer, g.operator, path);
  await expect(computer.getByText(SAVED)).toBeVisible();
  await computer.waitForLoadState('networkidle');

  const phone = await openDevice(g.operator, { path });
  await choice(phone, 'Non-compliant').click();
  await expect.poll(() => storedVerdict(g)).toBe('noncompliant');

  await computer.clock.runFor(POLL_MS);
  await expect(choice(computer, 'Non-compliant')).toBeChecked();
});

test('a conflict brings its notice into view, with the focus and no toast over it', async ({
  page: phone,
  context,
  openDevice,
  government: g,
}) => {
  const path = await storeDraft(g, []);
  await signIn(phone, g.operator, path);
  await expect(phone.getByText(SAVED)).toBeVisible();
  await context.setOffline(true);
  await choice(phone, 'Compliant').click();
  await itemCard(phone, 'B09').getByRole('radio').first().click();
  const computer = await openDevice(g.operator, { path });
  await choice(computer, 'Non-compliant').click();
  await expect.poll(() => storedVerdict(g)).toBe('noncompliant');

  await context.setOffline(false);
  await phone.getByText(OVERTAKEN).waitFor();
  // Counted once, since a toast would leave by itself while an assertion waited.
  expect(await button(phone, 'Dismiss').count()).toBe(0);
  await expect(phone.getByText(OVERTAKEN)).toBeInViewport();
  await expect(button(phone, 'Restore the earlier answers')).toBeInViewport();
  await screenshot(phone, 'conflict');
  await phone.keyboard.press('3');
  await phone.keyboard.press('Tab');
  await expect(button(phone, 'Restore the earlier answers')).toBeFocused();
  await expect(itemCard(phone, 'B09').getByRole('radio').first()).toBeChecked();
});

test('a draft that changes while Submit asks is not sent, and the user is told', async ({
  page,
  context,
  government: g,
}) => {
  const path = await storeDraft(g, scoring(g, 100));
  await signIn(page, g.operator, `${path}?step=review`);
  await submitButton(page).click();
  const other = await context.newPage();
  await other.goto(`${path}?step=basic`);
  await choice(other, 'Non-compliant').click();
  await expect(page.getByText('Ineligible', { exact: true })).toBeVisible();

  await button(page, 'Yes, submit').click();
  await expect(page.getByRole('alert')).toContainText('Not submitted');
  expect(await totals(g)).toEqual([]);
  await submitWizard(page);
  await expect.poll(() => totals(g)).toEqual([100]);
});

test('a second device continues the open draft, and one begun offline can be joined to it', async ({
  page: phone,
  context,
  openDevice,
  government: g,
}) => {
  await signIn(phone, g.operator);
  await phone.waitForLoadState('networkidle');
  const tablet = await openDevice(g.operator);
  await expect(button(tablet, 'New assessment')).toBeVisible();
  await storeDraft(g, [{ itemCode: 'B02', verdict: 'compliant' }]);
  await context.setOffline(true);
  await button(tablet, 'New assessment').click();
  await expect(tablet.getByText('You have an unfinished assessment')).toBeVisible();

  await button(phone, 'New assessment').dblclick();
  await choice(phone, 'Non-compliant').click();
  await context.setOffline(false);
  await expect(button(phone, 'Keep both')).toBeVisible();
  await screenshot(phone, 'second-draft');
  await button(phone, 'Bring its answers in here').click();
  await expect
    .poll(async () => (await storedDrafts(g)).map(({ answers }) => answers.length))
    .toEqual([2]);
});

test('a slow server shows the local copy with a spinner', async ({
  page,
  server,
  government: g,
}) => {
  await signIn(page, g.operator, await storeDraft(g, []));
  await choice(page, 'Compliant').click();
  server.fault('timeout', { path: '^/api/assessments' });
  await page.reload();
  await expect(choice(page, 'Compliant')).toBeChecked();
  await expect(page.getByRole('progressbar', { name: 'Contacting the server' })).toBeVisible();
});

test('when one of two tabs submits, the other is told, and carries its answers on', async ({
  page: first,
  context,
  government: g,
}) => {
  const path = await storeDraft(g, scoring(g, 82));
  await signIn(first, g.operator, `${path}?step=review`);
  await expect(submitButton(first)).toBeEnabled();

  // A tab that the browser has frozen hears nothing of the others.
  const second = await context.newPage();
  await second.addInitScript(() => {
    window.addEventListener('storage', (event) => event.stopImmediatePropagation());
    window.WebSocket = class {
      close() {}
    };
  });
  await second.goto(path);
  const item = g.template.items.find(({ code }) => code === 'G14');
  await answerItem(second, item, { score: 10 });
  await expect(second.getByText(SAVED)).toBeVisible();
  const third = await context.newPage();
  await third.goto(path);
  await expect(third.getByText(SAVED)).toBeVisible();

  await submitWizard(first);
  await expect.poll(() => totals(g)).toEqual([82]);
  await expect(button(third, 'Open the report')).toBeVisible();

  await answerItem(second, item, { score: 6 });
  await expect(second.getByText(/has already been submitted/)).toBeVisible();
  await expectAccessible(second);
  await screenshot(second, 'already-submitted');
  expect(await totals(g)).toEqual([82]);

  await button(second, 'Carry my answers into a new assessment').click();
  await openStep(second, 'Review');
  await submitWizard(second);
  await expect.poll(() => totals(g)).toEqual([78, 82]);
});

test('a phone set to 2035 loses to a later edit, and nothing is dated 2035', async ({
  page: phone,
  openDevice,
  government: g,
}) => {
  const path = await storeDraft(g, []);
  await phone.clock.setSystemTime(new Date('2035-06-01T00:00:00Z'));
  await signIn(phone, g.operator, path);
  await choice(phone, 'Needs correction').click();
  await expect.poll(() => storedVerdict(g)).toBe('correction');

  const computer = await openDevice(g.operator, { path, viewport: DESKTOP });
  await choice(computer, 'Compliant').click();
  await expect.poll(() => storedVerdict(g)).toBe('compliant');

  await phone.reload();
  await expect(choice(phone, 'Compliant')).toBeChecked();
  await expect(phone.getByText(OVERTAKEN)).toBeHidden();
  await expect(phone.locator('body')).not.toContainText('2035');
  expect(JSON.stringify(await storedDrafts(g))).not.toContain('"2035-');
});

test('full storage gives a lasting notice, keeps older drafts, and works online', async ({
  page,
  government: g,
}) => {
  await storeDraft(g, scoring(g, 60));
  await signIn(page, g.operator);
  await expect(page.getByRole('button', { name: /^Continue/ })).toBeVisible();
  const storedWork = () =>
    page.evaluate(() => Object.entries(localStorage).filter(([key]) => key.startsWith('work:')));
  const older = await storedWork();
  expect(older).toHaveLength(1);
  await page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1; count += 1) {
      try {
        localStorage.setItem(count, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });

  await page.goto(`${await storeDraft(g, scoring(g, 82))}?step=basic`);
  const notice = page.getByRole('alert').filter({ hasText: 'Not saved on this device' });
  await expect(notice).toBeVisible();
  await choice(page, 'Needs correction').click();
  await expect(page.getByText('Saved on the server only')).toBeVisible();
  await openStep(page, 'Review');
  await expect(notice).toBeVisible();
  await screenshot(page, 'not-stored');

  await submitWizard(page);
  await expect.poll(() => totals(g)).toEqual([82]);
  expect(await storedWork()).toEqual(older);
});
