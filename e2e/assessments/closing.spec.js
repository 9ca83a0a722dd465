import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import { inDays } from '../../server/test/support/appointments.js';
import { raiseCorrection } from '../../server/test/support/corrections.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, main, shown } from '../support/locators.js';
import { pageCount, pdfOf, printedPage, sharedText, watchOutput } from '../support/output.js';
import {
  OFFICER,
  openPad,
  OPERATOR,
  scribble,
  signingBox,
  signVisit,
} from '../support/signatures.js';
import {
  expect,
  expectAccessible,
  PHONE,
  readyForOffline,
  screenshot,
  signIn,
  TABLET,
  test,
} from '../support/test.js';
import { answerItem, openStep, storeDraft, submitButton, submitWizard } from '../support/wizard.js';

const PHONE_NUMBER = '02-2286-5000';
const FINDINGS = {
  general: 100,
  basic: { B01: 'noncompliant', B02: 'correction' },
  extras: {
    B01: { note: 'Two health checks have lapsed', correctBy: '2099-01-31' },
    B02: { correctedOnSite: true },
  },
};

async function openReview(page, g) {
  const answers = completeAnswers(g.template.items, FINDINGS);
  await watchOutput(page);
  await signIn(page, g.officer, `${await storeDraft(g, answers, { by: g.officer })}?step=review`);
  await expect(shown(page, 'Result for Sample Kitchen')).toBeVisible();
}

test('a visit is signed with no connection, and handed over on one page', async ({
  page,
  context,
  government: g,
}) => {
  test.slow();
  await g.lead.patch('/api/admin/government', { phone: PHONE_NUMBER });
  await raiseCorrection(g, { at: inDays(-90), answer: { correctedOnSite: true } });
  await openReview(page, g);
  await expect(button(page, /^B01/)).toContainText(/Repeat finding.*Correct by 31 Jan 2099/);
  await expect(shown(page, '1 corrected on site, 0 to correct')).toBeVisible();
  await screenshot(page, 'closing-review', [PHONE, TABLET]);
  await readyForOffline(page);
  await context.setOffline(true);

  await openPad(page, OPERATOR);
  await expect(button(page, 'Sign')).toBeDisabled();
  await scribble(page);
  await screenshot(page, 'closing-pad');
  await expectAccessible(page);
  await button(page, 'Clear').click();
  await expect(button(page, 'Sign')).toBeDisabled();
  await button(page, 'Cancel').click();
  await signVisit(page);
  await screenshot(page, 'closing-signed');
  await page.reload();
  await submitButton(page).click();
  await expect(
    page.getByRole('dialog', { name: 'Submit the result for Sample Kitchen?' }),
  ).toContainText(`${OPERATOR}: Signed`);
  await button(page, 'Yes, submit').click();
  await expect(main(page).getByRole('img', { name: `${OPERATOR}: Signed` })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Hygiene assessment report' })).toBeVisible();
  await screenshot(page, 'closing-report');
  const printed = await printedPage(page, 'Print one page');
  await expect(printed.locator('.signatures path')).toHaveCount(2);
  for (const words of [
    'Ineligible',
    'Non-compliant: B01',
    'Repeat finding',
    '31 Jan 2099',
    PHONE_NUMBER,
  ]) {
    await expect(printed).toContainText(words);
  }
  expect(pageCount(await pdfOf(page, 'closing-one-page'))).toBe(1);
  expect(await sharedText(page, 'Send as text')).toContain(`${OFFICER}: Signed`);
  await screenshot(page, 'closing-hand-over');
  await expect((await printedPage(page)).locator('.signatures path')).toHaveCount(2);
  await page.goto(`/premises/${g.premises.id}/corrections`);
  await expect(shown(page, 'Repeat finding')).toBeVisible();
});

test('keys alone can sign, and a changed answer clears what was signed', async ({
  page,
  government: g,
}) => {
  const name = '<b>{{count}}</b> $t(x)';
  await openReview(page, g);
  await signingBox(page, OFFICER).getByRole('button').press('Enter');
  await button(page, 'Type a name instead').press('Enter');
  await expect(page.getByLabel('Full name')).toBeFocused();
  await page.getByLabel('Full name').fill(name);
  await page.keyboard.press('Enter');
  await expect(signingBox(page, OFFICER)).toContainText(name);
  await expectAccessible(page);

  await answerItem(page, g.template.items[2], { verdict: 'correction' });
  await openStep(page, 'Review');
  await expect(shown(page, 'An answer has changed')).toBeVisible();
  await button(page, 'Declined to sign').press('Enter');
  await expect(shown(page, 'An answer has changed')).toBeHidden();
  await submitWizard(page);
  await expect(shown(page, 'Declined to sign')).toBeVisible();
  await expect(shown(page, 'Not signed')).toBeVisible();
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test('the result stays on one page when every item fails at length', async ({
    page,
    government: g,
  }) => {
    const judged = g.template.items.filter(({ area }) => area !== 'common');
    const note = '조리장 바닥과 배수구에 음식물 찌꺼기가 쌓여 있음. '.repeat(17);
    const worst = ({ area }) => (area === 'basic' ? { verdict: 'noncompliant' } : { score: 0 });
    const extras = Object.fromEntries(
      judged.map((item) => [item.code, { ...worst(item), note, correctBy: '2099-01-31' }]),
    );
    await g.lead.patch(`/api/admin/premises/${g.premises.id}`, {
      name: '달빛치킨 왕십리점 '.repeat(8),
    });
    const { id } = await makeReport(g, { type: 'followUp', extras });
    await watchOutput(page);
    await signIn(page, g.officer, `/reports/${id}`);
    await expect(await printedPage(page, '한 장으로 인쇄')).toContainText(
      `그 밖의 ${judged.length - 8}건`,
    );
    expect(pageCount(await pdfOf(page, 'closing-one-page-ko'))).toBe(1);
    await screenshot(page, 'closing-report-ko');

    const draft = await storeDraft(g, completeAnswers(g.template.items, FINDINGS), {
      by: g.officer,
    });
    await page.goto(`${draft}?step=review`);
    await button(page, '입회자 없음').click();
    await expect(button(page, '영업자 서명: 입회자 없음')).toBeVisible();
    await screenshot(page, 'closing-review-ko');
  });
});
