import { createHash } from 'node:crypto';
import { PHOTO_WAIT_DAYS, UNUSED_PHOTO_LIMIT } from '../../rules/limits.js';
import { inScope, lockPremises } from '../access.js';
import { lockKey } from '../db/engine.js';
import { ApiError, conflict, notFound } from '../http/errors.js';
import { photoRow } from './links.js';
import { clearOldRemoved, daysAgo, markRemoved } from './removed.js';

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
    .where('spareSince', 'is', null)
    .executeTakeFirstOrThrow();
  if (unused < UNUSED_PHOTO_LIMIT) return;
  throw conflict(
    'tooManyUnusedPhotos',
    `This account has ${unused} photos that no record uses. Submit or discard its drafts first.`,
  );
}

/** Stores a photo once. Returns whether a record was waiting for it. */
export async function storePhoto(trx, { id, user, premisesId, removed, upload, image, thumbnail }) {
  await lockPremises(trx, user, premisesId);
  // The bound is the account's, across premises.
  await lockKey(trx, `photos of ${user.id}`);
  const uploadDigest = createHash('sha256').update(upload).digest('hex');
  const known = await selectPhoto(trx, id)
    .select(['authorId', 'premisesId', 'used', 'uploadDigest'])
    .executeTakeFirst();

  if (!known) {
    if (!removed) await refuseAtBound(trx, user);
    const spareSince = removed ? new Date().toISOString() : null;
    await trx
      .insertInto('photos')
      .values(photoRow({ id, user, premisesId, used: 0, spareSince }))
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
  await clearOldRemoved(trx, user);
  return known?.used === 1;
}

/** The bytes in `column`, for the uploader or, once a record uses it, for the record's readers. */
export async function readPhoto(db, user, id, column) {
  const isOpen = { used: 1, ...(user.role === 'operator' && { voided: 0 }) };
  const { bytes, spareSince, createdAt } = await selectPhoto(db, id)
    .select([`${column} as bytes`, 'spareSince', 'createdAt'])
    .where(inScope(user, 'photos'))
    .where((eb) => eb.and(isOpen).or('authorId', '=', user.id))
    .executeTakeFirstOrThrow(() => notFound('photo'));
  if (bytes) return bytes;
  // The device that held it may be lost. Should it arrive after all, it is taken.
  if (spareSince || createdAt < daysAgo(PHOTO_WAIT_DAYS)) {
    throw new ApiError(404, 'photoMissing', 'This photo was removed, or never arrived.');
  }
  throw new ApiError(404, 'photoOnItsWay', 'This photo has not arrived yet.');
}

/** Marks as removed a photo that its uploader took out of a draft. */
export async function removePhoto(db, user, id) {
  if (await markRemoved(db, { user, photoIds: [id] })) return;
  await db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', id)
    .where('authorId', '=', user.id)
    .executeTakeFirstOrThrow(() => notFound('photo'));
  throw conflict('photoInUse', 'A record uses this photo, so it stays.');
}
