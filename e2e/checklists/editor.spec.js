import { itemInLanguage, withoutHelp } from '../../rules/checklists/itemTexts.js';
import { button, textbox } from '../support/locators.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';

const dialog = (page) => page.getByRole('dialog');
const currentOf = async ({ lead }) => (await lead.get('/api/templates/current')).body;

async function publish(page, version) {
  await button(page, 'Publish').click();
  await button(dialog(page), 'Publish').click();
  await expect(page.getByText(`Version ${version}, published`)).toBeVisible();
}

test('edits survive a reload, and are published once each cause of refusal is mended', async ({
  page,
  government,
}) => {
  await signIn(page, government.lead, '/admin/checklist');
  await expect(page.getByText('it is not the official form')).toBeVisible();
  await screenshot(page, 'checklist');
  await page.getByRole('tab', { name: /General/ }).click();
  await button(page, 'Move down: G01').click();
  await button(page, 'Remove: G30').click();
  await button(dialog(page), 'Remove').click();
  await expect(page.getByText('General: 98 of 100 points')).toBeVisible();
  await button(page, 'Edit: G02').click();
  await textbox(page, 'Title (English)').fill('Fresh air');
  await expect(page.getByText('The English has changed, but the Korean has not.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'checklist-item');

  await button(page, 'Add an item').click();
  await expect(textbox(page, 'Code')).toHaveValue('G31');
  await textbox(page, 'Code').fill('g05');
  await textbox(page, 'Points').fill('1');
  for (const text of ['Title', 'Criterion', 'Standard']) {
    await textbox(page, `${text} (Korean)`).fill('손 소독제');
  }

  await page.reload();
  await button(page, 'Publish').click();
  await expect(dialog(page)).toContainText('add up to 99 points');
  await expect(dialog(page)).toContainText('Title: Only one language has been changed.');
  await expect(dialog(page)).toContainText('Code: Another item has this code.');
  await expectAccessible(page);
  await screenshot(page, 'checklist-refused');

  await button(page, 'Go to g05').click();
  await expect(textbox(page, 'Code')).toBeInViewport();
  await textbox(page, 'Code').fill('G30');
  await expect(page.getByText('This code belonged to a removed item')).toBeVisible();
  await textbox(page, 'Code').fill('G31');
  await textbox(page, 'Points').fill('2');
  await button(page, 'Edit: G02').click();
  await textbox(page, 'Title (Korean)').fill('맑은 공기');
  await publish(page, 2);

  const { items, retiredCodes } = await currentOf(government);
  const general = items.filter(({ area }) => area === 'general');
  expect(general[0]).toMatchObject({ code: 'G02', title: 'Fresh air' });
  expect(itemInLanguage(general[0], 'ko').title).toBe('맑은 공기');
  expect(general[1]).toMatchObject(government.template.items.find(({ code }) => code === 'G01'));
  expect(general.at(-1)).toMatchObject({ code: 'G31', maxScore: 2, title: '손 소독제' });
  expect(retiredCodes).toEqual(['G30']);
  await page.reload();
  await expect(button(page, 'Publish')).toBeDisabled();
});

test("edits begun before a colleague's version say so, and can be discarded", async ({
  page,
  government,
}) => {
  await signIn(page, government.lead, '/admin/checklist');
  await button(page, 'Move down: B01').click();
  await government.lead.post('/api/admin/templates', { items: government.template.items });
  await expect(page.getByText('Version 2 was published after you began')).toBeVisible();
  await button(page, 'Discard').click();
  await button(dialog(page), 'Discard').click();
  await expect(page.getByRole('listitem').first()).toContainText('B01');
  await expect(page.getByText('was published after you began')).toBeHidden();
});

test('a new item joins its section, no Basic item is queried, and a lost reply is followed up', async ({
  page,
  server,
  government,
}) => {
  const items = government.template.items.filter(
    ({ area, code }) => area !== 'basic' || code === 'B01',
  );
  await government.lead.post('/api/admin/templates', { items });
  await signIn(page, government.lead, '/admin/checklist');
  await button(page, 'Remove: B01').click();
  await button(dialog(page), 'Remove').click();
  // The focused button has gone with its item.
  await expect(page.getByRole('main').locator(':focus')).toHaveCount(1);

  await page.getByRole('tab', { name: /General/ }).click();
  await button(page, 'Remove: G30').click();
  await button(dialog(page), 'Remove').click();
  await button(page, 'Add an item').click();
  await textbox(page, 'Points').fill('2');
  await textbox(page, 'Section (Korean)').fill('');
  await textbox(page, 'Section (English)').fill('dining area');
  for (const text of ['Title', 'Criterion', 'Standard']) {
    await textbox(page, `${text} (English)`).fill('Hand gel');
  }

  server.fault('lostReply', { method: 'POST', path: '/api/admin/templates', times: 1 });
  await button(page, 'Publish').click();
  await expect(dialog(page)).toContainText('Publish with no Basic item?');
  await button(dialog(page), 'Publish').click();
  await expect(dialog(page)).toContainText('Publish version 3?');
  await button(dialog(page), 'Publish').click();
  await expect(page.getByText('Version 3 is published.')).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();

  const [first, ...rest] = (await currentOf(government)).items;
  expect(rest[7]).toMatchObject({ code: 'G31', section: first.section });
  expect(itemInLanguage(rest[7], 'ko').section).toBe(itemInLanguage(first, 'ko').section);
});

test('two tabs keep each other’s typing, also past a publishing that did not see it', async ({
  page,
  context,
  government,
}) => {
  await signIn(page, government.lead, '/admin/checklist');
  await button(page, 'Edit: B01').click();
  const other = await context.newPage();
  await other.goto(page.url());
  await button(other, 'Edit: B02').click();
  for (const language of ['English', 'Korean']) {
    await textbox(page, `Title (${language})`).fill('First tab');
    await textbox(other, `Title (${language})`).fill('Second tab');
  }
  await expect(page.getByText('B02 Second tab')).toBeVisible();

  await button(page, 'Publish').click();
  await textbox(other, 'Title (English)').fill('Typed late');
  await button(dialog(page), 'Publish').click();
  await expect(page.getByText('Version 2, published')).toBeVisible();
  const { items } = await currentOf(government);
  expect(items.slice(0, 2).map(({ title }) => title)).toEqual(['First tab', 'Second tab']);
  await page.reload();
  await expect(page.getByText('B02 Typed late')).toBeVisible();
});

test('a checklist without help is offered the starter’s, for the standards that it still has', async ({
  page,
  government,
}) => {
  const starter = await currentOf(government);
  const items = starter.items.map(withoutHelp);
  items[0].standard = 'Our own rule.';
  await government.lead.post('/api/admin/templates', { items });

  await signIn(page, government.lead, '/admin');
  await page.getByText('New help for your items').click();
  await expect(page.getByText('are ready for 46 items')).toBeVisible();
  await screenshot(page, 'checklist-offer');
  await button(page, 'Add to my edits').click();
  await button(page, 'Edit: B02').click();
  await textbox(page, 'Usual findings, one on each line (English)').fill('No cap.\nNo mask.');
  await button(page, /^Still right/).click();
  expect((await currentOf(government)).version).toBe(2);
  await publish(page, 3);

  const published = (await currentOf(government)).items;
  expect(published[0].whereToLook).toBeUndefined();
  expect(published[1].usualFindings).toBe('No cap.\nNo mask.');
  expect(published.slice(2)).toEqual(starter.items.slice(2));
  expect((await government.lead.get('/api/admin/templates/help-offer')).body.items).toEqual([]);
});
