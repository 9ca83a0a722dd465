import { photoIdsOf } from '../../rules/assessments/answers.js';
import { inBatches } from '../db/batches.js';

const listed = ({ photoIds }) => JSON.parse(photoIds);
const inAnswers = ({ answers }) => photoIdsOf(JSON.parse(answers));

/** The photos of those reports and consulting records, with earlier versions, that are `chosen`. */
async function photosOfRecords(trx, premisesId, chosen) {
  const from = (table) => trx.selectFrom(table).where('premisesId', '=', premisesId).where(chosen);
  const reports = await from('reports').select('answers').execute();
  const sessions = await from('consultingSessions').select('photoIds').execute();
  const versions = await trx
    .selectFrom('consultingVersions')
    .select('photoIds')
    .where('sessionId', 'in', from('consultingSessions').select('id'))
    .execute();
  return [...reports.flatMap(inAnswers), ...[...sessions, ...versions].flatMap(listed)];
}

async function standingPhotos(trx, premisesId) {
  const moves = trx.selectFrom('correctionMoves').where('premisesId', '=', premisesId);
  return new Set([
    ...(await photosOfRecords(trx, premisesId, (eb) => eb('voidedAt', 'is', null))),
    ...(await moves.select('photoIds').execute()).flatMap(listed),
  ]);
}

/** After a record is voided or restored: marks those of its photos that only voided records use. */
export async function markVoidedPhotos(trx, { id, premisesId }) {
  const own = await photosOfRecords(trx, premisesId, (eb) => eb('id', '=', id));
  if (own.length === 0) return;
  const standing = await standingPhotos(trx, premisesId);
  for (const voided of [0, 1]) {
    for (const ids of inBatches(own.filter((one) => Number(!standing.has(one)) === voided))) {
      await trx
        .updateTable('photos')
        .set({ voided })
        .where('id', 'in', ids)
        .where('premisesId', '=', premisesId)
        .execute();
    }
  }
}
