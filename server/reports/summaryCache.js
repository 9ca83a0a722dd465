// A report never changes, and every officer's screen asks for the same newest ones again and again.
// Which reports a list holds, and so who may see them, is still asked of the database each time.
import { LRUCache } from 'lru-cache';
import { SUMMARY_COLUMNS, toSummary } from './summary.js';

const SUMMARIES_KEPT = 2000;
const caches = new WeakMap();

export async function summariesAsJson(db, ids) {
  if (!caches.has(db)) caches.set(db, new LRUCache({ max: SUMMARIES_KEPT }));
  const cache = caches.get(db);
  const summaries = new Map(ids.map((id) => [id, cache.get(id)]));
  const missing = ids.filter((id) => !summaries.get(id));
  if (missing.length > 0) {
    const select = db.selectFrom('reports').select(SUMMARY_COLUMNS).where('id', 'in', missing);
    for (const row of await select.execute()) {
      const json = JSON.stringify(toSummary(row));
      summaries.set(row.id, json);
      cache.set(row.id, json);
    }
  }
  return [...summaries.values()];
}
