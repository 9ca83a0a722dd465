import starter from '../../server/checklists/starter.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button } from '../support/locators.js';
import { expect, expectAccessible, readyForOffline, signIn, test } from '../support/test.js';
import { itemCard } from '../support/wizard.js';

test("an operator has help in judging, last time's answers, and a start with what fell short", async ({
  page,
  context,
  government: g,
}) => {
  const item = starter.find(({ code }) => code === 'G03');
  await makeReport(g, {
    type: 'followUp',
    basic: { B02: 'correction' },
    extras: { B02: { note: 'No masks at the grill' } },
  });
  await makeReport(g, { extras: { G03: { score: 3, note: 'Torn screen' } } });
  const findings = page.waitForResponse(/\/findings$/);
  await signIn(page, g.operator);
  await findings;
  await readyForOffline(page);
  await context.setOffline(true);

  await button(page, 'New assessment').click();
  await expect(itemCard(page, 'B01')).toContainText(/Your answer, .*: Compliant/);
  await expect(page.getByRole('button', { name: /^The rest/ })).toHaveCount(0);
  await button(page, 'Start with the 2 items that fell short').click();
  await expect(itemCard(page, 'B02')).toContainText(/Officer, .*No masks at the grill/);
  const card = itemCard(page, 'G03');
  await expect(card).toContainText(/Your answer, .*Torn screen/);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);

  await expect(card).not.toContainText(item.halfMarks);
  await button(card, 'How to judge').click();
  for (const field of ['whereToLook', 'fullMarks', 'halfMarks', 'noMarks']) {
    await expect(card).toContainText(item[field]);
  }
  await expectAccessible(page);

  await itemCard(page, 'B02').getByRole('radio').first().click();
  await card.getByRole('radio', { name: 'Full' }).click();
  await button(page, 'Next: Basic').click();
  await expect(itemCard(page, 'B01')).toBeFocused();
  await expect(itemCard(page, 'B02').getByRole('radio').first()).toBeChecked();
});
