import { inBatches } from '../db/batches.js';

export const fromRow = (row) => ({
  ...row,
  byOfficer: row.byOfficer === 1,
  answer: JSON.parse(row.answer),
});

export const toEntry = ({ correctionId, photoIds, ...entry }) => ({
  ...entry,
  photoIds: JSON.parse(photoIds),
});

/** The history of each of these corrections, oldest entry first, as a Map by id. */
export async function historyById(db, corrections) {
  const history = new Map(corrections.map(({ id }) => [id, []]));
  for (const ids of inBatches([...history.keys()])) {
    const select = db.selectFrom('correctionEvents').selectAll().where('correctionId', 'in', ids);
    for (const row of await select.orderBy('revision').execute()) {
      history.get(row.correctionId).push(toEntry(row));
    }
  }
  return history;
}

export async function unclosedCorrections(trx, premises) {
  if (premises.openCorrections + premises.correctionsToVerify === 0) return [];
  const all = trx.selectFrom('corrections').selectAll().where('premisesId', '=', premises.id);
  return (await all.where('closedAt', 'is', null).execute()).map(fromRow);
}
