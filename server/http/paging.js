import { z } from 'zod';
import { freeText } from '../../rules/fields.js';
import { orderedAfter } from '../db/keyset.js';
import { badInput } from './errors.js';

const PAGE_SIZE = 50;
const PAGE_SIZE_LIMIT = 500;

/** The query of every list. Extend it with the list's filters. */
export const pageQuery = z.object({
  cursor: z.string('invalidCursor').max(4000, 'invalidCursor').optional(),
  limit: z.coerce.number().int().min(1).max(PAGE_SIZE_LIMIT).default(PAGE_SIZE),
});

/** The same, for a list of long records: a page is cut to `most`, whatever was asked for. */
export const shortPageQuery = (most) =>
  pageQuery.extend({ limit: pageQuery.shape.limit.transform((limit) => Math.min(limit, most)) });

export const encodeCursor = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');

const textKey = freeText(4000);

export function decodeCursor(cursor, keyCount, key = textKey) {
  try {
    const keys = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(key).length(keyCount).parse(keys);
  } catch {
    throw badInput({ cursor: 'invalidCursor' });
  }
}

/**
 * One page of a select, by keyset. `by` names selected text columns that are never null and are
 * unique together, such as `['reports.submittedAt', 'reports.id']`. `select` may be a function,
 * which is given the means to cut its subqueries down to the page as well.
 */
export async function fetchPage(select, options) {
  const { by, key, direction = 'asc', cursor, limit = PAGE_SIZE } = options;
  const keys = cursor && decodeCursor(cursor, by.length, key);
  const paged = (query) => orderedAfter(query, by, keys, direction).limit(limit + 1);
  const rows = await paged(typeof select === 'function' ? select(paged) : select).execute();
  const items = rows.slice(0, limit);
  const keysOf = (row) => by.map((column) => row[column.split('.').at(-1)]);
  return { items, nextCursor: rows.length > limit ? encodeCursor(keysOf(items.at(-1))) : null };
}

/** One page of a record's history, newest first, by the column that numbers its entries. */
export const fetchNumberedPage = (select, column, { cursor, limit }) =>
  fetchPage(select, { by: [column], key: z.int32(), direction: 'desc', cursor, limit });
