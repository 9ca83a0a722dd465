import { sql } from 'kysely';
import { inBatches } from './batches.js';

/**
 * Gives each row, found by its `id`, its own values of the same text columns, in few statements.
 * `alike` holds further changes, as Kysely's `set` takes them, for all of the rows.
 */
export async function updateEach(trx, table, rows, alike = {}) {
  const names = Object.keys(rows[0] ?? {});
  const columns = names.filter((name) => name !== 'id');
  // Both engines call the columns of a list of values column1, column2 and so on.
  const given = (name) => sql.ref(`given.column${names.indexOf(name) + 1}`);
  for (const batch of inBatches(rows)) {
    const tuples = batch.map((row) => sql`(${sql.join(names.map((name) => row[name]))})`);
    await trx
      .updateTable(table)
      .from(sql`(values ${sql.join(tuples)})`.as('given'))
      .set({ ...Object.fromEntries(columns.map((name) => [name, given(name)])), ...alike })
      .where(`${table}.id`, '=', given('id'))
      .execute();
  }
}
