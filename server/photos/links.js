import { photoIdsOf } from '../../rules/answers.js';

/**
 * Marks photos as used by a submitted or saved record, which opens them to all who may see the
 * premises. One that has not arrived is reserved for its author; someone else's is left alone.
 */
export async function linkPhotos(trx, { user, premisesId, photoIds }) {
  if (photoIds.length === 0) return;
  await trx
    .insertInto('photos')
    .values([...new Set(photoIds)].map((id) => photoRow({ id, user, premisesId, used: 1 })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ used: 1 })
        .where('photos.authorId', '=', user.id)
        .where('photos.premisesId', '=', premisesId),
    )
    .execute();
}

/** Deletes those of the user's photos that neither a record nor a stored draft of theirs names. */
export async function clearUnusedPhotos(trx, { user, photoIds }) {
  if (photoIds.length === 0) return;
  const drafts = await trx
    .selectFrom('drafts')
    .select('answers')
    .where('authorId', '=', user.id)
    .execute();
  const named = new Set(drafts.flatMap((draft) => photoIdsOf(JSON.parse(draft.answers))));
  const unnamed = photoIds.filter((id) => !named.has(id));
  if (unnamed.length === 0) return;
  await trx
    .deleteFrom('photos')
    .where('id', 'in', unnamed)
    .where('authorId', '=', user.id)
    .where('used', '=', 0)
    .execute();
}

export const photoRow = ({ id, user, premisesId, used }) => ({
  id,
  authorId: user.id,
  localGovId: user.localGovId,
  premisesId,
  used,
  createdAt: new Date().toISOString(),
});
