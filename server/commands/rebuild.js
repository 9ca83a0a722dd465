import { rebuildStandings } from '../standing/store.js';
import { withExistingDatabase } from './database.js';
import { progressPrinter } from './progress.js';

export async function rebuild(settings, { json }) {
  const onProgress = json ? undefined : progressPrinter();
  const result = await withExistingDatabase(settings, (db) => rebuildStandings(db, onProgress));
  const sentence = `Recomputed ${result.premises} premises from their records: ${result.changed} changed.`;
  console.log(json ? JSON.stringify(result) : sentence);
}
