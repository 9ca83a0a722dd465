import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import starter from '../../server/checklists/starter.js';
import { makeReport } from '../../server/test/support/reports.js';
import { doubleText } from '../support/largeText.js';
import { DESKTOP, expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';
import {
  answerItem,
  itemCard,
  noteField,
  openStep,
  storeDraft,
  submitWizard,
} from '../support/wizard.js';

const NARROW = { width: 320, height: 800 };

test('an evaluation can be completed and submitted from the keyboard alone', async ({
  page,
  government,
}) => {
  const { keyboard } = page;
  await page.setViewportSize(DESKTOP);
  await makeReport(government, {
    type: 'followUp',
    basic: { B02: 'noncompliant' },
    extras: { B02: { note: 'No masks at the grill', correctedOnSite: true } },
  });
  const path = await storeDraft(government, [], { by: government.officer });
  await signIn(page, government.officer, path);
  await expect(itemCard(page, 'B02')).toBeFocused();
  await expect(page.getByRole('list', { name: 'Keyboard shortcuts' })).toBeVisible();
  await keyboard.press('1');
  await expect(itemCard(page, 'B01')).toBeFocused();

  await keyboard.press('1');
  await keyboard.press('Shift+Digit2');
  await keyboard.type('1 cook, 2 masks');
  await expect(itemCard(page, 'B02')).toContainText('Repeat finding');
  await expectAccessible(page, [DESKTOP]);
  await screenshot(page, 'wizard-evaluation');
  await keyboard.press('Escape');
  await keyboard.press('ArrowDown');
  await keyboard.type('11f');
  await expect(itemCard(page, 'G01')).toBeFocused();

  await keyboard.type('s3.5\n');
  await keyboard.press('ArrowDown');
  await keyboard.type(`3${'1'.repeat(27)}1222222`);
  await expect(page.getByRole('heading', { name: '1 required item to finish' })).toBeVisible();
  await keyboard.press('u');
  await expect(itemCard(page, 'G02')).toBeFocused();
  await keyboard.type('2u');
  await keyboard.press('Enter');
  const confirm = page.getByRole('button', { name: 'Yes, submit' });
  await confirm.waitFor();
  await expect(async () => {
    await keyboard.press('Tab');
    await expect(confirm).toBeFocused({ timeout: 100 });
  }).toPass();
  await keyboard.press('Enter');

  const report = async () =>
    (await government.officer.get(path.replace('/assessments', '/api/reports'))).body;
  await expect.poll(report).toMatchObject({ generalScore: 92, bonusScore: 3, basicCorrections: 1 });
  expect((await report()).items[1].answer.note).toBe('1 cook, 2 masks');
});

test('the item that the next key will answer stays in view as a finding unfolds', async ({
  page,
  government: g,
}) => {
  await page.setViewportSize(DESKTOP);
  await signIn(page, g.officer, await storeDraft(g, [], { by: g.officer }));
  await expect(itemCard(page, 'B01')).toBeFocused();
  async function answer(keys, code, next) {
    await page.keyboard.type(keys);
    await expect(noteField(itemCard(page, code))).toBeVisible();
    await expect(itemCard(page, next)).toBeFocused();
    await expect(itemCard(page, next)).toBeInViewport({ ratio: 0.99 });
  }
  await answer('3', 'B01', 'B02');
  await answer('22', 'B03', 'B04');
  await answer('11111112', 'G01', 'G02');
  await answer('s1\n', 'G02', 'G03');
});

test('a key held down answers one item, and Space and the arrows still work its choices', async ({
  page,
  government,
}) => {
  await page.setViewportSize(DESKTOP);
  await signIn(page, government.operator, await storeDraft(government, []));
  await expect(itemCard(page, 'B01')).toBeFocused();
  for (let repeat = 0; repeat < 5; repeat += 1) await page.keyboard.down('1');
  await page.keyboard.up('1');
  await expect(page.getByRole('tab', { name: 'Basic' })).toContainText('1/10');

  for (const key of ['Tab', 'Space', 'ArrowDown']) await page.keyboard.press(key);
  await expect(itemCard(page, 'B02').getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Needs correction',
  );
});

test('Home and the wizard can be used at 320 px with text at 200%', async ({
  page,
  government,
}) => {
  await page.setViewportSize(NARROW);
  await makeReport(government, { general: 85.5, basic: { B01: 'correction' } });
  await storeDraft(government, completeAnswers(starter).slice(1));
  await signIn(page, government.operator);
  await page.getByRole('button', { name: 'Continue, 46 of 47' }).click();
  await itemCard(page, 'B01').waitFor();
  await page.evaluate(doubleText);
  const check = async (name) => {
    await expectAccessible(page, [NARROW]);
    await screenshot(page, `large-text-${name}`, [NARROW]);
  };

  await answerItem(page, starter[0], { verdict: 'noncompliant', note: 'One check has run out' });
  await check('basic');
  await answerItem(page, starter[10], { score: 2.5 });
  await check('general');
  await openStep(page, 'Common');
  await expect(itemCard(page, 'C01').getByRole('heading')).toBeInViewport({ ratio: 1 });
  await openStep(page, 'Review');
  await check('review');
  await submitWizard(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'New assessment' }).waitFor();
  await check('home');
});

test('the last of two quick page turns wins', async ({ page, government }) => {
  const basics = completeAnswers(starter).filter(({ verdict }) => verdict);
  await signIn(page, government.operator, `${await storeDraft(government, basics)}?step=general`);
  const previous = page.getByRole('button', { name: 'Previous page' });
  // Both taps come before the first has drawn its page.
  await previous.evaluate(async (button) => {
    button.click();
    await Promise.resolve();
    const buttons = [...document.querySelectorAll('button')];
    buttons.find(({ textContent }) => textContent === 'Next: General').click();
  });
  await expect(itemCard(page, 'G01')).toBeFocused();
  await expect(page.getByRole('tab', { selected: true })).toContainText('General');
});
