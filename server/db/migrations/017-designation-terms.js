export async function up(db, type) {
  for (const table of ['designationActs', 'premises']) {
    await db.schema.alterTable(table).addColumn('designationNo', type.text).execute();
    await db.schema
      .alterTable(table)
      .addColumn('termAssumed', type.integer, (column) => column.notNull().defaultTo(0))
      .execute();
  }

  // Registering a premises as designated used to give it two years from that day.
  const sameTermAsRegistered = (eb) =>
    eb.exists(
      eb
        .selectFrom('designationActs as first')
        .select('first.number')
        .where('first.act', '=', 'register')
        .whereRef('first.premisesId', '=', 'designationActs.premisesId')
        .whereRef('first.designatedFrom', '=', 'designationActs.designatedFrom')
        .whereRef('first.validUntil', '=', 'designationActs.validUntil'),
    );
  await db
    .updateTable('designationActs')
    .set({ termAssumed: 1 })
    .where('act', 'in', ['register', 'keep'])
    .where(sameTermAsRegistered)
    .execute();

  const ofLastAct = (eb) =>
    eb
      .selectFrom('designationActs')
      .select('termAssumed')
      .whereRef('premisesId', '=', 'premises.id')
      .orderBy('number', 'desc')
      .limit(1);
  await db.updateTable('premises').set({ termAssumed: 1 }).where(ofLastAct, '=', 1).execute();
}
