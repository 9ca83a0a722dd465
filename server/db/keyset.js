import { sql } from 'kysely';

/** Orders a select by the columns `by` and, given their values in a row, starts after that row. */
export function orderedAfter(select, by, keys, direction = 'asc') {
  const ordered = by.reduce((query, column) => query.orderBy(column, direction), select);
  if (!keys) return ordered;
  const columns = sql`(${sql.join(by.map((column) => sql.ref(column)))})`;
  return ordered.where(columns, direction === 'asc' ? '>' : '<', sql`(${sql.join(keys)})`);
}
