import { createHash } from 'node:crypto';
import { UNUSED_PHOTO_LIMIT } from '../../rules/limits.js';
import { inScope, lockPremises } from '../access.js';
import { lockKey } from '../db/engine.js';
import { ApiError, conflict, notFound } from '../http/errors.js';
import { photoRow } from './links.js';

const selectPhoto = (db, id) =>
  db
    .selectFrom('photos')
    .leftJoin('photoFiles', 'photoFiles.id', 'photos.id')
    .where('photos.id', '=', id);

async function refuseAtBound(trx, user) {
  const { unused } = await trx
    .selectFrom('photos')
    .select((eb) => eb.fn.countAll().as('unused'))
    .where('authorId', '=', user.id)
    .where('used', '=', 0)
    .executeTakeFirstOrThrow();
  if (unused < UNUSED_PHOTO_LIMIT) return;
  throw conflict(
    'tooManyUnusedPhotos',
    `This account has ${unused} photos that no record uses. Submit or discard its drafts first.`,
  );
}

/** Stores a photo once. Returns whether a record was waiting for it. */
export async function storePhoto(trx, { id, user, premisesId, upload, image, thumbnail }) {
  await lockPremises(trx, user, premisesId);
  // The bound is the account's, across premises.
  await lockKey(trx, `photos of ${user.id}`);
  const uploadDigest = createHash('sha256').update(upload).digest('hex');
  const known = await selectPhoto(trx, id)
    .select(['authorId', 'premisesId', 'used', 'uploadDigest'])
    .executeTakeFirst();

  if (!known) {
    await refuseAtBound(trx, user);
    await trx
      .insertInto('photos')
      .values(photoRow({ id, user, premisesId, used: 0 }))
      .onConflict((onId) => onId.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('photo'));
  } else if (known.authorId !== user.id || known.premisesId !== premisesId) {
    throw notFound('photo');
  } else if (known.uploadDigest === uploadDigest) {
    return false;
  } else if (known.uploadDigest) {
    throw conflict('photoAlreadyStored', 'Another photo is stored under this id.');
  }
  await trx.insertInto('photoFiles').values({ id, uploadDigest, image, thumbnail }).execute();
  return known?.used === 1;
}

/** The bytes in `column`, for the uploader or, once a record uses it, for the record's readers. */
export async function readPhoto(db, user, id, column) {
  const { bytes } = await selectPhoto(db, id)
    .select(`${column} as bytes`)
    .where(inScope(user, 'photos'))
    .where((eb) => eb('used', '=', 1).or('authorId', '=', user.id))
    .executeTakeFirstOrThrow(() => notFound('photo'));
  if (!bytes) throw new ApiError(404, 'photoOnItsWay', 'This photo has not arrived yet.');
  return bytes;
}

/** Deletes a photo that its uploader took out of a draft. One that a record uses stays. */
export async function withdrawPhoto(db, user, id) {
  const own = (query) => query.where('id', '=', id).where('authorId', '=', user.id);
  const deleted = await own(db.deleteFrom('photos'))
    .where('used', '=', 0)
    .returning('id')
    .executeTakeFirst();
  if (deleted) return;
  await own(db.selectFrom('photos'))
    .select('id')
    .executeTakeFirstOrThrow(() => notFound('photo'));
  throw conflict('photoInUse', 'A record uses this photo, so it stays.');
}
