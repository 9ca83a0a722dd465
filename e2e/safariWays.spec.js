// What Safari does differently, acted out in Chromium.
import { plainPicture } from '../server/test/support/pictures.js';
import { makeReport } from '../server/test/support/reports.js';
import { storedPhotos } from './support/photos.js';
import { DESKTOP, expect, signIn, signOut, test } from './support/test.js';
import { itemCard, storeDraft } from './support/wizard.js';

test.describe('when the databases have been closed without an event', () => {
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      const used = new Set();
      const { transaction } = IDBDatabase.prototype;
      IDBDatabase.prototype.transaction = function noteUse(...options) {
        used.add(this);
        return transaction.apply(this, options);
      };
      window.closeDatabases = () => used.forEach((database) => database.close());
    }),
  );

  test('the next photo is still kept and sent', async ({ page, server, government }) => {
    const finding = { itemCode: 'B01', verdict: 'correction' };
    await signIn(page, government.operator, await storeDraft(government, [finding]));
    const buffer = await plainPicture(80, 60).jpeg().toBuffer();
    for (const count of [1, 2]) {
      const chooser = page.waitForEvent('filechooser');
      await itemCard(page, 'B01').getByRole('button', { name: 'Choose photos' }).click();
      await page.evaluate(() => window.closeDatabases());
      await (await chooser).setFiles({ name: 'hood.jpg', mimeType: 'image/jpeg', buffer });
      await expect.poll(() => storedPhotos(server)).toHaveLength(count);
    }
  });

  test('signing out still wipes the copies', async ({ page, context, government }) => {
    const kept = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
    await signIn(page, government.operator);
    await expect.poll(kept).toContain(government.premises.bizRegNo);
    await page.evaluate(() => window.closeDatabases());
    await signOut(page);
    await expect.poll(kept).not.toContain(government.premises.bizRegNo);
  });
});

test('the Reset of an iPhone’s date picker clears the date', async ({ page, government }) => {
  await page.setViewportSize(DESKTOP);
  await makeReport(government);
  await signIn(page, government.officer, '/reports?from=2099-01-01');
  const from = page.getByLabel('From', { exact: true });
  await expect(from).toHaveValue('2099-01-01');
  await from.fill('2099-02-02');
  await expect(page).toHaveURL(/from=2099-02-02/);

  // It goes back to the field's default. The prototype's setter is the one React does not watch.
  await from.evaluate((field) => {
    Reflect.set(HTMLInputElement.prototype, 'value', field.defaultValue, field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
  });
  await expect(from).toHaveValue('');
  await expect(page.getByRole('main').getByText(government.premises.name)).toBeVisible();
});
