import { completeAnswers } from '../../rules/test/support/completeAnswers.js';
import { signIn } from './session.js';
import { itemCard, storeDraft } from './wizard.js';

export const NOTE = 'Two certificates have run out';

export const thumbnails = (scope) => scope.getByRole('button', { name: /^Photo \d/ });

export const file = (buffer, mimeType = 'image/jpeg') => ({ name: 'picked', mimeType, buffer });

export async function choose(page, card, ...files) {
  const chooser = page.waitForEvent('filechooser');
  await card.getByRole('button', { name: /^Choose photos/ }).click();
  await (await chooser).setFiles(files);
}

export async function openFinding(page, government) {
  const finding = { basic: { B01: 'correction' }, extras: { B01: { note: NOTE } } };
  const path = await storeDraft(government, completeAnswers(government.template.items, finding));
  await signIn(page, government.operator, `${path}?step=basic`);
  await itemCard(page, 'B01').waitFor();
  return itemCard(page, 'B01');
}

export const storedPhotos = (server) =>
  server.db.selectFrom('photoFiles').select(['id', 'image']).execute();

/** Those that count towards an account's bound. */
export const countedPhotos = (server) =>
  server.db
    .selectFrom('photos')
    .select('id')
    .where('used', '=', 0)
    .where('spareSince', 'is', null)
    .execute();

/** Keeps picked photos "being prepared" until `finishShrinking`. */
export const holdShrinking = (page) =>
  page.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    const allowed = new Promise((resolve) => (window.finishShrinking = resolve));
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      allowed.then(() => toBlob.apply(this, args));
    };
  });

export const finishShrinking = (page) => page.evaluate(() => window.finishShrinking());
