const selectGovernment = (db, id) => db.selectFrom('governments').selectAll().where('id', '=', id);

export const findGovernment = (db, id) => selectGovernment(db, id).executeTakeFirstOrThrow();

/** Makes changes that weigh the whole government, such as publishing, take turns. */
export const lockGovernment = (trx, id) =>
  selectGovernment(trx, id).forNoKeyUpdate().executeTakeFirstOrThrow();
