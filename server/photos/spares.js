// A spare photo is one that its author let go. A copy of the draft on another device may still
// name it, so it is kept for a time, outside the account's bound.
import { photoIdsOf } from '../../rules/assessments/answers.js';
import { SPARE_PHOTO_DAYS, SPARE_PHOTO_LIMIT } from '../../rules/limits.js';

export const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

/** Makes spares of those of the user's photos that no record uses. Returns how many they are. */
export async function sparePhotos(db, { user, photoIds }) {
  if (photoIds.length === 0) return 0;
  const spared = await db
    .updateTable('photos')
    .set({ spareSince: new Date().toISOString() })
    .where('id', 'in', photoIds)
    .where('authorId', '=', user.id)
    .where('used', '=', 0)
    .returning('id')
    .execute();
  return spared.length;
}

async function namedByDrafts(trx, user) {
  const drafts = await trx
    .selectFrom('drafts')
    .select('answers')
    .where('authorId', '=', user.id)
    .where('status', '=', 'draft')
    .execute();
  return new Set(drafts.flatMap((draft) => photoIdsOf(JSON.parse(draft.answers))));
}

/**
 * Deletes the bytes of the user's spares that are too old or too many, unless a stored draft names
 * them. Their rows stay, so that a record which names one later can say that it is missing.
 */
export async function clearOldSpares(trx, user) {
  const newestFirst = await trx
    .selectFrom('photos')
    .innerJoin('photoFiles', 'photoFiles.id', 'photos.id')
    .select(['photos.id', 'spareSince'])
    .where('authorId', '=', user.id)
    .where('used', '=', 0)
    .where('spareSince', 'is not', null)
    .orderBy('spareSince', 'desc')
    .execute();
  const oldest = daysAgo(SPARE_PHOTO_DAYS);
  const due = newestFirst.filter(
    ({ spareSince }, place) => spareSince < oldest || place >= SPARE_PHOTO_LIMIT,
  );
  if (due.length === 0) return;
  const named = await namedByDrafts(trx, user);
  const ids = due.map(({ id }) => id).filter((id) => !named.has(id));
  if (ids.length > 0) await trx.deleteFrom('photoFiles').where('id', 'in', ids).execute();
}
