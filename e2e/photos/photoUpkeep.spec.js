import { correctionsOf, raiseCorrection } from '../../server/test/support/corrections.js';
import { plainPicture } from '../../server/test/support/pictures.js';
import { saveRecord, writeRecord } from '../support/consulting.js';
import { button, main } from '../support/locators.js';
import { countedPhotos, finishShrinking, holdShrinking, storedPhotos } from '../support/photos.js';
import { printedPage, watchOutput } from '../support/output.js';
import { expect, readyForOffline, signIn, test } from '../support/test.js';

const AT_BOUND = { method: 'PUT', path: '^/api/photos', body: { error: 'tooManyUnusedPhotos' } };

const thumbnails = (page) => page.getByRole('button', { name: /^Photo \d/ });
const withdrawals = (server) => server.requests.filter(({ method }) => method === 'DELETE');
const records = async (g) => (await g.officer.get('/api/consulting-sessions')).body.items;
const agree = (page, name) => button(page.getByRole('dialog'), name).click();

async function pickPhoto(page) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose photos/ }).click();
  const buffer = await plainPicture(640, 480).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'hood.jpg', mimeType: 'image/jpeg', buffer });
}

async function addPhoto(page) {
  await pickPhoto(page);
  await expect(thumbnails(page)).toHaveCount(1);
}

async function removePhoto(page) {
  await page.getByRole('button', { name: /^Remove: Photo 1/ }).click();
  await agree(page, 'Remove');
}

async function openRecordForm(page, g) {
  await signIn(page, g.officer, `/premises/${g.premises.id}`);
  await writeRecord(page, 'Grease on the hood');
}

async function openFix(page, g) {
  await raiseCorrection(g);
  await signIn(page, g.operator, `/premises/${g.premises.id}/corrections`);
  await button(page, 'Mark as fixed').click();
  await page.getByLabel('What did you do?').fill('Both are renewed');
}

test('a record is not saved while its photo is being prepared', async ({ page, government: g }) => {
  await openRecordForm(page, g);
  await holdShrinking(page);
  await pickPhoto(page);
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'true');
  await button(page, 'Save').click();
  await finishShrinking(page);
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'false');
  await saveRecord(page);
  await expect.poll(async () => (await records(g))[0]?.photoIds).toHaveLength(1);
});

test('an amendment that removes a photo and is discarded leaves the record its photo', async ({
  page,
  server,
  openDevice,
  government: g,
}) => {
  await openRecordForm(page, g);
  await addPhoto(page);
  server.fault(503, { method: 'PUT', path: '^/api/photos' });
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'false');
  await saveRecord(page);
  await expect.poll(() => records(g)).toHaveLength(1);
  await button(page, 'Amend').click();
  await removePhoto(page);
  await button(page, 'Discard draft').click();
  await agree(page, 'Discard');
  await expect(button(page, 'Amend')).toBeVisible();
  server.clearFaults();
  await page.reload();
  await expect.poll(() => withdrawals(server)).toHaveLength(1);

  const owner = await openDevice(g.operator);
  await watchOutput(owner);
  await owner.goto('/history');
  await thumbnails(owner).click();
  await expect(owner.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 640);
  await owner.goto(`/consulting/${(await records(g))[0].id}`);
  await expect((await printedPage(owner)).locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('a refused photo that is removed from its draft leaves the outbox', async ({
  page,
  server,
  government: g,
}) => {
  server.fault(409, { ...AT_BOUND, times: 1 });
  await openRecordForm(page, g);
  await addPhoto(page);
  await expect(main(page).getByText('Not sent')).toBeVisible();
  await removePhoto(page);
  const keptEntries = () => Object.keys(localStorage).filter((key) => key.startsWith('work:'));
  await expect.poll(() => page.evaluate(keptEntries)).toHaveLength(1);
  expect(await storedPhotos(server)).toHaveLength(1);
  expect(await countedPhotos(server)).toEqual([]);
  await page.goto('/outbox');
  await expect(main(page).getByText('Nothing is waiting')).toBeVisible();
});

test('a photo refused at the bound follows its record', async ({ page, server, government: g }) => {
  server.fault(409, { ...AT_BOUND, times: 1 });
  await openRecordForm(page, g);
  await addPhoto(page);
  await expect(main(page).getByText('Not sent')).toBeVisible();
  await saveRecord(page);
  await expect.poll(() => storedPhotos(server)).toHaveLength(1);
});

test('a reload during "mark as fixed" leaves no photo counting towards the bound', async ({
  page,
  server,
  government: g,
}) => {
  await openFix(page, g);
  await addPhoto(page);
  await expect.poll(() => storedPhotos(server)).toHaveLength(1);
  page.on('dialog', (question) => question.accept());
  await page.reload();
  expect(await countedPhotos(server)).toEqual([]);
});

test('a photo that is gone says so', async ({ page, server, government: g }) => {
  const { report } = await raiseCorrection(g, { answer: { photoIds: ['lost-photo'] } });
  await server.db.updateTable('photos').set({ createdAt: '2020-01-01T00:00:00.000Z' }).execute();
  await signIn(page, g.operator, `/reports/${report.id}`);
  await expect(main(page).getByText('Photo missing').first()).toBeVisible();
});

test('a fix keeps its words and photo offline', async ({
  page,
  context,
  server,
  government: g,
}) => {
  await openFix(page, g);
  await addPhoto(page);
  await readyForOffline(page);
  await context.setOffline(true);
  await button(page, 'Send to the officer').click();
  await expect(main(page).getByRole('alert')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Send to the officer').click();

  await expect.poll(() => storedPhotos(server)).toHaveLength(1);
  const [{ id }] = await storedPhotos(server);
  const [{ history }] = await correctionsOf(g);
  expect(history).toContainEqual(
    expect.objectContaining({ note: 'Both are renewed', photoIds: [id] }),
  );
  expect(withdrawals(server)).toEqual([]);
});
