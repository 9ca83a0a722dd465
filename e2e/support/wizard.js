import { expect } from '@playwright/test';

const STEPS = { basic: 'Basic', general: 'General', common: 'Common' };
const VERDICTS = {
  compliant: 'Compliant',
  correction: 'Needs correction',
  noncompliant: 'Non-compliant',
};

export const itemCard = (page, code) => page.getByRole('group', { name: new RegExp(`^${code} `) });

export const scoreField = (card) => card.getByLabel(/^Score out of/);

export const noteField = (card) => card.getByLabel(/^Note/);

export const submitButton = (page) => page.getByRole('button', { name: 'Submit', exact: true });

export async function openStep(page, name) {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  // The address changes once the step's page is drawn.
  await expect(page).toHaveURL(new RegExp(`step=${name.toLowerCase()}$`));
}

/** Opens the page that holds the item, which is the page of its section. */
export async function showItem(page, item) {
  const card = itemCard(page, item.code);
  await page.getByRole('tablist', { name: 'Steps' }).waitFor();
  // On the page of earlier findings an officer's choices are others.
  const isRecheck = await card.getByRole('radio', { name: 'Still open' }).isVisible();
  if (!isRecheck && (await card.isVisible())) return card;
  await openStep(page, STEPS[item.area]);
  // A long section comes in numbered parts.
  const name = new RegExp(`^${item.section ?? STEPS[item.area]}( \\d+)? ?\\d+/`);
  for (const part of await page.getByRole('button', { name }).all()) {
    if (await card.isVisible()) break;
    await part.click();
    await expect(part).toHaveAttribute('aria-current', 'step');
  }
  await card.waitFor();
  return card;
}

/** Opens an item's score, note and photos, unless they are open. Gives the card. */
export async function unfold(card) {
  await card.waitFor();
  if (await noteField(card).isVisible()) return card;
  await card.getByRole('button', { expanded: false }).last().click();
  await noteField(card).waitFor();
  return card;
}

/** The field for a due date that is none of the quick ones. */
export async function dueDateField(card) {
  const otherDay = (await unfold(card)).getByRole('button', { name: 'Another day' });
  if (await otherDay.isVisible()) await otherDay.click();
  return card.getByLabel('Correct by');
}

function choiceFor({ area, maxScore }, { verdict, score, bonusApplied }) {
  if (area === 'basic') return VERDICTS[verdict];
  if (area === 'common') return bonusApplied ? 'Applied' : 'Not applied';
  return { [maxScore]: 'Full', [maxScore / 2]: 'Half', 0: 'Not met' }[score];
}

/** Gives an answer, in the API's shape, through the item's card. */
export async function answerItem(page, item, answer) {
  const card = await showItem(page, item);
  const choice = choiceFor(item, answer);
  if (choice) await card.getByRole('radio', { name: new RegExp(`^${choice}`) }).click();
  else await scoreField(await unfold(card)).fill(String(answer.score));

  if (answer.note) await noteField(await unfold(card)).fill(answer.note);
  if (answer.correctBy) await (await dueDateField(card)).fill(answer.correctBy);
  if (answer.correctedOnSite) await card.getByRole('checkbox').click();
}

/** Gives the answers one tap at a time, and ends on Review. */
export async function fillInWizard(page, items, answers) {
  for (const answer of answers) {
    const item = items.find(({ code }) => code === answer.itemCode);
    await answerItem(page, item, answer);
  }
  await openStep(page, 'Review');
}

/** From Review to the report, or to its provisional copy when offline. */
export async function submitWizard(page) {
  await submitButton(page).click();
  await page.getByRole('button', { name: 'Yes, submit' }).click();
  await expect(page).toHaveURL(/\/reports\//);
}

/** Stores a draft through the API, which is far quicker than tapping. Gives the wizard's path. */
export async function storeDraft(government, answers, { by = government.operator, ...rest } = {}) {
  const id = crypto.randomUUID();
  const now = new Date().toISOString();
  const { status, body } = await by.put(`/api/assessments/${id}`, {
    premisesId: government.premises.id,
    templateVersion: government.template.version,
    type: by.user.role === 'operator' ? 'self' : 'followUp',
    answers,
    startedAt: now,
    updatedAt: now,
    ...rest,
  });
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return `/assessments/${id}`;
}
