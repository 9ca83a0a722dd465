import { readFileSync } from 'node:fs';
import { describePicture, plainPicture } from '../../server/test/support/pictures.js';
import { choose, file, openFinding, storedPhotos, thumbnails } from '../support/photos.js';
import { expect, readyForOffline, test } from '../support/test.js';

// 1,200 by 2,400, red above and blue below. The tests' own image library cannot write HEIC.
const HEIC = readFileSync(new URL('fixtures/portrait.heic', import.meta.url));

const described = async (server) =>
  Promise.all((await storedPhotos(server)).map(({ image }) => describePicture(image)));

test('a 108-megapixel photo is shrunk upright, with no OffscreenCanvas and no decoder', async ({
  page,
  server,
  government,
}) => {
  await page.addInitScript(() => delete window.OffscreenCanvas);
  const card = await openFinding(page, government);
  const sideways = plainPicture(12_000, 9000).withMetadata({ orientation: 6 });
  await choose(page, card, file(await sideways.jpeg().toBuffer()));
  await expect(thumbnails(card)).toHaveCount(1, { timeout: 30_000 });
  await expect.poll(() => described(server)).toMatchObject([{ width: 1200, height: 1600 }]);
  expect(server.requests.filter(({ url }) => url.includes('heic'))).toEqual([]);
});

test('a HEIC photo is taken under any name, and needs a connection the first time only', async ({
  page,
  context,
  server,
  government,
}) => {
  const heic = { name: 'IMG_0001.HEIC', mimeType: 'application/octet-stream', buffer: HEIC };
  const card = await openFinding(page, government);
  await readyForOffline(page);
  server.fault(503, { path: '^/heic/' });
  await choose(page, card, heic);
  await expect(card.getByRole('alert')).toContainText('needs a connection');

  server.clearFaults();
  await choose(page, card, file(HEIC.subarray(0, 200)));
  await expect(card.getByRole('alert')).toContainText('not a photo that we can read');
  await choose(page, card, heic);
  await expect
    .poll(() => described(server))
    .toMatchObject([{ format: 'jpeg', width: 800, height: 1600, top: 'red' }]);
  const notice = await page.request.get('/heic/NOTICE.txt');
  expect(await notice.text()).toContain('Lesser General Public License');

  await context.setOffline(true);
  await page.reload();
  await choose(page, card, file(HEIC));
  await expect(thumbnails(card)).toHaveCount(2);
});
