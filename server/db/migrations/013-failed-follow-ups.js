export async function up(db, type) {
  // When the latest follow-up was finished, if it failed.
  await db.schema.alterTable('premises').addColumn('failedFollowUpAt', type.text).execute();
  const lastFollowUpPassed = (eb) =>
    eb
      .selectFrom('reports')
      .select('eligible')
      .whereRef('premisesId', '=', 'premises.id')
      .where('type', '=', 'followUp')
      .orderBy('submittedAt', 'desc')
      .orderBy('arrival', 'desc')
      .limit(1);
  await db
    .updateTable('premises')
    .set((eb) => ({ failedFollowUpAt: eb.ref('lastFollowUpAt') }))
    .where(lastFollowUpPassed, '=', 0)
    .execute();
}
