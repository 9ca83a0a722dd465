import { randomUUID } from 'node:crypto';
import { photoRow } from './links.js';

/**
 * Gives the user copies of one premises' used photos, for a draft at another. Returns the new ids
 * by the old. A photo that has not arrived has none.
 */
export async function copyPhotos(trx, { user, photoIds, from, to }) {
  const newIds = new Map();
  for (const oldId of new Set(photoIds)) {
    const file = await trx
      .selectFrom('photoFiles')
      .innerJoin('photos', 'photos.id', 'photoFiles.id')
      .selectAll('photoFiles')
      .where('photos.id', '=', oldId)
      .where('premisesId', '=', from)
      .where('used', '=', 1)
      .executeTakeFirst();
    if (!file) continue;
    const id = randomUUID();
    await trx
      .insertInto('photos')
      .values(photoRow({ id, user, premisesId: to, used: 0 }))
      .execute();
    await trx
      .insertInto('photoFiles')
      .values({ ...file, id })
      .execute();
    newIds.set(oldId, id);
  }
  return newIds;
}
