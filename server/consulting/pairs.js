import { latestRecords } from './things.js';

const RECORDS_TO_PAIR_WITH = 5;

/** The photos of the premises' last few visits, newest first, as `{id, date}`. */
export async function earlierPhotos(db, premisesId) {
  const rows = await latestRecords(db, premisesId, RECORDS_TO_PAIR_WITH)
    .select(['date', 'photoIds'])
    .where('photoIds', '!=', '[]')
    .execute();
  return rows.flatMap(({ date, photoIds }) => JSON.parse(photoIds).map((id) => ({ id, date })));
}

/**
 * The pairs whose earlier photo a standing record of this premises uses. They are checked at each
 * reading, not at Save: a record must not be refused because another was voided while it waited.
 */
export async function standingPairs(db, premisesId, pairs) {
  if (pairs.length === 0) return pairs;
  const named = pairs.map(({ beforeId }) => beforeId);
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', named)
    .where((eb) => eb.and({ premisesId, used: 1, voided: 0 }))
    .execute();
  return pairs.filter(({ beforeId }) => photos.some(({ id }) => id === beforeId));
}
