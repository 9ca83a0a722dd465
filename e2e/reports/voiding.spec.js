import { randomUUID } from 'node:crypto';
import { recordSession } from '../../server/test/support/consulting.js';
import { raiseCorrection } from '../../server/test/support/corrections.js';
import { uploadPhoto } from '../../server/test/support/pictures.js';
import { makeReport } from '../../server/test/support/reports.js';
import { button, main, shown, textbox } from '../support/locators.js';
import { expect, expectAccessible, screenshot, signIn, test } from '../support/test.js';
import { openStep, submitWizard } from '../support/wizard.js';

const FINDING = 'Two health checks have lapsed';
// Well short of the 15 seconds after which a screen would ask by itself.
const AT_ONCE = { timeout: 5000 };

/** Every reply that the browser keeps for use offline, as text. */
const keptBy = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const texts = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        texts.push(
          JSON.stringify(await result(database.transaction(store).objectStore(store).getAll())),
        );
      }
      database.close();
    }
    return texts.join();
  });

test('an evaluation of the wrong premises is voided and copied to the right one', async ({
  page,
  government: g,
  openDevice,
}) => {
  const right = await g.addPremises({ name: 'Sample Noodle Bar' });
  await makeReport(g, { general: 93, at: '2024-03-01T03:00:00Z' });
  const photoId = randomUUID();
  await uploadPhoto(g.officer, { id: photoId, premisesId: g.premises.id });
  const at = '2024-03-02T03:00:00.000Z';
  const { report } = await raiseCorrection(g, { at, general: 71, answer: { photoIds: [photoId] } });
  const path = `/reports/${report.id}`;

  const wronged = await openDevice(g.operator, { path });
  await expect(shown(wronged, FINDING)).toBeVisible();
  await expect.poll(() => keptBy(wronged)).toContain('data:image');
  await wronged.goto('/');
  await expect(shown(wronged, 'Ineligible')).toBeVisible();
  const spared = await openDevice(right.operator);
  await expect(shown(spared, 'No assessments yet')).toBeVisible();

  await signIn(page, g.officer, path);
  await button(page, 'Ask a lead to void this report').click();
  await button(page, 'Send request').click();
  await expect(textbox(page, 'Reason')).toHaveAttribute('aria-invalid', 'true');
  await textbox(page, 'Reason').fill('I was at the noodle bar');
  await button(page, 'Send request').click();
  await expect(shown(page, 'Asked to be voided')).toBeInViewport();

  const lead = await openDevice(g.lead);
  await shown(lead, 'Asked to void a report').click();
  await button(lead, 'Void this report').click();
  const dialog = lead.getByRole('dialog');
  await expect(dialog).toContainText(/71, Ineligible .* → 93, Eligible/);
  await expect(dialog).toContainText(/Open corrections\s*1 → 0/);
  await expect(textbox(dialog, 'Reason')).toHaveValue('I was at the noodle bar');
  await expectAccessible(lead);
  await screenshot(lead, 'void-dialog');
  await button(dialog, 'Void').click();

  await expect(main(wronged).getByText('Ineligible')).toHaveCount(0, AT_ONCE);
  await expect(shown(wronged, '93')).toBeVisible();
  await expect(button(wronged, 'Open To do')).toHaveCount(0);
  await expect.poll(() => keptBy(wronged)).not.toMatch(new RegExp(`${FINDING}|data:image`));

  await button(page, 'Copy to the right premises').click(AT_ONCE);
  await page.getByRole('button', { name: /^The right premises:/ }).click();
  await page.getByRole('button', { name: /Sample Noodle Bar/ }).click();
  await button(page, 'Open a draft').click();
  await expect(page).toHaveURL(/\/assessments\//);
  await openStep(page, 'Review');
  await submitWizard(page);

  await expect(shown(spared, 'Ineligible')).toBeVisible(AT_ONCE);
  await expect(shown(spared, FINDING)).toBeVisible();
  const [copy] = (await right.operator.get('/api/reports')).body.items;
  expect([copy.type, copy.submittedAt, copy.total]).toEqual(['followUp', at, 71]);
  await spared.goto(`/reports/${copy.id}`);
  await expect(main(spared).locator('img[src^="data:image"]').first()).toBeVisible();

  await wronged.goto('/history');
  await expect(shown(wronged, /^Voided on/)).toBeVisible();
  await wronged.goto(path);
  await expect(shown(wronged, 'This report was voided')).toBeVisible();
  await expect(main(wronged)).not.toContainText('noodle');
});

test('its author voids a consulting record that the operator has open, and undoes that', async ({
  page,
  government: g,
  openDevice,
}) => {
  const session = await recordSession(g);
  const path = `/consulting/${session.id}`;
  const owner = await openDevice(g.operator, { path });
  await expect(shown(owner, session.findings)).toBeVisible();

  await signIn(page, g.officer, path);
  await button(page, 'Void this record').click();
  await expect(page.getByRole('dialog')).toContainText('In progress → Not started');
  await textbox(page, 'Reason').fill('Saved twice');
  await button(page, 'Void').click();
  await expect(shown(page, 'Reason: Saved twice')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Amend|Print|Share)/ })).toHaveCount(0);
  await expectAccessible(page);
  await expect(shown(owner, 'This record was voided')).toBeVisible(AT_ONCE);
  await expect(main(owner)).not.toContainText(session.findings);

  await button(page, 'Undo voiding').click();
  await button(page, 'Make it count again').click();
  await expect(shown(owner, session.findings)).toBeVisible(AT_ONCE);
});
