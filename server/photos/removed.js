// A photo that its author removed may still be named by the draft on another device, so it is kept
// for a time, outside the account's bound. `spareSince` holds when it was removed.
import { photoIdsOf } from '../../rules/assessments/answers.js';
import { REMOVED_PHOTO_DAYS, REMOVED_PHOTO_LIMIT } from '../../rules/limits.js';

export const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

/** Marks as removed those of the user's photos that no record uses. Returns how many they are. */
export async function markRemoved(db, { user, photoIds }) {
  if (photoIds.length === 0) return 0;
  const marked = await db
    .updateTable('photos')
    .set({ spareSince: new Date().toISOString() })
    .where('id', 'in', photoIds)
    .where('authorId', '=', user.id)
    .where('used', '=', 0)
    .returning('id')
    .execute();
  return marked.length;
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
 * Deletes the bytes of the user's removed photos that are too old or too many, unless a stored
 * draft names them. Their rows stay, so that a record can say that one is missing.
 */
export async function clearOldRemoved(trx, user) {
  const newestFirst = await trx
    .selectFrom('photos')
    .innerJoin('photoFiles', 'photoFiles.id', 'photos.id')
    .select(['photos.id', 'spareSince'])
    .where('authorId', '=', user.id)
    .where('used', '=', 0)
    .where('spareSince', 'is not', null)
    .orderBy('spareSince', 'desc')
    .execute();
  const oldest = daysAgo(REMOVED_PHOTO_DAYS);
  const due = newestFirst.filter(
    ({ spareSince }, place) => spareSince < oldest || place >= REMOVED_PHOTO_LIMIT,
  );
  if (due.length === 0) return;
  const named = await namedByDrafts(trx, user);
  const ids = due.map(({ id }) => id).filter((id) => !named.has(id));
  if (ids.length > 0) await trx.deleteFrom('photoFiles').where('id', 'in', ids).execute();
}
