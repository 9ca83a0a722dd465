import { createHash } from 'node:crypto';

const digest = (row) =>
  createHash('sha256')
    .update(JSON.stringify(Object.entries(row).sort(([one], [other]) => (one < other ? -1 : 1))))
    .digest('hex');

/** A digest of each row of each table, which is the same on both engines. */
export async function contentsOf(db, { except = [] } = {}) {
  const contents = {};
  for (const { name } of await db.introspection.getTables()) {
    if (except.includes(name)) continue;
    contents[name] = (await db.selectFrom(name).selectAll().execute()).map(digest).sort();
  }
  return contents;
}
