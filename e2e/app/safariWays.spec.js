// What Safari does differently, acted out in Chromium.
import { plainPicture } from '../../server/test/support/pictures.js';
import { makeReport } from '../../server/test/support/reports.js';
import { storedPhotos } from '../support/photos.js';
import { DESKTOP, expect, signIn, signOut, test } from '../support/test.js';
import { itemCard, scoreField, showItem, storeDraft, unfold } from '../support/wizard.js';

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

  test('signing out still wipes the cache', async ({ page, context, government }) => {
    const kept = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
    await signIn(page, government.operator);
    await expect.poll(kept).toContain(government.premises.bizRegNo);
    await page.evaluate(() => window.closeDatabases());
    await signOut(page);
    await expect.poll(kept).not.toContain(government.premises.bizRegNo);
  });
});

test('no transaction is left open for a page that freezes to hold', async ({
  page,
  government,
}) => {
  await page.addInitScript(() => {
    window.leftOpen = [];
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function checkAfterwards(value, key) {
      queueMicrotask(() => {
        // Only a transaction that is still open takes another request.
        try {
          window.leftOpen.push(Boolean(this.count()));
        } catch (error) {
          if (error.name !== 'TransactionInactiveError') throw error;
          window.leftOpen.push(false);
        }
      });
      return put.call(this, value, key);
    };
  });
  await signIn(page, government.operator);
  await expect.poll(() => page.evaluate(() => window.leftOpen)).not.toEqual([]);
  expect(await page.evaluate(() => window.leftOpen)).not.toContain(true);
});

test('the app starts although another tab holds the lock on its cache', async ({
  page,
  context,
  government,
}) => {
  const start = page.getByRole('button', { name: 'New assessment' });
  await signIn(page, government.operator);
  await start.waitFor();
  const frozen = await context.newPage();
  await frozen.goto('/manifest.json');
  await frozen.evaluate(async () => {
    const settled = (request) => new Promise((resolve) => (request.onsuccess = resolve));
    const database = (await settled(indexedDB.open('food-hygiene-copies'))).target.result;
    const cache = database.transaction('copies', 'readwrite').objectStore('copies');
    const hold = () => (cache.count().onsuccess = hold);
    await settled(cache.count());
    hold();
  });

  const warning = page.waitForEvent('console', (line) => line.text().includes('is locked'));
  await page.reload();
  await warning;
  await start.click();
  await expect(itemCard(page, 'B01')).toBeVisible();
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

test('a score typed after a click replaces the one in the field', async ({ page, government }) => {
  const path = await storeDraft(government, [{ itemCode: 'G14', score: 1 }]);
  await page.setViewportSize(DESKTOP);
  await signIn(page, government.operator, path);
  const item = government.template.items.find(({ code }) => code === 'G14');
  const field = scoreField(await unfold(await showItem(page, item)));
  // Unless the press is prevented, WebKit puts the caret down after the focus has come.
  await page.evaluate(() =>
    window.addEventListener('mousedown', ({ target, defaultPrevented }) => {
      if (defaultPrevented) return;
      target.addEventListener('mouseup', () => target.setSelectionRange(1, 1));
    }),
  );
  await field.click();
  await page.keyboard.type('0');
  await expect(field).toHaveValue('0');
});
