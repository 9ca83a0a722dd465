import { photoIdsOf } from '../../rules/assessments/answers.js';
import { inBatches } from '../db/batches.js';

/** Each use of a photo at a premises, as `{voidedAt, photoIds}`. */
async function usesOfPhotos(trx, premisesId) {
  const from = (table) => trx.selectFrom(table).where('premisesId', '=', premisesId);
  const reports = await from('reports').select(['voidedAt', 'answers']).execute();
  const sessions = await from('consultingSessions').select(['voidedAt', 'photoIds']).execute();
  const versions = await from('consultingSessions')
    .innerJoin('consultingVersions', 'sessionId', 'consultingSessions.id')
    .select(['voidedAt', 'consultingVersions.photoIds'])
    .execute();
  const moves = await from('correctionMoves').select('photoIds').execute();
  return [
    ...reports.map((row) => ({ ...row, photoIds: photoIdsOf(JSON.parse(row.answers)) })),
    ...[...sessions, ...versions, ...moves].map((row) => ({
      ...row,
      photoIds: JSON.parse(row.photoIds),
    })),
  ];
}

/** Marks those of a premises' photos that only voided records use, and no others. */
export async function markVoidedPhotos(trx, premisesId) {
  const uses = await usesOfPhotos(trx, premisesId);
  const idsIn = (some) => new Set(some.flatMap(({ photoIds }) => photoIds));
  const standing = idsIn(uses.filter(({ voidedAt }) => !voidedAt));
  const all = [...idsIn(uses)];
  for (const voided of [0, 1]) {
    for (const ids of inBatches(all.filter((id) => Number(!standing.has(id)) === voided))) {
      await trx
        .updateTable('photos')
        .set({ voided })
        .where('id', 'in', ids)
        .where('premisesId', '=', premisesId)
        .where('voided', '!=', voided)
        .execute();
    }
  }
}
