import { inBatches } from './batches.js';

/** Applies each `{id, ...changes}`. An import changes thousands alike, and those share a statement. */
export async function updateAlike(trx, table, rows) {
  const idsByChanges = new Map();
  for (const { id, ...changes } of rows) {
    const key = JSON.stringify(changes);
    if (!idsByChanges.has(key)) idsByChanges.set(key, []);
    idsByChanges.get(key).push(id);
  }
  for (const [changes, ids] of idsByChanges) {
    for (const batch of inBatches(ids)) {
      await trx.updateTable(table).set(JSON.parse(changes)).where('id', 'in', batch).execute();
    }
  }
}
