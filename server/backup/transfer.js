import { setImmediate } from 'node:timers/promises';
import { orderedAfter } from '../db/keyset.js';

const ROWS_PER_BATCH = 200;
const FILES_PER_BATCH = 10;

async function copyTable(source, target, { name, key, holdsFiles }, onProgress) {
  const table = source.selectFrom(name);
  const { total } = await table.select((eb) => eb.fn.countAll().as('total')).executeTakeFirst();
  const batch = table.selectAll().limit(holdsFiles ? FILES_PER_BATCH : ROWS_PER_BATCH);
  let lastKeys;
  for (let done = 0; done < total;) {
    const rows = await orderedAfter(batch, key, lastKeys).execute();
    await target.insertInto(name).values(rows).execute();
    lastKeys = key.map((column) => rows.at(-1)[column]);
    done += rows.length;
    onProgress?.({ table: name, done, total });
    // SQLite's calls never yield, and an interrupt must be heard.
    await setImmediate();
  }
}

/** Replaces the rows of the transaction `to` with those that `from` held at one moment. */
export function copyTables({ from, to, tables, onProgress }) {
  const snapshot = from
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only');
  return snapshot.execute(async (source) => {
    for (const { name } of tables) await to.deleteFrom(name).execute();
    for (const table of tables) await copyTable(source, to, table, onProgress);
  });
}
