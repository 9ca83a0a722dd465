import starter from '../../server/checklists/starter.js';
import { button, main } from '../support/locators.js';
import { DESKTOP, expect, signIn, test } from '../support/test.js';
import { answerItem, scoreField, showItem, storeDraft } from '../support/wizard.js';

const itemOf = (code) => starter.find((item) => item.code === code);

test('the running score follows each answer, and says when 80 is out of reach', async ({
  page,
  government,
}) => {
  await signIn(page, government.operator, await storeDraft(government, []));
  await expect(main(page)).toContainText('0 so far · Best possible 100');
  await answerItem(page, itemOf('G01'), { score: 2 });
  await answerItem(page, itemOf('G14'), { score: 0 });
  await expect(main(page)).toContainText('2 so far · Best possible 98');

  await page.setViewportSize(DESKTOP);
  const bar = page.getByRole('progressbar', { name: 'Score so far' });
  await expect(bar).toHaveAttribute('aria-valuenow', '2');
  for (const item of starter.filter(({ area }) => area === 'common')) {
    await expect(await showItem(page, item)).toContainText(item.improvementText);
    await answerItem(page, item, { bonusApplied: false });
  }
  await answerItem(page, itemOf('G03'), { score: 0 });
  await answerItem(page, itemOf('G01'), { score: 0 });
  await expect(main(page)).toContainText('Best possible 80');
  await expect(page.getByText('80 is out of reach')).toBeHidden();
  await answerItem(page, itemOf('G02'), { score: 2.5 });
  await expect(page.getByText('80 is out of reach')).toBeVisible();
});

test('half-point steps start from the last tap, however quick, and stop at the maximum', async ({
  page,
  government,
}) => {
  await signIn(page, government.operator, await storeDraft(government, []));
  const card = await showItem(page, itemOf('G14'));
  await answerItem(page, itemOf('G14'), { score: 1, note: 'Keeps the details open' });
  const tapWithinOneFrame = (names) =>
    card.evaluate((element, wanted) => {
      const buttons = [...element.querySelectorAll('button, [role=radio]')];
      for (const name of wanted) {
        buttons.find((one) => (one.ariaLabel ?? one.textContent) === name).click();
      }
    }, names);

  await tapWithinOneFrame(['Half\n5 points', 'Half a point more', 'Half a point more']);
  await expect(main(page)).toContainText('6 so far');
  await expect(scoreField(card)).toHaveValue('6');
  await tapWithinOneFrame(['Full\n10 points', 'Half a point more']);
  await expect(main(page)).toContainText('10 so far');
  await button(card, 'Half a point less').click();
  await expect(scoreField(card)).toHaveValue('9.5');
});
