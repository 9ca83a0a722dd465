import { moveCorrection, raiseCorrection } from '../../server/test/support/corrections.js';
import { button, main } from '../support/locators.js';
import { expect, signIn, test } from '../support/test.js';

test("a correction's long history shows its latest entries, and the rest when asked", async ({
  page,
  government: g,
}) => {
  const { correction } = await raiseCorrection(g);
  for (let round = 1; round <= 7; round += 1) {
    await moveCorrection(g.operator, correction, 'fixed', { note: `Attempt ${round}` });
    await moveCorrection(g.officer, correction, 'open');
  }
  await signIn(page, g.officer, `/premises/${g.premises.id}/corrections`);
  await page.getByRole('button', { name: /History.*15/ }).click();
  const attempts = main(page).getByText(/^Attempt \d$/);
  await expect(attempts).toHaveText([3, 4, 5, 6, 7].map((round) => `Attempt ${round}`));
  await button(main(page), 'More').click();
  await expect(attempts).toHaveText([1, 2, 3, 4, 5, 6, 7].map((round) => `Attempt ${round}`));
  await expect(button(main(page), 'More')).toHaveCount(0);
});
