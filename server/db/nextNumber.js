/** As a value for an insert: one more than the premises has rows in that table. Hold its lock. */
export const nextNumber = (trx, table, premisesId) =>
  trx
    .selectFrom(table)
    .select((eb) => eb(eb.fn.countAll(), '+', 1).as('next'))
    .where('premisesId', '=', premisesId);
