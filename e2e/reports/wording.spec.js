import { inDays } from '../../server/test/support/appointments.js';
import { recordSession } from '../../server/test/support/consulting.js';
import {
  correctionsOf,
  moveCorrection,
  raiseCorrection,
} from '../../server/test/support/corrections.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, main, shown, textbox } from '../support/locators.js';
import { expect, screenshot, signIn, test } from '../support/test.js';

const DAY_MS = 86_400_000;

test("reports tell a fix on site, an operator's claim and their own closed findings apart", async ({
  page,
  government: g,
}) => {
  const onSite = await makeReport(g, {
    type: 'followUp',
    basic: { B03: 'correction' },
    extras: { B03: { correctedOnSite: true } },
    at: inDays(-4),
  });
  const own = await makeReport(g, { basic: { B02: 'correction' }, at: inDays(-3) });
  await makeReport(g, { at: inDays(-2.5) });
  await raiseCorrection(g, { at: inDays(-2) });
  const claim = await makeReport(g, { at: inDays(-1) });

  await signIn(page, g.operator, `/reports/${onSite.id}`);
  await expect(shown(page, 'Already corrected on site')).toBeVisible();
  await expect(main(page).getByText(/Correct these|If it is not corrected/)).toHaveCount(0);
  await screenshot(page, 'report-corrected-on-site');
  await page.goto(`/reports/${own.id}`);
  await expect(shown(page, '1 of 1 corrections closed')).toBeVisible();
  await page.goto(`/reports/${claim.id}`);
  await expect(shown(page, 'Met in the operator’s view, awaiting an officer 1')).toBeVisible();
  await expect(main(page).getByText(/^Resolved/)).toHaveCount(0);
});

test('the dashboard rounds a half up, and counts a fix without waiting for a poll', async ({
  page,
  government: g,
}) => {
  await makeReport(g, { general: 94.5, basic: { B01: 'correction' } });
  for (let count = 0; count < 9; count += 1) {
    await makeReport(g, { general: 94, at: inDays(-1) });
  }
  await signIn(page, g.officer);
  await expect(shown(page, '94.1')).toBeVisible();
  await moveCorrection(g.operator, (await correctionsOf(g))[0], 'fixed');
  await expect(main(page).getByRole('link', { name: /^With corrections to verify/ })).toContainText(
    '1',
  );
});

test('a blank record reopened days later is dated today, and words a bare shortfall as unmet', async ({
  page,
  server,
  government: g,
}) => {
  await recordSession(g, { step: 'recheck', final: true });
  await recordSession(g, { date: '2026-06-01' });
  await makeReport(g, { basic: { B01: 'correction' } });
  await page.clock.install();
  await signIn(page, g.officer, `/premises/${g.premises.id}`);
  await expect(main(page).getByText(/^Round \d/)).toHaveText(['Round 1, completed', 'Round 2']);
  await button(page, 'Record consulting session').click();
  await page.getByRole('radio', { name: 'Recheck', exact: true }).click();
  const date = main(page).getByLabel('Date of visit');
  const begunOn = await date.inputValue();

  server.fault('offline');
  await page.goBack();
  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await button(page, 'Record consulting session').click();
  await expect(date).toHaveValue(
    new Date(Date.parse(begunOn) + 3 * DAY_MS).toISOString().slice(0, 10),
  );

  await page.getByRole('button', { name: /^Bring in shortfalls/ }).click();
  await page.getByRole('button', { name: /^Add: / }).click();
  await expect(textbox(page, 'Findings')).toHaveValue(/: Standard not met: /);
});
