import { truncateSync, writeFileSync } from 'node:fs';
import {
  describePicture,
  plainPicture,
  sidewaysPhotoWithPlace,
  uploadPhoto,
} from '../../server/test/support/pictures.js';
import { makeReport } from '../../server/test/support/reports.js';
import {
  choose,
  countedPhotos,
  file,
  finishShrinking,
  holdShrinking,
  NOTE,
  openFinding,
  storedPhotos,
  thumbnails,
} from '../support/photos.js';
import {
  expect,
  expectAccessible,
  readyForOffline,
  screenshot,
  signIn,
  signOut,
  test,
} from '../support/test.js';
import {
  itemCard,
  noteField,
  openStep,
  storeDraft,
  submitButton,
  submitWizard,
} from '../support/wizard.js';

const small = async (format) =>
  file(await plainPicture(80, 60).toFormat(format).toBuffer(), `image/${format}`);

const photosOnDevice = (page) =>
  page.evaluate(async () => {
    const settled = (request) => new Promise((resolve) => (request.onsuccess = resolve));
    const database = (await settled(indexedDB.open('food-hygiene-photos'))).target.result;
    const count = database.transaction('photos').objectStore('photos').count();
    return (await settled(count)).target.result;
  });

test('a photo attached offline outlives a reload and reaches the officer upright', async ({
  page,
  context,
  server,
  government,
  openDevice,
}) => {
  const card = await openFinding(page, government);
  await readyForOffline(page);
  await context.setOffline(true);
  await choose(page, card, file(await sidewaysPhotoWithPlace()));
  await expect(card.getByText('Waiting to send')).toBeVisible();
  await page.reload();
  await expect(thumbnails(card).locator('img')).toBeAttached();
  await expectAccessible(page);
  await screenshot(page, 'photo-field');
  await openStep(page, 'Review');
  await submitWizard(page);
  await expect(page.getByRole('main').getByText('Will send when online')).toBeVisible();
  expect(await photosOnDevice(page)).toBe(1);

  server.fault(503, { method: 'PUT', path: '^/api/photos' });
  await context.setOffline(false);
  await expect(page.getByRole('main').getByText('Will send when online')).toBeHidden();
  const officer = await openDevice(government.officer, { path: new URL(page.url()).pathname });
  await expect(officer.getByText('Still on its way').first()).toBeVisible();
  expect(await photosOnDevice(page)).toBe(1);

  server.clearFaults();
  await page.reload();
  await thumbnails(officer).first().click();
  const fullSize = officer.getByRole('dialog').locator('img');
  await expect(fullSize).toHaveJSProperty('naturalHeight', 1600);
  await expectAccessible(officer);
  await screenshot(officer, 'photo-viewer');
  const [stored, ...others] = await storedPhotos(server);
  expect(others).toEqual([]);
  expect(await describePicture(stored.image)).toMatchObject({
    width: 800,
    top: 'red',
    hasMetadata: false,
  });
  await page.goto('/');
  await signOut(page);
  await expect.poll(() => photosOnDevice(page)).toBe(0);
});

test('one’s own photo shows offline after its upload, and elsewhere is on its way until then', async ({
  page,
  server,
  government,
  openDevice,
}) => {
  const card = await openFinding(page, government);
  server.fault(503, { method: 'PUT', path: '^/api/photos' });
  await choose(page, card, await small('jpeg'));
  await expect(card.getByText('Waiting to send')).toBeVisible();
  await expect(page.getByText('Saved on this device and the server')).toBeVisible();
  const computer = await openDevice(government.operator, { path: page.url() });
  await expect(computer.getByText('Still on its way')).toBeVisible();

  server.clearFaults();
  server.fault('offline', { method: 'GET', path: '^/api/photos' });
  await page.reload();
  await expect.poll(() => storedPhotos(server)).toHaveLength(1);
  await page.reload();
  await expect(thumbnails(card).locator('img')).toBeAttached();
});

test('what is no photo, or too large, is refused with its cause and the answer is kept', async ({
  page,
  government,
}) => {
  const card = await openFinding(page, government);
  const vast = await plainPicture(15_000, 15_000).jpeg({ optimiseCoding: false }).toBuffer();
  const heavy = test.info().outputPath('heavy.jpg');
  writeFileSync(heavy, '');
  truncateSync(heavy, 101 * 1024 * 1024);
  const refusals = [
    [file(Buffer.from('Only words'), 'text/plain'), 'not a photo that we can read'],
    [file(vast), '210 megapixels or less'],
    [file(Buffer.from('Only words')), 'not a photo that we can read'],
    [heavy, '100 MB or less'],
  ];
  for (const [picked, cause] of refusals) {
    await choose(page, card, picked);
    await expect(card.getByRole('alert').filter({ hasText: cause })).toBeVisible();
  }
  await expect(thumbnails(card)).toHaveCount(0);
  await expect(noteField(card)).toHaveValue(NOTE);
  await expect(card.getByRole('radio', { name: /^Needs correction/ })).toBeChecked();
});

test('a picture picked together with a PDF is added, and Back closes its viewer', async ({
  page,
  government,
}) => {
  await storeDraft(government, [{ itemCode: 'B01', verdict: 'correction' }]);
  await signIn(page, government.operator);
  await page.getByRole('button', { name: /^Continue/ }).click();
  const card = itemCard(page, 'B01');
  await choose(page, card, file(Buffer.from('%PDF-1.7'), 'application/pdf'), await small('jpeg'));
  await expect(thumbnails(card)).toHaveCount(1);
  await expect(card.getByRole('alert')).toBeVisible();

  await thumbnails(card).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/assessments/);
  await expect(thumbnails(card)).toBeFocused();
});

test('three photos of any format fit; removed and discarded ones stop counting', async ({
  page,
  server,
  government,
}) => {
  const card = await openFinding(page, government);
  await choose(page, card, ...(await Promise.all(['jpeg', 'png', 'webp', 'png'].map(small))));
  await expect(thumbnails(card)).toHaveCount(3);
  await expect(card.getByText('Up to 3 photos fit here')).toBeVisible();
  await expect.poll(() => storedPhotos(server)).toHaveLength(3);

  await card.getByRole('button', { name: /^Remove: Photo 2/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect.poll(() => countedPhotos(server)).toHaveLength(2);

  await openStep(page, 'Review');
  await page.getByRole('button', { name: /^Discard/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Discard/ })
    .click();
  await expect.poll(() => countedPhotos(server)).toHaveLength(0);
  expect(await storedPhotos(server)).toHaveLength(3);
  await expect.poll(() => photosOnDevice(page)).toBe(0);
});

test.describe('in a touch browser', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('"Take a photo" asks for the camera, and can be cancelled', async ({
    page,
    server,
    government,
  }) => {
    const card = await openFinding(page, government);
    async function openCamera() {
      const chooser = page.waitForEvent('filechooser');
      await card.getByRole('button', { name: /^Take a photo/ }).tap();
      return chooser;
    }

    const cancelled = (await openCamera()).element();
    expect(await cancelled.getAttribute('capture')).toBe('environment');
    await cancelled.dispatchEvent('cancel');

    await (await openCamera()).setFiles(file(await sidewaysPhotoWithPlace()));
    await expect(thumbnails(card)).toHaveCount(1);
    await expect(card.getByRole('alert')).toHaveCount(0);
    await expect(noteField(card)).toHaveValue(NOTE);
    await expect.poll(() => storedPhotos(server)).toHaveLength(1);
    const [{ image }] = await storedPhotos(server);
    expect(await describePicture(image)).toMatchObject({ top: 'red', hasMetadata: false });
    await expectAccessible(page);
    await screenshot(page, 'photo-taken');
  });
});

test('Submit waits for a photo that is being prepared', async ({ page, government }) => {
  const card = await openFinding(page, government);
  await holdShrinking(page);
  await choose(page, card, await small('jpeg'));
  await expect(card.getByRole('button', { name: /^Choose photos/ })).toBeDisabled();
  await openStep(page, 'Review');
  await expect(submitButton(page)).toBeDisabled();
  await finishShrinking(page);
  await submitWizard(page);
  await expect(thumbnails(page).first()).toBeVisible();
});

test("a follow-up shows last time's photo beside the item", async ({ page, government }) => {
  const { officer, premises } = government;
  await uploadPhoto(officer, { id: 'last-time', premisesId: premises.id });
  const finding = { basic: { B01: 'noncompliant' }, extras: { B01: { photoIds: ['last-time'] } } };
  await makeReport(government, { type: 'followUp', ...finding });
  await signIn(page, officer, await storeDraft(government, [], { by: officer }));
  await expect(thumbnails(itemCard(page, 'B01')).locator('img')).toBeAttached();
});
