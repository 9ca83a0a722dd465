import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import { plainPicture } from '../../server/test/support/pictures.js';
import { restorePoint } from '../../server/test/support/restorePoint.js';
import { button } from '../support/locators.js';
import { storedPhotos } from '../support/photos.js';
import { expect, screenshot, signIn, signInByForm, test } from '../support/test.js';
import { itemCard, openStep, storeDraft, submitWizard } from '../support/wizard.js';

const RESTORED = 'The server was restored from a backup';

const totals = (server) => server.db.selectFrom('reports').select('total').execute();

test('after a restore, a report and its photo go again once their author has signed in', async ({
  page,
  server,
  government: g,
}) => {
  const restore = await restorePoint(server);
  const answers = completeAnswers(g.template.items, { general: 82, basic: { B01: 'correction' } });
  await signIn(page, g.operator, `${await storeDraft(g, answers)}?step=basic`);
  const chooser = page.waitForEvent('filechooser');
  await itemCard(page, 'B01')
    .getByRole('button', { name: /^Choose photos/ })
    .click();
  const buffer = await plainPicture(80, 60).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'picked', mimeType: 'image/jpeg', buffer });
  await expect.poll(() => storedPhotos(server)).toHaveLength(1);
  await openStep(page, 'Review');
  await submitWizard(page);
  await expect(page.getByText('Provisional result')).toHaveCount(0);
  await expect.poll(() => totals(server)).toHaveLength(1);

  // One tab hears of the end from the other, which must not count as signing out.
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(button(second, 'New assessment')).toBeVisible();

  await restore();
  expect([await totals(server), await storedPhotos(server)]).toEqual([[], []]);
  await page.goto('/');
  const tabs = [page, second];
  for (const tab of tabs) await expect(button(tab, 'Sign in')).toBeVisible();
  const told = tabs.map((tab) => tab.getByText(`${RESTORED}. Sign in again`).isVisible());
  expect(await Promise.all(told)).toContain(true);
  await second.close();
  server.requests.length = 0;
  await signInByForm(page, g.operator);
  await expect(page.getByText(/^It lacked 2 reports, records or photos/)).toBeVisible();
  await expect.poll(() => totals(server)).toEqual([{ total: 82 }]);
  await expect.poll(() => storedPhotos(server)).toHaveLength(1);
  await screenshot(page, 'resent');

  await page.reload();
  await button(page, 'OK').click();
  await expect(page.getByText(RESTORED)).toBeHidden();
  expect(server.requests.filter(({ url }) => url.endsWith('/submit'))).toHaveLength(1);
});

test('a restore refreshes the offline copy, and answers on a lost checklist are carried over', async ({
  page,
  context,
  server,
  government: g,
}) => {
  const withFirstTitle = (title) => ({
    items: g.template.items.map((item) => (item.code === 'B01' ? { ...item, title } : item)),
  });
  const restore = await restorePoint(server);
  await g.addPremises({ name: 'Since Gone' });
  await g.lead.post('/api/admin/templates', withFirstTitle('Pests'));
  const answers = completeAnswers(g.template.items, { basic: { B01: 'noncompliant' } });
  const path = await storeDraft(g, answers, { by: g.officer, templateVersion: 2 });
  await signIn(page, g.officer, '/premises');
  await expect(page.getByRole('main').getByText(/^Ready for work offline/)).toBeVisible();
  await page.goto(`${path}?step=review`);
  await expect(page.getByText('Saved on this device and the server')).toBeVisible();
  await context.setOffline(true);
  await submitWizard(page);

  await restore({ keepSignIns: true });
  const { loginId, password } = g.lead;
  const { accessToken } = (await server.anonymous.post('/auth/login', { loginId, password })).body;
  const headers = { authorization: `Bearer ${accessToken}` };
  const body = withFirstTitle('Licence');
  await server.app.inject({ method: 'POST', url: '/api/admin/templates', headers, body });
  await context.setOffline(false);

  await expect(page.getByText(/no longer has the checklist/)).toBeVisible();
  await expect(page.getByText(/B01 (Pests|Licence)/)).toHaveCount(0);
  await screenshot(page, 'lost-checklist');
  await button(page, 'Carry my answers to the current checklist').click();
  await expect(page.getByRole('dialog')).toContainText('changed or gone: 1.');
  await button(page, 'Carry them over').click();
  await openStep(page, 'Review');
  await expect(page.getByText('1 required item to finish').first()).toBeVisible();
  expect(await totals(server)).toEqual([]);

  await page.goto('/premises');
  await expect(page.getByRole('main').getByText(/^Ready for work offline/)).toBeVisible();
  server.fault('offline');
  await page.reload();
  await expect(page.getByText(g.premises.name).first()).toBeVisible();
  await expect(page.getByText('Since Gone')).toHaveCount(0);
});
