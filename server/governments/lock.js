/** Makes changes that weigh the whole government, such as publishing, take turns. */
export const lockGovernment = (trx, id) =>
  trx
    .selectFrom('governments')
    .select(['id', 'name', 'level', 'timeZone', 'phone', 'address'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
