import { inBatches } from '../db/batches.js';

/** The premises' ticks of these keys, as a Map by key. */
export async function ticksAt(db, premisesId, keys) {
  const ticks = new Map();
  for (const some of inBatches(keys)) {
    const own = db.selectFrom('ticks').selectAll().where('premisesId', '=', premisesId);
    for (const { key, tickedAt, photoIds } of await own.where('key', 'in', some).execute()) {
      ticks.set(key, { tickedAt, photoIds: JSON.parse(photoIds) });
    }
  }
  return ticks;
}

/** A tick that is sent again, or gains a photo, keeps its time. */
export async function storeTick(trx, premisesId, { key, ticked, photoIds }) {
  const stored = (await ticksAt(trx, premisesId, [key])).get(key);
  const tick = {
    tickedAt: ticked ? (stored?.tickedAt ?? new Date().toISOString()) : null,
    photoIds: JSON.stringify(photoIds ?? stored?.photoIds ?? []),
  };
  await trx
    .insertInto('ticks')
    .values({ premisesId, key, ...tick })
    .onConflict((known) => known.columns(['premisesId', 'key']).doUpdateSet(tick))
    .execute();
}
