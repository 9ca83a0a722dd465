import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';

// A published version never changes, so only a restore makes a cached one stale.
const published = new LRUCache({ maxSize: 32_000_000 });

export const forgetTemplates = () => published.clear();

/** `{id, version, publishedAt, items, retiredCodes}` or undefined. It is shared: do not edit it. */
export async function loadTemplate(db, localGovId, version) {
  const key = `${localGovId}/${version}`;
  if (published.has(key)) return published.get(key);
  const row = await db
    .selectFrom('templates')
    .select(['id', 'version', 'publishedAt', 'items', 'retiredCodes'])
    .where('localGovId', '=', localGovId)
    .where('version', '=', version)
    .executeTakeFirst();
  if (!row) return undefined;
  const items = JSON.parse(row.items);
  const template = { ...row, items, retiredCodes: JSON.parse(row.retiredCodes) };
  published.set(key, template, { size: row.items.length });
  return template;
}

export async function loadCurrentTemplate(db, localGovId) {
  const { version } = await db
    .selectFrom('templates')
    .select((eb) => eb.fn.max('version').as('version'))
    .where('localGovId', '=', localGovId)
    .executeTakeFirstOrThrow();
  return loadTemplate(db, localGovId, version);
}

/** Stores the version after `previous`, or the first. */
export async function insertTemplate(trx, { localGovId, items, previous }) {
  const kept = new Set(items.map((item) => item.code));
  const removed = previous?.items.map((item) => item.code).filter((code) => !kept.has(code)) ?? [];
  const retiredCodes = [...(previous?.retiredCodes ?? []), ...removed];
  const version = (previous?.version ?? 0) + 1;
  const heading = { id: randomUUID(), version, publishedAt: new Date().toISOString() };
  const contents = { items: JSON.stringify(items), retiredCodes: JSON.stringify(retiredCodes) };
  await trx
    .insertInto('templates')
    .values({ ...heading, localGovId, ...contents })
    .execute();
  return { ...heading, items, retiredCodes };
}
