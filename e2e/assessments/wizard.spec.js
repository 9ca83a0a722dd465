import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import starter from '../../server/checklists/starter.js';
import { main } from '../support/locators.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';
import {
  answerItem,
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

const itemOf = (code) => starter.find((item) => item.code === code);
const WORTH_TEN = itemOf('G14');

const allBut = (...codes) =>
  completeAnswers(starter).filter(({ itemCode }) => !codes.includes(itemCode));
const button = (page, name) => page.getByRole('button', { name });
const savedEverywhere = (page) => main(page).getByText('Saved on this device and the server');

async function storedAnswer(actor, path, code) {
  const { answers } = (await actor.get(`/api${path}`)).body;
  return answers.find(({ itemCode }) => itemCode === code);
}

const reportAt = async (actor, path) =>
  (await actor.get(path.replace('/assessments', '/api/reports'))).body;

test('acceptance 1: a new operator sees the empty state and the start button', async ({
  page,
  government,
}) => {
  await signIn(page, government.operator);
  await expect(page.getByRole('heading', { name: government.premises.name })).toBeVisible();
  await expect(page.getByText('No assessments yet – start your first')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home-empty');

  await button(page, 'New assessment').click();
  await expect(itemCard(page, 'B01')).toContainText(starter[0].criterion);
  await expect(itemCard(page, 'B01')).toContainText(starter[0].standard);
});

test('the start button stays put when the empty state arrives late', async ({
  page,
  government,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/api/reports?*', (route) => released.then(() => route.continue()));
  await signIn(page, government.operator);
  await main(page).getByText('No visit is planned').waitFor();
  await main(page).getByText('Designated').first().waitFor();
  const before = await button(page, 'New assessment').boundingBox();

  release();
  await expect(page.getByText('No assessments yet – start your first')).toBeVisible();
  expect(await button(page, 'New assessment').boundingBox()).toEqual(before);
});

test('acceptance 2: with one General item empty, Review highlights it and Submit is disabled', async ({
  page,
  government,
}) => {
  await signIn(page, government.operator, await storeDraft(government, allBut('G22')));
  await openStep(page, 'Review');
  const missing = button(page, /^G22 .*Unanswered/);
  await expect(submitButton(page)).toBeDisabled();
  await expect(button(page, /Unanswered$/)).toHaveCount(1);
  await expect(missing).not.toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expectAccessible(page);

  await missing.click();
  await expect(itemCard(page, 'G22')).toBeInViewport();
  await itemCard(page, 'G22').getByRole('radio', { name: 'Half' }).click();
  await button(page, 'Next: Review').click();
  await expect(page.getByRole('heading', { name: 'Eligible', exact: true })).toBeVisible();
  await expect(main(page).getByText('cannot be changed afterwards')).toBeVisible();
  await expect(submitButton(page)).toBeEnabled();
  await expectAccessible(page);
  await screenshot(page, 'wizard-review');
});

test('acceptance 9: a score of 12 out of 10 is a field error, is not saved, and blocks Submit', async ({
  page,
  government,
}) => {
  const { officer } = government;
  const path = await storeDraft(government, completeAnswers(starter), { by: officer });
  await signIn(page, officer, path);
  const card = await unfold(await showItem(page, WORTH_TEN));
  await scoreField(card).clear();
  await scoreField(card).pressSequentially('12');
  await expect(card.getByRole('alert')).toHaveText('The maximum is 10.');
  await expect(savedEverywhere(page)).toBeVisible();
  expect((await storedAnswer(officer, path, 'G14')).score ?? null).toBeNull();
  await expectAccessible(page);

  await openStep(page, 'Review');
  await expect(page).toHaveURL(/step=review/);
  await page.reload();
  await expect(submitButton(page)).toBeDisabled();
  await button(page, /^G14 .*The maximum is 10/).click();
  await expect(scoreField(card)).toHaveValue('12');
  await expect(card.getByRole('alert')).toBeInViewport();

  await button(card, 'Half a point less').click();
  await expect(scoreField(card)).toHaveValue('9.5');
  await expect(card.getByRole('alert')).toBeHidden();
  await openStep(page, 'Review');
  await submitWizard(page);
  await expect.poll(async () => (await reportAt(officer, path)).total).toBe(99.5);
});

test('a score of 7,5 is 7.5; 7.3 and 7,5,0 are field errors; an empty score is unanswered', async ({
  page,
  government,
}) => {
  await signIn(page, government.operator, await storeDraft(government, allBut('G14')));
  const card = await unfold(itemCard(page, 'G14'));
  const cases = [
    ['7,5', { total: 97.5, answered: 30, errors: [] }],
    ['7.3', { total: 90, answered: 29, errors: [/steps of 0.5/] }],
    ['7,5,0', { total: 90, answered: 29, errors: [/Enter a number/] }],
    ['', { total: 90, answered: 29, errors: [] }],
  ];
  for (const [typed, { total, answered, errors }] of cases) {
    await scoreField(card).clear();
    await scoreField(card).pressSequentially(typed);
    await expect(main(page).getByText(`${total} so far`, { exact: true })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'General' })).toContainText(`${answered}/30`);
    await expect(card.getByRole('alert')).toHaveText(errors);
    await expect(scoreField(card)).toHaveValue(typed);
  }
});

test('a Korean syllable stays whole, and the cursor put, while the draft saves', async ({
  page,
  context,
  government,
}) => {
  const finding = { itemCode: 'B01', verdict: 'correction', note: '보건증 필요' };
  const path = await storeDraft(government, [finding]);
  await signIn(page, government.operator, path);
  const note = noteField(itemCard(page, 'B01'));
  await note.evaluate((field) => {
    field.focus();
    field.setSelectionRange(4, 4);
  });
  const devtools = await context.newCDPSession(page);
  const compose = (text) =>
    devtools.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  const storedNote = async () => (await storedAnswer(government.operator, path, 'B01')).note;

  await compose('ㄱ');
  await compose('개');
  await expect.poll(storedNote).toBe('보건증 개필요');
  await expect(savedEverywhere(page)).toBeVisible();
  await compose('갱');
  await devtools.send('Input.insertText', { text: '갱' });
  for (const stage of ['ㅅ', '시', '신']) await compose(stage);
  await devtools.send('Input.insertText', { text: '신' });
  await page.keyboard.press('Space');

  await expect(note).toHaveValue('보건증 갱신 필요');
  await expect(note).toHaveJSProperty('selectionStart', 7);
  await expect.poll(storedNote).toBe('보건증 갱신 필요');
});

test('an over-long note is kept whole through a reload, and blocks Submit until shortened', async ({
  page,
  government,
}) => {
  await signIn(page, government.operator, await storeDraft(government, allBut('B05')));
  const long = 'Milk past its date. '.repeat(26);
  const card = itemCard(page, 'B05');
  await answerItem(page, itemOf('B05'), { verdict: 'noncompliant', note: long });
  await expect(card).toContainText('This rules out designation');
  await expect(card).toContainText(itemOf('B05').actionGuidance);
  await expect(savedEverywhere(page)).toBeVisible();

  await page.reload();
  await expect(noteField(card)).toHaveValue(long);
  await expect(card.getByText('This is too long')).toBeVisible();
  await expect(card).toContainText('20 characters too many');
  await openStep(page, 'Review');
  await expect(submitButton(page)).toBeDisabled();
  await button(page, /^B05 .*too long/).click();
  await noteField(card).fill(long.slice(0, 500));
  await expect(card.getByText('0 characters left', { exact: true })).toBeVisible();
  await openStep(page, 'Review');
  await expect(page.getByRole('heading', { name: 'Ineligible' })).toBeVisible();
  await expect(submitButton(page)).toBeEnabled();
});

test('a note, date or on-site mark left on a compliant answer makes no finding', async ({
  page,
  government,
}) => {
  const { officer, premises } = government;
  const path = await storeDraft(government, completeAnswers(starter), { by: officer });
  await signIn(page, officer, path);
  const correctBy = '2999-01-31';
  await answerItem(page, itemOf('B01'), { verdict: 'correction', note: 'Ask again', correctBy });
  await answerItem(page, itemOf('B01'), { verdict: 'compliant' });
  await answerItem(page, itemOf('G01'), { score: 0, correctedOnSite: true });
  await answerItem(page, itemOf('G01'), { score: 4 });
  await answerItem(page, itemOf('G02'), { score: 1.5, correctBy });
  await openStep(page, 'Review');
  await page.getByLabel('Who was present').fill('The owner');
  await submitWizard(page);

  await expect.poll(async () => (await reportAt(officer, path)).attendees).toBe('The owner');
  const { items } = await reportAt(officer, path);
  const marked = items.filter(
    ({ answer, violationText }) => violationText || answer.correctBy || answer.correctedOnSite,
  );
  expect(marked.map(({ code }) => code)).toEqual(['G02']);
  const corrections = (await officer.get(`/api/premises/${premises.id}/corrections`)).body.items;
  expect(corrections).toMatchObject([{ itemCode: 'G02', correctBy }]);
});

test('Home returns to where the owner left off, never doubles a draft, and discards after asking', async ({
  page,
  government,
}) => {
  await storeDraft(government, completeAnswers(starter).slice(0, 22));
  await signIn(page, government.operator);
  await button(page, 'Continue, 22 of 47').click();
  await expect(itemCard(page, 'G13')).toBeInViewport();
  await answerItem(page, itemOf('G20'), { score: itemOf('G20').maxScore });
  await button(page, /^Back$/).click();
  await expect(button(page, 'Continue, 23 of 47')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'New assessment').click();
  await button(page.getByRole('dialog'), 'Continue').click();
  await expect(itemCard(page, 'G21')).toBeInViewport();
  await button(page, 'Next unanswered').click();
  await expect(itemCard(page, 'G22')).toBeFocused();

  await openStep(page, 'Review');
  await button(page, 'Discard draft').click();
  await button(page, 'Keep it').click();
  await button(page, 'Discard draft').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByText('No assessments yet – start your first')).toBeVisible();
  const openOnServer = async () => (await government.operator.get('/api/assessments')).body.items;
  await expect.poll(openOnServer).toEqual([]);
});
