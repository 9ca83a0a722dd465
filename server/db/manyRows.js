import { sql } from 'kysely';
import { isPostgres } from './engine.js';

/**
 * These text and number columns of a select's rows, in no order. SQLite's driver makes each value
 * by a call into V8, so for thousands of rows one JSON text takes half as long.
 */
export async function manyRows(db, select, columns) {
  if (isPostgres(db)) return select.select(columns).execute();
  const list = sql`json_group_array(json_array(${sql.join(columns.map(sql.ref))}))`;
  const { json } = await select.select(list.as('json')).executeTakeFirstOrThrow();
  return JSON.parse(json).map((values) => {
    const row = {};
    for (let index = 0; index < columns.length; index += 1) row[columns[index]] = values[index];
    return row;
  });
}
