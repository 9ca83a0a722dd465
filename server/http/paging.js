import { sql } from 'kysely';
import { z } from 'zod';
import { freeText } from '../../rules/schemas/fields.js';
import { badInput } from './errors.js';

const PAGE_SIZE = 50;
const PAGE_SIZE_LIMIT = 500;

/** The query of every list. Extend it with the list's filters. */
export const pageQuery = z.object({
  cursor: z.string('invalidCursor').max(4000, 'invalidCursor').optional(),
  limit: z.coerce.number().int().min(1).max(PAGE_SIZE_LIMIT).default(PAGE_SIZE),
});

export const encodeCursor = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');

export function decodeCursor(cursor, keyCount) {
  try {
    const keys = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return keyList.parse(keys).length === keyCount ? keys : refuseCursor();
  } catch {
    return refuseCursor();
  }
}

const keyList = z.array(freeText(1000));

function refuseCursor() {
  throw badInput({ cursor: 'invalidCursor' });
}

/**
 * One page of a select, by keyset. `by` names selected text columns that are never null and are
 * unique together, such as `['reports.submittedAt', 'reports.id']`.
 */
export async function fetchPage(select, { by, direction = 'asc', cursor, limit = PAGE_SIZE }) {
  let query = by.reduce((ordered, column) => ordered.orderBy(column, direction), select);
  if (cursor) {
    const columns = sql`(${sql.join(by.map((column) => sql.ref(column)))})`;
    const keys = sql`(${sql.join(decodeCursor(cursor, by.length))})`;
    query = query.where(columns, direction === 'asc' ? '>' : '<', keys);
  }
  const rows = await query.limit(limit + 1).execute();
  const items = rows.slice(0, limit);
  const keysOf = (row) => by.map((column) => row[column.split('.').at(-1)]);
  return { items, nextCursor: rows.length > limit ? encodeCursor(keysOf(items.at(-1))) : null };
}
