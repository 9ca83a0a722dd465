import { createHash } from 'node:crypto';

const digest = (row) =>
  createHash('sha256')
    .update(JSON.stringify(Object.entries(row).sort(([one], [other]) => (one < other ? -1 : 1))))
    .digest('hex');

const knownTables = new WeakMap();

/** A digest of each row of each table, which is the same on both engines. */
export async function contentsOf(db, { except = [] } = {}) {
  const contents = {};
  if (!knownTables.has(db)) knownTables.set(db, await db.introspection.getTables());
  for (const { name } of knownTables.get(db)) {
    if (except.includes(name)) continue;
    contents[name] = (await db.selectFrom(name).selectAll().execute()).map(digest).sort();
  }
  return contents;
}
