import { addRevisionColumns } from '../columns.js';

export async function up(db, type) {
  for (const table of ['governments', 'premises', 'appointments']) {
    await addRevisionColumns(db, type, table);
  }
  // Until now, every version of a consulting record was saved by its author.
  for (const table of ['consultingSessions', 'consultingVersions']) {
    await db.schema.alterTable(table).addColumn('revisedBy', type.text).execute();
  }
  await db
    .updateTable('consultingSessions')
    .set((eb) => ({ revisedBy: eb.ref('officerName') }))
    .execute();
  const author = (eb) =>
    eb
      .selectFrom('consultingSessions')
      .select('officerName')
      .whereRef('id', '=', 'consultingVersions.sessionId');
  await db.updateTable('consultingVersions').set({ revisedBy: author }).execute();
}
