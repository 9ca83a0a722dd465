import { addDays, dayInZone, DEFAULT_TIME_ZONE } from '../../rules/calendar.js';
import { usualFindingsOf } from '../../rules/checklists/itemTexts.js';
import starter from '../../server/checklists/starter.js';
import { correctionsOf } from '../../server/test/support/corrections.js';
import { plainPicture } from '../../server/test/support/pictures.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, main } from '../support/locators.js';
import { choose, file, thumbnails } from '../support/photos.js';
import { PHONE } from '../support/screens.js';
import { expect, expectAccessible, signIn, test } from '../support/test.js';
import {
  itemCard,
  noteField,
  openStep,
  scoreField,
  showItem,
  storeDraft,
  submitButton,
  submitWizard,
  unfold,
} from '../support/wizard.js';

const SMALL_TABLET = { width: 768, height: 1024 };
const itemOf = (code) => starter.find((item) => item.code === code);
const FIRST_OF_EACH_PAGE = ['B01', 'G01', 'G09', 'G26', 'C01'].map(itemOf);

const restIsFine = (page) => page.getByRole('button', { name: /^The rest of this section/ });
const radio = (page, code, name) =>
  itemCard(page, code).getByRole('radio', { name: new RegExp(`^${name}`) });
const reportShown = async (page, { officer }) => {
  const read = async () => (await officer.get(`/api${new URL(page.url()).pathname}`)).body;
  await expect.poll(read).toHaveProperty('verdict');
  return read();
};

// The page counts them, so that no helper can tap unseen.
const countTaps = (page) =>
  page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), { capture: true });
  });
const tapsSoFar = (page) => page.evaluate(() => window.taps);

async function startFollowUp(page, government) {
  await signIn(page, government.officer, `/premises/${government.premises.id}`);
  await countTaps(page);
  await button(page, 'Start follow-up evaluation').click();
}

async function finishSection(page, next) {
  await restIsFine(page).click();
  await expect(itemCard(page, next)).toBeFocused();
}

async function submitFromCommon(page) {
  await button(page, 'Next: Review').click();
  await submitWizard(page);
}

/** The height of the page that holds an item, and of the window through which it is seen. */
const heightsAround = (card) =>
  card.evaluate((element) => {
    let scroller = element;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    const rows = [...scroller.firstChild.children];
    const top = scroller.firstChild.getBoundingClientRect().top;
    return {
      content: rows.at(-1).getBoundingClientRect().bottom - top,
      screen: scroller.clientHeight,
    };
  });

test('a clean follow-up takes 8 taps from the premises to the report', async ({
  page,
  government,
}) => {
  await startFollowUp(page, government);
  await expect(restIsFine(page)).toContainText('(10)');
  for (const { code } of FIRST_OF_EACH_PAGE.slice(1)) await finishSection(page, code);
  await expect(restIsFine(page)).toBeHidden();
  await submitFromCommon(page);

  expect(await tapsSoFar(page)).toBe(8);
  expect(await reportShown(page, government)).toMatchObject({
    verdict: 'eligible',
    generalScore: 100,
    bonusScore: 0,
  });
});

test('three findings, each with its words, date and photo, make it 20 taps', async ({
  page,
  government,
}) => {
  const picture = file(await plainPicture(64, 48).jpeg().toBuffer());
  async function find(code, choice, days) {
    const card = itemCard(page, code);
    await radio(page, code, choice).click();
    await button(card, usualFindingsOf(itemOf(code))[0]).click();
    await button(card, `${days} days`).click();
    const { screen } = await heightsAround(card);
    expect((await card.boundingBox()).height).toBeLessThanOrEqual(screen);
    await expect(card).toBeInViewport({ ratio: 0.99 });
    await choose(page, card, picture);
    await expect(thumbnails(card)).toHaveCount(1);
  }

  await startFollowUp(page, government);
  await find('B04', 'Needs correction', 7);
  await expectAccessible(page);
  await finishSection(page, 'G01');
  await find('G03', 'Half', 14);
  await finishSection(page, 'G09');
  await find('G14', 'Not met', 30);
  await finishSection(page, 'G26');
  await finishSection(page, 'C01');
  await submitFromCommon(page);

  expect(await tapsSoFar(page)).toBe(20);
  const report = await reportShown(page, government);
  expect(report).toMatchObject({ verdict: 'eligibleAfterCorrection', generalScore: 87 });
  const today = dayInZone(report.submittedAt, DEFAULT_TIME_ZONE);
  const corrections = await correctionsOf(government);
  for (const [code, days] of Object.entries({ B04: 7, G03: 14, G14: 30 })) {
    expect(corrections.find(({ itemCode }) => itemCode === code)).toMatchObject({
      correctBy: addDays(today, days),
      answer: { note: usualFindingsOf(itemOf(code))[0], photoIds: [expect.any(String)] },
    });
  }
});

test('the checklist is at most 10 screens of a phone, and a section one screen of a tablet', async ({
  page,
  government: g,
}) => {
  await signIn(page, g.officer, await storeDraft(g, [], { by: g.officer }));
  async function screensOfEachPage(size) {
    await page.setViewportSize(size);
    const screens = [];
    for (const item of FIRST_OF_EACH_PAGE) {
      const card = await showItem(page, item);
      await expect(card).toContainText(item.criterion);
      await expect(card).toContainText(item.standard);
      await page.evaluate(async () => void (await document.fonts.ready));
      const { content, screen } = await heightsAround(card);
      screens.push(content / screen);
    }
    return screens;
  }

  const onPhone = await screensOfEachPage(PHONE);
  expect(onPhone.reduce((sum, screens) => sum + screens)).toBeLessThanOrEqual(10);
  expect(Math.max(...(await screensOfEachPage(SMALL_TABLET)))).toBeLessThanOrEqual(1);
  await expectAccessible(page, [SMALL_TABLET]);
});

test('"the rest is fine" skips earlier findings and mistyped scores, and can be undone', async ({
  page,
  government: g,
}) => {
  await makeReport(g, {
    type: 'followUp',
    basic: { B02: 'noncompliant', B05: 'correction' },
    extras: { B02: { note: 'No masks at the grill' }, B05: { note: 'Old milk' } },
  });
  await startFollowUp(page, g);
  await expect(itemCard(page, 'B02')).toContainText(/No masks at the grill.*To fix/s);
  await expect(itemCard(page, 'B01')).toBeHidden();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await radio(page, 'B05', 'Still open').click();
  await expect(noteField(itemCard(page, 'B05'))).toHaveValue('Old milk');
  await expect(itemCard(page, 'B05')).not.toContainText('Repeat finding');
  await expectAccessible(page);
  await radio(page, 'B05', 'Fixed').click();
  await page.reload();
  await expect(radio(page, 'B05', 'Fixed')).toBeChecked();

  await openStep(page, 'Basic');
  await radio(page, 'B07', 'Needs correction').click();
  await restIsFine(page).click();
  await expect(main(page).getByText('Basic: 7 items marked compliant')).toBeVisible();
  await expect(itemCard(page, 'B02')).toBeFocused();
  await expect(page.getByRole('tab', { name: 'Basic' })).toContainText('9/10');
  await radio(page, 'B03', 'Non-compliant').click();
  await button(page, 'Undo').click();
  await expect(page.getByRole('tab', { name: 'Basic' })).toContainText('3/10');

  await scoreField(await unfold(await showItem(page, itemOf('G02')))).fill('33');
  await restIsFine(page).click();
  await expect(itemCard(page, 'G02').getByRole('alert')).toBeInViewport();
  await radio(page, 'G02', 'Full').click();

  // The button of the next section comes up under the same finger.
  await page.setViewportSize(SMALL_TABLET);
  await showItem(page, itemOf('G09'));
  await restIsFine(page).dblclick();
  await expect(page.getByRole('tab', { name: 'General' })).toContainText('25/30');
  await button(page, 'Undo').click();
  await expect(restIsFine(page)).toContainText('(17)');
  await openStep(page, 'Review');
  await expect(submitButton(page)).toBeDisabled();
});
