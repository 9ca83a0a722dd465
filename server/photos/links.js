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
        .doUpdateSet({ used: 1, voided: 0 })
        .where('photos.authorId', '=', user.id)
        .where('photos.premisesId', '=', premisesId),
    )
    .execute();
}

export const photoRow = ({ id, user, premisesId, used, spareSince = null }) => ({
  id,
  authorId: user.id,
  localGovId: user.localGovId,
  premisesId,
  used,
  spareSince,
  createdAt: new Date().toISOString(),
});
